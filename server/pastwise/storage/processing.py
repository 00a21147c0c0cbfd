"""The worker's loop over the processing queue."""

import asyncio
from contextlib import suppress

import structlog

from pastwise.core.database import DATABASE_OUTAGE_ERRORS, SessionFactory
from pastwise.core.errors import ServiceUnavailableError
from pastwise.storage.child_process import MAX_CHILD_COUNT
from pastwise.storage.conversion.ocr import is_tesseract_installed
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.models import ProcessingStep, ProcessingTask
from pastwise.storage.processing_steps import STEP_FUNCTIONS, StepContext, TaskObsoleteError
from pastwise.storage.task_queue import (
    claim_task,
    has_unfinished_tasks,
    renew_lease,
    reschedule_task,
)

POLL_INTERVAL_SECONDS = 1.0

logger = structlog.get_logger()


def get_available_steps() -> set[ProcessingStep]:
    if is_tesseract_installed():
        return set(ProcessingStep)
    logger.warning("tesseract_not_installed", effect="scanned pages stay pending")
    return set(ProcessingStep) - {ProcessingStep.RECOGNIZE_TEXT}


class DocumentProcessor:
    def __init__(self, session_factory: SessionFactory, file_storage: FileStorage) -> None:
        self.session_factory = session_factory
        self.file_storage = file_storage
        self.steps = get_available_steps()
        self.running_tasks: dict[asyncio.Task[None], ProcessingTask] = {}

    async def process_pending_tasks(self) -> None:
        """Return once every task has finished, failed, or is waiting for a retry."""
        while await self.start_tasks():
            await self.wait_for_task()

    async def process_tasks_forever(self) -> None:
        while True:
            try:
                await self.start_tasks()
            except DATABASE_OUTAGE_ERRORS as error:
                logger.error("database_unavailable", error_type=type(error).__name__)
            await self.wait_for_task()

    async def start_tasks(self) -> bool:
        """Renew the running tasks' leases and fill the free slots. Return whether work remains."""
        async with self.session_factory() as db_session:
            for running_task in self.running_tasks.values():
                await renew_lease(db_session, running_task)
                await db_session.commit()
            while len(self.running_tasks) < MAX_CHILD_COUNT:
                task = await claim_task(db_session, self.steps)
                if task is None:
                    break
                await db_session.commit()
                db_session.expunge_all()
                self.running_tasks[asyncio.create_task(self.run_task(task))] = task
            return bool(self.running_tasks) or await has_unfinished_tasks(db_session, self.steps)

    async def wait_for_task(self) -> None:
        """Wait until a running task ends, for at most `POLL_INTERVAL_SECONDS`."""
        if not self.running_tasks:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            return
        finished_tasks, _ = await asyncio.wait(
            self.running_tasks, timeout=POLL_INTERVAL_SECONDS, return_when=asyncio.FIRST_COMPLETED
        )
        for finished_task in finished_tasks:
            del self.running_tasks[finished_task]

    async def run_task(self, task: ProcessingTask) -> None:
        task_logger = logger.bind(
            document_id=str(task.document_id), step=task.step.value, page_number=task.page_number
        )
        try:
            with self.file_storage.open_work_directory() as work_directory:
                context = StepContext(self.session_factory, self.file_storage, task, work_directory)
                await STEP_FUNCTIONS[task.step](context)
        except TaskObsoleteError:
            task_logger.info("processing_task_obsolete")
        except Exception as error:
            task_logger.error("processing_task_failed", attempt=task.attempt_count, exc_info=error)
            await self.record_failure(task, error)

    async def record_failure(self, task: ProcessingTask, error: Exception) -> None:
        is_outage = isinstance(error, (ServiceUnavailableError, *DATABASE_OUTAGE_ERRORS))
        # Without a database, the expiry of the lease makes the task available again.
        with suppress(*DATABASE_OUTAGE_ERRORS):
            async with self.session_factory.begin() as db_session:
                await reschedule_task(db_session, task, error, counts_as_attempt=not is_outage)
