"""Receives published events from PostgreSQL and queues them for this process's clients."""

import asyncio
import uuid
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

import psycopg
import structlog
from pydantic import ValidationError

from pastwise.core.database import CONNECTION_PARAMETERS
from pastwise.core.events import EVENT_CHANNEL, Event, EventEnvelope, EventType

logger = structlog.get_logger()

MAX_QUEUED_EVENTS = 32
RECONNECT_DELAY_SECONDS = 1.0
LISTENER_APPLICATION_NAME = "pastwise_event_listener"
RESYNC_ENVELOPE = EventEnvelope(event=Event(type=EventType.RESYNC))


class Subscription:
    """The bounded event queue of one client, with the user and the thread that it listens to."""

    def __init__(self) -> None:
        self.user_id: uuid.UUID | None = None
        self.request_id: uuid.UUID | None = None
        self.queue: asyncio.Queue[EventEnvelope] = asyncio.Queue(MAX_QUEUED_EVENTS)

    def matches_envelope(self, envelope: EventEnvelope) -> bool:
        if envelope.recipient_id is not None:
            return envelope.recipient_id == self.user_id
        return self.request_id is not None and envelope.event.request_id == self.request_id

    def enqueue_envelope(self, envelope: EventEnvelope) -> None:
        """Add `envelope`. A full queue is first replaced by one resync event."""
        if self.queue.full():
            while not self.queue.empty():
                self.queue.get_nowait()
            self.queue.put_nowait(RESYNC_ENVELOPE)
        self.queue.put_nowait(envelope)


class EventListener:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.subscriptions: set[Subscription] = set()

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    def dispatch_payload(self, payload: str) -> None:
        try:
            envelope = EventEnvelope.model_validate_json(payload)
        except ValidationError:
            # During an upgrade, a newer process may publish a type that this one lacks.
            logger.warning("event_payload_invalid")
            return
        for subscription in self.subscriptions:
            if subscription.matches_envelope(envelope):
                subscription.enqueue_envelope(envelope)

    async def receive_notifications(self) -> None:
        """Listen on a connection outside the pool."""
        async with await psycopg.AsyncConnection.connect(
            self.database_url,
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
            **CONNECTION_PARAMETERS,
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            for subscription in self.subscriptions:
                subscription.enqueue_envelope(RESYNC_ENVELOPE)
            async for notification in connection.notifies():
                self.dispatch_payload(notification.payload)

    async def maintain_connection(self) -> None:
        while True:
            try:
                await self.receive_notifications()
            except psycopg.Error as error:
                logger.warning("event_listener_disconnected", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_event_listener(database_url: str) -> AsyncIterator[EventListener]:
    """Yield a listener that connects in the background, so an outage does not block start-up."""
    listener = EventListener(database_url)
    task = asyncio.create_task(listener.maintain_connection())
    try:
        yield listener
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
