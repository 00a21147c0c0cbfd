"""Periodic jobs that run once per interval, however many workers there are."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog
from sqlalchemy.orm import Mapped, mapped_column

from pastwise.core.advisory_locks import try_acquire_lock
from pastwise.core.clock import get_current_time
from pastwise.core.database import SessionFactory
from pastwise.core.models import Base

logger = structlog.get_logger()


@dataclass(frozen=True)
class ScheduledJob:
    """`run` opens and commits its own transactions. It must be safe to repeat after a crash."""

    name: str
    interval: timedelta
    run: Callable[[SessionFactory], Awaitable[None]]


class ScheduledJobRun(Base):
    __tablename__ = "scheduled_job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    last_started_at: Mapped[datetime]


async def run_job_if_due(session_factory: SessionFactory, job: ScheduledJob) -> None:
    """Run `job` unless another worker is running it or completed it within `job.interval`.

    The run is recorded only when it succeeds, so a failed or killed run stays due.
    """
    async with session_factory.begin() as db_session:
        if not await try_acquire_lock(db_session, f"scheduled_job:{job.name}"):
            return
        start_time = get_current_time()
        previous_run = await db_session.get(ScheduledJobRun, job.name)
        if previous_run and start_time < previous_run.last_started_at + job.interval:
            return
        await job.run(session_factory)
        await db_session.merge(ScheduledJobRun(name=job.name, last_started_at=start_time))
    logger.info("scheduled_job_finished", job=job.name)
