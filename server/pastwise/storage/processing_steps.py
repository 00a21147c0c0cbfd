"""The processing steps. Each runs a child process, then saves its result in one transaction."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.core.database import SessionFactory
from pastwise.storage.child_process import run_in_child_process
from pastwise.storage.conversion.compression import write_compressed_pdf
from pastwise.storage.conversion.ocr import recognize_page_text
from pastwise.storage.conversion.rendering import write_preview
from pastwise.storage.conversion.text_layer import read_text_layer
from pastwise.storage.file_storage import FileStorage, generate_file_key
from pastwise.storage.file_transactions import add_files
from pastwise.storage.models import Document, DocumentPage, ProcessingStep, ProcessingTask
from pastwise.storage.service import add_content_hash, lock_document
from pastwise.storage.task_queue import complete_task

STEP_TIMEOUT_SECONDS = 600.0


class TaskObsoleteError(Exception):
    """The document was deleted, or another worker has leased the task."""


@dataclass(frozen=True)
class StepContext:
    session_factory: SessionFactory
    file_storage: FileStorage
    task: ProcessingTask
    work_directory: Path

    @property
    def pdf_path(self) -> Path:
        return self.file_storage.get_path(self.task.document.original_file_key)


@asynccontextmanager
async def begin_completion(context: StepContext) -> AsyncIterator[tuple[AsyncSession, Document]]:
    """Yield the transaction that completes the task, and the locked document."""
    async with context.session_factory.begin() as db_session:
        document = await lock_document(db_session, context.task.document)
        if document is None or not await complete_task(db_session, context.task):
            raise TaskObsoleteError
        yield db_session, document


async def render_preview(context: StepContext) -> None:
    output_path = context.work_directory / "preview.webp"
    size_bytes = await run_in_child_process(write_preview, context.pdf_path, output_path)
    async with begin_completion(context) as (db_session, document):
        document.preview_key = generate_file_key("webp")
        document.preview_size_bytes = size_bytes
        await add_files(db_session, context.file_storage, {document.preview_key: output_path})


async def compress_pdf(context: StepContext) -> None:
    output_path = context.work_directory / "compressed.pdf"
    compressed_pdf = await run_in_child_process(
        write_compressed_pdf, context.pdf_path, output_path, timeout_seconds=STEP_TIMEOUT_SECONDS
    )
    async with begin_completion(context) as (db_session, document):
        if compressed_pdf is not None:
            document.file_key = generate_file_key("pdf")
            document.size_bytes = compressed_pdf.size_bytes
            await add_content_hash(db_session, document, compressed_pdf.digest)
            await add_files(db_session, context.file_storage, {document.file_key: output_path})


async def extract_text(context: StepContext) -> None:
    pages = await run_in_child_process(
        read_text_layer, context.pdf_path, timeout_seconds=STEP_TIMEOUT_SECONDS
    )
    async with begin_completion(context) as (db_session, document):
        for page in pages:
            page_key = {"document_id": document.id, "page_number": page.page_number}
            if page.text:
                db_session.add(DocumentPage(**page_key, text=page.text))
            if page.needs_recognition:
                db_session.add(ProcessingTask(**page_key, step=ProcessingStep.RECOGNIZE_TEXT))


async def recognize_text(context: StepContext) -> None:
    page_number = context.task.page_number
    text = await run_in_child_process(
        recognize_page_text, context.pdf_path, page_number, timeout_seconds=STEP_TIMEOUT_SECONDS
    )
    async with begin_completion(context) as (db_session, document):
        if text:
            await db_session.merge(
                DocumentPage(document_id=document.id, page_number=page_number, text=text)
            )


STEP_FUNCTIONS = {
    ProcessingStep.RENDER_PREVIEW: render_preview,
    ProcessingStep.COMPRESS_PDF: compress_pdf,
    ProcessingStep.EXTRACT_TEXT: extract_text,
    ProcessingStep.RECOGNIZE_TEXT: recognize_text,
}
