"""Sets `Cache-Control: no-store` on every response that has no `Cache-Control` header."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

NO_CACHING = "no-store"


class DefaultCachingMiddleware:
    """A phone's HTTP client otherwise keeps private responses on disk, also after sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", NO_CACHING)
            await send(message)

        await self.app(scope, receive, send_with_cache_control)
