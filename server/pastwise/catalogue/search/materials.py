"""Material search."""

import uuid
from collections.abc import Sequence
from dataclasses import replace

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Course
from pastwise.catalogue.schemas import (
    MaterialSearchPage,
    MaterialSearchParameters,
)
from pastwise.catalogue.search.filters import (
    build_course_filters,
    build_material_filters,
    has_course_code,
)
from pastwise.catalogue.search.query_resolver import ResolvedQuery, resolve_query
from pastwise.catalogue.search.ranking import Hit, Position, fetch_hits
from pastwise.catalogue.search.results import fetch_result_page
from pastwise.catalogue.search.snippets import fetch_text_matches
from pastwise.catalogue.search.tiers import TierRank
from pastwise.core.pagination import PAGE_SIZE, decode_cursor, encode_cursor
from pastwise.core.settings import Settings

POSITION_ADAPTER = TypeAdapter(Position)


async def find_hits(
    db_session: AsyncSession, query: ResolvedQuery, parameters: MaterialSearchParameters
) -> list[Hit]:
    filters = build_material_filters(parameters, query.course_filters)
    cursor = parameters.cursor
    start = None if cursor is None else decode_cursor(cursor, POSITION_ADAPTER)
    hits = await fetch_hits(db_session, query, filters, start)

    # If the words beside a course code match nothing, list the course's materials.
    has_no_match = start.tier_rank == TierRank.FILTERS_ONLY if start else not hits
    if query.code_course_ids and query.parsed.text and has_no_match:
        code_query = replace(query, parsed=replace(query.parsed, text=""))
        return await fetch_hits(db_session, code_query, filters, start)
    return hits


async def find_matched_course_id(
    db_session: AsyncSession, query: ResolvedQuery, parameters: MaterialSearchParameters
) -> uuid.UUID | None:
    if parameters.cursor is not None:
        return None
    if parameters.course:
        return await db_session.scalar(select(Course.id).where(has_course_code(parameters.course)))
    return query.named_course_id


async def load_page(
    db_session: AsyncSession, hits: Sequence[Hit], matched_course_id: uuid.UUID | None
) -> MaterialSearchPage:
    document_ids = {hit.position.material_id: hit.document_id for hit in hits}
    text_matches = await fetch_text_matches(db_session, hits)
    page = await fetch_result_page(db_session, list(document_ids), matched_course_id)
    if text_matches:
        for item in page.items:
            item.text_match = text_matches.get(document_ids[item.id])
    return page


async def search_materials(
    db_session: AsyncSession, settings: Settings, parameters: MaterialSearchParameters
) -> MaterialSearchPage:
    course_filters = build_course_filters(parameters)
    if parameters.course:
        course_filters.append(has_course_code(parameters.course))
    query = await resolve_query(db_session, settings, parameters.q, course_filters)
    hits = await find_hits(db_session, query, parameters)
    matched_course_id = await find_matched_course_id(db_session, query, parameters)
    page = await load_page(db_session, hits[:PAGE_SIZE], matched_course_id)
    if len(hits) > PAGE_SIZE:
        page.next_cursor = encode_cursor(*hits[PAGE_SIZE - 1].position)
    return page
