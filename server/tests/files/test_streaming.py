import pytest

from tests.conftest import open_client
from tests.responses import get_error

CONTENT = bytes(range(256)) * 4096


@pytest.fixture
async def document(factory):
    return (await factory.create_solution(document=await factory.create_document(CONTENT))).document


@pytest.fixture
def url(document):
    return f"/files/{document.file_key}"


async def test_whole_file_has_its_type_and_length(client, url):
    response = await client.get(url)

    assert response.content == CONTENT
    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Length"] == str(len(CONTENT))


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [("10-19", slice(10, 20)), ("1000000-", slice(1_000_000, None)), ("-5", slice(-5, None))],
)
async def test_range_returns_those_bytes(client, url, byte_range, expected_slice):
    response = await client.get(url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, CONTENT[expected_slice])


async def test_range_past_the_end_returns_416(client, url):
    response = await client.get(url, headers={"Range": f"bytes={len(CONTENT)}-"})

    assert response.status_code == 416


async def test_matching_etag_returns_304(client, url):
    etag = (await client.get(url)).headers["ETag"]

    response = await client.get(url, headers={"If-None-Match": f'"other", W/{etag}'})

    assert (response.status_code, response.content) == (304, b"")


async def test_if_range_with_the_etag_resumes(client, url):
    etag = (await client.get(url)).headers["ETag"]

    response = await client.get(url, headers={"Range": "bytes=5-", "If-Range": etag})

    assert response.status_code == 206


async def test_if_range_with_another_etag_returns_the_whole_file(client, url):
    response = await client.get(url, headers={"Range": "bytes=5-", "If-Range": '"other"'})

    assert (response.status_code, response.content) == (200, CONTENT)


async def test_file_is_sent_in_bounded_chunks(app, url):
    chunk_sizes = []

    async def record_chunks(scope, receive, send):
        async def record_chunk_size(message):
            chunk_sizes.append(len(message.get("body", b"")))
            await send(message)

        await app(scope, receive, record_chunk_size)

    async with open_client(record_chunks) as client:
        await client.get(url)

    assert sum(chunk_sizes) == len(CONTENT)
    assert max(chunk_sizes) <= 64 * 1024


@pytest.mark.parametrize("file_key", [f"{'0' * 32}.pdf", "%00", "..%2Fjournal", "x" * 300])
async def test_unknown_key_returns_404(client, file_key):
    assert (await client.get(f"/files/{file_key}")).status_code == 404


async def test_file_missing_from_storage_returns_503(client, url, document, file_storage):
    file_storage.delete_files([document.file_key])

    response = await client.get(url)

    assert get_error(response) == (503, "storage_unavailable")
