"""Maps the App Store's transactions and subscription statuses to `StorePurchase`."""

from dataclasses import replace

from cryptography import x509

from pastwise.billing.app_store.client import AppStoreClient
from pastwise.billing.app_store.schemas import (
    Environment,
    LastTransaction,
    RenewalInfo,
    SubscriptionStatus,
    SubscriptionStatusesBody,
    Transaction,
    TransactionBody,
)
from pastwise.billing.app_store.signed_data import Payload, verify_signed_payload
from pastwise.billing.models import SUBSCRIPTION_PRODUCT_ID, EntitlementKind, PurchaseRecord, Store
from pastwise.billing.store_http import parse_body, report_integration_error
from pastwise.billing.verifier import (
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    StoreVerifier,
    UnknownProductError,
)

KINDS_BY_TRANSACTION_TYPE = {
    "Non-Consumable": EntitlementKind.SINGLE,
    "Auto-Renewable Subscription": EntitlementKind.SUBSCRIPTION,
}
SUBSCRIPTION_STATES = {
    SubscriptionStatus.ACTIVE: PurchaseState.ACTIVE,
    SubscriptionStatus.EXPIRED: PurchaseState.EXPIRED,
    SubscriptionStatus.BILLING_RETRY: PurchaseState.EXPIRED,
    SubscriptionStatus.GRACE_PERIOD: PurchaseState.ACTIVE,
    SubscriptionStatus.REVOKED: PurchaseState.REFUNDED,
}


def get_entitlement_kind(transaction: Transaction) -> EntitlementKind:
    if transaction.type not in KINDS_BY_TRANSACTION_TYPE:
        raise UnknownProductError(transaction.product_id)
    return KINDS_BY_TRANSACTION_TYPE[transaction.type]


def convert_transaction(transaction: Transaction) -> StorePurchase:
    return StorePurchase(
        store=Store.APP_STORE,
        store_receipt_id=transaction.original_transaction_id,
        product_id=transaction.product_id,
        kind=get_entitlement_kind(transaction),
        state=PurchaseState.REFUNDED if transaction.revocation_date else PurchaseState.ACTIVE,
        account_id=transaction.app_account_token,
        is_test=transaction.environment == Environment.SANDBOX,
        latest_order_id=transaction.transaction_id,
    )


def get_last_transaction(body: SubscriptionStatusesBody, original_id: str) -> LastTransaction:
    for group in body.data:
        for item in group.last_transactions:
            if item.original_transaction_id == original_id:
                return item
    raise report_integration_error("lastTransactions lacks the requested originalTransactionId")


class AppStoreVerifier(StoreVerifier):
    def __init__(
        self,
        client: AppStoreClient,
        root_certificate: x509.Certificate,
        tester_emails: frozenset[str],
    ) -> None:
        self.client = client
        self.root_certificate = root_certificate
        self.tester_emails = tester_emails

    async def verify_receipt(self, product_id: str, token: str) -> StorePurchase:
        """`token` is a signed transaction, which selects both the lookup and the host."""
        transaction = self.verify_payload(token, Transaction)
        environment = transaction.environment
        if get_entitlement_kind(transaction) == EntitlementKind.SUBSCRIPTION:
            return await self.fetch_subscription(environment, transaction.original_transaction_id)
        return await self.fetch_non_consumable(environment, transaction.transaction_id)

    async def fetch_purchase(self, record: PurchaseRecord) -> StorePurchase:
        environment = Environment.SANDBOX if record.is_test else Environment.PRODUCTION
        if record.product_id == SUBSCRIPTION_PRODUCT_ID:
            return await self.fetch_subscription(environment, record.store_receipt_id)
        transaction_id = record.latest_order_id or record.store_receipt_id
        return await self.fetch_non_consumable(environment, transaction_id)

    async def fetch_non_consumable(
        self, environment: Environment, transaction_id: str
    ) -> StorePurchase:
        """A repurchase may keep the refunded original's id, so `transaction_id` is its own id."""
        response = await self.client.fetch_resource(environment, f"transactions/{transaction_id}")
        jws = parse_body(response, TransactionBody).signed_transaction_info
        return convert_transaction(self.verify_payload(jws, Transaction, environment))

    async def fetch_subscription(self, environment: Environment, original_id: str) -> StorePurchase:
        response = await self.client.fetch_resource(environment, f"subscriptions/{original_id}")
        item = get_last_transaction(parse_body(response, SubscriptionStatusesBody), original_id)
        transaction = self.verify_payload(item.signed_transaction_info, Transaction, environment)
        renewal = self.verify_payload(item.signed_renewal_info, RenewalInfo, environment)
        if item.status == SubscriptionStatus.GRACE_PERIOD:
            expires_at = renewal.grace_period_expires_date
        else:
            expires_at = transaction.expires_date
        if expires_at is None:
            raise report_integration_error(f"the expiry date is absent in status {item.status}")
        return replace(
            convert_transaction(transaction),
            state=SUBSCRIPTION_STATES[item.status],
            expires_at=expires_at,
            is_auto_renewing=renewal.auto_renew_status,
        )

    def verify_payload(
        self, jws: str, payload_class: type[Payload], environment: Environment | None = None
    ) -> Payload:
        """Verify that Apple signed `jws` for this app and, if given, for `environment`."""
        payload = verify_signed_payload(jws, payload_class, self.root_certificate)
        bundle_id = self.client.settings.bundle_id
        if isinstance(payload, Transaction) and payload.bundle_id != bundle_id:
            raise InvalidReceiptError(f"bundleId must be {bundle_id!r}, got {payload.bundle_id!r}")
        if environment is not None and payload.environment != environment:
            raise InvalidReceiptError(
                f"environment must be '{environment}', got '{payload.environment}'"
            )
        return payload
