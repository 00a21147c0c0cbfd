import uuid

import pytest

from tests.community.post_factory import create_block, create_reply
from tests.responses import get_error, get_item_ids


async def test_blocking_twice_lists_the_user_once(client, requester, responder):
    for _ in range(2):
        response = await client.put(f"/me/blocks/{responder.user.id}", headers=requester.headers)
        assert response.status_code == 204

    [item] = (await client.get("/me/blocks", headers=requester.headers)).json()["items"]

    assert (item["userId"], item["displayName"]) == (str(responder.user.id), "Zainab Musa")


async def test_blocked_users_request_is_hidden_only_from_the_blocker(
    client, factory, requester, responder, material_request
):
    await create_block(factory, responder.user, requester.user)

    assert get_item_ids(await client.get("/requests", headers=responder.headers)) == []
    assert get_item_ids(await client.get("/requests")) == [str(material_request.id)]


@pytest.fixture
async def blocked_reply(factory, requester, responder, material_request):
    await create_block(factory, requester.user, responder.user)
    return await create_reply(factory, material_request, responder.user)


@pytest.mark.usefixtures("blocked_reply")
async def test_blocked_users_reply_is_hidden(
    client, factory, requester, material_request, thread_path
):
    visible_reply = await create_reply(factory, material_request)

    response = await client.get(f"{thread_path}/replies", headers=requester.headers)

    assert get_item_ids(response) == [str(visible_reply.id)]


@pytest.mark.usefixtures("blocked_reply")
async def test_blocked_users_reply_is_not_counted(
    client, factory, requester, material_request, thread_path
):
    await create_reply(factory, material_request)

    response = await client.get(thread_path, headers=requester.headers)

    assert response.json()["replyCount"] == 1


async def test_unblocking_restores_the_users_requests(
    client, factory, requester, responder, thread_path
):
    await create_block(factory, responder.user, requester.user)

    await client.delete(f"/me/blocks/{requester.user.id}", headers=responder.headers)

    assert (await client.get(thread_path, headers=responder.headers)).status_code == 200


async def test_blocking_oneself_returns_422(client, requester):
    response = await client.put(f"/me/blocks/{requester.user.id}", headers=requester.headers)

    assert get_error(response) == (422, "cannot_block_self")


async def test_blocking_an_unknown_user_returns_404(client, requester):
    response = await client.put(f"/me/blocks/{uuid.uuid4()}", headers=requester.headers)

    assert get_error(response) == (404, "user_not_found")
