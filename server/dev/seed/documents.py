"""Stores generated PDFs as fully processed documents, so that no worker is needed."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.storage.conversion.preparation import prepare_files
from pastwise.storage.conversion.rendering import open_pdf
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.models import Document, DocumentPage, ProcessingTask
from pastwise.storage.service import store_document


async def store_pdf(
    db_session: AsyncSession, file_storage: FileStorage, content: bytes, *, is_confidential: bool
) -> Document:
    with file_storage.open_work_directory() as work_directory:
        source_path = work_directory / "source.pdf"
        source_path.write_bytes(content)
        prepared_document = prepare_files([source_path], work_directory)
        with open_pdf(source_path) as pdf:
            page_texts = (
                []
                if is_confidential
                else [" ".join(page.get_textpage().get_text_range().split()) for page in pdf]
            )
        document = await store_document(
            db_session, file_storage, prepared_document, is_confidential=is_confidential
        )
    db_session.add_all(
        DocumentPage(document_id=document.id, page_number=page_number, text=text)
        for page_number, text in enumerate(page_texts, start=1)
    )
    # The PDF has no image to compress, and is smaller than its preview would be.
    await db_session.execute(delete(ProcessingTask).filter_by(document_id=document.id))
    return document
