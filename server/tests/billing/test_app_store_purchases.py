from datetime import timedelta

import httpx
import jwt
import pytest

from tests.billing.app_store_mock import BUNDLE_ID, convert_to_milliseconds
from tests.billing.constants import CURRENT_TIME, FUTURE_TIME, PAST_TIME

REVOCATION = {"revocationDate": convert_to_milliseconds(PAST_TIME), "revocationReason": 0}
GRACE_PERIOD = {
    "expiresDate": convert_to_milliseconds(PAST_TIME),
    "renewal_fields": {"gracePeriodExpiresDate": convert_to_milliseconds(FUTURE_TIME)},
}


def build_error_response(error_code):
    return httpx.Response(error_code // 10_000, json={"errorCode": error_code})


async def test_restore_with_a_new_transaction_id_keeps_one_row(student, app_store, answer_key):
    await student.post_receipt(app_store.set_product(answer_key.product_id))
    receipt = app_store.set_product(answer_key.product_id, transactionId="1001")

    assert await student.verify_receipt(receipt) == "granted"
    [item] = await student.list_entitlements()
    assert (item["state"], item["expiresAt"]) == ("active", None)


async def test_subscription_without_auto_renewal_is_active_until_expires_date(student, app_store):
    receipt = app_store.set_subscription(
        renewal_fields={"autoRenewStatus": 0}, expiresDate=1893456000000
    )

    await student.post_receipt(receipt)

    [item] = await student.list_entitlements()
    assert (item["state"], item["expiresAt"]) == ("active", "2030-01-01T00:00:00Z")
    assert item["isAutoRenewing"] is False


async def test_subscription_is_active_until_its_grace_period_ends(student, app_store):
    await student.post_receipt(app_store.set_subscription(status=4, **GRACE_PERIOD))

    [item] = await student.list_entitlements()
    assert (item["state"], item["expiresAt"]) == ("active", "2027-01-31T00:00:00Z")


@pytest.mark.parametrize("status", [2, 3])
async def test_subscription_expires_after_its_grace_period(student, app_store, clock, status):
    await student.post_receipt(app_store.set_subscription(status=4, **GRACE_PERIOD))
    app_store.set_subscription(status, **GRACE_PERIOD)

    clock.move_to(FUTURE_TIME)

    assert await student.list_states() == ["expired"]


async def test_revoked_subscription_is_refunded(student, app_store):
    assert await student.verify_receipt(app_store.set_subscription(status=5)) == "not_granted"
    assert await student.list_states() == ["refunded"]


async def test_refunded_subscription_stays_refunded_when_it_expires(student, app_store):
    await student.post_receipt(app_store.set_subscription(status=5))

    await student.post_receipt(app_store.set_subscription(status=2))

    assert await student.list_states() == ["refunded"]


async def test_receipt_signed_before_a_refund_grants_nothing(student, app_store, answer_key):
    receipt = app_store.set_product(answer_key.product_id)
    app_store.set_product(answer_key.product_id, **REVOCATION)

    assert await student.verify_receipt(receipt) == "not_granted"
    assert await student.list_states() == ["refunded"]


@pytest.mark.parametrize(
    ("initial_fields", "later_fields", "expected_state"),
    [({}, REVOCATION, "refunded"), (REVOCATION, {}, "active")],
)
async def test_daily_poll_applies_a_refund_or_its_reversal(
    student, app_store, answer_key, clock, run_jobs, initial_fields, later_fields, expected_state
):
    await student.post_receipt(app_store.set_product(answer_key.product_id, **initial_fields))
    app_store.set_product(answer_key.product_id, **later_fields)
    clock.shift(timedelta(days=1))

    await run_jobs()

    assert await student.list_states() == [expected_state]


@pytest.mark.parametrize("original_id", ["1000", "1001"])
async def test_repurchase_after_a_refund_stays_active(
    student, app_store, answer_key, clock, run_jobs, original_id
):
    await student.post_receipt(app_store.set_product(answer_key.product_id, **REVOCATION))
    await student.post_receipt(
        app_store.set_product(
            answer_key.product_id, transactionId="1001", originalTransactionId=original_id
        )
    )
    clock.shift(timedelta(days=1))

    await run_jobs()

    assert "active" in await student.list_states()


async def test_consumable_is_rejected(student, app_store, answer_key):
    receipt = app_store.set_product(answer_key.product_id, type="Consumable")

    assert await student.verify_receipt(receipt) == (422, "unknown_product")


async def test_lookup_sends_a_signed_api_token(student, app_store, store_router, app_store_api_key):
    await student.post_receipt(app_store.set_subscription())

    api_token = jwt.decode_complete(
        store_router.calls.last.request.headers["Authorization"].removeprefix("Bearer "),
        app_store_api_key.public_key(),
        ["ES256"],
        audience="appstoreconnect-v1",
    )
    claims = api_token["payload"]
    assert api_token["header"] == {"alg": "ES256", "typ": "JWT", "kid": "apple-key-id"}
    assert (claims["iss"], claims["bid"]) == ("apple-issuer-id", BUNDLE_ID)
    assert claims["exp"] - claims["iat"] == 300


@pytest.mark.parametrize("error_code", [4000006, 4000008, 4040001, 4040005, 4040010])
async def test_unknown_transaction_is_rejected(student, app_store, error_code):
    receipt = app_store.set_subscription()
    app_store.get_route("subscriptions/2000").mock(build_error_response(error_code))

    assert await student.verify_receipt(receipt) == (422, "invalid_receipt")
    assert await student.list_states() == []


@pytest.mark.parametrize(
    "failure",
    [
        *map(build_error_response, [4040002, 4040004, 4040006, 4290000, 5000000, 5000001]),
        *map(build_error_response, [4000000, 4000002, 4040003]),
        httpx.Response(401),
        httpx.Response(404, text="Not Found"),
        httpx.ReadTimeout,
    ],
)
async def test_outage_or_server_fault_leaves_the_entitlement_unchanged(student, app_store, failure):
    receipt = app_store.set_subscription()
    expected_items = (await student.post_receipt(receipt)).json()["items"]
    app_store.get_route("subscriptions/2000").side_effect = [failure]

    assert await student.verify_receipt(receipt) == (503, "store_unavailable")
    assert await student.list_entitlements() == expected_items


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_result"), [(9, (503, "store_unavailable")), (10, "granted")]
)
async def test_retry_after_is_an_absolute_time_in_milliseconds(
    student, app_store, clock, elapsed_minutes, expected_result
):
    receipt = app_store.set_subscription()
    retry_time = convert_to_milliseconds(CURRENT_TIME + timedelta(minutes=10))
    app_store.get_route("subscriptions/2000").respond(429, headers={"Retry-After": str(retry_time)})
    await student.post_receipt(receipt)

    clock.shift(timedelta(minutes=elapsed_minutes))

    assert await student.verify_receipt(app_store.set_subscription()) == expected_result
