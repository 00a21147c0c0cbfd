"""The worker: document processing and every package's scheduled jobs."""

import asyncio
import logging
from typing import Annotated

import typer
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from pastwise.accounts import jobs as accounts_jobs
from pastwise.billing import jobs as billing_jobs
from pastwise.billing.verifier import StoreVerifiers
from pastwise.community import jobs as community_jobs
from pastwise.core.clock import get_current_time
from pastwise.core.database import SessionFactory, open_database
from pastwise.core.jobs import ScheduledJob, run_job_if_due
from pastwise.core.settings import StorageSettings
from pastwise.storage import jobs as storage_jobs
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.processing import DocumentProcessor
from pastwise.usage import jobs as usage_jobs

DUE_CHECK_INTERVAL_SECONDS = 30
# A running job uses two connections of the pool: one for its lock and one for its work.
MAX_RUNNING_JOB_COUNT = 3

OnceOption = Annotated[
    bool, typer.Option("--once", help="Finish the pending documents and due jobs, then exit.")
]


def create_jobs(file_storage: FileStorage, store_verifiers: StoreVerifiers) -> list[ScheduledJob]:
    return [
        *storage_jobs.create_jobs(file_storage),
        *accounts_jobs.create_jobs(),
        *usage_jobs.create_jobs(),
        *community_jobs.create_jobs(),
        *billing_jobs.create_jobs(store_verifiers),
    ]


def start_scheduler(session_factory: SessionFactory, jobs: list[ScheduledJob]) -> AsyncIOScheduler:
    semaphore = asyncio.Semaphore(MAX_RUNNING_JOB_COUNT)

    async def run_job(job: ScheduledJob) -> None:
        async with semaphore:
            await run_job_if_due(session_factory, job)

    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(timezone="UTC")
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.name,
            seconds=DUE_CHECK_INTERVAL_SECONDS,
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    return scheduler


async def run_worker(
    settings: StorageSettings, store_verifiers: StoreVerifiers, *, once: bool
) -> None:
    file_storage = FileStorage(settings.storage_directory)
    jobs = create_jobs(file_storage, store_verifiers)
    async with open_database(settings.database_url) as session_factory:
        processor = DocumentProcessor(session_factory, file_storage)
        if once:
            await processor.process_pending_tasks()
            for job in jobs:
                await run_job_if_due(session_factory, job)
            return

        scheduler = start_scheduler(session_factory, jobs)
        try:
            await processor.process_tasks_forever()
        finally:
            scheduler.shutdown()
