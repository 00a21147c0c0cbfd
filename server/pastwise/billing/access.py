"""The rules that decide who has the subscription's benefits and who may read an answer key."""

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.billing.models import Entitlement, EntitlementKind, EntitlementState
from pastwise.catalogue.models import AnswerKey, Material
from pastwise.catalogue.visibility import is_approved
from pastwise.core.clock import get_current_time


def is_on_sale() -> ColumnElement[bool]:
    """A takedown of the key or of its past question stops sales."""
    return and_(is_approved(AnswerKey), AnswerKey.material.has(is_approved(Material)))


def was_published() -> ColumnElement[bool]:
    return or_(is_approved(AnswerKey), AnswerKey.taken_down_at.is_not(None))


def is_owned_by(user: User) -> ColumnElement[bool]:
    has_entitlement = exists().where(
        Entitlement.user_id == user.id,
        Entitlement.answer_key_id == AnswerKey.id,
        Entitlement.state == EntitlementState.ACTIVE,
    )
    return and_(was_published(), has_entitlement)


def is_subscriber(user: User) -> ColumnElement[bool]:
    return exists().where(
        Entitlement.user_id == user.id,
        Entitlement.kind == EntitlementKind.SUBSCRIPTION,
        Entitlement.state == EntitlementState.ACTIVE,
        Entitlement.expires_at > get_current_time(),
    )


async def has_active_subscription(db_session: AsyncSession, user: User | None) -> bool:
    return user is not None and bool(await db_session.scalar(select(is_subscriber(user))))


async def has_answer_key_access(
    db_session: AsyncSession, user: User | None, answer_key: AnswerKey
) -> bool:
    """Moderators read every key, subscribers the keys on sale, and buyers the keys they own."""
    if user is None:
        return False
    if user.is_moderator:
        return True
    is_readable = or_(is_owned_by(user), and_(is_on_sale(), is_subscriber(user)))
    statement = select(AnswerKey.id).where(AnswerKey.id == answer_key.id, is_readable)
    return await db_session.scalar(statement) is not None
