"""Course search."""

from pydantic import TypeAdapter
from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.course_codes import get_lookup_key
from pastwise.catalogue.details import select_courses
from pastwise.catalogue.models import Course, CourseCode
from pastwise.catalogue.schemas import CourseResponse, CourseSearchParameters
from pastwise.catalogue.search.filters import Condition, build_course_filters
from pastwise.core.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor
from pastwise.core.settings import Settings


def match_course(text: str) -> Condition:
    has_prefix = CourseCode.lookup_key.startswith(get_lookup_key(text), autoescape=True)
    return or_(
        Course.id.in_(select(CourseCode.course_id).where(has_prefix)),
        Course.title.icontains(text, autoescape=True),
    )


async def search_courses(
    db_session: AsyncSession, settings: Settings, parameters: CourseSearchParameters
) -> Page[CourseResponse]:
    statement = select_courses().where(
        match_course(parameters.q), *build_course_filters(parameters)
    )
    if parameters.cursor:
        statement = statement.where(
            Course.code > decode_cursor(parameters.cursor, TypeAdapter(tuple[str]))[0]
        )
    courses = (await db_session.scalars(statement.order_by(Course.code).limit(PAGE_SIZE + 1))).all()
    next_cursor = encode_cursor(courses[PAGE_SIZE - 1].code) if len(courses) > PAGE_SIZE else None
    return Page[CourseResponse](items=courses[:PAGE_SIZE], next_cursor=next_cursor)
