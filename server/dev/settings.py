"""Settings of the fictional university that development, tests and benchmarks use."""

import os
from pathlib import Path

from pydantic import SecretStr

from dev.database import get_database_name, get_database_url
from pastwise.core.settings import Settings

STORAGE_ROOT_DIRECTORY = Path(__file__).parent.parent / ".storage"


def create_settings(database_url: str, storage_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        storage_directory=storage_directory,
        jwt_secret=SecretStr("development-only-secret-0123456789"),
        smtp_host="127.0.0.1",
        smtp_port=1025,
        mail_from="Pastwise <no-reply@pastwise.example>",
        university_name="Zuma Valley University",
        university_former_name="Federal University, Zuma",
        university_aliases=["ZVU", "FUZ"],
        partner_centre_name="Centre for Entrepreneurship and Mentorship",
        operator_name="Pastwise Learning Ltd",
        operator_address="12 Campus Road, Zuma, Niger State",
        support_email="support@pastwise.example",
    )


def load_dev_settings() -> Settings:
    """Read DATABASE_URL and STORAGE_DIRECTORY. Each database has its own default directory."""
    database_url = get_database_url()
    default_directory = STORAGE_ROOT_DIRECTORY / get_database_name(database_url)
    return create_settings(
        database_url, Path(os.environ.get("STORAGE_DIRECTORY") or default_directory)
    )
