"""Stops reading a request body that is too large or has stalled."""

import asyncio
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_UPLOAD_BYTES = 25 * 1024 * 1024
MAX_TEXT_BODY_BYTES = 256 * 1024
MAX_MULTIPART_BODY_BYTES = MAX_UPLOAD_BYTES + MAX_TEXT_BODY_BYTES
BODY_CHUNK_TIMEOUT_SECONDS = 30.0


def check_body_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"request body must be at most {max_bytes} bytes, got at least {size_bytes}",
        )


class BodyLimitMiddleware:
    """Raises `HTTPException`, the only exception type that FastAPI's body parser passes on."""

    def __init__(
        self, app: ASGIApp, chunk_timeout_seconds: float = BODY_CHUNK_TIMEOUT_SECONDS
    ) -> None:
        self.app = app
        self.chunk_timeout_seconds = chunk_timeout_seconds

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_TEXT_BODY_BYTES
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0
        has_more_body = True

        async def receive_within_limits() -> Message:
            nonlocal received_bytes, has_more_body
            if not has_more_body:
                return await receive()
            check_body_size(declared_bytes, max_bytes)
            message = await self.receive_with_timeout(receive)
            received_bytes += len(message.get("body", b""))
            has_more_body = message.get("more_body", False)
            check_body_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limits, send)

    async def receive_with_timeout(self, receive: Receive) -> Message:
        try:
            async with asyncio.timeout(self.chunk_timeout_seconds):
                return await receive()
        except TimeoutError:
            raise HTTPException(
                HTTPStatus.REQUEST_TIMEOUT,
                f"request body sent no data for {self.chunk_timeout_seconds:g} seconds",
                {"Connection": "close"},
            ) from None
