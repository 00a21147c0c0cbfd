import asyncio
from datetime import timedelta

import httpx
import pytest

from pastwise.billing.models import Entitlement
from pastwise.core.rate_limits import RateLimit
from tests.billing.constants import PAST_TIME, PLUS_PRODUCT_ID
from tests.billing.google_play_mock import UNACKNOWLEDGED

OWNED_BY_ANOTHER_ACCOUNT = (409, "purchase_owned_by_another_account")


@pytest.fixture(params=["google_key", "google_subscription", "apple_4040010", "apple_401"])
def sandbox_receipt(request, google_play, app_store, answer_key):
    """The receipt of a test or sandbox purchase."""
    if request.param == "google_key":
        context = {"fopType": "TEST"}
        return google_play.set_product(answer_key.product_id, testPurchaseContext=context)
    if request.param == "google_subscription":
        return google_play.set_subscription(testPurchase={})
    production_route = app_store.get_route("transactions/1000").respond(401)
    if request.param == "apple_4040010":
        production_route.respond(404, json={"errorCode": 4040010})
    return app_store.set_product(answer_key.product_id, environment="Sandbox")


async def test_response_contains_the_result_and_every_entitlement(student, google_play, answer_key):
    await student.post_receipt(google_play.set_subscription())

    response = await student.post_receipt(google_play.set_product(answer_key.product_id))

    assert len(response.json()["items"]) == 2
    assert response.json() == {
        "result": "granted",
        "items": await student.list_entitlements(),
        "nextCursor": None,
        "serverTime": "2027-01-01T00:00:00Z",
    }


async def test_product_comes_from_the_store_reply(student, google_play, answer_key, factory):
    other_key = await factory.create_answer_key()
    receipt = google_play.set_product(answer_key.product_id) | {"productId": other_key.product_id}

    await student.post_receipt(receipt)

    [item] = await student.list_entitlements()
    assert item["answerKeyId"] == str(answer_key.id)


@pytest.mark.parametrize("product_id", ["coins_100", f"key_{'0' * 32}"])
async def test_unknown_product_is_rejected_and_not_acknowledged(student, google_play, product_id):
    receipt = google_play.set_product(product_id, **UNACKNOWLEDGED)

    assert await student.verify_receipt(receipt) == (422, "unknown_product")
    assert not google_play.acknowledge_route.called


async def test_unknown_subscription_is_rejected(student, app_store):
    receipt = app_store.set_subscription(productId="other_monthly")

    assert await student.verify_receipt(receipt) == (422, "unknown_product")


async def test_one_time_product_with_the_subscription_id_is_rejected(student, app_store):
    receipt = app_store.set_product(PLUS_PRODUCT_ID)

    assert await student.verify_receipt(receipt) == (422, "unknown_product")


async def test_key_that_was_never_published_is_rejected(student, google_play, factory):
    answer_key = await factory.create_answer_key(status="pending")
    receipt = google_play.set_product(answer_key.product_id)

    assert await student.verify_receipt(receipt) == (422, "unknown_product")


async def test_purchase_of_a_taken_down_key_is_granted(student, google_play, factory):
    answer_key = await factory.create_answer_key(status="rejected", taken_down_at=PAST_TIME)

    assert await student.verify_receipt(google_play.set_product(answer_key.product_id)) == "granted"


async def test_test_purchase_is_granted_to_an_allowlisted_account(
    create_student, sandbox_receipt, factory
):
    tester = await create_student(email="tester@example.com")

    assert await tester.verify_receipt(sandbox_receipt) == "granted"
    assert [row.is_test for row in await factory.list_rows(Entitlement)] == [True]


async def test_test_purchase_is_rejected_for_other_accounts(student, sandbox_receipt):
    assert await student.verify_receipt(sandbox_receipt) == (422, "test_purchase_not_allowed")
    assert await student.list_states() == []


async def test_second_account_cannot_claim_or_modify_a_purchase(
    student, create_student, google_play
):
    expected_items = (await student.post_receipt(google_play.set_subscription())).json()["items"]
    other_student = await create_student()

    result = await other_student.verify_receipt(google_play.set_subscription("CANCELED"))

    assert result == OWNED_BY_ANOTHER_ACCOUNT
    assert await student.list_entitlements() == expected_items
    assert await other_student.list_states() == []


