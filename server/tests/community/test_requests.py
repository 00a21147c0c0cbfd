import asyncio
from datetime import timedelta

import pytest

from pastwise.community.jobs import create_jobs
from pastwise.community.models import MaterialRequest
from pastwise.community.service import REQUEST_RATE_LIMIT
from pastwise.core.clock import get_current_time
from tests.community.post_factory import create_caller, create_reply, create_request
from tests.responses import get_error

REQUEST_BODY = {"courseCode": "csc201", "type": "test", "year": "2022/2023", "body": " Anyone? "}


@pytest.fixture
async def post_request(client, factory):
    await factory.get_default_course()

    async def send_request(headers, **fields):
        return await client.post("/requests", json=REQUEST_BODY | fields, headers=headers)

    return send_request


async def test_posting_returns_the_open_request(post_request, requester):
    response = await post_request(requester.headers)

    expected_fields = {
        "courseCode": "CSC 201",
        "type": "test",
        "year": "2022/2023",
        "body": "Anyone?",
        "state": "open",
        "authorId": str(requester.user.id),
        "authorName": "Ifeanyi Eze",
        "replyCount": 0,
        "solutionCount": 0,
    }
    assert response.status_code == 201
    assert response.json().items() >= expected_fields.items()


async def test_year_is_optional(post_request, requester):
    response = await post_request(requester.headers, year=None)

    assert response.json()["year"] is None


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"courseCode": "XYZ 999"}, "unknown_course"),
        ({"year": "2022/2024"}, "invalid_session_year"),
        ({"body": "   "}, "invalid_request"),
        ({"body": "a" * 501}, "invalid_request"),
        ({"body": "a\x00b"}, "invalid_request"),
    ],
)
async def test_invalid_field_returns_422(post_request, requester, fields, expected_code):
    response = await post_request(requester.headers, **fields)

    assert get_error(response) == (422, expected_code)


async def test_guest_cannot_post(post_request):
    assert get_error(await post_request({})) == (401, "sign_in_required")


async def test_posting_requires_a_display_name(post_request, factory):
    caller = await create_caller(factory, display_name=None)

    assert get_error(await post_request(caller.headers)) == (403, "profile_incomplete")


async def test_sixth_open_request_returns_409(post_request, factory, requester):
    for _ in range(5):
        await create_request(factory, requester.user)

    assert get_error(await post_request(requester.headers)) == (409, "too_many_open_requests")


async def test_concurrent_posts_open_exactly_five_requests(post_request, requester):
    responses = await asyncio.gather(*(post_request(requester.headers) for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [201] * 5 + [409] * 7


async def test_only_open_requests_count_toward_the_limit(post_request, factory, requester):
    for state in ["open"] * 4 + ["closed", "fulfilled"]:
        await create_request(factory, requester.user, state=state)

    assert (await post_request(requester.headers)).status_code == 201


async def test_concurrent_retries_of_the_fifth_request_return_one_request(
    post_request, factory, requester
):
    for _ in range(4):
        await create_request(factory, requester.user)
    headers = requester.headers | {"Idempotency-Key": "first"}

    responses = await asyncio.gather(*(post_request(headers) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_idempotency_key_with_other_content_returns_409(post_request, requester):
    headers = requester.headers | {"Idempotency-Key": "first"}
    await post_request(headers)

    response = await post_request(headers, body="Edited")

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_idempotency_keys_are_separate_per_user(post_request, requester, responder):
    await post_request(requester.headers | {"Idempotency-Key": "first"})

    response = await post_request(responder.headers | {"Idempotency-Key": "first"})

    assert response.json()["authorId"] == str(responder.user.id)


async def test_closing_requests_does_not_bypass_the_rate_limit(client, post_request, requester):
    for _ in range(REQUEST_RATE_LIMIT.max_count):
        request_id = (await post_request(requester.headers)).json()["id"]
        await client.post(f"/requests/{request_id}/close", headers=requester.headers)

    assert get_error(await post_request(requester.headers)) == (429, "rate_limited")


async def test_author_fulfils_a_request_with_a_linked_material(
    client, factory, requester, material_request, thread_path
):
    await create_reply(factory, material_request, material_id=(await factory.create_material()).id)

    response = await client.post(f"{thread_path}/fulfil", headers=requester.headers)

    assert response.json()["state"] == "fulfilled"


async def test_fulfilling_requires_a_link_to_an_approved_material(
    client, factory, requester, material_request, thread_path
):
    material = await factory.create_material(status="rejected")
    await create_reply(factory, material_request, material_id=material.id)
    await create_reply(factory, material_request)

    response = await client.post(f"{thread_path}/fulfil", headers=requester.headers)

    assert get_error(response) == (409, "no_linked_material")


async def test_author_closes_a_request(client, requester, thread_path):
    response = await client.post(f"{thread_path}/close", headers=requester.headers)

    assert response.json()["state"] == "closed"


@pytest.mark.parametrize("action", ["fulfil", "close"])
async def test_other_student_cannot_change_the_state(client, responder, thread_path, action):
    response = await client.post(f"{thread_path}/{action}", headers=responder.headers)

    assert get_error(response) == (403, "not_request_author")


@pytest.mark.parametrize(
    ("state", "age", "expected_state"),
    [
        ("open", timedelta(days=59, hours=23), "open"),
        ("open", timedelta(days=60), "closed"),
        ("fulfilled", timedelta(days=90), "fulfilled"),
    ],
)
async def test_job_closes_open_requests_after_sixty_days(
    factory, session_factory, state, age, expected_state
):
    await create_request(factory, state=state, created_at=get_current_time() - age)
    [job] = create_jobs()

    await job.run(session_factory)

    assert (await factory.find_row(MaterialRequest)).state == expected_state
