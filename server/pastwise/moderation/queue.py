"""Reads the moderation queue and the context that a decision needs."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, Subquery, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from pastwise.catalogue.models import AnswerKey, Material, ModerationStatus, Solution, Submission
from pastwise.catalogue.visibility import is_approved
from pastwise.community.models import MaterialRequest, Post, Reply, RequestUpload
from pastwise.core.pagination import PAGE_SIZE, fetch_page_by_time
from pastwise.moderation.decisions import list_decisions
from pastwise.moderation.items import get_item
from pastwise.moderation.models import CourseSuggestion, Report, ReviewState, Ticket
from pastwise.moderation.schemas import (
    ItemKind,
    ModerationItem,
    ModerationItemDetail,
    ModerationPage,
)

RECENT_POST_COUNT = 10
MODELS_BY_KIND: dict[ItemKind, type[Submission | Ticket]] = {
    ItemKind.MATERIAL: Material,
    ItemKind.SOLUTION: Solution,
    ItemKind.ANSWER_KEY: AnswerKey,
    ItemKind.REPORT: Report,
    ItemKind.COURSE_SUGGESTION: CourseSuggestion,
}
KINDS_BY_MODEL = {model: kind for kind, model in MODELS_BY_KIND.items()}


def select_queue_entries() -> Subquery:
    """Return the kind, id and creation time of everything that awaits a decision."""
    statements = [
        select(literal(kind.value).label("kind"), model.id, model.created_at).where(
            model.state == ReviewState.OPEN
            if issubclass(model, Ticket)
            else model.status == ModerationStatus.PENDING
        )
        for kind, model in MODELS_BY_KIND.items()
    ]
    return union_all(*statements).subquery()


def build_item(
    row: Submission | Ticket, key_materials: dict[uuid.UUID, Material]
) -> ModerationItem:
    kind = KINDS_BY_MODEL[type(row)]
    fields: dict[str, object] = {"id": row.id, "kind": kind, "created_at": row.created_at}
    fields[kind.value] = row
    if isinstance(row, AnswerKey):
        fields["material"] = key_materials[row.material_id]
        fields["is_replacement"] = row.replaces_id is not None
    if isinstance(row, Report):
        post = row.request or row.reply
        fields.update(material=row.material, solution=row.solution, post=post, user=row.user)
    return ModerationItem.model_validate(fields)


async def build_items(
    db_session: AsyncSession, rows: Sequence[Submission | Ticket]
) -> list[ModerationItem]:
    material_ids = [row.material_id for row in rows if isinstance(row, AnswerKey)]
    materials = await db_session.scalars(select(Material).where(Material.id.in_(material_ids)))
    key_materials = {material.id: material for material in materials}
    return [build_item(row, key_materials) for row in rows]


async def fetch_queue_page(
    db_session: AsyncSession, kind: ItemKind | None, cursor: str | None
) -> ModerationPage:
    queue = select_queue_entries().c
    statement: Select[Any] = select(Bundle("entry", queue.id, queue.created_at))
    if kind is not None:
        statement = statement.where(queue.kind == kind.value)
    entries, next_cursor = await fetch_page_by_time(
        db_session, statement, queue.created_at, queue.id, cursor, is_newest_first=False
    )
    item_ids = [entry.id for entry in entries]
    rows: list[Submission | Ticket] = []
    for model in MODELS_BY_KIND.values():
        rows += await db_session.scalars(select(model).where(model.id.in_(item_ids)))
    rows.sort(key=lambda row: item_ids.index(row.id))
    counts = await db_session.execute(select(queue.kind, func.count()).group_by(queue.kind))
    return ModerationPage(
        items=await build_items(db_session, rows),
        next_cursor=next_cursor,
        counts=dict(counts.all()),
    )


async def list_existing_materials(
    db_session: AsyncSession, row: Submission | Ticket
) -> list[Material]:
    """Return a material's possible duplicates, or the material that a solution answers."""
    subject = (row.material or row.solution) if isinstance(row, Report) else row
    statement = select(Material).where(is_approved(Material))
    if isinstance(subject, Material):
        statement = statement.where(Material.id != subject.id).filter_by(
            course_id=subject.course_id, type=subject.type, session_year=subject.session_year
        )
    elif isinstance(subject, Solution):
        statement = statement.where(Material.id == subject.material_id)
    else:
        return []
    return list(await db_session.scalars(statement.order_by(Material.created_at).limit(PAGE_SIZE)))


async def find_request_id(db_session: AsyncSession, row: Submission | Ticket) -> uuid.UUID | None:
    if isinstance(row, Report):
        return row.reply.request_id if row.reply else row.request_id
    if isinstance(row, Solution):
        return row.request_id
    request_upload = await db_session.get(RequestUpload, row.id)
    return request_upload.request_id if request_upload else None


async def list_recent_posts(db_session: AsyncSession, author_id: uuid.UUID) -> list[Post]:
    posts: list[Post] = []
    for model in (MaterialRequest, Reply):
        statement = select(model).filter_by(author_id=author_id).order_by(model.created_at.desc())
        posts += await db_session.scalars(statement.limit(RECENT_POST_COUNT))
    return sorted(posts, key=lambda post: post.created_at, reverse=True)[:RECENT_POST_COUNT]


async def fetch_item_detail(db_session: AsyncSession, item_id: uuid.UUID) -> ModerationItemDetail:
    row: Submission | Ticket = await get_item(db_session, item_id, MODELS_BY_KIND.values())
    [item] = await build_items(db_session, [row])
    return ModerationItemDetail(
        **dict(item),
        existing_materials=await list_existing_materials(db_session, row),
        request_id=await find_request_id(db_session, row),
        recent_posts=await list_recent_posts(db_session, item.user.id) if item.user else [],
        decisions=await list_decisions(db_session, item_id),
    )
