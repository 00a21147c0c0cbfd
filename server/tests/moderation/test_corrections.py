import pytest

from tests.responses import get_error


@pytest.fixture
def patch_item(client, moderator):
    async def send_changes(item, **changes):
        return await client.patch(f"/moderation/{item.id}", json=changes, headers=moderator.headers)

    return send_changes


@pytest.mark.parametrize("status", ["pending", "approved"])
async def test_correction_changes_the_details_and_keeps_the_status(factory, patch_item, status):
    material = await factory.create_material(status=status)
    await factory.create_course("MTH 201")
    changes = {"title": "Limits", "type": "note", "sessionYear": "2020/2021"}

    response = await patch_item(material, courseCode="mth201", **changes)

    assert response.json()["material"].items() >= (changes | {"status": status}).items()
    assert response.json()["material"]["course"]["code"] == "MTH 201"


async def test_correction_is_recorded(factory, patch_item):
    response = await patch_item(await factory.create_material(), title="Limits")

    [decision] = response.json()["decisions"]
    assert (decision["action"], decision["reason"]) == ("edit", '{"title":"Limits"}')


async def test_solutions_follow_their_materials_course_and_session(factory, fetch_item, patch_item):
    material = await factory.create_material()
    solution = await factory.create_solution(material)
    await factory.create_course("MTH 201")

    await patch_item(material, courseCode="MTH 201", sessionYear="2020/2021")

    detail = (await fetch_item(solution.id))["solution"]
    assert (detail["course"]["code"], detail["sessionYear"]) == ("MTH 201", "2020/2021")


async def test_key_price_is_editable(factory, patch_item):
    response = await patch_item(await factory.create_answer_key(), priceNaira=750)

    assert response.json()["answerKey"]["priceNaira"] == 750


@pytest.mark.parametrize("key_status", ["pending", "approved"])
async def test_material_with_a_key_stays_a_past_question(factory, patch_item, key_status):
    material = await factory.create_material()
    await factory.create_answer_key(material, status=key_status)

    assert get_error(await patch_item(material, type="note")) == (409, "material_has_answer_key")


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"priceNaira": 500}, "field_not_editable"),
        ({"priceNaira": 10**30}, "invalid_request"),
        ({"title": " "}, "invalid_request"),
        ({"courseCode": "XYZ 999"}, "unknown_course"),
        ({"sessionYear": "2020"}, "invalid_session_year"),
    ],
)
async def test_invalid_correction_returns_422(factory, patch_item, changes, expected_code):
    response = await patch_item(await factory.create_material(), **changes)

    assert get_error(response) == (422, expected_code)
