import io
import random

import pytest
from PIL import Image
from pypdf import PdfReader, PdfWriter
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from pastwise.storage.conversion.compression import write_compressed_pdf
from tests.factory import build_pdf
from tests.sample_files import (
    CAMERA_MODEL,
    build_scan,
    draw_exam_page,
    encode_image,
    encode_pdf,
    read_page_images,
    wrap_image_in_pdf,
)


@pytest.fixture
def compress_content(tmp_path):
    """Return the compressed PDF, or None if the original would be served."""

    def compress_pdf(content):
        pdf_path, output_path = tmp_path / "original.pdf", tmp_path / "compressed.pdf"
        pdf_path.write_bytes(content)
        return write_compressed_pdf(pdf_path, output_path) and output_path.read_bytes()

    return compress_pdf


def join_pdfs(*contents):
    writer = PdfWriter()
    for content in contents:
        writer.append(io.BytesIO(content))
    return writer


def read_pages(content):
    return PdfReader(io.BytesIO(content)).pages


def test_scan_is_compressed_to_less_than_a_third(compress_content):
    assert len(compress_content(build_scan())) < len(build_scan()) / 3


def test_scan_is_downscaled_to_1600_pixels(compress_content):
    assert read_page_images(compress_content(build_scan()))[0].size == (1143, 1600)


def test_page_content_is_unchanged(compress_content):
    pdf = encode_pdf(join_pdfs(build_scan("Scanned with a phone"), build_pdf("Typed page")))

    compressed_pdf = compress_content(pdf)

    assert [page.get_contents().get_data() for page in read_pages(compressed_pdf)] == [
        page.get_contents().get_data() for page in read_pages(pdf)
    ]


def test_image_metadata_is_removed(compress_content):
    assert CAMERA_MODEL in read_page_images(build_scan())[0].getexif().values()

    compressed_pdf = compress_content(build_scan())

    assert not read_page_images(compressed_pdf)[0].getexif()


def test_one_bit_image_is_unchanged(compress_content):
    image = Image.frombytes("1", (2000, 200), random.Random(1).randbytes(50_000))
    scans = [build_scan(rotation_degrees=degrees) for degrees in (0, 90)]
    pdf = encode_pdf(join_pdfs(encode_image(image, "PDF"), *scans))

    stored_image = read_pages(compress_content(pdf))[0].images[0].image

    assert (stored_image.mode, stored_image.size) == ("1", image.size)


def test_image_inside_a_form_is_compressed(compress_content):
    output = io.BytesIO()
    canvas = Canvas(output)
    canvas.beginForm("scan")
    canvas.drawImage(
        ImageReader(io.BytesIO(encode_image(draw_exam_page(), quality=95))), 0, 0, 500, 700
    )
    canvas.endForm()
    canvas.doForm("scan")
    canvas.save()

    assert read_page_images(compress_content(output.getvalue()))[0].height == 1600


def test_soft_mask_is_kept(compress_content):
    image = Image.frombytes("RGB", (40, 40), random.Random(1).randbytes(4800)).resize((500, 500))
    image.putalpha(128)

    compressed_pdf = compress_content(wrap_image_in_pdf(encode_image(image, "PNG")))

    assert "/SMask" in read_pages(compressed_pdf)[0].images[0].indirect_reference.get_object()


def test_long_narrow_image_keeps_a_legible_width(compress_content):
    pdf = wrap_image_in_pdf(encode_image(draw_exam_page((1200, 6000)), quality=95))

    assert read_page_images(compress_content(pdf))[0].size == (900, 4500)


def test_scan_with_an_owner_password_is_compressed(compress_content):
    writer = join_pdfs(build_scan())
    writer.encrypt("", owner_password="owner", algorithm="AES-128")

    assert read_page_images(compress_content(encode_pdf(writer)))[0].height == 1600


def test_pdf_without_images_is_not_replaced(compress_content):
    assert compress_content(build_pdf("Typed page")) is None


def test_compressed_pdf_is_not_compressed_again(compress_content):
    assert compress_content(compress_content(build_scan())) is None


def test_small_saving_is_discarded(compress_content):
    writer = join_pdfs(build_scan())
    writer.add_attachment("data.bin", random.Random(1).randbytes(10 * len(build_scan())))

    assert compress_content(encode_pdf(writer)) is None


def test_copy_that_renders_differently_is_discarded(compress_content, monkeypatch):
    def erase_one_word(image):
        image.paste("white", (200, 200, 420, 280))
        return image.reduce(2)

    monkeypatch.setattr("pastwise.storage.conversion.compression.downscale_image", erase_one_word)

    assert compress_content(build_scan()) is None
