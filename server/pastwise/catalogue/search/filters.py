"""Converts filter parameters to SQL conditions."""

from sqlalchemy import ColumnElement, or_, select

from pastwise.catalogue.course_codes import get_lookup_key
from pastwise.catalogue.models import Course, CourseCode, Department, Material
from pastwise.catalogue.schemas import CourseSearchParameters, MaterialSearchParameters
from pastwise.catalogue.session_years import validate_session_year
from pastwise.catalogue.visibility import is_approved

Condition = ColumnElement[bool]


def build_course_filters(parameters: CourseSearchParameters) -> list[Condition]:
    filters = []
    if parameters.faculty:
        department_ids = select(Department.id).where(Department.faculty_id == parameters.faculty)
        # Every faculty takes the general courses.
        filters.append(or_(Course.department_id.in_(department_ids), Course.is_general))
    if parameters.department:
        filters.append(Course.department_id == parameters.department)
    if parameters.level:
        filters.append(Course.level == parameters.level)
    return filters


def build_material_filters(parameters: MaterialSearchParameters) -> list[Condition]:
    filters = [is_approved(Material)]
    if course_filters := build_course_filters(parameters):
        filters.append(Material.course_id.in_(select(Course.id).where(*course_filters)))
    if parameters.course:
        course_id = select(CourseCode.course_id).where(
            CourseCode.lookup_key == get_lookup_key(parameters.course)
        )
        filters.append(Material.course_id == course_id.scalar_subquery())
    if parameters.type:
        filters.append(Material.type == parameters.type)
    if parameters.session_year:
        filters.append(Material.session_year == validate_session_year(parameters.session_year))
    return filters
