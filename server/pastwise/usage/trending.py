"""Materials ranked by their distinct readers, from counts that each grant keeps current."""

import uuid
from datetime import datetime, timedelta
from typing import Annotated, NamedTuple

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import (
    Select,
    delete,
    exists,
    func,
    literal_column,
    select,
    tuple_,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Course, Material
from pastwise.catalogue.schemas import MaterialResponse
from pastwise.catalogue.search.filters import is_taken_by_faculty
from pastwise.catalogue.visibility import is_approved
from pastwise.core.clock import get_current_time
from pastwise.core.pagination import Page, decode_cursor, encode_cursor
from pastwise.usage.models import TrendingScore, UsageGrant

TRENDING_WINDOW = timedelta(days=7)


class Rank(NamedTuple):
    reader_count: Annotated[int, Field(ge=0, lt=2**31)]
    created_at: AwareDatetime
    material_id: uuid.UUID


RankSelect = Select[int, datetime, uuid.UUID]
RANK_ADAPTER = TypeAdapter(Rank)


async def adjust_reader_count(db_session: AsyncSession, material: Material, delta: int) -> None:
    await db_session.execute(
        insert(TrendingScore)
        .values(
            material_id=material.id,
            reader_count=delta,
            material_created_at=material.created_at,
            course_id=material.course_id,
        )
        .on_conflict_do_update(
            index_elements=[TrendingScore.material_id],
            set_={"reader_count": TrendingScore.reader_count + delta},
        )
    )


async def subtract_expired_readers(db_session: AsyncSession) -> None:
    """Stop counting the readers whose newest grant is older than `TRENDING_WINDOW`."""
    cutoff_time = get_current_time() - TRENDING_WINDOW
    expired_ids = (
        select(UsageGrant.id)
        .where(UsageGrant.is_counted_as_reader, UsageGrant.granted_at <= cutoff_time)
        .with_for_update(skip_locked=True)
    )
    expired_grants = (
        update(UsageGrant)
        .where(UsageGrant.id.in_(expired_ids))
        .values(is_counted_as_reader=False)
        .returning(UsageGrant.material_id)
        .cte()
    )
    expired_counts = (
        select(expired_grants.c.material_id, func.count().label("reader_count"))
        .group_by(expired_grants.c.material_id)
        .subquery()
    )
    await db_session.execute(
        update(TrendingScore)
        .where(TrendingScore.material_id == expired_counts.c.material_id)
        .values(reader_count=TrendingScore.reader_count - expired_counts.c.reader_count)
    )
    await db_session.execute(delete(TrendingScore).filter_by(reader_count=0))


async def copy_corrected_course_ids(db_session: AsyncSession) -> None:
    await db_session.execute(
        update(TrendingScore)
        .where(TrendingScore.material_id == Material.id)
        .where(TrendingScore.course_id != Material.course_id)
        .values(course_id=Material.course_id)
    )


def select_course_ids(faculty_id: uuid.UUID | None, level: int | None) -> Select[uuid.UUID]:
    statement = select(Course.id)
    if faculty_id is not None:
        statement = statement.where(is_taken_by_faculty(faculty_id))
    if level is not None:
        statement = statement.where(Course.level == level)
    return statement


def select_read_ranks(course_ids: Select[uuid.UUID], after_rank: Rank | None) -> RankSelect:
    columns = (
        TrendingScore.reader_count,
        TrendingScore.material_created_at,
        TrendingScore.material_id,
    )
    # IS TRUE makes this a hashed filter on the ordered index scan. A bare IN becomes a join,
    # which reads and sorts every material of the courses. EXISTS skips a scan with no matches.
    is_in_courses = TrendingScore.course_id.in_(course_ids).is_(True)
    statement = (
        select(*columns)
        .join(Material)
        .where(course_ids.exists(), is_in_courses, is_approved(Material))
        .order_by(*(column.desc() for column in columns))
    )
    return statement if after_rank is None else statement.where(tuple_(*columns) < after_rank)


def select_unread_ranks(course_ids: Select[uuid.UUID], after_rank: Rank | None) -> RankSelect:
    statement: RankSelect = (
        select(literal_column("0"), Material.created_at, Material.id)
        .where(Material.course_id.in_(course_ids), is_approved(Material))
        .where(~exists().where(TrendingScore.material_id == Material.id))
        .order_by(Material.created_at.desc(), Material.id.desc())
    )
    if after_rank is None or after_rank.reader_count > 0:
        return statement
    return statement.where(
        tuple_(Material.created_at, Material.id) < (after_rank.created_at, after_rank.material_id)
    )


async def fetch_trending_page(
    db_session: AsyncSession,
    faculty_id: uuid.UUID | None,
    level: int | None,
    limit: int,
    cursor: str | None,
) -> Page[MaterialResponse]:
    """Fetch read materials in index order, and unread ones only to fill the page."""
    after_rank = None if cursor is None else decode_cursor(cursor, RANK_ADAPTER)
    course_ids = select_course_ids(faculty_id, level)
    read_ranks = select_read_ranks(course_ids, after_rank).limit(limit + 1).cte()
    read_count = select(func.count()).select_from(read_ranks).scalar_subquery()
    unread_ranks = (
        select_unread_ranks(course_ids, after_rank).where(read_count <= limit).limit(limit + 1)
    )
    ranks = union_all(select(read_ranks), unread_ranks).subquery()
    result = await db_session.execute(
        select(Material, ranks.c.reader_count)
        .join(ranks, ranks.c.material_id == Material.id)
        .order_by(*(column.desc() for column in ranks.c))
    )
    rows = result.all()
    items = [MaterialResponse.model_validate(material) for material, _ in rows[:limit]]
    if len(rows) <= limit:
        return Page(items=items)
    last_material, reader_count = rows[limit - 1]
    next_cursor = encode_cursor(reader_count, last_material.created_at, last_material.id)
    return Page(items=items, next_cursor=next_cursor)
