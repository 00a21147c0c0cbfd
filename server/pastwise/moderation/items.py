"""Finds a queue item by its id alone, whichever table holds it."""

import uuid
from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import AnswerKey, Material, Solution, Submission
from pastwise.core.errors import ConflictError, NotFoundError
from pastwise.moderation.decisions import DecisionTarget, list_decisions, lock_decisions

SUBMISSION_MODELS: tuple[type[Submission], ...] = (Material, Solution, AnswerKey)

Item = TypeVar("Item", bound=DecisionTarget)


class ItemNotFoundError(NotFoundError):
    def __init__(self, item_id: uuid.UUID) -> None:
        super().__init__("moderation_item_not_found", f"no applicable item has id {item_id}")


class AlreadyDecidedError(ConflictError):
    def __init__(self, item_id: uuid.UUID, status: str) -> None:
        super().__init__("already_decided", f"item {item_id} is already {status}")


async def get_item(
    db_session: AsyncSession, item_id: uuid.UUID, models: Iterable[type[Item]]
) -> Item:
    for model in models:
        if item := await db_session.get(model, item_id, populate_existing=True):
            return item
    raise ItemNotFoundError(item_id)


async def lock_item(
    db_session: AsyncSession, item_id: uuid.UUID, models: Iterable[type[Item]]
) -> Item:
    """Return the item's latest version, locked against other moderators and against deletion."""
    await lock_decisions(db_session)
    for model in models:
        if await db_session.scalar(select(model.id).filter_by(id=item_id).with_for_update()):
            return await db_session.get_one(model, item_id, populate_existing=True)
    # Approving a replacement key deletes its row.
    if await list_decisions(db_session, item_id):
        raise AlreadyDecidedError(item_id, "decided")
    raise ItemNotFoundError(item_id)
