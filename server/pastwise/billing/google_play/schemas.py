"""The fields that the server reads from Google's responses."""

from pydantic import AliasPath, AwareDatetime, Field

from pastwise.billing.store_http import AccountId, StoreModel


class ProductPurchase(StoreModel):
    purchase_state: str = Field(validation_alias=AliasPath("purchaseStateContext", "purchaseState"))
    product_id: str = Field(validation_alias=AliasPath("productLineItem", 0, "productId"))
    acknowledgement_state: str | None = None
    obfuscated_external_account_id: AccountId = None
    test_purchase_context: dict[str, object] | None = None


class SubscriptionLineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    is_auto_renewing: bool = Field(
        False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    # A purchase has one line item, because the app sells one subscription with no add-ons.
    line_item: SubscriptionLineItem = Field(validation_alias=AliasPath("lineItems", 0))
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    obfuscated_external_account_id: AccountId = Field(
        None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )
    # An empty object in a test purchase, so compare it with None.
    test_purchase: dict[str, object] | None = None


class VoidedPurchaseItem(StoreModel):
    purchase_token: str
    order_id: str = ""


class VoidedPurchasePage(StoreModel):
    voided_purchases: list[VoidedPurchaseItem] = Field(default_factory=list)
    next_page_token: str | None = Field(
        None, validation_alias=AliasPath("tokenPagination", "nextPageToken")
    )
