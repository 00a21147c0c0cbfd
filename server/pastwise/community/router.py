import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from pastwise.accounts.dependencies import Contributor, CurrentUser, OptionalUser
from pastwise.community import blocks, feed, service, unread
from pastwise.community.event_router import router as event_router
from pastwise.community.schemas import (
    BlockResponse,
    IdempotencyKey,
    ReplyCreate,
    ReplyResponse,
    RequestCreate,
    RequestDetailResponse,
    RequestPage,
    RequestQuery,
    RequestResponse,
)
from pastwise.core.database import DbSession
from pastwise.core.pagination import Cursor, Page
from pastwise.core.settings import AppSettings

router = APIRouter(tags=["community"])
router.include_router(event_router)


@router.get("/requests")
async def list_requests(
    db_session: DbSession, query: Annotated[RequestQuery, Query()], viewer: OptionalUser
) -> RequestPage:
    return await feed.fetch_request_page(db_session, query, viewer)


@router.post("/requests", status_code=HTTPStatus.CREATED)
async def create_request(
    db_session: DbSession,
    settings: AppSettings,
    body: RequestCreate,
    author: Contributor,
    idempotency_key: IdempotencyKey = None,
) -> RequestResponse:
    return RequestResponse.model_validate(
        await service.create_request(db_session, settings, body, author, idempotency_key)
    )


@router.get("/requests/{request_id}")
async def get_request(
    db_session: DbSession, request_id: uuid.UUID, viewer: OptionalUser
) -> RequestDetailResponse:
    return await feed.fetch_request_detail(db_session, request_id, viewer)


@router.get("/requests/{request_id}/replies")
async def list_replies(
    db_session: DbSession, request_id: uuid.UUID, viewer: OptionalUser, cursor: Cursor = None
) -> Page[ReplyResponse]:
    return await feed.fetch_reply_page(db_session, request_id, cursor, viewer)


@router.post("/requests/{request_id}/replies", status_code=HTTPStatus.CREATED)
async def create_reply(
    db_session: DbSession,
    settings: AppSettings,
    request_id: uuid.UUID,
    body: ReplyCreate,
    author: Contributor,
    idempotency_key: IdempotencyKey = None,
) -> ReplyResponse:
    return ReplyResponse.model_validate(
        await service.create_reply(db_session, settings, request_id, body, author, idempotency_key)
    )


@router.post("/requests/{request_id}/fulfil")
async def fulfil_request(
    db_session: DbSession, request_id: uuid.UUID, user: CurrentUser
) -> RequestDetailResponse:
    await service.fulfil_request(db_session, request_id, user)
    return await feed.fetch_request_detail(db_session, request_id, user)


@router.post("/requests/{request_id}/close")
async def close_request(
    db_session: DbSession, request_id: uuid.UUID, user: CurrentUser
) -> RequestDetailResponse:
    await service.close_request(db_session, request_id, user)
    return await feed.fetch_request_detail(db_session, request_id, user)


@router.post("/requests/{request_id}/seen", status_code=HTTPStatus.NO_CONTENT)
async def mark_thread_seen(db_session: DbSession, request_id: uuid.UUID, user: CurrentUser) -> None:
    await unread.mark_thread_seen(db_session, request_id, user)


@router.get("/me/blocks")
async def list_blocks(
    db_session: DbSession, user: CurrentUser, cursor: Cursor = None
) -> Page[BlockResponse]:
    return await blocks.fetch_block_page(db_session, cursor, user)


@router.put("/me/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(db_session: DbSession, user_id: uuid.UUID, blocker: CurrentUser) -> None:
    await blocks.block_user(db_session, user_id, blocker)


@router.delete("/me/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(db_session: DbSession, user_id: uuid.UUID, blocker: CurrentUser) -> None:
    await blocks.unblock_user(db_session, user_id, blocker)
