"""Create the billing tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "superseded_receipts",
        sa.Column("receipt_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("receipt_hash", name=op.f("pk_superseded_receipts")),
    )
    op.create_table(
        "voided_orders",
        sa.Column("receipt_hash", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("receipt_hash", "order_id", name=op.f("pk_voided_orders")),
    )
    op.create_table(
        "pending_purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum(
                "google_play",
                "app_store",
                name="store",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("store_receipt_id", sa.Text(), nullable=False),
        sa.Column("latest_order_id", sa.Text(), nullable=True),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("poll_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_purchases")),
        sa.UniqueConstraint(
            "store",
            "store_receipt_id",
            "is_test",
            name=op.f("uq_pending_purchases_store_store_receipt_id_is_test"),
        ),
    )
    op.create_index(
        op.f("ix_pending_purchases_next_poll_at"),
        "pending_purchases",
        ["next_poll_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pending_purchases_user_id"), "pending_purchases", ["user_id"], unique=False
    )
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "single",
                "subscription",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "expired",
                "refunded",
                name="state",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("answer_key_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_auto_renewing", sa.Boolean(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum(
                "google_play",
                "app_store",
                name="store",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("store_receipt_id", sa.Text(), nullable=False),
        sa.Column("latest_order_id", sa.Text(), nullable=True),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("poll_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'single') = (answer_key_id IS NOT NULL)",
            name=op.f("ck_entitlements_answer_key_id"),
        ),
        sa.CheckConstraint(
            "(kind = 'subscription') = (expires_at IS NOT NULL)",
            name=op.f("ck_entitlements_expires_at"),
        ),
        sa.ForeignKeyConstraint(
            ["answer_key_id"], ["answer_keys.id"], name=op.f("fk_entitlements_answer_key_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint(
            "store",
            "store_receipt_id",
            "is_test",
            name=op.f("uq_entitlements_store_store_receipt_id_is_test"),
        ),
    )
    op.create_index(
        op.f("ix_entitlements_answer_key_id"), "entitlements", ["answer_key_id"], unique=False
    )
    op.create_index(
        op.f("ix_entitlements_kind_next_poll_at"),
        "entitlements",
        ["kind", "next_poll_at"],
        unique=False,
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("entitlements")
    op.drop_table("pending_purchases")
    op.drop_table("voided_orders")
    op.drop_table("superseded_receipts")
