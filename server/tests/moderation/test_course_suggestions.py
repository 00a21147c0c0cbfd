import pytest

from tests.responses import get_error, get_item_ids


@pytest.fixture
async def add_course(factory, decide_item):
    department_id = str((await factory.get_default_course()).department_id)

    async def send_course(suggestion_response):
        course = {
            "code": "BIO 305",
            "title": "Ecology",
            "departmentId": department_id,
            "level": 300,
        }
        return await decide_item(suggestion_response.json()["id"], "add-course", **course)

    return send_course


async def test_suggestion_is_queued_with_a_normalized_code(suggest_course, fetch_queue):
    await suggest_course(" bio-305 ", title="Ecology")

    [item] = (await fetch_queue()).json()["items"]
    assert item["courseSuggestion"].items() >= {"courseCode": "BIO 305", "title": "Ecology"}.items()


async def test_repeated_suggestion_is_queued_once(suggest_course, fetch_queue):
    first_response = await suggest_course(" bio-305 ", title="Ecology")

    await suggest_course("BIO305", title="Ecology")

    assert get_item_ids(await fetch_queue()) == [first_response.json()["id"]]


async def test_existing_course_cannot_be_suggested(factory, suggest_course):
    await factory.create_course("CSC 201")

    assert get_error(await suggest_course("csc201")) == (409, "course_code_taken")


async def test_malformed_code_returns_422(suggest_course):
    assert get_error(await suggest_course("Ecology")) == (422, "invalid_course_code")


async def test_added_course_is_searchable(client, suggest_course, add_course):
    response = await add_course(await suggest_course())

    assert get_item_ids(await client.get("/courses?q=bio305")) == [response.json()["id"]]


async def test_adding_a_course_resolves_every_suggestion_of_its_code(
    suggest_course, add_course, fetch_queue
):
    await suggest_course("BIO 305", title="Ecology")
    other_suggestion = await suggest_course("BIO 306")

    await add_course(await suggest_course("BIO 305"))

    assert get_item_ids(await fetch_queue()) == [other_suggestion.json()["id"]]


async def test_dismissed_suggestion_cannot_be_added(suggest_course, decide_item, add_course):
    suggestion = await suggest_course()
    await decide_item(suggestion.json()["id"], "dismiss")

    assert get_error(await add_course(suggestion)) == (409, "already_decided")
