"""Typesets documents on A5 pages, in type that is legible at the width of a phone."""

import uuid
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

from reportlab.lib.enums import TA_CENTER
from reportlab.lib.pagesizes import A5
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph, SimpleDocTemplate

from pastwise.storage.conversion.preparation import PreparedDocument, prepare_files
from pastwise.storage.conversion.text_layer import read_text_layer

MARGIN_POINTS = 26
BODY_STYLE = ParagraphStyle("body", fontName="Times-Roman", fontSize=16, leading=23, spaceAfter=12)
HEADING_STYLE = ParagraphStyle(
    "heading", BODY_STYLE, fontName="Times-Bold", spaceBefore=16, spaceAfter=6, keepWithNext=True
)
TITLE_STYLE = ParagraphStyle("title", BODY_STYLE, fontName="Times-Bold", alignment=TA_CENTER)

# Paragraphs by heading.
Sections = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class DocumentText:
    title_lines: Sequence[str]
    sections: Sections


def draw_page_number(canvas: Canvas, template: SimpleDocTemplate) -> None:
    canvas.setFont(BODY_STYLE.fontName, 11)
    canvas.drawCentredString(A5[0] / 2, MARGIN_POINTS / 2, str(template.page))


def write_pdf(text: DocumentText, output_path: Path) -> None:
    flowables = [Paragraph("<br/>".join(text.title_lines), TITLE_STYLE)]
    for heading, paragraphs in text.sections.items():
        flowables.append(Paragraph(heading, HEADING_STYLE))
        flowables.extend(Paragraph(paragraph, BODY_STYLE) for paragraph in paragraphs)

    template = SimpleDocTemplate(
        str(output_path),
        pagesize=A5,
        leftMargin=MARGIN_POINTS,
        rightMargin=MARGIN_POINTS,
        topMargin=MARGIN_POINTS,
        bottomMargin=MARGIN_POINTS,
        title=", ".join(text.title_lines),
        invariant=True,
    )
    template.build(flowables, onFirstPage=draw_page_number, onLaterPages=draw_page_number)


def prepare_pdf(text: DocumentText, work_directory: Path) -> tuple[PreparedDocument, list[str]]:
    """Return the PDF of `text`, prepared for storage, and the text of each page."""
    pdf_path = work_directory / f"{uuid.uuid4()}.pdf"
    write_pdf(text, pdf_path)
    page_texts = [page.text for page in read_text_layer(pdf_path)]
    return prepare_files([pdf_path], work_directory), page_texts
