import asyncio
from collections import Counter
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest

from pastwise.accounts import email_codes
from tests.accounts.sign_in import (
    EMAIL,
    build_incorrect_code,
    receive_code,
    request_code,
    sign_in,
    verify_code,
)
from tests.privacy.table_scan import find_tables_containing
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("frozen_clock")


async def test_first_sign_in_creates_a_student_without_name_or_accepted_terms(client, mailer):
    user = (await sign_in(client, mailer))["user"]

    expected = {"email": EMAIL, "role": "student", "displayName": None, "hasAcceptedTerms": False}
    assert user.items() >= expected.items()


async def test_token_authenticates_the_existing_account(client, mailer, factory):
    user = await factory.create_user(email=EMAIL)
    token = (await sign_in(client, mailer))["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(user.id)


async def test_email_case_and_spaces_are_ignored(client, mailer):
    code = await receive_code(client, mailer, " Amaka@Example.COM ")

    response = await verify_code(client, code, "AMAKA @example. com\u200b")

    assert response.json()["user"]["email"] == EMAIL


async def test_pasted_code_may_contain_spaces(client, mailer):
    code = await receive_code(client, mailer)

    assert (await verify_code(client, f" {code[:3]} {code[3:]}\n")).status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "",
        "amaka",
        "amaka@example",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com,b@example.com",
        "=?utf-8?q?b?=@example.com",
        "adéṣínà@example.com",
        "a" * 300 + "@example.com",
    ],
)
async def test_invalid_email_is_rejected(client, email):
    assert get_error(await request_code(client, email)) == (422, "invalid_email")


async def test_responses_do_not_reveal_whether_an_account_exists(client, factory):
    await factory.create_user(email=EMAIL)

    async def collect_responses(email):
        responses = [
            await verify_code(client, "", email),
            await request_code(client, email),
            await verify_code(client, "", email),
        ]
        return [(response.status_code, response.text) for response in responses]

    assert await collect_responses(EMAIL) == await collect_responses("unknown@example.com")


async def test_code_and_unverified_email_are_not_stored_in_plaintext(client, mailer, db_session):
    code = await receive_code(client, mailer)

    assert await find_tables_containing(db_session, code, EMAIL, "127.0.0.1") == set()


async def test_incorrect_code_is_rejected(client, mailer):
    code = await receive_code(client, mailer)

    assert get_error(await verify_code(client, build_incorrect_code(code))) == (422, "invalid_code")


async def test_code_does_not_sign_in_another_email(client, mailer):
    await request_code(client, "tunde@example.com")
    code = await receive_code(client, mailer)

    response = await verify_code(client, code, "tunde@example.com")

    assert get_error(response) == (422, "invalid_code")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 422)])
async def test_code_expires_after_ten_minutes(
    client, mailer, frozen_clock, elapsed_seconds, expected_status
):
    code = await receive_code(client, mailer)
    frozen_clock.shift(elapsed_seconds)

    assert (await verify_code(client, code)).status_code == expected_status


async def test_code_works_once_under_concurrency(client, mailer):
    code = await receive_code(client, mailer)

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 7}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(client, mailer, failure_count, expected_status):
    code = await receive_code(client, mailer)
    for _ in range(failure_count):
        await verify_code(client, build_incorrect_code(code))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_only_five_concurrent_attempts_are_compared(client, mailer):
    incorrect_code = build_incorrect_code(await receive_code(client, mailer))

    responses = await asyncio.gather(*(verify_code(client, incorrect_code) for _ in range(30)))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"invalid_code": 5, "too_many_attempts": 25}


async def test_new_code_replaces_the_previous_code(client, mailer, frozen_clock):
    previous_code = await receive_code(client, mailer)
    frozen_clock.shift(60)
    await receive_code(client, mailer)

    assert get_error(await verify_code(client, previous_code)) == (422, "invalid_code")


async def test_new_code_resets_the_attempt_count(client, mailer, frozen_clock):
    incorrect_code = build_incorrect_code(await receive_code(client, mailer))
    for _ in range(5):
        await verify_code(client, incorrect_code)
    frozen_clock.shift(60)

    response = await verify_code(client, await receive_code(client, mailer))

    assert response.status_code == 200


async def test_code_response_states_the_resend_interval(client):
    assert (await request_code(client)).json() == {"resendAfterSeconds": 60}


async def test_early_resend_returns_the_remaining_seconds(client, frozen_clock):
    await request_code(client)
    frozen_clock.shift(18)

    response = await request_code(client, EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "42"


async def test_concurrent_code_requests_send_one_email(client, mailer):
    await asyncio.gather(*(request_code(client) for _ in range(12)))

    assert len(mailer.sent_emails) == 1


@pytest.mark.parametrize(("interval_minutes", "expected_count"), [(1, 5), (30, 20)])
async def test_one_address_receives_five_codes_an_hour_and_twenty_a_day(
    client, mailer, frozen_clock, interval_minutes, expected_count
):
    for _ in range(22):
        await request_code(client)
        frozen_clock.shift(timedelta(minutes=interval_minutes))

    assert len(mailer.sent_emails) == expected_count


async def test_sixty_students_can_share_one_ip_address(client):
    responses = await asyncio.gather(
        *(request_code(client, f"student{index}@example.com") for index in range(60))
    )

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(("client_ip", "expected_status"), [("127.0.0.1", 429), ("192.0.2.7", 200)])
async def test_ip_limit_applies_to_each_ip_address(
    app, client, monkeypatch, client_ip, expected_status
):
    ip_rate_limit = replace(email_codes.IP_RATE_LIMIT, max_count=1)
    monkeypatch.setattr(email_codes, "IP_RATE_LIMIT", ip_rate_limit)
    await request_code(client, "tunde@example.com")

    transport = httpx.ASGITransport(app, client=(client_ip, 50000))
    async with httpx.AsyncClient(transport=transport, base_url=client.base_url) as second_client:
        response = await request_code(second_client)

    assert response.status_code == expected_status
