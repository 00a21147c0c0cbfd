from unittest.mock import AsyncMock

import pytest

from pastwise.accounts.mailer import MailDeliveryError
from pastwise.accounts.models import User
from tests.accounts.sign_in import build_incorrect_code, get_latest_code, receive_code


async def submit_email(client, email):
    return await client.post("/delete-account", data={"email": email})


async def submit_code(client, email, code):
    return await client.post("/delete-account/confirm", data={"email": email, "code": code})


@pytest.fixture
async def deletion_code(client, mailer, user):
    await submit_email(client, f" {user.email.upper()} ")
    return get_latest_code(mailer)


async def test_page_warns_that_the_store_keeps_billing(client):
    assert "The store keeps billing you" in (await client.get("/delete-account")).text


async def test_emailed_code_deletes_the_account(client, factory, user, deletion_code):
    response = await submit_code(client, user.email, deletion_code)

    assert "Your account is deleted" in response.text
    assert await factory.list_rows(User) == []


async def test_sign_in_code_does_not_delete_the_account(client, mailer, factory, user):
    response = await submit_code(client, user.email, await receive_code(client, mailer, user.email))

    assert response.status_code == 422
    assert await factory.find_row(User, id=user.id) is not None


async def test_code_allows_five_attempts(client, factory, user, deletion_code):
    for _ in range(5):
        await submit_code(client, user.email, build_incorrect_code(deletion_code))

    response = await submit_code(client, user.email, deletion_code)

    assert "too many wrong tries" in response.text
    assert await factory.find_row(User, id=user.id) is not None


async def test_code_form_does_not_reveal_whether_an_account_exists(client, user):
    known_page, unknown_page = [
        (await submit_email(client, email)).text.replace(email, "")
        for email in (user.email, "unknown@example.com")
    ]

    assert known_page == unknown_page


async def test_verified_email_without_an_account_is_reported(client, mailer):
    await submit_email(client, "unknown@example.com")

    response = await submit_code(client, "unknown@example.com", get_latest_code(mailer))

    assert "No account found" in response.text


async def test_invalid_email_is_kept_as_escaped_text(client):
    response = await submit_email(client, '"><script>')

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text


@pytest.mark.usefixtures("deletion_code")
async def test_early_resend_still_offers_the_code_form(client, user):
    response = await submit_email(client, user.email)

    assert response.status_code == 429
    assert 'action="/delete-account/confirm"' in response.text


async def test_failed_delivery_shows_the_email_form_again(client, mailer, user):
    mailer.send_email = AsyncMock(side_effect=MailDeliveryError("email_unavailable", "timeout"))

    response = await submit_email(client, user.email)

    assert response.status_code == 503
    assert "Email me a code" in response.text
