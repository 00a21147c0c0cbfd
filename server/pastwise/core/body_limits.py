"""Stops reading a request body that is too large or has stalled."""

import asyncio
from collections.abc import Collection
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


async def receive_with_timeout(receive: Receive) -> Message:
    try:
        async with asyncio.timeout(BODY_CHUNK_TIMEOUT_SECONDS):
            return await receive()
    except TimeoutError:
        raise HTTPException(
            HTTPStatus.REQUEST_TIMEOUT,
            f"request body sent no data for {BODY_CHUNK_TIMEOUT_SECONDS:g} seconds",
            {"Connection": "close"},
        ) from None


class BodyLimitMiddleware:
    """Raises `HTTPException`, the only exception type that FastAPI's body parser passes on."""

    def __init__(self, app: ASGIApp, upload_paths: Collection[str]) -> None:
        self.app = app
        self.upload_paths = upload_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_upload = scope["path"] in self.upload_paths
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_upload else MAX_TEXT_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0
        has_more_body = True

        async def receive_within_limits() -> Message:
            nonlocal received_bytes, has_more_body
            if not has_more_body:
                return await receive()
            check_body_size(declared_bytes, max_bytes)
            message = await receive_with_timeout(receive)
            received_bytes += len(message.get("body", b""))
            has_more_body = message.get("more_body", False)
            check_body_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limits, send)
