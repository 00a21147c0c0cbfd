"""Sends generated requests to every operation as a guest, a student and a moderator."""

import asyncio
import json
import shutil
from itertools import product
from urllib.parse import quote, urlencode

import hypothesis
import pytest
from hypothesis import strategies as st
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
from tests.fuzzing.strategies import (
    UNSTORABLE_VALUES,
    build_mutated_request_strategy,
    build_valid_request_strategy,
    list_field_paths,
    replace_field,
)

EXAMPLE_COUNT = 10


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
async def headers_by_role(factory, student):
    users = {"moderator": await factory.create_moderator(), "student": student, "guest": None}
    return {role: await factory.create_headers(user) for role, user in users.items()}


@pytest.fixture
def roles(operation, headers_by_role):
    return list(headers_by_role) if "security" in operation.definition else ["guest"]


@pytest.fixture
async def send_request(app, factory, settings, operation, known_values, headers_by_role):
    """A blocking function for Hypothesis's thread. Each request's transaction is rolled back."""
    event_loop = asyncio.get_running_loop()
    shutil.copytree(factory.settings.storage_directory, settings.storage_directory)
    app.state.settings = settings

    async def send_request_with_rollback(request, role):
        engine = factory.session_factory.kw["bind"]
        async with engine.connect() as connection, open_client(app) as client:
            await connection.begin()
            app.state.session_factory = async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            client.headers.update(headers_by_role[role])
            return await client.request(**build_request_arguments(operation, request))

    def wait_for_response(request, role):
        coroutine = send_request_with_rollback(request, role)
        return asyncio.run_coroutine_threadsafe(coroutine, event_loop).result()

    return wait_for_response


@pytest.fixture
async def successful_call(operation, known_values, roles, send_request):
    """A request and a role that get a 2xx. `NoSuchExample` means that a known value is missing."""
    return await asyncio.to_thread(
        hypothesis.find,
        st.tuples(build_valid_request_strategy(operation, known_values), st.sampled_from(roles)),
        lambda call: send_request(*call).is_success,
        settings=hypothesis.settings(max_examples=1000, phases=[hypothesis.Phase.generate]),
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_edge_case_values_cause_no_server_error(operation, known_values, roles, send_request):
    @hypothesis.seed(str(operation))
    @hypothesis.settings(max_examples=EXAMPLE_COUNT)
    @hypothesis.given(build_mutated_request_strategy(operation, known_values))
    def check_request(request):
        for role in roles:
            assert not send_request(request, role).is_server_error

    await asyncio.to_thread(check_request)


@pytest.mark.parametrize("operation", list(filter(list_field_paths, OPERATIONS)), ids=str)
async def test_unstorable_value_in_any_field_causes_no_server_error(
    operation, successful_call, send_request
):
    valid_request, role = successful_call

    for field_path, value in product(list_field_paths(operation), UNSTORABLE_VALUES):
        request = replace_field(valid_request, field_path, value)
        response = await asyncio.to_thread(send_request, request, role)
        assert not response.is_server_error, f"{field_path} = {value!a}"
