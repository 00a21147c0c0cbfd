import asyncio
import uuid
from datetime import timedelta

import pytest
from sqlalchemy import update

from pastwise.catalogue.models import Material
from pastwise.core.pagination import encode_cursor
from pastwise.usage.jobs import refresh_trending_scores
from pastwise.usage.models import TrendingScore


@pytest.fixture
def create_read_material(factory, request_grant, frozen_clock):
    """Create a material that is newer than the previous one, opened by `reader_count` guests."""

    async def create_material(title, reader_count=0, **columns):
        frozen_clock.shift(1)
        material = await factory.create_material(title=title, **columns)
        for _ in range(reader_count):
            await request_grant(await factory.create_headers(), material)
        return material

    return create_material


async def list_titles(client, **params):
    """Return the titles of every page."""
    page = (await client.get("/trending", params=params)).raise_for_status().json()
    titles = [item["title"] for item in page["items"]]
    if page["nextCursor"] is None:
        return titles
    return titles + await list_titles(client, **params | {"cursor": page["nextCursor"]})


async def get_reader_count(factory, material):
    return (await factory.find_row(TrendingScore, material_id=material.id)).reader_count


@pytest.mark.parametrize("limit", [1, 2, 3, 20])
async def test_materials_are_ordered_by_readers_then_newest_first(
    client, create_read_material, limit
):
    for title, reader_count in [("A", 2), ("B", 0), ("C", 1), ("D", 1), ("E", 0)]:
        await create_read_material(title, reader_count)

    assert await list_titles(client, limit=limit) == ["A", "D", "C", "E", "B"]


async def test_pages_split_materials_with_equal_creation_times(client, factory, frozen_clock):
    for title in "ABC":
        await factory.create_material(title=title)

    assert sorted(await list_titles(client, limit=1)) == ["A", "B", "C"]


async def test_limit_bounds_the_page(client, create_read_material):
    for title in "ABC":
        await create_read_material(title)

    assert len((await client.get("/trending?limit=2")).json()["items"]) == 2


@pytest.mark.parametrize("reader_count", [0, 1])
async def test_filter_keeps_the_level_of_the_faculty_and_of_general_courses(
    client, factory, create_read_material, reader_count
):
    courses = [
        await factory.create_course("CSC 201"),
        await factory.create_course("CSC 301", level=300),
        await factory.create_course("ENG 201", "Arts"),
        await factory.create_course("GST 201", "Arts", is_general=True),
        await factory.create_course("GST 101", "Arts", is_general=True, level=100),
    ]
    for course in courses:
        await create_read_material(course.code, reader_count, course=course)

    titles = await list_titles(client, faculty=str(courses[0].faculty_id), level=200)

    assert titles == ["GST 201", "CSC 201"]


async def test_unapproved_materials_are_not_listed(client, db_session, create_read_material):
    await create_read_material("Taken down", reader_count=1)
    await db_session.execute(update(Material).values(status="rejected", reject_reason="Copyright"))
    await db_session.commit()
    await create_read_material("Pending", status="pending")

    assert await list_titles(client) == []


async def test_job_moves_a_corrected_material_to_its_new_course(
    client, factory, session_factory, create_read_material
):
    await create_read_material("Corrected", reader_count=1)
    course = await factory.create_course("CSC 301", level=300)
    async with session_factory.begin() as db_session:
        await db_session.execute(update(Material).values(course_id=course.id))

    await refresh_trending_scores(session_factory)

    assert await list_titles(client, level=300) == ["Corrected"]


async def test_reader_counts_once_across_days_actions_sessions_and_installations(
    factory, request_grant, material, user, guest_headers, user_headers, frozen_clock
):
    await request_grant(guest_headers, material)
    await request_grant(user_headers, material, "download")
    frozen_clock.shift(timedelta(days=1))
    await request_grant(await factory.create_headers(user), material)

    assert await get_reader_count(factory, material) == 1


async def test_guest_and_account_merge_into_one_reader_after_sign_in(
    factory, request_grant, material, user, guest_headers, user_headers
):
    await request_grant(guest_headers, material)
    await request_grant(await factory.create_headers(user), material)

    await request_grant(user_headers, material)

    assert await get_reader_count(factory, material) == 1


async def test_concurrent_readers_are_all_counted(factory, request_grant, material):
    header_sets = [await factory.create_headers() for _ in range(12)]

    await asyncio.gather(*(request_grant(headers, material) for headers in header_sets * 2))

    assert await get_reader_count(factory, material) == 12


@pytest.mark.parametrize(
    ("elapsed_days", "expected_titles"), [(6, ["Read", "Newer"]), (7, ["Newer", "Read"])]
)
async def test_readers_expire_after_seven_days(
    client, session_factory, create_read_material, frozen_clock, elapsed_days, expected_titles
):
    await create_read_material("Read", reader_count=2)
    await create_read_material("Newer")
    frozen_clock.shift(timedelta(days=elapsed_days))

    await refresh_trending_scores(session_factory)

    assert await list_titles(client) == expected_titles


async def test_reading_again_restarts_the_window_of_that_reader_only(
    factory, session_factory, request_grant, create_read_material, guest_headers, frozen_clock
):
    material = await create_read_material("Read", reader_count=2)
    for _ in range(2):
        await request_grant(guest_headers, material)
        frozen_clock.shift(timedelta(days=5))

    await refresh_trending_scores(session_factory)

    assert await get_reader_count(factory, material) == 1


@pytest.mark.parametrize(
    "params",
    [
        {"limit": 0},
        {"limit": 21},
        {"level": 10**30},
        {"faculty": "science"},
        {"cursor": "???"},
        {"cursor": encode_cursor(10**30, "2027-03-01T00:00:00Z", uuid.UUID(int=0))},
    ],
)
async def test_invalid_parameter_returns_422(client, params):
    assert (await client.get("/trending", params=params)).status_code == 422
