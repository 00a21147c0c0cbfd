"""Creates, migrates and seeds the database at DATABASE_URL: `python -m dev.prepare`."""

import asyncio

import psycopg

from dev.database import create_database_if_absent, get_database_name
from dev.seed.service import seed_database
from dev.settings import load_dev_settings
from pastwise.core.settings import Settings
from pastwise.migrations import upgrade_database


def prepare_database(settings: Settings) -> None:
    try:
        create_database_if_absent(get_database_name(settings.database_url))
    except psycopg.Error as error:
        raise SystemExit(
            "Start PostgreSQL, or set DATABASE_URL to a server and a role that can create "
            f"databases. Cause: {str(error).splitlines()[0]}"
        ) from None
    upgrade_database(settings.database_url)
    asyncio.run(seed_database(settings))


if __name__ == "__main__":
    prepare_database(load_dev_settings())
    print("Sign in as student@, moderator@ or subscriber@example.com. The API prints the code.")
