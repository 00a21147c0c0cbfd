import unicodedata
import uuid

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pastwise.accounts.models import User
from pastwise.accounts.normalization import normalize_display_name, normalize_email
from pastwise.core.clock import get_current_time
from pastwise.core.errors import InvalidInputError
from tests.accounts.sign_in import EMAIL
from tests.responses import get_error

YORUBA_NAME = unicodedata.normalize("NFC", "Olúwadámilọ́lá Adéṣínà-Ọ̀kẹ́")


@pytest.fixture
async def patch_profile(client, factory, frozen_clock):
    headers = await factory.create_headers(await factory.save_row(User(email=EMAIL)))
    return lambda **changes: client.patch("/me", headers=headers, json=changes)


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [
        (YORUBA_NAME, YORUBA_NAME),
        (unicodedata.normalize("NFD", YORUBA_NAME), YORUBA_NAME),
        ("Sa'adatu Ɗanjuma", "Sa'adatu Ɗanjuma"),
        ("  Amaka \n\u00a0Obi\u202e ", "Amaka Obi"),
    ],
)
async def test_display_name_is_normalized(patch_profile, display_name, expected_name):
    assert (await patch_profile(displayName=display_name)).json()["displayName"] == expected_name


@pytest.mark.parametrize(
    "display_name", ["", "A", "...", "\u200b\u200b", "\u3164\u3164", "Ada\x07", "a" * 61]
)
async def test_invalid_display_name_is_rejected(patch_profile, display_name):
    assert get_error(await patch_profile(displayName=display_name)) == (422, "invalid_display_name")


@pytest.mark.parametrize(
    "display_name", ["Former student", " FORMER  Student. ", "Fórmer-stu\u200bdent"]
)
async def test_deleted_author_name_is_reserved(patch_profile, display_name):
    response = await patch_profile(displayName=display_name)

    assert get_error(response) == (422, "reserved_display_name")


async def test_absent_fields_keep_their_values(patch_profile, factory):
    faculty_id = str((await factory.create_course()).faculty_id)
    fields = {"displayName": "Amaka", "faculty": faculty_id, "level": 200, "hasAcceptedTerms": True}
    await patch_profile(**fields)

    assert (await patch_profile()).json().items() >= fields.items()


async def test_null_clears_faculty_and_level(patch_profile, factory):
    await patch_profile(faculty=str((await factory.create_course()).faculty_id), level=200)

    user = (await patch_profile(faculty=None, level=None)).json()

    assert (user["faculty"], user["level"]) == (None, None)


async def test_unknown_faculty_rejects_the_whole_update(patch_profile, factory):
    response = await patch_profile(displayName="Amaka", faculty=str(uuid.uuid4()))

    assert get_error(response) == (422, "unknown_faculty")
    assert (await factory.find_row(User)).display_name is None


@pytest.mark.parametrize("level", [0, 250, 800, 10**30])
async def test_invalid_level_is_rejected(patch_profile, level):
    assert get_error(await patch_profile(level=level)) == (422, "invalid_request")


async def test_role_and_email_cannot_be_patched(patch_profile):
    user = (await patch_profile(role="moderator", email="other@example.com")).json()

    assert (user["role"], user["email"]) == ("student", EMAIL)


async def test_acceptance_stores_the_served_terms_version(client, patch_profile, factory):
    await patch_profile(hasAcceptedTerms=True)

    user = await factory.find_row(User)
    assert user.terms_version == (await client.get("/legal/terms")).json()["version"]


async def test_repeated_acceptance_keeps_the_first_time(patch_profile, factory, frozen_clock):
    acceptance_time = get_current_time()
    await patch_profile(hasAcceptedTerms=True)
    frozen_clock.shift(3600)

    await patch_profile(hasAcceptedTerms=True)

    assert (await factory.find_row(User)).terms_accepted_at == acceptance_time


@pytest.mark.parametrize(
    "fields", [{"hasAcceptedTerms": True}, {"displayName": "Amaka", "hasAcceptedTerms": False}]
)
async def test_posting_requires_a_name_and_accepted_terms(client, patch_profile, factory, fields):
    await patch_profile(**fields)
    headers = await factory.create_headers(await factory.find_row(User))
    body = {"courseCode": "CSC 201", "type": "note", "body": "Does anyone have these?"}

    response = await client.post("/requests", headers=headers, json=body)

    assert get_error(response) == (403, "profile_incomplete")


@pytest.mark.parametrize("normalize_text", [normalize_email, normalize_display_name])
@given(text=st.text() | st.emails())
def test_normalization_is_idempotent_for_every_accepted_text(normalize_text, text):
    try:
        normalized_text = normalize_text(text)
    except InvalidInputError:
        return

    assert normalize_text(normalized_text) == normalized_text
