"""Steps of the sign-in flow."""

import re

EMAIL = "amaka@example.com"


def extract_code(text):
    return re.search(r"\b\d{6}\b", text).group()


def get_latest_code(mailer):
    return extract_code(mailer.sent_emails[-1].body)


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def receive_code(client, mailer, email=EMAIL):
    (await request_code(client, email)).raise_for_status()
    return get_latest_code(mailer)


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def sign_in(client, mailer, email=EMAIL):
    """Return the body of a successful `POST /auth/verify`."""
    code = await receive_code(client, mailer, email)
    return (await verify_code(client, code, email)).raise_for_status().json()
