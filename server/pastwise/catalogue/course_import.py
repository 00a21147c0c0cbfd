"""Creates and updates faculties, departments and courses from parsed CSV rows."""

import uuid
from collections import Counter
from collections.abc import Iterable
from enum import StrEnum

from sqlalchemy import delete, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.course_codes import get_lookup_key
from pastwise.catalogue.course_rows import CourseRow
from pastwise.catalogue.models import Course, CourseCode, Department, Faculty
from pastwise.catalogue.service import build_course_codes
from pastwise.core.csv_import import ErrorCollector, convert_to_snake_case


class ImportOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"


class CourseImporter:
    """Applies rows to the catalogue. Names match regardless of case and punctuation."""

    def __init__(self, db_session: AsyncSession) -> None:
        self.db_session = db_session
        self.faculties: dict[str, Faculty] = {}
        self.departments: dict[tuple[uuid.UUID, str], Department] = {}
        self.courses_by_key: dict[str, Course] = {}

    async def load_catalogue(self) -> None:
        for faculty in await self.db_session.scalars(select(Faculty)):
            self.faculties[convert_to_snake_case(faculty.name)] = faculty
        for department in await self.db_session.scalars(select(Department)):
            self.departments[department.faculty_id, convert_to_snake_case(department.name)] = (
                department
            )
        for course in await self.db_session.scalars(select(Course)):
            self.courses_by_key |= dict.fromkeys(course.lookup_keys, course)

    async def find_or_create_faculty(self, name: str) -> Faculty:
        key = convert_to_snake_case(name)
        if key not in self.faculties:
            self.faculties[key] = Faculty(name=name)
            self.db_session.add(self.faculties[key])
            await self.db_session.flush()
        return self.faculties[key]

    async def find_or_create_department(self, row: CourseRow) -> Department:
        faculty = await self.find_or_create_faculty(row.faculty_name)
        key = (faculty.id, convert_to_snake_case(row.department_name))
        if key not in self.departments:
            self.departments[key] = Department(faculty_id=faculty.id, name=row.department_name)
            self.db_session.add(self.departments[key])
            await self.db_session.flush()
        return self.departments[key]

    def find_course(self, row: CourseRow) -> Course | None:
        """Find the course whose current code is the row's code, or else one of its former codes."""
        owners = {
            code: self.courses_by_key[get_lookup_key(code)]
            for code in [row.code, *row.former_codes]
            if get_lookup_key(code) in self.courses_by_key
        }
        course = next((owner for code, owner in owners.items() if owner.code == code), None)
        for code, owner in owners.items():
            if owner is not course:
                raise row.create_code_error(code, f"already belongs to the course {owner.code!r}")
        return course

    async def build_columns(self, row: CourseRow, course: Course | None) -> dict[str, object]:
        """Return the values to store. An optional column that the file lacks keeps its value."""
        optional_columns = {
            "semester": row.semester,
            "former_codes": row.former_codes,
            "is_general": row.is_general,
        }
        return {
            "department_id": (await self.find_or_create_department(row)).id,
            "code": row.code,
            "title": row.title,
            "level": row.level,
            **{
                name: value
                for name, value in optional_columns.items()
                if course is None or name in row.source.cells
            },
        }

    async def add_codes(self, course: Course) -> None:
        await self.db_session.flush()
        self.db_session.add_all(build_course_codes(course))
        self.courses_by_key |= dict.fromkeys(course.lookup_keys, course)

    async def update_course(self, course: Course, columns: dict[str, object]) -> None:
        await self.db_session.execute(delete(CourseCode).where(CourseCode.course_id == course.id))
        for lookup_key in course.lookup_keys:
            del self.courses_by_key[lookup_key]
        for name, value in columns.items():
            setattr(course, name, value)
        await self.add_codes(course)

    async def import_row(self, row: CourseRow) -> ImportOutcome:
        course = self.find_course(row)
        columns = await self.build_columns(row, course)
        if course is None:
            course = Course(**columns)
            self.db_session.add(course)
            await self.add_codes(course)
            return ImportOutcome.CREATED
        if all(getattr(course, name) == value for name, value in columns.items()):
            return ImportOutcome.UNCHANGED
        await self.update_course(course, columns)
        return ImportOutcome.UPDATED


async def import_course_rows(
    db_session: AsyncSession, rows: Iterable[CourseRow]
) -> Counter[ImportOutcome]:
    """Import every row, or raise a CsvImportError, after which the caller must roll back."""
    # Serialises writers of courses. Readers are not blocked.
    await db_session.execute(text("LOCK TABLE courses IN SHARE ROW EXCLUSIVE MODE"))
    importer = CourseImporter(db_session)
    await importer.load_catalogue()
    errors = ErrorCollector()
    outcome_counts: Counter[ImportOutcome] = Counter()
    for row in rows:
        with errors.collect_errors():
            outcome_counts[await importer.import_row(row)] += 1
    errors.raise_errors()
    return outcome_counts
