"""Reads the text that a PDF holds."""

import unicodedata
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path

from pypdfium2 import PdfDocument
from pypdfium2.raw import FPDF_PAGEOBJ_IMAGE

from pastwise.storage.conversion.rendering import open_pdf

# Far below the size limit of a PostgreSQL tsvector.
MAX_PAGE_TEXT_LENGTH = 50_000
MAX_WATERMARK_LENGTH = 200
# Control, format, surrogate, private-use and unassigned code points.
UNPRINTABLE_CATEGORY_PREFIX = "C"


@dataclass(frozen=True)
class PageText:
    page_number: int
    text: str
    needs_recognition: bool


def sanitize_page_text(text: str) -> str:
    """Expand ligatures, drop control characters and collapse whitespace."""
    printable_text = "".join(
        character
        for character in unicodedata.normalize("NFKC", text)[:MAX_PAGE_TEXT_LENGTH]
        if character.isspace()
        or not unicodedata.category(character).startswith(UNPRINTABLE_CATEGORY_PREFIX)
    )
    return " ".join(printable_text.split())


def read_page_text(pdf: PdfDocument, page_index: int) -> str:
    with closing(pdf[page_index]) as page:
        return sanitize_page_text(page.get_textpage().get_text_range())


def needs_recognition(pdf: PdfDocument, page_index: int, text: str) -> bool:
    """Return True for content without text, and for an image with no more than a watermark."""
    if len(text) > MAX_WATERMARK_LENGTH:
        return False
    with closing(pdf[page_index]) as page:
        return any(page.get_objects(filter=[FPDF_PAGEOBJ_IMAGE] if text else None))


def read_text_layer(pdf_path: Path) -> list[PageText]:
    with open_pdf(pdf_path) as pdf:
        texts = [read_page_text(pdf, page_index) for page_index in range(len(pdf))]
        return [
            PageText(page_index + 1, text, needs_recognition(pdf, page_index, text))
            for page_index, text in enumerate(texts)
        ]
