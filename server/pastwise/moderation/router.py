from http import HTTPStatus

from fastapi import APIRouter

from pastwise.accounts.dependencies import Contributor, CurrentUser
from pastwise.community.unread import count_unread_threads
from pastwise.core.database import DbSession
from pastwise.core.settings import AppSettings
from pastwise.moderation import course_suggestions, decisions, reports
from pastwise.moderation.moderator_router import router as moderator_router
from pastwise.moderation.schemas import (
    CourseSuggestionCreate,
    CourseSuggestionResponse,
    ReportCreate,
    ReportResponse,
    UnreadCounts,
)

router = APIRouter(tags=["moderation"])
router.include_router(moderator_router)


@router.post("/reports", status_code=HTTPStatus.CREATED)
async def create_report(
    db_session: DbSession, settings: AppSettings, body: ReportCreate, reporter: CurrentUser
) -> ReportResponse:
    return ReportResponse.model_validate(
        await reports.create_report(db_session, settings, body, reporter)
    )


@router.post("/course-suggestions", status_code=HTTPStatus.CREATED)
async def create_course_suggestion(
    db_session: DbSession, settings: AppSettings, body: CourseSuggestionCreate, author: Contributor
) -> CourseSuggestionResponse:
    return CourseSuggestionResponse.model_validate(
        await course_suggestions.create_suggestion(db_session, settings, body, author)
    )


@router.get("/me/unread")
async def get_unread_counts(db_session: DbSession, user: CurrentUser) -> UnreadCounts:
    return UnreadCounts(
        request_count=await count_unread_threads(db_session, user),
        upload_count=await decisions.count_unread_uploads(db_session, user),
    )


@router.post("/me/uploads/seen", status_code=HTTPStatus.NO_CONTENT)
async def mark_decisions_seen(db_session: DbSession, user: CurrentUser) -> None:
    await decisions.mark_decisions_seen(db_session, user)
