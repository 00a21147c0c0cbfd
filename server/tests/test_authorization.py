"""Checks every route of the running application, so that a new one cannot be missed."""

import re
import uuid

import pytest
from fastapi.routing import iter_route_contexts

PUBLIC_ROUTES = {
    "GET /answer-keys/{answer_key_id}",
    "GET /courses",
    "GET /courses/{course_id}",
    "GET /delete-account",
    "GET /faculties",
    "GET /files/{file_key}",
    "GET /health",
    "GET /legal/{slug}",
    "GET /materials",
    "GET /materials/{material_id}",
    "GET /openapi.json",
    "GET /privacy",
    "GET /requests",
    "GET /requests/{request_id}",
    "GET /requests/{request_id}/replies",
    "GET /solutions/{solution_id}",
    "GET /terms",
    "GET /trending",
    "GET /university",
    "GET /usage",
    "HEAD /openapi.json",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /delete-account",
    "POST /delete-account/confirm",
    "POST /usage/download",
    "POST /usage/open",
}


@pytest.fixture
def routes(app):
    """The method and path of each HTTP route, including those that OpenAPI omits."""
    return {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ()
    }


async def fetch_status(client, route, headers):
    method, path = route.split()
    path = re.sub(r"{\w+}", str(uuid.uuid4()), path)
    return (await client.request(method, path, headers=headers)).status_code


async def test_every_route_outside_the_public_list_returns_401_to_a_guest(client, factory, routes):
    headers = await factory.create_headers()

    statuses = {route: await fetch_status(client, route, headers) for route in routes}

    assert {route for route, status in statuses.items() if status != 401} == PUBLIC_ROUTES


async def test_exactly_the_moderator_routes_return_403_to_a_student(client, factory, routes):
    moderator_routes = {route for route in routes if "/moderation" in route} | {"POST /answer-keys"}
    statuses = {}

    for route in routes:
        # Some routes revoke the token or delete the account.
        headers = await factory.create_headers(await factory.create_user())
        statuses[route] = await fetch_status(client, route, headers)

    assert {route for route, status in statuses.items() if status == 403} == moderator_routes
