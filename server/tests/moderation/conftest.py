import pytest

from tests.community.post_factory import create_caller


@pytest.fixture
async def student(factory):
    return await create_caller(factory, display_name="Seyi Ojo")


@pytest.fixture
async def moderator(factory):
    return await create_caller(factory, role="moderator", display_name="Ngozi Bello")


@pytest.fixture
def decide_item(client, moderator):
    async def post_decision(item_id, action, **body):
        path = f"/moderation/{item_id}/{action}"
        return await client.post(path, json=body, headers=moderator.headers)

    return post_decision


@pytest.fixture
def fetch_item(client, moderator):
    async def fetch_detail(item_id):
        return (await client.get(f"/moderation/{item_id}", headers=moderator.headers)).json()

    return fetch_detail


@pytest.fixture
def fetch_queue(client, moderator):
    async def fetch_page(**parameters):
        return await client.get("/moderation", params=parameters, headers=moderator.headers)

    return fetch_page


@pytest.fixture
def post_report(client, student):
    async def send_report(target_type, target, reason="Spam"):
        body = {"targetType": target_type, "targetId": str(target.id), "reason": reason}
        return await client.post("/reports", json=body, headers=student.headers)

    return send_report


@pytest.fixture
def suggest_course(client, student):
    async def send_suggestion(course_code="BIO 305", **fields):
        body = {"courseCode": course_code} | fields
        return await client.post("/course-suggestions", json=body, headers=student.headers)

    return send_suggestion
