import uuid

import pytest

from pastwise.catalogue.service import create_course, find_course_by_code
from pastwise.core.errors import ConflictError, InvalidInputError
from pastwise.core.pagination import PAGE_SIZE


@pytest.fixture
def search_codes(fetch_all_items):
    async def search_course_codes(**parameters):
        return [item["code"] for item in await fetch_all_items("/courses", **parameters)]

    return search_course_codes


@pytest.fixture
async def course_arguments(factory):
    course = await factory.create_course("CSC 201", former_codes=["COS 211"])
    return {
        "department_id": course.department_id,
        "code": "csc-305",
        "title": "Compilers",
        "level": 300,
    }


@pytest.mark.parametrize(
    ("parameters", "expected_codes"),
    [
        ({}, ["CSC 201", "CSC 301", "EEE 201", "ENG 101"]),
        ({"q": "ZVU"}, ["CSC 201", "CSC 301", "EEE 201", "ENG 101"]),
        ({"q": "csc"}, ["CSC 201", "CSC 301"]),
        ({"q": "csc 2"}, ["CSC 201"]),
        ({"q": "cos211"}, ["CSC 201"]),
        ({"q": "data struc"}, ["CSC 201"]),
        ({"q": "data structres"}, ["CSC 201"]),
        ({"q": "eng"}, ["ENG 101", "EEE 201"]),
        ({"q": "csc", "level": 300}, ["CSC 301"]),
        ({"q": "astronomy"}, []),
    ],
)
async def test_course_search_returns_the_expected_codes(
    factory, search_codes, parameters, expected_codes
):
    await factory.create_course("ENG 101", title="Phonetics")
    await factory.create_course("EEE 201", title="Engineering Drawing")
    await factory.create_course("CSC 301", title="Compilers", level=300)
    await factory.create_course("CSC 201", former_codes=["COS 211"])

    assert await search_codes(**parameters) == expected_codes


async def test_course_pages_contain_each_course_once(factory, search_codes):
    exact_codes = [f"STA {101 + index}" for index in range(PAGE_SIZE + 1)]
    partial_codes = [f"ECO {101 + index}" for index in range(PAGE_SIZE + 1)]
    for code in exact_codes:
        await factory.create_course(code, title="Statistics")
    for code in partial_codes:
        await factory.create_course(code, title="Applied Statistics")

    assert await search_codes(q="statistics") == exact_codes + partial_codes


@pytest.mark.parametrize("code", ["CSC305", "cos 315"])
async def test_created_course_is_found_by_each_code(db_session, course_arguments, code):
    await create_course(db_session, **course_arguments, former_codes=["cos315"])

    course = await find_course_by_code(db_session, code)

    assert (course.code, course.former_codes) == ("CSC 305", ["COS 315"])


@pytest.mark.parametrize("code", ["csc201", "COS 211"])
async def test_duplicate_code_raises_a_conflict(db_session, course_arguments, code):
    with pytest.raises(ConflictError) as error:
        await create_course(db_session, **course_arguments | {"code": code})

    assert error.value.code == "course_code_taken"


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"department_id": uuid.UUID(int=1)}, "unknown_department"),
        ({"code": "Compilers"}, "invalid_course_code"),
        ({"level": 250}, "invalid_level"),
    ],
)
async def test_invalid_course_is_rejected(db_session, course_arguments, overrides, expected_code):
    with pytest.raises(InvalidInputError) as error:
        await create_course(db_session, **course_arguments | overrides)

    assert error.value.code == expected_code
