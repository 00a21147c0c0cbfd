"""Reads one page of hits from a sequence of tiers, with a keyset position."""

import uuid
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Annotated, Any, NamedTuple

from pydantic import Field
from sqlalchemy import ColumnElement, Integer, Select, case, cast, literal_column, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Material
from pastwise.catalogue.search.filters import Condition
from pastwise.catalogue.search.query_parser import ParsedQuery
from pastwise.catalogue.search.text_queries import TextQuery
from pastwise.catalogue.search.tiers import Tier, TierRank
from pastwise.core.pagination import PAGE_SIZE
from pastwise.core.schemas import InputText
from pastwise.storage.models import DocumentPage

# The type outweighs either session, so "pq 2023" lists every past question before any note.
TYPE_SCORE = 3
SESSION_SCORES = (2, 1)
# The number of leading materials whose pages are tested before the GIN index is used.
PROBE_MATERIAL_COUNT = 300

CandidateSelect = Select[int, str, uuid.UUID, uuid.UUID]


class Position(NamedTuple):
    """Results ascend by `tier_rank`, then descend by the other fields."""

    tier_rank: TierRank
    hint_score: Annotated[int, Field(ge=0, le=TYPE_SCORE + max(SESSION_SCORES))]
    session_year: InputText
    material_id: uuid.UUID


@dataclass(frozen=True)
class Hit:
    position: Position
    document_id: uuid.UUID
    tier: Tier


def build_hint_score(query: ParsedQuery) -> ColumnElement[int]:
    # The planner removes a constant from the sort key, so a query without hints uses the index.
    score: ColumnElement[int] = cast(literal_column("0"), Integer)
    if query.material_type:
        score += case((Material.type == query.material_type, TYPE_SCORE), else_=0)
    for session_year, session_score in zip(query.session_years, SESSION_SCORES, strict=False):
        score += case((Material.session_year == session_year, session_score), else_=0)
    return score


def sort_candidates(candidates: CandidateSelect, limit: int) -> CandidateSelect:
    columns = candidates.selected_columns
    return candidates.order_by(
        columns.hint_score.desc(), columns.session_year.desc(), columns.id.desc()
    ).limit(limit)


def select_by_probe(candidates: CandidateSelect, page_query: TextQuery) -> CandidateSelect:
    """Test the pages of the leading candidates in order. Common words fill a page this way."""
    leading = sort_candidates(candidates, PROBE_MATERIAL_COUNT).subquery()
    matching_page = select(DocumentPage.page_number).where(
        DocumentPage.document_id == leading.c.document_id,
        # IS TRUE hides the condition from the GIN index, which would be scanned for each row.
        DocumentPage.search_vector.bool_op("@@")(page_query).is_(True),
    )
    return select(leading).where(matching_page.limit(1).scalar_subquery().is_not(None))


def select_all_matches(candidates: CandidateSelect, tier: Tier) -> CandidateSelect:
    """Find every match before sorting, so that a LIMIT cannot cause a scan of all materials."""
    return select(candidates.where(tier.condition).cte().prefix_with("MATERIALIZED"))


async def fetch_tier_rows(
    db_session: AsyncSession, candidates: CandidateSelect, tier: Tier, limit: int
) -> Sequence[Any]:
    async def fetch_rows(statement: CandidateSelect) -> Sequence[Any]:
        return (await db_session.execute(sort_candidates(statement, limit))).all()

    if tier.page_query is None:
        return await fetch_rows(candidates.where(tier.condition))
    rows = await fetch_rows(select_by_probe(candidates, tier.page_query))
    return rows if len(rows) == limit else await fetch_rows(select_all_matches(candidates, tier))


async def fetch_hits(
    db_session: AsyncSession,
    query: ParsedQuery,
    tiers: Iterable[Tier],
    filters: Sequence[Condition],
    start: Position | None,
) -> list[Hit]:
    """Return up to PAGE_SIZE + 1 hits after `start`. A tier runs only if the page is not full."""
    hint_score = build_hint_score(query)
    unmatched = select(
        hint_score.label("hint_score"), Material.session_year, Material.id, Material.document_id
    ).where(*filters)
    hits: list[Hit] = []
    for tier in tiers:
        candidates = unmatched
        unmatched = unmatched.where(~tier.condition)
        if start and tier.rank < start.tier_rank:
            continue
        if start and tier.rank == start.tier_rank:
            sort_key = tuple_(hint_score, Material.session_year, Material.id)
            candidates = candidates.where(sort_key < start[1:])
        rows = await fetch_tier_rows(db_session, candidates, tier, PAGE_SIZE + 1 - len(hits))
        hits += [
            Hit(Position(tier.rank, score, session_year, material_id), document_id, tier)
            for score, session_year, material_id, document_id in rows
        ]
        if len(hits) > PAGE_SIZE:
            break
    return hits
