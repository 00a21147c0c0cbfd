import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from pastwise.accounts.jobs import purge_rate_limit_counters
from pastwise.core.clock import get_current_time
from pastwise.core.errors import LimitExceededError
from pastwise.core.rate_limits import (
    RateLimit,
    RateLimitCounter,
    enforce_rate_limit,
    refund_rate_limit,
)

RATE_LIMIT = RateLimit("posts", 2, timedelta(minutes=1), error_code="post_limit_reached")


@pytest.fixture
def count_request(session_factory, settings, time_machine):
    """Count one request in its own transaction, and return its error or None."""
    time_machine.move_to(get_current_time(), tick=False)

    async def enforce_limit_in_transaction(subject="amaka", rate_limit=RATE_LIMIT):
        try:
            async with session_factory.begin() as db_session:
                await enforce_rate_limit(db_session, settings, rate_limit, subject)
        except LimitExceededError as error:
            return error
        return None

    return enforce_limit_in_transaction


@pytest.fixture
async def exhausted_limit(count_request):
    for _ in range(RATE_LIMIT.max_count):
        await count_request()


async def test_concurrent_requests_are_allowed_up_to_the_limit(count_request):
    errors = await asyncio.gather(*(count_request() for _ in range(20)))

    assert errors.count(None) == 2


@pytest.mark.usefixtures("exhausted_limit")
async def test_error_has_the_code_and_the_remaining_seconds(count_request, time_machine):
    time_machine.shift(20.5)

    error = await count_request()

    assert (error.code, error.headers) == ("post_limit_reached", {"Retry-After": "40"})


@pytest.mark.usefixtures("exhausted_limit")
async def test_next_window_allows_the_full_count(count_request, time_machine):
    time_machine.shift(RATE_LIMIT.window)

    assert [await count_request() is None for _ in range(3)] == [True, True, False]


@pytest.mark.usefixtures("exhausted_limit")
async def test_subjects_have_separate_counters(count_request):
    assert await count_request(subject="tunde") is None


@pytest.mark.usefixtures("exhausted_limit")
async def test_limits_have_separate_counters(count_request):
    assert await count_request(rate_limit=replace(RATE_LIMIT, name="reports")) is None


@pytest.mark.usefixtures("exhausted_limit")
async def test_refund_allows_one_more_request(count_request, session_factory, settings):
    async with session_factory.begin() as db_session:
        await refund_rate_limit(db_session, settings, RATE_LIMIT, "amaka")

    assert [await count_request() is None for _ in range(2)] == [True, False]


async def test_purge_deletes_only_expired_counters(
    count_request, factory, session_factory, time_machine
):
    await count_request(subject="expired")
    time_machine.shift(RATE_LIMIT.window)
    await count_request(subject="current")

    await purge_rate_limit_counters(session_factory)

    [counter] = await factory.list_rows(RateLimitCounter)
    assert counter.expires_at > get_current_time()
