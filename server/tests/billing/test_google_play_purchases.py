from datetime import timedelta

import httpx
import pytest

from pastwise.billing.models import Entitlement, PendingPurchase
from tests.billing.constants import FUTURE_TIME, PAST_TIME, PLUS_PRODUCT_ID
from tests.billing.google_play_mock import PURCHASES_URL, UNACKNOWLEDGED


async def get_states_by_token(factory):
    return {row.store_receipt_id: row.state for row in await factory.list_rows(Entitlement)}


async def test_reposting_a_key_purchase_is_idempotent(student, google_play, answer_key):
    await student.post_receipt(google_play.set_product(answer_key.product_id, **UNACKNOWLEDGED))

    result = await student.verify_receipt(google_play.set_product(answer_key.product_id))

    assert result == "granted"
    assert await student.list_states() == ["active"]
    assert google_play.acknowledge_route.call_count == 1


async def test_new_key_purchase_is_acknowledged(student, google_play, answer_key):
    await student.post_receipt(google_play.set_product(answer_key.product_id, **UNACKNOWLEDGED))

    [call] = google_play.acknowledge_route.calls
    expected_url = f"{PURCHASES_URL}/products/{answer_key.product_id}/tokens/key-token:acknowledge"
    assert (call.request.url, call.request.content) == (expected_url, b"{}")


async def test_new_subscription_is_acknowledged(student, google_play):
    await student.post_receipt(google_play.set_subscription(token="A", **UNACKNOWLEDGED))

    [call] = google_play.acknowledge_route.calls
    expected_url = f"{PURCHASES_URL}/subscriptions/{PLUS_PRODUCT_ID}/tokens/A:acknowledge"
    assert call.request.url == expected_url


async def test_pending_key_purchase_is_processing(student, google_play, answer_key):
    receipt = google_play.set_product(answer_key.product_id, "PENDING", **UNACKNOWLEDGED)

    assert await student.verify_receipt(receipt) == "processing"
    assert await student.list_states() == []
    assert not google_play.acknowledge_route.called


async def test_pending_subscription_is_processing(student, google_play):
    receipt = google_play.set_subscription("PENDING", expiry_time=None)

    assert await student.verify_receipt(receipt) == "processing"
    assert await student.list_states() == []


async def test_cancelled_pending_purchase_leaves_no_row(student, google_play, answer_key, factory):
    await student.post_receipt(google_play.set_product(answer_key.product_id, "PENDING"))
    receipt = google_play.set_product(answer_key.product_id, "CANCELLED", **UNACKNOWLEDGED)

    assert await student.verify_receipt(receipt) == "not_granted"
    assert await student.list_states() == []
    assert await factory.list_rows(PendingPurchase) == []
    assert not google_play.acknowledge_route.called


async def test_cancellation_after_a_grant_is_a_refund(student, google_play, answer_key):
    await student.post_receipt(google_play.set_product(answer_key.product_id))

    await student.post_receipt(google_play.set_product(answer_key.product_id, "CANCELLED"))

    assert await student.list_states() == ["refunded"]


@pytest.mark.parametrize(
    ("state", "is_auto_renewing"),
    [("ACTIVE", True), ("IN_GRACE_PERIOD", True), ("CANCELED", False)],
)
async def test_paid_subscription_is_active_until_expiry_time(
    student, google_play, state, is_auto_renewing
):
    await student.post_receipt(google_play.set_subscription(state))

    [item] = await student.list_entitlements()
    assert (item["state"], item["expiresAt"]) == ("active", "2027-01-31T00:00:00Z")
    assert item["isAutoRenewing"] is is_auto_renewing


@pytest.mark.parametrize(
    ("state", "expiry_time"),
    [
        ("ON_HOLD", FUTURE_TIME),
        ("PAUSED", FUTURE_TIME),
        ("EXPIRED", FUTURE_TIME),
        ("CANCELED", PAST_TIME),
    ],
)
async def test_poll_expires_an_unpaid_subscription(
    student, google_play, clock, run_jobs, state, expiry_time
):
    await student.post_receipt(google_play.set_subscription())
    google_play.set_subscription(state, expiry_time)
    clock.shift(timedelta(days=1))

    await run_jobs()

    assert await student.list_states() == ["expired"]


