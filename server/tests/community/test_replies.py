import asyncio

import pytest

from pastwise.community.service import REPLY_RATE_LIMIT
from pastwise.core.clock import get_current_time
from tests.community.post_factory import create_reply
from tests.responses import get_error, get_item_ids


async def test_guest_reads_replies_oldest_first(
    client, post_reply, requester, responder, thread_path
):
    await post_reply(responder.headers, body="I have it.")
    await post_reply(requester.headers, body="Thank you.")

    items = (await client.get(f"{thread_path}/replies")).json()["items"]

    assert [(item["authorName"], item["body"]) for item in items] == [
        ("Zainab Musa", "I have it."),
        ("Ifeanyi Eze", "Thank you."),
    ]


async def test_reply_links_an_approved_material_without_text(factory, post_reply, responder):
    material = await factory.create_material()

    response = await post_reply(responder.headers, body="", materialId=str(material.id))

    assert response.json()["material"]["title"] == material.title


async def test_reply_cannot_link_its_authors_pending_material(factory, post_reply, responder):
    material = await factory.create_material(author=responder.user, status="pending")

    response = await post_reply(responder.headers, materialId=str(material.id))

    assert get_error(response) == (404, "material_not_found")


async def test_linked_material_is_hidden_after_its_takedown(
    client, factory, material_request, thread_path
):
    material = await factory.create_material(status="rejected", taken_down_at=get_current_time())
    await create_reply(factory, material_request, material_id=material.id)

    [item] = (await client.get(f"{thread_path}/replies")).json()["items"]

    assert (item["materialId"], item["material"]) == (str(material.id), None)


@pytest.mark.parametrize("body", [" ", "a" * 1001, "a\x00"], ids=["blank", "long", "nul"])
async def test_invalid_body_returns_422(post_reply, responder, body):
    assert get_error(await post_reply(responder.headers, body=body)) == (422, "invalid_request")


async def test_closed_request_accepts_no_reply(
    client, post_reply, requester, responder, thread_path
):
    await client.post(f"{thread_path}/close", headers=requester.headers)

    assert get_error(await post_reply(responder.headers)) == (409, "request_closed")


async def test_concurrent_retries_post_one_reply(client, post_reply, responder, thread_path):
    headers = responder.headers | {"Idempotency-Key": "first"}

    responses = await asyncio.gather(*(post_reply(headers) for _ in range(3)))

    [reply_id] = get_item_ids(await client.get(f"{thread_path}/replies"))
    assert [response.json()["id"] for response in responses] == [reply_id] * 3


async def test_reply_over_the_rate_limit_returns_429(post_reply, responder):
    for _ in range(REPLY_RATE_LIMIT.max_count):
        await post_reply(responder.headers)

    assert get_error(await post_reply(responder.headers)) == (429, "rate_limited")
