"""Typesets documents on A5 pages, in type that is legible at the width of a phone."""

import io
from collections.abc import Mapping, Sequence

from reportlab.lib.enums import TA_CENTER
from reportlab.lib.pagesizes import A5
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph, SimpleDocTemplate

MARGIN_POINTS = 26
BODY_STYLE = ParagraphStyle("body", fontName="Times-Roman", fontSize=16, leading=23, spaceAfter=12)
HEADING_STYLE = ParagraphStyle(
    "heading", BODY_STYLE, fontName="Times-Bold", spaceBefore=16, spaceAfter=6, keepWithNext=True
)
TITLE_STYLE = ParagraphStyle("title", BODY_STYLE, fontName="Times-Bold", alignment=TA_CENTER)

# Paragraphs by heading.
Sections = Mapping[str, Sequence[str]]


def draw_page_number(canvas: Canvas, template: SimpleDocTemplate) -> None:
    canvas.setFont(BODY_STYLE.fontName, 11)
    canvas.drawCentredString(A5[0] / 2, MARGIN_POINTS / 2, str(template.page))


def render_pdf(title_lines: Sequence[str], sections: Sections) -> bytes:
    """Return a PDF. Equal arguments give equal bytes."""
    flowables = [Paragraph("<br/>".join(title_lines), TITLE_STYLE)]
    for heading, paragraphs in sections.items():
        flowables.append(Paragraph(heading, HEADING_STYLE))
        flowables.extend(Paragraph(paragraph, BODY_STYLE) for paragraph in paragraphs)

    output = io.BytesIO()
    template = SimpleDocTemplate(
        output,
        pagesize=A5,
        leftMargin=MARGIN_POINTS,
        rightMargin=MARGIN_POINTS,
        topMargin=MARGIN_POINTS,
        bottomMargin=MARGIN_POINTS,
        title=", ".join(title_lines),
        invariant=True,
    )
    template.build(flowables, onFirstPage=draw_page_number, onLaterPages=draw_page_number)
    return output.getvalue()
