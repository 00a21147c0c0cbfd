"""A mailer that prints messages and serves them at `GET /dev/emails`."""

from fastapi import APIRouter, Request

from pastwise.core.pagination import Page
from pastwise.core.schemas import ApiModel

router = APIRouter(tags=["dev"])


class SentEmail(ApiModel):
    recipient: str
    subject: str
    body: str


class ConsoleMailer:
    def __init__(self) -> None:
        self.sent_emails: list[SentEmail] = []

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        self.sent_emails.append(SentEmail(recipient=recipient, subject=subject, body=body))
        print(f"Email to {recipient}: {subject}", flush=True)


@router.get("/dev/emails")
async def list_sent_emails(request: Request, recipient: str | None = None) -> Page[SentEmail]:
    """List the messages that this process sent, newest first."""
    mailer: ConsoleMailer = request.app.state.mailer
    emails = reversed(mailer.sent_emails)
    return Page(items=[email for email in emails if recipient in (None, email.recipient)])
