"""Search builds its results in SQL, so these tests compare them with the detail endpoints."""

import pytest

from pastwise.core.clock import get_current_time


@pytest.fixture
def fetch_only_result(fetch_all_items):
    async def fetch_result():
        [result] = await fetch_all_items("/materials")
        return result

    return fetch_result


async def test_result_has_the_values_of_the_material_detail(client, factory, fetch_only_result):
    course = await factory.create_course(former_codes=["CMP 201"])
    document = await factory.create_document(preview_key="preview.webp", preview_size_bytes=7000)
    material = await factory.create_material(course, document=document, title='Oríkì "1" \\ 2')
    await factory.create_answer_key(material)

    result = await fetch_only_result()

    detail = (await client.get(f"/materials/{material.id}")).json()
    assert result == {name: detail.get(name) for name in result}


async def test_matched_course_has_the_values_of_the_course_list(client, factory, fetch_all_items):
    course = await factory.create_course(former_codes=["CMP 201"], semester="first")
    await factory.create_material(course)

    response = await client.get("/materials", params={"q": course.code})

    assert [response.json()["matchedCourse"]] == await fetch_all_items("/courses")


async def test_result_credits_the_uploader(factory, fetch_only_result):
    await factory.create_material(author=await factory.create_user(display_name="Tunde Bello"))

    assert (await fetch_only_result())["uploaderName"] == "Tunde Bello"


async def test_result_credits_a_suspended_uploader_as_former_student(factory, fetch_only_result):
    await factory.create_material(author=await factory.create_user(suspended_at=get_current_time()))

    assert (await fetch_only_result())["uploaderName"] == "Former student"


async def test_result_credits_a_deleted_uploader_as_former_student(
    client, factory, fetch_only_result
):
    author = await factory.create_user()
    await factory.create_material(author=author)

    await client.delete("/me", headers=await factory.create_headers(author))

    assert (await fetch_only_result())["uploaderName"] == "Former student"


async def test_imported_result_has_no_credit(factory, fetch_only_result):
    await factory.create_material(is_imported=True)

    assert (await fetch_only_result())["uploaderName"] is None
