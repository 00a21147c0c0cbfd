import httpx
import pytest

from dev.api_process import start_api_process
from dev.settings import create_settings

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.fixture(scope="module")
def dev_client(database_url, tmp_path_factory):
    settings = create_settings(database_url, tmp_path_factory.mktemp("main") / "storage")
    with (
        start_api_process(settings, "dev.main:app") as api_process,
        httpx.Client(base_url=api_process.base_url, trust_env=False) as client,
    ):
        yield client


def test_sign_in_email_is_listed(dev_client):
    dev_client.post("/auth/code", json={"email": "preview@example.com"}).raise_for_status()

    [email] = dev_client.get("/dev/emails").json()["items"]

    assert email["recipient"] == "preview@example.com"


def test_browser_preview_may_read_the_transfer_headers(dev_client):
    response = dev_client.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
    assert response.headers["Access-Control-Expose-Headers"] == "ETag, Content-Range, Retry-After"


def test_other_origin_may_not_read_emails(dev_client):
    response = dev_client.get("/dev/emails", headers={"Origin": "http://localhost.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
