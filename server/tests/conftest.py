import asyncio
import os
from contextlib import asynccontextmanager
from pathlib import Path

import httpx
import pytest
import structlog
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from typer.testing import CliRunner

from dev.database import create_temporary_database
from dev.mailer import ConsoleMailer
from dev.settings import create_settings
from pastwise.application import create_app
from pastwise.cli import app as cli_app
from pastwise.core.database import open_database
from pastwise.core.models import Base
from pastwise.storage.file_storage import FileStorage
from tests.factory import Factory

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")
# The default formatter prints every frame's locals, which takes seconds per exception.
structlog.configure(
    processors=[structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)]
)


@asynccontextmanager
async def open_client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


async def delete_all_rows(session_factory):
    async with session_factory.begin() as db_session:
        tables = reversed(Base.metadata.sorted_tables)
        await db_session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables)))


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("pastwise_test") as database_url:
        yield database_url


@pytest.fixture(scope="session")
async def shared_session_factory(database_url):
    async with open_database(database_url) as session_factory:
        yield session_factory


@pytest.fixture
async def session_factory(shared_session_factory):
    """A session factory on an empty database."""
    await delete_all_rows(shared_session_factory)
    return shared_session_factory


@pytest.fixture
async def db_session(session_factory):
    async with session_factory() as db_session:
        yield db_session


@pytest.fixture
def settings(database_url, tmp_path):
    return create_settings(database_url, tmp_path / "storage")


@pytest.fixture
def file_storage(settings):
    return FileStorage(settings.storage_directory)


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def store_verifiers():
    return {}


def create_test_app(database_url):
    return create_app(create_settings(database_url, Path(os.devnull)), ConsoleMailer(), {})


@pytest.fixture(scope="session")
def shared_app(database_url):
    """Building the routes takes longer than most tests, so tests share one application."""
    return create_test_app(database_url)


@pytest.fixture
async def app(request, shared_app, settings, mailer, store_verifiers, session_factory):
    """The application without its lifespan, with this test's settings, fakes and database."""
    adds_routes = request.node.get_closest_marker("adds_routes") is not None
    app = create_test_app(settings.database_url) if adds_routes else shared_app
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.store_verifiers = store_verifiers
    app.state.session_factory = session_factory
    return app


@pytest.fixture
async def client(app):
    async with open_client(app) as client:
        yield client


@pytest.fixture
def factory(session_factory, settings, file_storage):
    return Factory(session_factory, settings, file_storage)


@pytest.fixture
def run_command(settings, session_factory):
    """Run a `pastwise` command in a thread, because commands start their own event loop."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
    }

    async def invoke_command(*arguments, **variables):
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli_app,
            [str(argument) for argument in arguments],
            env=environment | variables,
            catch_exceptions=False,
        )

    return invoke_command
