import asyncio

import httpx
import pytest
from pydantic import SecretStr

from dev.api_process import start_api_process
from pastwise.accounts.mailer import MailDeliveryError, SmtpMailer
from tests.accounts.sign_in import EMAIL, extract_code, request_code, verify_code
from tests.accounts.smtp_server import SmtpServer, create_tls_context
from tests.responses import get_error


@pytest.fixture
async def smtp_server():
    async with SmtpServer().accept_connections() as smtp_server:
        yield smtp_server


@pytest.fixture
def certificate_path(tmp_path):
    return tmp_path / "smtp.pem"


@pytest.fixture(params=["starttls", "tls"])
async def encrypted_smtp_server(request, certificate_path):
    smtp_server = SmtpServer(request.param, create_tls_context(certificate_path))
    async with smtp_server.accept_connections():
        yield smtp_server


@pytest.fixture
def mailer(settings, smtp_server):
    return SmtpMailer(smtp_server.apply_to_settings(settings))


async def test_code_sent_over_smtp_signs_in(client, smtp_server):
    await request_code(client)
    [message] = smtp_server.messages

    response = await verify_code(client, extract_code(message.get_content()))

    assert response.json()["user"]["email"] == EMAIL


async def test_message_has_the_headers_that_mail_providers_require(client, settings, smtp_server):
    await request_code(client)

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == (settings.mail_from, EMAIL)
    assert message["Message-ID"].endswith("@pastwise.example>")
    assert "Date" in message


async def test_rejected_recipient_returns_503(client, smtp_server):
    smtp_server.rejects_recipients = True

    assert get_error(await request_code(client)) == (503, "email_unavailable")


async def test_unresponsive_server_returns_503(client, mailer, smtp_server):
    smtp_server.is_unresponsive = True
    mailer.timeout_seconds = 0.05

    assert get_error(await request_code(client)) == (503, "email_unavailable")


async def test_no_database_connection_is_held_during_delivery(client, db_session, smtp_server):
    smtp_server.is_unresponsive = True
    pending_request = asyncio.create_task(request_code(client))
    smtp_connection = await smtp_server.connections.get()

    connection_count = db_session.bind.pool.checkedout()
    smtp_connection.close()
    await pending_request

    assert connection_count == 0


async def test_failed_deliveries_do_not_delay_a_retry(client, smtp_server):
    smtp_server.rejects_recipients = True
    for _ in range(6):
        await request_code(client)
    smtp_server.rejects_recipients = False

    assert (await request_code(client)).status_code == 200


async def test_failed_delivery_keeps_the_previous_code_valid(client, smtp_server, frozen_clock):
    await request_code(client)
    frozen_clock.shift(60)
    smtp_server.rejects_recipients = True
    await request_code(client)

    response = await verify_code(client, extract_code(smtp_server.messages[0].get_content()))

    assert response.status_code == 200


async def test_mailer_authenticates_over_an_encrypted_connection(
    settings, encrypted_smtp_server, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    settings = encrypted_smtp_server.apply_to_settings(settings)
    settings.smtp_username, settings.smtp_password = "pastwise", SecretStr("secret")

    await SmtpMailer(settings).send_email(EMAIL, "Subject", "Body")

    assert encrypted_smtp_server.credentials == [("pastwise", "secret")]
    assert len(encrypted_smtp_server.messages) == 1


async def test_mailer_rejects_an_untrusted_certificate(settings, encrypted_smtp_server):
    mailer = SmtpMailer(encrypted_smtp_server.apply_to_settings(settings))

    with pytest.raises(MailDeliveryError):
        await mailer.send_email(EMAIL, "Subject", "Body")


async def test_starttls_never_falls_back_to_plaintext(mailer):
    mailer.settings.smtp_security = "starttls"

    with pytest.raises(MailDeliveryError):
        await mailer.send_email(EMAIL, "Subject", "Body")


@pytest.mark.usefixtures("session_factory")
async def test_release_server_logs_no_email_code_or_token(settings, smtp_server):
    with start_api_process(smtp_server.apply_to_settings(settings)) as api:
        async with httpx.AsyncClient(base_url=api.base_url, timeout=60, trust_env=False) as client:
            smtp_server.rejects_recipients = True
            await request_code(client)
            smtp_server.rejects_recipients = False
            await request_code(client)
            code = extract_code(smtp_server.messages[0].get_content())
            token = (await verify_code(client, code)).json()["token"]
            await client.get("/me", headers={"Authorization": f"Bearer {token}"})
            await client.get("/health")
        log_text = api.log_path.read_text()

    assert "email_delivery_failed" in log_text
    assert [secret for secret in (EMAIL, code, token) if secret in log_text] == []
