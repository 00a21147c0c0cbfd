"""Create the materials tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "materials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "past_question",
                "note",
                "test",
                "assignment",
                "official_doc",
                name="type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_past_question",
            sa.Boolean(),
            sa.Computed("type = 'past_question'", persisted=True),
            nullable=False,
        ),
        sa.Column("session_year", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "title_vector",
            postgresql.TSVECTOR(),
            sa.Computed("build_title_vector(title)", persisted=True),
            nullable=False,
        ),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("taken_down_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)",
            name=op.f("ck_materials_reject_reason"),
        ),
        sa.CheckConstraint("is_session_year(session_year)", name=op.f("ck_materials_session_year")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_materials_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_materials_course_id")),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_materials_document_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_materials")),
        sa.UniqueConstraint("document_id", name=op.f("uq_materials_document_id")),
    )
    op.create_index(op.f("ix_materials_author_id"), "materials", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_materials_course_id_session_year_is_past_question_id"),
        "materials",
        ["course_id", "session_year", "is_past_question", "id"],
        unique=False,
        postgresql_include=["status", "type", "document_id"],
    )
    op.create_index(op.f("ix_materials_created_at"), "materials", ["created_at"], unique=False)
    op.create_index(
        "ix_materials_pending",
        "materials",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_materials_session_year_is_past_question_id"),
        "materials",
        ["session_year", "is_past_question", "id"],
        unique=False,
        postgresql_include=["course_id", "status", "type", "document_id"],
    )
    op.create_index(
        op.f("ix_materials_title_vector"),
        "materials",
        ["title_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "answer_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column("price_naira", sa.Integer(), nullable=False),
        sa.Column("source_official", sa.Boolean(), nullable=False),
        sa.Column("replaces_id", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("taken_down_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)",
            name=op.f("ck_answer_keys_reject_reason"),
        ),
        sa.CheckConstraint("price_naira > 0", name=op.f("ck_answer_keys_price_naira")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_answer_keys_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_answer_keys_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["material_id"], ["materials.id"], name=op.f("fk_answer_keys_material_id")
        ),
        sa.ForeignKeyConstraint(
            ["replaces_id"], ["answer_keys.id"], name=op.f("fk_answer_keys_replaces_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_answer_keys")),
        sa.UniqueConstraint("document_id", name=op.f("uq_answer_keys_document_id")),
    )
    op.create_index(op.f("ix_answer_keys_author_id"), "answer_keys", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_answer_keys_material_id"),
        "answer_keys",
        ["material_id"],
        unique=True,
        postgresql_where=sa.text("replaces_id IS NULL"),
    )
    op.create_index(
        "ix_answer_keys_pending",
        "answer_keys",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )


def downgrade() -> None:
    op.drop_table("answer_keys")
    op.drop_table("materials")
