"""JSON logs, with one line and one id per request."""

import logging
import time
import uuid
from http import HTTPStatus

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.tracebacks import Trace, extract
from structlog.typing import ExcInfo, Processor

from pastwise.core.error_handlers import create_error_response

logger = structlog.get_logger()


def describe_trace(trace: Trace) -> list[dict[str, object]]:
    descriptions: list[dict[str, object]] = []
    for stack in trace.stacks:
        frames = [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in stack.frames]
        descriptions.append({"type": stack.exc_type, "frames": frames})
        for grouped_trace in stack.exceptions:
            descriptions += describe_trace(grouped_trace)
    return descriptions


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return the type and frames of an exception and of its causes.

    Messages are omitted because they quote values, such as the email in a unique violation.
    """
    return describe_trace(extract(*exc_info))


def omits_client_address(record: logging.LogRecord) -> bool:
    """Reject uvicorn's WebSocket access lines, which bypass its access logger."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging(renderer: Processor | None = None) -> None:
    """Send all logs to stderr as JSON, or through `renderer`, which gets exceptions unredacted."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    if renderer is None:
        shared_processors.append(structlog.processors.ExceptionRenderer(describe_exception))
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
    logging.getLogger("uvicorn.error").addFilter(omits_client_address)
    # These two log URLs, which hold search text, client addresses and purchase tokens.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("httpx").setLevel(logging.WARNING)


class RequestLogMiddleware:
    """Adds `X-Request-Id`, logs each request, and returns 500 for an unhandled exception."""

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
