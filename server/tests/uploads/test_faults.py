import asyncio
import errno
import os
from datetime import timedelta

import httpx
import pytest
import time_machine
from sqlalchemy import delete, text

from dev.api_process import start_api_process
from pastwise.accounts.models import User
from pastwise.core.clock import get_current_time
from pastwise.storage.file_transactions import delete_orphan_files
from pastwise.storage.models import Document
from pastwise.storage.service import prepare_document
from tests.documents import MATERIAL_FIELDS, create_uploader, list_stored_files, wait_until
from tests.factory import build_pdf
from tests.responses import get_error
from tests.storage.faulty_parsers import abort_process

PDF = build_pdf("Question 1")


async def upload_material_with_pause(uploader, run_during_pause):
    """Send half of an upload, await `run_during_pause()`, then send the rest."""
    request = httpx.Request("POST", "/uploads", files={"files": PDF}, data=MATERIAL_FIELDS)
    body = request.read()

    async def generate_body():
        yield body[: len(body) // 2]
        await run_during_pause()
        yield body[len(body) // 2 :]

    headers = uploader.headers | {"Content-Type": request.headers["Content-Type"]}
    return await uploader.client.post("/uploads", content=generate_body(), headers=headers)


async def test_no_connection_is_held_while_reading_or_converting(
    student, session_factory, monkeypatch
):
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(session_factory.kw["bind"].pool.checkedout())

    async def prepare_monitored_document(*arguments):
        await record_connection_count()
        return await prepare_document(*arguments)

    monkeypatch.setattr("pastwise.uploads.receiver.prepare_document", prepare_monitored_document)

    await upload_material_with_pause(student, record_connection_count)

    assert connection_counts == [0, 0]


async def test_account_deleted_during_the_body_leaves_nothing(student, factory):
    async def delete_user():
        async with factory.session_factory.begin() as db_session:
            await db_session.execute(delete(User))

    response = await upload_material_with_pause(student, delete_user)

    assert response.status_code == 401
    assert list_stored_files(factory.file_storage) == set()


@pytest.mark.parametrize(
    ("error_number", "expected_status", "expected_code"),
    [(errno.ENOSPC, 507, "storage_full"), (errno.EIO, 503, "storage_unavailable")],
)
async def test_failed_disk_write_is_not_acknowledged(
    student, factory, monkeypatch, error_number, expected_status, expected_code
):
    def raise_disk_error(_file_descriptor):
        raise OSError(error_number, os.strerror(error_number))

    monkeypatch.setattr(os, "fsync", raise_disk_error)

    response = await student.upload_material(PDF)

    assert get_error(response) == (expected_status, expected_code)
    assert await factory.list_rows(Document) == []
    assert list_stored_files(factory.file_storage) == set()


async def test_parser_crash_fails_only_that_upload(student, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("pastwise.storage.service.prepare_files", abort_process)
        crashed_response = await student.upload_material(PDF)

    next_response = await student.upload_material(PDF)

    assert crashed_response.json()["code"] == "file_processing_failed"
    assert next_response.status_code == 201


async def kill_api_before_commit(factory):
    """Kill a real API process after it has stored the files of an upload."""

    async def has_stored_pdf():
        return any(factory.file_storage.directory.glob("??/*.pdf"))

    with start_api_process(factory.settings) as api:
        async with httpx.AsyncClient(base_url=api.base_url, timeout=None) as client:
            uploader = await create_uploader(client, factory)
            async with factory.session_factory.begin() as db_session:
                await db_session.execute(text("LOCK TABLE materials IN SHARE MODE"))
                upload = asyncio.create_task(uploader.upload_material(PDF))
                await wait_until(has_stored_pdf)
                api.process.kill()
                await asyncio.gather(upload, return_exceptions=True)


async def test_cleanup_deletes_the_files_of_a_killed_upload(factory):
    await kill_api_before_commit(factory)

    async def is_storage_empty_after_cleanup():
        with time_machine.travel(get_current_time() + timedelta(minutes=1)):
            await delete_orphan_files(factory.session_factory, factory.file_storage)
        return list_stored_files(factory.file_storage) == set()

    await wait_until(is_storage_empty_after_cleanup)

    assert await factory.list_rows(Document) == []
