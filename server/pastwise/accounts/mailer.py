"""Outgoing email."""

import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from typing import Annotated, Protocol

import structlog
from fastapi import Depends, Request

from pastwise.core.clock import get_current_time
from pastwise.core.errors import ServiceUnavailableError
from pastwise.core.settings import Settings

logger = structlog.get_logger()

# Shorter than the app's 20-second request timeout, so that the app receives the error.
SMTP_TIMEOUT_SECONDS = 10.0
MAX_SMTP_CONNECTIONS = 10


class MailDeliveryError(ServiceUnavailableError):
    pass


class Mailer(Protocol):
    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain text message, or raise `MailDeliveryError`."""


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = SMTP_TIMEOUT_SECONDS) -> None:
        self.settings = settings
        self.timeout_seconds = timeout_seconds
        # A separate pool keeps an unresponsive SMTP server from blocking the file I/O threads.
        self.executor = ThreadPoolExecutor(MAX_SMTP_CONNECTIONS, thread_name_prefix="smtp")

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        message = self.build_message(recipient, subject, body)
        try:
            async with asyncio.timeout(self.timeout_seconds):
                await asyncio.wrap_future(self.executor.submit(self.deliver_message, message))
        except OSError as error:
            # The text of an SMTP error can contain the recipient, so only its type is logged.
            logger.error("email_delivery_failed", error_type=type(error).__name__)
            raise MailDeliveryError(
                "email_unavailable", "the SMTP server did not accept the message; retry the request"
            ) from None

    def build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = format_datetime(get_current_time())
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body, cte="quoted-printable")
        return message

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=self.timeout_seconds, context=ssl.create_default_context()
            )
        return smtplib.SMTP(host, port, timeout=self.timeout_seconds)

    def deliver_message(self, message: EmailMessage) -> None:
        username, password = self.settings.smtp_username, self.settings.smtp_password
        with self.open_connection() as connection:
            if self.settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if username and password:
                connection.login(username, password.get_secret_value())
            connection.send_message(message)


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


AppMailer = Annotated[Mailer, Depends(get_mailer)]
