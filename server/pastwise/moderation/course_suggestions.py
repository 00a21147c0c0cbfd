"""Codes of missing courses that students send, and their addition to the catalogue."""

import uuid
from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.accounts.service import lock_user
from pastwise.catalogue.course_codes import normalize_course_code
from pastwise.catalogue.models import Course
from pastwise.catalogue.service import create_course, find_course_by_code
from pastwise.core.errors import ConflictError
from pastwise.core.rate_limits import RateLimit, enforce_rate_limit
from pastwise.core.settings import Settings
from pastwise.moderation.decisions import record_decision
from pastwise.moderation.items import lock_item
from pastwise.moderation.models import CourseSuggestion, DecisionAction, ReviewState
from pastwise.moderation.schemas import CourseCreate, CourseSuggestionCreate
from pastwise.moderation.tickets import check_ticket_open, find_or_create_ticket

SUGGESTION_RATE_LIMIT = RateLimit("course_suggestions", max_count=20, window=timedelta(days=1))


async def create_suggestion(
    db_session: AsyncSession, settings: Settings, content: CourseSuggestionCreate, author: User
) -> CourseSuggestion:
    course_code = normalize_course_code(content.course_code)
    if course := await find_course_by_code(db_session, course_code):
        raise ConflictError(
            "course_code_taken", f"courseCode {course_code!r} belongs to course {course.code!r}"
        )
    await lock_user(db_session, author)
    await enforce_rate_limit(db_session, settings, SUGGESTION_RATE_LIMIT, author.id)
    columns = {"author_id": author.id, "course_code": course_code, "title": content.title or None}
    return await find_or_create_ticket(db_session, CourseSuggestion, columns)


async def add_suggested_course(
    db_session: AsyncSession, item_id: uuid.UUID, content: CourseCreate, moderator: User
) -> Course:
    """Create the course, and resolve every suggestion of its code or of the suggested code."""
    suggestion = await lock_item(db_session, item_id, [CourseSuggestion])
    check_ticket_open(suggestion)
    course = await create_course(db_session, **dict(content))
    await db_session.execute(
        update(CourseSuggestion)
        .where(
            CourseSuggestion.state == ReviewState.OPEN,
            CourseSuggestion.course_code.in_([suggestion.course_code, course.code]),
        )
        .values(state=ReviewState.RESOLVED)
    )
    await record_decision(db_session, moderator, DecisionAction.APPROVE, suggestion)
    return course
