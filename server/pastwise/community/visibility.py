"""The rules that decide who sees a request or a reply."""

import uuid

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.community.models import MaterialRequest, Post, UserBlock
from pastwise.core.errors import NotFoundError

UserIdExpression = SQLColumnExpression[uuid.UUID | None] | uuid.UUID


def has_blocked(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> ColumnElement[bool]:
    return exists().where(UserBlock.blocker_id == blocker_id, UserBlock.blocked_id == blocked_id)


def is_author_visible_to(author_id: UserIdExpression, viewer: User | None) -> ColumnElement[bool]:
    """A suspended author is hidden from everyone, and a blocked author from the blocker."""
    is_suspended = exists().where(User.id == author_id, User.suspended_at.is_not(None))
    if viewer is None:
        return ~is_suspended
    return and_(~is_suspended, ~has_blocked(viewer.id, author_id))


def is_post_visible_to(model: type[Post], viewer: User | None) -> ColumnElement[bool]:
    return and_(model.taken_down_at.is_(None), is_author_visible_to(model.author_id, viewer))


class RequestNotFoundError(NotFoundError):
    def __init__(self, request_id: uuid.UUID) -> None:
        super().__init__("request_not_found", f"no visible request has id {request_id}")


async def lock_visible_request(
    db_session: AsyncSession, request_id: uuid.UUID, viewer: User
) -> MaterialRequest:
    """Return the request, which cannot change or be deleted until the transaction ends."""
    material_request = await db_session.scalar(
        select(MaterialRequest)
        .where(MaterialRequest.id == request_id, is_post_visible_to(MaterialRequest, viewer))
        .with_for_update(of=MaterialRequest, key_share=True)
    )
    if material_request is None:
        raise RequestNotFoundError(request_id)
    return material_request
