"""A fake of both stores, which accepts the tokens of the app's fake billing service.

A token is `fake:<purchaseId>:<productId>:<userId>`, with an optional `:pending` suffix. Each
purchase is one JSON file beside the storage directory, so the API and the worker share the state.
"""

import hashlib
import re
import uuid
from datetime import datetime, timedelta
from http import HTTPStatus
from pathlib import Path
from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import select

from pastwise.billing.models import (
    SUBSCRIPTION_PRODUCT_ID,
    Entitlement,
    EntitlementKind,
    PendingPurchase,
    Store,
)
from pastwise.billing.store_http import parse_account_id
from pastwise.billing.verification import refresh_purchase
from pastwise.billing.verifier import (
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    StoreVerifier,
    StoreVerifiers,
)
from pastwise.core.clock import get_current_time
from pastwise.core.database import AppSessionFactory
from pastwise.core.schemas import ApiModel, InputText
from pastwise.core.settings import AppSettings, StorageSettings

TOKEN_PATTERN = re.compile(
    r"(?P<receipt_id>fake:[^:]{1,100}:(?P<product_id>[^:]{1,100}):(?P<user_id>[^:]{1,100}))"
    r"(?P<pending_suffix>:pending)?"
)
BILLING_PERIOD = timedelta(days=30)
STATES_BY_ACTION = {
    "expire": PurchaseState.EXPIRED,
    "refund": PurchaseState.REFUNDED,
    "complete": PurchaseState.ACTIVE,
}


class FakePurchase(BaseModel):
    receipt_id: str
    product_id: str
    user_id: str
    state: PurchaseState
    state_changed_at: datetime

    def get_expiry_time(self) -> datetime:
        """An active subscription renews every `BILLING_PERIOD`; any other has already ended."""
        if self.state != PurchaseState.ACTIVE:
            return self.state_changed_at
        renewal_count = (get_current_time() - self.state_changed_at) // BILLING_PERIOD
        return self.state_changed_at + (renewal_count + 1) * BILLING_PERIOD


def parse_token(token: str) -> FakePurchase:
    match = TOKEN_PATTERN.fullmatch(token)
    if match is None:
        raise InvalidReceiptError("token must be fake:<purchaseId>:<productId>:<userId>[:pending]")
    return FakePurchase(
        receipt_id=match["receipt_id"],
        product_id=match["product_id"],
        user_id=match["user_id"],
        state=PurchaseState.PENDING if match["pending_suffix"] else PurchaseState.ACTIVE,
        state_changed_at=get_current_time(),
    )


class FakePurchaseRepository:
    def __init__(self, settings: StorageSettings) -> None:
        storage_directory = settings.storage_directory.resolve()
        self.directory = storage_directory.with_name(f"{storage_directory.name}-fake-store")

    def get_path(self, purchase: FakePurchase) -> Path:
        return self.directory / f"{hashlib.sha256(purchase.receipt_id.encode()).hexdigest()}.json"

    def save_purchase(self, purchase: FakePurchase) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self.directory / f"{uuid.uuid4()}.tmp"
        temporary_path.write_bytes(purchase.model_dump_json().encode())
        temporary_path.replace(self.get_path(purchase))

    def load_purchase(self, token: str) -> FakePurchase:
        """Return the saved purchase. The token's suffix sets only the state of a new one."""
        purchase = parse_token(token)
        path = self.get_path(purchase)
        if path.exists():
            return FakePurchase.model_validate_json(path.read_bytes())
        self.save_purchase(purchase)
        return purchase


class FakeStoreVerifier(StoreVerifier):
    def __init__(self, store: Store, repository: FakePurchaseRepository) -> None:
        self.store = store
        self.repository = repository

    async def verify_receipt(self, product_id: str, token: str) -> StorePurchase:
        purchase = self.repository.load_purchase(token)
        is_subscription = purchase.product_id == SUBSCRIPTION_PRODUCT_ID
        return StorePurchase(
            store=self.store,
            store_receipt_id=purchase.receipt_id,
            product_id=purchase.product_id,
            kind=EntitlementKind.SUBSCRIPTION if is_subscription else EntitlementKind.SINGLE,
            state=purchase.state,
            account_id=parse_account_id(purchase.user_id),
            expires_at=purchase.get_expiry_time() if is_subscription else None,
            is_auto_renewing=is_subscription and purchase.state == PurchaseState.ACTIVE,
        )


def create_fake_store_verifiers(settings: StorageSettings) -> StoreVerifiers:
    repository = FakePurchaseRepository(settings)
    return {store: FakeStoreVerifier(store, repository) for store in Store}


router = APIRouter(prefix="/dev/purchases", tags=["dev"])


class ChangePurchaseRequest(ApiModel):
    token: InputText


@router.post("/{action}", status_code=HTTPStatus.NO_CONTENT)
async def change_purchase(
    session_factory: AppSessionFactory,
    settings: AppSettings,
    action: Literal["expire", "refund", "complete"],
    body: ChangePurchaseRequest,
) -> None:
    """Change the purchase in the fake store, then poll it immediately, without the worker."""
    purchase = parse_token(body.token)
    purchase.state = STATES_BY_ACTION[action]
    FakePurchaseRepository(settings).save_purchase(purchase)
    async with session_factory() as db_session:
        columns = {"store_receipt_id": purchase.receipt_id}
        entitlements = await db_session.scalars(select(Entitlement).filter_by(**columns))
        pending_purchases = await db_session.scalars(select(PendingPurchase).filter_by(**columns))
        records = [*entitlements, *pending_purchases]
    for record in records:
        await refresh_purchase(session_factory, create_fake_store_verifiers(settings), record)
