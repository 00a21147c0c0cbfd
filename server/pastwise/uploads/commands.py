import asyncio
from collections import Counter
from pathlib import Path
from typing import Any

import typer

from pastwise.core.csv_import import CsvImportError, CsvPathArgument, exit_on_import_error
from pastwise.core.database import open_database
from pastwise.core.errors import ApiError
from pastwise.core.settings import StorageSettings, load_settings
from pastwise.storage.file_storage import FileStorage
from pastwise.uploads.importers.answer_keys import AnswerKeyImporter
from pastwise.uploads.importers.base import DocumentImporter, RowOutcome, RowResult
from pastwise.uploads.importers.materials import MaterialImporter

app = typer.Typer()


async def run_importer(
    importer_class: type[DocumentImporter[Any]], csv_path: Path
) -> list[RowResult]:
    settings = load_settings(StorageSettings)
    file_storage = FileStorage(settings.storage_directory)
    async with (
        open_database(settings.database_url) as session_factory,
        session_factory() as db_session,
    ):
        try:
            return await importer_class(db_session, file_storage).import_csv(csv_path)
        except ApiError as error:
            raise CsvImportError(error.message) from None


def import_documents(importer_class: type[DocumentImporter[Any]], csv_path: Path) -> None:
    with exit_on_import_error():
        results = asyncio.run(run_importer(importer_class, csv_path))
    for result in results:
        if result.warning is not None:
            typer.echo(result.warning, err=True)
    counts = Counter(result.outcome for result in results)
    summary = ", ".join(f"{counts[outcome]} {outcome}" for outcome in RowOutcome)
    typer.echo(f"Rows: {summary}.")


@app.command()
def import_materials(csv_path: CsvPathArgument) -> None:
    """Publish materials.

    Columns: file_path (relative to FILE.csv), course_code, type, session_year; optional title.
    """
    import_documents(MaterialImporter, csv_path)


@app.command()
def import_answer_keys(csv_path: CsvPathArgument) -> None:
    """Publish answer keys, or replace their files and prices.

    Columns: file_path (relative to FILE.csv), course_code, session_year, price_naira; material_id
    when several past questions match.
    """
    import_documents(AnswerKeyImporter, csv_path)
