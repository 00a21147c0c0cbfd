"""Mocked responses of the Google Play Developer API."""

from cryptography.hazmat.primitives.asymmetric import rsa

from tests.billing.constants import FUTURE_TIME, PLUS_PRODUCT_ID

PACKAGE_NAME = "com.example.pastwise"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/"
    f"{PACKAGE_NAME}/purchases"
)
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}


class GooglePlayMock:
    """Each `set_` method replaces the store's reply for `token` and returns the app's receipt."""

    def __init__(self, router):
        self.router = router
        self.token_route = router.post("https://oauth2.googleapis.com/token").respond(
            json={"access_token": "access-token", "expires_in": 3599}
        )
        self.acknowledge_route = router.post(
            url__startswith=PURCHASES_URL, path__regex=":acknowledge$"
        ).respond(204)
        self.voided_route = router.get(f"{PURCHASES_URL}/voidedpurchases", params={"type": "1"})
        self.voided_route.respond(json={})

    def get_product_route(self, token="key-token"):
        return self.router.get(f"{PURCHASES_URL}/productsv2/tokens/{token}")

    def get_subscription_route(self, token="subscription-token"):
        return self.router.get(f"{PURCHASES_URL}/subscriptionsv2/tokens/{token}")

    def set_product(self, product_id, state="PURCHASED", token="key-token", **fields):
        body = {
            "purchaseStateContext": {"purchaseState": state},
            "productLineItem": [{"productId": product_id}],
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "orderId": "GPA.1",
        }
        self.get_product_route(token).respond(json=body | fields)
        return {"store": "google_play", "productId": product_id, "token": token}

    def set_subscription(
        self, state="ACTIVE", expiry_time=FUTURE_TIME, token="subscription-token", **fields
    ):
        line_item = {
            "productId": PLUS_PRODUCT_ID,
            "latestSuccessfulOrderId": "GPA.2..1",
            "autoRenewingPlan": {} if state == "CANCELED" else {"autoRenewEnabled": True},
        }
        if expiry_time:
            line_item["expiryTime"] = f"{expiry_time:%Y-%m-%dT%H:%M:%S}.000000000Z"
        body = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [line_item],
        }
        self.get_subscription_route(token).respond(json=body | fields)
        return {"store": "google_play", "productId": PLUS_PRODUCT_ID, "token": token}

    def set_voided_order(self, token, order_id):
        self.voided_route.respond(
            json={"voidedPurchases": [{"purchaseToken": token, "orderId": order_id}]}
        )
