"""Suspends and reinstates users. A suspended user cannot post, and their posts are hidden."""

import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.core.clock import get_current_time
from pastwise.core.errors import ConflictError
from pastwise.core.pagination import Page, fetch_page_by_time
from pastwise.moderation.decisions import record_decision
from pastwise.moderation.items import AlreadyDecidedError, lock_item
from pastwise.moderation.models import DecisionAction
from pastwise.moderation.schemas import ModeratedUserResponse


async def suspend_user(db_session: AsyncSession, user: User, reason: str, moderator: User) -> None:
    if user.is_moderator:
        raise ConflictError(
            "cannot_suspend_moderator", f"user {user.id} is a moderator; run revoke-moderator first"
        )
    user.suspended_at = get_current_time()
    await record_decision(db_session, moderator, DecisionAction.SUSPEND, user, reason)


async def reinstate_user(db_session: AsyncSession, user_id: uuid.UUID, moderator: User) -> None:
    user = await lock_item(db_session, user_id, [User])
    if user.suspended_at is None:
        raise AlreadyDecidedError(user_id, "active")
    user.suspended_at = None
    await record_decision(db_session, moderator, DecisionAction.REINSTATE, user)


async def fetch_suspension_page(
    db_session: AsyncSession, cursor: str | None
) -> Page[ModeratedUserResponse]:
    statement = select(User).where(User.suspended_at.is_not(None))
    users, next_cursor = await fetch_page_by_time(
        db_session, statement, User.suspended_at, User.id, cursor
    )
    return Page[ModeratedUserResponse](items=users, next_cursor=next_cursor)
