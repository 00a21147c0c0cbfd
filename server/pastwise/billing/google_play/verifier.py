"""Maps Google Play's purchase resources to `StorePurchase`."""

from collections.abc import Mapping
from urllib.parse import quote

from pastwise.billing.google_play.client import GooglePlayClient
from pastwise.billing.google_play.schemas import (
    ProductPurchase,
    SubscriptionPurchase,
    VoidedPurchasePage,
)
from pastwise.billing.models import SUBSCRIPTION_PRODUCT_ID, EntitlementKind, Store
from pastwise.billing.store_http import parse_body, report_integration_error
from pastwise.billing.verifier import PurchaseState, StorePurchase, StoreVerifier, VoidedPurchase
from pastwise.core.clock import get_current_time

ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
SUBSCRIPTION_CANCELED = "SUBSCRIPTION_STATE_CANCELED"
# The default type omits subscriptions.
VOIDED_TYPE_ALL_PRODUCTS = "1"

PRODUCT_STATES = {
    "PURCHASED": PurchaseState.ACTIVE,
    "PENDING": PurchaseState.PENDING,
    "CANCELLED": PurchaseState.CANCELLED,
}
SUBSCRIPTION_STATES = {
    "SUBSCRIPTION_STATE_PENDING": PurchaseState.PENDING,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": PurchaseState.CANCELLED,
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseState.ACTIVE,
    SUBSCRIPTION_CANCELED: PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_ON_HOLD": PurchaseState.EXPIRED,
    "SUBSCRIPTION_STATE_PAUSED": PurchaseState.EXPIRED,
    "SUBSCRIPTION_STATE_EXPIRED": PurchaseState.EXPIRED,
}


def convert_state(google_state: str, states: Mapping[str, PurchaseState]) -> PurchaseState:
    if google_state not in states:
        raise report_integration_error(f"Google Play reported undefined state {google_state!r}")
    return states[google_state]


def get_subscription_state(body: SubscriptionPurchase) -> PurchaseState:
    state = convert_state(body.subscription_state, SUBSCRIPTION_STATES)
    if state in (PurchaseState.PENDING, PurchaseState.CANCELLED):
        return state
    expiry_time = body.line_item.expiry_time
    if expiry_time is None:
        raise report_integration_error(f"expiryTime is absent in {body.subscription_state}")
    if body.subscription_state == SUBSCRIPTION_CANCELED and expiry_time <= get_current_time():
        return PurchaseState.EXPIRED
    return state


def build_token_path(resource: str, token: str) -> str:
    return f"{resource}/tokens/{quote(token, safe='')}"


class GooglePlayVerifier(StoreVerifier):
    def __init__(self, client: GooglePlayClient, tester_emails: frozenset[str]) -> None:
        self.client = client
        self.tester_emails = tester_emails

    async def verify_receipt(self, product_id: str, token: str) -> StorePurchase:
        if product_id == SUBSCRIPTION_PRODUCT_ID:
            return await self.fetch_subscription(token)
        return await self.fetch_one_time_purchase(token)

    async def fetch_one_time_purchase(self, token: str) -> StorePurchase:
        response = await self.client.fetch_resource(build_token_path("productsv2", token))
        body = parse_body(response, ProductPurchase)
        return StorePurchase(
            store=Store.GOOGLE_PLAY,
            store_receipt_id=token,
            product_id=body.product_id,
            kind=EntitlementKind.SINGLE,
            state=convert_state(body.purchase_state, PRODUCT_STATES),
            account_id=body.obfuscated_external_account_id,
            is_test=body.test_purchase_context is not None,
            needs_acknowledgement=body.acknowledgement_state != ACKNOWLEDGED,
        )

    async def fetch_subscription(self, token: str) -> StorePurchase:
        response = await self.client.fetch_resource(build_token_path("subscriptionsv2", token))
        body = parse_body(response, SubscriptionPurchase)
        return StorePurchase(
            store=Store.GOOGLE_PLAY,
            store_receipt_id=token,
            product_id=body.line_item.product_id,
            kind=EntitlementKind.SUBSCRIPTION,
            state=get_subscription_state(body),
            account_id=body.obfuscated_external_account_id,
            expires_at=body.line_item.expiry_time,
            is_auto_renewing=body.line_item.is_auto_renewing,
            is_test=body.test_purchase is not None,
            needs_acknowledgement=body.acknowledgement_state != ACKNOWLEDGED,
            latest_order_id=body.line_item.latest_successful_order_id,
            linked_receipt_id=body.linked_purchase_token,
        )

    async def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        collection = "products" if purchase.kind == EntitlementKind.SINGLE else "subscriptions"
        path = build_token_path(f"{collection}/{purchase.product_id}", purchase.store_receipt_id)
        await self.client.post_action(f"{path}:acknowledge")

    async def list_voided_purchases(self) -> list[VoidedPurchase]:
        """List the default window of 30 days, so that consecutive calls overlap."""
        voided_purchases: list[VoidedPurchase] = []
        parameters = {"type": VOIDED_TYPE_ALL_PRODUCTS}
        while True:
            response = await self.client.fetch_resource("voidedpurchases", parameters)
            page = parse_body(response, VoidedPurchasePage)
            voided_purchases += [
                VoidedPurchase(item.purchase_token, item.order_id) for item in page.voided_purchases
            ]
            if not page.next_page_token:
                return voided_purchases
            parameters["token"] = page.next_page_token
