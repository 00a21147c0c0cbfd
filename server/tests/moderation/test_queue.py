import uuid

import pytest

from pastwise.core.pagination import PAGE_SIZE
from pastwise.moderation.moderator_router import router
from tests.responses import get_error, get_item_ids


@pytest.fixture
async def mixed_queue(factory, post_report, suggest_course):
    published_material = await factory.create_material()
    await post_report("material", published_material)
    await factory.create_solution(status="pending")
    await factory.create_material(status="pending")
    await suggest_course()
    await factory.create_answer_key(published_material, status="pending")
    await factory.create_material(status="pending")
    await factory.create_material(status="rejected")


@pytest.mark.parametrize("route", router.routes, ids=lambda route: route.name)
async def test_student_cannot_call_a_moderator_route(client, student, route):
    [method] = route.methods
    path = route.path.format(item_id=uuid.uuid4(), user_id=uuid.uuid4())

    response = await client.request(method, path, headers=student.headers)

    assert get_error(response) == (403, "moderator_required")


async def test_queue_lists_undecided_items_oldest_first(fetch_queue, mixed_queue):
    kinds = [item["kind"] for item in (await fetch_queue()).json()["items"]]

    assert kinds == [
        "report",
        "solution",
        "material",
        "course_suggestion",
        "answer_key",
        "material",
    ]


async def test_kind_filters_the_items_but_not_the_counts(fetch_queue, mixed_queue):
    page = (await fetch_queue(kind="solution")).json()

    assert [item["kind"] for item in page["items"]] == ["solution"]
    assert page["counts"] == {
        "material": 2,
        "solution": 1,
        "answerKey": 1,
        "report": 1,
        "courseSuggestion": 1,
    }


async def test_cursor_pages_across_kinds(factory, fetch_queue):
    rows = [await factory.create_solution(status="pending") for _ in range(PAGE_SIZE - 1)]
    rows += [await factory.create_material(status="pending") for _ in range(2)]

    first_page = await fetch_queue()
    second_page = await fetch_queue(cursor=first_page.json()["nextCursor"])

    assert get_item_ids(first_page) + get_item_ids(second_page) == [str(row.id) for row in rows]


async def test_detail_lists_materials_with_the_same_course_type_and_session(factory, fetch_item):
    pending_material = await factory.create_material(status="pending")
    expected_material = await factory.create_material()
    await factory.create_material(type="note")
    await factory.create_material(session_year="2019/2020")
    await factory.create_material(await factory.create_course("MTH 201"))

    detail = await fetch_item(pending_material.id)

    assert [item["id"] for item in detail["existingMaterials"]] == [str(expected_material.id)]


async def test_answer_key_item_includes_its_past_question(factory, fetch_item):
    answer_key = await factory.create_answer_key(status="pending")

    detail = await fetch_item(answer_key.id)

    assert detail["material"]["id"] == str(answer_key.material_id)


async def test_unknown_item_returns_404(decide_item):
    response = await decide_item(uuid.uuid4(), "approve")

    assert get_error(response) == (404, "moderation_item_not_found")
