"""Course search: exact matches first, then by code."""

from pydantic import TypeAdapter
from sqlalchemy import tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.details import select_courses
from pastwise.catalogue.models import Course
from pastwise.catalogue.schemas import CourseResponse, CourseSearchParameters
from pastwise.catalogue.search.filters import build_course_filters, is_any_of
from pastwise.catalogue.search.query_resolver import resolve_query
from pastwise.core.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor
from pastwise.core.schemas import InputText
from pastwise.core.settings import Settings

POSITION_ADAPTER: TypeAdapter[tuple[bool, str]] = TypeAdapter(tuple[bool, InputText])


async def search_courses(
    db_session: AsyncSession, settings: Settings, parameters: CourseSearchParameters
) -> Page[CourseResponse]:
    query = await resolve_query(
        db_session, settings, parameters.q, build_course_filters(parameters)
    )
    exact_ids, partial_ids = query.title_match.exact_ids, query.title_match.partial_ids
    sort_key = (is_any_of(Course.id, partial_ids), Course.code)

    statement = select_courses().where(*query.course_filters).order_by(*sort_key)
    if query.parsed.text and not query.code_course_ids:
        statement = statement.where(is_any_of(Course.id, exact_ids + partial_ids))
    if parameters.cursor is not None:
        position = decode_cursor(parameters.cursor, POSITION_ADAPTER)
        statement = statement.where(tuple_(*sort_key) > position)

    courses = (await db_session.scalars(statement.limit(PAGE_SIZE + 1))).all()
    page = Page[CourseResponse](items=courses[:PAGE_SIZE])
    if len(courses) > PAGE_SIZE:
        last_course = page.items[-1]
        page.next_cursor = encode_cursor(last_course.id in partial_ids, last_course.code)
    return page
