"""The interface between the entitlement rules and a store."""

import uuid
from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from pastwise.billing.models import EntitlementKind, PurchaseRecord, Store
from pastwise.core.errors import InvalidInputError, ServiceUnavailableError


class PurchaseState(StrEnum):
    PENDING = "pending"
    CANCELLED = "cancelled"
    ACTIVE = "active"
    EXPIRED = "expired"
    REFUNDED = "refunded"


@dataclass(frozen=True, kw_only=True)
class StorePurchase:
    """A purchase as its store reports it. No field comes from the client unverified."""

    store: Store
    store_receipt_id: str
    product_id: str
    kind: EntitlementKind
    state: PurchaseState
    # The user id that the app passed to the store.
    account_id: uuid.UUID | None
    expires_at: datetime | None = None
    is_auto_renewing: bool = False
    is_test: bool = False
    needs_acknowledgement: bool = False
    latest_order_id: str | None = None
    # The `store_receipt_id` of the subscription that this purchase replaces.
    linked_receipt_id: str | None = None


@dataclass(frozen=True)
class VoidedPurchase:
    store_receipt_id: str
    order_id: str


class InvalidReceiptError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_receipt", message)


class ReceiptGoneError(InvalidReceiptError):
    """The store reports the receipt as permanently invalid (HTTP 410)."""


class UnknownProductError(InvalidInputError):
    def __init__(self, product_id: str) -> None:
        super().__init__(
            "unknown_product",
            f"productId must be the subscription or a published answer key, got {product_id!r}",
        )


class StoreUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("store_unavailable", message)


class StoreVerifier(ABC):
    """Each method raises `InvalidReceiptError` (final) or `StoreUnavailableError` (retryable)."""

    # The accounts for which a test purchase grants access.
    tester_emails: frozenset[str] = frozenset()

    @abstractmethod
    async def verify_receipt(self, product_id: str, token: str) -> StorePurchase:
        """Return the current state of the purchase that a client's `token` proves."""

    async def fetch_purchase(self, record: PurchaseRecord) -> StorePurchase:
        """Return the current state of a purchase that was verified before."""
        return await self.verify_receipt(record.product_id, record.store_receipt_id)

    async def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """Confirm delivery. Only a verifier that sets `needs_acknowledgement` implements it."""
        raise NotImplementedError

    async def list_voided_purchases(self) -> list[VoidedPurchase]:
        """Return the recent refunds that `fetch_purchase` may not report."""
        return []


StoreVerifiers = Mapping[Store, StoreVerifier]


def get_store_verifier(store_verifiers: StoreVerifiers, store: Store) -> StoreVerifier:
    if store not in store_verifiers:
        raise StoreUnavailableError(f"the server has no credentials for store '{store}'")
    return store_verifiers[store]
