import pytest

from pastwise.catalogue.search import ranking
from pastwise.catalogue.session_years import format_session_year
from pastwise.core.pagination import PAGE_SIZE


@pytest.fixture
def create_papers(create_paper):
    """Create materials across three sessions, and return their ids in result order."""

    async def create_materials(material_count, *page_texts, **columns):
        materials = [
            await create_paper(
                *page_texts, session_year=format_session_year(2020 + index % 3), **columns
            )
            for index in range(material_count)
        ]
        materials.sort(key=lambda material: (material.session_year, material.id), reverse=True)
        return [material.id for material in materials]

    return create_materials


@pytest.mark.parametrize("query", ["", "csc 201", "data structres", "csc 201 unmatched"])
async def test_pages_contain_each_material_once(create_papers, search_ids, query):
    expected_ids = await create_papers(PAGE_SIZE + 3)

    assert await search_ids(query) == expected_ids


@pytest.mark.parametrize("probe_material_count", [5, 300])
@pytest.mark.parametrize("title_match_count", [7, PAGE_SIZE])
async def test_paging_continues_across_tiers(
    create_papers, search_ids, monkeypatch, title_match_count, probe_material_count
):
    monkeypatch.setattr(ranking, "PROBE_MATERIAL_COUNT", probe_material_count)
    title_ids = await create_papers(title_match_count, "A binary tree.", title="Binary trees")
    phrase_ids = await create_papers(PAGE_SIZE + 2, "A tree of binary digits.", "A binary tree.")
    word_ids = await create_papers(PAGE_SIZE, "A tree of binary digits.")

    assert await search_ids("binary tree") == title_ids + phrase_ids + word_ids


async def test_paging_continues_across_hint_scores(create_papers, search_ids):
    other_ids = await create_papers(5)
    note_ids = await create_papers(PAGE_SIZE + 1, type="note")

    assert await search_ids("csc 201 notes") == note_ids + other_ids


async def test_past_questions_precede_other_types_of_their_session(factory, search_ids):
    notes = [await factory.create_material(type="note") for _ in range(5)]
    for _ in range(PAGE_SIZE + 1):
        await factory.create_material()

    material_ids = await search_ids("csc 201")

    assert material_ids[PAGE_SIZE + 1 :] == sorted((note.id for note in notes), reverse=True)


async def test_material_added_between_pages_does_not_repeat_a_row(client, factory, create_papers):
    expected_ids = await create_papers(PAGE_SIZE + 1)
    cursor = (await client.get("/materials")).json()["nextCursor"]
    await factory.create_material(session_year="2025/2026")

    response = await client.get("/materials", params={"cursor": cursor})

    assert [item["id"] for item in response.json()["items"]] == [str(expected_ids[-1])]


async def test_full_last_page_has_no_cursor(client, create_papers):
    await create_papers(PAGE_SIZE)

    assert (await client.get("/materials")).json()["nextCursor"] is None


async def test_second_page_has_no_matched_course(client, create_papers):
    await create_papers(PAGE_SIZE + 1)
    cursor = (await client.get("/materials", params={"q": "csc 201"})).json()["nextCursor"]

    response = await client.get("/materials", params={"q": "csc 201", "cursor": cursor})

    assert response.json()["matchedCourse"] is None