async def test_http_410_expires_a_stored_subscription_and_stops_polling(
    student, google_play, clock, run_jobs, factory
):
    await student.post_receipt(google_play.set_subscription())
    google_play.get_subscription_route().respond(410)
    clock.shift(timedelta(days=1))

    await run_jobs()

    [entitlement] = await factory.list_rows(Entitlement)
    assert (entitlement.state, entitlement.next_poll_at) == ("expired", None)


async def test_http_410_for_a_new_receipt_grants_nothing(student, google_play):
    receipt = google_play.set_subscription()
    google_play.get_subscription_route().respond(410)

    assert await student.verify_receipt(receipt) == "not_granted"
    assert await student.list_states() == []


async def test_superseded_token_stays_expired_when_reposted(student, google_play, factory):
    first_receipt = google_play.set_subscription(token="A")
    await student.post_receipt(first_receipt)
    await student.post_receipt(google_play.set_subscription(token="B", linkedPurchaseToken="A"))

    assert await student.verify_receipt(first_receipt) == "not_granted"
    assert await get_states_by_token(factory) == {"A": "expired", "B": "active"}


async def test_replacement_token_expires_the_linked_token_immediately(
    student, google_play, factory
):
    await student.post_receipt(google_play.set_subscription(token="A"))

    await student.post_receipt(google_play.set_subscription(token="B", linkedPurchaseToken="A"))

    assert await get_states_by_token(factory) == {"A": "expired", "B": "active"}


async def test_superseded_token_is_not_granted_to_a_second_account(
    student, create_student, google_play
):
    await student.post_receipt(google_play.set_subscription(token="B", linkedPurchaseToken="A"))
    other_student = await create_student()

    result = await other_student.verify_receipt(google_play.set_subscription(token="A"))

    assert result == "not_granted"


async def test_abandoned_replacement_keeps_the_linked_token_active(
    student, google_play, run_jobs, factory
):
    await student.post_receipt(google_play.set_subscription(token="A"))
    receipt = google_play.set_subscription(
        "PENDING_PURCHASE_CANCELED", expiry_time=None, token="B", linkedPurchaseToken="A"
    )

    result = await student.verify_receipt(receipt)
    await run_jobs()

    assert result == "not_granted"
    assert await get_states_by_token(factory) == {"A": "active"}
    assert google_play.get_subscription_route("A").call_count == 2


async def test_second_voided_page_refunds_a_key_but_not_a_renewed_subscription(
    student, google_play, answer_key, run_jobs, factory
):
    await student.post_receipt(google_play.set_product(answer_key.product_id, token="A"))
    await student.post_receipt(google_play.set_subscription(token="B"))
    voided_purchases = [
        {"purchaseToken": "A", "orderId": "GPA.1", "voidedSource": 0, "voidedReason": "7"},
        {"purchaseToken": "B", "orderId": "GPA.2..0", "voidedSource": "2", "voidedReason": 1},
    ]
    pages = {
        None: {"tokenPagination": {"nextPageToken": "page-2"}},
        "page-2": {"voidedPurchases": voided_purchases},
    }
    google_play.voided_route.side_effect = lambda request: httpx.Response(
        200, json=pages[request.url.params.get("token")]
    )

    await run_jobs()

    assert await get_states_by_token(factory) == {"A": "refunded", "B": "active"}


async def test_voided_latest_order_refunds_a_subscription(student, google_play, run_jobs):
    await student.post_receipt(google_play.set_subscription(token="A"))
    google_play.set_voided_order("A", "GPA.2..1")

    await run_jobs()

    assert await student.list_states() == ["refunded"]


async def test_restore_on_a_new_account_does_not_reactivate_a_voided_key(
    student, create_student, delete_user, google_play, answer_key, run_jobs
):
    receipt = google_play.set_product(answer_key.product_id, token="A")
    await student.post_receipt(receipt)
    await delete_user(student.user)
    google_play.set_voided_order("A", "GPA.1")
    await run_jobs()
    new_student = await create_student()

    assert await new_student.verify_receipt(receipt) == "not_granted"
    assert await new_student.list_states() == ["refunded"]
