import pytest

UNIVERSITY_NAMES = [
    "Zuma Valley University",
    "Federal University, Zuma",
    "federal university zuma",
    "Federal University of Zuma",
    "ZVU",
    "(fuz)",
]


@pytest.mark.parametrize(
    "query", ["CSC 201", "csc201", " Csc-201 ", "csc\u2013201", "CSC_201.pdf", "COS 211", "cos211"]
)
async def test_code_lists_only_that_course_newest_session_first(
    factory, create_paper, search_ids, query
):
    course = await factory.create_course("CSC 201", former_codes=["COS 211"])
    older = await factory.create_material(course, session_year="2019/2020")
    newer = await factory.create_material(course, session_year="2023/2024")
    await create_paper("Prerequisite: CSC 201", course=await factory.create_course("CSC 202"))
    await factory.create_material(await factory.create_course("CSC 2011"))

    assert await search_ids(query) == [newer.id, older.id]


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ("gsp1201", {"GSP 1201"}),
        ("chm 130.1", {"CHM 130.1"}),
        ("chm1301", {"CHM 1301"}),
        ("chm 130", {"CHM 130.1", "CHM 1301"}),
        ("LAG-CSC 103", {"LAG-CSC 103"}),
        ("lag csc103", {"LAG-CSC 103"}),
        ("csc103", {"LAG-CSC 103"}),
        ("csc 201", {"CSC 201"}),
        ("zvu-csc 201", {"ZVU-CSC 201"}),
        ("csc 2", {"CSC 201", "CSC 202", "ZVU-CSC 201"}),
        ("chm", {"CHM 130.1", "CHM 1301"}),
        ("gs", {"GSP 1201", "GSP 2021"}),
        ("gsp 2021", {"GSP 2021"}),
        ("gsp 2023", {"GSP 1201", "GSP 2021"}),
        ("csc 202 and gsp 1201", {"CSC 202", "GSP 1201"}),
        ("csc 999", set()),
    ],
)
async def test_code_format_matches_the_expected_courses(
    create_course_material, fetch_all_items, query, expected_codes
):
    for code in ["GSP 1201", "GSP 2021", "CHM 130.1", "CHM 1301", "CSC 201", "CSC 202"]:
        await create_course_material(code)
    for code in ["LAG-CSC 103", "ZVU-CSC 201"]:
        await create_course_material(code)

    items = await fetch_all_items("/materials", q=query)

    assert {item["course"]["code"] for item in items} == expected_codes


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Data Structures", "data struc"),
        ("Data Structures", "structure data"),
        ("Data Structures", "data structres"),
        ("Data Structures", "data strcutures pq"),
        ("Elementary Mathematics (Calculus)", "calclus"),
        ("Introduction to Computer Science", "intro to the comp sci"),
        ("General Physics II", "physics 2"),
        ("General Physics II", "physics 201"),
        ("Engineering Mathematics I", "engr maths 1"),
        ("Descriptive Statistics", "stats"),
        ("Principles of Economics", "econs"),
        ("Thermodynamics", "the"),
        ("Ìtàn Àròsọ Yorùbá", "itan aroso yoruba"),
        ("Asa ati Ede Yoruba", "Àṣà Yorùbá"),
        ("Ẹ̀kọ́ Èdè", "ẹ̀kọ́"),
        ("Ƙa'idojin Rubutu", "ka'idojin"),
        ("Object-Oriented Programming", "object oriented"),
    ],
)
async def test_course_title_matches(create_course_material, search_ids, title, query):
    material = await create_course_material("ABC 201", title)
    await create_course_material("ABC 202", "Operating Systems")

    assert await search_ids(query) == [material.id]


async def test_typo_matches_only_the_most_similar_title(create_course_material, search_ids):
    material = await create_course_material("CSC 201", "Data Structures")
    await create_course_material("CVE 301", "Dam Structures")

    assert await search_ids("data structres") == [material.id]


async def test_correct_title_does_not_match_a_similar_title(create_course_material, search_ids):
    material = await create_course_material("CHM 201", "Organic Chemistry")
    await create_course_material("CHM 202", "Inorganic Chemistry")

    assert await search_ids("organic chemistry") == [material.id]


async def test_exact_title_precedes_partial_title_and_material_title(
    factory, create_course_material, search_ids
):
    by_material_title = await factory.create_material(title="Statistics", session_year="2025/2026")
    partial_course = await factory.create_course("STA 202", title="Applied Statistics")
    partial = await factory.create_material(partial_course, session_year="2024/2025")
    exact = await create_course_material("STA 201", "Statistics")

    assert await search_ids("statistics") == [exact.id, partial.id, by_material_title.id]


