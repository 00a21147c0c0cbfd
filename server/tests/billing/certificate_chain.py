"""Generates a certificate chain with the shape of Apple's, and signs payloads with it."""

import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from tests.billing.constants import CURRENT_TIME, PAST_TIME

VALIDITY_PERIOD = timedelta(days=365)


class CertificateChain:
    def __init__(
        self,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        is_intermediate_ca=True,
        expired_subject=None,
    ):
        self.expired_subject = expired_subject
        self.private_keys = {}
        self.root = self.issue_certificate("root", "root", is_ca=True)
        self.intermediate = self.issue_certificate(
            "intermediate", "root", is_ca=is_intermediate_ca, oid=intermediate_oid
        )
        self.leaf = self.issue_certificate("leaf", "intermediate", is_ca=False, oid=leaf_oid)

    def issue_certificate(self, subject, issuer, is_ca, oid=None):
        self.private_keys[subject] = ec.generate_private_key(ec.SECP256R1())
        is_expired = subject == self.expired_subject
        builder = x509.CertificateBuilder(
            subject_name=x509.Name.from_rfc4514_string(f"CN={subject}"),
            issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer}"),
            public_key=self.private_keys[subject].public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=CURRENT_TIME - VALIDITY_PERIOD,
            not_valid_after=PAST_TIME if is_expired else CURRENT_TIME + VALIDITY_PERIOD,
        ).add_extension(x509.BasicConstraints(is_ca, path_length=None), critical=True)
        if oid:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(extension, critical=False)
        return builder.sign(self.private_keys[issuer], hashes.SHA256())

    def sign_payload(self, payload, certificates=None):
        x5c = [
            base64.b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in certificates or (self.leaf, self.intermediate, self.root)
        ]
        return jwt.encode(payload, self.private_keys["leaf"], "ES256", {"x5c": x5c})
