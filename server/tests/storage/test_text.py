import os
import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st
from structlog.testing import capture_logs

from pastwise.storage.conversion.ocr import is_tesseract_installed
from pastwise.storage.conversion.text_layer import read_text_layer, sanitize_page_text
from pastwise.storage.models import DocumentPage, ProcessingTask
from tests.documents import process_documents
from tests.factory import build_pdf
from tests.sample_files import build_blank_pdf, build_photo, build_scan, wrap_image_in_pdf

WATERMARK = "Scanned with a phone"

requires_tesseract = pytest.mark.skipif(
    not is_tesseract_installed() and not os.environ.get("CI"), reason="Tesseract is not installed"
)


async def test_text_layer_is_indexed_by_page(commit_document, factory):
    await commit_document(build_pdf("Binary trees", "", "Hash tables"))

    await process_documents(factory)

    pages = await factory.list_rows(DocumentPage)
    assert {page.page_number: page.text for page in pages} == {1: "Binary trees", 3: "Hash tables"}


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        pytest.param("de\ufb01ne", "define", id="ligature"),
        pytest.param("binary\r\n tree", "binary tree", id="line_break"),
        pytest.param("algo\x02rithm\x00", "algorithm", id="control_characters"),
        pytest.param("Ọ̀ṣun", "Ọ̀ṣun", id="diacritics"),
    ],
)
def test_page_text_is_normalized(text, expected_text):
    assert sanitize_page_text(text) == expected_text


@given(st.text(st.characters()))
def test_sanitized_text_has_no_control_or_surrogate_characters(text):
    categories = {unicodedata.category(character) for character in sanitize_page_text(text)}

    assert not categories & {"Cc", "Cs"}


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(build_pdf("Short typed page"), False, id="typed"),
        pytest.param(build_blank_pdf(), False, id="blank"),
        pytest.param(wrap_image_in_pdf(build_photo()), True, id="scan"),
        pytest.param(wrap_image_in_pdf(build_photo(), WATERMARK), True, id="watermarked_scan"),
        pytest.param(wrap_image_in_pdf(build_photo(), "word " * 60), False, id="scan_with_text"),
    ],
)
def test_only_image_pages_with_at_most_a_watermark_need_recognition(tmp_path, content, expected):
    pdf_path = tmp_path / "paper.pdf"
    pdf_path.write_bytes(content)

    assert read_text_layer(pdf_path)[0].needs_recognition is expected


@requires_tesseract
@pytest.mark.parametrize(
    ("watermark", "rotation_degrees"), [(None, 0), (WATERMARK, 90), (None, 180), (WATERMARK, 270)]
)
async def test_scanned_page_is_recognized_in_any_rotation(
    commit_document, factory, watermark, rotation_degrees
):
    await commit_document(build_scan(watermark, rotation_degrees))

    await process_documents(factory)

    assert "photosynthesis" in (await factory.find_row(DocumentPage)).text


async def test_scanned_page_stays_pending_without_tesseract(commit_document, factory, monkeypatch):
    await commit_document(build_scan())
    monkeypatch.setattr("pastwise.storage.processing.is_tesseract_installed", lambda: False)

    with capture_logs() as logs:
        await process_documents(factory)

    [task] = await factory.list_rows(ProcessingTask)
    assert (task.step, task.attempt_count) == ("recognize_text", 0)
    assert [log["event"] for log in logs] == ["tesseract_not_installed"]
