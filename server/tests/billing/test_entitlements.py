from datetime import timedelta

import pytest

from tests.billing.constants import FUTURE_TIME, PAST_TIME, PLUS_PRODUCT_ID
from tests.billing.entitlement_factory import create_key_purchase, create_subscription


@pytest.fixture
async def overdue_student(student, google_play, clock):
    await student.post_receipt(google_play.set_subscription())
    clock.move_to(FUTURE_TIME)
    return student


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/entitlements"), ("POST", "/entitlements/verify")]
)
async def test_guest_receives_401(client, method, path):
    assert (await client.request(method, path)).status_code == 401


async def test_list_contains_only_the_callers_entitlements(student, factory):
    subscription = await create_subscription(factory, student.user)
    await create_subscription(factory, await factory.create_user())

    assert await student.list_entitlements() == [
        {
            "id": str(subscription.id),
            "kind": "subscription",
            "state": "active",
            "answerKeyId": None,
            "expiresAt": "2027-01-31T00:00:00Z",
            "isAutoRenewing": True,
            "store": "google_play",
            "productId": PLUS_PRODUCT_ID,
            "answerKey": None,
            "material": None,
        }
    ]


async def test_key_entitlement_includes_the_key_and_its_material(student, factory, answer_key):
    await create_key_purchase(factory, student.user, answer_key)

    [item] = await student.list_entitlements()

    assert item["answerKey"]["fileKey"] == answer_key.document.file_key
    assert item["material"]["id"] == str(answer_key.material_id)


async def test_taken_down_key_is_listed_without_the_moderators_reason(student, factory):
    answer_key = await factory.create_answer_key(status="rejected", taken_down_at=PAST_TIME)
    await create_key_purchase(factory, student.user, answer_key)

    [item] = await student.list_entitlements()

    assert (item["state"], item["answerKey"]["rejectReason"]) == ("active", None)


async def test_overdue_subscription_is_reported_as_renewed(overdue_student, google_play):
    google_play.set_subscription(expiry_time=FUTURE_TIME + timedelta(days=28))

    [item] = await overdue_student.list_entitlements()

    assert (item["state"], item["expiresAt"]) == ("active", "2027-02-28T00:00:00Z")


async def test_overdue_subscription_lapses_when_the_store_confirms(overdue_student, google_play):
    google_play.set_subscription("EXPIRED")

    assert await overdue_student.list_states() == ["expired"]


async def test_overdue_subscription_lapses_when_the_store_rejects_it(overdue_student, google_play):
    google_play.get_subscription_route().respond(404)

    assert await overdue_student.list_states() == ["expired"]


async def test_overdue_subscription_does_not_lapse_during_an_outage(overdue_student, google_play):
    google_play.get_subscription_route().respond(503)

    assert await overdue_student.list_states() == ["active"]
