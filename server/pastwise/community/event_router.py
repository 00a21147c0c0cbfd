"""The WebSocket that delivers live events. docs/community.md describes the protocol."""

import asyncio
import uuid
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError
from sqlalchemy import select

from pastwise.accounts.tokens import authenticate_token
from pastwise.community.visibility import has_blocked
from pastwise.core.database import DATABASE_OUTAGE_ERRORS, AppSessionFactory, SessionFactory
from pastwise.core.errors import UnauthorizedError
from pastwise.core.event_listener import EventListener, Subscription, run_event_listener
from pastwise.core.events import Event, EventEnvelope, EventType
from pastwise.core.schemas import ApiModel
from pastwise.core.settings import AppSettings, Settings

FIRST_MESSAGE_TIMEOUT_SECONDS = 20.0
INVALID_TOKEN_CLOSE_CODE = 4401


class SubscribeMessage(ApiModel):
    token: str | None = Field(default=None, max_length=1000)
    request_id: uuid.UUID | None = None


@dataclass
class EventConnection:
    websocket: WebSocket
    subscription: Subscription
    session_factory: SessionFactory
    settings: Settings
    token: str | None = field(default=None, repr=False)

    async def authenticate_user(self, token: str) -> uuid.UUID:
        async with self.session_factory.begin() as db_session:
            return (await authenticate_token(db_session, self.settings, token)).user_id

    async def receive_subscription(self) -> None:
        frame = await self.websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(frame["code"])
        message = SubscribeMessage.model_validate_json(frame.get("text") or "")
        user_id = await self.authenticate_user(message.token) if message.token else None
        self.token = message.token
        self.subscription.user_id = user_id
        self.subscription.request_id = message.request_id
        event = Event(type=EventType.SUBSCRIBED, request_id=message.request_id)
        self.subscription.enqueue_envelope(EventEnvelope(event=event))

    async def receive_subscriptions(self) -> None:
        async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SECONDS):
            await self.receive_subscription()
        while True:
            await self.receive_subscription()

    async def is_sender_blocked(self, sender_id: uuid.UUID | None) -> bool:
        user_id = self.subscription.user_id
        if user_id is None or sender_id is None:
            return False
        async with self.session_factory() as db_session:
            return bool(await db_session.scalar(select(has_blocked(user_id, sender_id))))

    async def send_events(self) -> None:
        """Authenticate before each event, because the token may have been revoked since."""
        while True:
            envelope = await self.subscription.queue.get()
            if self.token:
                await self.authenticate_user(self.token)
            if not await self.is_sender_blocked(envelope.sender_id):
                await self.websocket.send_text(
                    envelope.event.model_dump_json(by_alias=True, exclude_none=True)
                )

    async def exchange_messages(self) -> int | None:
        """Run until the connection ends. Return the close code, or None on client disconnect."""
        close_code = None
        try:
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(self.receive_subscriptions())
                task_group.create_task(self.send_events())
        except* UnauthorizedError:
            close_code = INVALID_TOKEN_CLOSE_CODE
        except* (ValidationError, TimeoutError):
            close_code = status.WS_1008_POLICY_VIOLATION
        except* DATABASE_OUTAGE_ERRORS:
            close_code = status.WS_1013_TRY_AGAIN_LATER
        except* WebSocketDisconnect:
            close_code = None
        return close_code


@asynccontextmanager
async def manage_event_listener(app: FastAPI) -> AsyncIterator[None]:
    async with run_event_listener(app.state.settings.database_url) as listener:
        app.state.event_listener = listener
        yield


router = APIRouter(lifespan=manage_event_listener)


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, session_factory: AppSessionFactory, settings: AppSettings
) -> None:
    listener: EventListener = websocket.app.state.event_listener
    await websocket.accept()
    with listener.open_subscription() as subscription:
        connection = EventConnection(websocket, subscription, session_factory, settings)
        close_code = await connection.exchange_messages()
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
