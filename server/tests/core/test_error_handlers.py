import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from pastwise.core.errors import LimitExceededError
from tests.responses import get_error

pytestmark = pytest.mark.adds_routes


@pytest.fixture
def call_failing_endpoint(app, client):
    async def request_endpoint(error):
        @app.get("/failure")
        async def raise_error():
            raise error

        return await client.get("/failure")

    return request_endpoint


async def test_api_error_keeps_its_status_body_and_headers(call_failing_endpoint):
    response = await call_failing_endpoint(
        LimitExceededError("example", "text", {"Retry-After": "7"})
    )

    assert response.status_code == 429
    assert response.json() == {"code": "example", "message": "text"}
    assert response.headers["Retry-After"] == "7"


async def test_exhausted_pool_returns_503(call_failing_endpoint):
    assert get_error(await call_failing_endpoint(PoolTimeoutError())) == (
        503,
        "database_unavailable",
    )


async def test_unexpected_exception_reveals_only_the_request_id(call_failing_endpoint):
    response = await call_failing_endpoint(RuntimeError("secret"))

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": f"unexpected server error in request {response.headers['X-Request-Id']}",
    }


async def test_unknown_route_returns_404(client):
    assert get_error(await client.get("/absent")) == (404, "route_not_found")


async def test_unsupported_method_returns_405(client):
    assert get_error(await client.delete("/health")) == (405, "method_not_allowed")


async def test_validation_error_names_each_invalid_parameter(client):
    response = await client.get("/trending", params={"faculty": "science", "limit": 0})

    assert get_error(response) == (422, "invalid_request")
    assert "query.faculty" in response.json()["message"]
    assert "query.limit" in response.json()["message"]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b'{"email": ', (422, "invalid_request"), id="truncated"),
        pytest.param(b'{"email": "\xff"}', (400, "malformed_request"), id="not UTF-8"),
        pytest.param(b"9" * 5000, (400, "malformed_request"), id="huge integer"),
    ],
)
async def test_unparsable_json_returns_a_client_error(client, content, expected_error):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/code", content=content, headers=headers)

    assert get_error(response) == expected_error
