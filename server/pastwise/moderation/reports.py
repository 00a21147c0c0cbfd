"""Students' reports of content and of users."""

import uuid
from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.accounts.service import lock_user
from pastwise.catalogue.models import Material, Solution, Submission
from pastwise.catalogue.visibility import is_approved
from pastwise.community.models import MaterialRequest, Post, Reply
from pastwise.community.visibility import is_post_visible_to
from pastwise.core.errors import NotFoundError
from pastwise.core.rate_limits import RateLimit, enforce_rate_limit
from pastwise.core.settings import Settings
from pastwise.moderation.models import Report, ReportTargetType, ReviewState
from pastwise.moderation.schemas import ReportCreate
from pastwise.moderation.tickets import find_or_create_ticket

ReportTarget = Submission | Post | User

REPORT_RATE_LIMIT = RateLimit("reports", max_count=30, window=timedelta(days=1))
MODELS_BY_TARGET_TYPE: dict[ReportTargetType, type[ReportTarget]] = {
    ReportTargetType.MATERIAL: Material,
    ReportTargetType.SOLUTION: Solution,
    ReportTargetType.REQUEST: MaterialRequest,
    ReportTargetType.REPLY: Reply,
    ReportTargetType.USER: User,
}


async def lock_public_target(
    db_session: AsyncSession, target_type: ReportTargetType, target_id: uuid.UUID
) -> None:
    """Raise 404 unless the target is public. A concurrent takedown waits for the new report."""
    model = MODELS_BY_TARGET_TYPE[target_type]
    if issubclass(model, Submission):
        is_public = is_approved(model)
    elif issubclass(model, Post):
        is_public = is_post_visible_to(model, viewer=None)
    else:
        is_public = User.suspended_at.is_(None)
    statement = select(model.id).where(model.id == target_id, is_public)
    if not await db_session.scalar(statement.with_for_update(read=True, key_share=True)):
        raise NotFoundError(
            f"{target_type}_not_found", f"no visible {target_type} has id {target_id}"
        )


async def create_report(
    db_session: AsyncSession, settings: Settings, content: ReportCreate, reporter: User
) -> Report:
    """Create a report, or return the reporter's identical open report."""
    await lock_user(db_session, reporter)
    await lock_public_target(db_session, content.target_type, content.target_id)
    columns = {
        "reporter_id": reporter.id,
        f"{content.target_type}_id": content.target_id,
        "reason": content.reason,
    }
    await enforce_rate_limit(db_session, settings, REPORT_RATE_LIMIT, reporter.id)
    return await find_or_create_ticket(db_session, Report, columns)


async def resolve_reports(db_session: AsyncSession, target: ReportTarget) -> None:
    for target_type, model in MODELS_BY_TARGET_TYPE.items():
        if isinstance(target, model):
            statement = update(Report).filter_by(**{f"{target_type}_id": target.id})
            await db_session.execute(statement.values(state=ReviewState.RESOLVED))
