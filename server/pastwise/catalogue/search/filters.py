"""Converts filter parameters to SQL conditions."""

import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, Uuid, any_, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from pastwise.catalogue.course_codes import get_lookup_key
from pastwise.catalogue.models import Course, CourseCode, Department, Material
from pastwise.catalogue.schemas import CourseSearchParameters, MaterialSearchParameters
from pastwise.catalogue.search.query_parser import ParsedQuery
from pastwise.catalogue.session_years import validate_session_year

Condition = ColumnElement[bool]

# One instance, because SQLAlchemy caches a type's processors per instance.
UUID_ARRAY = ARRAY(Uuid)


def is_any_of(column: InstrumentedAttribute[uuid.UUID], ids: Sequence[uuid.UUID]) -> Condition:
    """Bind `ids` as one array, so that the statement is the same for any number of them."""
    return column == any_(literal(ids, UUID_ARRAY))


def has_course_code(course_code: str) -> Condition:
    statement = select(CourseCode.course_id).where(
        CourseCode.lookup_key == get_lookup_key(course_code)
    )
    return Course.id == statement.scalar_subquery()


def is_taken_by_faculty(faculty_id: uuid.UUID) -> Condition:
    """Match the faculty's own courses, and the general courses that every faculty takes."""
    department_ids = select(Department.id).where(Department.faculty_id == faculty_id)
    return or_(Course.department_id.in_(department_ids), Course.is_general)


def build_course_filters(parameters: CourseSearchParameters) -> list[Condition]:
    filters = []
    if parameters.faculty:
        filters.append(is_taken_by_faculty(parameters.faculty))
    if parameters.department:
        filters.append(Course.department_id == parameters.department)
    if parameters.level:
        filters.append(Course.level == parameters.level)
    return filters


def build_hint_filters(query: ParsedQuery) -> list[Condition]:
    """Return the conditions on courses for "200 level" and "first semester"."""
    filters = []
    if query.level:
        filters.append(Course.level == query.level)
    if query.semester:
        filters.append(or_(Course.semester == query.semester, Course.semester.is_(None)))
    return filters


def build_material_filters(
    parameters: MaterialSearchParameters, course_filters: Sequence[Condition]
) -> list[Condition]:
    filters: list[Condition] = []
    if course_filters:
        filters.append(Material.course_id.in_(select(Course.id).where(*course_filters)))
    if parameters.type:
        filters.append(Material.type == parameters.type)
    if parameters.session_year:
        filters.append(Material.session_year == validate_session_year(parameters.session_year))
    return filters
