"""Creates committed entitlements with valid defaults. Keyword arguments override columns."""

import uuid
from datetime import timedelta

from pastwise.billing.models import SUBSCRIPTION_PRODUCT_ID, Entitlement
from pastwise.core.clock import get_current_time


async def create_entitlement(factory, user, **columns):
    defaults = {"state": "active", "store": "google_play", "store_receipt_id": uuid.uuid4().hex}
    return await factory.save_row(Entitlement(user_id=user.id, **defaults | columns))


async def create_subscription(factory, user, **columns):
    defaults = {
        "kind": "subscription",
        "product_id": SUBSCRIPTION_PRODUCT_ID,
        "expires_at": get_current_time() + timedelta(days=30),
        "is_auto_renewing": True,
    }
    return await create_entitlement(factory, user, **defaults | columns)


async def create_key_purchase(factory, user, answer_key, **columns):
    defaults = {
        "kind": "single",
        "product_id": answer_key.product_id,
        "answer_key_id": answer_key.id,
    }
    return await create_entitlement(factory, user, **defaults | columns)
