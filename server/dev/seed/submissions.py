"""Builds unsaved materials, answer keys and solutions, each with the text of its document."""

import uuid
from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, timedelta
from random import Random

from dev.seed.papers import Paper
from dev.seed.schemas import SolutionSeed
from dev.seed.typesetting import DocumentText
from pastwise.accounts.models import User
from pastwise.catalogue.models import (
    AnswerKey,
    Course,
    Material,
    ModerationStatus,
    Solution,
    Submission,
)
from pastwise.community.models import MaterialRequest
from pastwise.core.clock import get_current_time

DELETED_AUTHOR_KEY = "former"


def get_author_id(author_key: str | None, users: dict[str, User]) -> uuid.UUID | None:
    if author_key is None or author_key == DELETED_AUTHOR_KEY:
        return None
    return users[author_key].id


def get_upload_time(paper: Paper) -> datetime:
    """Date an approved material in its session's second year, and any other in the last 2 days."""
    random = Random(paper.key)
    if paper.material.status != ModerationStatus.APPROVED:
        return get_current_time() - timedelta(hours=random.uniform(1, 48))
    end_year = int(paper.material.session_year[-4:])
    return datetime(end_year, 3, 1, tzinfo=UTC) + timedelta(days=random.uniform(0, 180))


def build_material(paper: Paper, course: Course, users: dict[str, User]) -> Material:
    seed = paper.material
    return Material(
        id=uuid.uuid4(),
        course_id=course.id,
        type=seed.type,
        session_year=seed.session_year,
        title=seed.title or course.title,
        author_id=get_author_id(seed.author, users),
        is_imported=seed.author is None,
        status=seed.status,
        reject_reason=seed.reject_reason,
        created_at=get_upload_time(paper),
    )


def build_answer_key(material: Material, price_naira: int) -> AnswerKey:
    return AnswerKey(
        material_id=material.id,
        price_naira=price_naira,
        is_imported=True,
        status=ModerationStatus.APPROVED,
        created_at=material.created_at,
    )


def build_solutions(
    target: Material | MaterialRequest,
    paper: Paper,
    seeds: Sequence[SolutionSeed],
    users: dict[str, User],
) -> Iterator[tuple[Submission, DocumentText]]:
    for index, seed in enumerate(seeds):
        solution = Solution(
            material_id=target.id if isinstance(target, Material) else None,
            request_id=target.id if isinstance(target, MaterialRequest) else None,
            course_id=target.course_id,
            session_year=target.session_year,
            author_id=get_author_id(seed.author, users),
            status=seed.status,
            created_at=get_current_time() - seed.age,
        )
        yield solution, paper.compose_solution(omitted_question_count=index)


def build_submissions(
    paper: Paper, course: Course, users: dict[str, User], university_name: str
) -> Iterator[tuple[Submission, DocumentText]]:
    """Yield the material of `paper`, then its answer key and its solutions."""
    material = build_material(paper, course, users)
    yield material, paper.compose_material(university_name)
    if paper.material.key_price_naira is not None:
        yield build_answer_key(material, paper.material.key_price_naira), paper.compose_answer_key()
    yield from build_solutions(material, paper, paper.material.solutions, users)
