import pytest

from pastwise.accounts.models import User
from tests.accounts.sign_in import EMAIL, sign_in


async def test_grant_applies_to_an_email_that_has_not_signed_in(client, mailer, run_command):
    await run_command("grant-moderator", f" {EMAIL.upper()} ")

    assert (await sign_in(client, mailer))["user"]["role"] == "moderator"


@pytest.mark.parametrize(
    ("initial_role", "command", "expected_role"),
    [("student", "grant-moderator", "moderator"), ("moderator", "revoke-moderator", "student")],
)
async def test_role_change_applies_to_the_next_request(
    client, factory, run_command, initial_role, command, expected_role
):
    user = await factory.create_user(role=initial_role)
    headers = await factory.create_headers(user)

    await run_command(command, user.email)

    assert (await client.get("/me", headers=headers)).json()["role"] == expected_role


@pytest.mark.parametrize(
    ("command", "email", "expected_message"),
    [("grant-moderator", "amaka", "email is invalid"), ("revoke-moderator", EMAIL, "no account")],
)
async def test_command_fails_without_creating_an_account(
    factory, run_command, command, email, expected_message
):
    result = await run_command(command, email)

    assert result.exit_code == 2
    assert expected_message in result.output
    assert await factory.list_rows(User) == []
