import io

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect, text

from dev.database import create_temporary_database
from pastwise.core.database import get_sqlalchemy_url
from pastwise.core.models import Base
from pastwise.migrations import create_alembic_config, upgrade_database

# Alembic compares neither CHECK constraints, index predicates nor generated columns.
DEFINITIONS_QUERY = text(
    """
    SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = to_regnamespace('public')
    UNION ALL
    SELECT indexname, indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL
    SELECT table_name || '.' || column_name, generation_expression FROM information_schema.columns
    WHERE table_schema = 'public'
    """
)


def fetch_definitions(connection):
    return set(connection.execute(DEFINITIONS_QUERY))


@pytest.fixture
def migrated_database_url():
    with create_temporary_database("pastwise_test") as database_url:
        yield database_url


@pytest.fixture
def connection(migrated_database_url):
    url = get_sqlalchemy_url(migrated_database_url)
    engine = create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        yield connection


def test_alembic_finds_no_difference_from_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_models_and_migrations_create_equal_definitions(connection):
    migrated_definitions = fetch_definitions(connection)

    Base.metadata.drop_all(connection)
    Base.metadata.create_all(connection)

    assert fetch_definitions(connection) == migrated_definitions


def test_downgrade_drops_every_table(migrated_database_url, connection):
    command.downgrade(create_alembic_config(migrated_database_url), "base")

    assert inspect(connection).get_table_names() == ["alembic_version"]


def test_upgrade_after_a_downgrade_restores_the_schema(migrated_database_url, connection):
    migrated_definitions = fetch_definitions(connection)
    command.downgrade(create_alembic_config(migrated_database_url), "base")

    upgrade_database(migrated_database_url)

    assert fetch_definitions(connection) == migrated_definitions
