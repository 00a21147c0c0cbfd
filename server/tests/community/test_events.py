"""Clients connect to a separate API process, while this process publishes the events."""

import asyncio
import json
import uuid
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import delete, func, select, text
from websockets import ConnectionClosedError, connect

from dev.api_process import start_api_process
from dev.settings import create_settings
from pastwise.accounts.models import SessionToken
from pastwise.core.event_listener import LISTENER_APPLICATION_NAME
from pastwise.core.events import Event, EventType, publish_event
from tests.community.post_factory import create_block, create_caller

RECEIVE_TIMEOUT_SECONDS = 30


class EventClient:
    def __init__(self, websocket, session_factory, caller):
        self.websocket = websocket
        self.session_factory = session_factory
        self.user_id = caller and caller.user.id
        self.token = caller and caller.headers["Authorization"].removeprefix("Bearer ")
        self.request_id = None

    async def receive_event(self):
        return json.loads(await asyncio.wait_for(self.websocket.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def receive_close_code(self):
        with pytest.raises(ConnectionClosedError) as error:
            await self.receive_event()
        return error.value.rcvd.code

    async def send_subscription(self, request_id):
        self.request_id = request_id
        message = {"token": self.token, "requestId": request_id}
        await self.websocket.send(json.dumps(message, default=str))
        assert (await self.receive_event())["type"] == "subscribed"

    async def receive_published_events(self):
        """Return the events that precede a sentinel, which is published after all of them."""
        sentinel = Event(type=EventType.SUBSCRIBED, request_id=self.request_id)
        async with self.session_factory.begin() as db_session:
            await publish_event(db_session, sentinel, self.user_id)
        events = []
        while (event := await self.receive_event())["type"] != sentinel.type:
            events.append(event)
        return events


async def wait_for_listener_pid(session_factory):
    statement = text(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() "
        "AND application_name = :name AND state = 'idle' AND starts_with(query, 'LISTEN')"
    ).bindparams(name=LISTENER_APPLICATION_NAME)
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while True:
            async with session_factory() as db_session:
                if pid := await db_session.scalar(statement):
                    return pid


@pytest.fixture(scope="module")
def api_process(database_url, tmp_path_factory):
    with start_api_process(
        create_settings(database_url, tmp_path_factory.mktemp("storage"))
    ) as api:
        yield api


@pytest.fixture
async def connect_client(api_process, session_factory):
    await wait_for_listener_pid(session_factory)
    url = f"{api_process.base_url.replace('http', 'ws')}/events"
    async with AsyncExitStack() as exit_stack:

        async def open_event_client(caller=None, request_id=None):
            websocket = await exit_stack.enter_async_context(connect(url, proxy=None))
            event_client = EventClient(websocket, session_factory, caller)
            await event_client.send_subscription(request_id)
            return event_client

        yield open_event_client
    assert "Traceback" not in api_process.log_path.read_text()


async def test_guest_receives_changes_of_the_followed_thread(
    connect_client, post_reply, responder, material_request
):
    event_client = await connect_client(request_id=material_request.id)

    await post_reply(responder.headers)

    assert await event_client.receive_published_events() == [
        {"type": "thread_changed", "requestId": str(material_request.id)}
    ]


async def test_author_receives_a_reply_without_following(
    connect_client, post_reply, requester, responder, material_request
):
    event_client = await connect_client(requester)

    await post_reply(responder.headers)

    assert await event_client.receive_published_events() == [
        {"type": "thread_unread", "requestId": str(material_request.id)}
    ]


async def test_uninvolved_user_receives_nothing(connect_client, factory, post_reply, responder):
    event_client = await connect_client(await create_caller(factory))

    await post_reply(responder.headers)

    assert await event_client.receive_published_events() == []


async def test_new_subscription_replaces_the_followed_thread(
    connect_client, post_reply, responder, material_request
):
    event_client = await connect_client(request_id=material_request.id)
    await event_client.send_subscription(uuid.uuid4())

    await post_reply(responder.headers)

    assert await event_client.receive_published_events() == []


async def test_blocked_users_reply_causes_no_event(
    connect_client, factory, post_reply, requester, responder, material_request
):
    event_client = await connect_client(requester, material_request.id)
    await create_block(factory, requester.user, responder.user)

    await post_reply(responder.headers)

    assert await event_client.receive_published_events() == []


async def test_decision_is_delivered_only_to_the_uploader(
    client, connect_client, factory, requester, responder
):
    material = await factory.create_material(author=responder.user, status="pending")
    moderator = await create_caller(factory, role="moderator")
    uploader_client = await connect_client(responder)
    other_client = await connect_client(requester)

    await client.post(f"/moderation/{material.id}/approve", headers=moderator.headers)

    assert await uploader_client.receive_published_events() == [
        {"type": "submission_decided", "submissionId": str(material.id)}
    ]
    assert await other_client.receive_published_events() == []


async def test_rolled_back_event_is_not_delivered(connect_client, db_session, requester):
    event_client = await connect_client(requester)

    await publish_event(db_session, Event(type=EventType.THREAD_UNREAD), requester.user.id)
    await db_session.rollback()

    assert await event_client.receive_published_events() == []


async def test_revoked_token_closes_the_connection_before_the_next_event(
    connect_client, db_session, post_reply, requester, responder
):
    event_client = await connect_client(requester)
    await db_session.execute(delete(SessionToken).filter_by(user_id=requester.user.id))
    await db_session.commit()

    await post_reply(responder.headers)

    assert await event_client.receive_close_code() == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [('{"token": "invalid"}', 4401), ("not json", 1008), ('{"requestId": 1}', 1008), (b"{}", 1008)],
)
async def test_invalid_message_closes_the_connection(connect_client, message, expected_code):
    event_client = await connect_client()

    await event_client.websocket.send(message)

    assert await event_client.receive_close_code() == expected_code


async def test_listener_reconnects_with_a_resync_and_resumes_delivery(
    connect_client, session_factory, db_session, post_reply, requester, responder
):
    event_client = await connect_client(requester)
    listener_pid = await wait_for_listener_pid(session_factory)

    await db_session.execute(select(func.pg_terminate_backend(listener_pid)))
    first_event = await event_client.receive_event()
    await post_reply(responder.headers)

    assert first_event == {"type": "resync"}
    assert (await event_client.receive_event())["type"] == "thread_unread"
