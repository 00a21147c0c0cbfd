"""JSON logs, with one line and one id per request."""

import logging
import time
import uuid
from http import HTTPStatus

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import Processor

from pastwise.core.error_handlers import create_error_response

logger = structlog.get_logger()


def configure_logging(renderer: Processor | None = None) -> None:
    """Send application and library logs to stderr, as JSON unless `renderer` is given."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer or structlog.processors.JSONRenderer(),
            foreign_pre_chain=shared_processors,
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    # These two log URLs, which hold search text, client addresses and purchase tokens.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("httpx").setLevel(logging.WARNING)


class RequestLogMiddleware:
    """Adds `X-Request-Id`, logs each request, and answers an unhandled exception with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid.uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = int(message["status"])
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("unhandled_exception")
                if status_code is not None:
                    raise
                response = create_error_response(
                    HTTPStatus.INTERNAL_SERVER_ERROR,
                    "internal_error",
                    f"unexpected server error in request {request_id}",
                )
                await response(scope, receive, send_with_request_id)
            finally:
                logger.info(
                    "request_finished",
                    method=scope["method"],
                    route=getattr(scope.get("route"), "path", None),
                    status=status_code,
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
