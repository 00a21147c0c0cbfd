"""Composes a material, its answer key and its solutions from one selection of questions."""

import math
from collections.abc import Iterable
from random import Random

from dev.seed.schemas import CourseSeed, MaterialReference, MaterialSeed, Question
from dev.seed.typesetting import DocumentText, Sections
from pastwise.catalogue.models import MaterialType

OPTION_LETTERS = "ABCD"
THEORY_HEADING = "Section A: Theory"
OBJECTIVE_HEADING = "Section B: Choose one option (2 marks each)"
THEORY_MARKS = 6
# The fraction of a course's questions that one document uses.
EXAMINATION_QUESTION_FRACTION = 0.8
COURSEWORK_QUESTION_FRACTION = 0.6


def number_paragraphs(texts: Iterable[str], marks: int | None = None) -> list[str]:
    suffix = f" [{marks}&nbsp;marks]" if marks else ""
    return [f"{number}. {text}{suffix}" for number, text in enumerate(texts, start=1)]


def build_objective_question(term: str, glossary: dict[str, str], random: Random) -> Question:
    other_terms = [other_term for other_term in glossary if other_term != term]
    options = sorted([term, *random.sample(other_terms, len(OPTION_LETTERS) - 1)])
    lines = [f"{letter}. {option}" for letter, option in zip(OPTION_LETTERS, options, strict=True)]
    return Question(
        prompt="<br/>".join([f"Which term means {glossary[term]}?", *lines]),
        answer=lines[options.index(term)],
    )


class Paper:
    """The content of one material. Its course, type and session determine the questions."""

    def __init__(self, course: CourseSeed, material: MaterialSeed) -> None:
        self.course = course
        self.material = material
        self.key = MaterialReference(
            course_code=course.code, type=material.type, session_year=material.session_year
        ).key
        random = Random(self.key)
        is_examination = material.type == MaterialType.PAST_QUESTION
        fraction = EXAMINATION_QUESTION_FRACTION if is_examination else COURSEWORK_QUESTION_FRACTION
        self.theory_questions = random.sample(
            course.questions, math.ceil(len(course.questions) * fraction)
        )
        self.objective_questions = [
            build_objective_question(term, course.glossary, random)
            for term in random.sample(list(course.glossary), len(course.glossary))
        ]

    def get_type_label(self) -> str:
        period = f"{self.course.semester.title()} Semester" if self.course.semester else "Final"
        return {
            MaterialType.PAST_QUESTION: f"{period} Examination",
            MaterialType.TEST: "Continuous Assessment Test",
            MaterialType.ASSIGNMENT: "Assignment",
            MaterialType.NOTE: "Lecture Notes",
            MaterialType.OFFICIAL_DOC: "Notice to Students",
        }[self.material.type]

    def build_question_sections(self, instruction: str) -> Sections:
        theory_prompts = (question.prompt for question in self.theory_questions)
        objective_prompts = (question.prompt for question in self.objective_questions)
        return {
            THEORY_HEADING: [
                f"<i>Answer all questions. {instruction}</i>",
                *number_paragraphs(theory_prompts, THEORY_MARKS),
            ],
            OBJECTIVE_HEADING: number_paragraphs(objective_prompts),
        }

    def build_prose_sections(self) -> Sections:
        return {heading: text.split("\n\n") for heading, text in self.material.sections.items()}

    def build_note_sections(self) -> Sections:
        glossary = self.course.glossary
        return {
            **self.build_prose_sections(),
            "Key terms": [f"<i>{term}:</i> {definition}." for term, definition in glossary.items()],
            "Practice": number_paragraphs(question.prompt for question in self.theory_questions),
        }

    def build_sections(self) -> Sections:
        match self.material.type:
            case MaterialType.PAST_QUESTION:
                return self.build_question_sections("Time: 2 hours.")
            case MaterialType.TEST:
                return self.build_question_sections("Time: 1 hour.")
            case MaterialType.ASSIGNMENT:
                return self.build_question_sections("Submit within two weeks.")
            case MaterialType.NOTE:
                return self.build_note_sections()
            case MaterialType.OFFICIAL_DOC:
                return self.build_prose_sections()

    def compose_material(self, university_name: str) -> DocumentText:
        title_lines = [
            university_name.upper(),
            f"Department of {self.course.department}",
            f"{self.get_type_label()}, {self.material.session_year}",
            f"{self.course.code}: {self.material.title or self.course.title}",
        ]
        return DocumentText(title_lines, self.build_sections())

    def compose_answer_key(self) -> DocumentText:
        theory_answers = (question.answer for question in self.theory_questions)
        objective_answers = (question.answer for question in self.objective_questions)
        return DocumentText(
            ["MARKING SCHEME", f"{self.course.code}, {self.material.session_year}"],
            {
                THEORY_HEADING: number_paragraphs(theory_answers, THEORY_MARKS),
                OBJECTIVE_HEADING: number_paragraphs(objective_answers),
            },
        )

    def compose_solution(self, omitted_question_count: int) -> DocumentText:
        """Omit the last questions, so that two solutions of one paper are not duplicates."""
        questions = self.theory_questions[: len(self.theory_questions) - omitted_question_count]
        return DocumentText(
            ["My worked solutions", f"{self.course.code}, {self.material.session_year}"],
            {
                f"Question {number}": [f"<i>{question.prompt}</i>", question.answer]
                for number, question in enumerate(questions, start=1)
            },
        )


def build_papers(courses: Iterable[CourseSeed]) -> dict[str, Paper]:
    papers = (Paper(course, material) for course in courses for material in course.materials)
    return {paper.key: paper for paper in papers}
