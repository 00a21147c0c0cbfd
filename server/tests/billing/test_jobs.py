from datetime import timedelta

import httpx
import pytest

from pastwise.billing.access import has_active_subscription
from pastwise.billing.models import Entitlement, PendingPurchase
from tests.billing.constants import CURRENT_TIME, FUTURE_TIME, PAST_TIME
from tests.billing.entitlement_factory import create_key_purchase, create_subscription
from tests.billing.google_play_mock import UNACKNOWLEDGED


async def test_renewal_is_polled_as_soon_as_the_subscription_expires(
    student, google_play, clock, run_jobs, db_session
):
    expiry_time = CURRENT_TIME + timedelta(hours=2)
    await student.post_receipt(google_play.set_subscription(expiry_time=expiry_time))
    google_play.set_subscription(expiry_time=FUTURE_TIME)
    clock.move_to(expiry_time)

    await run_jobs()

    assert await has_active_subscription(db_session, student.user)


async def test_completed_pending_payment_is_granted_and_acknowledged(
    student, google_play, answer_key, clock, run_jobs, factory
):
    await student.post_receipt(google_play.set_product(answer_key.product_id, "PENDING"))
    google_play.set_product(answer_key.product_id, **UNACKNOWLEDGED)
    clock.shift(timedelta(minutes=1))

    await run_jobs()

    assert await student.list_states() == ["active"]
    assert google_play.acknowledge_route.call_count == 1
    assert await factory.list_rows(PendingPurchase) == []


@pytest.mark.parametrize("status_code", [400, 503])
async def test_purchase_is_granted_when_acknowledgement_fails(student, google_play, status_code):
    google_play.acknowledge_route.respond(status_code)

    result = await student.verify_receipt(google_play.set_subscription(**UNACKNOWLEDGED))

    assert result == "granted"


@pytest.mark.parametrize("status_code", [400, 503])
async def test_failed_acknowledgement_is_retried(
    student, google_play, clock, run_jobs, status_code
):
    google_play.acknowledge_route.side_effect = [httpx.Response(status_code), httpx.Response(204)]
    await student.post_receipt(google_play.set_subscription(**UNACKNOWLEDGED))
    clock.shift(timedelta(minutes=1))

    await run_jobs()

    assert google_play.acknowledge_route.call_count == 2


async def test_outage_is_retried_with_exponential_backoff(
    student, google_play, clock, run_jobs, factory
):
    await create_subscription(factory, student.user, store_receipt_id="A", next_poll_at=PAST_TIME)
    route = google_play.get_subscription_route("A").respond(503)
    call_counts_by_minute = []

    for _ in range(8):
        await run_jobs()
        call_counts_by_minute.append(route.call_count)
        clock.shift(timedelta(minutes=1))

    assert call_counts_by_minute == [1, 2, 2, 3, 3, 3, 3, 4]
    assert await student.list_states() == ["active"]


async def test_subscription_is_polled_before_a_backlog_of_keys(
    student, google_play, answer_key, run_jobs, factory, store_router
):
    for token in "ABCDEF":
        google_play.set_product(answer_key.product_id, token=token)
        await create_key_purchase(
            factory, student.user, answer_key, store_receipt_id=token, next_poll_at=PAST_TIME
        )
    google_play.set_subscription(token="G")
    await create_subscription(
        factory, student.user, store_receipt_id="G", next_poll_at=CURRENT_TIME
    )

    await run_jobs()

    paths = [call.request.url.path for call in store_router.calls]
    polled_tokens = [path[-1] for path in paths if "/tokens/" in path]
    assert (polled_tokens[0], sorted(polled_tokens[1:])) == ("G", list("ABCDEF"))


async def test_rejection_of_a_stored_receipt_removes_no_paid_access(
    student, google_play, answer_key, clock, run_jobs
):
    await student.post_receipt(google_play.set_subscription())
    await student.post_receipt(google_play.set_product(answer_key.product_id))
    subscription_route = google_play.get_subscription_route().respond(404)
    product_route = google_play.get_product_route().respond(404)
    clock.shift(timedelta(days=1))

    await run_jobs()

    assert (subscription_route.call_count, product_route.call_count) == (2, 2)
    assert await student.list_states() == ["active", "active"]


async def test_subscription_on_hold_recovers(student, google_play, clock, run_jobs):
    await student.post_receipt(google_play.set_subscription("ON_HOLD", PAST_TIME))
    google_play.set_subscription()
    clock.shift(timedelta(days=1))

    await run_jobs()

    assert await student.list_states() == ["active"]


async def test_polling_stops_180_days_after_a_lapse(student, app_store, clock, run_jobs, factory):
    await student.post_receipt(app_store.set_subscription())
    app_store.set_subscription(status=2)
    clock.move_to(FUTURE_TIME + timedelta(days=180))

    await run_jobs()

    assert [row.next_poll_at for row in await factory.list_rows(Entitlement)] == [None]
