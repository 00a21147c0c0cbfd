"""Renders PDF pages as images."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from PIL import Image
from pypdfium2 import PdfDocument

# Twice the largest size at which the app shows a thumbnail.
THUMBNAIL_MAX_SIZE = (176, 232)
THUMBNAIL_QUALITY = 40
PREVIEW_MAX_SIZE = (1000, 3000)
PREVIEW_QUALITY = 60


@contextmanager
def open_pdf(pdf_path: Path) -> Iterator[PdfDocument]:
    with closing(PdfDocument(pdf_path)) as pdf:
        pdf.init_forms()
        yield pdf


def render_page(pdf: PdfDocument, page_index: int, max_size: tuple[int, int]) -> Image.Image:
    """Render a page to fit `max_size` pixels, so that memory does not depend on the page size."""
    with closing(pdf[page_index]) as page:
        scale = min(max_size[0] / page.get_width(), max_size[1] / page.get_height())
        image: Image.Image = page.render(scale=scale).to_pil().convert("RGB")
        return image


def write_thumbnail(pdf: PdfDocument, output_path: Path) -> None:
    render_page(pdf, 0, THUMBNAIL_MAX_SIZE).save(output_path, "WEBP", quality=THUMBNAIL_QUALITY)


def write_preview(pdf_path: Path, output_path: Path) -> int:
    """Write the first page as WebP and return its size in bytes."""
    with open_pdf(pdf_path) as pdf:
        image = render_page(pdf, 0, PREVIEW_MAX_SIZE)
    image.save(output_path, "WEBP", quality=PREVIEW_QUALITY, method=6)
    return output_path.stat().st_size
