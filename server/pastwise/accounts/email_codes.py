"""Single-use codes that prove control of an email address."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.mailer import AppMailer, MailDeliveryError
from pastwise.accounts.models import EmailCode
from pastwise.core.clock import get_current_time
from pastwise.core.database import AppSessionFactory
from pastwise.core.errors import InvalidInputError
from pastwise.core.hashing import compute_keyed_hash
from pastwise.core.rate_limits import RateLimit, enforce_rate_limit, refund_rate_limit
from pastwise.core.settings import AppSettings, Settings

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
RESEND_INTERVAL_SECONDS = 60

# Longest window first, so that `Retry-After` comes from the strictest exceeded limit.
EMAIL_RATE_LIMITS = (
    RateLimit("codes_per_email_per_day", 20, timedelta(days=1)),
    RateLimit("codes_per_email_per_hour", 5, timedelta(hours=1)),
    RateLimit("code_resend", 1, timedelta(seconds=RESEND_INTERVAL_SECONDS)),
)
# A whole campus shares a few IP addresses.
IP_RATE_LIMIT = RateLimit("codes_per_ip", 1000, timedelta(hours=1))


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    ACCOUNT_DELETION = "account_deletion"


ACTION_TEXTS = {
    CodePurpose.SIGN_IN: "sign in to Pastwise",
    CodePurpose.ACCOUNT_DELETION: "delete your Pastwise account",
}


def compose_email(purpose: CodePurpose, code: str) -> tuple[str, str]:
    """Return the subject and the body."""
    subject = f"{code} is your code to {ACTION_TEXTS[purpose]}"
    body = (
        f"Enter this code to {ACTION_TEXTS[purpose]}:\n\n{code}\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return subject, body


def hash_code(settings: Settings, email: str, code: str) -> bytes:
    return compute_keyed_hash(settings, "email_code", f"{email}:{code}")


@dataclass
class CodeSender:
    """Uses short transactions of its own, so that no connection is held during SMTP delivery."""

    request: Request
    session_factory: AppSessionFactory
    settings: AppSettings
    mailer: AppMailer

    async def send_code(self, purpose: CodePurpose, email: str) -> None:
        """After a failed delivery, the previous code stays valid and a retry is allowed at once."""
        await self.enforce_rate_limits(email)
        code = f"{secrets.randbelow(1_000_000):06}"
        try:
            await self.mailer.send_email(email, *compose_email(purpose, code))
        except MailDeliveryError:
            await self.refund_email_rate_limits(email)
            raise
        await self.store_code(purpose, email, code)

    async def enforce_rate_limits(self, email: str) -> None:
        ip_address = self.request.client.host if self.request.client else None
        async with self.session_factory.begin() as db_session:
            for rate_limit in EMAIL_RATE_LIMITS:
                await enforce_rate_limit(db_session, self.settings, rate_limit, email)
            await enforce_rate_limit(db_session, self.settings, IP_RATE_LIMIT, ip_address)

    async def refund_email_rate_limits(self, email: str) -> None:
        async with self.session_factory.begin() as db_session:
            for rate_limit in EMAIL_RATE_LIMITS:
                await refund_rate_limit(db_session, self.settings, rate_limit, email)

    async def store_code(self, purpose: CodePurpose, email: str, code: str) -> None:
        columns = {
            "code_hash": hash_code(self.settings, email, code),
            "failed_attempt_count": 0,
            "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        }
        async with self.session_factory.begin() as db_session:
            await db_session.execute(
                insert(EmailCode)
                .values(recipient_hash=compute_keyed_hash(self.settings, purpose, email), **columns)
                .on_conflict_do_update(index_elements=[EmailCode.recipient_hash], set_=columns)
            )


RequestCodeSender = Annotated[CodeSender, Depends()]


async def consume_code(
    db_session: AsyncSession, settings: Settings, purpose: CodePurpose, email: str, code: str
) -> None:
    """Delete the stored code if `code` matches it. Otherwise commit the failed attempt and raise.

    The row lock makes concurrent attempts run one at a time.
    """
    recipient_hash = compute_keyed_hash(settings, purpose, email)
    stored_code = await db_session.get(EmailCode, recipient_hash, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise InvalidInputError("code_expired", "code is expired or used; request a new code")
    if stored_code.failed_attempt_count >= MAX_CODE_ATTEMPTS:
        raise InvalidInputError(
            "too_many_attempts", f"code had {MAX_CODE_ATTEMPTS} failed attempts; request a new code"
        )
    digits = "".join(filter(str.isdigit, code))
    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, email, digits)):
        stored_code.failed_attempt_count += 1
        await db_session.commit()
        raise InvalidInputError("invalid_code", "code does not match the newest code sent to email")
    await db_session.delete(stored_code)


async def delete_expired_codes(db_session: AsyncSession) -> None:
    await db_session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time()))
