"""Builds the page number and highlighted snippet of each hit that matched inside a document."""

import uuid
from collections.abc import Sequence
from itertools import groupby

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.schemas import Highlight, TextMatch
from pastwise.catalogue.search.filters import is_any_of
from pastwise.catalogue.search.query_parser import collapse_spaces, split_words
from pastwise.catalogue.search.ranking import Hit
from pastwise.catalogue.search.text_queries import (
    ENGLISH_CONFIGURATION,
    TextQuery,
    convert_to_any_word_query,
    match_page_without_index,
)
from pastwise.storage.models import DocumentPage

# Delimits each highlight. It is a control character, which page text never contains.
MARKER = "\x01"
HEADLINE_OPTIONS = f"StartSel={MARKER}, StopSel={MARKER}, MaxFragments=1, MaxWords=30, MinWords=15"
ELLIPSIS = "…"
# Two lines on a phone, with the first highlight on the first line.
MAX_SNIPPET_LENGTH = 84
MAX_LEADING_LENGTH = 28


def trim_headline(headline: str) -> str:
    """Return the words around the first highlight, on one line."""
    leading_text, marker, remainder = collapse_spaces(headline).partition(MARKER)
    if len(leading_text) > MAX_LEADING_LENGTH:
        leading_text = leading_text[-MAX_LEADING_LENGTH:].partition(" ")[2]
    if len(leading_text + remainder) > MAX_SNIPPET_LENGTH:
        remainder = remainder[: MAX_SNIPPET_LENGTH - len(leading_text)].rsplit(" ", 1)[0]
    return leading_text + marker + remainder


def add_ellipses(headline: str, page_text: str) -> str:
    """Mark each end of `headline` beyond which the page has more words."""
    words, page_words = split_words(headline.replace(MARKER, "")), split_words(page_text)
    prefix = "" if page_words[: len(words)] == words else ELLIPSIS
    suffix = "" if page_words[-len(words) :] == words else ELLIPSIS
    return prefix + headline + suffix


def build_text_match(page_number: int, page_text: str, headline: str) -> TextMatch:
    headline = add_ellipses(trim_headline(headline), page_text)
    # Highlights with only a space between them become one.
    segments = headline.replace(f"{MARKER} {MARKER}", " ").split(MARKER)
    snippet = ""
    highlights = []
    for index, segment in enumerate(segments):
        if index % 2 == 1:
            highlights.append(Highlight(start=len(snippet), end=len(snippet) + len(segment)))
        snippet += segment
    return TextMatch(page=page_number, snippet=snippet, highlights=highlights)


def select_headlines(
    document_ids: Sequence[uuid.UUID], page_query: TextQuery
) -> Select[uuid.UUID, int, str, str]:
    """Select the headline of each document's highest-ranked page."""
    pages = (
        select(DocumentPage.document_id, DocumentPage.page_number, DocumentPage.text)
        .where(
            is_any_of(DocumentPage.document_id, document_ids),
            match_page_without_index(page_query),
        )
        .ext(distinct_on(DocumentPage.document_id))
        .order_by(
            DocumentPage.document_id,
            func.ts_rank(DocumentPage.search_vector, page_query).desc(),
            DocumentPage.page_number,
        )
        .subquery()
    )
    # With AND, ts_headline highlights nothing when the words are far apart.
    headline = func.ts_headline(
        ENGLISH_CONFIGURATION, pages.c.text, convert_to_any_word_query(page_query), HEADLINE_OPTIONS
    )
    return select(pages.c.document_id, pages.c.page_number, pages.c.text, headline)


async def fetch_text_matches(
    db_session: AsyncSession, hits: Sequence[Hit]
) -> dict[uuid.UUID, TextMatch]:
    """Return the text matches by document id."""
    text_matches = {}
    for tier, tier_hits in groupby(hits, key=lambda hit: hit.tier):
        if tier.page_query is not None:
            statement = select_headlines([hit.document_id for hit in tier_hits], tier.page_query)
            for document_id, page_number, text, headline in await db_session.execute(statement):
                text_matches[document_id] = build_text_match(page_number, text, headline)
    return text_matches
