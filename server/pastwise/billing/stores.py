"""Builds the verifiers of the release server."""

import os

import httpx

from pastwise.billing.app_store.client import AppStoreClient
from pastwise.billing.app_store.signed_data import load_apple_root_certificate
from pastwise.billing.app_store.verifier import AppStoreVerifier
from pastwise.billing.google_play.client import GooglePlayClient
from pastwise.billing.google_play.verifier import GooglePlayVerifier
from pastwise.billing.models import Store
from pastwise.billing.settings import AppStoreSettings, GooglePlaySettings, StoreTesterSettings
from pastwise.billing.verifier import StoreVerifier, StoreVerifiers
from pastwise.core.settings import EnvironmentSettings, load_settings

# A verification usually makes up to three calls, and the app's request times out after 20 seconds.
STORE_TIMEOUT_SECONDS = 6


def has_any_variable(settings_class: type[EnvironmentSettings]) -> bool:
    fields = settings_class.model_fields.values()
    return any(os.environ.get(str(field.validation_alias)) for field in fields)


def create_store_verifiers() -> StoreVerifiers:
    """Return a verifier for each configured store. Exit if a store's settings are incomplete."""
    tester_settings = load_settings(StoreTesterSettings)
    tester_emails = frozenset(email.lower() for email in tester_settings.store_tester_emails)
    http_client = httpx.AsyncClient(timeout=STORE_TIMEOUT_SECONDS)
    store_verifiers: dict[Store, StoreVerifier] = {}
    if has_any_variable(GooglePlaySettings):
        google_play_client = GooglePlayClient(http_client, load_settings(GooglePlaySettings))
        store_verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(google_play_client, tester_emails)
    if has_any_variable(AppStoreSettings):
        app_store_client = AppStoreClient(http_client, load_settings(AppStoreSettings))
        store_verifiers[Store.APP_STORE] = AppStoreVerifier(
            app_store_client, load_apple_root_certificate(), tester_emails
        )
    return store_verifiers
