import pytest

from pastwise.core.pagination import encode_cursor


async def test_combined_filters_list_only_matching_approved_materials(
    factory, create_course_material, search_ids
):
    material = await factory.create_material()
    await factory.create_material(status="pending")
    await factory.create_material(status="rejected")
    await create_course_material("CSC 202")
    await create_course_material("GST 201", faculty_name="General Studies", is_general=True)

    material_ids = await search_ids(
        faculty=str(material.course.faculty_id),
        department=str(material.course.department_id),
        level=200,
        course="CSC 201",
    )

    assert material_ids == [material.id]


@pytest.mark.parametrize("query", ["", "data structures", "recursion"])
@pytest.mark.parametrize(
    "name", ["faculty", "department", "level", "type", "course", "sessionYear"]
)
async def test_each_filter_applies_to_listing_titles_and_pages(
    factory, create_paper, search_ids, name, query
):
    material = await create_paper("Explain recursion.")
    other_course = await factory.create_course("ENG 301", "Arts", "English", level=300)
    await create_paper(
        "Explain recursion.", course=other_course, type="note", session_year="2020/2021"
    )
    values = {
        "faculty": str(material.course.faculty_id),
        "department": str(material.course.department_id),
        "level": 200,
        "type": "past_question",
        "course": " csc-201",
        "sessionYear": "2023/2024",
    }

    assert await search_ids(query, **{name: values[name]}) == [material.id]


async def test_faculty_filter_includes_general_courses(factory, create_course_material, search_ids):
    course = await factory.create_course()
    general = await create_course_material("GST 101", faculty_name="Arts", is_general=True)

    assert await search_ids(faculty=str(course.faculty_id)) == [general.id]


async def test_department_filter_excludes_general_courses_of_other_departments(
    factory, create_course_material, search_ids
):
    course = await factory.create_course()
    await create_course_material("GST 101", faculty_name="Arts", is_general=True)

    assert await search_ids(department=str(course.department_id)) == []


async def test_unknown_course_filter_returns_no_materials(factory, search_ids):
    await factory.create_material()

    assert await search_ids(course="CSC 999") == []


async def test_search_omits_the_callers_own_pending_material(client, factory):
    moderator = await factory.create_moderator()
    await factory.create_material(author=moderator, status="pending")

    response = await client.get("/materials", headers=await factory.create_headers(moderator))

    assert response.json()["items"] == []


@pytest.mark.parametrize("path", ["/materials", "/courses"])
@pytest.mark.parametrize(
    "query", ["???", "%", "_", "'", '"', "\\", "x:* & !(y", "x <-> y", "\u02bc", "x\u02bcy", "📚"]
)
async def test_punctuation_returns_an_empty_list(create_paper, fetch_all_items, path, query):
    await create_paper("Answer all questions.")

    assert await fetch_all_items(path, q=query) == []


@pytest.mark.parametrize("path", ["/materials", "/courses"])
@pytest.mark.parametrize(
    "parameters",
    [
        {"q": "csc\x00201"},
        {"q": "a" * 5000},
        {"level": 10**30},
        {"faculty": "science"},
        {"cursor": "é"},
        {"cursor": encode_cursor(True, "\x00")},
        {"cursor": encode_cursor(7, 10**30, "2023/2024", True, "0" * 32)},
        {"cursor": encode_cursor(7, 0, "\x00", True, "0" * 32)},
    ],
)
async def test_invalid_parameter_returns_422(client, path, parameters):
    response = await client.get(path, params=parameters)

    assert response.status_code == 422


async def test_invalid_session_year_returns_its_error_code(client):
    response = await client.get("/materials", params={"sessionYear": "2023/2025"})

    assert response.json()["code"] == "invalid_session_year"
