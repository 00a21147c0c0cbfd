import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import exists, select

from pastwise.accounts.models import User
from pastwise.billing.models import Entitlement
from pastwise.catalogue.models import AnswerKey, Material, Solution
from pastwise.community.blocks import block_user
from pastwise.community.models import MaterialRequest, Reply
from pastwise.core.clock import get_current_time
from pastwise.core.errors import UnauthorizedError
from pastwise.moderation.decisions import record_decision
from pastwise.moderation.models import DecisionAction, Report
from pastwise.privacy import deletion
from pastwise.storage.models import Document
from tests.billing.entitlement_factory import create_key_purchase, create_subscription
from tests.community.post_factory import create_request
from tests.privacy.table_scan import find_tables_containing, list_user_foreign_keys


@pytest.fixture
def delete_account(client, headers):
    async def send_deletion():
        assert (await client.delete("/me", headers=headers)).status_code == 204

    return send_deletion


@pytest.mark.usefixtures("populated_tables")
async def test_fixture_populates_every_foreign_key_to_users(db_session, user):
    empty_columns = [
        str(column)
        for column in list_user_foreign_keys()
        if not await db_session.scalar(select(exists().where(column == user.id)))
    ]

    assert empty_columns == []


@pytest.mark.usefixtures("populated_tables")
async def test_no_table_keeps_the_id_email_or_name(delete_account, db_session, user):
    await delete_account()

    identifiers = (user.id, user.id.hex, user.email, user.display_name)
    assert await find_tables_containing(db_session, *identifiers) == set()


@pytest.mark.usefixtures("populated_tables")
async def test_other_users_lose_only_the_rows_about_the_deleted_user(
    delete_account, db_session, other_user
):
    tables_before = await find_tables_containing(db_session, other_user.id)

    await delete_account()

    tables_after = await find_tables_containing(db_session, other_user.id)
    assert tables_before - tables_after == {"reports", "unread_threads", "user_blocks"}


@pytest.mark.usefixtures("populated_tables")
@pytest.mark.parametrize("model", [MaterialRequest, Reply])
async def test_posts_are_deleted(delete_account, factory, other_user, model):
    await delete_account()

    assert [post.author_id for post in await factory.list_rows(model)] == [other_user.id]


async def test_tokens_of_every_installation_are_revoked(delete_account, client, factory, user):
    other_headers = await factory.create_headers(user)

    await delete_account()

    assert (await client.get("/me", headers=other_headers)).status_code == 401


@pytest.mark.parametrize("status", ["pending", "rejected"])
@pytest.mark.parametrize("kind", ["material", "solution", "answer_key"])
async def test_unapproved_upload_is_deleted_with_its_files(
    delete_account, factory, file_storage, user, kind, status
):
    document = await factory.create_document(thumbnail_key=factory.write_file(b"image", "webp"))
    await getattr(factory, f"create_{kind}")(author=user, status=status, document=document)

    await delete_account()

    assert await factory.find_row(Document, id=document.id) is None
    assert [file_storage.get_path(key).exists() for key in document.file_keys] == [False, False]


async def test_approved_uploads_are_credited_to_former_student(
    delete_account, client, factory, user
):
    material = await factory.create_material(author=user)
    await factory.create_solution(material, author=user)

    await delete_account()

    detail = (await client.get(f"/materials/{material.id}")).json()
    assert detail["uploaderName"] == detail["solutions"][0]["authorName"] == "Former student"


@pytest.mark.parametrize("taken_down_kind", ["answer_key", "material"])
async def test_buyer_keeps_a_key_after_a_takedown_and_its_authors_deletion(
    delete_account, client, factory, user, other_user, taken_down_kind
):
    columns = {"answer_key": {}, "material": {}}
    columns[taken_down_kind] = {"status": "rejected", "taken_down_at": get_current_time()}
    material = await factory.create_material(author=user, **columns["material"])
    answer_key = await factory.create_answer_key(material, author=user, **columns["answer_key"])
    await create_key_purchase(factory, other_user, answer_key)
    buyer_headers = await factory.create_headers(other_user)

    await delete_account()

    response = await client.get(f"/files/{answer_key.document.file_key}", headers=buyer_headers)
    assert response.status_code == 200


