import pytest

from tests.billing.entitlement_factory import create_key_purchase
from tests.responses import get_error


@pytest.fixture
async def material(factory):
    return await factory.create_material()


@pytest.fixture
async def replacement(factory, material):
    answer_key = await factory.create_answer_key(material)
    return await factory.create_answer_key(
        material, status="pending", replaces_id=answer_key.id, price_naira=800
    )


async def fetch_listed_key(client, material):
    return (await client.get(f"/materials/{material.id}")).json()["answerKey"]


async def test_approval_puts_the_key_on_sale(client, factory, decide_item, material):
    answer_key = await factory.create_answer_key(material, status="pending")

    await decide_item(answer_key.id, "approve")

    assert (await fetch_listed_key(client, material))["id"] == str(answer_key.id)


async def test_key_of_a_material_that_was_taken_down_cannot_be_approved(
    factory, decide_item, material
):
    answer_key = await factory.create_answer_key(material, status="pending")
    await decide_item(material.id, "take-down", reason="Copyright")

    assert get_error(await decide_item(answer_key.id, "approve")) == (409, "not_published")


async def test_approved_replacement_keeps_the_keys_id(client, decide_item, material, replacement):
    await decide_item(replacement.id, "approve")

    expected_fields = {
        "id": str(replacement.replaces_id),
        "fileKey": replacement.document.file_key,
        "priceNaira": 800,
    }
    assert (await fetch_listed_key(client, material)).items() >= expected_fields.items()


async def test_second_decision_on_a_replacement_returns_409(decide_item, replacement):
    await decide_item(replacement.id, "approve")

    assert get_error(await decide_item(replacement.id, "approve")) == (409, "already_decided")


async def test_takedown_stops_sales(client, factory, decide_item, material):
    answer_key = await factory.create_answer_key(material)

    await decide_item(answer_key.id, "take-down", reason="Withdrawn")

    assert await fetch_listed_key(client, material) is None


async def test_buyer_keeps_a_key_that_was_taken_down(client, factory, decide_item, student):
    answer_key = await factory.create_answer_key()
    await create_key_purchase(factory, student.user, answer_key)

    decision = await decide_item(answer_key.id, "take-down", reason="Withdrawn")

    response = await client.get(f"/files/{answer_key.document.file_key}", headers=student.headers)
    assert (decision.status_code, response.status_code) == (204, 200)
