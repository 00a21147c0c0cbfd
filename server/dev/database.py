"""Creates and drops the databases of development, tests and benchmarks."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from pastwise.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/pastwise_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL or its default, optionally for another database on the same server."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(get_database_url("postgres"), autocommit=True, connect_timeout=5)


def create_database_if_absent(database_name: str) -> None:
    with connect_to_server() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


def drop_database(database_name: str) -> None:
    with connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it on exit."""
    database_name = f"{name_prefix}_{uuid.uuid4().hex[:12]}"
    create_database_if_absent(database_name)
    try:
        database_url = get_database_url(database_name)
        upgrade_database(database_url)
        yield database_url
    finally:
        drop_database(database_name)
