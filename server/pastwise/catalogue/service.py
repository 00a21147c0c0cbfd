"""Lookups of courses and materials."""

import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.catalogue.course_codes import get_lookup_key
from pastwise.catalogue.models import Course, CourseCode, Material
from pastwise.catalogue.visibility import is_visible_to
from pastwise.core.errors import InvalidInputError, NotFoundError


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
