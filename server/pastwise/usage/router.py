import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from pastwise.accounts.schemas import Level
from pastwise.catalogue.schemas import MaterialResponse
from pastwise.core.database import DbSession
from pastwise.core.pagination import PAGE_SIZE, Cursor, Page
from pastwise.usage.models import UsageAction
from pastwise.usage.quota import CallerQuota
from pastwise.usage.schemas import UsageRequest, UsageResponse
from pastwise.usage.trending import fetch_trending_page

router = APIRouter(tags=["usage"])


@router.get("/usage")
async def get_usage(quota: CallerQuota) -> UsageResponse:
    return await quota.get_usage()


@router.post("/usage/open")
async def record_material_open(body: UsageRequest, quota: CallerQuota) -> UsageResponse:
    """Grant today's access to a material's file. Each distinct material counts once a day."""
    return await quota.grant_material(UsageAction.OPEN, body.material_id)


@router.post("/usage/download")
async def record_material_download(body: UsageRequest, quota: CallerQuota) -> UsageResponse:
    """Grant a download. Retrying it on the same day does not count again."""
    return await quota.grant_material(UsageAction.DOWNLOAD, body.material_id)


@router.get("/trending")
async def list_trending_materials(
    db_session: DbSession,
    faculty: uuid.UUID | None = None,
    level: Level | None = None,
    limit: Annotated[int, Query(ge=1, le=PAGE_SIZE)] = PAGE_SIZE,
    cursor: Cursor = None,
) -> Page[MaterialResponse]:
    """List materials by distinct readers over 7 days, then newest first."""
    return await fetch_trending_page(db_session, faculty, level, limit, cursor)
