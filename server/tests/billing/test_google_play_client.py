from datetime import timedelta

import httpx
import jwt
import pytest
from structlog.testing import capture_logs

from tests.billing.google_play_mock import SERVICE_ACCOUNT_KEY

STORE_UNAVAILABLE = (503, "store_unavailable")


def build_error_response(status_code, reason):
    return httpx.Response(status_code, json={"error": {"errors": [{"reason": reason}]}})


async def test_token_exchange_sends_a_signed_assertion(student, google_play):
    await student.post_receipt(google_play.set_subscription())

    form = httpx.QueryParams(google_play.token_route.calls.last.request.content.decode())
    assertion = jwt.decode_complete(
        form["assertion"], SERVICE_ACCOUNT_KEY.public_key(), ["RS256"], {"verify_aud": False}
    )
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert assertion["header"] == {"alg": "RS256", "typ": "JWT", "kid": "google-key-id"}
    assert assertion["payload"] == {
        "iss": "billing@example.iam.gserviceaccount.com",
        "scope": "https://www.googleapis.com/auth/androidpublisher",
        "aud": "https://oauth2.googleapis.com/token",
        "iat": 1798761600,
        "exp": 1798761600 + 3600,
    }


async def test_lookup_sends_the_access_token(student, google_play, store_router):
    await student.post_receipt(google_play.set_subscription())

    assert store_router.calls.last.request.headers["Authorization"] == "Bearer access-token"


async def test_purchase_token_is_percent_encoded(student, google_play, store_router):
    receipt = google_play.set_subscription() | {"token": "../a?b#c"}
    route = store_router.get(host="androidpublisher.googleapis.com").respond(400)

    await student.post_receipt(receipt)

    assert route.calls.last.request.url.raw_path.endswith(b"/tokens/..%2Fa%3Fb%23c")


@pytest.mark.parametrize(("elapsed_minutes", "expected_exchange_count"), [(50, 1), (58, 2)])
async def test_access_token_is_cached_until_shortly_before_expiry(
    student, google_play, clock, elapsed_minutes, expected_exchange_count
):
    receipt = google_play.set_subscription()
    await student.post_receipt(receipt)
    clock.shift(timedelta(minutes=elapsed_minutes))

    await student.post_receipt(receipt)

    assert google_play.token_route.call_count == expected_exchange_count


async def test_rejected_access_token_is_refreshed(student, google_play, store_router):
    store_router.get(headers={"Authorization": "Bearer revoked"}).respond(401)
    google_play.token_route.side_effect = [
        httpx.Response(200, json={"access_token": access_token, "expires_in": 3599})
        for access_token in ("revoked", "valid")
    ]

    assert await student.verify_receipt(google_play.set_subscription()) == "granted"


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_exchange_count", "expected_log_level"),
    [
        (401, "permissionDenied", 2, "error"),
        (403, "userInsufficientPermission", 2, "error"),
        (403, "rateLimitExceeded", 1, "warning"),
        (403, "userRateLimitExceeded", 1, "warning"),
    ],
)
async def test_only_a_permission_failure_refreshes_the_token_and_alerts(
    student, google_play, status_code, reason, expected_exchange_count, expected_log_level
):
    receipt = google_play.set_subscription()
    google_play.get_subscription_route().mock(build_error_response(status_code, reason))

    with capture_logs() as logs:
        result = await student.verify_receipt(receipt)

    assert result == STORE_UNAVAILABLE
    assert google_play.token_route.call_count == expected_exchange_count
    assert logs[0]["log_level"] == expected_log_level


@pytest.mark.parametrize("status_code", [400, 404])
async def test_unknown_token_is_rejected(student, google_play, status_code):
    receipt = google_play.set_subscription()
    google_play.get_subscription_route().respond(status_code)

    assert await student.verify_receipt(receipt) == (422, "invalid_receipt")
    assert await student.list_states() == []


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(409),
        httpx.Response(429),
        httpx.Response(503),
        httpx.Response(200, html="<p>Maintenance</p>"),
        httpx.ReadTimeout,
        httpx.ConnectError,
    ],
)
async def test_outage_leaves_the_entitlement_unchanged(student, google_play, failure):
    receipt = google_play.set_subscription()
    expected_items = (await student.post_receipt(receipt)).json()["items"]
    google_play.get_subscription_route().side_effect = [failure]

    assert await student.verify_receipt(receipt) == STORE_UNAVAILABLE
    assert await student.list_entitlements() == expected_items


@pytest.mark.parametrize("state", ["UNSPECIFIED", "INTRODUCED_LATER"])
async def test_undefined_state_leaves_the_entitlement_unchanged(student, google_play, state):
    await student.post_receipt(google_play.set_subscription())

    assert await student.verify_receipt(google_play.set_subscription(state)) == STORE_UNAVAILABLE
    assert await student.list_states() == ["active"]


@pytest.mark.parametrize(("status_code", "expected_log_level"), [(400, "error"), (503, "warning")])
async def test_failed_token_exchange_never_rejects_the_receipt(
    student, google_play, status_code, expected_log_level
):
    google_play.token_route.respond(status_code, json={"error": "invalid_grant"})

    with capture_logs() as logs:
        result = await student.verify_receipt(google_play.set_subscription())

    assert result == STORE_UNAVAILABLE
    assert logs[0]["log_level"] == expected_log_level


async def test_logs_omit_purchase_tokens(student, google_play):
    receipt = google_play.set_subscription(
        token="secret-a", linkedPurchaseToken="secret-b", lineItems=[]
    )

    with capture_logs() as logs:
        await student.post_receipt(receipt)

    assert logs[0]["event"] == "store_integration_error"
    assert "secret" not in str(logs)
