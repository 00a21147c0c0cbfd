"""Sends generated requests to every operation as a guest, a student and a moderator."""

import asyncio
import json
import shutil
from urllib.parse import quote, urlencode

import hypothesis
import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.fake_store import create_fake_store_verifiers
from dev.mailer import ConsoleMailer
from dev.settings import create_settings
from pastwise.application import create_app
from pastwise.storage.file_storage import FileStorage
from tests.api_operations import OPERATIONS
from tests.conftest import delete_all_rows, open_client
from tests.factory import Factory
from tests.fuzzing.known_values import create_known_values
from tests.fuzzing.strategies import build_valid_request_strategy, insert_odd_values

EXAMPLE_COUNT = 15


def encode_value(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def encode_values(values):
    return {name: encode_value(value) for name, value in values.items()}


def build_request_arguments(operation, request):
    segments = {name: quote(encode_value(value), "") for name, value in request["path"].items()}
    url = f"{operation.path.format_map(segments)}?{urlencode(encode_values(request['query']))}"
    headers = encode_values(request["header"])
    arguments = {"method": operation.method, "url": url, "headers": headers}
    if operation.media_type == "multipart/form-data":
        arguments["files"] = {
            name: ("paper.pdf" if name == "files" else None, value)
            for name, value in encode_values(request["body"]).items()
        }
    elif operation.media_type is not None:
        headers["Content-Type"] = operation.media_type
        body, is_json = request["body"], operation.media_type == "application/json"
        arguments["content"] = json.dumps(body) if is_json else urlencode(encode_values(body))
    return arguments


@pytest.fixture(scope="module")
async def factory(shared_session_factory, database_url, tmp_path_factory):
    await delete_all_rows(shared_session_factory)
    settings = create_settings(database_url, tmp_path_factory.mktemp("storage"))
    return Factory(shared_session_factory, settings, FileStorage(settings.storage_directory))


@pytest.fixture(scope="module")
def app(factory):
    store_verifiers = create_fake_store_verifiers(factory.settings)
    return create_app(factory.settings, ConsoleMailer(), store_verifiers)


@pytest.fixture(scope="module")
async def student(factory):
    return await factory.create_user()


@pytest.fixture(scope="module")
async def known_values(factory, student):
    return await create_known_values(factory, student)


@pytest.fixture(scope="module")
async def header_sets(factory, student):
    users = [None, student, await factory.create_moderator()]
    return [await factory.create_headers(user) for user in users]


@pytest.fixture
async def send_as_each_role(app, factory, settings, header_sets):
    """A blocking function for Hypothesis's thread. Each request's transaction is rolled back."""
    event_loop = asyncio.get_running_loop()
    shutil.copytree(factory.settings.storage_directory, settings.storage_directory)
    app.state.settings = settings

    async def send_request(arguments, headers):
        engine = factory.session_factory.kw["bind"]
        async with engine.connect() as connection, open_client(app) as client:
            await connection.begin()
            app.state.session_factory = async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            client.headers.update(headers)
            return await client.request(**arguments)

    def send_requests(operation, request):
        arguments = build_request_arguments(operation, request)
        reads_token = "security" in operation.definition
        return [
            asyncio.run_coroutine_threadsafe(send_request(arguments, headers), event_loop).result()
            for headers in (header_sets if reads_token else header_sets[:1])
        ]

    return send_requests


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_odd_values_cause_no_server_error(operation, known_values, send_as_each_role):
    requests = build_valid_request_strategy(operation, known_values).flatmap(insert_odd_values)

    @hypothesis.seed(str(operation))
    @hypothesis.settings(max_examples=EXAMPLE_COUNT)
    @hypothesis.given(requests)
    def check_request(request):
        for response in send_as_each_role(operation, request):
            assert not response.is_server_error, response.text

    await asyncio.to_thread(check_request)


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_generated_requests_pass_validation(operation, known_values, send_as_each_role):
    """A failure means that `known_values` lacks a value that the operation needs."""

    def is_successful(request):
        return any(response.is_success for response in send_as_each_role(operation, request))

    requests = build_valid_request_strategy(operation, known_values)
    settings = hypothesis.settings(phases=[hypothesis.Phase.generate])

    assert await asyncio.to_thread(hypothesis.find, requests, is_successful, settings=settings)
