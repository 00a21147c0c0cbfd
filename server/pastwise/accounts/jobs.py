from datetime import timedelta

from pastwise.accounts.email_codes import delete_expired_codes
from pastwise.accounts.tokens import delete_expired_tokens
from pastwise.core.database import SessionFactory
from pastwise.core.jobs import ScheduledJob
from pastwise.core.rate_limits import delete_expired_counters


async def purge_expired_credentials(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as db_session:
        await delete_expired_codes(db_session)
        await delete_expired_tokens(db_session)


async def purge_rate_limit_counters(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as db_session:
        await delete_expired_counters(db_session)


def create_jobs() -> list[ScheduledJob]:
    return [
        ScheduledJob("purge_expired_credentials", timedelta(hours=1), purge_expired_credentials),
        ScheduledJob("purge_rate_limit_counters", timedelta(hours=1), purge_rate_limit_counters),
    ]
