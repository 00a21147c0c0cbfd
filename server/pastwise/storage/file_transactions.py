"""Makes the addition and deletion of files follow the outcome of a database transaction.

A transaction journals each file that it touches and holds a shared advisory lock. If its process
is killed, or the outcome of its COMMIT is unknown, the journal entries stay, and
`delete_orphan_files` resolves them under the exclusive lock.
"""

import asyncio
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from pathlib import Path

import structlog
from sqlalchemy import event, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

from pastwise.core.advisory_locks import get_lock_id, try_acquire_lock
from pastwise.core.database import SessionFactory
from pastwise.storage.file_storage import FileStorage, translate_storage_errors
from pastwise.storage.models import has_file_key

JOURNAL_LOCK_NAME = "file_journal"
OPEN_CHANGES_KEY = "open_file_changes"
COMMITTING_CHANGES_KEY = "committing_file_changes"

logger = structlog.get_logger()


@dataclass(frozen=True)
class FileChange:
    file_storage: FileStorage
    file_keys: Collection[str]
    is_deletion: bool


def resolve_change(change: FileChange, *, is_committed: bool) -> None:
    """Delete the files of a committed deletion or a rolled-back addition."""
    try:
        if change.is_deletion == is_committed:
            change.file_storage.delete_files(change.file_keys)
        change.file_storage.remove_journal_entries(change.file_keys)
    except OSError as error:
        logger.warning("file_cleanup_deferred", error=str(error))


@event.listens_for(Session, "before_commit")
def mark_changes_as_committing(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info[COMMITTING_CHANGES_KEY] = session.info.pop(OPEN_CHANGES_KEY, [])


@event.listens_for(Session, "after_commit")
def resolve_committed_changes(session: Session) -> None:
    for change in session.info.pop(COMMITTING_CHANGES_KEY, []):
        resolve_change(change, is_committed=True)


@event.listens_for(Session, "after_transaction_end")
def resolve_rolled_back_changes(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(COMMITTING_CHANGES_KEY, None)
        for change in session.info.pop(OPEN_CHANGES_KEY, []):
            resolve_change(change, is_committed=False)


async def register_change(db_session: AsyncSession, change: FileChange) -> None:
    await db_session.execute(
        select(func.pg_advisory_xact_lock_shared(get_lock_id(JOURNAL_LOCK_NAME)))
    )
    db_session.info.setdefault(OPEN_CHANGES_KEY, []).append(change)
    with translate_storage_errors():
        await asyncio.to_thread(change.file_storage.add_journal_entries, change.file_keys)


async def add_files(
    db_session: AsyncSession, file_storage: FileStorage, source_paths_by_key: Mapping[str, Path]
) -> None:
    """Store files durably now, and delete them if the transaction rolls back."""
    change = FileChange(file_storage, list(source_paths_by_key), is_deletion=False)
    await register_change(db_session, change)
    await asyncio.to_thread(file_storage.move_files, source_paths_by_key)


async def delete_files_after_commit(
    db_session: AsyncSession, file_storage: FileStorage, file_keys: Collection[str]
) -> None:
    await register_change(db_session, FileChange(file_storage, file_keys, is_deletion=True))


async def delete_orphan_files(session_factory: SessionFactory, file_storage: FileStorage) -> None:
    """Delete the files of killed processes. Skip the journal while a transaction locks it."""
    await asyncio.to_thread(file_storage.delete_stale_work_directories)
    # Listed first: once the lock is granted, the transaction of every listed entry has ended.
    file_keys = await asyncio.to_thread(file_storage.list_journal_entries)
    async with session_factory.begin() as db_session:
        if not await try_acquire_lock(db_session, JOURNAL_LOCK_NAME):
            return
        for file_key in file_keys:
            if not await db_session.scalar(select(exists().where(has_file_key(file_key)))):
                file_storage.delete_files([file_key])
        file_storage.remove_journal_entries(file_keys)
