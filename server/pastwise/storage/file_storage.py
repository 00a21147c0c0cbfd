"""Immutable files in the storage directory, addressed by key."""

import errno
import fcntl
import os
import re
import secrets
import shutil
import tempfile
from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager, suppress
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from typing import Annotated

import structlog
from fastapi import Depends

from pastwise.core.clock import get_current_time
from pastwise.core.errors import ServiceUnavailableError
from pastwise.core.settings import AppSettings

# Covers the interval between the creation of a work directory and its lock.
MIN_STALE_DIRECTORY_AGE = timedelta(seconds=30)

logger = structlog.get_logger()


class StorageFullError(ServiceUnavailableError):
    status_code = HTTPStatus.INSUFFICIENT_STORAGE


def generate_file_key(extension: str) -> str:
    return f"{secrets.token_hex(16)}.{extension}"


def is_file_key(text: str) -> bool:
    return re.fullmatch(r"[0-9a-f]{32}\.[a-z]+", text) is not None


def sync_to_disk(path: Path) -> None:
    file_descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(file_descriptor)
    finally:
        os.close(file_descriptor)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        # Pillow reports undecodable data as an OSError without an errno.
        if error.errno is None:
            raise
        logger.error("storage_operation_failed", error=str(error))
        message = f"STORAGE_DIRECTORY is not usable: {error.strerror}"
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError("storage_full", message) from error
        raise ServiceUnavailableError("storage_unavailable", message) from error


@contextmanager
def lock_directory(directory: Path) -> Iterator[None]:
    """Hold a lock that ends with the process. Raise `BlockingIOError` if it is already held."""
    with (directory / ".lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        yield


class FileStorage:
    """The journal lists the files that unfinished transactions are adding or deleting."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory.absolute()
        self.journal_directory = self.directory / "journal"
        self.work_root_directory = self.directory / "work"

    def get_path(self, file_key: str) -> Path:
        return self.directory / file_key[:2] / file_key

    def move_files(self, source_paths_by_key: Mapping[str, Path]) -> None:
        """Move files from a work directory to their keys. They are durable on return."""
        for file_key, source_path in source_paths_by_key.items():
            path = self.get_path(file_key)
            if not path.parent.exists():
                path.parent.mkdir(exist_ok=True)
                sync_to_disk(self.directory)
            sync_to_disk(source_path)
            source_path.rename(path)
            sync_to_disk(path.parent)

    def delete_files(self, file_keys: Iterable[str]) -> None:
        for file_key in file_keys:
            self.get_path(file_key).unlink(missing_ok=True)

    def add_journal_entries(self, file_keys: Iterable[str]) -> None:
        self.journal_directory.mkdir(parents=True, exist_ok=True)
        for file_key in file_keys:
            (self.journal_directory / file_key).touch()

    def list_journal_entries(self) -> set[str]:
        return {path.name for path in self.journal_directory.glob("*")}

    def remove_journal_entries(self, file_keys: Iterable[str]) -> None:
        for file_key in file_keys:
            (self.journal_directory / file_key).unlink(missing_ok=True)

    @contextmanager
    def open_work_directory(self) -> Iterator[Path]:
        """Yield a locked temporary directory. An `OSError` in the block becomes a 507 or 503."""
        with translate_storage_errors():
            self.work_root_directory.mkdir(parents=True, exist_ok=True)
            with (
                tempfile.TemporaryDirectory(dir=self.work_root_directory) as directory_name,
                lock_directory(Path(directory_name)),
            ):
                yield Path(directory_name)

    def delete_stale_work_directories(self) -> None:
        """Delete the work directories of killed processes."""
        max_modification_time = (get_current_time() - MIN_STALE_DIRECTORY_AGE).timestamp()
        for directory in self.work_root_directory.glob("*"):
            with suppress(BlockingIOError, FileNotFoundError):
                if directory.stat().st_mtime < max_modification_time:
                    with lock_directory(directory):
                        shutil.rmtree(directory)


async def get_file_storage(settings: AppSettings) -> FileStorage:
    return FileStorage(settings.storage_directory)


AppFileStorage = Annotated[FileStorage, Depends(get_file_storage)]
