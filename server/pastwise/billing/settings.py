"""Store credentials. Each store is optional, but its settings are all set or all absent."""

from pathlib import Path
from typing import Annotated

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, BeforeValidator, Field, InstanceOf
from pydantic_core import from_json
from pydantic_settings import NoDecode

from pastwise.core.settings import CommaSeparatedList, EnvironmentSettings


def read_credential_file(path: str) -> str:
    try:
        return Path(path).read_text(encoding="utf-8-sig")
    except OSError as error:
        raise ValueError(f"must be the path of a readable file: {error.strerror}") from None


def parse_private_key(pem: str) -> object:
    try:
        return load_pem_private_key(pem.encode(), password=None)
    except (TypeError, ValueError):
        raise ValueError("must contain an unencrypted PEM private key") from None


class ServiceAccount(BaseModel):
    """The fields of a Google service account's JSON key file."""

    client_email: str
    private_key_id: str
    private_key: Annotated[InstanceOf[RSAPrivateKey], BeforeValidator(parse_private_key)]


class GooglePlaySettings(EnvironmentSettings):
    package_name: str = Field(validation_alias="GOOGLE_PLAY_PACKAGE_NAME")
    service_account: Annotated[
        ServiceAccount,
        NoDecode,
        BeforeValidator(lambda path: from_json(read_credential_file(path))),
    ] = Field(validation_alias="GOOGLE_PLAY_SERVICE_ACCOUNT_FILE")


class AppStoreSettings(EnvironmentSettings):
    bundle_id: str = Field(validation_alias="APP_STORE_BUNDLE_ID")
    issuer_id: str = Field(validation_alias="APP_STORE_ISSUER_ID")
    key_id: str = Field(validation_alias="APP_STORE_KEY_ID")
    private_key: Annotated[
        InstanceOf[EllipticCurvePrivateKey],
        BeforeValidator(lambda path: parse_private_key(read_credential_file(path))),
    ] = Field(validation_alias="APP_STORE_PRIVATE_KEY_FILE")


class StoreTesterSettings(EnvironmentSettings):
    store_tester_emails: CommaSeparatedList = Field(default_factory=list)
