import pytest

from pastwise.billing.models import Entitlement
from pastwise.privacy.export import EXPORT_SECTIONS
from tests.privacy.table_scan import list_user_foreign_keys

# These rows belong to another user: who blocked or reported whom, and what they have not read.
WITHHELD_COLUMNS = {"user_blocks.blocked_id", "reports.user_id", "unread_threads.sender_id"}


@pytest.fixture
async def export_response(client, headers, populated_tables):
    return (await client.get("/me/export", headers=headers)).raise_for_status()


def test_every_foreign_key_to_users_is_exported_or_explicitly_withheld():
    exported_columns = {
        str(section.owner_column.expression) for section in EXPORT_SECTIONS.values()
    }

    assert set(map(str, list_user_foreign_keys())) - exported_columns == WITHHELD_COLUMNS


async def test_every_section_has_the_users_rows(export_response):
    assert [name for name in EXPORT_SECTIONS if not export_response.json()[name]] == []


async def test_export_has_the_profile_and_the_terms_acceptance(export_response, user):
    expected = {
        "email": user.email,
        "displayName": user.display_name,
        "facultyName": "Science",
        "termsVersion": user.terms_version,
    }
    assert export_response.json()["user"].items() >= expected.items()


async def test_export_excludes_rows_of_other_users(export_response, user):
    assert [row["authorId"] for row in export_response.json()["requests"]] == [str(user.id)]


async def test_ids_are_exported_with_readable_values(export_response, other_user):
    export = export_response.json()

    assert export["usage"][0]["materialTitle"] == "Data Structures"
    assert export["requests"][0]["courseCode"] == "CSC 201"
    assert export["blocks"][0]["blockedName"] == other_user.display_name


async def test_export_does_not_identify_the_deciding_moderator(export_response, other_user):
    [decision] = export_response.json()["decisionsReceived"]

    assert str(other_user.id) not in decision.values()


async def test_export_omits_store_receipts(export_response, factory, user):
    entitlement = await factory.find_row(Entitlement, user_id=user.id)

    assert entitlement.store_receipt_id not in export_response.text


async def test_export_is_not_cacheable(export_response):
    assert export_response.headers["Cache-Control"] == "no-store"
