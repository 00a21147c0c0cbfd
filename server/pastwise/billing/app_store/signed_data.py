"""Verifies the JWS payloads that the App Store signs."""

import base64
from datetime import datetime
from importlib.resources import files
from typing import Literal, TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import BaseModel, ValidationError

from pastwise.billing.app_store.schemas import SignedPayload
from pastwise.billing.verifier import InvalidReceiptError

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
APPLE_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)

Payload = TypeVar("Payload", bound=SignedPayload)


class JwsHeader(BaseModel):
    alg: Literal["ES256"]
    # The leaf, intermediate and root certificates, as base64 DER.
    x5c: tuple[str, str, str]


def load_apple_root_certificate() -> x509.Certificate:
    certificate_file = files("pastwise.billing.app_store") / "apple_root_ca_g3.crt"
    return x509.load_pem_x509_certificate(certificate_file.read_bytes())


def verify_certificate_chain(
    header: JwsHeader, root: x509.Certificate, signed_date: datetime
) -> EllipticCurvePublicKey:
    """Return the leaf's key. The chain must end at the pinned `root`; `x5c[2]` is not trusted."""
    leaf, intermediate = (
        x509.load_der_x509_certificate(base64.b64decode(entry, validate=True))
        for entry in header.x5c[:2]
    )
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("the intermediate certificate is not a certificate authority")
    intermediate.extensions.get_extension_for_oid(APPLE_INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_date <= certificate.not_valid_after_utc:
            raise ValueError(f"a certificate is not valid at signedDate {signed_date}")
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("the leaf certificate has no elliptic curve key")
    return public_key


def verify_signed_payload(
    jws: str, payload_class: type[Payload], root: x509.Certificate
) -> Payload:
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        header = JwsHeader.model_validate(unverified["header"])
        payload = payload_class.model_validate(unverified["payload"])
        public_key = verify_certificate_chain(header, root, payload.signed_date)
        jwt.decode(jws, public_key, algorithms=["ES256"])
    except ValidationError as error:
        locations = [detail["loc"] for detail in error.errors()]
        raise InvalidReceiptError(f"App Store JWS has invalid fields at {locations}") from None
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"App Store JWS failed verification: {error!r}") from None
    return payload
