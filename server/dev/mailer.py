class ConsoleMailer:
    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        print(f"Email to {recipient}: {subject}")
