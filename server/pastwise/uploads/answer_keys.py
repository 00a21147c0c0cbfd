"""Attaches an answer key to a past question, or replaces the file of its key."""

import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import AnswerKey, Material, MaterialType, ModerationStatus
from pastwise.catalogue.service import get_visible_material
from pastwise.core.errors import InvalidInputError
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.service import delete_document


async def build_answer_key(
    db_session: AsyncSession, material_id: uuid.UUID, price_naira: int
) -> AnswerKey:
    """Return an unsaved key, which is a replacement row if the material already has a key."""
    material = await get_visible_material(db_session, material_id, viewer=None)
    if material.type != MaterialType.PAST_QUESTION:
        raise InvalidInputError(
            "not_a_past_question",
            f"the material's type must be 'past_question', got '{material.type}'",
        )
    # Of two concurrent first keys, the lock makes the second a replacement.
    await db_session.execute(
        select(Material.id).where(Material.id == material_id).with_for_update(key_share=True)
    )
    current_key_id = await db_session.scalar(
        select(AnswerKey.id).where(
            AnswerKey.material_id == material_id, AnswerKey.replaces_id.is_(None)
        )
    )
    return AnswerKey(material_id=material_id, price_naira=price_naira, replaces_id=current_key_id)


async def apply_replacement(
    db_session: AsyncSession, file_storage: FileStorage, replacement: AnswerKey
) -> AnswerKey:
    """Publish the file and price of `replacement` under the replaced key, and return that key.

    The key keeps its id, product and buyers. Its previous document and `replacement` are deleted.
    """
    answer_key = await db_session.get_one(
        AnswerKey,
        replacement.replaces_id,
        with_for_update={"of": AnswerKey},
        populate_existing=True,
    )
    previous_document = answer_key.document
    await db_session.delete(replacement)
    await db_session.flush()

    answer_key.document = replacement.document
    answer_key.price_naira = replacement.price_naira
    answer_key.author_id = replacement.author_id
    answer_key.is_imported = replacement.is_imported
    answer_key.status = ModerationStatus.APPROVED
    answer_key.reject_reason = None
    answer_key.taken_down_at = None
    await delete_document(db_session, file_storage, previous_document)
    await db_session.refresh(answer_key)
    return answer_key
