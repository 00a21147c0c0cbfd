import asyncio
from contextlib import suppress

import pytest
from sqlalchemy import make_url, text

from dev.api_process import LOOPBACK_HOST
from pastwise.core.database import open_database
from pastwise.core.event_listener import run_event_listener
from pastwise.core.events import Event, EventType, publish_event
from pastwise.storage.models import Document, DocumentPage, ProcessingTask
from pastwise.storage.processing import DocumentProcessor
from tests.documents import WAIT_TIMEOUT_SECONDS, create_uploader, list_stored_files, wait_until
from tests.factory import build_pdf
from tests.responses import get_error
from tests.tcp_proxy import TcpProxy

# Exceeds CONNECTION_POOL_SIZE, so that some requests are waiting for a connection.
CONCURRENT_REQUEST_COUNT = 25


@pytest.fixture
async def proxy(database_url):
    url = make_url(database_url)
    async with TcpProxy(url.host or LOOPBACK_HOST, url.port or 5432).accept_connections() as proxy:
        yield proxy


@pytest.fixture
def proxied_database_url(database_url, proxy):
    url = make_url(database_url).set(host=LOOPBACK_HOST, port=proxy.port)
    return url.render_as_string(hide_password=False)


@pytest.fixture
async def app(app, proxied_database_url):
    async with open_database(proxied_database_url) as session_factory:
        app.state.session_factory = session_factory
        yield app


@pytest.fixture
def interrupt_requests(proxy, session_factory):
    """Start an outage once one of the requests is blocked on the materials table."""

    async def gather_responses(*requests):
        async with session_factory.begin() as db_session:
            await db_session.execute(text("LOCK TABLE materials"))
            responses = asyncio.gather(*requests)
            waiter_query = text(
                "SELECT pid FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            await wait_until(lambda: db_session.scalar(waiter_query))
            with proxy.simulate_outage():
                return await responses

    return gather_responses


async def refuse_one_reconnection(proxy):
    async def has_refused_connection():
        return proxy.refused_connection_count > 0

    with proxy.simulate_outage():
        await wait_until(has_refused_connection)


def create_searches(client):
    return [client.get("/materials") for _ in range(CONCURRENT_REQUEST_COUNT)]


async def receive_event_type(subscription):
    return (await asyncio.wait_for(subscription.queue.get(), WAIT_TIMEOUT_SECONDS)).event.type


async def test_requests_in_progress_return_503(client, interrupt_requests):
    responses = await interrupt_requests(*create_searches(client))

    assert set(map(get_error, responses)) == {(503, "database_unavailable")}


async def test_every_request_succeeds_after_the_outage(client, interrupt_requests):
    await interrupt_requests(*create_searches(client))

    responses = await asyncio.gather(*create_searches(client))

    assert {response.status_code for response in responses} == {200}


async def test_request_succeeds_after_an_outage_closes_idle_connections(client, proxy):
    await client.get("/health")
    with proxy.simulate_outage():
        pass

    response = await client.get("/health")

    assert response.status_code == 200


async def test_interrupted_upload_leaves_no_row_or_file(client, factory, interrupt_requests):
    uploader = await create_uploader(client, factory)

    [response] = await interrupt_requests(uploader.upload_material(build_pdf("Binary trees")))

    assert get_error(response) == (503, "database_unavailable")
    assert await factory.list_rows(Document) == []
    assert list_stored_files(factory.file_storage) == set()


async def test_listener_resumes_delivery_with_a_resync(proxy, proxied_database_url, factory):
    user = await factory.create_user()
    async with run_event_listener(proxied_database_url) as listener:
        with listener.open_subscription() as subscription:
            subscription.user_id = user.id
            # The first connection also sends a resync.
            await receive_event_type(subscription)

            await refuse_one_reconnection(proxy)

            assert await receive_event_type(subscription) == EventType.RESYNC
            async with factory.session_factory.begin() as db_session:
                await publish_event(db_session, Event(type=EventType.THREAD_UNREAD), user.id)
            assert await receive_event_type(subscription) == EventType.THREAD_UNREAD


async def test_worker_resumes_processing(app, client, factory, proxy):
    async def is_queue_empty():
        return await factory.list_rows(ProcessingTask) == []

    uploader = await create_uploader(client, factory)
    processor = DocumentProcessor(app.state.session_factory, factory.file_storage)
    worker_task = asyncio.create_task(processor.process_tasks_forever())
    try:
        await refuse_one_reconnection(proxy)
        await uploader.upload_material(build_pdf("Binary trees"))
        await wait_until(is_queue_empty)
    finally:
        worker_task.cancel()
        with suppress(asyncio.CancelledError):
            await worker_task

    assert (await factory.find_row(DocumentPage)).text == "Binary trees"
