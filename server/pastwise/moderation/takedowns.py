"""Takes down a published submission, or the target of a report."""

import uuid

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.catalogue.models import Submission
from pastwise.community.models import MaterialRequest, Post, Reply, RequestState, UnreadThread
from pastwise.community.unread import publish_thread_changes
from pastwise.core.clock import get_current_time
from pastwise.moderation.decisions import record_decision
from pastwise.moderation.items import SUBMISSION_MODELS, lock_item
from pastwise.moderation.models import DecisionAction, Report
from pastwise.moderation.reports import MODELS_BY_TARGET_TYPE, ReportTarget, resolve_reports
from pastwise.moderation.submissions import take_down_submission
from pastwise.moderation.suspensions import suspend_user
from pastwise.moderation.tickets import check_ticket_open


async def take_down_post(
    db_session: AsyncSession, post: Post, reason: str, moderator: User
) -> None:
    post.taken_down_at = get_current_time()
    if isinstance(post, MaterialRequest):
        # Its author can no longer see it, so it must not count toward the open request limit.
        post.state = RequestState.CLOSED
        await publish_thread_changes(db_session, [post.id])
    if isinstance(post, Reply):
        await db_session.execute(
            delete(UnreadThread).filter_by(request_id=post.request_id, sender_id=post.author_id)
        )
        await publish_thread_changes(db_session, [post.request_id], post.author_id)
    await record_decision(db_session, moderator, DecisionAction.TAKE_DOWN, post, reason)


async def take_down_target(
    db_session: AsyncSession, target: ReportTarget, reason: str, moderator: User
) -> None:
    match target:
        case Submission():
            await take_down_submission(db_session, target, reason, moderator)
        case Post():
            await take_down_post(db_session, target, reason, moderator)
        case User():
            await suspend_user(db_session, target, reason, moderator)
    await resolve_reports(db_session, target)


async def take_down_item(
    db_session: AsyncSession, item_id: uuid.UUID, reason: str, moderator: User
) -> None:
    item: Submission | Report = await lock_item(db_session, item_id, [*SUBMISSION_MODELS, Report])
    if isinstance(item, Submission):
        await take_down_target(db_session, item, reason, moderator)
        return
    check_ticket_open(item)
    target_model = MODELS_BY_TARGET_TYPE[item.target_type]
    target: ReportTarget = await lock_item(db_session, item.target_id, [target_model])
    await take_down_target(db_session, target, reason, moderator)
    # Only the target's decision has the reason, because account deletion erases it there.
    await record_decision(db_session, moderator, DecisionAction.TAKE_DOWN, item)
