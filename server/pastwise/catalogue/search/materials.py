"""Material search."""

from collections.abc import Sequence
from dataclasses import replace

from pydantic import TypeAdapter
from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.details import select_courses
from pastwise.catalogue.models import Course, Material
from pastwise.catalogue.schemas import (
    MaterialSearchPage,
    MaterialSearchParameters,
    MaterialSearchResult,
)
from pastwise.catalogue.search.filters import (
    build_course_filters,
    build_material_filters,
    has_course_code,
)
from pastwise.catalogue.search.query_resolver import ResolvedQuery, resolve_query
from pastwise.catalogue.search.ranking import Hit, Position, fetch_hits
from pastwise.catalogue.search.snippets import fetch_text_matches
from pastwise.catalogue.search.tiers import TierRank
from pastwise.core.pagination import PAGE_SIZE, decode_cursor, encode_cursor
from pastwise.core.settings import Settings

POSITION_ADAPTER = TypeAdapter(Position)
MATERIALS_BY_ID = select(Material).where(Material.id == any_(bindparam("material_ids")))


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


async def load_results(db_session: AsyncSession, hits: Sequence[Hit]) -> list[MaterialSearchResult]:
    material_ids = [hit.position.material_id for hit in hits]
    text_matches = await fetch_text_matches(db_session, hits)
    materials = await db_session.scalars(MATERIALS_BY_ID, {"material_ids": material_ids})
    results = []
    for material in sorted(materials, key=lambda material: material_ids.index(material.id)):
        result = MaterialSearchResult.model_validate(material)
        result.text_match = text_matches.get(material.document_id)
        results.append(result)
    return results


async def find_matched_course(
    db_session: AsyncSession, query: ResolvedQuery, parameters: MaterialSearchParameters
) -> Course | None:
    if parameters.cursor is not None:
        return None
    if parameters.course:
        return await db_session.scalar(select_courses().where(has_course_code(parameters.course)))
    if query.named_course_id:
        return await db_session.scalar(select_courses().where(Course.id == query.named_course_id))
    return None


async def search_materials(
    db_session: AsyncSession, settings: Settings, parameters: MaterialSearchParameters
) -> MaterialSearchPage:
    course_filters = build_course_filters(parameters)
    if parameters.course:
        course_filters.append(has_course_code(parameters.course))
    query = await resolve_query(db_session, settings, parameters.q, course_filters)
    hits = await find_hits(db_session, query, parameters)
    return MaterialSearchPage(
        items=await load_results(db_session, hits[:PAGE_SIZE]),
        next_cursor=encode_cursor(*hits[PAGE_SIZE - 1].position) if len(hits) > PAGE_SIZE else None,
        matched_course=await find_matched_course(db_session, query, parameters),
    )
