"""The ordered groups of a material search. A material belongs to the first tier that it matches."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import IntEnum, auto

from sqlalchemy import exists, true

from pastwise.catalogue.models import Material
from pastwise.catalogue.search.filters import Condition, is_any_of
from pastwise.catalogue.search.query_parser import split_terms
from pastwise.catalogue.search.query_resolver import ResolvedQuery
from pastwise.catalogue.search.text_queries import (
    TextQuery,
    build_all_words_query,
    build_phrase_query,
    build_title_query,
)
from pastwise.storage.models import DocumentPage


class TierRank(IntEnum):
    EXACT_COURSE = auto()
    COURSE_TITLE = auto()
    MATERIAL_TITLE = auto()
    PAGE_LITERAL_PHRASE = auto()
    PAGE_PHRASE = auto()
    PAGE_WORDS = auto()
    FILTERS_ONLY = auto()


@dataclass(frozen=True, eq=False)
class Tier:
    rank: TierRank
    condition: Condition
    # Set if the tier matches the text of pages.
    page_query: TextQuery | None = None


FILTERS_ONLY_TIER = Tier(TierRank.FILTERS_ONLY, true())


def create_page_tier(rank: TierRank, page_query: TextQuery) -> Tier:
    has_matching_page = exists().where(
        DocumentPage.document_id == Material.document_id,
        DocumentPage.search_vector.bool_op("@@")(page_query),
    )
    return Tier(rank, has_matching_page, page_query)


def generate_tiers(query: ResolvedQuery) -> Iterator[Tier]:
    text, literal_text = query.parsed.text, query.parsed.literal_text
    if not text:
        yield FILTERS_ONLY_TIER
        return
    if exact_ids := query.title_match.exact_ids:
        yield Tier(TierRank.EXACT_COURSE, is_any_of(Material.course_id, exact_ids))
    if partial_ids := query.title_match.partial_ids:
        yield Tier(TierRank.COURSE_TITLE, is_any_of(Material.course_id, partial_ids))
    yield Tier(
        TierRank.MATERIAL_TITLE, Material.title_vector.bool_op("@@")(build_title_query(text))
    )
    if literal_text != text:
        yield create_page_tier(TierRank.PAGE_LITERAL_PHRASE, build_phrase_query(literal_text))
    if len(split_terms(text)) > 1:
        yield create_page_tier(TierRank.PAGE_PHRASE, build_phrase_query(text))
    yield create_page_tier(TierRank.PAGE_WORDS, build_all_words_query(text))
