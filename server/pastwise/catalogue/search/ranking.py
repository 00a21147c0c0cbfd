"""Reads one page of hits from a sequence of tiers, with a keyset position."""

import functools
import uuid
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import Annotated, NamedTuple

from pydantic import Field
from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    case,
    cast,
    desc,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import (
    MATERIAL_SORT_COLUMNS,
    MATERIAL_SORT_KEY,
    Material,
    MaterialType,
)
from pastwise.catalogue.search.filters import Condition
from pastwise.catalogue.search.query_parser import ParsedQuery
from pastwise.catalogue.search.query_resolver import ResolvedQuery
from pastwise.catalogue.search.text_queries import TextQuery, match_page_without_index
from pastwise.catalogue.search.tiers import Tier, TierRank, generate_tiers
from pastwise.catalogue.visibility import is_approved
from pastwise.core.pagination import PAGE_SIZE
from pastwise.core.schemas import InputText
from pastwise.storage.models import DocumentPage

# The type outweighs either session, so "pq 2023" lists every past question before any note.
TYPE_SCORE = 3
SESSION_SCORES = (2, 1)
# The number of leading materials whose pages are tested before the GIN index is used.
PROBE_MATERIAL_COUNT = 300

# The columns are the sort key, followed by the document id.
CandidateSelect = Select[int, str, bool, uuid.UUID, uuid.UUID]
CANDIDATE_ORDER: list[ColumnElement[object]] = [
    desc(name) for name in ["hint_score", *MATERIAL_SORT_COLUMNS]
]


class Position(NamedTuple):
    """Results ascend by `tier_rank`, then descend by the other fields."""

    tier_rank: TierRank
    hint_score: Annotated[int, Field(ge=0, le=TYPE_SCORE + max(SESSION_SCORES))]
    session_year: InputText
    is_past_question: bool
    material_id: uuid.UUID


@dataclass(frozen=True)
class Hit:
    position: Position
    document_id: uuid.UUID
    tier: Tier


@functools.lru_cache
def select_sort_keys(
    material_type: MaterialType | None, session_years: tuple[str, ...]
) -> CandidateSelect:
    # The planner removes a constant from the sort key, so a query without hints uses the index.
    score: ColumnElement[int] = cast(literal_column("0"), Integer)
    if material_type:
        score += case((Material.type == material_type, TYPE_SCORE), else_=0)
    for session_year, session_score in zip(session_years, SESSION_SCORES, strict=False):
        score += case((Material.session_year == session_year, session_score), else_=0)
    statement = select(score.label("hint_score"), *MATERIAL_SORT_KEY, Material.document_id)
    return statement.where(is_approved(Material))


def sort_candidates(candidates: CandidateSelect) -> CandidateSelect:
    return candidates.order_by(*CANDIDATE_ORDER)


def filter_by_pages(
    candidates: CandidateSelect, required: Sequence[TextQuery], excluded: Sequence[TextQuery]
) -> CandidateSelect:
    """Test each candidate's pages after sorting, so that a LIMIT stops the tests early."""
    # OFFSET 0 keeps the planner from moving the tests below the sort.
    ordered = sort_candidates(candidates).offset(literal_column("0")).subquery()

    def has_matching_page(page_query: TextQuery) -> Condition:
        pages = select(DocumentPage.page_number).where(
            DocumentPage.document_id == ordered.c.document_id, match_page_without_index(page_query)
        )
        return pages.limit(1).scalar_subquery().is_not(None)

    return select(ordered).where(
        *(has_matching_page(page_query) for page_query in required),
        *(~has_matching_page(page_query) for page_query in excluded),
    )


def generate_statements(
    candidates: CandidateSelect, tier: Tier, earlier_tiers: Sequence[Tier]
) -> Iterator[CandidateSelect]:
    """Yield statements for the tier's leading rows, cheapest first. The last finds every row."""
    excluded_queries = []
    for earlier_tier in earlier_tiers:
        if earlier_tier.page_query is None:
            candidates = candidates.where(~earlier_tier.condition)
        else:
            excluded_queries.append(earlier_tier.page_query)
    if tier.page_query is None:
        yield candidates.where(tier.condition)
        return
    leading_candidates = select(sort_candidates(candidates).limit(PROBE_MATERIAL_COUNT).subquery())
    yield filter_by_pages(leading_candidates, [tier.page_query], excluded_queries)
    # Without MATERIALIZED, the LIMIT can make the planner test every material in order.
    matches = select(candidates.where(tier.condition).cte().prefix_with("MATERIALIZED"))
    yield filter_by_pages(matches, [], excluded_queries)


async def fetch_tier_hits(
    db_session: AsyncSession, statements: Iterable[CandidateSelect], tier: Tier, limit: int
) -> list[Hit]:
    for statement in statements:
        rows = (await db_session.execute(sort_candidates(statement).limit(limit))).all()
        if len(rows) == limit:
            break
    return [
        Hit(
            Position(tier.rank, score, session_year, is_past_question, material_id),
            document_id,
            tier,
        )
        for score, session_year, is_past_question, material_id, document_id in rows
    ]


def select_candidates(
    query: ParsedQuery, filters: Sequence[Condition], tier: Tier, start: Position | None
) -> CandidateSelect:
    candidates = select_sort_keys(query.material_type, query.session_years).where(*filters)
    if start and tier.rank == start.tier_rank:
        *sort_key, _document_id = candidates.selected_columns
        return candidates.where(tuple_(*sort_key) < start[1:])
    return candidates


async def fetch_hits(
    db_session: AsyncSession,
    query: ResolvedQuery,
    filters: Sequence[Condition],
    start: Position | None,
) -> list[Hit]:
    """Return up to PAGE_SIZE + 1 hits after `start`. A tier runs only if the page is not full."""
    hits: list[Hit] = []
    earlier_tiers: list[Tier] = []
    async for tier in generate_tiers(db_session, query):
        if start is None or tier.rank >= start.tier_rank:
            candidates = select_candidates(query.parsed, filters, tier, start)
            statements = generate_statements(candidates, tier, earlier_tiers)
            hits += await fetch_tier_hits(db_session, statements, tier, PAGE_SIZE + 1 - len(hits))
        if len(hits) > PAGE_SIZE:
            break
        earlier_tiers.append(tier)
    return hits
