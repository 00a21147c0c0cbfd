"""Create the uploads tables."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "upload_receipts",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_upload_receipts_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", name=op.f("pk_upload_receipts")),
    )
    op.create_index(
        op.f("ix_upload_receipts_idempotency_key"),
        "upload_receipts",
        ["idempotency_key"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("upload_receipts")
