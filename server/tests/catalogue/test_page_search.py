import pytest

from pastwise.catalogue.search import tiers
from pastwise.catalogue.search.title_matching import MAX_TYPO_PAGE_COUNT


@pytest.fixture
def get_text_match(fetch_all_items):
    async def get_only_text_match(query):
        [item] = await fetch_all_items("/materials", q=query)
        return item["textMatch"]

    return get_only_text_match


def get_highlighted_words(text_match):
    return [text_match["snippet"][span["start"] : span["end"]] for span in text_match["highlights"]]


async def test_match_has_its_page_number_and_highlights(create_paper, get_text_match):
    await create_paper("Define a stack.", "Draw two binary trees with seven nodes.")

    text_match = await get_text_match("binary tree")

    assert text_match["page"] == 2
    assert "Draw two binary trees with seven nodes" in text_match["snippet"]
    assert get_highlighted_words(text_match) == ["binary trees"]


async def test_snippet_is_one_line_with_offsets_in_code_points(create_paper, get_text_match):
    await create_paper("Question \U0001d465\n\n  concerns\tYorùbá oríkì poetry")

    text_match = await get_text_match("oriki")

    assert text_match["snippet"] == "Question \U0001d465 concerns Yorùbá oríkì poetry"
    assert get_highlighted_words(text_match) == ["oríkì"]


async def test_snippet_shows_the_phrase_and_not_an_earlier_word(create_paper, get_text_match):
    await create_paper(f"Binary digits. {'Other words. ' * 80} Balance the binary tree below.")

    assert "binary tree" in (await get_text_match("binary tree"))["snippet"]


async def test_snippet_has_a_highlight_when_the_words_are_far_apart(create_paper, get_text_match):
    await create_paper(f"{'Other words. ' * 20} Entropy. {'Other words. ' * 150} Enthalpy.")

    text_match = await get_text_match("entropy enthalpy")

    assert get_highlighted_words(text_match) in (["Entropy"], ["Enthalpy"])


async def test_snippet_is_short_when_the_page_has_long_punctuation(create_paper, get_text_match):
    await create_paper(f"Name{'.' * 900} Define entropy {'_' * 900} carefully")

    text_match = await get_text_match("entropy")

    assert len(text_match["snippet"]) <= 86
    assert get_highlighted_words(text_match) == ["entropy"]


async def test_snippet_has_an_ellipsis_at_each_truncated_end(create_paper, get_text_match):
    await create_paper(f"{'first ' * 40}entropy{' second' * 40}")

    text_match = await get_text_match("entropy")

    assert text_match["snippet"] == f"…{'first ' * 4}entropy{' second' * 7}…"
    assert get_highlighted_words(text_match) == ["entropy"]


async def test_title_match_has_no_text_match(create_paper, get_text_match):
    await create_paper("Data structures examination")

    assert await get_text_match("data structures") is None


async def test_titles_precede_phrases_which_precede_separate_words(
    factory, create_paper, search_ids
):
    by_words = await create_paper("A tree stores binary digits.", session_year="2024/2025")
    by_phrase = await create_paper("Draw a binary tree.", session_year="2023/2024")
    by_title = await create_paper("A binary tree.", title="Binary trees", session_year="2022/2023")
    course = await factory.create_course("CSC 305", title="Binary Trees and Graphs")
    by_course = await factory.create_material(course, session_year="2021/2022")
    await create_paper("Binary digits.", "A spanning tree.")

    assert await search_ids("binary tree") == [by_course.id, by_title.id, by_phrase.id, by_words.id]


async def test_code_limits_the_page_search_to_its_course(factory, create_paper, search_ids):
    material = await create_paper("Draw a binary tree.")
    await create_paper("Define a stack.")
    await create_paper("Draw a binary tree.", course=await factory.create_course("CSC 202"))

    assert await search_ids("csc 201 binary tree") == [material.id]


@pytest.mark.parametrize("phrase", ["assignment problem", "1999 constitution"])
async def test_phrase_with_a_hint_word_ranks_first(create_paper, search_ids, phrase):
    other = await create_paper("A problem in the constitution.", session_year="2024/2025")
    material = await create_paper(f"Discuss the {phrase}.", session_year="2020/2021")

    assert await search_ids(phrase) == [material.id, other.id]


@pytest.mark.parametrize(
    ("page_text", "query"),
    [
        ("Find the half life.", "half-life"),
        ("Find the half-life.", "half life"),
        ("State Ohm's law.", "ohm\u2019s law"),
        ("Dilute H2SO4 is added.", "h2so4"),
        ("Describe TCP/IP.", "tcp/ip"),
        ("The Intel 8086 processor.", "intel 8086"),
        ("Effects of COVID-19.", "covid-19"),
        ("State Newton law 2.", "newton law 2"),
    ],
)
async def test_technical_spelling_matches(factory, create_paper, search_ids, page_text, query):
    await factory.create_course("LAW 201", title="Torts")
    material = await create_paper(page_text)

    assert await search_ids(query) == [material.id]


async def test_word_that_is_common_in_pages_is_not_a_typo(
    create_paper, create_course_material, search_ids
):
    await create_course_material("LAW 201", "Contract")
    material = await create_paper(*["Compare and contrast."] * (MAX_TYPO_PAGE_COUNT + 1))

    assert await search_ids("contrast") == [material.id]


@pytest.mark.parametrize("status", ["pending", "rejected"])
async def test_unapproved_material_text_is_not_searched(create_paper, search_ids, status):
    await create_paper("Explain recursion.", status=status)

    assert await search_ids("recursion") == []


async def test_answer_key_text_is_not_searched(factory, search_ids):
    document = await factory.create_document(page_texts=["Recursion is the answer."])
    await factory.create_answer_key(document=document)

    assert await search_ids("recursion") == []


async def test_unknown_code_does_not_match_its_parts_on_a_page(create_paper, search_ids):
    await create_paper("CSC 201. Convert 999 to binary.")

    assert await search_ids("csc 999") == []


async def test_common_words_are_ordered_by_session_only(create_paper, search_ids, monkeypatch):
    monkeypatch.setattr(tiers, "COMMON_PAGE_COUNT", 2)
    newer = await create_paper("Questions to answer.", session_year="2024/2025")
    older = await create_paper("Answer questions 1 and 2.", session_year="2023/2024")

    assert await search_ids("answer questions") == [newer.id, older.id]
