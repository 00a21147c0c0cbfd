"""Stores and deletes documents, and detects duplicates by content hash."""

from collections.abc import Sequence
from pathlib import Path

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.core.errors import ApiError, ConflictError, InvalidInputError
from pastwise.storage.child_process import run_in_child_process
from pastwise.storage.conversion.preparation import PreparedDocument, prepare_files
from pastwise.storage.file_storage import FileStorage, generate_file_key, translate_storage_errors
from pastwise.storage.file_transactions import add_files, delete_files_after_commit
from pastwise.storage.models import ContentHash, Document, ProcessingStep, ProcessingTask

logger = structlog.get_logger()


async def prepare_document(source_paths: Sequence[Path], work_directory: Path) -> PreparedDocument:
    """Validate one PDF, or convert photos to one. Call it while holding no database connection.

    `work_directory` comes from `FileStorage.open_work_directory` and must stay open until
    `store_document` returns. The files at `source_paths` are not modified.
    """
    absolute_paths = [path.absolute() for path in source_paths]
    try:
        with translate_storage_errors():
            return await run_in_child_process(prepare_files, absolute_paths, work_directory)
    except ApiError:
        raise
    except Exception as error:
        logger.warning("document_preparation_failed", exc_info=error)
        raise InvalidInputError(
            "file_processing_failed", f"the file could not be parsed: {error}"
        ) from error


async def store_document(
    db_session: AsyncSession,
    file_storage: FileStorage,
    prepared_document: PreparedDocument,
    *,
    is_confidential: bool,
) -> Document:
    """Insert a document and queue its processing. A rollback deletes its files.

    A confidential document (an answer key) gets no thumbnail and no searchable text.
    """
    file_key = generate_file_key("pdf")
    document = Document(
        original_file_key=file_key,
        file_key=file_key,
        size_bytes=prepared_document.size_bytes,
        page_count=prepared_document.page_count,
        thumbnail_key=None if is_confidential else generate_file_key("webp"),
    )
    steps = [ProcessingStep.RENDER_PREVIEW, ProcessingStep.COMPRESS_PDF]
    if not is_confidential:
        steps.append(ProcessingStep.EXTRACT_TEXT)
    db_session.add_all(ProcessingTask(document=document, step=step) for step in steps)
    await db_session.flush()
    await claim_content_hashes(db_session, document, prepared_document)

    source_paths_by_key = {file_key: prepared_document.pdf_path}
    if document.thumbnail_key is not None:
        source_paths_by_key[document.thumbnail_key] = prepared_document.thumbnail_path
    await add_files(db_session, file_storage, source_paths_by_key)
    return document


async def delete_document(
    db_session: AsyncSession, file_storage: FileStorage, document: Document
) -> None:
    """Delete a document that no row refers to. Its files are deleted after the commit."""
    current_document = await lock_document(db_session, document)
    if current_document is None:
        return
    await release_content_hashes(db_session, current_document)
    await delete_files_after_commit(db_session, file_storage, current_document.file_keys)
    await db_session.delete(current_document)
    await db_session.flush()


async def lock_document(db_session: AsyncSession, document: Document) -> Document | None:
    """Serialise changes to a document's files and hashes. Return its current row, if any."""
    await db_session.flush()
    return await db_session.get(
        Document, document.id, with_for_update={"key_share": True}, populate_existing=True
    )


async def find_content_hash(
    db_session: AsyncSession, prepared_document: PreparedDocument
) -> ContentHash | None:
    """Find a stored hash of the same content, preferring a blocked one."""
    return await db_session.scalar(
        select(ContentHash)
        .where(ContentHash.digest.in_(prepared_document.digests))
        .order_by(ContentHash.is_blocked.desc())
    )


async def claim_content_hashes(
    db_session: AsyncSession, document: Document, prepared_document: PreparedDocument
) -> None:
    """Raise 409 for a duplicate. The primary key makes a concurrent duplicate wait, then fail."""
    rows = [
        {"digest": digest, "document_id": document.id}
        for digest in sorted(prepared_document.digests)
    ]
    claimed_digests = await db_session.scalars(
        insert(ContentHash).values(rows).on_conflict_do_nothing().returning(ContentHash.digest)
    )
    if set(claimed_digests) == prepared_document.digests:
        return
    content_hash = await find_content_hash(db_session, prepared_document)
    if content_hash is not None and content_hash.is_blocked:
        raise ConflictError("file_taken_down", "the file was taken down by a moderator")
    raise ConflictError("duplicate_file", "Already in the catalogue")


async def add_content_hash(db_session: AsyncSession, document: Document, digest: str) -> None:
    """Give a locked document another hash, released or blocked like its existing hashes."""
    existing_hash = await db_session.scalar(select(ContentHash).filter_by(document_id=document.id))
    if existing_hash is not None:
        await db_session.execute(
            insert(ContentHash)
            .values(digest=digest, document_id=document.id, is_blocked=existing_hash.is_blocked)
            .on_conflict_do_nothing()
        )


async def release_content_hashes(db_session: AsyncSession, document: Document) -> None:
    """Allow the content of a rejected document to be sent again, unless it is blocked."""
    await lock_document(db_session, document)
    await db_session.execute(
        delete(ContentHash).where(ContentHash.document_id == document.id, ~ContentHash.is_blocked)
    )


async def block_content_hashes(db_session: AsyncSession, document: Document) -> None:
    """Refuse the content of a document that was taken down, also after its deletion."""
    await lock_document(db_session, document)
    await db_session.execute(
        update(ContentHash).where(ContentHash.document_id == document.id).values(is_blocked=True)
    )
