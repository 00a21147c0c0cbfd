import asyncio
import io
import json
import logging
from contextlib import redirect_stderr

import httpx
import pytest
import structlog
from websockets import connect

from dev.api_process import LOOPBACK_HOST
from pastwise.core.logging import configure_logging

pytestmark = pytest.mark.adds_routes

EMAIL = "ngozi@example.com"
CLIENT_ADDRESS = "203.0.113.7"
PROXY_HEADERS = {"X-Forwarded-For": CLIENT_ADDRESS}


@pytest.fixture
def log_stream(monkeypatch):
    """Apply the release logging configuration for one test, with its output in a string buffer."""
    root_logger = logging.getLogger()
    original_level, original_configuration = root_logger.level, structlog.get_config()
    for logger in (root_logger, logging.getLogger("uvicorn")):
        monkeypatch.setattr(logger, "handlers", [])
    with redirect_stderr(io.StringIO()) as log_stream:
        configure_logging()
    yield log_stream
    root_logger.setLevel(original_level)
    structlog.configure(**original_configuration)


def list_records(log_stream, event):
    records = map(json.loads, log_stream.getvalue().splitlines())
    return [record for record in records if record["event"] == event]


def list_exception_types(log_stream):
    [record] = list_records(log_stream, "unhandled_exception")
    return [exception["type"] for exception in record["exception"]]


async def test_request_is_logged_with_its_route_and_status(client, log_stream):
    await client.get("/materials/not-a-uuid")

    [record] = list_records(log_stream, "request_finished")
    assert (record["route"], record["status"]) == ("/materials/{material_id}", 422)


async def test_concurrent_requests_are_logged_under_their_own_ids(client, log_stream):
    responses = await asyncio.gather(client.get("/health"), client.get("/faculties"))

    records = list_records(log_stream, "request_finished")
    assert {record["request_id"]: record["route"] for record in records} == {
        responses[0].headers["X-Request-Id"]: "/health",
        responses[1].headers["X-Request-Id"]: "/faculties",
    }
    assert len({record["request_id"] for record in records}) == 2


async def test_exception_is_logged_with_its_request_id_and_frames(app, client, log_stream):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError

    response = await client.get("/failure")

    [record] = list_records(log_stream, "unhandled_exception")
    assert record["request_id"] == response.headers["X-Request-Id"]
    assert record["exception"][0]["frames"][-1].endswith("in raise_error")


async def test_database_error_is_logged_without_the_row_values(app, client, factory, log_stream):
    @app.get("/failure")
    async def create_duplicate_user():
        await factory.create_user(email=EMAIL)
        await factory.create_user(email=EMAIL)

    await client.get("/failure")

    assert list_exception_types(log_stream) == ["IntegrityError", "UniqueViolation"]
    assert EMAIL not in log_stream.getvalue()


async def test_exception_group_is_logged_without_messages(app, client, log_stream):
    @app.get("/failure")
    async def raise_group():
        raise ExceptionGroup(EMAIL, [KeyError(EMAIL)])

    await client.get("/failure")

    assert list_exception_types(log_stream) == ["ExceptionGroup", "KeyError"]
    assert EMAIL not in log_stream.getvalue()


async def test_request_is_logged_without_its_address_or_query(log_stream, server_port):
    async with httpx.AsyncClient(headers=PROXY_HEADERS, timeout=60, trust_env=False) as client:
        await client.get(f"http://{LOOPBACK_HOST}:{server_port}/materials?q=photosynthesis")

    assert len(list_records(log_stream, "request_finished")) == 1
    assert CLIENT_ADDRESS not in log_stream.getvalue()
    assert "photosynthesis" not in log_stream.getvalue()


async def test_websocket_handshake_logs_no_address(log_stream, server_port):
    url = f"ws://{LOOPBACK_HOST}:{server_port}/events"

    async with connect(url, additional_headers=PROXY_HEADERS, proxy=None):
        assert list_records(log_stream, "Application startup complete.")
        assert CLIENT_ADDRESS not in log_stream.getvalue()