@pytest.mark.parametrize(
    "query",
    [
        "csc 201 past questions 2023",
        "csc201 pq 2023/24",
        "2023-2024 exam for CSC201",
        "csc 201 23/24 past questions and answers pdf",
        "data structures past questions 2023",
    ],
)
async def test_type_and_session_hints_rank_their_matches_first(factory, search_ids, query):
    note = await factory.create_material(type="note", session_year="2023/2024")
    newer = await factory.create_material(session_year="2024/2025")
    expected_first = await factory.create_material(session_year="2023/2024")

    assert await search_ids(query) == [expected_first.id, newer.id, note.id]


async def test_single_year_ranks_both_of_its_sessions_first(factory, search_ids):
    newest = await factory.create_material(session_year="2024/2025")
    starting = await factory.create_material(session_year="2023/2024")
    ending = await factory.create_material(session_year="2022/2023")

    assert await search_ids("CSC201 2023") == [starting.id, ending.id, newest.id]


@pytest.mark.parametrize("query", ["test and measurement", "test and measurement pq"])
async def test_type_word_in_a_course_title_is_not_a_hint(
    factory, create_course_material, search_ids, query
):
    material = await create_course_material("EDU 301", "Test and Measurement")
    other_course = await factory.create_course("EEE 301", title="Electrical Measurement")
    await factory.create_material(other_course, type="test")

    assert await search_ids(query) == [material.id]


@pytest.mark.parametrize("query", ["200 level", "200L", "csc 200 level", "first semester"])
async def test_level_or_semester_in_the_query_filters_courses(
    create_course_material, search_ids, query
):
    material = await create_course_material("CSC 201", level=200, semester="first")
    await create_course_material("CSC 200", level=300, semester="second")

    assert await search_ids(query) == [material.id]


@pytest.mark.parametrize("course_text", ["csc 201", "data structures"])
@pytest.mark.parametrize(
    "exam_words",
    [
        "past",
        "questions",
        "pass questions",
        "p.q",
        "exam past questions",
        "past question paper",
        "past question and answer",
        "cbt past questions & answers",
        "pq with solution",
        "marking scheme",
        "answer key",
    ],
)
async def test_exam_words_beside_a_course_list_its_past_questions_first(
    create_paper, search_ids, course_text, exam_words
):
    note = await create_paper(exam_words, type="note", session_year="2024/2025")
    past_question = await create_paper("Define a stack.")

    assert await search_ids(f"{course_text} {exam_words}") == [past_question.id, note.id]


async def test_exam_word_in_a_course_title_is_a_term(create_course_material, search_ids):
    material = await create_course_material("WPE 301", "Paper Technology")
    await create_course_material("FST 301", "Food Technology")

    assert await search_ids("paper technology") == [material.id]


@pytest.mark.parametrize("query", ["past tense", "past", "the past"])
async def test_exam_word_without_a_course_is_a_term(create_paper, search_ids, query):
    material = await create_paper("Use the past tense.")
    await create_paper("Use the future tense.")

    assert await search_ids(query) == [material.id]


async def test_unmatched_words_beside_a_code_list_the_course(factory, search_ids):
    material = await factory.create_material()

    assert await search_ids("csc 201 dr okafor") == [material.id]


@pytest.mark.parametrize("name", UNIVERSITY_NAMES)
@pytest.mark.parametrize("template", ["{}", "{} csc 201", "data struc {}", "{}, binary tree"])
async def test_university_name_does_not_change_the_results(
    create_paper, create_course_material, search_ids, name, template
):
    material = await create_paper("Define a binary tree.")
    await create_course_material("MTH 101", "Calculus")

    material_ids = await search_ids(template.format(name))

    assert material.id in material_ids
    assert material_ids == await search_ids(template.format(""))


@pytest.mark.parametrize(
    ("parameters", "expected_code"),
    [
        ({"q": "csc201 pq"}, "CSC 201"),
        ({"q": "data structres"}, "CSC 201"),
        ({"course": "csc-202"}, "CSC 202"),
        ({"q": "csc 2"}, None),
        ({}, None),
    ],
)
async def test_matched_course_is_set_only_if_one_course_is_named(
    client, factory, parameters, expected_code
):
    await factory.create_course("CSC 201")
    await factory.create_course("CSC 202", title="Operating Systems")

    course = (await client.get("/materials", params=parameters)).json()["matchedCourse"]

    assert (course and course["code"]) == expected_code


async def test_matched_course_counts_its_approved_materials(client, factory):
    await factory.create_material()
    await factory.create_material(status="pending")

    response = await client.get("/materials", params={"q": "csc 201"})

    assert response.json()["matchedCourse"]["materialCount"] == 1


async def test_alias_hyphenated_to_a_code_is_not_a_search_term(create_paper, search_ids):
    materials = [await create_paper("ZVU examination"), await create_paper("Define a stack.")]

    assert set(await search_ids("ZVU-CSC 201")) == {material.id for material in materials}
