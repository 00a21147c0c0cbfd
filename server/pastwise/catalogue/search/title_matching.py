"""Finds the courses whose titles match search text, exactly or despite a typo."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, field

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Course
from pastwise.catalogue.search.filters import Condition
from pastwise.catalogue.search.query_parser import split_terms
from pastwise.catalogue.search.text_queries import (
    build_title_query,
    combine_title_queries,
    configure_text_search,
    count_pages_with_words,
    get_title_parameters,
)

# A shorter word has too few trigrams to distinguish a typo from another word: "heap", "heat".
MIN_TYPO_LENGTH = 5
MIN_COMPARED_TERM_LENGTH = 4
MIN_TERM_SIMILARITY = 0.3
# Text that occurs on more pages than this is correctly spelled.
MAX_TYPO_PAGE_COUNT = 50

IS_EXACT_MATCH = or_(
    func.lower(func.unaccent(Course.title)) == bindparam("text"),
    func.lower(func.split_part(Course.code, " ", 1)) == bindparam("text"),
)
MATCHING_COURSES = select(Course.id, IS_EXACT_MATCH).where(
    Course.search_vector.bool_op("@@")(
        combine_title_queries(bindparam("prefixes"), bindparam("terms"))
    )
)


@dataclass(frozen=True)
class TitleMatch:
    # Courses whose whole title, or whose subject ("csc"), is the text.
    exact_ids: list[uuid.UUID] = field(default_factory=list)
    partial_ids: list[uuid.UUID] = field(default_factory=list)


async def is_in_course_title(
    db_session: AsyncSession, text: str, filters: Sequence[Condition]
) -> bool:
    query = build_title_query(text)
    statement = select(Course.id).where(
        Course.search_vector.bool_op("@@")(query),
        # The indexed vector also holds the words of the code.
        func.build_title_vector(Course.title).bool_op("@@")(query),
        *filters,
    )
    return await db_session.scalar(statement.limit(1)) is not None


async def match_misspelled_title(
    db_session: AsyncSession, text: str, filters: Sequence[Condition]
) -> list[uuid.UUID]:
    """Return the courses that tie for the most similar title."""
    terms = [term for term in split_terms(text) if len(term) >= MIN_COMPARED_TERM_LENGTH]
    if not any(term.isalpha() and len(term) >= MIN_TYPO_LENGTH for term in terms):
        return []
    await configure_text_search(db_session)
    statement = (
        select(Course.id)
        .where(
            Course.title.bool_op("%>>")(text),
            *(func.word_similarity(term, Course.title) >= MIN_TERM_SIMILARITY for term in terms),
            *filters,
        )
        .order_by(func.strict_word_similarity(text, Course.title).desc())
        .fetch(1, with_ties=True)
    )
    course_ids = list(await db_session.scalars(statement))
    if not course_ids:
        return []
    page_count = await count_pages_with_words(db_session, text, MAX_TYPO_PAGE_COUNT + 1)
    return course_ids if page_count <= MAX_TYPO_PAGE_COUNT else []


async def match_course_titles(
    db_session: AsyncSession, text: str, filters: Sequence[Condition]
) -> TitleMatch:
    statement = MATCHING_COURSES.where(*filters) if filters else MATCHING_COURSES
    rows = (await db_session.execute(statement, {"text": text, **get_title_parameters(text)})).all()
    if not rows:
        return TitleMatch(partial_ids=await match_misspelled_title(db_session, text, filters))
    return TitleMatch(
        exact_ids=[course_id for course_id, is_exact_match in rows if is_exact_match],
        partial_ids=[course_id for course_id, is_exact_match in rows if not is_exact_match],
    )
