"""The `pastwise` command."""

import asyncio

import typer

from pastwise import worker
from pastwise.accounts.commands import app as accounts_commands
from pastwise.billing.commands import app as billing_commands
from pastwise.billing.stores import create_store_verifiers
from pastwise.catalogue.commands import app as catalogue_commands
from pastwise.core.database import exit_on_database_error
from pastwise.core.logging import configure_logging
from pastwise.core.settings import DatabaseSettings, StorageSettings, load_settings
from pastwise.migrations import upgrade_database
from pastwise.uploads.commands import app as uploads_commands

app = typer.Typer(
    help="Operate a Pastwise server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.callback()
def handle_database_errors(context: typer.Context) -> None:
    context.with_resource(exit_on_database_error())


@app.command()
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the newest schema."""
    upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is current.")


@app.command()
def run_worker(once: worker.OnceOption = False) -> None:
    """Process documents and run the scheduled jobs."""
    settings = load_settings(StorageSettings)
    configure_logging()
    asyncio.run(worker.run_worker(settings, create_store_verifiers(), once=once))


for commands in (catalogue_commands, uploads_commands, accounts_commands, billing_commands):
    app.add_typer(commands)
