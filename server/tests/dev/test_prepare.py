import socket
from unittest.mock import AsyncMock

import pytest

from dev.prepare import prepare_database
from dev.seed.service import seed_database
from dev.settings import load_dev_settings
from pastwise.catalogue.models import Faculty


def test_unreachable_postgresql_exits_with_a_one_line_message(monkeypatch):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        monkeypatch.setenv("DATABASE_URL", f"postgresql://postgres@127.0.0.1:{port}/pastwise_dev")

        with pytest.raises(SystemExit, match=rf"\AStart PostgreSQL.*port {port}.*\Z"):
            prepare_database(load_dev_settings())


async def test_failure_in_the_last_step_leaves_no_row_and_no_file(settings, factory, monkeypatch):
    monkeypatch.setattr("dev.seed.service.create_subscription", AsyncMock(side_effect=TimeoutError))

    with pytest.raises(TimeoutError):
        await seed_database(settings)

    assert await factory.list_rows(Faculty) == []
    assert [path for path in settings.storage_directory.rglob("*") if path.is_file()] == []
