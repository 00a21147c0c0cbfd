from datetime import timedelta

from sqlalchemy import delete, update

from pastwise.core.clock import get_current_date
from pastwise.core.database import SessionFactory
from pastwise.core.jobs import ScheduledJob
from pastwise.usage.models import UsageGrant
from pastwise.usage.trending import copy_corrected_course_ids, subtract_expired_readers

USAGE_RETENTION = timedelta(days=90)


async def refresh_trending_scores(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as db_session:
        await subtract_expired_readers(db_session)
    # A second transaction, so that opens do not wait for the locked scores during this scan.
    async with session_factory.begin() as db_session:
        await copy_corrected_course_ids(db_session)


async def purge_usage_grants(session_factory: SessionFactory) -> None:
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
    return [
        ScheduledJob("refresh_trending_scores", timedelta(minutes=10), refresh_trending_scores),
        ScheduledJob("purge_usage_grants", timedelta(minutes=10), purge_usage_grants),
    ]
