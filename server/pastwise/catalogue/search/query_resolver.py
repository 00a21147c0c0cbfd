"""Resolves search text against the courses, for both course search and material search."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, replace

from sqlalchemy import false
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Course
from pastwise.catalogue.search.code_matching import match_course_codes
from pastwise.catalogue.search.filters import Condition, build_hint_filters, is_any_of
from pastwise.catalogue.search.query_parser import (
    ParsedQuery,
    normalize_query,
    parse_query,
    remove_exam_words,
    remove_names,
    split_terms,
    split_words,
)
from pastwise.catalogue.search.title_matching import (
    TitleMatch,
    is_in_course_title,
    match_course_titles,
)
from pastwise.core.settings import Settings


@dataclass(frozen=True)
class ResolvedQuery:
    # `parsed.text` is empty if the query has only codes and hints.
    parsed: ParsedQuery
    # The caller's conditions on courses, and those that the text implies.
    course_filters: list[Condition]
    code_course_ids: list[uuid.UUID]
    title_match: TitleMatch

    @property
    def named_course_id(self) -> uuid.UUID | None:
        course_ids = (
            self.code_course_ids or self.title_match.exact_ids or self.title_match.partial_ids
        )
        return course_ids[0] if len(course_ids) == 1 else None


def get_university_names(settings: Settings) -> list[str]:
    return [settings.university_name, settings.university_former_name, *settings.university_aliases]


async def resolve_exam_words(
    db_session: AsyncSession, query: ParsedQuery, filters: Sequence[Condition], *, has_code: bool
) -> ParsedQuery:
    """Remove exam words beside a course's code or title. Elsewhere they are terms: "past tense"."""
    reduced_query = remove_exam_words(query)
    if reduced_query is None or not (has_code or split_terms(reduced_query.text)):
        return query
    if await is_in_course_title(db_session, query.text, filters):
        return query
    names_course = has_code or await is_in_course_title(db_session, reduced_query.text, filters)
    return reduced_query if names_course else query


async def resolve_query(
    db_session: AsyncSession, settings: Settings, query_text: str, filters: Sequence[Condition]
) -> ResolvedQuery:
    normalized_text = normalize_query(query_text)
    names = get_university_names(settings)
    text = remove_names(normalized_text, names)
    code_match = await match_course_codes(db_session, text)
    # Removes an alias that was kept as a possible campus prefix, if it was not one.
    remaining_text = remove_names(code_match.remaining_text, names)
    query = parse_query(remaining_text)

    if code_match.course_ids:
        filters = [*filters, is_any_of(Course.id, code_match.course_ids)]
    elif query_text and not split_words(normalized_text):
        filters = [false()]
    else:
        filters = [*filters, *build_hint_filters(query)]
    query = await resolve_exam_words(
        db_session, query, filters, has_code=bool(code_match.course_ids)
    )

    # A stop word is searched only if it is the whole query: "the" may become "thermodynamics".
    terms = split_words(text) if query.text == text else split_terms(query.text)
    if not terms:
        return ResolvedQuery(replace(query, text=""), filters, code_match.course_ids, TitleMatch())

    if query.material_type:
        untyped_query = parse_query(remaining_text, has_type_hint=False)
        if await is_in_course_title(db_session, untyped_query.text, filters):
            query = untyped_query
    title_match = await match_course_titles(db_session, query.text, filters)
    return ResolvedQuery(query, filters, code_match.course_ids, title_match)
