import io
import zipfile
from datetime import timedelta

import pytest
import time_machine
from PIL import Image

from pastwise.core.body_limits import MAX_UPLOAD_BYTES
from pastwise.core.clock import get_current_time
from pastwise.core.rate_limits import enforce_rate_limit
from pastwise.storage.models import Document
from pastwise.uploads.receiver import UPLOAD_RATE_LIMIT
from tests.documents import list_stored_files
from tests.factory import build_pdf
from tests.responses import get_error
from tests.sample_files import build_blank_pdf, build_photo, build_png_header, encode_image

PDF = build_pdf("Question 1")
PHOTO = encode_image(Image.radial_gradient("L"))
PNG = encode_image(Image.radial_gradient("L"), "PNG")
HEIC = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(100)


def build_word_file():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        for name in ("[Content_Types].xml", "_rels/.rels", "word/document.xml"):
            archive.writestr(name, "<xml/>")
    return output.getvalue()


async def record_uploads(factory, user, upload_count):
    async with factory.session_factory.begin() as db_session:
        for _ in range(upload_count):
            await enforce_rate_limit(db_session, factory.settings, UPLOAD_RATE_LIMIT, user.id)


async def post_unreadable_body(client, path, headers):
    async def generate_body():
        pytest.fail("the server read the request body")
        yield b""

    headers = headers | {"Content-Type": "multipart/form-data; boundary=x"}
    return await client.post(path, content=generate_body(), headers=headers)


REJECTED_FILES = {
    "user_password": ([build_blank_pdf(user_password="secret")], 422, "pdf_password_required"),
    "empty": ([b""], 422, "empty_file"),
    "truncated_pdf": ([PDF[:-100]], 422, "damaged_file"),
    "truncated_pdf_update": ([PDF + b"9 0 obj\n<< /Length"], 422, "damaged_file"),
    "corrupt_pdf": ([b"%PDF-1.7\nnothing\n%%EOF"], 422, "damaged_file"),
    "pdf_without_pages": ([build_blank_pdf(page_count=0)], 422, "damaged_file"),
    "truncated_jpeg": ([PHOTO[: len(PHOTO) // 2]], 422, "damaged_file"),
    "truncated_png": ([PNG[: len(PNG) // 2]], 422, "damaged_file"),
    "word": ([build_word_file()], 422, "office_document_not_supported"),
    "heic": ([HEIC], 422, "heic_not_supported"),
    "text": ([b"Question 1"], 422, "unsupported_file_type"),
    "pdf_and_photo": ([PDF, PHOTO], 422, "mixed_files"),
    "two_pdfs": ([PDF, PDF], 422, "mixed_files"),
    "21_photos": ([build_photo()] * 21, 422, "too_many_files"),
    "1001_pages": ([build_blank_pdf(page_count=1001)], 413, "too_many_pages"),
    "over_120_megapixels": ([build_png_header(12_000, 10_001)], 413, "image_too_large"),
}


@pytest.mark.parametrize("case_name", REJECTED_FILES)
async def test_rejected_file_names_the_cause_and_leaves_nothing(student, factory, case_name):
    contents, expected_status, expected_code = REJECTED_FILES[case_name]

    response = await student.upload_material(*contents)

    assert get_error(response) == (expected_status, expected_code)
    assert await factory.list_rows(Document) == []
    assert list_stored_files(factory.file_storage) == set()


@pytest.mark.parametrize(
    ("size_bytes", "expected_status", "expected_code"),
    [
        (MAX_UPLOAD_BYTES, 201, None),
        (MAX_UPLOAD_BYTES + 1, 413, "file_too_large"),
        (30 * 1024 * 1024, 413, "body_too_large"),
    ],
)
async def test_size_limit_is_25_megabytes(student, size_bytes, expected_status, expected_code):
    content = PDF.replace(b"startxref", b"startxref".rjust(size_bytes - len(PDF) + 9))

    response = await student.upload_material(content)

    assert (response.status_code, response.json().get("code")) == (expected_status, expected_code)


async def test_hundredth_upload_of_a_day_is_accepted(student, factory):
    await record_uploads(factory, student.user, 99)

    response = await student.upload_material(PDF)

    assert response.status_code == 201


async def test_upload_over_the_daily_limit_is_rejected_before_its_body(client, student, factory):
    await record_uploads(factory, student.user, 99)
    await student.upload_material(b"a refused file also counts")

    response = await post_unreadable_body(client, "/uploads", student.headers)

    assert get_error(response) == (429, "upload_limit_reached")


async def test_daily_limit_resets_after_a_day(student, factory):
    await record_uploads(factory, student.user, 100)

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        response = await student.upload_material(PDF)

    assert response.status_code == 201


@pytest.mark.parametrize("path", ["/uploads", "/solutions", "/answer-keys"])
async def test_guest_is_rejected_before_the_body(client, path):
    response = await post_unreadable_body(client, path, {})

    assert response.status_code == 401


async def test_student_answer_key_is_rejected_before_the_body(client, student):
    response = await post_unreadable_body(client, "/answer-keys", student.headers)

    assert response.json()["code"] == "moderator_required"
