import pytest

from tests.community.post_factory import create_caller, create_request


@pytest.fixture
async def requester(factory):
    return await create_caller(factory, display_name="Ifeanyi Eze")


@pytest.fixture
async def responder(factory):
    return await create_caller(factory, display_name="Zainab Musa")


@pytest.fixture
async def material_request(factory, requester):
    return await create_request(factory, requester.user)


@pytest.fixture
def thread_path(material_request):
    return f"/requests/{material_request.id}"


@pytest.fixture
def post_reply(client, thread_path):
    async def send_reply(headers, **fields):
        body = {"body": "I have it."} | fields
        return await client.post(f"{thread_path}/replies", json=body, headers=headers)

    return send_reply
