import asyncio
from collections import Counter
from pathlib import Path

import typer

from pastwise.catalogue.course_import import ImportOutcome, import_course_rows
from pastwise.catalogue.course_rows import read_course_rows
from pastwise.core.csv_import import CsvPathArgument, exit_on_import_error, track_progress
from pastwise.core.database import open_database
from pastwise.core.settings import DatabaseSettings, load_settings

app = typer.Typer()


async def import_course_file(database_url: str, csv_path: Path) -> Counter[ImportOutcome]:
    rows = read_course_rows(csv_path)
    async with (
        open_database(database_url) as session_factory,
        session_factory.begin() as db_session,
    ):
        return await import_course_rows(db_session, track_progress(rows, "Importing courses"))


@app.command()
def import_courses(csv_path: CsvPathArgument) -> None:
    """Create or update faculties, departments and courses.

    Columns: faculty, department, course_code, title, level.
    Optional: semester, former_codes, is_general.
    """
    settings = load_settings(DatabaseSettings)
    with exit_on_import_error():
        outcome_counts = asyncio.run(import_course_file(settings.database_url, csv_path))
    summary = ", ".join(f"{outcome_counts[outcome]} {outcome}" for outcome in ImportOutcome)
    typer.echo(f"Courses: {summary}.")
