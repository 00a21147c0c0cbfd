import asyncio

import pytest

from tests.community.post_factory import create_caller, create_request
from tests.factory import build_pdf
from tests.responses import get_error, get_item_ids


@pytest.fixture
def upload_paper(client, factory, student):
    async def send_upload(**fields):
        await factory.get_default_course()
        form = {"type": "past_question", "courseCode": "CSC 201", "sessionYear": "2023/2024"}
        files = {"files": ("paper.pdf", build_pdf("Question 1"))}
        return await client.post(
            "/uploads", data=form | fields, files=files, headers=student.headers
        )

    return send_upload


@pytest.fixture
async def pending_material(factory, student):
    return await factory.create_material(author=student.user, status="pending")


async def fetch_unread_counts(client, caller):
    return (await client.get("/me/unread", headers=caller.headers)).json()


async def test_approval_publishes_the_material(client, decide_item, pending_material):
    await decide_item(pending_material.id, "approve")

    assert get_item_ids(await client.get("/materials")) == [str(pending_material.id)]


async def test_author_sees_the_rejection_reason(client, decide_item, student, pending_material):
    await decide_item(pending_material.id, "reject", reason="Blurred")

    detail = (await client.get(f"/materials/{pending_material.id}", headers=student.headers)).json()

    assert (detail["status"], detail["rejectReason"]) == ("rejected", "Blurred")


async def test_rejection_requires_a_reason(decide_item, pending_material):
    response = await decide_item(pending_material.id, "reject", reason=" ")

    assert get_error(response) == (422, "invalid_request")


async def test_decision_records_the_moderator(decide_item, fetch_item, pending_material):
    await decide_item(pending_material.id, "reject", reason="Blurred")

    [decision] = (await fetch_item(pending_material.id))["decisions"]

    expected_fields = {"action": "reject", "reason": "Blurred", "moderatorName": "Ngozi Bello"}
    assert decision.items() >= expected_fields.items()


async def test_second_of_two_concurrent_decisions_returns_409(
    client, factory, decide_item, pending_material
):
    other_moderator = await create_caller(factory, role="moderator")

    responses = await asyncio.gather(
        decide_item(pending_material.id, "reject", reason="Blurred"),
        client.post(f"/moderation/{pending_material.id}/approve", headers=other_moderator.headers),
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "already_decided")]


async def test_rejected_file_can_be_sent_again(decide_item, upload_paper):
    await decide_item((await upload_paper()).json()["id"], "reject", reason="Wrong course")

    assert (await upload_paper()).json()["status"] == "pending"


async def test_file_that_was_taken_down_cannot_be_sent_again(decide_item, upload_paper):
    material_id = (await upload_paper()).json()["id"]
    await decide_item(material_id, "approve")

    await decide_item(material_id, "take-down", reason="Copyright")

    assert get_error(await upload_paper()) == (409, "file_taken_down")


async def test_takedown_hides_the_material(client, factory, decide_item):
    material = await factory.create_material()

    await decide_item(material.id, "take-down", reason="Copyright")

    assert (await client.get(f"/materials/{material.id}")).status_code == 404


async def test_pending_material_cannot_be_taken_down(decide_item, pending_material):
    response = await decide_item(pending_material.id, "take-down", reason="Copyright")

    assert get_error(response) == (409, "not_published")


async def test_approval_posts_the_linking_reply(client, factory, decide_item, upload_paper):
    material_request = await create_request(factory)
    material_id = (await upload_paper(requestId=str(material_request.id))).json()["id"]

    await decide_item(material_id, "approve")

    [reply] = (await client.get(f"/requests/{material_request.id}/replies")).json()["items"]
    assert (reply["authorName"], reply["material"]["id"]) == ("Seyi Ojo", material_id)


async def test_approved_solution_marks_its_request_unread(client, factory, decide_item, student):
    material_request = await create_request(factory, student.user)
    solution = await factory.create_solution(
        request_id=material_request.id, author=await factory.create_user(), status="pending"
    )

    await decide_item(solution.id, "approve")

    assert await fetch_unread_counts(client, student) == {"requestCount": 1, "uploadCount": 0}


async def test_decision_is_unread_for_the_author(client, decide_item, student, pending_material):
    await decide_item(pending_material.id, "approve")

    assert await fetch_unread_counts(client, student) == {"requestCount": 0, "uploadCount": 1}


async def test_marking_uploads_seen_clears_the_count(
    client, decide_item, student, pending_material
):
    await decide_item(pending_material.id, "approve")

    await client.post("/me/uploads/seen", headers=student.headers)

    assert (await fetch_unread_counts(client, student))["uploadCount"] == 0
