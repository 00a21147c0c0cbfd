"""The ordered groups of a material search. A material belongs to the first tier that it matches."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from enum import IntEnum, auto

from sqlalchemy import exists, true
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Material
from pastwise.catalogue.search.filters import Condition, is_any_of
from pastwise.catalogue.search.query_parser import CODE_PATTERN, ParsedQuery, split_terms
from pastwise.catalogue.search.query_resolver import ResolvedQuery
from pastwise.catalogue.search.text_queries import (
    TextQuery,
    build_all_words_query,
    build_phrase_query,
    build_title_query,
    configure_text_search,
    count_pages_with_words,
)
from pastwise.storage.models import DocumentPage

# Finding a phrase reads every page that has its words. Words that share this many pages are
# boilerplate ("answer all questions"), and are not ranked as a phrase.
COMMON_PAGE_COUNT = 20_000


class TierRank(IntEnum):
    EXACT_COURSE = auto()
    COURSE_TITLE = auto()
    MATERIAL_TITLE = auto()
    LITERAL_PHRASE = auto()
    PHRASE = auto()
    WORDS = auto()
    FILTERS_ONLY = auto()


@dataclass(frozen=True, eq=False)
class Tier:
    rank: TierRank
    condition: Condition
    # Set if the tier matches the text of pages.
    page_query: TextQuery | None = None


def create_page_tier(rank: TierRank, page_query: TextQuery) -> Tier:
    has_matching_page = exists().where(
        DocumentPage.document_id == Material.document_id,
        DocumentPage.search_vector.bool_op("@@")(page_query),
    )
    return Tier(rank, has_matching_page, page_query)


async def generate_page_tiers(db_session: AsyncSession, query: ParsedQuery) -> AsyncIterator[Tier]:
    if query.literal_text != query.text:
        page_count = await count_pages_with_words(db_session, query.literal_text, COMMON_PAGE_COUNT)
        if 0 < page_count < COMMON_PAGE_COUNT:
            yield create_page_tier(TierRank.LITERAL_PHRASE, build_phrase_query(query.literal_text))
    if len(split_terms(query.text)) > 1:
        page_count = await count_pages_with_words(db_session, query.text, COMMON_PAGE_COUNT)
        if 0 < page_count < COMMON_PAGE_COUNT:
            yield create_page_tier(TierRank.PHRASE, build_phrase_query(query.text))
        # The unknown code "csc 999" must not match every CSC paper that contains the number 999.
        if page_count == 0 or CODE_PATTERN.fullmatch(query.text):
            return
    yield create_page_tier(TierRank.WORDS, build_all_words_query(query.text))


async def generate_tiers(db_session: AsyncSession, query: ResolvedQuery) -> AsyncIterator[Tier]:
    text = query.parsed.text
    if not text:
        yield Tier(TierRank.FILTERS_ONLY, true())
        return
    if exact_ids := query.title_match.exact_ids:
        yield Tier(TierRank.EXACT_COURSE, is_any_of(Material.course_id, exact_ids))
    if partial_ids := query.title_match.partial_ids:
        yield Tier(TierRank.COURSE_TITLE, is_any_of(Material.course_id, partial_ids))
    await configure_text_search(db_session)
    has_matching_title = Material.title_vector.bool_op("@@")(build_title_query(text))
    yield Tier(TierRank.MATERIAL_TITLE, has_matching_title)
    async for tier in generate_page_tiers(db_session, query.parsed):
        yield tier
