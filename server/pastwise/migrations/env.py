from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

import pastwise.application  # noqa: F401 (registers every model on Base.metadata)
from pastwise.core.advisory_locks import get_lock_id
from pastwise.core.database import get_sqlalchemy_url
from pastwise.core.jobs import ScheduledJobRun  # noqa: F401
from pastwise.core.models import Base
from pastwise.core.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(get_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # A concurrent migration waits here, and then finds the schema current.
        connection.execute(select(func.pg_advisory_xact_lock(get_lock_id("migrations"))))
        context.run_migrations()
