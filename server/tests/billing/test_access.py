import uuid

import pytest

from pastwise.billing.access import has_active_subscription, has_answer_key_access
from tests.billing.constants import CURRENT_TIME, PAST_TIME
from tests.billing.entitlement_factory import create_key_purchase, create_subscription
from tests.responses import get_error

TAKEN_DOWN = {"status": "rejected", "taken_down_at": PAST_TIME}
PENDING = {"status": "pending"}


async def create_viewers(factory, answer_key):
    names = ["student", "buyer", "other_buyer", "refunded_buyer"]
    names += ["subscriber", "lapsed", "overdue", "refunded_subscriber"]
    users = {name: await factory.create_user() for name in names}
    await create_key_purchase(factory, users["buyer"], answer_key)
    await create_key_purchase(factory, users["other_buyer"], await factory.create_answer_key())
    await create_key_purchase(factory, users["refunded_buyer"], answer_key, state="refunded")
    await create_subscription(factory, users["subscriber"])
    await create_subscription(factory, users["lapsed"], state="expired")
    await create_subscription(factory, users["overdue"], expires_at=CURRENT_TIME)
    await create_subscription(factory, users["refunded_subscriber"], state="refunded")
    return users | {"guest": None, "moderator": await factory.create_moderator()}


async def fetch_visible_details(client, factory, answer_key):
    """Return the response body of each viewer who receives the key."""
    details = {}
    for name, viewer in (await create_viewers(factory, answer_key)).items():
        headers = await factory.create_headers(viewer)
        response = await client.get(f"/answer-keys/{answer_key.id}", headers=headers)
        if response.status_code != 404:
            details[name] = response.raise_for_status().json()
    return details


async def test_only_an_unexpired_subscription_is_active(db_session, factory, answer_key):
    viewers = await create_viewers(factory, answer_key)

    names = [name for name in viewers if await has_active_subscription(db_session, viewers[name])]

    assert names == ["subscriber"]


@pytest.mark.parametrize(
    ("material_columns", "key_columns", "expected_readers"),
    [
        ({}, {}, {"buyer", "subscriber", "moderator"}),
        ({}, TAKEN_DOWN, {"buyer", "moderator"}),
        (TAKEN_DOWN, {}, {"buyer", "moderator"}),
        ({}, PENDING, {"moderator"}),
    ],
)
async def test_only_entitled_viewers_read_a_key(
    db_session, factory, material_columns, key_columns, expected_readers
):
    material = await factory.create_material(**material_columns)
    answer_key = await factory.create_answer_key(material, **key_columns)
    viewers = await create_viewers(factory, answer_key)

    readers = {
        name
        for name, viewer in viewers.items()
        if await has_answer_key_access(db_session, viewer, answer_key)
    }

    assert readers == expected_readers


async def test_detail_of_an_approved_key_is_public(client, answer_key):
    body = (await client.get(f"/answer-keys/{answer_key.id}")).json()

    assert (body["productId"], body["priceNaira"]) == (f"key_{answer_key.id.hex}", 500)
    assert body["fileKey"] == answer_key.document.file_key
    assert body["material"]["course"]["code"] == "CSC 201"
    assert body["isOnSale"] is True


@pytest.mark.parametrize(
    ("material_columns", "key_columns", "expected_viewers"),
    [
        ({}, TAKEN_DOWN, {"buyer", "moderator"}),
        (TAKEN_DOWN, {}, {"buyer", "moderator"}),
        ({}, PENDING, {"moderator"}),
    ],
)
async def test_detail_of_a_key_that_is_not_on_sale_is_restricted(
    client, factory, material_columns, key_columns, expected_viewers
):
    material = await factory.create_material(**material_columns)
    answer_key = await factory.create_answer_key(material, **key_columns)

    details = await fetch_visible_details(client, factory, answer_key)

    assert details.keys() == expected_viewers
    assert {detail["isOnSale"] for detail in details.values()} == {False}


async def test_takedown_reason_is_visible_only_to_moderators(client, factory):
    answer_key = await factory.create_answer_key(**TAKEN_DOWN, reject_reason="Wrong answers.")

    details = await fetch_visible_details(client, factory, answer_key)

    reasons = {name: detail["rejectReason"] for name, detail in details.items()}
    assert reasons == {"buyer": None, "moderator": "Wrong answers."}


async def test_unknown_key_returns_404(client):
    response = await client.get(f"/answer-keys/{uuid.uuid4()}")

    assert get_error(response) == (404, "answer_key_not_found")
