"""The `pastwise` command."""

import typer

from pastwise.accounts.commands import app as accounts_commands
from pastwise.billing.commands import app as billing_commands
from pastwise.catalogue.commands import app as catalogue_commands
from pastwise.core.settings import DatabaseSettings, load_settings
from pastwise.migrations import upgrade_database
from pastwise.uploads.commands import app as uploads_commands

app = typer.Typer(
    help="Operate a Pastwise server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command()
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the newest schema."""
    upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is current.")


for commands in (catalogue_commands, uploads_commands, accounts_commands, billing_commands):
    app.add_typer(commands)
