from datetime import timedelta
from functools import partial

from pastwise.core.jobs import ScheduledJob
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.file_transactions import delete_orphan_files


def create_jobs(file_storage: FileStorage) -> list[ScheduledJob]:
    run_job = partial(delete_orphan_files, file_storage=file_storage)
    return [ScheduledJob("delete_orphan_files", timedelta(minutes=10), run_job)]
