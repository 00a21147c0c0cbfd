from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import event

from pastwise.core.clock import get_current_time
from pastwise.core.errors import ConflictError
from pastwise.storage.file_transactions import delete_orphan_files
from pastwise.storage.service import block_content_hashes, delete_document
from tests.documents import list_stored_files, process_documents
from tests.factory import build_pdf

PDF = build_pdf("Question 1")


async def delete_orphan_files_after_a_week(factory):
    with time_machine.travel(get_current_time() + timedelta(days=7)):
        await delete_orphan_files(factory.session_factory, factory.file_storage)


def has_all_files(file_storage, document):
    return all(file_storage.get_path(file_key).exists() for file_key in document.file_keys)


async def test_rollback_deletes_added_files(db_session, add_document, file_storage):
    await add_document(db_session, PDF)

    await db_session.rollback()

    assert list_stored_files(file_storage) == set()


async def test_commit_with_an_unknown_outcome_leaves_the_files_to_the_cleanup(
    db_session, add_document, file_storage
):
    file_keys = (await add_document(db_session, PDF)).file_keys

    @event.listens_for((await db_session.connection()).sync_connection, "commit")
    def raise_connection_error(_connection):
        raise ConnectionResetError

    with pytest.raises(ConnectionResetError):
        await db_session.commit()
    await db_session.invalidate()

    assert all(file_storage.get_path(file_key).exists() for file_key in file_keys)
    assert file_storage.list_journal_entries() == file_keys


async def test_committed_deletion_removes_derived_files_too(db_session, commit_document, factory):
    document = await commit_document(PDF)
    await process_documents(factory)

    await delete_document(db_session, factory.file_storage, document)
    await db_session.commit()

    assert list_stored_files(factory.file_storage) == set()


async def test_rolled_back_deletion_keeps_the_files(db_session, commit_document, file_storage):
    document = await commit_document(PDF)

    async with db_session.begin_nested():
        await delete_document(db_session, file_storage, document)
    await db_session.rollback()

    assert has_all_files(file_storage, document)


async def test_deleted_content_can_be_stored_again(db_session, commit_document, file_storage):
    document = await commit_document(PDF)
    await delete_document(db_session, file_storage, document)
    await db_session.commit()

    second_document = await commit_document(PDF)

    assert has_all_files(file_storage, second_document)


async def test_blocked_hash_outlives_its_document(db_session, commit_document, file_storage):
    document = await commit_document(PDF)
    await block_content_hashes(db_session, document)
    await delete_document(db_session, file_storage, document)
    await db_session.commit()

    with pytest.raises(ConflictError, match="taken down"):
        await commit_document(PDF)


async def test_cleanup_deletes_a_journaled_file_without_a_document(factory, file_storage):
    file_storage.add_journal_entries([factory.write_file(PDF, "pdf")])

    await delete_orphan_files_after_a_week(factory)

    assert list_stored_files(file_storage) == set()


async def test_cleanup_keeps_a_journaled_file_whose_transaction_committed(factory, commit_document):
    document = await commit_document(PDF)
    factory.file_storage.add_journal_entries(document.file_keys)

    await delete_orphan_files_after_a_week(factory)

    assert has_all_files(factory.file_storage, document)
    assert factory.file_storage.list_journal_entries() == set()


async def test_cleanup_keeps_the_files_of_an_open_transaction(db_session, add_document, factory):
    document = await add_document(db_session, PDF)

    await delete_orphan_files_after_a_week(factory)

    assert has_all_files(factory.file_storage, document)


async def test_cleanup_with_an_empty_database_keeps_restored_files(factory, file_storage):
    file_key = factory.write_file(PDF, "pdf")

    await delete_orphan_files_after_a_week(factory)

    assert list_stored_files(file_storage) == {file_key}


async def test_cleanup_deletes_only_unlocked_work_directories(factory, file_storage):
    with file_storage.open_work_directory() as work_directory:
        (file_storage.work_root_directory / "abandoned").mkdir()

        await delete_orphan_files_after_a_week(factory)

        assert list(file_storage.work_root_directory.iterdir()) == [work_directory]
