import uuid

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from pastwise.core.models import Base, CreationTime, UuidPrimaryKey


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
