import asyncio

from pastwise.catalogue.models import Material
from pastwise.storage.models import Document
from pastwise.storage.service import block_content_hashes, release_content_hashes
from tests.documents import list_stored_files, process_documents
from tests.factory import build_pdf
from tests.responses import get_error
from tests.sample_files import build_photo, build_scan

PDF = build_pdf("Question 1")
RETRY_HEADERS = {"Idempotency-Key": "0b1f6f0e"}


async def change_hashes(factory, change_function):
    document = await factory.find_row(Document)
    async with factory.session_factory.begin() as db_session:
        await change_function(db_session, document)


async def test_second_upload_of_a_file_returns_409(student, moderator):
    await student.upload_material(PDF)

    response = await moderator.upload_material(PDF, type="note")

    assert response.status_code == 409
    assert response.json() == {"code": "duplicate_file", "message": "Already in the catalogue"}


async def test_concurrent_duplicates_store_one_document(student, moderator, factory):
    uploads = [uploader.upload_material(PDF) for uploader in (student, moderator) * 2]

    responses = await asyncio.gather(*uploads)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    [document] = await factory.list_rows(Document)
    assert list_stored_files(factory.file_storage) == document.file_keys


async def test_same_photos_in_another_order_are_a_duplicate(student):
    await student.upload_material(build_photo("red"), build_photo("blue"))

    response = await student.upload_material(build_photo("blue"), build_photo("red"))

    assert response.json()["code"] == "duplicate_file"


async def test_answer_key_cannot_be_sent_as_a_solution(student, moderator, factory):
    material = await factory.create_material()
    await moderator.upload_answer_key(PDF, materialId=material.id)

    response = await student.upload_solution(PDF, materialId=material.id)

    assert response.json()["code"] == "duplicate_file"


async def test_compressed_copy_is_a_duplicate(student, factory):
    await student.upload_material(build_scan())
    await process_documents(factory)
    compressed_pdf = await student.download_file((await factory.find_row(Document)).file_key)

    response = await student.upload_material(compressed_pdf)

    assert compressed_pdf != build_scan()
    assert response.json()["code"] == "duplicate_file"


async def test_rejected_file_can_be_sent_again(student, factory):
    await student.upload_material(PDF)
    await change_hashes(factory, release_content_hashes)

    response = await student.upload_material(PDF)

    assert response.status_code == 201


async def test_file_that_was_taken_down_cannot_be_sent_again(student, factory):
    await student.upload_material(PDF)
    await change_hashes(factory, block_content_hashes)

    response = await student.upload_material(PDF)

    assert get_error(response) == (409, "file_taken_down")


async def test_retry_with_the_same_idempotency_key_returns_the_first_result(student):
    first_response = await student.upload_material(PDF, headers=RETRY_HEADERS)

    second_response = await student.upload_material(PDF, headers=RETRY_HEADERS)

    assert second_response.status_code == 201
    assert second_response.json() == first_response.json()


async def test_concurrent_retries_return_one_material(student, factory):
    uploads = [student.upload_material(PDF, headers=RETRY_HEADERS) for _ in range(3)]

    responses = await asyncio.gather(*uploads)

    [material] = await factory.list_rows(Material)
    assert [response.json()["id"] for response in responses] == [str(material.id)] * 3


async def test_idempotency_key_belongs_to_one_user(student, moderator):
    await student.upload_material(PDF, headers=RETRY_HEADERS)

    response = await moderator.upload_material(build_pdf("Other"), headers=RETRY_HEADERS)

    assert response.json()["uploaderId"] == str(moderator.user.id)


async def test_idempotency_key_of_a_failed_upload_can_be_reused(student):
    await student.upload_material(PDF, headers=RETRY_HEADERS, courseCode="XYZ 999")

    response = await student.upload_material(PDF, headers=RETRY_HEADERS)

    assert response.status_code == 201
