"""Corrects the details of a material, a solution or an answer key."""

import uuid

from sqlalchemy import exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.catalogue.models import (
    AnswerKey,
    Material,
    MaterialType,
    ModerationStatus,
    Solution,
    Submission,
)
from pastwise.catalogue.service import get_course_by_code
from pastwise.catalogue.session_years import validate_session_year
from pastwise.core.errors import ConflictError, InvalidInputError
from pastwise.moderation.decisions import record_decision
from pastwise.moderation.items import SUBMISSION_MODELS, lock_item
from pastwise.moderation.models import DecisionAction
from pastwise.moderation.schemas import SubmissionUpdate


def get_editable_fields(submission: Submission) -> set[str]:
    match submission:
        case Material():
            return {"title", "type", "courseCode", "sessionYear"}
        case AnswerKey():
            return {"priceNaira"}
        case Solution(material_id=None):
            return {"courseCode", "sessionYear"}
        case _:
            # A material's solution takes its course and session from the material.
            return set()


def check_fields_editable(submission: Submission, changes: SubmissionUpdate) -> None:
    editable_fields = get_editable_fields(submission)
    changed_fields = changes.model_dump(by_alias=True, exclude_none=True).keys()
    if not changed_fields <= editable_fields:
        raise InvalidInputError(
            "field_not_editable",
            f"fields must be among {sorted(editable_fields)}, got {sorted(changed_fields)}",
        )


async def check_has_no_answer_key(db_session: AsyncSession, material: Material) -> None:
    """A key that was taken down counts, because it has buyers. A rejected one does not."""
    has_answer_key = exists().where(
        AnswerKey.material_id == material.id,
        or_(AnswerKey.status != ModerationStatus.REJECTED, AnswerKey.taken_down_at.is_not(None)),
    )
    if await db_session.scalar(select(has_answer_key)):
        raise ConflictError(
            "material_has_answer_key",
            f"type must stay 'past_question' because material {material.id} has an answer key",
        )


async def update_material(
    db_session: AsyncSession, material: Material, changes: SubmissionUpdate
) -> None:
    if changes.type not in (None, MaterialType.PAST_QUESTION):
        await check_has_no_answer_key(db_session, material)
    material.type = changes.type or material.type
    material.title = changes.title or material.title
    await db_session.execute(
        update(Solution)
        .where(Solution.material_id == material.id)
        .values(course_id=material.course_id, session_year=material.session_year)
    )


async def update_submission(
    db_session: AsyncSession, item_id: uuid.UUID, changes: SubmissionUpdate, moderator: User
) -> None:
    submission = await lock_item(db_session, item_id, SUBMISSION_MODELS)
    check_fields_editable(submission, changes)
    if isinstance(submission, Material | Solution):
        if changes.course_code is not None:
            submission.course_id = (await get_course_by_code(db_session, changes.course_code)).id
        if changes.session_year is not None:
            submission.session_year = validate_session_year(changes.session_year)
    if isinstance(submission, Material):
        await update_material(db_session, submission, changes)
    if isinstance(submission, AnswerKey):
        submission.price_naira = changes.price_naira or submission.price_naira
    change_json = changes.model_dump_json(by_alias=True, exclude_none=True)
    await record_decision(db_session, moderator, DecisionAction.EDIT, submission, change_json)
