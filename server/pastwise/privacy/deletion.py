"""Account deletion. Foreign key rules delete or anonymise every row that is not handled here."""

from typing import TypeVar

from sqlalchemy import ColumnElement, delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.accounts.service import lock_user
from pastwise.billing.access import was_published
from pastwise.catalogue.models import AnswerKey, Material, Solution, Submission
from pastwise.catalogue.visibility import is_approved
from pastwise.core.settings import Settings
from pastwise.moderation.models import ModerationDecision
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.service import delete_document
from pastwise.usage.service import anonymize_user_grants

ERASED_REASON = "The reason was erased when its uploader deleted their account."

SubmissionType = TypeVar("SubmissionType", bound=Submission)


async def lock_submissions(
    db_session: AsyncSession, model: type[SubmissionType], *conditions: ColumnElement[bool]
) -> list[SubmissionType]:
    return list(
        await db_session.scalars(select(model).where(*conditions).with_for_update(of=model))
    )


async def lock_deletable_submissions(db_session: AsyncSession, user: User) -> list[Submission]:
    """Return the unapproved submissions of `user`, each before the rows that it refers to.

    A key that was ever published can have buyers, so it stays, and so does its past question.
    """
    materials = await lock_submissions(
        db_session,
        Material,
        Material.author_id == user.id,
        ~is_approved(Material),
        ~exists().where(AnswerKey.material_id == Material.id, was_published()),
    )
    material_ids = [material.id for material in materials]
    answer_keys = await lock_submissions(
        db_session,
        AnswerKey,
        or_(AnswerKey.author_id == user.id, AnswerKey.material_id.in_(material_ids)),
        ~was_published(),
    )
    solutions = await lock_submissions(
        db_session, Solution, Solution.author_id == user.id, ~is_approved(Solution)
    )
    return [*solutions, *answer_keys, *materials]


async def delete_unpublished_key(db_session: AsyncSession, answer_key: AnswerKey) -> None:
    """Delete `answer_key`. Its oldest replacement, if any, becomes the material's key."""
    is_replacement = AnswerKey.replaces_id == answer_key.id
    successor_id = await db_session.scalar(
        select(AnswerKey.id).where(is_replacement).order_by(AnswerKey.created_at).limit(1)
    )
    # The successor refers to itself until the deletion, because a material has only one key.
    await db_session.execute(
        update(AnswerKey).where(is_replacement).values(replaces_id=successor_id)
    )
    await db_session.delete(answer_key)
    await db_session.execute(update(AnswerKey).filter_by(id=successor_id).values(replaces_id=None))


async def erase_moderation_reasons(db_session: AsyncSession, user: User) -> None:
    """Erase the reasons that outlive `user`, because they are free text that can name the user."""
    await db_session.execute(
        update(ModerationDecision).filter_by(affected_user_id=user.id).values(reason=None)
    )
    for model in (Material, AnswerKey):
        await db_session.execute(
            update(model)
            .where(model.author_id == user.id, model.reject_reason.is_not(None))
            .values(reject_reason=ERASED_REASON)
        )


async def delete_account(
    db_session: AsyncSession, settings: Settings, file_storage: FileStorage, user: User
) -> None:
    await lock_user(db_session, user, is_exclusive=True)
    for submission in await lock_deletable_submissions(db_session, user):
        if isinstance(submission, AnswerKey):
            await delete_unpublished_key(db_session, submission)
        else:
            await db_session.delete(submission)
        await delete_document(db_session, file_storage, submission.document)
    await anonymize_user_grants(db_session, settings, user)
    await erase_moderation_reasons(db_session, user)
    await db_session.execute(delete(User).filter_by(id=user.id))
