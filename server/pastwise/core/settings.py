"""Settings read from environment variables."""

from email.policy import SMTP
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from psycopg import ProgrammingError
from psycopg.conninfo import conninfo_to_dict
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    SecretStr,
    ValidationError,
    ValidationInfo,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def validate_database_url(database_url: str) -> str:
    """Require a URL that SQLAlchemy and libpq parse alike. Their errors quote the password."""
    message = "must be postgresql://USER:PASSWORD@HOST:PORT/NAME with a percent-encoded password"
    try:
        url, parameters = make_url(database_url), conninfo_to_dict(database_url)
    except (ProgrammingError, ValueError):
        raise ValueError(message) from None
    if "@" in (url.host or "") or (url.password and url.password != parameters.get("password")):
        raise ValueError(message)
    return database_url


def validate_mailbox(mailbox: str) -> str:
    addresses = SMTP.header_factory("From", mailbox).addresses
    if len(addresses) != 1 or not addresses[0].domain:
        raise ValueError("must be one address, such as 'Pastwise <no-reply@example.com>'")
    return mailbox


def validate_smtp_password(password: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
    if (password is None) != (info.data["smtp_username"] is None):
        raise ValueError("must be set together with SMTP_USERNAME")
    return password


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[
        str, Field(pattern=r"^postgres(ql)?://", repr=False), AfterValidator(validate_database_url)
    ]


class StorageSettings(DatabaseSettings):
    storage_directory: Path


class Settings(StorageSettings):
    jwt_secret: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: Annotated[SecretStr | None, AfterValidator(validate_smtp_password)] = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: Annotated[str, Field(pattern=r"^.+@\w.*$"), AfterValidator(validate_mailbox)]

    university_name: str
    university_former_name: str
    university_aliases: CommaSeparatedList = Field(default_factory=list)
    partner_centre_name: str

    operator_name: str
    operator_address: str
    support_email: str


SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read `settings_class` from the environment, or exit naming each invalid variable.

    The message omits the values because they may be secrets.
    """
    try:
        return settings_class()
    except ValidationError as error:
        descriptions = [
            f"{'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(descriptions)}") from None


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
