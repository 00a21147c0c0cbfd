"""Lookups of courses, materials and solutions, and course creation."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.catalogue.course_codes import get_lookup_key, normalize_course_code
from pastwise.catalogue.models import (
    LEVELS,
    Course,
    CourseCode,
    Department,
    Material,
    Semester,
    Solution,
)
from pastwise.catalogue.visibility import is_visible_to
from pastwise.core.errors import ConflictError, InvalidInputError, NotFoundError


async def find_course_by_code(db_session: AsyncSession, course_code: str) -> Course | None:
    """Find a course by any spelling of its current or former code."""
    return await db_session.scalar(
        select(Course).join(CourseCode).where(CourseCode.lookup_key == get_lookup_key(course_code))
    )


async def get_course_by_code(db_session: AsyncSession, course_code: str) -> Course:
    course = await find_course_by_code(db_session, course_code)
    if course is None:
        raise InvalidInputError(
            "unknown_course", f"courseCode must match an existing course, got {course_code!r}"
        )
    return course


async def get_visible_material(
    db_session: AsyncSession, material_id: uuid.UUID, viewer: User | None
) -> Material:
    material = await db_session.scalar(
        select(Material).where(Material.id == material_id, is_visible_to(Material, viewer))
    )
    if material is None:
        raise NotFoundError("material_not_found", f"no visible material has id {material_id}")
    return material


async def get_visible_solution(
    db_session: AsyncSession, solution_id: uuid.UUID, viewer: User | None
) -> Solution:
    solution = await db_session.scalar(
        select(Solution).where(Solution.id == solution_id, is_visible_to(Solution, viewer))
    )
    if solution is None:
        raise NotFoundError("solution_not_found", f"no visible solution has id {solution_id}")
    return solution


def validate_level(level: int) -> int:
    if level not in LEVELS:
        raise InvalidInputError("invalid_level", f"level must be one of {LEVELS}, got {level}")
    return level


def build_course_codes(course: Course) -> list[CourseCode]:
    return [CourseCode(lookup_key=key, course_id=course.id) for key in course.lookup_keys]


async def create_course(
    db_session: AsyncSession,
    *,
    department_id: uuid.UUID,
    code: str,
    title: str,
    level: int,
    semester: Semester | None = None,
    former_codes: Sequence[str] = (),
    is_general: bool = False,
) -> Course:
    """Create a course and its lookup codes. The codes may be in any spelling."""
    department = await db_session.get(Department, department_id)
    if department is None:
        raise InvalidInputError(
            "unknown_department", f"departmentId must match a department, got {department_id}"
        )
    course = Course(
        department=department,
        code=normalize_course_code(code),
        former_codes=[normalize_course_code(former_code) for former_code in former_codes],
        title=title,
        level=validate_level(level),
        semester=semester,
        is_general=is_general,
    )
    try:
        async with db_session.begin_nested():
            db_session.add(course)
            await db_session.flush()
            db_session.add_all(build_course_codes(course))
    except IntegrityError:
        raise ConflictError(
            "course_code_taken", f"a course already has one of the codes {[code, *former_codes]}"
        ) from None
    return course
