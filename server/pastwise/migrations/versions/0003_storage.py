"""Create the storage tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("original_file_key", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("preview_key", sa.Text(), nullable=True),
        sa.Column("preview_size_bytes", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("page_count > 0", name=op.f("ck_documents_page_count")),
        sa.CheckConstraint("size_bytes > 0", name=op.f("ck_documents_size_bytes")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("file_key", name=op.f("uq_documents_file_key")),
        sa.UniqueConstraint("original_file_key", name=op.f("uq_documents_original_file_key")),
        sa.UniqueConstraint("preview_key", name=op.f("uq_documents_preview_key")),
        sa.UniqueConstraint("thumbnail_key", name=op.f("uq_documents_thumbnail_key")),
    )
    op.create_table(
        "content_hashes",
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("is_blocked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_content_hashes_document_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_content_hashes")),
    )
    op.create_index(
        op.f("ix_content_hashes_document_id"), "content_hashes", ["document_id"], unique=False
    )
    op.create_table(
        "document_pages",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("page_number", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_tsvector('english_unaccented', text)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_pages_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "page_number", name=op.f("pk_document_pages")),
    )
    op.create_index(
        op.f("ix_document_pages_search_vector"),
        "document_pages",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "processing_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column(
            "step",
            sa.Enum(
                "render_preview",
                "extract_text",
                "compress_pdf",
                "recognize_text",
                name="step",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("page_number", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_processing_tasks_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_processing_tasks")),
    )
    op.create_index(
        op.f("ix_processing_tasks_document_id"), "processing_tasks", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_processing_tasks_page_number_due_at"),
        "processing_tasks",
        ["page_number", "due_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("processing_tasks")
    op.drop_table("document_pages")
    op.drop_table("content_hashes")
    op.drop_table("documents")
