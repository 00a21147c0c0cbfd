"""Settings read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import BeforeValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class StorageSettings(DatabaseSettings):
    storage_directory: Path


class Settings(StorageSettings):
    jwt_secret: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str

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
