"""The queue of processing tasks in PostgreSQL.

A worker leases a task and renews the lease while it runs, so it holds no connection meanwhile and
the task of a killed worker becomes available again. `attempt_count` identifies the lease holder.
"""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.core.clock import get_current_time
from pastwise.storage.models import ProcessingStep, ProcessingTask

MAX_ATTEMPT_COUNT = 3
LEASE_DURATION = timedelta(seconds=20)
RETRY_DELAY = timedelta(minutes=5)


def is_claimable(steps: Collection[ProcessingStep]) -> ColumnElement[bool]:
    current_time = get_current_time()
    return and_(
        ProcessingTask.step.in_(steps),
        ProcessingTask.attempt_count < MAX_ATTEMPT_COUNT,
        ProcessingTask.due_at <= current_time,
        or_(
            ProcessingTask.lease_expires_at.is_(None),
            ProcessingTask.lease_expires_at <= current_time,
        ),
    )


def is_current_attempt(task: ProcessingTask) -> ColumnElement[bool]:
    return and_(ProcessingTask.id == task.id, ProcessingTask.attempt_count == task.attempt_count)


async def claim_task(
    db_session: AsyncSession, steps: Collection[ProcessingStep]
) -> ProcessingTask | None:
    """Lease the next task: whole-document steps first, then every document's early pages."""
    task = await db_session.scalar(
        select(ProcessingTask)
        .where(is_claimable(steps))
        .order_by(ProcessingTask.page_number, ProcessingTask.due_at)
        .limit(1)
        .with_for_update(of=ProcessingTask, skip_locked=True)
    )
    if task is not None:
        task.attempt_count += 1
        task.lease_expires_at = get_current_time() + LEASE_DURATION
    return task


async def has_unfinished_tasks(db_session: AsyncSession, steps: Collection[ProcessingStep]) -> bool:
    """Return whether a task is claimable or leased. One that waits for a retry does not count."""
    is_leased = ProcessingTask.lease_expires_at > get_current_time()
    return bool(await db_session.scalar(select(exists().where(is_leased | is_claimable(steps)))))


async def renew_lease(db_session: AsyncSession, task: ProcessingTask) -> None:
    await db_session.execute(
        update(ProcessingTask)
        .where(is_current_attempt(task), ProcessingTask.lease_expires_at.is_not(None))
        .values(lease_expires_at=get_current_time() + LEASE_DURATION)
    )


async def complete_task(db_session: AsyncSession, task: ProcessingTask) -> bool:
    """Delete `task`. Return False if another worker has leased it since."""
    statement = delete(ProcessingTask).where(is_current_attempt(task)).returning(ProcessingTask.id)
    return await db_session.scalar(statement) is not None


async def reschedule_task(
    db_session: AsyncSession, task: ProcessingTask, error: Exception, *, counts_as_attempt: bool
) -> None:
    await db_session.execute(
        update(ProcessingTask)
        .where(is_current_attempt(task))
        .values(
            attempt_count=task.attempt_count if counts_as_attempt else task.attempt_count - 1,
            due_at=get_current_time() + RETRY_DELAY,
            lease_expires_at=None,
            last_error=repr(error),
        )
    )
