import uuid

import pytest

from pastwise.core.clock import get_current_time
from tests.responses import get_error


def get_ids(items):
    return [uuid.UUID(item["id"]) for item in items]


async def test_university_returns_the_configured_names(client):
    response = await client.get("/university")

    assert response.json() == {
        "name": "Zuma Valley University",
        "formerName": "Federal University, Zuma",
        "aliases": ["ZVU", "FUZ"],
        "partnerCentreName": "Centre for Entrepreneurship and Mentorship",
        "supportEmail": "support@pastwise.example",
    }


async def test_faculties_and_departments_are_listed_by_name(client, factory):
    await factory.create_course("PHY 101", "Science", "Physics")
    await factory.create_course("CHM 101", "Science", "Chemistry")
    await factory.create_course("ENG 101", "Arts", "English")

    faculties = (await client.get("/faculties")).json()["items"]

    assert [
        (faculty["name"], [department["name"] for department in faculty["departments"]])
        for faculty in faculties
    ] == [("Arts", ["English"]), ("Science", ["Chemistry", "Physics"])]


@pytest.mark.parametrize(("level", "extra_levels"), [(200, []), (600, [600]), (700, [700])])
async def test_levels_above_500_are_listed_only_if_a_course_has_them(
    client, factory, level, extra_levels
):
    await factory.create_course(level=level)

    response = await client.get("/faculties")

    assert response.json()["levels"] == [100, 200, 300, 400, 500, *extra_levels]


async def test_course_lists_its_approved_materials_newest_session_first(client, factory):
    course = await factory.create_course()
    older = await factory.create_material(course, session_year="2020/2021")
    newer = await factory.create_material(course, session_year="2023/2024")
    await factory.create_material(course, status="pending")
    await factory.create_material(await factory.create_course("CSC 202"))

    body = (await client.get(f"/courses/{course.id}")).json()

    assert get_ids(body["materials"]) == [newer.id, older.id]
    assert body["materialCount"] == 2


async def test_course_includes_its_semester_and_department(client, factory):
    course = await factory.create_course(semester="first")

    body = (await client.get(f"/courses/{course.id}")).json()

    assert (body["semester"], body["departmentName"]) == ("first", "Computer Science")


async def test_course_lists_only_approved_solutions(client, factory):
    approved = await factory.create_solution()
    await factory.create_solution(status="pending")

    response = await client.get(f"/courses/{approved.course_id}")

    assert get_ids(response.json()["solutions"]) == [approved.id]


async def test_material_includes_its_answer_key_and_not_the_replacement(client, factory):
    material = await factory.create_material()
    answer_key = await factory.create_answer_key(material, price_naira=700)
    await factory.create_answer_key(material, replaces_id=answer_key.id, status="pending")

    body = (await client.get(f"/materials/{material.id}")).json()

    assert body["hasAnswerKey"] is True
    assert body["answerKey"]["productId"] == answer_key.product_id
    assert body["answerKey"]["priceNaira"] == 700


async def test_suspended_uploader_is_credited_as_former_student(client, factory):
    author = await factory.create_user(suspended_at=get_current_time())
    material = await factory.create_material(author=author)

    response = await client.get(f"/materials/{material.id}")

    assert response.json()["uploaderName"] == "Former student"


async def test_material_omits_a_pending_answer_key(client, factory):
    answer_key = await factory.create_answer_key(status="pending")

    body = (await client.get(f"/materials/{answer_key.material_id}")).json()

    assert (body["hasAnswerKey"], body["answerKey"]) == (False, None)


async def test_material_lists_approved_solutions_and_the_viewers_pending_ones(client, factory):
    material = await factory.create_material()
    viewer, other_user = await factory.create_user(), await factory.create_user()
    approved = await factory.create_solution(material, author=other_user)
    own_pending = await factory.create_solution(material, author=viewer, status="pending")
    await factory.create_solution(material, author=viewer, status="rejected")
    await factory.create_solution(material, author=other_user, status="pending")

    response = await client.get(
        f"/materials/{material.id}", headers=await factory.create_headers(viewer)
    )

    assert get_ids(response.json()["solutions"]) == [own_pending.id, approved.id]


async def test_guest_does_not_see_a_pending_solution_without_an_author(client, factory):
    material = await factory.create_material()
    await factory.create_solution(material, status="pending")

    response = await client.get(f"/materials/{material.id}")

    assert response.json()["solutions"] == []


async def test_material_counts_the_approved_materials_and_sessions_of_its_course(client, factory):
    material = await factory.create_material(session_year="2023/2024")
    await factory.create_material(session_year="2023/2024")
    await factory.create_material(session_year="2022/2023")
    await factory.create_material(session_year="2021/2022", status="pending")

    body = (await client.get(f"/materials/{material.id}")).json()

    assert (body["courseMaterialCount"], body["courseSessionCount"]) == (3, 2)


@pytest.mark.parametrize("resource", ["material", "solution"])
@pytest.mark.parametrize(
    ("status", "public_status_code"), [("approved", 200), ("pending", 404), ("rejected", 404)]
)
async def test_unapproved_submission_is_visible_only_to_its_author_and_moderators(
    client, factory, resource, status, public_status_code
):
    author = await factory.create_user()
    viewers = [None, await factory.create_user(), author, await factory.create_moderator()]
    submission = await getattr(factory, f"create_{resource}")(author=author, status=status)
    url = f"/{resource}s/{submission.id}"

    status_codes = [
        (await client.get(url, headers=await factory.create_headers(viewer))).status_code
        for viewer in viewers
    ]

    assert status_codes == [public_status_code, public_status_code, 200, 200]


@pytest.mark.parametrize("resource", ["course", "material", "solution"])
async def test_unknown_id_returns_404(client, resource):
    response = await client.get(f"/{resource}s/{uuid.uuid4()}")

    assert get_error(response) == (404, f"{resource}_not_found")
