import uuid

from pastwise.core.clock import get_current_time
from pastwise.core.pagination import PAGE_SIZE
from tests.community.post_factory import create_reply, create_request
from tests.responses import get_error, get_item_ids


async def test_guest_pages_through_the_feed_newest_first(client, factory, requester):
    requests = [await create_request(factory, requester.user) for _ in range(PAGE_SIZE + 1)]

    first_page = await client.get("/requests")
    second_page = await client.get("/requests", params={"cursor": first_page.json()["nextCursor"]})

    expected_ids = [str(request.id) for request in reversed(requests)]
    assert get_item_ids(first_page) + get_item_ids(second_page) == expected_ids


async def test_course_filter_accepts_a_former_code(client, factory, material_request):
    course = await factory.create_course("MTH 201", former_codes=["MAT 201"])
    expected_request = await create_request(factory, course=course)

    response = await client.get("/requests?course=mat201")

    assert get_item_ids(response) == [str(expected_request.id)]


async def test_unknown_course_filter_returns_no_requests(client, material_request):
    assert get_item_ids(await client.get("/requests?course=XYZ999")) == []


async def test_state_filter_returns_only_that_state(client, factory, material_request):
    expected_request = await create_request(factory, state="fulfilled")

    response = await client.get("/requests?state=fulfilled")

    assert get_item_ids(response) == [str(expected_request.id)]


async def test_is_mine_returns_the_callers_requests(client, factory, requester, material_request):
    await create_request(factory)

    response = await client.get("/requests?isMine=true", headers=requester.headers)

    assert get_item_ids(response) == [str(material_request.id)]


async def test_page_counts_the_callers_open_requests(client, factory, requester, material_request):
    await create_request(factory)
    await create_request(factory, requester.user, state="closed")

    page = (await client.get("/requests?state=closed", headers=requester.headers)).json()

    assert (page["openRequestCount"], page["openRequestLimit"]) == (1, 5)


async def test_counts_include_only_the_requests_public_items(client, factory, material_request):
    await create_reply(factory)
    await create_reply(factory, material_request)
    await create_reply(factory, material_request)
    await create_reply(factory, material_request, taken_down_at=get_current_time())
    await factory.create_solution(request_id=material_request.id)
    await factory.create_solution(request_id=material_request.id, status="pending")

    item = (await client.get("/requests")).json()["items"][-1]

    assert (item["replyCount"], item["solutionCount"]) == (2, 1)


async def test_pending_solution_is_visible_only_to_its_author(
    client, factory, requester, responder, material_request, thread_path
):
    for status in ["approved", "pending", "rejected"]:
        await factory.create_solution(
            request_id=material_request.id, author=responder.user, status=status
        )

    requester_detail = (await client.get(thread_path, headers=requester.headers)).json()
    responder_detail = (await client.get(thread_path, headers=responder.headers)).json()

    assert [item["status"] for item in requester_detail["solutions"]] == ["approved"]
    assert [item["status"] for item in responder_detail["solutions"]] == ["approved", "pending"]


async def test_can_fulfil_is_true_only_for_the_author(
    client, factory, requester, responder, material_request, thread_path
):
    await create_reply(factory, material_request, material_id=(await factory.create_material()).id)

    responses = [
        await client.get(thread_path, headers=headers)
        for headers in [requester.headers, responder.headers, {}]
    ]

    assert [response.json()["canFulfil"] for response in responses] == [True, False, False]


async def test_unknown_request_returns_404(client):
    response = await client.get(f"/requests/{uuid.uuid4()}/replies")

    assert get_error(response) == (404, "request_not_found")
