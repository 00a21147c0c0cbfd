from tests.community.post_factory import create_block, create_request
from tests.responses import get_item_ids


async def fetch_unread_count(client, caller):
    return (await client.get("/me/unread", headers=caller.headers)).json()["requestCount"]


async def test_replies_count_as_one_unread_thread(
    client, factory, post_reply, requester, responder
):
    await post_reply(responder.headers)
    await post_reply(await factory.create_headers(await factory.create_user()))

    assert await fetch_unread_count(client, requester) == 1


async def test_own_reply_is_not_unread(client, post_reply, requester):
    await post_reply(requester.headers)

    assert await fetch_unread_count(client, requester) == 0


async def test_later_reply_is_unread_for_a_participant(client, post_reply, requester, responder):
    await post_reply(responder.headers)

    await post_reply(requester.headers)

    assert await fetch_unread_count(client, responder) == 1


async def test_feed_flags_only_the_unread_request(
    client, factory, post_reply, requester, responder
):
    await create_request(factory, requester.user)
    await post_reply(responder.headers)

    items = (await client.get("/requests", headers=requester.headers)).json()["items"]

    assert [item["isUnread"] for item in items] == [False, True]


async def test_is_unread_filter_returns_only_unread_requests(
    client, factory, post_reply, requester, responder, material_request
):
    await create_request(factory, requester.user)
    await post_reply(responder.headers)

    response = await client.get("/requests?isUnread=true", headers=requester.headers)

    assert get_item_ids(response) == [str(material_request.id)]


async def test_marking_seen_clears_only_the_callers_count(
    client, post_reply, requester, responder, thread_path
):
    await post_reply(responder.headers)
    await post_reply(requester.headers)

    await client.post(f"{thread_path}/seen", headers=requester.headers)

    assert await fetch_unread_count(client, requester) == 0
    assert await fetch_unread_count(client, responder) == 1


async def test_blocking_clears_the_users_unread_replies(
    client, factory, post_reply, requester, responder
):
    await post_reply(responder.headers)

    await create_block(factory, requester.user, responder.user)

    assert await fetch_unread_count(client, requester) == 0