async def test_takedown_reason_of_a_retained_submission_is_erased(
    delete_account, db_session, factory, user
):
    columns = {
        "author": user,
        "status": "rejected",
        "taken_down_at": get_current_time(),
        "reject_reason": f"{user.display_name} copied this.",
    }
    await factory.create_answer_key(await factory.create_material(**columns), **columns)

    await delete_account()

    assert await find_tables_containing(db_session, user.display_name) == set()


async def test_reason_of_a_takedown_through_a_report_is_erased(
    delete_account, client, db_session, factory, user, other_user
):
    report = await factory.save_row(
        Report(reporter_id=other_user.id, user_id=user.id, reason="Spam")
    )
    response = await client.post(
        f"/moderation/{report.id}/take-down",
        json={"reason": f"{user.display_name} posted spam."},
        headers=await factory.create_headers(await factory.create_moderator()),
    )
    response.raise_for_status()

    await delete_account()

    assert await find_tables_containing(db_session, user.display_name) == set()


async def test_taken_down_material_is_deleted_with_its_unpublished_keys(
    delete_account, factory, user, other_user
):
    material = await factory.create_material(
        author=user, status="rejected", taken_down_at=get_current_time()
    )
    answer_key = await factory.create_answer_key(material, author=other_user, status="rejected")
    await factory.create_answer_key(material, status="pending", replaces_id=answer_key.id)

    await delete_account()

    assert await factory.list_rows(Document) == []


async def test_replacement_by_another_author_outlives_a_deleted_key(
    delete_account, factory, user, other_user
):
    material = await factory.create_material()
    answer_key = await factory.create_answer_key(material, author=user, status="rejected")
    replacement = await factory.create_answer_key(
        material, author=other_user, status="pending", replaces_id=answer_key.id
    )

    await delete_account()

    [remaining_key] = await factory.list_rows(AnswerKey)
    assert (remaining_key.id, remaining_key.replaces_id) == (replacement.id, None)


async def test_solution_of_another_student_outlives_the_request(
    delete_account, factory, user, other_user
):
    request = await create_request(factory, author=user)
    await factory.create_solution(author=other_user, request_id=request.id)

    await delete_account()

    [solution] = await factory.list_rows(Solution)
    assert (solution.author_id, solution.request_id) == (other_user.id, None)


async def test_purchase_is_released(delete_account, factory, user):
    receipt_id = (await create_subscription(factory, user)).store_receipt_id

    await delete_account()

    assert await factory.find_row(Entitlement, store_receipt_id=receipt_id) is None


async def test_failed_deletion_changes_nothing(
    client, factory, file_storage, user, headers, monkeypatch
):
    material = await factory.create_material(author=user, status="pending")
    monkeypatch.setattr(deletion, "anonymize_user_grants", AsyncMock(side_effect=RuntimeError))

    response = await client.delete("/me", headers=headers)

    assert response.status_code == 500
    assert (await factory.find_row(Material)).author_id == user.id
    assert file_storage.get_path(material.document.file_key).exists()


async def test_requests_concurrent_with_the_deletion_succeed_or_return_401(
    client, factory, headers
):
    body = {"materialId": str((await factory.create_material()).id)}

    responses = await asyncio.gather(
        client.delete("/me", headers=headers),
        client.delete("/me", headers=headers),
        client.patch("/me", headers=headers, json={"level": 300}),
        client.post("/usage/open", headers=headers, json=body),
        client.get("/me/export", headers=headers),
    )

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert await factory.list_rows(User) == []


async def test_block_by_a_concurrently_deleted_user_is_unauthorized(
    delete_account, db_session, user, other_user
):
    await delete_account()

    with pytest.raises(UnauthorizedError):
        await block_user(db_session, other_user.id, user)


async def test_decision_by_a_concurrently_deleted_user_is_unauthorized(
    delete_account, db_session, user, other_user
):
    await delete_account()

    with pytest.raises(UnauthorizedError):
        await record_decision(db_session, user, DecisionAction.SUSPEND, other_user)
