"""Builds the responses for the faculty list, one course and one material."""

import functools
import uuid

from sqlalchemy import Select, and_, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload, with_expression

from pastwise.accounts.models import User
from pastwise.catalogue.models import (
    MATERIAL_SORT_KEY,
    AnswerKey,
    Course,
    Faculty,
    Material,
    ModerationStatus,
    Solution,
)
from pastwise.catalogue.schemas import (
    CourseDetailResponse,
    CourseResponse,
    FacultyPage,
    MaterialDetailResponse,
    MaterialResponse,
)
from pastwise.catalogue.service import get_visible_material
from pastwise.catalogue.visibility import is_approved
from pastwise.core.errors import NotFoundError

# Offered as filters even when no course has them.
DEFAULT_LEVELS = frozenset({100, 200, 300, 400, 500})
COURSE_MATERIAL_COUNT = (
    select(func.count())
    .where(Material.course_id == Course.id, is_approved(Material))
    .correlate(Course)
    .scalar_subquery()
)


@functools.cache
def select_courses() -> Select[Course]:
    """Select courses with `material_count` loaded."""
    return (
        select(Course)
        .options(with_expression(Course.material_count, COURSE_MATERIAL_COUNT))
        .execution_options(populate_existing=True)
    )


async def get_faculty_page(db_session: AsyncSession) -> FacultyPage:
    faculties = await db_session.scalars(
        select(Faculty).options(selectinload(Faculty.departments)).order_by(Faculty.name)
    )
    course_levels = await db_session.scalars(select(Course.level).distinct())
    return FacultyPage(items=faculties.all(), levels=sorted(DEFAULT_LEVELS.union(course_levels)))


async def get_course_detail(db_session: AsyncSession, course_id: uuid.UUID) -> CourseDetailResponse:
    course = await db_session.scalar(select_courses().where(Course.id == course_id))
    if course is None:
        raise NotFoundError("course_not_found", f"no course has id {course_id}")
    materials = await db_session.scalars(
        select(Material)
        .where(Material.course_id == course_id, is_approved(Material))
        .order_by(*(column.desc() for column in MATERIAL_SORT_KEY))
    )
    solutions = await db_session.scalars(
        select(Solution)
        .where(Solution.course_id == course_id, is_approved(Solution))
        .order_by(Solution.session_year.desc().nulls_last(), Solution.created_at.desc())
    )
    return CourseDetailResponse(
        **dict(CourseResponse.model_validate(course)),
        materials=materials.all(),
        solutions=solutions.all(),
    )


def select_material_solutions(material: Material, viewer: User | None) -> Select[Solution]:
    is_own_pending = and_(
        Solution.author_id == viewer.id if viewer else false(),
        Solution.status == ModerationStatus.PENDING,
    )
    return (
        select(Solution)
        .where(Solution.material_id == material.id, or_(is_approved(Solution), is_own_pending))
        .order_by(Solution.created_at.desc())
    )


async def get_material_detail(
    db_session: AsyncSession, material_id: uuid.UUID, viewer: User | None
) -> MaterialDetailResponse:
    material = await get_visible_material(db_session, material_id, viewer)
    answer_key = await db_session.scalar(
        select(AnswerKey).where(
            AnswerKey.material_id == material.id,
            AnswerKey.replaces_id.is_(None),
            is_approved(AnswerKey),
        )
    )
    solutions = await db_session.scalars(select_material_solutions(material, viewer))
    counts = await db_session.execute(
        select(func.count(), func.count(Material.session_year.distinct())).where(
            Material.course_id == material.course_id, is_approved(Material)
        )
    )
    material_count, session_count = counts.one()
    return MaterialDetailResponse(
        **dict(MaterialResponse.model_validate(material)),
        answer_key=answer_key,
        solutions=solutions.all(),
        course_material_count=material_count,
        course_session_count=session_count,
    )
