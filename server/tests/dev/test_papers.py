import pytest

from dev.seed.papers import OBJECTIVE_HEADING, THEORY_HEADING, build_papers
from dev.seed.schemas import CONTENT_DIRECTORY, load_course_seeds
from dev.seed.typesetting import DocumentText, prepare_pdf

MISSING_GLYPH = "\N{BLACK SQUARE}"


@pytest.fixture(scope="module")
def paper():
    return build_papers(load_course_seeds())["CSC 201 past_question 2023/2024"]


def test_key_answers_the_theory_questions_in_the_order_of_the_paper(paper):
    _, *prompts = paper.compose_material("University").sections[THEORY_HEADING]
    answers = paper.compose_answer_key().sections[THEORY_HEADING]

    for prompt, answer in zip(prompts, answers, strict=True):
        [question] = [item for item in paper.course.questions if item.prompt in prompt]
        assert question.answer in answer


def test_key_names_the_option_that_each_objective_question_defines(paper):
    prompts = paper.compose_material("University").sections[OBJECTIVE_HEADING]
    answers = paper.compose_answer_key().sections[OBJECTIVE_HEADING]

    for prompt, answer in zip(prompts, answers, strict=True):
        _, letter, term = answer.split(". ")
        assert paper.course.glossary[term] in prompt
        assert f"{letter}. {term}" in prompt.split("<br/>")


def test_fonts_have_a_glyph_for_every_character_of_the_course_files(tmp_path):
    paths = CONTENT_DIRECTORY.glob("courses/*.toml")
    characters = {character for path in paths for character in path.read_text(encoding="utf-8")}
    title = " ".join(character for character in characters if not character.isascii())

    _, [page_text] = prepare_pdf(DocumentText([title], sections={}), tmp_path)

    assert MISSING_GLYPH not in page_text
