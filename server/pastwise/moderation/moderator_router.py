"""The endpoints that only moderators can call."""

import uuid
from http import HTTPStatus

from fastapi import APIRouter, Depends

from pastwise.accounts.dependencies import Moderator, get_moderator
from pastwise.catalogue.schemas import CourseSummary
from pastwise.core.database import DbSession
from pastwise.core.pagination import Cursor, Page
from pastwise.moderation import (
    corrections,
    course_suggestions,
    queue,
    submissions,
    suspensions,
    takedowns,
    tickets,
)
from pastwise.moderation.schemas import (
    CourseCreate,
    DecisionReason,
    ItemKind,
    ModeratedUserResponse,
    ModerationItemDetail,
    ModerationPage,
    SubmissionUpdate,
)
from pastwise.storage.file_storage import AppFileStorage

router = APIRouter(prefix="/moderation", dependencies=[Depends(get_moderator)])


@router.get("")
async def list_moderation_items(
    db_session: DbSession, kind: ItemKind | None = None, cursor: Cursor = None
) -> ModerationPage:
    return await queue.fetch_queue_page(db_session, kind, cursor)


@router.get("/suspensions")
async def list_suspended_users(
    db_session: DbSession, cursor: Cursor = None
) -> Page[ModeratedUserResponse]:
    return await suspensions.fetch_suspension_page(db_session, cursor)


@router.delete("/suspensions/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def reinstate_user(db_session: DbSession, user_id: uuid.UUID, moderator: Moderator) -> None:
    await suspensions.reinstate_user(db_session, user_id, moderator)


@router.get("/{item_id}")
async def get_moderation_item(db_session: DbSession, item_id: uuid.UUID) -> ModerationItemDetail:
    return await queue.fetch_item_detail(db_session, item_id)


@router.patch("/{item_id}")
async def update_submission(
    db_session: DbSession, item_id: uuid.UUID, body: SubmissionUpdate, moderator: Moderator
) -> ModerationItemDetail:
    await corrections.update_submission(db_session, item_id, body, moderator)
    return await queue.fetch_item_detail(db_session, item_id)


@router.post("/{item_id}/approve", status_code=HTTPStatus.NO_CONTENT)
async def approve_submission(
    db_session: DbSession, file_storage: AppFileStorage, item_id: uuid.UUID, moderator: Moderator
) -> None:
    await submissions.approve_submission(db_session, file_storage, item_id, moderator)


@router.post("/{item_id}/reject", status_code=HTTPStatus.NO_CONTENT)
async def reject_submission(
    db_session: DbSession, item_id: uuid.UUID, body: DecisionReason, moderator: Moderator
) -> None:
    await submissions.reject_submission(db_session, item_id, body.reason, moderator)


@router.post("/{item_id}/take-down", status_code=HTTPStatus.NO_CONTENT)
async def take_down_item(
    db_session: DbSession, item_id: uuid.UUID, body: DecisionReason, moderator: Moderator
) -> None:
    """Take down a published submission or, given a report's id, the report's target."""
    await takedowns.take_down_item(db_session, item_id, body.reason, moderator)


@router.post("/{item_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_ticket(db_session: DbSession, item_id: uuid.UUID, moderator: Moderator) -> None:
    """Resolve a report or a course suggestion without acting on it."""
    await tickets.dismiss_ticket(db_session, item_id, moderator)


@router.post("/{item_id}/add-course", status_code=HTTPStatus.CREATED)
async def add_suggested_course(
    db_session: DbSession, item_id: uuid.UUID, body: CourseCreate, moderator: Moderator
) -> CourseSummary:
    return CourseSummary.model_validate(
        await course_suggestions.add_suggested_course(db_session, item_id, body, moderator)
    )
