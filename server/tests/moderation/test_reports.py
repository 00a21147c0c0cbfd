import asyncio

import pytest

from pastwise.moderation.reports import REPORT_RATE_LIMIT
from tests.community.post_factory import create_caller, create_reply, create_request
from tests.factory import Factory
from tests.responses import get_error, get_item_ids


@pytest.fixture
def take_down_target(post_report, decide_item):
    async def take_down_reported_target(target_type, target):
        report_id = (await post_report(target_type, target)).json()["id"]
        return await decide_item(report_id, "take-down", reason="Abusive")

    return take_down_reported_target


@pytest.fixture
async def suspended_student(factory, take_down_target):
    caller = await create_caller(factory)
    await take_down_target("user", caller.user)
    return caller


@pytest.mark.parametrize(
    ("target_type", "create_target", "field_name"),
    [
        ("material", Factory.create_material, "material"),
        ("solution", Factory.create_solution, "solution"),
        ("request", create_request, "post"),
        ("reply", create_reply, "post"),
        ("user", Factory.create_user, "user"),
    ],
)
async def test_moderator_sees_the_report_with_its_target(
    factory, post_report, fetch_item, target_type, create_target, field_name
):
    target = await create_target(factory)

    item = await fetch_item((await post_report(target_type, target)).json()["id"])

    assert (item["report"]["targetType"], item["report"]["reason"]) == (target_type, "Spam")
    assert item[field_name]["id"] == str(target.id)


async def test_pending_material_cannot_be_reported(factory, post_report):
    response = await post_report("material", await factory.create_material(status="pending"))

    assert get_error(response) == (404, "material_not_found")


async def test_concurrent_retries_create_one_report(factory, post_report, fetch_queue):
    material = await factory.create_material()

    await asyncio.gather(*(post_report("material", material) for _ in range(3)))

    assert len(get_item_ids(await fetch_queue())) == 1


async def test_report_over_the_rate_limit_returns_429(factory, post_report):
    user = await factory.create_user()
    for index in range(REPORT_RATE_LIMIT.max_count):
        await post_report("user", user, f"Reason {index}")

    assert get_error(await post_report("user", user)) == (429, "rate_limited")


async def test_dismissal_resolves_the_report(factory, post_report, decide_item, fetch_queue):
    report_id = (await post_report("material", await factory.create_material())).json()["id"]

    await decide_item(report_id, "dismiss")

    assert get_item_ids(await fetch_queue()) == []


async def test_dismissal_keeps_the_target_published(client, factory, post_report, decide_item):
    material = await factory.create_material()
    report_id = (await post_report("material", material)).json()["id"]

    (await decide_item(report_id, "dismiss")).raise_for_status()

    assert (await client.get(f"/materials/{material.id}")).status_code == 200


async def test_takedown_resolves_only_the_targets_reports(
    factory, post_report, decide_item, fetch_queue
):
    material = await factory.create_material()
    await post_report("material", material, "Spam")
    await post_report("material", material, "Copyright")
    other_report = await post_report("material", await factory.create_material())

    await decide_item(material.id, "take-down", reason="Copyright")

    assert get_item_ids(await fetch_queue()) == [other_report.json()["id"]]


async def test_second_concurrent_takedown_of_one_target_returns_409(
    factory, post_report, decide_item
):
    reply = await create_reply(factory)
    reports = [await post_report("reply", reply, reason) for reason in ["Spam", "Abusive"]]

    responses = await asyncio.gather(
        *(decide_item(report.json()["id"], "take-down", reason="Spam") for report in reports)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_request_that_was_taken_down_is_hidden(client, factory, student, take_down_target):
    await take_down_target("request", await create_request(factory, student.user))

    assert get_item_ids(await client.get("/requests", headers=student.headers)) == []


async def test_request_that_was_taken_down_is_not_counted_as_open(
    client, factory, student, take_down_target
):
    await take_down_target("request", await create_request(factory, student.user))

    response = await client.get("/requests", headers=student.headers)

    assert response.json()["openRequestCount"] == 0


async def test_reply_that_was_taken_down_is_hidden(client, factory, take_down_target):
    reply = await create_reply(factory)

    await take_down_target("reply", reply)

    assert get_item_ids(await client.get(f"/requests/{reply.request_id}/replies")) == []


async def test_user_report_lists_the_users_recent_posts(factory, post_report, fetch_item):
    user = await factory.create_user()
    await create_request(factory, user, body="First")
    await create_reply(factory, author=user, body="Second")

    item = await fetch_item((await post_report("user", user)).json()["id"])

    assert [post["body"] for post in item["recentPosts"]] == ["Second", "First"]


async def test_suspended_user_cannot_post(client, factory, suspended_student):
    path = f"/requests/{(await create_request(factory)).id}/replies"

    response = await client.post(path, json={"body": "Hello"}, headers=suspended_student.headers)

    assert get_error(response) == (403, "account_suspended")


async def test_suspended_users_posts_are_hidden(client, factory, suspended_student):
    await create_request(factory, suspended_student.user)
    reply = await create_reply(factory, author=suspended_student.user)

    [item] = (await client.get("/requests")).json()["items"]

    assert (item["id"], item["replyCount"]) == (str(reply.request_id), 0)


async def test_moderator_lists_suspended_users(client, moderator, suspended_student):
    response = await client.get("/moderation/suspensions", headers=moderator.headers)

    assert get_item_ids(response) == [str(suspended_student.user.id)]


async def test_reinstatement_restores_the_users_posts(
    client, factory, moderator, suspended_student
):
    user = suspended_student.user
    material_request = await create_request(factory, user)

    await client.delete(f"/moderation/suspensions/{user.id}", headers=moderator.headers)

    assert get_item_ids(await client.get("/requests")) == [str(material_request.id)]


async def test_moderator_cannot_be_suspended(moderator, take_down_target):
    response = await take_down_target("user", moderator.user)

    assert get_error(response) == (409, "cannot_suspend_moderator")


async def test_deleting_an_account_removes_reports_of_it_and_its_posts(
    client, factory, post_report, fetch_queue
):
    caller = await create_caller(factory)
    await post_report("user", caller.user)
    await post_report("reply", await create_reply(factory, author=caller.user))

    await client.delete("/me", headers=caller.headers)

    assert get_item_ids(await fetch_queue()) == []
