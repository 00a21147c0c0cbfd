from datetime import timedelta

import jwt
import pytest

from pastwise.accounts.jobs import purge_expired_credentials
from pastwise.accounts.models import EmailCode, SessionToken
from pastwise.core.clock import get_current_time
from tests.accounts.sign_in import request_code
from tests.responses import get_error


@pytest.fixture
async def headers(factory, frozen_clock):
    return await factory.create_headers(await factory.create_user())


async def test_missing_token_returns_401(client):
    assert get_error(await client.get("/me")) == (401, "sign_in_required")


async def test_token_signed_with_another_key_returns_401(client, factory, headers):
    [session_token] = await factory.list_rows(SessionToken)
    token = jwt.encode({"jti": str(session_token.id)}, "another-key" * 4)

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "invalid_token")


async def test_token_expires_after_ninety_idle_days(client, headers, frozen_clock):
    frozen_clock.shift(timedelta(days=90))

    assert get_error(await client.get("/me", headers=headers)) == (401, "invalid_token")


@pytest.mark.parametrize("display_name", ["Amaka Obi", ""], ids=["accepted", "rejected"])
async def test_any_request_extends_the_token(client, headers, frozen_clock, display_name):
    frozen_clock.shift(timedelta(days=89))
    await client.patch("/me", headers=headers, json={"displayName": display_name})
    frozen_clock.shift(timedelta(days=89))

    assert (await client.get("/me", headers=headers)).status_code == 200


async def test_recent_last_use_is_not_rewritten(client, factory, headers, frozen_clock):
    issue_time = get_current_time()
    frozen_clock.shift(timedelta(minutes=9))

    await client.get("/me", headers=headers)

    assert (await factory.find_row(SessionToken)).last_used_at == issue_time


async def test_sign_out_revokes_only_its_own_token(client, factory):
    user = await factory.create_user()
    headers, other_headers = await factory.create_headers(user), await factory.create_headers(user)

    response = await client.post("/auth/sign-out", headers=headers)

    assert response.status_code == 204
    assert (await client.get("/me", headers=headers)).status_code == 401
    assert (await client.get("/me", headers=other_headers)).status_code == 200


async def test_purge_deletes_only_expired_tokens(factory, session_factory, headers, frozen_clock):
    frozen_clock.shift(timedelta(days=1))
    active_user = await factory.create_user()
    await factory.create_headers(active_user)
    frozen_clock.shift(timedelta(days=89))

    await purge_expired_credentials(session_factory)

    assert [token.user_id for token in await factory.list_rows(SessionToken)] == [active_user.id]


async def test_purge_deletes_only_expired_codes(client, factory, session_factory, frozen_clock):
    await request_code(client, "expired@example.com")
    frozen_clock.shift(timedelta(minutes=10))
    await request_code(client, "current@example.com")

    await purge_expired_credentials(session_factory)

    [email_code] = await factory.list_rows(EmailCode)
    assert email_code.expires_at > get_current_time()
