"""Keyed hashes of values that must be matched later but never read back."""

import hmac

from pastwise.core.settings import Settings


def compute_keyed_hash(settings: Settings, namespace: str, value: object) -> bytes:
    """Return the HMAC of `value`. Equal values have unrelated hashes in different namespaces.

    The key prevents a reader of the database from testing guesses of an email address or a code.
    """
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"{namespace}:{value}".encode(), "sha256")
