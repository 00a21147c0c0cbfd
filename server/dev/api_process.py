"""Runs the API in a real uvicorn process, for tests and benchmarks."""

import os
import subprocess
import sys
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import psutil
from pydantic import SecretStr

from pastwise.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ApiProcess:
    base_url: str
    process: subprocess.Popen[bytes]
    log_path: Path


def format_setting(value: object) -> str:
    if isinstance(value, SecretStr):
        return value.get_secret_value()
    if isinstance(value, list):
        return ",".join(value)
    return "" if value is None else str(value)


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment in which a child process loads `settings`."""
    return os.environ | {name.upper(): format_setting(value) for name, value in settings}


def wait_for_listening_port(process: subprocess.Popen[bytes], log_path: Path) -> int:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        for connection in psutil.Process(process.pid).net_connections("tcp4"):
            if connection.status == psutil.CONN_LISTEN:
                return int(connection.laddr.port)
        time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(
        f"uvicorn is not listening (exit code {process.returncode}):\n{log_path.read_text()}"
    )


@contextmanager
def start_api_process(
    settings: Settings, app_path: str = "pastwise.main:app"
) -> Iterator[ApiProcess]:
    """Serve `app_path` on a loopback port that the system assigns, and kill the process on exit."""
    command = [sys.executable, "-m", "uvicorn", app_path, "--host", LOOPBACK_HOST, "--port", "0"]
    with (
        tempfile.NamedTemporaryFile(prefix="pastwise-api-", suffix=".log") as log_file,
        subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            log_path = Path(log_file.name)
            port = wait_for_listening_port(process, log_path)
            yield ApiProcess(f"http://{LOOPBACK_HOST}:{port}", process, log_path)
        finally:
            process.kill()
