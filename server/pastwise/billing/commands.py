import asyncio

import typer

from pastwise.billing.products import build_products_csv
from pastwise.core.database import open_database
from pastwise.core.settings import DatabaseSettings, load_settings

app = typer.Typer()


async def fetch_products_csv(database_url: str) -> str:
    async with open_database(database_url) as session_factory, session_factory() as db_session:
        return await build_products_csv(db_session)


@app.command()
def export_products() -> None:
    """Print the product ids and prices as CSV, for the store consoles."""
    products_csv = asyncio.run(fetch_products_csv(load_settings(DatabaseSettings).database_url))
    typer.echo(products_csv.encode(), nl=False)
