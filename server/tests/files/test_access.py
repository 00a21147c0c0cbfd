"""Every kind of file against every kind of caller."""

from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from pastwise.catalogue.models import AnswerKey
from pastwise.core.clock import get_current_time
from tests.billing.entitlement_factory import create_key_purchase, create_subscription
from tests.responses import get_error

EVERYONE = {
    "guest",
    "student",
    "author",
    "buyer",
    "other_buyer",
    "subscriber",
    "lapsed",
    "refunded",
    "moderator",
}
AUTHOR_AND_MODERATOR = {"author", "moderator"}
CONTENT_KEYS = ("file_key", "original_file_key", "preview_key")

# Kind, state, callers who read the PDF and preview, status for the other callers.
CONTENT_RULES = [
    ("material", "approved", AUTHOR_AND_MODERATOR, 403),
    ("material", "pending", AUTHOR_AND_MODERATOR, 404),
    ("material", "rejected", AUTHOR_AND_MODERATOR, 404),
    ("material", "taken_down", AUTHOR_AND_MODERATOR, 404),
    ("solution", "approved", EVERYONE, None),
    ("solution", "pending", AUTHOR_AND_MODERATOR, 404),
    ("solution", "rejected", AUTHOR_AND_MODERATOR, 404),
    ("solution", "taken_down", AUTHOR_AND_MODERATOR, 404),
    ("answer_key", "approved", {"buyer", "subscriber", "moderator"}, 403),
    ("answer_key", "pending", {"moderator"}, 403),
    ("answer_key", "rejected", {"moderator"}, 403),
    ("answer_key", "taken_down", {"buyer", "moderator"}, 403),
]


async def create_submission(factory, kind, state):
    document = await factory.create_document(
        original_file_key=factory.write_file(b"original", "pdf"),
        preview_key=factory.write_file(b"preview", "webp"),
        thumbnail_key=None if kind == "answer_key" else factory.write_file(b"thumbnail", "webp"),
    )
    return await getattr(factory, f"create_{kind}")(
        document=document,
        author=await factory.create_user(),
        status="rejected" if state == "taken_down" else state,
        taken_down_at=get_current_time() if state == "taken_down" else None,
    )


async def create_callers(factory, submission):
    """Return the request headers of each caller in `EVERYONE`."""
    users = {name: await factory.create_user() for name in EVERYONE - AUTHOR_AND_MODERATOR}
    users |= {
        "guest": None,
        "author": submission.author,
        "moderator": await factory.create_moderator(),
    }
    answer_key = (
        submission if isinstance(submission, AnswerKey) else await factory.create_answer_key()
    )
    await create_key_purchase(factory, users["buyer"], answer_key)
    await create_key_purchase(factory, users["other_buyer"], await factory.create_answer_key())
    await create_key_purchase(factory, users["refunded"], answer_key, state="refunded")
    await create_subscription(factory, users["refunded"], state="refunded")
    await create_subscription(factory, users["subscriber"])
    await create_subscription(factory, users["lapsed"], expires_at=get_current_time())
    return {name: await factory.create_headers(user) for name, user in users.items()}


async def request_first_byte(client, file_key, callers):
    """Return each caller's status for a range request."""
    statuses = {}
    for name, headers in callers.items():
        response = await client.get(f"/files/{file_key}", headers=headers | {"Range": "bytes=0-0"})
        statuses[name] = response.status_code
    return statuses


async def grant_material(client, material, headers, action="open"):
    response = await client.post(
        f"/usage/{action}", json={"materialId": str(material.id)}, headers=headers
    )
    response.raise_for_status()


def build_statuses(allowed_callers, denied_status):
    return {name: 206 if name in allowed_callers else denied_status for name in EVERYONE}


@pytest.mark.parametrize(("kind", "state", "allowed_callers", "denied_status"), CONTENT_RULES)
async def test_content_is_served_only_to_the_allowed_callers(
    client, factory, kind, state, allowed_callers, denied_status
):
    submission = await create_submission(factory, kind, state)
    callers = await create_callers(factory, submission)

    statuses = {
        key_name: await request_first_byte(client, getattr(submission.document, key_name), callers)
        for key_name in CONTENT_KEYS
    }

    assert statuses == dict.fromkeys(CONTENT_KEYS, build_statuses(allowed_callers, denied_status))


@pytest.mark.parametrize("kind", ["material", "solution"])
@pytest.mark.parametrize(
    ("state", "allowed_callers"),
    [
        ("approved", EVERYONE),
        ("pending", AUTHOR_AND_MODERATOR),
        ("rejected", AUTHOR_AND_MODERATOR),
        ("taken_down", AUTHOR_AND_MODERATOR),
    ],
)
async def test_thumbnail_is_public_only_when_approved(
    client, factory, kind, state, allowed_callers
):
    submission = await create_submission(factory, kind, state)
    callers = await create_callers(factory, submission)

    statuses = await request_first_byte(client, submission.document.thumbnail_key, callers)

    assert statuses == build_statuses(allowed_callers, 404)


@pytest.mark.parametrize("action", ["open", "download"])
@pytest.mark.parametrize("key_name", CONTENT_KEYS)
async def test_grant_gives_every_caller_the_material(client, factory, action, key_name):
    material = await create_submission(factory, "material", "approved")
    callers = await create_callers(factory, material)
    for headers in callers.values():
        await grant_material(client, material, headers, action)

    statuses = await request_first_byte(client, getattr(material.document, key_name), callers)

    assert statuses == dict.fromkeys(EVERYONE, 206)


async def test_grant_covers_only_its_material(client, factory):
    headers = await factory.create_headers()
    await grant_material(client, await factory.create_material(), headers)
    other_material = await factory.create_material()

    response = await client.get(f"/files/{other_material.document.file_key}", headers=headers)

    assert response.json()["code"] == "file_grant_required"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(119, 200), (121, 403)])
async def test_grant_before_midnight_lasts_two_hours(
    client, factory, elapsed_minutes, expected_status
):
    material = await factory.create_material()
    headers = await factory.create_headers()

    with time_machine.travel(datetime(2027, 3, 1, 22, 59, tzinfo=UTC)) as clock:
        await grant_material(client, material, headers, "download")
        clock.shift(timedelta(minutes=elapsed_minutes))
        response = await client.get(f"/files/{material.document.file_key}", headers=headers)

    assert response.status_code == expected_status


async def test_every_response_for_a_key_forbids_caching(client, factory):
    answer_key = await create_submission(factory, "answer_key", "approved")
    callers = await create_callers(factory, answer_key)

    responses = [
        await client.get(f"/files/{answer_key.document.file_key}", headers=headers)
        for headers in callers.values()
    ]

    assert {response.headers["Cache-Control"] for response in responses} == {"no-store"}


async def test_matching_etag_does_not_bypass_the_key_check(client, factory):
    file_key = (await factory.create_answer_key()).document.file_key

    response = await client.get(f"/files/{file_key}", headers={"If-None-Match": f'"{file_key}"'})

    assert get_error(response) == (403, "answer_key_locked")


@pytest.mark.parametrize(
    ("state", "key_name", "expected_directive"),
    [
        ("approved", "thumbnail_key", "public"),
        ("approved", "file_key", "private"),
        ("pending", "thumbnail_key", "no-store"),
    ],
)
async def test_shared_caches_may_store_only_approved_thumbnails(
    client, factory, state, key_name, expected_directive
):
    material = await create_submission(factory, "material", state)
    headers = await factory.create_headers(material.author)

    response = await client.get(f"/files/{getattr(material.document, key_name)}", headers=headers)

    assert response.headers["Cache-Control"].startswith(expected_directive)
