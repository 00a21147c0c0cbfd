import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pastwise.catalogue.models import AnswerKey
from pastwise.core.clock import get_current_time
from pastwise.core.models import Base, CreationTime, UuidPrimaryKey, create_enum_type

SUBSCRIPTION_PRODUCT_ID = "pastwise_plus_monthly"


class Store(StrEnum):
    GOOGLE_PLAY = "google_play"
    APP_STORE = "app_store"


class EntitlementKind(StrEnum):
    SINGLE = "single"
    SUBSCRIPTION = "subscription"


class EntitlementState(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class PurchaseRecord(Base):
    """A store purchase that is bound to an account and that the worker polls."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    # Deleting the account deletes the row, which releases the purchase for a restore.
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    store: Mapped[Store] = mapped_column(create_enum_type(Store, "store"))
    # Google's purchase token or Apple's originalTransactionId: constant across renewals.
    store_receipt_id: Mapped[str]
    # Google's latestSuccessfulOrderId or Apple's transactionId.
    latest_order_id: Mapped[str | None]
    is_test: Mapped[bool] = mapped_column(default=False)
    product_id: Mapped[str]
    # Null once the store has nothing more to report.
    next_poll_at: Mapped[datetime | None]
    # Consecutive polls without a conclusive result; the exponent of the backoff.
    poll_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]


class Entitlement(PurchaseRecord):
    __tablename__ = "entitlements"
    __table_args__ = (
        UniqueConstraint("store", "store_receipt_id", "is_test"),
        CheckConstraint("(kind = 'single') = (answer_key_id IS NOT NULL)", name="answer_key_id"),
        CheckConstraint("(kind = 'subscription') = (expires_at IS NOT NULL)", name="expires_at"),
        Index(None, "kind", "next_poll_at"),
    )

    kind: Mapped[EntitlementKind] = mapped_column(create_enum_type(EntitlementKind, "kind"))
    state: Mapped[EntitlementState] = mapped_column(create_enum_type(EntitlementState, "state"))
    answer_key_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("answer_keys.id"), index=True
    )
    expires_at: Mapped[datetime | None]
    is_auto_renewing: Mapped[bool] = mapped_column(default=False)
    # The start time of the store lookup that the row reflects.
    verified_at: Mapped[datetime] = mapped_column(default=get_current_time)

    answer_key: Mapped[AnswerKey | None] = relationship(lazy="raise")

    @property
    def is_overdue(self) -> bool:
        """Whether `expires_at` has passed and the store has confirmed neither renewal nor lapse."""
        return (
            self.state == EntitlementState.ACTIVE
            and self.expires_at is not None
            and self.expires_at <= get_current_time()
        )


class PendingPurchase(PurchaseRecord):
    """A purchase whose first payment is outstanding. It grants nothing."""

    __tablename__ = "pending_purchases"
    __table_args__ = (
        UniqueConstraint("store", "store_receipt_id", "is_test"),
        Index(None, "next_poll_at"),
    )


class SupersededReceipt(Base):
    """A subscription that a newer purchase replaced. The row outlives the account."""

    __tablename__ = "superseded_receipts"

    receipt_hash: Mapped[str] = mapped_column(primary_key=True)


class VoidedOrder(Base):
    """A payment that the store refunded or charged back. The row outlives the account."""

    __tablename__ = "voided_orders"

    receipt_hash: Mapped[str] = mapped_column(primary_key=True)
    # Empty for a purchase without an order, such as a promo code.
    order_id: Mapped[str] = mapped_column(primary_key=True)
