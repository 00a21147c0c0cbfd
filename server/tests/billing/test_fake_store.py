from datetime import timedelta

import pytest

from dev.fake_store import create_fake_store_verifiers, router
from tests.billing.constants import PLUS_PRODUCT_ID

pytestmark = pytest.mark.adds_routes


@pytest.fixture
def store_verifiers(settings):
    return create_fake_store_verifiers(settings)


@pytest.fixture
def change_purchase(app, client):
    app.include_router(router)

    async def post_action(action, receipt):
        response = await client.post(f"/dev/purchases/{action}", json={"token": receipt["token"]})
        response.raise_for_status()

    return post_action


def build_receipt(student, product_id=PLUS_PRODUCT_ID, suffix="", store="google_play"):
    token = f"fake:1:{product_id}:{student.user.id}{suffix}"
    return {"store": store, "productId": product_id, "token": token}


@pytest.mark.parametrize("store", ["google_play", "app_store"])
async def test_fake_token_is_granted(student, answer_key, store):
    receipt = build_receipt(student, answer_key.product_id, store=store)

    assert await student.verify_receipt(receipt) == "granted"


async def test_other_token_is_rejected(student):
    receipt = build_receipt(student, suffix=":unknown")

    assert await student.verify_receipt(receipt) == (422, "invalid_receipt")


async def test_pending_token_is_granted_after_completion(student, change_purchase):
    receipt = build_receipt(student, suffix=":pending")
    first_result = await student.verify_receipt(receipt)

    await change_purchase("complete", receipt)

    assert await student.list_states() == ["active"]
    assert (first_result, await student.verify_receipt(receipt)) == ("processing", "granted")


@pytest.mark.parametrize(
    ("action", "expected_state"), [("expire", "expired"), ("refund", "refunded")]
)
async def test_action_applies_without_the_worker(student, change_purchase, action, expected_state):
    await student.post_receipt(build_receipt(student))

    await change_purchase(action, build_receipt(student))

    assert await student.list_states() == [expected_state]


async def test_subscription_renews_every_30_days(student, clock):
    await student.post_receipt(build_receipt(student))

    clock.shift(timedelta(days=31))

    [item] = await student.list_entitlements()
    assert (item["state"], item["expiresAt"]) == ("active", "2027-03-02T00:00:00Z")


async def test_verifiers_share_the_purchase_state(student, change_purchase, settings):
    receipt = build_receipt(student)
    await change_purchase("refund", receipt)
    worker_verifier = create_fake_store_verifiers(settings)["google_play"]

    purchase = await worker_verifier.verify_receipt(PLUS_PRODUCT_ID, receipt["token"])

    assert purchase.state == "refunded"


async def test_state_is_saved_outside_the_storage_directory(student, change_purchase, settings):
    await change_purchase("refund", build_receipt(student))

    assert list(settings.storage_directory.rglob("*.json")) == []
