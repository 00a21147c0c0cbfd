import io
import uuid

import pytest
from PIL import Image

from pastwise.catalogue.models import Material
from pastwise.community.models import RequestUpload
from pastwise.storage.models import Document
from tests.documents import MATERIAL_FIELDS, create_uploader, list_stored_files
from tests.factory import build_pdf
from tests.responses import get_error
from tests.sample_files import build_blank_pdf, build_scan

PDF = build_pdf("Question 1", "Question 2")


async def test_upload_returns_a_pending_material_credited_to_its_author(student):
    response = await student.upload_material(PDF, title=" Final exam ", courseCode="csc201")

    assert response.status_code == 201
    assert (
        response.json().items()
        >= {
            "status": "pending",
            "title": "Final exam",
            "pageCount": 2,
            "sizeBytes": len(PDF),
            "uploaderName": "Amaka Obi",
            "hasAnswerKey": False,
        }.items()
    )


async def test_blank_title_defaults_to_the_course_title(student):
    response = await student.upload_material(PDF, title="  ")

    assert response.json()["title"] == "Data Structures"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(PDF, id="text"),
        pytest.param(build_blank_pdf(user_password=""), id="owner_password"),
        pytest.param(build_blank_pdf(rotation_degrees=90), id="rotated"),
        pytest.param(build_blank_pdf(size=(2484, 3525)), id="large_page"),
        pytest.param(build_blank_pdf(size=(14400, 3)), id="thin_page"),
        pytest.param(build_blank_pdf(page_count=1000), id="maximum_page_count"),
        pytest.param(b"\r\n" + PDF + bytes(2000), id="padded"),
    ],
)
async def test_pdf_is_stored_byte_for_byte(student, content):
    response = await student.upload_material(content)

    assert await student.download_file(response.json()["fileKey"]) == content


async def test_thumbnail_of_a_scan_is_a_small_webp(student):
    response = await student.upload_material(build_scan())

    content = await student.download_file(response.json()["thumbnailKey"])
    thumbnail = Image.open(io.BytesIO(content))
    assert (thumbnail.format, thumbnail.height) == ("WEBP", 232)
    assert len(content) < 6000


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"courseCode": "XYZ 999"}, "unknown_course"),
        ({"sessionYear": "2023/2025"}, "invalid_session_year"),
        ({"type": "poster"}, "invalid_request"),
        ({"title": "x" * 201}, "invalid_request"),
        ({"title": "a\x00b"}, "invalid_request"),
        ({"files": "text"}, "invalid_request"),
        ({"requestId": uuid.UUID(int=1)}, "request_not_found"),
    ],
)
async def test_invalid_field_leaves_no_row_and_no_file(student, factory, fields, expected_code):
    response = await student.upload_material(PDF, **fields)

    assert response.json()["code"] == expected_code
    assert await factory.list_rows(Document) == []
    assert list_stored_files(factory.file_storage) == set()


async def test_form_without_files_returns_422(client, student):
    response = await client.post("/uploads", data=MATERIAL_FIELDS, headers=student.headers)

    assert get_error(response) == (422, "invalid_request")


async def test_malformed_multipart_body_returns_400(client, student):
    headers = student.headers | {"Content-Type": "multipart/form-data; boundary=x"}

    response = await client.post("/uploads", content=b"no boundary here", headers=headers)

    assert get_error(response) == (400, "malformed_request")


async def test_user_without_a_display_name_cannot_upload(client, factory):
    uploader = await create_uploader(client, factory, display_name=None)

    response = await uploader.upload_material(PDF)

    assert response.json()["code"] == "profile_incomplete"


async def test_request_id_links_the_material_to_the_request(student, factory, material_request):
    await student.upload_material(PDF, requestId=material_request.id)

    link = await factory.find_row(RequestUpload, request_id=material_request.id)
    assert link.material_id == (await factory.find_row(Material)).id


def test_openapi_lists_the_multipart_fields(app):
    content = app.openapi()["paths"]["/uploads"]["post"]["requestBody"]["content"]

    field_names = set(content["multipart/form-data"]["schema"]["properties"])

    assert field_names == {"files", "type", "courseCode", "sessionYear", "title", "requestId"}
