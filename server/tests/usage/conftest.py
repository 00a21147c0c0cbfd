import pytest

from tests.clock import frozen_clock as frozen_clock


@pytest.fixture
def request_grant(client):
    def post_usage(headers, material, action="open"):
        return client.post(
            f"/usage/{action}", headers=headers, json={"materialId": str(material.id)}
        )

    return post_usage


@pytest.fixture
async def material(factory, frozen_clock):
    return await factory.create_material()


@pytest.fixture
async def user(factory, frozen_clock):
    return await factory.create_user()


@pytest.fixture
async def guest_headers(factory, frozen_clock):
    return await factory.create_headers()


@pytest.fixture
async def user_headers(factory, user, guest_headers):
    """The headers of `user` on the installation of `guest_headers`."""
    return await factory.create_headers(user) | guest_headers
