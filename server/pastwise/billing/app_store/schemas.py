"""The fields that the server reads from Apple's responses and signed payloads."""

from datetime import datetime
from enum import IntEnum, StrEnum

from pydantic import ConfigDict

from pastwise.billing.store_http import AccountId, StoreModel


class Environment(StrEnum):
    """Omits `Xcode` and `LocalTesting`, whose payloads Apple does not sign."""

    PRODUCTION = "Production"
    SANDBOX = "Sandbox"


class SubscriptionStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class SignedPayload(StoreModel):
    model_config = ConfigDict(val_temporal_unit="milliseconds")

    original_transaction_id: str
    environment: Environment
    signed_date: datetime


class Transaction(SignedPayload):
    bundle_id: str
    product_id: str
    transaction_id: str
    type: str
    app_account_token: AccountId = None
    expires_date: datetime | None = None
    revocation_date: datetime | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: datetime | None = None


class TransactionBody(StoreModel):
    signed_transaction_info: str


class LastTransaction(TransactionBody):
    original_transaction_id: str
    status: SubscriptionStatus
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class SubscriptionStatusesBody(StoreModel):
    data: list[SubscriptionGroup]


class ErrorBody(StoreModel):
    error_code: int
