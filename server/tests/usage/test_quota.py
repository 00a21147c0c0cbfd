import uuid
from datetime import UTC, datetime, timedelta

import pytest

from pastwise.core.clock import get_current_time
from tests.billing.entitlement_factory import create_subscription
from tests.responses import get_error

LAST_MINUTE_OF_DAY = datetime(2027, 3, 1, 22, 59, tzinfo=UTC)


@pytest.fixture
def consume_quota(factory, request_grant):
    async def request_distinct_grants(headers, grant_count, action="open"):
        for _ in range(grant_count):
            response = await request_grant(headers, await factory.create_material(), action)
            response.raise_for_status()

    return request_distinct_grants


@pytest.fixture
def get_remaining_counts(client):
    async def fetch_remaining_counts(headers):
        usage = (await client.get("/usage", headers=headers)).json()
        return usage["remainingOpens"], usage["remainingDownloads"]

    return fetch_remaining_counts


async def test_open_returns_the_remaining_counts_and_the_reset_time(
    request_grant, guest_headers, material, frozen_clock
):
    frozen_clock.move_to(LAST_MINUTE_OF_DAY)

    response = await request_grant(guest_headers, material)

    assert response.json() == {
        "remainingOpens": 14,
        "remainingDownloads": 5,
        "resetsAt": "2027-03-01T23:00:00Z",
        "openLimit": 15,
        "downloadLimit": 5,
    }


@pytest.mark.parametrize(("action", "limit"), [("open", 15), ("download", 5)])
async def test_request_over_the_limit_returns_429(
    request_grant, consume_quota, guest_headers, material, action, limit
):
    await consume_quota(guest_headers, limit, action)

    response = await request_grant(guest_headers, material, action)

    assert get_error(response) == (429, f"{action}_limit_reached")


@pytest.mark.parametrize(("action", "limit"), [("open", 15), ("download", 5)])
async def test_repeated_request_is_granted_at_the_limit(
    request_grant, consume_quota, guest_headers, material, action, limit
):
    await request_grant(guest_headers, material, action)
    await consume_quota(guest_headers, limit - 1, action)

    assert (await request_grant(guest_headers, material, action)).status_code == 200


async def test_download_does_not_count_as_an_open(
    consume_quota, get_remaining_counts, guest_headers
):
    await consume_quota(guest_headers, 1, "download")

    assert await get_remaining_counts(guest_headers) == (15, 4)


@pytest.mark.parametrize(("elapsed_seconds", "expected_opens"), [(59, 14), (60, 15)])
async def test_quota_resets_at_2300_utc(
    consume_quota,
    get_remaining_counts,
    guest_headers,
    frozen_clock,
    elapsed_seconds,
    expected_opens,
):
    frozen_clock.move_to(LAST_MINUTE_OF_DAY)
    await consume_quota(guest_headers, 1)

    frozen_clock.shift(elapsed_seconds)

    assert await get_remaining_counts(guest_headers) == (expected_opens, 5)


async def test_same_material_counts_again_the_next_day(
    request_grant, get_remaining_counts, guest_headers, material, frozen_clock
):
    await request_grant(guest_headers, material)
    frozen_clock.shift(timedelta(days=1))

    await request_grant(guest_headers, material)

    assert await get_remaining_counts(guest_headers) == (14, 5)


async def test_guests_have_separate_quotas(
    factory, consume_quota, get_remaining_counts, guest_headers
):
    await consume_quota(guest_headers, 1)

    assert await get_remaining_counts(await factory.create_headers()) == (15, 5)


async def test_signing_in_keeps_the_count(
    consume_quota, get_remaining_counts, guest_headers, user_headers
):
    await consume_quota(guest_headers, 2)

    assert await get_remaining_counts(user_headers) == (13, 5)


async def test_material_counts_once_across_sign_in(
    request_grant, get_remaining_counts, guest_headers, user_headers, material
):
    await request_grant(guest_headers, material)

    await request_grant(user_headers, material)

    assert await get_remaining_counts(user_headers) == (14, 5)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
async def test_installation_keeps_the_count_after_the_session_ends(
    client, consume_quota, get_remaining_counts, guest_headers, user_headers, method, path
):
    await consume_quota(user_headers, 2)

    (await client.request(method, path, headers=user_headers)).raise_for_status()

    assert await get_remaining_counts(guest_headers) == (13, 5)


async def test_second_account_shares_the_count_of_the_installation(
    factory, consume_quota, get_remaining_counts, guest_headers, user_headers
):
    await consume_quota(user_headers, 2)
    second_user_headers = await factory.create_headers(await factory.create_user()) | guest_headers

    assert await get_remaining_counts(second_user_headers) == (13, 5)


async def test_counts_of_the_account_and_the_installation_are_combined(
    factory, consume_quota, get_remaining_counts, user, guest_headers, user_headers
):
    await consume_quota(await factory.create_headers(user), 3, "download")
    await consume_quota(guest_headers, 3, "download")

    assert await get_remaining_counts(user_headers) == (15, 0)


async def test_recreated_account_keeps_the_count_on_another_installation(
    client, factory, consume_quota, get_remaining_counts, user
):
    for _ in range(2):
        headers = await factory.create_headers(user)
        await consume_quota(headers, 2)
        await client.delete("/me", headers=headers)
        user = await factory.create_user(email=user.email)

    assert await get_remaining_counts(await factory.create_headers(user)) == (11, 5)


async def test_account_is_counted_without_an_installation_id(
    consume_quota, get_remaining_counts, user_headers
):
    await consume_quota({"Authorization": user_headers["Authorization"]}, 1)

    assert await get_remaining_counts(user_headers) == (14, 5)


@pytest.mark.parametrize(
    ("headers", "expected_code"),
    [({}, "installation_id_required"), ({"X-Installation-Id": "abc"}, "invalid_request")],
)
async def test_guest_needs_a_valid_installation_id(request_grant, material, headers, expected_code):
    assert get_error(await request_grant(headers, material)) == (422, expected_code)


async def test_subscriber_has_no_limits(
    factory, consume_quota, get_remaining_counts, user, user_headers
):
    await create_subscription(factory, user)

    await consume_quota(user_headers, 16)
    await consume_quota(user_headers, 6, "download")

    assert await get_remaining_counts(user_headers) == (None, None)


async def test_lapsed_subscriber_has_limits(factory, get_remaining_counts, user, user_headers):
    await create_subscription(factory, user, expires_at=get_current_time())

    assert await get_remaining_counts(user_headers) == (15, 5)


@pytest.mark.parametrize("status", ["pending", "rejected"])
@pytest.mark.parametrize("viewer_kind", ["author", "moderator"])
async def test_unapproved_material_costs_nothing(
    factory, request_grant, get_remaining_counts, user, status, viewer_kind
):
    material = await factory.create_material(author=user, status=status)
    viewer = user if viewer_kind == "author" else await factory.create_moderator()
    headers = await factory.create_headers(viewer)

    response = await request_grant(headers, material)

    assert response.status_code == 200
    assert await get_remaining_counts(headers) == (15, 5)


async def test_pending_material_of_another_author_returns_404(factory, request_grant, user_headers):
    material = await factory.create_material(author=await factory.create_user(), status="pending")

    assert get_error(await request_grant(user_headers, material)) == (404, "material_not_found")


async def test_unknown_material_returns_404(client, guest_headers):
    body = {"materialId": str(uuid.uuid4())}

    response = await client.post("/usage/open", headers=guest_headers, json=body)

    assert get_error(response) == (404, "material_not_found")
