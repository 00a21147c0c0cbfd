import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ColumnElement, Computed, ForeignKey, Index, or_
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pastwise.core.models import Base, CreationTime, UuidPrimaryKey, create_enum_type


class Document(Base):
    """The PDF of a material, solution or answer key, with the files derived from it."""

    __tablename__ = "documents"
    __table_args__ = (
        CheckConstraint("page_count > 0", name="page_count"),
        CheckConstraint("size_bytes > 0", name="size_bytes"),
    )

    id: Mapped[UuidPrimaryKey]
    original_file_key: Mapped[str] = mapped_column(unique=True)
    # The file that clients receive: the original, or its compressed copy.
    file_key: Mapped[str] = mapped_column(unique=True)
    size_bytes: Mapped[int]
    page_count: Mapped[int]
    thumbnail_key: Mapped[str | None] = mapped_column(unique=True)
    preview_key: Mapped[str | None] = mapped_column(unique=True)
    preview_size_bytes: Mapped[int | None]
    created_at: Mapped[CreationTime]

    @property
    def file_keys(self) -> set[str]:
        file_keys = (self.original_file_key, self.file_key, self.thumbnail_key, self.preview_key)
        return {file_key for file_key in file_keys if file_key is not None}


def has_file_key(file_key: str) -> ColumnElement[bool]:
    return or_(
        Document.original_file_key == file_key,
        Document.file_key == file_key,
        Document.thumbnail_key == file_key,
        Document.preview_key == file_key,
    )


class ContentHash(Base):
    """A SHA-256 digest of a document's original, its compressed copy or its set of photos."""

    __tablename__ = "content_hashes"

    digest: Mapped[str] = mapped_column(primary_key=True)
    document_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("documents.id", ondelete="SET NULL"), index=True
    )
    # Set by a takedown. A blocked hash outlives its document.
    is_blocked: Mapped[bool] = mapped_column(default=False)


class ProcessingStep(StrEnum):
    RENDER_PREVIEW = "render_preview"
    EXTRACT_TEXT = "extract_text"
    COMPRESS_PDF = "compress_pdf"
    RECOGNIZE_TEXT = "recognize_text"


class ProcessingTask(Base):
    """An unfinished step of a document. The transaction that saves its result deletes the row."""

    __tablename__ = "processing_tasks"
    __table_args__ = (Index(None, "page_number", "due_at"),)

    id: Mapped[UuidPrimaryKey]
    document_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), index=True
    )
    step: Mapped[ProcessingStep] = mapped_column(create_enum_type(ProcessingStep, "step"))
    # The page of a RECOGNIZE_TEXT task, and 0 for a step on the whole document.
    page_number: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[CreationTime]
    lease_expires_at: Mapped[datetime | None]
    last_error: Mapped[str | None]

    document: Mapped[Document] = relationship(lazy="joined", innerjoin=True)


class DocumentPage(Base):
    """The searchable text of one page."""

    __tablename__ = "document_pages"
    __table_args__ = (Index(None, "search_vector", postgresql_using="gin"),)

    document_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    page_number: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("to_tsvector('english_unaccented', text)", persisted=True), deferred=True
    )
