"""Notifies a thread's participants and followers of changes, and tracks unread threads."""

import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, CompoundSelect, and_, delete, func, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.catalogue.models import Solution
from pastwise.catalogue.visibility import is_approved
from pastwise.community.models import MaterialRequest, Reply, UnreadThread
from pastwise.community.visibility import has_blocked, is_author_visible_to, is_post_visible_to
from pastwise.core.events import Event, EventEnvelope, EventType, publish_envelopes


def is_unread_by(viewer: User) -> ColumnElement[bool]:
    return and_(
        UnreadThread.recipient_id == viewer.id, is_author_visible_to(UnreadThread.sender_id, viewer)
    )


async def count_unread_threads(db_session: AsyncSession, user: User) -> int:
    result = await db_session.execute(
        select(func.count(UnreadThread.request_id.distinct()))
        .join(MaterialRequest)
        .where(is_unread_by(user), is_post_visible_to(MaterialRequest, user))
    )
    return result.scalar_one()


async def mark_thread_seen(db_session: AsyncSession, request_id: uuid.UUID, user: User) -> None:
    await db_session.execute(
        delete(UnreadThread).filter_by(recipient_id=user.id, request_id=request_id)
    )


async def publish_thread_changes(
    db_session: AsyncSession, request_ids: Sequence[uuid.UUID], sender_id: uuid.UUID | None = None
) -> None:
    events = [
        Event(type=EventType.THREAD_CHANGED, request_id=request_id) for request_id in request_ids
    ]
    await publish_envelopes(
        db_session, [EventEnvelope(event=event, sender_id=sender_id) for event in events]
    )


async def lock_recipient_ids(
    db_session: AsyncSession, request_id: uuid.UUID, sender_id: uuid.UUID
) -> Sequence[uuid.UUID]:
    """Return the thread's other participants, locked against a concurrent account deletion."""
    participant_ids: CompoundSelect[uuid.UUID] = union(
        select(MaterialRequest.author_id).where(MaterialRequest.id == request_id),
        select(Reply.author_id).where(Reply.request_id == request_id),
        select(Solution.author_id).where(Solution.request_id == request_id, is_approved(Solution)),
    )
    result = await db_session.scalars(
        select(User.id)
        .join(MaterialRequest, MaterialRequest.id == request_id)
        .where(
            User.id.in_(participant_ids),
            User.id != sender_id,
            MaterialRequest.taken_down_at.is_(None),
            ~has_blocked(User.id, sender_id),
            ~has_blocked(User.id, MaterialRequest.author_id),
        )
        .with_for_update(of=User, read=True, key_share=True)
    )
    return result.all()


async def notify_participants(
    db_session: AsyncSession, request_id: uuid.UUID, sender_id: uuid.UUID
) -> None:
    """Publish that `sender_id` added a reply or a solution to the thread of `request_id`."""
    await publish_thread_changes(db_session, [request_id], sender_id)
    recipient_ids = await lock_recipient_ids(db_session, request_id, sender_id)
    if not recipient_ids:
        return
    rows = [
        {"recipient_id": recipient_id, "request_id": request_id, "sender_id": sender_id}
        for recipient_id in recipient_ids
    ]
    await db_session.execute(insert(UnreadThread).values(rows).on_conflict_do_nothing())
    event = Event(type=EventType.THREAD_UNREAD, request_id=request_id)
    await publish_envelopes(
        db_session,
        [EventEnvelope(event=event, recipient_id=recipient_id) for recipient_id in recipient_ids],
    )
