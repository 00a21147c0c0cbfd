"""Reads requests and their threads as one viewer sees them."""

import uuid

from sqlalchemy import ColumnElement, Select, any_, exists, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload, with_expression

from pastwise.accounts.models import User
from pastwise.catalogue.models import Material, ModerationStatus, Solution
from pastwise.catalogue.service import find_course_by_code
from pastwise.catalogue.visibility import is_approved, is_visible_to
from pastwise.community.models import MaterialRequest, Reply, RequestState, UnreadThread
from pastwise.community.schemas import (
    ReplyResponse,
    RequestDetailResponse,
    RequestPage,
    RequestQuery,
    RequestResponse,
)
from pastwise.community.unread import is_unread_by
from pastwise.community.visibility import RequestNotFoundError, is_post_visible_to
from pastwise.core.pagination import Page, fetch_page_by_time

MAX_OPEN_REQUESTS = 5


def has_unread_posts(viewer: User | None) -> ColumnElement[bool]:
    if viewer is None:
        return false()
    unread_ids = select(UnreadThread.request_id).where(is_unread_by(viewer))
    # An array makes the filter a primary key lookup, where EXISTS may scan the whole feed.
    return MaterialRequest.id == any_(func.array(unread_ids.scalar_subquery()))


def select_requests(viewer: User | None) -> Select[MaterialRequest]:
    reply_count = select(func.count()).where(
        Reply.request_id == MaterialRequest.id, is_post_visible_to(Reply, viewer)
    )
    solution_count = select(func.count()).where(
        Solution.request_id == MaterialRequest.id, is_approved(Solution)
    )
    return (
        select(MaterialRequest)
        .where(is_post_visible_to(MaterialRequest, viewer))
        .options(
            with_expression(MaterialRequest.reply_count, reply_count.scalar_subquery()),
            with_expression(MaterialRequest.solution_count, solution_count.scalar_subquery()),
            with_expression(MaterialRequest.is_unread, has_unread_posts(viewer)),
        )
        .execution_options(populate_existing=True)
    )


def select_replies() -> Select[Reply]:
    """Load each reply's linked material only while it is approved."""
    return select(Reply).options(selectinload(Reply.material.and_(is_approved(Material))))


async def get_visible_request(
    db_session: AsyncSession, request_id: uuid.UUID, viewer: User | None
) -> MaterialRequest:
    material_request = await db_session.scalar(select_requests(viewer).filter_by(id=request_id))
    if material_request is None:
        raise RequestNotFoundError(request_id)
    return material_request


async def count_open_requests(db_session: AsyncSession, author: User) -> int:
    result = await db_session.execute(
        select(func.count()).where(
            MaterialRequest.author_id == author.id, MaterialRequest.state == RequestState.OPEN
        )
    )
    return result.scalar_one()


async def has_linked_material(
    db_session: AsyncSession, request_id: uuid.UUID, viewer: User
) -> bool:
    has_link = exists().where(
        Reply.request_id == request_id,
        Reply.material_id == Material.id,
        is_post_visible_to(Reply, viewer),
        is_approved(Material),
    )
    return bool(await db_session.scalar(select(has_link)))


async def fetch_request_page(
    db_session: AsyncSession, query: RequestQuery, viewer: User | None
) -> RequestPage:
    statement = select_requests(viewer)
    if query.course:
        course = await find_course_by_code(db_session, query.course)
        statement = statement.where(MaterialRequest.course_id == course.id if course else false())
    if query.state:
        statement = statement.where(MaterialRequest.state == query.state)
    if query.is_mine:
        statement = statement.where(MaterialRequest.author_id == viewer.id if viewer else false())
    if query.is_unread:
        statement = statement.where(has_unread_posts(viewer))
    requests, next_cursor = await fetch_page_by_time(
        db_session, statement, MaterialRequest.created_at, MaterialRequest.id, query.cursor
    )
    return RequestPage(
        items=requests,
        next_cursor=next_cursor,
        open_request_count=await count_open_requests(db_session, viewer) if viewer else None,
        open_request_limit=MAX_OPEN_REQUESTS,
    )


async def fetch_request_detail(
    db_session: AsyncSession, request_id: uuid.UUID, viewer: User | None
) -> RequestDetailResponse:
    material_request = await get_visible_request(db_session, request_id, viewer)
    solutions = await db_session.scalars(
        select(Solution)
        .where(
            Solution.request_id == request_id,
            Solution.status != ModerationStatus.REJECTED,
            is_visible_to(Solution, viewer),
        )
        .order_by(Solution.created_at)
    )
    can_fulfil = (
        viewer is not None
        and viewer.id == material_request.author_id
        and material_request.state == RequestState.OPEN
        and await has_linked_material(db_session, request_id, viewer)
    )
    return RequestDetailResponse(
        **dict(RequestResponse.model_validate(material_request)),
        solutions=solutions.all(),
        can_fulfil=can_fulfil,
    )


async def fetch_reply_page(
    db_session: AsyncSession, request_id: uuid.UUID, cursor: str | None, viewer: User | None
) -> Page[ReplyResponse]:
    await get_visible_request(db_session, request_id, viewer)
    statement = select_replies().where(
        Reply.request_id == request_id, is_post_visible_to(Reply, viewer)
    )
    replies, next_cursor = await fetch_page_by_time(
        db_session, statement, Reply.created_at, Reply.id, cursor, is_newest_first=False
    )
    return Page[ReplyResponse](items=replies, next_cursor=next_cursor)
