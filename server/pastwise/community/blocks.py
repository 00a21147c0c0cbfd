"""Users' blocks of each other."""

import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.accounts.service import lock_user
from pastwise.community.models import UserBlock
from pastwise.community.schemas import BlockResponse
from pastwise.core.errors import InvalidInputError, NotFoundError
from pastwise.core.pagination import Page, fetch_page_by_time


async def block_user(db_session: AsyncSession, user_id: uuid.UUID, blocker: User) -> None:
    if user_id == blocker.id:
        raise InvalidInputError("cannot_block_self", "userId must differ from the caller's id")
    await lock_user(db_session, blocker)
    if not await db_session.get(User, user_id, with_for_update={"read": True, "key_share": True}):
        raise NotFoundError("user_not_found", f"no user has id {user_id}")
    await db_session.execute(
        insert(UserBlock).values(blocker_id=blocker.id, blocked_id=user_id).on_conflict_do_nothing()
    )


async def unblock_user(db_session: AsyncSession, user_id: uuid.UUID, blocker: User) -> None:
    await db_session.execute(delete(UserBlock).filter_by(blocker_id=blocker.id, blocked_id=user_id))


async def fetch_block_page(
    db_session: AsyncSession, cursor: str | None, blocker: User
) -> Page[BlockResponse]:
    statement = select(UserBlock).where(UserBlock.blocker_id == blocker.id)
    blocks, next_cursor = await fetch_page_by_time(
        db_session, statement, UserBlock.created_at, UserBlock.blocked_id, cursor
    )
    return Page[BlockResponse](items=blocks, next_cursor=next_cursor)
