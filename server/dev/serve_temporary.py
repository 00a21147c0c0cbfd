"""The API of the end-to-end tests: `python -m dev.serve_temporary --port 8100`."""

import asyncio
import os
import signal
import tempfile
from pathlib import Path
from types import FrameType
from typing import Annotated

import typer
import uvicorn

from dev.database import create_temporary_database
from dev.seed.service import seed_database
from dev.settings import load_dev_settings

SHUTDOWN_TIMEOUT_SECONDS = 2


def exit_on_signal(signal_number: int, frame: FrameType | None) -> None:
    """Unwind the stack. A repeated signal must not interrupt the cleanup."""
    signal.signal(signal_number, signal.SIG_IGN)
    raise SystemExit


def serve_temporary_api(port: Annotated[int, typer.Option()]) -> None:
    """Serve the development API on a new seeded database and storage directory, deleted on exit."""
    signal.signal(signal.SIGTERM, exit_on_signal)
    with (
        create_temporary_database("pastwise_e2e") as database_url,
        tempfile.TemporaryDirectory(prefix="pastwise-e2e-") as directory_name,
    ):
        os.environ["DATABASE_URL"] = database_url
        # A subdirectory, because the fake store keeps its files beside the storage directory.
        os.environ["STORAGE_DIRECTORY"] = str(Path(directory_name, "storage"))
        asyncio.run(seed_database(load_dev_settings()))
        uvicorn.run("dev.main:app", port=port, timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS)


if __name__ == "__main__":
    typer.run(serve_temporary_api)
