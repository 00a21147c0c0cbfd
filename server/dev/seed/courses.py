"""Creates the faculties, departments and courses."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.schemas import CourseSeed
from pastwise.catalogue.models import Course, Department, Faculty
from pastwise.catalogue.service import create_course


async def create_faculties(
    db_session: AsyncSession, course_seeds: Sequence[CourseSeed]
) -> dict[str, Faculty]:
    faculties = {name: Faculty(name=name) for name in {seed.faculty for seed in course_seeds}}
    db_session.add_all(faculties.values())
    await db_session.flush()
    return faculties


async def create_courses(
    db_session: AsyncSession, course_seeds: Sequence[CourseSeed], faculties: dict[str, Faculty]
) -> dict[str, Course]:
    departments = {
        name: Department(name=name, faculty_id=faculties[faculty_name].id)
        for faculty_name, name in {(seed.faculty, seed.department) for seed in course_seeds}
    }
    db_session.add_all(departments.values())
    await db_session.flush()
    return {
        seed.code: await create_course(
            db_session,
            department_id=departments[seed.department].id,
            code=seed.code,
            title=seed.title,
            level=seed.level,
            semester=seed.semester,
            former_codes=seed.former_codes,
            is_general=seed.is_general,
        )
        for seed in course_seeds
    }
