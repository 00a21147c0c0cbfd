"""The development worker: `python -m dev.worker [--once]`. It uses the fake stores."""

import asyncio

import typer
from structlog.dev import ConsoleRenderer, plain_traceback

from dev.fake_store import create_fake_store_verifiers
from dev.settings import load_dev_settings
from pastwise.core.logging import configure_logging
from pastwise.worker import OnceOption, run_worker


def run_dev_worker(once: OnceOption = False) -> None:
    configure_logging(ConsoleRenderer(exception_formatter=plain_traceback))
    settings = load_dev_settings()
    asyncio.run(run_worker(settings, create_fake_store_verifiers(settings), once=once))


if __name__ == "__main__":
    typer.run(run_dev_worker)
