import asyncio

import pytest

from pastwise.catalogue.models import AnswerKey
from pastwise.core.clock import get_current_time
from pastwise.storage.models import DocumentPage
from pastwise.uploads.answer_keys import apply_replacement
from tests.billing.entitlement_factory import create_key_purchase
from tests.documents import create_uploader, list_stored_files, process_documents
from tests.factory import build_pdf

PDF = build_pdf("Official answers")


async def replace_answer_key(moderator, factory, answer_key):
    response = await moderator.upload_answer_key(PDF, materialId=answer_key.material_id)
    async with factory.session_factory.begin() as db_session:
        replacement = await db_session.get(AnswerKey, response.json()["id"])
        return await apply_replacement(db_session, factory.file_storage, replacement)


async def test_uploaded_key_is_pending_with_its_price(moderator, factory):
    material = await factory.create_material()

    response = await moderator.upload_answer_key(PDF, materialId=material.id)

    assert (response.json()["status"], response.json()["priceNaira"]) == ("pending", 700)


@pytest.fixture
async def processed_key(moderator, factory):
    await moderator.upload_answer_key(PDF, materialId=(await factory.create_material()).id)
    await process_documents(factory)
    [answer_key] = await factory.list_rows(AnswerKey)
    return answer_key


def test_key_has_no_thumbnail(processed_key):
    assert processed_key.document.thumbnail_key is None


@pytest.mark.usefixtures("processed_key")
async def test_key_has_no_indexed_text(factory):
    assert await factory.list_rows(DocumentPage) == []


async def test_key_for_a_note_is_rejected(moderator, factory):
    material = await factory.create_material(type="note")

    response = await moderator.upload_answer_key(PDF, materialId=material.id)

    assert response.json()["code"] == "not_a_past_question"


@pytest.mark.parametrize("price", [0, -5, 10**12, "free"])
async def test_invalid_price_is_rejected(moderator, factory, price):
    material = await factory.create_material()

    response = await moderator.upload_answer_key(PDF, materialId=material.id, priceNaira=price)

    assert response.json()["code"] == "invalid_request"


async def test_pending_replacement_leaves_the_key_unchanged(moderator, factory):
    answer_key = await factory.create_answer_key()

    await moderator.upload_answer_key(PDF, materialId=answer_key.material_id)

    assert (await factory.find_row(AnswerKey, replaces_id=answer_key.id)).status == "pending"
    assert (
        await factory.find_row(AnswerKey, id=answer_key.id)
    ).document_id == answer_key.document_id


async def test_one_of_two_concurrent_first_keys_becomes_a_replacement(client, moderator, factory):
    material = await factory.create_material()
    other_moderator = await create_uploader(client, factory, role="moderator")

    await asyncio.gather(
        moderator.upload_answer_key(PDF, materialId=material.id),
        other_moderator.upload_answer_key(build_pdf("Other answers"), materialId=material.id),
    )

    answer_keys = await factory.list_rows(AnswerKey)
    assert sorted(key.replaces_id is None for key in answer_keys) == [False, True]


async def test_buyer_reads_the_replaced_file_under_the_same_key(moderator, student, factory):
    answer_key = await factory.create_answer_key()
    await create_key_purchase(factory, student.user, answer_key)

    await replace_answer_key(moderator, factory, answer_key)

    [current_key] = await factory.list_rows(AnswerKey)
    assert (current_key.id, current_key.price_naira) == (answer_key.id, 700)
    assert await student.download_file(current_key.document.file_key) == PDF


async def test_replacement_deletes_the_previous_file(moderator, factory):
    answer_key = await factory.create_answer_key()

    await replace_answer_key(moderator, factory, answer_key)

    assert answer_key.document.file_key not in list_stored_files(factory.file_storage)


async def test_replacement_publishes_a_key_that_was_taken_down(moderator, factory):
    answer_key = await factory.create_answer_key(
        status="rejected", taken_down_at=get_current_time()
    )

    current_key = await replace_answer_key(moderator, factory, answer_key)

    assert (current_key.status, current_key.taken_down_at) == ("approved", None)
