import subprocess
import sys
from contextlib import contextmanager
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import text

from dev.api_process import build_environment
from pastwise.core.clock import get_current_time
from pastwise.core.jobs import ScheduledJobRun
from pastwise.storage.models import Document, DocumentPage, ProcessingTask
from pastwise.worker import create_jobs, run_worker
from tests.documents import create_uploader, list_stored_files, wait_until
from tests.factory import build_pdf

APPLICATION_NAME = "worker_under_test"


@contextmanager
def start_worker(settings, *options):
    command = [sys.executable, "-m", "pastwise", "run-worker", *options]
    environment = build_environment(settings) | {"PGAPPNAME": APPLICATION_NAME}
    with subprocess.Popen(command, env=environment) as process:
        try:
            yield process
        finally:
            process.kill()


@pytest.fixture
async def student(client, factory):
    """A student who has uploaded one unprocessed material."""
    uploader = await create_uploader(client, factory)
    await uploader.upload_material(build_pdf("Binary trees"))
    return uploader


@pytest.mark.usefixtures("student")
async def test_once_finishes_pending_documents_and_exits(settings, factory):
    with start_worker(settings, "--once") as process:
        exit_code = process.wait()

    assert exit_code == 0
    assert await factory.list_rows(ProcessingTask) == []
    assert (await factory.find_row(DocumentPage)).text == "Binary trees"


async def test_scheduler_runs_every_job(settings, factory):
    job_names = sorted(job.name for job in create_jobs(factory.file_storage, {}))

    async def have_all_jobs_run():
        return len(await factory.list_rows(ScheduledJobRun)) == len(job_names)

    with start_worker(settings):
        await wait_until(have_all_jobs_run)

    assert sorted(run.name for run in await factory.list_rows(ScheduledJobRun)) == job_names


async def test_worker_continues_after_losing_its_connections(settings, factory, student):
    terminate_connections = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )

    with start_worker(settings) as process:
        await wait_until(lambda: factory.find_row(DocumentPage))
        async with factory.session_factory() as db_session:
            await db_session.execute(terminate_connections, {"name": APPLICATION_NAME})
        await student.upload_material(build_pdf("Hash tables"))
        await wait_until(lambda: factory.find_row(DocumentPage, text="Hash tables"))

        assert process.poll() is None


@pytest.mark.usefixtures("student")
async def test_next_worker_recovers_the_tasks_of_a_killed_worker(settings, factory):
    async with factory.session_factory.begin() as db_session:
        await db_session.execute(text("LOCK TABLE document_pages IN SHARE MODE"))
        with start_worker(settings):
            await wait_until(
                lambda: factory.find_row(ProcessingTask, step="extract_text", attempt_count=1)
            )

    with time_machine.travel(get_current_time() + timedelta(hours=1)):
        await run_worker(settings, {}, once=True)

    assert (await factory.find_row(DocumentPage)).text == "Binary trees"
    assert list_stored_files(factory.file_storage) == (await factory.find_row(Document)).file_keys
