"""Named PostgreSQL locks, which every process shares and which end with the transaction."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession


def get_lock_id(name: str) -> ColumnElement[int]:
    return func.hashtextextended(name, 0)


async def acquire_lock(db_session: AsyncSession, name: str) -> None:
    await db_session.execute(select(func.pg_advisory_xact_lock(get_lock_id(name))))


async def try_acquire_lock(db_session: AsyncSession, name: str) -> bool:
    """Return False, without waiting, if another transaction holds the lock."""
    return bool(await db_session.scalar(select(func.pg_try_advisory_xact_lock(get_lock_id(name)))))
