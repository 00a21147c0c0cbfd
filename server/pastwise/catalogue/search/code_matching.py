"""Finds the courses whose codes occur in search text."""

import functools
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import Executable, Text, bindparam, false, or_, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Course, CourseCode
from pastwise.catalogue.search.query_parser import (
    CodeCandidate,
    find_code_candidates,
    mask_candidate,
    parse_query,
    split_terms,
)

# Sorts after every character of a lookup key.
KEY_UPPER_BOUND = "~"


class StoredKey(NamedTuple):
    lookup_key: str
    course_id: uuid.UUID
    is_unprefixed: bool


@dataclass(frozen=True)
class CodeMatch:
    course_ids: list[uuid.UUID]
    remaining_text: str


@functools.cache
def select_keys_by_prefix(prefix_count: int) -> Executable:
    """Select the keys that start with any of the parameters `prefix_0`, `prefix_1`, ..."""
    keys = union_all(
        select(CourseCode.lookup_key, CourseCode.course_id, false()),
        select(Course.unprefixed_key, Course.id, true()),
    ).subquery()
    prefixes = [bindparam(f"prefix_{index}", type_=Text) for index in range(prefix_count)]
    # Unlike LIKE, a range uses the index in a generic plan too.
    return select(keys).where(
        or_(*(keys.c.lookup_key.between(prefix, prefix + KEY_UPPER_BOUND) for prefix in prefixes))
    )


def choose_course_ids(candidate: CodeCandidate, keys: Sequence[StoredKey]) -> list[uuid.UUID]:
    """Prefer the exact code, then that code under a campus prefix, then longer codes."""
    prefix_keys = [key for key in keys if key.lookup_key.startswith(candidate.lookup_key)]
    equal_keys = [key for key in prefix_keys if key.lookup_key == candidate.lookup_key]
    exact_keys = [key for key in equal_keys if not key.is_unprefixed]
    return [key.course_id for key in exact_keys or equal_keys or prefix_keys]


def is_plausible_code(text: str, candidate: CodeCandidate) -> bool:
    """Reject a partial code among other terms: "newton law 2" is not about LAW 201."""
    return not (
        candidate.is_partial and split_terms(parse_query(mask_candidate(text, candidate)).text)
    )


async def match_course_codes(db_session: AsyncSession, text: str) -> CodeMatch:
    candidates = [
        candidate for candidate in find_code_candidates(text) if is_plausible_code(text, candidate)
    ]
    if not candidates:
        return CodeMatch([], text)
    rows = await db_session.execute(
        select_keys_by_prefix(len(candidates)),
        {f"prefix_{index}": candidate.lookup_key for index, candidate in enumerate(candidates)},
    )
    keys = [StoredKey(*row) for row in rows]

    course_ids: set[uuid.UUID] = set()
    matched_end = 0
    for candidate in candidates:
        if candidate.start >= matched_end and (matched_ids := choose_course_ids(candidate, keys)):
            course_ids.update(matched_ids)
            text = mask_candidate(text, candidate)
            matched_end = candidate.end
    return CodeMatch(list(course_ids), text)
