import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.database import create_temporary_database, drop_database, get_database_name
from dev.fake_store import create_fake_store_verifiers
from dev.prepare import prepare_database
from dev.seed.service import seed_database
from dev.settings import create_settings
from pastwise.accounts.models import User
from pastwise.catalogue.models import AnswerKey, Course, Faculty, Material, MaterialType, Solution
from pastwise.community.models import RequestState
from pastwise.core.clock import get_current_time
from pastwise.core.database import open_database
from pastwise.moderation.models import Report
from pastwise.storage.models import DocumentPage


@pytest.fixture(scope="module")
async def settings(tmp_path_factory):
    """The settings of a database that `prepare_database` created, shared by this module."""
    with create_temporary_database("pastwise_test_seed") as database_url:
        drop_database(get_database_name(database_url))
        settings = create_settings(database_url, tmp_path_factory.mktemp("seed") / "storage")
        await asyncio.to_thread(prepare_database, settings)
        yield settings


@pytest.fixture(scope="module")
async def session_factory(settings):
    async with open_database(settings.database_url) as session_factory:
        yield session_factory


@pytest.fixture
def store_verifiers(settings):
    return create_fake_store_verifiers(settings)


async def fetch_items(client, path, headers=None, **params):
    response = await client.get(path, headers=headers, params=params)
    return response.raise_for_status().json()["items"]


async def create_login_headers(factory, email):
    return await factory.create_headers(await factory.find_row(User, email=email))


@pytest.mark.parametrize(
    ("model", "columns", "min_row_count"),
    [
        (Faculty, {}, 4),
        (Course, {}, 30),
        (Material, {"status": "approved"}, 100),
        (Material, {"status": "pending"}, 3),
        (Solution, {"status": "approved"}, 3),
        (Solution, {"status": "pending"}, 1),
        (AnswerKey, {"status": "approved"}, 10),
        (Report, {"state": "open"}, 1),
    ],
)
async def test_table_has_its_minimum_row_count(factory, model, columns, min_row_count):
    assert len(await factory.list_rows(model, **columns)) >= min_row_count


@pytest.mark.parametrize("material_type", MaterialType)
async def test_every_type_has_a_material_with_a_thumbnail(client, material_type):
    material, *_ = await fetch_items(client, "/materials", type=material_type)

    response = await client.get(f"/files/{material['thumbnailKey']}")

    assert response.headers["Content-Type"] == "image/webp"


async def test_data_structures_lacks_one_session(client):
    materials = await fetch_items(client, "/materials", course="CMP 201", type="past_question")

    session_years = [material["sessionYear"] for material in materials]
    assert session_years == ["2025/2026", "2024/2025", "2023/2024", "2021/2022"]


async def test_page_text_is_searchable_without_a_worker(client):
    materials = await fetch_items(client, "/materials", q="binary search tree")

    assert "CSC 201" in {item["course"]["code"] for item in materials if item["textMatch"]}


async def test_answer_key_text_is_not_indexed(db_session):
    statement = select(func.count()).where(DocumentPage.document_id == AnswerKey.document_id)

    assert await db_session.scalar(statement) == 0


async def test_trending_follows_the_seeded_reads(client):
    materials = await fetch_items(client, "/trending", limit=3)

    assert [item["course"]["code"] for item in materials] == ["PHY 205", "STA 211", "CHM 211"]


@pytest.mark.parametrize("state", RequestState)
async def test_every_request_state_has_a_thread_with_replies(client, state):
    requests = await fetch_items(client, "/requests", state=state)

    assert any(request["replyCount"] > 0 for request in requests)


@pytest.mark.parametrize("role", ["student", "moderator"])
async def test_login_has_the_role_in_its_address(client, factory, role):
    headers = await create_login_headers(factory, f"{role}@example.com")

    response = await client.get("/me", headers=headers)

    assert response.json()["role"] == role


async def test_subscription_is_still_active_after_a_year(client, factory, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=365))
    headers = await create_login_headers(factory, "subscriber@example.com")

    entitlements = await fetch_items(client, "/entitlements", headers)

    assert [(item["kind"], item["state"]) for item in entitlements] == [("subscription", "active")]


async def test_second_seed_adds_no_material(settings, factory):
    expected_ids = {material.id for material in await factory.list_rows(Material)}

    await seed_database(settings)

    assert {material.id for material in await factory.list_rows(Material)} == expected_ids
