"""Create the usage tables."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "trending_scores",
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column("reader_count", sa.Integer(), nullable=False),
        sa.Column("material_created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["material_id"],
            ["materials.id"],
            name=op.f("fk_trending_scores_material_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("material_id", name=op.f("pk_trending_scores")),
    )
    op.create_index(
        "ix_trending_scores_rank",
        "trending_scores",
        ["reader_count", "material_created_at", "material_id", "course_id"],
        unique=False,
    )
    op.create_table(
        "usage_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_email_hash", sa.LargeBinary(), nullable=True),
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "open",
                "download",
                name="action",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("usage_date", sa.Date(), nullable=False),
        sa.Column("granted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_counted_as_reader", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["material_id"],
            ["materials.id"],
            name=op.f("fk_usage_grants_material_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_usage_grants_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_usage_grants")),
    )
    op.create_index(
        op.f("ix_usage_grants_deleted_email_hash"),
        "usage_grants",
        ["deleted_email_hash"],
        unique=False,
        postgresql_where=sa.text("deleted_email_hash IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_usage_grants_granted_at"),
        "usage_grants",
        ["granted_at"],
        unique=False,
        postgresql_where=sa.text("is_counted_as_reader"),
    )
    op.create_index(
        op.f("ix_usage_grants_installation_id_usage_date"),
        "usage_grants",
        ["installation_id", "usage_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_usage_grants_material_id"), "usage_grants", ["material_id"], unique=False
    )
    op.create_index(
        op.f("ix_usage_grants_usage_date"), "usage_grants", ["usage_date"], unique=False
    )
    op.create_index(
        op.f("ix_usage_grants_user_id_usage_date"),
        "usage_grants",
        ["user_id", "usage_date"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("usage_grants")
    op.drop_table("trending_scores")
