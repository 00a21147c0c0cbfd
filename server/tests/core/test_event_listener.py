import asyncio

import pytest

from dev.database import get_database_url
from dev.settings import create_settings
from pastwise.application import create_app
from pastwise.community import event_router
from pastwise.core.event_listener import MAX_QUEUED_EVENTS, Subscription
from pastwise.core.events import Event, EventEnvelope, EventType
from tests.conftest import open_client


@pytest.fixture
async def app_without_database(tmp_path, mailer):
    settings = create_settings(get_database_url("pastwise_absent_database"), tmp_path)
    app = create_app(settings, mailer, {})
    async with app.router.lifespan_context(app):
        yield app


async def test_application_starts_without_a_database(app_without_database):
    async with open_client(app_without_database) as client:
        response = await client.get("/health")

    assert response.status_code == 503


async def test_connection_without_a_first_message_is_closed(app_without_database, monkeypatch):
    monkeypatch.setattr(event_router, "FIRST_MESSAGE_TIMEOUT_SECONDS", 0)
    scope = {"type": "websocket", "path": "/events", "query_string": b"", "headers": []}
    incoming_messages, outgoing_messages = asyncio.Queue(), asyncio.Queue()
    incoming_messages.put_nowait({"type": "websocket.connect"})

    await app_without_database(scope, incoming_messages.get, outgoing_messages.put)

    assert outgoing_messages.get_nowait()["type"] == "websocket.accept"
    assert outgoing_messages.get_nowait()["code"] == 1008


def test_overflowing_queue_stays_bounded_and_starts_with_a_resync():
    subscription = Subscription()

    for _ in range(MAX_QUEUED_EVENTS * 10):
        subscription.enqueue_envelope(EventEnvelope(event=Event(type=EventType.THREAD_CHANGED)))

    assert subscription.queue.qsize() <= MAX_QUEUED_EVENTS
    assert subscription.queue.get_nowait().event.type == EventType.RESYNC
