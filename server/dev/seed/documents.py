"""Stores submissions with fully processed documents, so that no worker is needed."""

from collections.abc import Mapping
from functools import partial
from multiprocessing import Pool

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.typesetting import DocumentText, prepare_pdf
from pastwise.catalogue.models import AnswerKey, Submission
from pastwise.storage.child_process import MAX_CHILD_COUNT
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.models import DocumentPage, ProcessingTask
from pastwise.storage.service import store_document


async def store_submissions(
    db_session: AsyncSession, file_storage: FileStorage, texts: Mapping[Submission, DocumentText]
) -> None:
    """Insert the keys of `texts` in order, while child processes prepare the following PDFs."""
    pages: list[DocumentPage] = []
    with file_storage.open_work_directory() as work_directory, Pool(MAX_CHILD_COUNT) as pool:
        results = pool.imap(partial(prepare_pdf, work_directory=work_directory), texts.values())
        for submission, (prepared_document, page_texts) in zip(texts, results, strict=True):
            is_confidential = isinstance(submission, AnswerKey)
            document = await store_document(
                db_session, file_storage, prepared_document, is_confidential=is_confidential
            )
            submission.document_id = document.id
            db_session.add(submission)
            if not is_confidential:
                pages.extend(
                    DocumentPage(document_id=document.id, page_number=page_number, text=text)
                    for page_number, text in enumerate(page_texts, start=1)
                )
    db_session.add_all(pages)
    # These PDFs have no image to compress, and are smaller than their previews would be.
    await db_session.execute(delete(ProcessingTask))
