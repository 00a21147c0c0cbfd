import asyncio
import itertools

import httpx
import pytest

from dev.api_process import LOOPBACK_HOST
from pastwise.application import UPLOAD_PATHS
from pastwise.core import body_limits
from pastwise.core.body_limits import MAX_MULTIPART_BODY_BYTES, MAX_TEXT_BODY_BYTES
from pastwise.storage.models import Document
from tests.api_operations import OPERATIONS
from tests.documents import WAIT_TIMEOUT_SECONDS, list_stored_files
from tests.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
async def student_headers(factory):
    return await factory.create_headers(await factory.create_user())


@pytest.fixture
def post_half_of_body(server_port, monkeypatch):
    monkeypatch.setattr(body_limits, "BODY_CHUNK_TIMEOUT_SECONDS", 0.1)

    async def post_partial_body(path, **arguments):
        request = httpx.Request("POST", f"http://{LOOPBACK_HOST}{path}", **arguments)
        headers = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
        body = request.read()
        reader, writer = await asyncio.open_connection(LOOPBACK_HOST, server_port)
        writer.write(f"POST {path} HTTP/1.1\r\n{headers}\r\n".encode() + body[: len(body) // 2])
        try:
            return await asyncio.wait_for(reader.read(), WAIT_TIMEOUT_SECONDS)
        finally:
            writer.close()

    return post_partial_body


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_text_body_limit_is_exact(client, excess_bytes, expected_status):
    content = b'{"email": "amaka@example.com"}'.ljust(MAX_TEXT_BODY_BYTES + excess_bytes)

    response = await client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_chunked_body_is_read_only_up_to_the_limit(client):
    chunk_counter = itertools.count()

    async def generate_body():
        while next(chunk_counter) < 100:
            yield b" " * MAX_TEXT_BODY_BYTES

    response = await client.post("/auth/code", content=generate_body(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert next(chunk_counter) == 2


async def test_upload_is_rejected_by_its_declared_length(client, student_headers):
    headers = student_headers | {"Content-Length": str(MAX_MULTIPART_BODY_BYTES + 1)}

    response = await client.post("/uploads", files={"files": b"%PDF-"}, headers=headers)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("path", ["/auth/code", "/delete-account"])
async def test_multipart_content_type_does_not_raise_the_limit(client, path):
    response = await client.post(path, files={"files": bytes(MAX_TEXT_BODY_BYTES)})

    assert get_error(response) == (413, "body_too_large")


def test_upload_paths_are_the_multipart_operations():
    multipart_paths = {
        operation.path for operation in OPERATIONS if operation.media_type == "multipart/form-data"
    }

    assert multipart_paths == set(UPLOAD_PATHS)


async def test_stalled_json_body_gets_408_and_a_closed_connection(post_half_of_body):
    response = await post_half_of_body("/auth/code", json={"email": "amaka@example.com"})

    assert response.startswith(b"HTTP/1.1 408")
    assert b'"code":"body_timeout"' in response


async def test_stalled_upload_leaves_no_row_or_file(post_half_of_body, student_headers, factory):
    files = {"files": bytes(100_000)}

    response = await post_half_of_body("/uploads", files=files, headers=student_headers)

    assert response.startswith(b"HTTP/1.1 408")
    assert await factory.list_rows(Document) == []
    assert list_stored_files(factory.file_storage) == set()
