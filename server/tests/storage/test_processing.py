import asyncio
import io
from datetime import timedelta

import pytest
import time_machine
from PIL import Image

from pastwise.core.clock import get_current_time
from pastwise.storage.models import ContentHash, Document, ProcessingStep, ProcessingTask
from pastwise.storage.processing import DocumentProcessor
from pastwise.storage.processing_steps import STEP_FUNCTIONS, render_preview
from pastwise.storage.service import block_content_hashes, release_content_hashes
from pastwise.storage.task_queue import LEASE_DURATION, claim_task, renew_lease
from tests.documents import create_uploader, list_stored_files, process_documents
from tests.factory import build_pdf
from tests.sample_files import build_scan
from tests.storage.faulty_parsers import abort_process, raise_disk_full_error

PDF = build_pdf("Question 1")
WRITE_PREVIEW = "pastwise.storage.processing_steps.write_preview"


@pytest.fixture(autouse=True)
def disable_text_recognition(monkeypatch):
    monkeypatch.setattr("pastwise.storage.processing.is_tesseract_installed", lambda: False)


async def claim_preview_task(factory):
    async with factory.session_factory.begin() as db_session:
        return await claim_task(db_session, [ProcessingStep.RENDER_PREVIEW])


async def process_documents_hourly(factory, run_count):
    for hour_count in range(1, run_count + 1):
        with time_machine.travel(get_current_time() + timedelta(hours=hour_count)):
            await process_documents(factory)


async def test_compression_changes_file_key_and_size_together(commit_document, factory):
    original = await commit_document(build_scan())

    await process_documents(factory)

    document = await factory.find_row(Document)
    assert document.size_bytes == factory.file_storage.get_path(document.file_key).stat().st_size
    assert document.size_bytes < original.size_bytes


async def test_earlier_file_key_still_serves_the_original(client, factory):
    student = await create_uploader(client, factory)
    file_key = (await student.upload_material(build_scan())).json()["fileKey"]

    await process_documents(factory)

    assert await student.download_file(file_key) == build_scan()


async def test_preview_is_a_webp_1000_pixels_wide(commit_document, factory):
    await commit_document(PDF)

    await process_documents(factory)

    document = await factory.find_row(Document)
    content = factory.file_storage.get_path(document.preview_key).read_bytes()
    preview = Image.open(io.BytesIO(content))
    assert (preview.format, preview.width) == ("WEBP", 1000)
    assert document.preview_size_bytes == len(content)


@pytest.mark.parametrize(
    ("change_hashes", "expected_flags"),
    [(release_content_hashes, []), (block_content_hashes, [True, True])],
)
async def test_compressed_hash_follows_an_earlier_decision(
    commit_document, factory, change_hashes, expected_flags
):
    document = await commit_document(build_scan())
    async with factory.session_factory.begin() as db_session:
        await change_hashes(db_session, document)

    await process_documents(factory)

    assert [row.is_blocked for row in await factory.list_rows(ContentHash)] == expected_flags


async def test_two_workers_run_each_task_once(commit_document, factory, monkeypatch):
    documents = [await commit_document(build_pdf(f"Paper {number}")) for number in range(6)]
    rendered_ids = []

    async def render_recorded_preview(context):
        rendered_ids.append(context.task.document_id)
        await render_preview(context)

    monkeypatch.setitem(STEP_FUNCTIONS, ProcessingStep.RENDER_PREVIEW, render_recorded_preview)

    await asyncio.gather(process_documents(factory), process_documents(factory))

    assert sorted(rendered_ids) == sorted(document.id for document in documents)


async def test_task_of_a_killed_worker_runs_after_its_lease_expires(commit_document, factory):
    await commit_document(PDF)
    await claim_preview_task(factory)

    await process_documents_hourly(factory, 1)

    assert (await factory.find_row(Document)).preview_key is not None


async def test_renewed_lease_keeps_the_task_from_other_workers(commit_document, factory):
    await commit_document(PDF)
    task = await claim_preview_task(factory)

    with time_machine.travel(get_current_time() + LEASE_DURATION, tick=False):
        async with factory.session_factory.begin() as db_session:
            await renew_lease(db_session, task)

        assert await claim_preview_task(factory) is None


async def test_worker_that_lost_its_lease_saves_nothing(commit_document, factory):
    document = await commit_document(PDF)
    expired_task = await claim_preview_task(factory)
    with time_machine.travel(get_current_time() + LEASE_DURATION):
        await claim_preview_task(factory)

    await DocumentProcessor(factory.session_factory, factory.file_storage).run_task(expired_task)

    assert (await factory.find_row(Document)).preview_key is None
    assert list_stored_files(factory.file_storage) == document.file_keys


async def test_failing_step_stops_after_three_attempts(commit_document, factory, monkeypatch):
    await commit_document(PDF)
    monkeypatch.setattr(WRITE_PREVIEW, abort_process)

    await process_documents_hourly(factory, 5)

    [task] = await factory.list_rows(ProcessingTask)
    assert (task.step, task.attempt_count) == ("render_preview", 3)
    assert "ChildProcessCrashError" in task.last_error


async def test_material_is_readable_after_processing_fails(client, factory, monkeypatch):
    student = await create_uploader(client, factory)
    await student.upload_material(PDF)
    monkeypatch.setattr("pastwise.storage.processing_steps.write_compressed_pdf", abort_process)

    await process_documents_hourly(factory, 3)

    assert await student.download_file((await factory.find_row(Document)).file_key) == PDF


async def test_full_disk_does_not_count_as_an_attempt(commit_document, factory, monkeypatch):
    await commit_document(PDF)
    with monkeypatch.context() as patch:
        patch.setattr(WRITE_PREVIEW, raise_disk_full_error)
        await process_documents_hourly(factory, 4)

    await process_documents_hourly(factory, 5)

    assert (await factory.find_row(Document)).preview_key is not None
