from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
import time_machine

from pastwise.core.clock import get_current_time
from pastwise.core.jobs import ScheduledJob, run_job_if_due


@pytest.fixture
def job():
    return ScheduledJob("example", timedelta(hours=1), AsyncMock())


@pytest.mark.parametrize(("elapsed_minutes", "expected_run_count"), [(59, 1), (60, 2)])
async def test_job_runs_once_per_interval(
    session_factory, job, elapsed_minutes, expected_run_count
):
    with time_machine.travel(get_current_time().replace(microsecond=0), tick=False) as clock:
        await run_job_if_due(session_factory, job)
        clock.shift(timedelta(minutes=elapsed_minutes))
        await run_job_if_due(session_factory, job)

    assert job.run.await_count == expected_run_count


async def test_second_worker_skips_a_running_job(session_factory, job):
    async def run_second_worker(_session_factory):
        await run_job_if_due(session_factory, job)

    job.run.side_effect = run_second_worker

    await run_job_if_due(session_factory, job)

    assert job.run.await_count == 1


async def test_failed_job_stays_due(session_factory, job):
    job.run.side_effect = [ConnectionError, None]
    with pytest.raises(ConnectionError):
        await run_job_if_due(session_factory, job)

    await run_job_if_due(session_factory, job)

    assert job.run.await_count == 2
