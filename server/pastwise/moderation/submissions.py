"""Approves, rejects and takes down materials, solutions and answer keys."""

import uuid

from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.catalogue.models import AnswerKey, Material, ModerationStatus, Solution, Submission
from pastwise.community.request_uploads import post_linking_reply
from pastwise.community.unread import notify_participants, publish_thread_changes
from pastwise.core.clock import get_current_time
from pastwise.core.errors import ConflictError
from pastwise.moderation.decisions import record_decision
from pastwise.moderation.items import SUBMISSION_MODELS, AlreadyDecidedError, lock_item
from pastwise.moderation.models import DecisionAction
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.service import block_content_hashes, release_content_hashes
from pastwise.uploads.answer_keys import apply_replacement


async def lock_pending_submission(db_session: AsyncSession, item_id: uuid.UUID) -> Submission:
    submission = await lock_item(db_session, item_id, SUBMISSION_MODELS)
    if submission.status != ModerationStatus.PENDING:
        raise AlreadyDecidedError(item_id, submission.status)
    return submission


def check_published(submission: Submission) -> None:
    if submission.status != ModerationStatus.APPROVED:
        raise ConflictError(
            "not_published",
            f"status of {submission.id} must be 'approved', got '{submission.status}'",
        )


async def approve_submission(
    db_session: AsyncSession, file_storage: FileStorage, item_id: uuid.UUID, moderator: User
) -> None:
    submission = await lock_pending_submission(db_session, item_id)
    submission.status = ModerationStatus.APPROVED
    await record_decision(db_session, moderator, DecisionAction.APPROVE, submission)
    match submission:
        case Material():
            await post_linking_reply(db_session, submission)
        case Solution() if submission.request_id and submission.author_id:
            await notify_participants(db_session, submission.request_id, submission.author_id)
        case AnswerKey():
            check_published(await db_session.get_one(Material, submission.material_id))
            if submission.replaces_id is not None:
                answer_key = await apply_replacement(db_session, file_storage, submission)
                change = f"file and price replaced by {item_id}"
                await record_decision(
                    db_session, moderator, DecisionAction.EDIT, answer_key, change
                )


async def reject_submission(
    db_session: AsyncSession, item_id: uuid.UUID, reason: str, moderator: User
) -> None:
    submission = await lock_pending_submission(db_session, item_id)
    submission.status = ModerationStatus.REJECTED
    submission.reject_reason = reason
    await release_content_hashes(db_session, submission.document)
    await record_decision(db_session, moderator, DecisionAction.REJECT, submission, reason)


async def take_down_submission(
    db_session: AsyncSession, submission: Submission, reason: str, moderator: User
) -> None:
    """Unpublish the locked `submission`. Its files stay, so the buyers of a key keep access."""
    if submission.taken_down_at is not None:
        raise AlreadyDecidedError(submission.id, "taken down")
    check_published(submission)
    submission.status = ModerationStatus.REJECTED
    submission.reject_reason = reason
    submission.taken_down_at = get_current_time()
    await block_content_hashes(db_session, submission.document)
    await record_decision(db_session, moderator, DecisionAction.TAKE_DOWN, submission, reason)
    if isinstance(submission, Solution) and submission.request_id is not None:
        await publish_thread_changes(db_session, [submission.request_id])
