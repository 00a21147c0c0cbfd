"""Database connections and the transaction of a request."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

CONNECTION_POOL_SIZE = 10
CONNECTION_TIMEOUT_SECONDS = 10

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
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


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
