from datetime import timedelta

from sqlalchemy import delete, update

from pastwise.core.clock import get_current_date
from pastwise.core.database import SessionFactory
from pastwise.core.jobs import ScheduledJob
from pastwise.usage.models import UsageGrant
from pastwise.usage.trending import subtract_expired_readers

USAGE_RETENTION = timedelta(days=90)


async def expire_usage_grants(session_factory: SessionFactory) -> None:
    """Update the trending scores first, so that no deleted grant stays counted as a reader."""
    async with session_factory.begin() as db_session:
        await subtract_expired_readers(db_session)

    today = get_current_date()
    async with session_factory.begin() as db_session:
        await db_session.execute(
            update(UsageGrant)
            .where(UsageGrant.deleted_email_hash.is_not(None), UsageGrant.usage_date < today)
            .values(deleted_email_hash=None, installation_id=None)
        )
        await db_session.execute(
            delete(UsageGrant).where(
                UsageGrant.usage_date < today - USAGE_RETENTION, ~UsageGrant.is_counted_as_reader
            )
        )


def create_jobs() -> list[ScheduledJob]:
    return [ScheduledJob("expire_usage_grants", timedelta(minutes=10), expire_usage_grants)]
