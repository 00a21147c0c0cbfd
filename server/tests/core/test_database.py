import pytest
from sqlalchemy import make_url

from dev.database import get_database_url
from pastwise.accounts.models import User
from pastwise.core.database import DbSession
from pastwise.core.errors import ConflictError

pytestmark = pytest.mark.adds_routes


async def test_error_response_rolls_the_request_back(app, client, factory):
    @app.post("/example")
    async def create_user_and_fail(db_session: DbSession):
        db_session.add(User(email="amaka@example.com"))
        await db_session.flush()
        raise ConflictError("example", "text")

    await client.post("/example")

    assert await factory.list_rows(User) == []


async def test_failed_commit_is_not_acknowledged(app, client):
    @app.post("/example")
    async def add_invalid_user(db_session: DbSession):
        db_session.add(User(email=None))

    assert (await client.post("/example")).status_code == 500


async def test_command_reports_an_unreachable_database_in_one_line(run_command):
    result = await run_command("migrate-database", DATABASE_URL=get_database_url("pastwise_absent"))

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert line.startswith("The database at DATABASE_URL is not usable")


async def test_command_reports_a_missing_migration(run_command, database_url):
    url = make_url(database_url).update_query_dict({"options": "--search_path=absent"})

    result = await run_command(
        "export-products", DATABASE_URL=url.render_as_string(hide_password=False)
    )

    assert result.exit_code == 1
    assert "pastwise migrate-database" in result.output
