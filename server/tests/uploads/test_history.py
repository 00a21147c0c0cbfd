import pytest

from pastwise.core.clock import get_current_time
from tests.community.post_factory import create_request
from tests.factory import build_pdf


@pytest.fixture
async def material_with_solution_and_key(moderator, factory):
    material = await factory.create_material(author=moderator.user, title="Final exam")
    await factory.create_solution(material, author=moderator.user, status="pending")
    await factory.create_answer_key(material, author=moderator.user, status="rejected")
    return material


@pytest.mark.usefixtures("material_with_solution_and_key")
async def test_list_contains_every_kind_newest_first(moderator):
    items = (await moderator.list_uploads())["items"]

    assert [(item["kind"], item["status"], item["rejectReason"]) for item in items] == [
        ("answer_key", "rejected", "The pages are blurred."),
        ("solution", "pending", None),
        ("material", "approved", None),
    ]


async def test_every_kind_has_the_details_of_its_material(
    moderator, material_with_solution_and_key
):
    items = (await moderator.list_uploads())["items"]

    assert {(item["title"], item["course"]["code"], item["materialId"]) for item in items} == {
        ("Final exam", "CSC 201", str(material_with_solution_and_key.id))
    }


async def test_solution_to_a_request_has_the_course_title(student, factory, material_request):
    await factory.create_solution(author=student.user, request_id=material_request.id)

    [item] = (await student.list_uploads())["items"]

    assert (item["title"], item["materialId"]) == ("Data Structures", None)
    assert item["requestId"] == str(material_request.id)


async def test_takedown_is_distinct_from_rejection(student, factory):
    await factory.create_material(author=student.user, status="rejected")
    await factory.create_material(
        author=student.user, status="rejected", taken_down_at=get_current_time()
    )

    items = (await student.list_uploads())["items"]

    assert [item["isTakenDown"] for item in items] == [True, False]


async def test_list_excludes_other_users_uploads(student, moderator, factory):
    await factory.create_material(author=student.user)

    assert await moderator.list_uploads() == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(("material_count", "solution_count"), [(21, 0), (11, 11)])
async def test_cursor_returns_each_upload_once(student, factory, material_count, solution_count):
    columns = {"author": student.user, "created_at": get_current_time()}
    uploads = [await factory.create_material(**columns) for _ in range(material_count)]
    uploads += [await factory.create_solution(**columns) for _ in range(solution_count)]

    first_page = await student.list_uploads()
    second_page = await student.list_uploads(cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == sorted((str(upload.id) for upload in uploads), reverse=True)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(("state", "is_linked"), [("open", True), ("closed", False)])
async def test_rejected_material_names_its_request_unless_closed(
    client, factory, student, moderator, state, is_linked
):
    request = await create_request(factory, state=state)
    upload = await student.upload_material(build_pdf("Question 1"), requestId=request.id)
    path = f"/moderation/{upload.json()['id']}/reject"
    await client.post(path, json={"reason": "Blurred"}, headers=moderator.headers)

    [item] = (await student.list_uploads())["items"]

    assert item["status"] == "rejected"
    assert item["requestId"] == (str(request.id) if is_linked else None)
