"""Compresses a PDF by re-encoding its oversized images. Page content is never modified."""

import io
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageChops
from pypdf import PdfWriter
from pypdf.generic import DictionaryObject, NameObject, NumberObject, StreamObject
from pypdfium2 import PdfDocument

from pastwise.storage.conversion.images import JPEG_OPTIONS, MAX_LONG_EDGE_PIXELS, flatten_image
from pastwise.storage.conversion.preparation import hash_file
from pastwise.storage.conversion.rendering import open_pdf, render_page
from pastwise.storage.conversion.text_layer import read_page_text

MIN_IMAGE_BYTES = 50_000
# Keeps a long, narrow image, such as a scrolling screenshot, legible.
MIN_SHORT_EDGE_PIXELS = 900
# An image or a PDF is replaced only by one of at most this fraction of its size.
MAX_SIZE_RATIO = 0.8
COMPARISON_RENDER_SIZE = (800, 800)
COMPARISON_BLOCK_PIXELS = 16
MAX_BLOCK_DIFFERENCE = 16


@dataclass(frozen=True)
class CompressedPdf:
    size_bytes: int
    digest: str


def find_images(container: DictionaryObject, visited_ids: set[int]) -> Iterator[StreamObject]:
    """Yield each image of a page or a form XObject once, nested forms included."""
    resources = container.get("/Resources", DictionaryObject()).get_object()
    for reference in resources.get("/XObject", DictionaryObject()).get_object().values():
        stream = reference.get_object()
        if not isinstance(stream, StreamObject) or id(stream) in visited_ids:
            continue
        visited_ids.add(id(stream))
        if stream.get("/Subtype") == "/Image":
            yield stream
        else:
            yield from find_images(stream, visited_ids)


def get_encoded_size(stream: StreamObject) -> int:
    output = io.BytesIO()
    stream.write_to_stream(output)
    return output.tell()


def is_compressible(stream: StreamObject) -> bool:
    """Exclude small and 1-bit images, and masks that depend on exact pixel values or positions."""
    is_one_bit = stream.get("/BitsPerComponent", NumberObject(1)).get_object() == 1
    has_matte = "/Matte" in stream.get("/SMask", DictionaryObject()).get_object()
    has_exact_mask = has_matte or "/Mask" in stream or "/SMaskInData" in stream
    return not is_one_bit and not has_exact_mask and get_encoded_size(stream) >= MIN_IMAGE_BYTES


def downscale_image(image: Image.Image) -> Image.Image:
    # Transparency stays in the PDF's separate soft mask.
    image = flatten_image(image.convert("RGB") if image.has_transparency_data else image)
    scale = max(MAX_LONG_EDGE_PIXELS / max(image.size), MIN_SHORT_EDGE_PIXELS / min(image.size))
    long_edge_pixels = round(max(image.size) * scale)
    image.thumbnail((long_edge_pixels, long_edge_pixels))
    return image


def replace_image(stream: StreamObject, image: Image.Image, jpeg_content: bytes) -> None:
    entries = {
        "/Type": NameObject("/XObject"),
        "/Subtype": NameObject("/Image"),
        "/Filter": NameObject("/DCTDecode"),
        "/ColorSpace": NameObject("/DeviceGray" if image.mode == "L" else "/DeviceRGB"),
        "/BitsPerComponent": NumberObject(8),
        "/Width": NumberObject(image.width),
        "/Height": NumberObject(image.height),
        **{name: stream.raw_get(name) for name in ("/SMask", "/OC") if name in stream},
    }
    stream.clear()
    stream.update({NameObject(name): value for name, value in entries.items()})
    # The base method stores encoded bytes. The override of a parsed stream supports only Flate.
    StreamObject.set_data(stream, jpeg_content)


def compress_image(stream: StreamObject) -> bool:
    """Re-encode `stream` in place, without metadata, if that shrinks it. Return whether it did."""
    source_image = stream.decode_as_image() if is_compressible(stream) else None
    if source_image is None:
        return False
    image = downscale_image(source_image)
    output = io.BytesIO()
    image.save(output, "JPEG", **JPEG_OPTIONS)
    if output.tell() > MAX_SIZE_RATIO * get_encoded_size(stream):
        return False
    replace_image(stream, image, output.getvalue())
    return True


def is_same_page(original_pdf: PdfDocument, compressed_pdf: PdfDocument, page_index: int) -> bool:
    """Compare the size, the text and the mean colour of every block of the rendered page."""
    pdfs = (original_pdf, compressed_pdf)
    if len({(pdf.get_page_size(page_index), read_page_text(pdf, page_index)) for pdf in pdfs}) > 1:
        return False
    original_blocks, compressed_blocks = (
        render_page(pdf, page_index, COMPARISON_RENDER_SIZE).reduce(COMPARISON_BLOCK_PIXELS)
        for pdf in pdfs
    )
    differences = ImageChops.difference(original_blocks, compressed_blocks).tobytes()
    return max(differences) <= MAX_BLOCK_DIFFERENCE


def has_same_pages(original_path: Path, compressed_path: Path) -> bool:
    with open_pdf(original_path) as original_pdf, open_pdf(compressed_path) as compressed_pdf:
        return len(original_pdf) == len(compressed_pdf) and all(
            is_same_page(original_pdf, compressed_pdf, page_index)
            for page_index in range(len(original_pdf))
        )


def write_compressed_pdf(pdf_path: Path, output_path: Path) -> CompressedPdf | None:
    """Return None unless `output_path` is within `MAX_SIZE_RATIO` and renders the same pages."""
    writer = PdfWriter(clone_from=pdf_path, keep_initial_header=True)
    visited_ids: set[int] = set()
    images = [image for page in writer.pages for image in find_images(page, visited_ids)]
    if sum(map(compress_image, images)) == 0:
        return None
    # Drops the metadata streams of the replaced images.
    writer.compress_identical_objects(remove_duplicates=False, remove_unreferenced=True)
    writer.write(output_path)

    size_bytes = output_path.stat().st_size
    is_smaller = size_bytes <= MAX_SIZE_RATIO * pdf_path.stat().st_size
    if not is_smaller or not has_same_pages(pdf_path, output_path):
        return None
    return CompressedPdf(size_bytes, hash_file(output_path))
