import pytest

from pastwise.billing.models import PendingPurchase
from pastwise.community.models import RequestUpload, UnreadThread, UserBlock
from pastwise.moderation.models import CourseSuggestion, ModerationDecision, Report
from tests.accounts.sign_in import request_code
from tests.billing.entitlement_factory import create_key_purchase
from tests.clock import frozen_clock as frozen_clock
from tests.community.post_factory import create_reply, create_request


@pytest.fixture
async def user(factory, frozen_clock):
    faculty_id = (await factory.get_default_course()).faculty_id
    return await factory.create_user(
        email="ngozi@example.com", display_name="Ngozi Ekwueme", faculty_id=faculty_id
    )


@pytest.fixture
async def other_user(factory):
    return await factory.create_user(email="tunde@example.com", display_name="Tunde Bakare")


@pytest.fixture
async def headers(factory, user):
    return await factory.create_headers(user)


async def create_activity(client, factory, actor, subject):
    """Give `actor` a row in every table, with `subject` in each column that names a second user."""
    material = await factory.create_material(author=actor)
    pending_material = await factory.create_material(author=actor, status="pending")
    answer_key = await factory.create_answer_key(material, author=actor)
    await factory.create_solution(material, author=actor)
    await create_key_purchase(factory, actor, answer_key)
    request = await create_request(factory, author=actor)
    await create_reply(factory, request, author=actor)
    for row in [
        RequestUpload(material_id=pending_material.id, request_id=request.id),
        UnreadThread(recipient_id=actor.id, request_id=request.id, sender_id=subject.id),
        UserBlock(blocker_id=actor.id, blocked_id=subject.id),
        Report(reporter_id=actor.id, user_id=subject.id, reason=f"{subject.display_name} spams."),
        CourseSuggestion(author_id=actor.id, course_code="CSC 299"),
        ModerationDecision(
            moderator_id=actor.id,
            affected_user_id=subject.id,
            action="suspend",
            target_table="users",
            reason=f"{subject.display_name} posted spam.",
        ),
        PendingPurchase(
            user_id=actor.id,
            store="google_play",
            store_receipt_id=f"receipt-{answer_key.id}",
            product_id=answer_key.product_id,
        ),
    ]:
        await factory.save_row(row)
    actor_headers = await factory.create_headers(actor)
    await client.post("/usage/open", headers=actor_headers, json={"materialId": str(material.id)})
    await request_code(client, actor.email)


@pytest.fixture
async def populated_tables(client, factory, user, other_user):
    await create_activity(client, factory, user, other_user)
    await create_activity(client, factory, other_user, user)
