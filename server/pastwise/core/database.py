"""Database connections and the transaction of a request."""

from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy import URL, make_url
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

CONNECTION_POOL_SIZE = 10
# libpq parameters. The TCP ones close a connection to an unresponsive host after about 60 s.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 10,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    "tcp_user_timeout": 60_000,
}
DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]


def get_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yield a session factory whose connection pool closes on exit."""
    engine = create_async_engine(
        get_sqlalchemy_url(database_url),
        pool_size=CONNECTION_POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # Bound parameters hold email addresses and receipts, which must stay out of tracebacks.
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    """End a command with one line if the database is unreachable or not migrated."""
    try:
        yield
    except (OperationalError, ProgrammingError) as error:
        if isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise SystemExit("The schema is outdated. Run `pastwise migrate-database`.") from None
        cause = str(error.orig).partition("\n")[0]
        raise SystemExit(f"The database at DATABASE_URL is not usable: {cause}") from None


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def get_db_session(session_factory: AppSessionFactory) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the endpoint returns and rolls back when it raises."""
    async with session_factory() as db_session:
        yield db_session
        await db_session.commit()


# The function scope commits before the response is sent and frees the connection before a download.
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]
