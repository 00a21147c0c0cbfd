import socket

import pytest

from dev.prepare import prepare_database
from dev.settings import load_dev_settings


def test_unreachable_postgresql_exits_with_one_line_of_advice(monkeypatch):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        monkeypatch.setenv("DATABASE_URL", f"postgresql://postgres@127.0.0.1:{port}/pastwise_dev")

        with pytest.raises(SystemExit, match=rf"\AStart PostgreSQL.*port {port}.*\Z"):
            prepare_database(load_dev_settings())
