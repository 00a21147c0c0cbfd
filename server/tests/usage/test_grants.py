import uuid
from datetime import UTC, datetime, timedelta

import pytest

from pastwise.usage.jobs import create_jobs, purge_usage_grants
from pastwise.usage.models import TrendingScore, UsageGrant
from pastwise.usage.service import has_file_grant


@pytest.fixture
def installation_id(guest_headers):
    return uuid.UUID(guest_headers["X-Installation-Id"])


@pytest.mark.parametrize("action", ["open", "download"])
async def test_grant_covers_the_installation_and_the_account(
    db_session, request_grant, material, user, user_headers, installation_id, action
):
    await request_grant(user_headers, material, action)

    assert await has_file_grant(db_session, material.id, None, installation_id)
    assert await has_file_grant(db_session, material.id, user, uuid.uuid4())


async def test_grant_does_not_cover_other_callers(
    db_session, request_grant, material, user, guest_headers
):
    await request_grant(guest_headers, material)

    assert not await has_file_grant(db_session, material.id, user, uuid.uuid4())
    assert not await has_file_grant(db_session, material.id, None, None)


async def test_grant_does_not_cover_other_materials(
    db_session, factory, request_grant, material, guest_headers, installation_id
):
    await request_grant(guest_headers, await factory.create_material())

    assert not await has_file_grant(db_session, material.id, None, installation_id)


@pytest.mark.parametrize(
    ("grant_time", "elapsed_time", "is_grant_expected"),
    [
        (datetime(2027, 3, 1, 6, 0, tzinfo=UTC), timedelta(hours=16, minutes=59), True),
        (datetime(2027, 3, 1, 6, 0, tzinfo=UTC), timedelta(hours=17), False),
        (datetime(2027, 3, 1, 22, 59, tzinfo=UTC), timedelta(hours=2), True),
        (datetime(2027, 3, 1, 22, 59, tzinfo=UTC), timedelta(hours=2, seconds=1), False),
    ],
)
async def test_grant_lasts_until_midnight_and_for_at_least_two_hours(
    db_session,
    request_grant,
    material,
    guest_headers,
    installation_id,
    frozen_clock,
    grant_time,
    elapsed_time,
    is_grant_expected,
):
    frozen_clock.move_to(grant_time)
    await request_grant(guest_headers, material, "download")

    frozen_clock.shift(elapsed_time)

    assert await has_file_grant(db_session, material.id, None, installation_id) is is_grant_expected


async def test_repeated_request_restarts_the_grace_period(
    db_session, request_grant, material, guest_headers, installation_id, frozen_clock
):
    for hour in (6, 22):
        frozen_clock.move_to(datetime(2027, 3, 1, hour, 59, tzinfo=UTC))
        await request_grant(guest_headers, material, "download")

    frozen_clock.shift(timedelta(hours=1))

    assert await has_file_grant(db_session, material.id, None, installation_id)


async def test_repeated_requests_store_one_row(factory, request_grant, material, guest_headers):
    for _ in range(3):
        await request_grant(guest_headers, material)

    assert len(await factory.list_rows(UsageGrant)) == 1


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(90, 1), (91, 0)])
async def test_jobs_delete_grants_after_ninety_days(
    factory,
    session_factory,
    request_grant,
    material,
    guest_headers,
    frozen_clock,
    elapsed_days,
    expected_count,
):
    await request_grant(guest_headers, material)
    frozen_clock.shift(timedelta(days=elapsed_days))

    for job in create_jobs():
        await job.run(session_factory)

    assert len(await factory.list_rows(UsageGrant)) == expected_count
    assert await factory.list_rows(TrendingScore) == []


async def test_deletion_anonymizes_the_grants_of_earlier_days(
    client, factory, request_grant, material, user_headers, frozen_clock
):
    await request_grant(user_headers, material)
    frozen_clock.shift(timedelta(days=1))

    await client.delete("/me", headers=user_headers)

    [grant] = await factory.list_rows(UsageGrant)
    assert (grant.user_id, grant.installation_id, grant.deleted_email_hash) == (None, None, None)


async def test_job_anonymizes_the_grants_of_the_deletion_day_after_midnight(
    client, factory, session_factory, request_grant, material, user_headers, frozen_clock
):
    await request_grant(user_headers, material)
    await client.delete("/me", headers=user_headers)
    frozen_clock.shift(timedelta(days=1))

    await purge_usage_grants(session_factory)

    [grant] = await factory.list_rows(UsageGrant)
    assert (grant.user_id, grant.installation_id, grant.deleted_email_hash) == (None, None, None)
