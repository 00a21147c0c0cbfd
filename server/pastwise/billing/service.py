"""Reads of entitlements and answer keys."""

import uuid

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from pastwise.accounts.models import User
from pastwise.billing.access import is_on_sale, is_owned_by
from pastwise.billing.models import Entitlement
from pastwise.billing.schemas import AnswerKeyDetailResponse, EntitlementResponse
from pastwise.catalogue.models import AnswerKey
from pastwise.catalogue.schemas import AnswerKeyResponse, MaterialResponse, SubmissionResponse
from pastwise.core.errors import NotFoundError


def redact_reject_reasons(*submissions: SubmissionResponse | None) -> None:
    """A buyer keeps a taken-down key, but the reason is for its author and moderators."""
    for submission in filter(None, submissions):
        submission.reject_reason = None


async def list_entitlements(db_session: AsyncSession, user: User) -> list[EntitlementResponse]:
    entitlements = await db_session.scalars(
        select(Entitlement)
        .filter_by(user_id=user.id)
        .options(
            selectinload(Entitlement.answer_key).joinedload(AnswerKey.material, innerjoin=True)
        )
        .order_by(Entitlement.created_at.desc(), Entitlement.id)
    )
    items = [EntitlementResponse.model_validate(entitlement) for entitlement in entitlements]
    for item in items:
        redact_reject_reasons(item.answer_key, item.material)
    return items


async def get_answer_key_detail(
    db_session: AsyncSession, answer_key_id: uuid.UUID, viewer: User | None
) -> AnswerKeyDetailResponse:
    statement = (
        select(AnswerKey, is_on_sale().label("is_on_sale"))
        .where(AnswerKey.id == answer_key_id)
        .options(joinedload(AnswerKey.material, innerjoin=True))
    )
    if viewer is None:
        statement = statement.where(is_on_sale())
    elif not viewer.is_moderator:
        statement = statement.where(or_(is_on_sale(), is_owned_by(viewer)))
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("answer_key_not_found", f"no visible answer key has id {answer_key_id}")

    detail = AnswerKeyDetailResponse(
        **dict(AnswerKeyResponse.model_validate(row.AnswerKey)),
        material=MaterialResponse.model_validate(row.AnswerKey.material),
        is_on_sale=row.is_on_sale,
    )
    if viewer is None or not viewer.is_moderator:
        redact_reject_reasons(detail, detail.material)
    return detail
