"""Closes open requests that are older than `REQUEST_LIFETIME`."""

from datetime import timedelta

from sqlalchemy import update

from pastwise.community.models import MaterialRequest, RequestState
from pastwise.community.unread import publish_thread_changes
from pastwise.core.clock import get_current_time
from pastwise.core.database import SessionFactory
from pastwise.core.jobs import ScheduledJob

REQUEST_LIFETIME = timedelta(days=60)


async def close_expired_requests(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as db_session:
        request_ids = await db_session.scalars(
            update(MaterialRequest)
            .where(
                MaterialRequest.state == RequestState.OPEN,
                MaterialRequest.created_at <= get_current_time() - REQUEST_LIFETIME,
            )
            .values(state=RequestState.CLOSED)
            .returning(MaterialRequest.id)
        )
        await publish_thread_changes(db_session, request_ids.all())


def create_jobs() -> list[ScheduledJob]:
    return [ScheduledJob("close_expired_requests", timedelta(hours=1), close_expired_requests)]
