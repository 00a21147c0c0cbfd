"""Mocked responses of the App Store Server API."""

from tests.billing.constants import CURRENT_TIME, FUTURE_TIME, PLUS_PRODUCT_ID

BUNDLE_ID = "com.example.pastwise"
BASE_URLS = {
    "Production": "https://api.storekit.apple.com/inApps/v1",
    "Sandbox": "https://api.storekit-sandbox.apple.com/inApps/v1",
}


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


def build_transaction(product_id, **fields):
    transaction = {
        "bundleId": BUNDLE_ID,
        "productId": product_id,
        "transactionId": "1000",
        "originalTransactionId": "1000",
        "type": "Non-Consumable",
        "environment": "Production",
        "inAppOwnershipType": "PURCHASED",
        "signedDate": convert_to_milliseconds(CURRENT_TIME),
    }
    return transaction | fields


class AppStoreMock:
    """Each `set_` method replaces the store's reply and returns the app's receipt."""

    def __init__(self, router, chain):
        self.router = router
        self.chain = chain

    def get_route(self, path, environment="Production"):
        return self.router.get(f"{BASE_URLS[environment]}/{path}")

    def set_product(self, product_id, **fields):
        transaction = build_transaction(product_id, **fields)
        jws = self.chain.sign_payload(transaction)
        path = f"transactions/{transaction['transactionId']}"
        route = self.get_route(path, transaction["environment"])
        route.respond(json={"signedTransactionInfo": jws})
        return {"store": "app_store", "productId": product_id, "token": jws}

    def set_subscription(self, status=1, renewal_fields=None, **fields):
        """The reply lists an unrelated, expired subscription before the requested one."""
        item = self.build_status_item("2000", status, renewal_fields or {}, fields)
        unrelated_item = self.build_status_item("1999", 2, {}, {})
        self.get_route("subscriptions/2000").respond(
            json={"data": [{"lastTransactions": [unrelated_item, item]}]}
        )
        token = item["signedTransactionInfo"]
        return {"store": "app_store", "productId": PLUS_PRODUCT_ID, "token": token}

    def build_status_item(self, original_id, status, renewal_fields, transaction_fields):
        transaction = build_transaction(
            PLUS_PRODUCT_ID,
            type="Auto-Renewable Subscription",
            transactionId="2001",
            originalTransactionId=original_id,
            expiresDate=convert_to_milliseconds(FUTURE_TIME),
        )
        renewal = {
            "originalTransactionId": original_id,
            "productId": PLUS_PRODUCT_ID,
            "environment": "Production",
            "autoRenewStatus": 1,
            "signedDate": transaction["signedDate"],
        }
        return {
            "originalTransactionId": original_id,
            "status": status,
            "signedTransactionInfo": self.chain.sign_payload(transaction | transaction_fields),
            "signedRenewalInfo": self.chain.sign_payload(renewal | renewal_fields),
        }
