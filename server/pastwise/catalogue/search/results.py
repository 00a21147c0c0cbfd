"""Loads a page of results in one statement.

PostgreSQL returns JSON that Pydantic parses, because building five ORM objects per result takes
longer than the search itself.
"""

import uuid
from collections.abc import Sequence
from itertools import chain
from typing import Any

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.details import COURSE_MATERIAL_COUNT
from pastwise.catalogue.models import Course, Department, Material
from pastwise.catalogue.schemas import MaterialSearchPage
from pastwise.catalogue.search.filters import UUID_ARRAY
from pastwise.storage.models import Document


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    pairs = ((literal_column(f"'{name}'", Text), column) for name, column in columns.items())
    return func.json_build_object(*chain.from_iterable(pairs))


COURSE_SUMMARY_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "id": Course.id,
    "code": Course.code,
    "former_codes": Course.former_codes,
    "title": Course.title,
    "level": Course.level,
    "department_id": Course.department_id,
    "faculty_id": Department.faculty_id,
    "is_general": Course.is_general,
}
COURSE_JSON = build_json_object(
    **COURSE_SUMMARY_COLUMNS,
    semester=Course.semester,
    department_name=Department.name,
    material_count=COURSE_MATERIAL_COUNT,
)
MATERIAL_JSON = build_json_object(
    id=Material.id,
    status=Material.status,
    reject_reason=Material.reject_reason,
    created_at=Material.created_at,
    file_key=Document.file_key,
    size_bytes=Document.size_bytes,
    page_count=Document.page_count,
    preview_key=Document.preview_key,
    preview_size_bytes=Document.preview_size_bytes,
    course_id=Material.course_id,
    course=build_json_object(**COURSE_SUMMARY_COLUMNS),
    type=Material.type,
    session_year=Material.session_year,
    title=Material.title,
    thumbnail_key=Document.thumbnail_key,
    uploader_id=Material.author_id,
    uploader_name=Material.author_name,
    has_answer_key=Material.has_answer_key,
)

MATERIAL_IDS = bindparam("material_ids", type_=UUID_ARRAY)
ITEMS_STATEMENT = (
    select(MATERIAL_JSON)
    .join_from(Material, Material.document)
    .join(Material.course)
    .join(Course.department)
    .where(Material.id == any_(MATERIAL_IDS))
    .order_by(func.array_position(MATERIAL_IDS, Material.id))
)
COURSE_STATEMENT = (
    select(COURSE_JSON).join_from(Course, Department).where(Course.id == bindparam("course_id"))
)
PAGE_JSON = build_json_object(
    items=func.array(ITEMS_STATEMENT.scalar_subquery()),
    matched_course=COURSE_STATEMENT.scalar_subquery(),
)
PAGE_STATEMENT = select(cast(PAGE_JSON, Text))


async def fetch_result_page(
    db_session: AsyncSession, material_ids: Sequence[uuid.UUID], matched_course_id: uuid.UUID | None
) -> MaterialSearchPage:
    """Return the materials in the order of `material_ids`, without text matches or a cursor."""
    parameters = {"material_ids": material_ids, "course_id": matched_course_id}
    result = await db_session.execute(PAGE_STATEMENT, parameters)
    return MaterialSearchPage.model_validate_json(result.scalar_one())
