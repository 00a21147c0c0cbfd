"""The audit log of moderators' actions, which is also the source of the unread upload count."""

import uuid

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.accounts.service import lock_user
from pastwise.catalogue.models import Submission
from pastwise.community.models import Post
from pastwise.core.advisory_locks import acquire_lock
from pastwise.core.events import Event, EventType, publish_event
from pastwise.moderation.models import DecisionAction, ModerationDecision, Ticket

DecisionTarget = Submission | Post | Ticket | User


async def lock_decisions(db_session: AsyncSession) -> None:
    """Run decisions one at a time. One can change many rows, so row locks alone could deadlock."""
    await acquire_lock(db_session, "moderation_decisions")


def get_affected_user_id(target: DecisionTarget) -> uuid.UUID | None:
    if isinstance(target, User):
        return target.id
    return None if isinstance(target, Ticket) else target.author_id


async def record_decision(
    db_session: AsyncSession,
    moderator: User,
    action: DecisionAction,
    target: DecisionTarget,
    reason: str | None = None,
) -> None:
    """Log the action and, if it changes a submission's status, notify the author."""
    await lock_user(db_session, moderator)
    affected_user_id = get_affected_user_id(target)
    is_status_change = isinstance(target, Submission) and action != DecisionAction.EDIT
    should_notify = is_status_change and affected_user_id not in (None, moderator.id)
    db_session.add(
        ModerationDecision(
            moderator_id=moderator.id,
            action=action,
            target_table=target.__tablename__,
            target_id=None if isinstance(target, User) else target.id,
            affected_user_id=affected_user_id,
            reason=reason,
            is_unread=should_notify,
        )
    )
    if should_notify:
        event = Event(type=EventType.SUBMISSION_DECIDED, submission_id=target.id)
        await publish_event(db_session, event, affected_user_id)


async def list_decisions(
    db_session: AsyncSession, target_id: uuid.UUID
) -> list[ModerationDecision]:
    statement = select(ModerationDecision).filter_by(target_id=target_id)
    return list(await db_session.scalars(statement.order_by(ModerationDecision.created_at)))


async def count_unread_uploads(db_session: AsyncSession, user: User) -> int:
    result = await db_session.execute(
        select(func.count(ModerationDecision.target_id.distinct())).where(
            ModerationDecision.affected_user_id == user.id, ModerationDecision.is_unread
        )
    )
    return result.scalar_one()


async def mark_decisions_seen(db_session: AsyncSession, user: User) -> None:
    await db_session.execute(
        update(ModerationDecision)
        .filter_by(affected_user_id=user.id, is_unread=True)
        .values(is_unread=False)
    )
