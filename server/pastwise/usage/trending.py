"""Materials ranked by their distinct readers, from counts that each grant keeps current."""

import uuid
from datetime import datetime, timedelta
from typing import Annotated

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    delete,
    exists,
    func,
    literal_column,
    or_,
    select,
    tuple_,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Course, Department, Material
from pastwise.catalogue.schemas import MaterialResponse
from pastwise.catalogue.visibility import is_approved
from pastwise.core.clock import get_current_time
from pastwise.core.pagination import Page, decode_cursor, encode_cursor
from pastwise.usage.models import TrendingScore, UsageGrant

TRENDING_WINDOW = timedelta(days=7)

# The reader count, creation time and id of a material.
Rank = tuple[int, datetime, uuid.UUID]
RankSelect = Select[int, datetime, uuid.UUID]

RANK_ADAPTER: TypeAdapter[Rank] = TypeAdapter(
    tuple[Annotated[int, Field(ge=0, lt=2**31)], AwareDatetime, uuid.UUID]
)


async def adjust_reader_count(db_session: AsyncSession, material: Material, delta: int) -> None:
    await db_session.execute(
        insert(TrendingScore)
        .values(
            material_id=material.id, reader_count=delta, material_created_at=material.created_at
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


def build_material_filter(faculty_id: uuid.UUID | None, level: int | None) -> ColumnElement[bool]:
    course_ids = select(Course.id)
    if faculty_id is not None:
        course_ids = course_ids.join(Department).where(
            or_(Department.faculty_id == faculty_id, Course.is_general)
        )
    if level is not None:
        course_ids = course_ids.where(Course.level == level)
    return is_approved(Material) & Material.course_id.in_(course_ids)


def select_read_ranks(after_rank: Rank | None) -> RankSelect:
    columns = (
        TrendingScore.reader_count,
        TrendingScore.material_created_at,
        TrendingScore.material_id,
    )
    statement = select(*columns).join(Material).order_by(*(column.desc() for column in columns))
    return statement if after_rank is None else statement.where(tuple_(*columns) < after_rank)


def select_unread_ranks(after_rank: Rank | None) -> RankSelect:
    statement: RankSelect = (
        select(literal_column("0"), Material.created_at, Material.id)
        .where(~exists().where(TrendingScore.material_id == Material.id))
        .order_by(Material.created_at.desc(), Material.id.desc())
    )
    if after_rank is None or after_rank[0] > 0:
        return statement
    return statement.where(tuple_(Material.created_at, Material.id) < after_rank[1:])


async def fetch_trending_page(
    db_session: AsyncSession,
    faculty_id: uuid.UUID | None,
    level: int | None,
    limit: int,
    cursor: str | None,
) -> Page[MaterialResponse]:
    """Merge two index scans that each stop after one page: read materials, then unread ones."""
    after_rank = None if cursor is None else decode_cursor(cursor, RANK_ADAPTER)
    material_filter = build_material_filter(faculty_id, level)
    ranks = union_all(
        select_read_ranks(after_rank).where(material_filter).limit(limit + 1),
        select_unread_ranks(after_rank).where(material_filter).limit(limit + 1),
    ).subquery()
    result = await db_session.execute(
        select(Material, ranks.c.reader_count)
        .join(ranks, ranks.c.material_id == Material.id)
        .order_by(*(column.desc() for column in ranks.c))
        .limit(limit + 1)
    )
    rows = result.all()
    items = [MaterialResponse.model_validate(material) for material, _ in rows[:limit]]
    if len(rows) <= limit:
        return Page(items=items)
    last_material, reader_count = rows[limit - 1]
    next_cursor = encode_cursor(reader_count, last_material.created_at, last_material.id)
    return Page(items=items, next_cursor=next_cursor)