async def test_purchase_paid_by_another_account_is_rejected(
    student, google_play, app_store, answer_key, factory
):
    payer_id = str((await factory.create_user()).id)
    identifiers = {"obfuscatedExternalAccountId": payer_id}
    receipts = [
        google_play.set_product(answer_key.product_id, **identifiers),
        google_play.set_subscription(externalAccountIdentifiers=identifiers),
        app_store.set_product(answer_key.product_id, appAccountToken=payer_id.upper()),
    ]

    results = [await student.verify_receipt(receipt) for receipt in receipts]

    assert results == [OWNED_BY_ANOTHER_ACCOUNT] * 3
    assert await factory.list_rows(Entitlement) == []


async def test_account_deletion_releases_a_purchase_for_restore(
    student, create_student, delete_user, app_store
):
    receipt = app_store.set_subscription(appAccountToken=str(student.user.id))
    await student.post_receipt(receipt)
    await delete_user(student.user)
    new_student = await create_student()

    assert await new_student.verify_receipt(receipt) == "granted"


async def test_resubscription_on_a_shared_apple_account_goes_to_the_new_payer(
    student, create_student, app_store
):
    await student.post_receipt(app_store.set_subscription(2, appAccountToken=str(student.user.id)))
    payer = await create_student()

    await payer.post_receipt(app_store.set_subscription(appAccountToken=str(payer.user.id)))

    assert await payer.list_states() == ["active"]
    assert await student.list_states() == []


async def test_concurrent_posts_of_one_account_create_one_row(student, google_play):
    receipt = google_play.set_subscription()

    results = await asyncio.gather(*(student.verify_receipt(receipt) for _ in range(15)))

    assert set(results) == {"granted"}
    assert await student.list_states() == ["active"]


async def test_concurrent_posts_of_several_accounts_grant_one(create_student, google_play):
    receipt = google_play.set_subscription()
    students = [await create_student() for _ in range(8)]

    results = await asyncio.gather(*(student.verify_receipt(receipt) for student in students))

    assert (results.count("granted"), results.count(OWNED_BY_ANOTHER_ACCOUNT)) == (1, 7)


async def test_slow_lookup_does_not_overwrite_a_later_one(student, app_store, store_router, clock):
    receipt = app_store.set_subscription()
    await student.post_receipt(receipt)
    active_body = store_router.calls.last.response.json()

    async def respond_after_a_refund(_request):
        clock.shift(timedelta(seconds=1))
        await student.post_receipt(app_store.set_subscription(status=5))
        return httpx.Response(200, json=active_body)

    app_store.get_route("subscriptions/2000").side_effect = respond_after_a_refund

    assert await student.verify_receipt(receipt) == "not_granted"
    assert await student.list_states() == ["refunded"]


async def test_no_database_connection_is_held_during_store_calls(
    student, google_play, store_verifiers, session_factory
):
    connection_counts = []

    async def record_connection_count(_request):
        connection_counts.append(session_factory.kw["bind"].pool.checkedout())

    http_client = store_verifiers["google_play"].client.http_client
    http_client.event_hooks["request"].append(record_connection_count)

    await student.post_receipt(google_play.set_subscription("ACTIVE", PAST_TIME, **UNACKNOWLEDGED))
    await student.list_entitlements()

    assert set(connection_counts) == {0}


@pytest.mark.parametrize(
    "fields",
    [{"store": "other"}, {"token": ""}, {"token": "a\x00b"}, {"token": "a" * 16_001}],
    ids=["store", "empty", "nul", "length"],
)
async def test_malformed_receipt_is_rejected_without_a_store_call(
    student, google_play, store_router, fields
):
    receipt = google_play.set_subscription() | fields

    assert await student.verify_receipt(receipt) == (422, "invalid_request")
    assert not store_router.calls


async def test_verifications_are_rate_limited(student, google_play, monkeypatch):
    rate_limit = RateLimit("receipt_verifications", 1, timedelta(hours=1))
    monkeypatch.setattr("pastwise.billing.router.VERIFICATION_RATE_LIMIT", rate_limit)
    receipt = google_play.set_subscription()
    google_play.get_subscription_route().respond(400)
    await student.post_receipt(receipt)

    assert await student.verify_receipt(receipt) == (429, "rate_limited")
