import asyncio
from typing import Annotated

import typer

from pastwise.accounts.models import Role
from pastwise.accounts.normalization import normalize_email
from pastwise.accounts.service import find_or_create_user, find_user_by_email
from pastwise.core.database import open_database
from pastwise.core.errors import InvalidInputError
from pastwise.core.settings import DatabaseSettings, load_settings

app = typer.Typer()


def parse_email(email: str) -> str:
    try:
        return normalize_email(email)
    except InvalidInputError as error:
        raise typer.BadParameter(error.message) from None


EmailArgument = Annotated[str, typer.Argument(callback=parse_email)]


async def set_role(email: str, role: Role) -> None:
    database_url = load_settings(DatabaseSettings).database_url
    async with (
        open_database(database_url) as session_factory,
        session_factory.begin() as db_session,
    ):
        find_user = find_or_create_user if role == Role.MODERATOR else find_user_by_email
        user = await find_user(db_session, email)
        if user is None:
            raise typer.BadParameter(f"no account has email {email!r}")
        user.role = role


@app.command()
def grant_moderator(email: EmailArgument) -> None:
    """Give EMAIL the moderator role. Creates the account if it has never signed in."""
    asyncio.run(set_role(email, Role.MODERATOR))
    typer.echo(f"{email} has the moderator role.")


@app.command()
def revoke_moderator(email: EmailArgument) -> None:
    """Give EMAIL the student role."""
    asyncio.run(set_role(email, Role.STUDENT))
    typer.echo(f"{email} has the student role.")
