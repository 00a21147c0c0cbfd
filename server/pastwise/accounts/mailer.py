from typing import Protocol


class Mailer(Protocol):
    async def send_email(self, recipient: str, subject: str, body: str) -> None: ...
