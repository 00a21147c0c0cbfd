from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pastwise.core.database import DbSession
from pastwise.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(db_session: DbSession) -> HealthResponse:
    """Answer 200 when the database is reachable, and 503 otherwise."""
    await db_session.execute(select(1))
    return HealthResponse(status="ok")
