"""The CSV reader, row errors and progress bar that the import commands share."""

import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from rich.console import Console
from rich.progress import track

from pastwise.core.errors import ApiError

DELIMITERS = ",;\t"
MAX_HEADER_ROW_NUMBER = 20
MAX_PRINTED_ERROR_COUNT = 50

Value = TypeVar("Value")

CsvPathArgument = Annotated[
    Path, typer.Argument(metavar="FILE.csv", exists=True, dir_okay=False, show_default=False)
]


class CsvImportError(Exception):
    """One or more errors in an imported file, with one message each."""

    def __init__(self, *messages: str) -> None:
        super().__init__("\n".join(messages))
        self.messages = messages


@dataclass(frozen=True)
class CsvRow:
    """Trimmed cells by column name. `number` is the row number that a spreadsheet shows."""

    number: int
    cells: dict[str, str]

    def create_error(self, column: str, message: str) -> CsvImportError:
        return CsvImportError(f"row {self.number}, column {column}: {message}")

    def parse_required(self, column: str, parse_cell: Callable[[str], Value]) -> Value:
        """Parse a cell. A ValueError or ApiError from `parse_cell` becomes a row error."""
        if not self.cells.get(column):
            raise self.create_error(column, "a value is required")
        try:
            return parse_cell(self.cells[column])
        except (ValueError, ApiError) as error:
            raise self.create_error(column, str(error)) from None

    def parse_optional(self, column: str, parse_cell: Callable[[str], Value]) -> Value | None:
        return self.parse_required(column, parse_cell) if self.cells.get(column) else None


@dataclass(frozen=True)
class CsvHeader:
    row_number: int
    delimiter: str
    columns: list[str]


class ErrorCollector:
    """Accumulates row errors, so that one run reports every invalid row."""

    def __init__(self) -> None:
        self.messages: list[str] = []

    @contextmanager
    def collect_errors(self) -> Iterator[None]:
        try:
            yield
        except CsvImportError as error:
            self.messages.extend(error.messages)

    def raise_errors(self) -> None:
        if self.messages:
            raise CsvImportError(*self.messages)


def normalize_text(text: str) -> str:
    """Return `text` in NFC, on one line, with single spaces."""
    return " ".join(unicodedata.normalize("NFC", text).split())


def convert_to_snake_case(text: str) -> str:
    """Convert a header or an enum cell: `'Course Code'` becomes `'course_code'`."""
    return re.sub(r"[\W_]+", "_", text.casefold()).strip("_")


def read_csv_text(path: Path) -> str:
    advice = "save the file as 'CSV UTF-8'"
    if zipfile.is_zipfile(path):
        raise CsvImportError(f"the file is a workbook or a ZIP archive, not CSV; {advice}")
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise CsvImportError(f"line {line_number}: the encoding is not UTF-8; {advice}") from None
    if "\x00" in text:
        raise CsvImportError(f"the file has NUL bytes, so its encoding is not UTF-8; {advice}")
    return text


def read_records(text: str, delimiter: str, *, strict: bool) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(
        io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, [cell.strip() for cell in cells]
    except csv.Error as error:
        raise CsvImportError(f"row {row_number + 1}: invalid quoting or size ({error})") from None


def find_header(text: str, required_columns: Sequence[str]) -> CsvHeader:
    """Return the leading row, under any delimiter, that names the most required columns."""
    candidates = [
        CsvHeader(row_number, delimiter, [convert_to_snake_case(cell) for cell in cells])
        for delimiter in DELIMITERS
        for row_number, cells in islice(
            read_records(text, delimiter, strict=False), MAX_HEADER_ROW_NUMBER
        )
    ]
    if not candidates:
        raise CsvImportError("the file is empty")
    return max(candidates, key=lambda header: len(set(required_columns) & set(header.columns)))


def validate_header(header: CsvHeader, required_columns: Sequence[str]) -> None:
    if missing_columns := [column for column in required_columns if column not in header.columns]:
        raise CsvImportError(
            f"row {header.row_number}: the header is missing the columns"
            f" {', '.join(missing_columns)}; the delimiter must be a comma, semicolon or tab"
        )
    for column in filter(None, header.columns):
        if header.columns.count(column) > 1:
            raise CsvImportError(f"row {header.row_number}, column {column}: duplicate column")


def create_row(header: CsvHeader, row_number: int, cells: list[str]) -> CsvRow:
    if any(cells[len(header.columns) :]):
        raise CsvImportError(
            f"row {row_number}: {len(cells)} cells for {len(header.columns)} columns;"
            f" quote a value that contains {header.delimiter!r}"
        )
    padded_cells = cells + [""] * len(header.columns)
    return CsvRow(row_number, dict(zip(header.columns, padded_cells, strict=False)))


def read_csv_rows(path: Path, required_columns: Sequence[str]) -> list[CsvRow]:
    """Return the non-blank rows below the header, which a title may precede."""
    text = read_csv_text(path)
    header = find_header(text, required_columns)
    validate_header(header, required_columns)
    return [
        create_row(header, row_number, cells)
        for row_number, cells in read_records(text, header.delimiter, strict=True)
        if row_number > header.row_number and any(cells)
    ]


def parse_rows(rows: Iterable[CsvRow], parse_row: Callable[[CsvRow], Value]) -> list[Value]:
    """Parse every row, or raise one CsvImportError that lists every invalid row."""
    errors = ErrorCollector()
    values = []
    for row in rows:
        with errors.collect_errors():
            values.append(parse_row(row))
    errors.raise_errors()
    return values


def track_progress(items: Sequence[Value], description: str) -> Iterable[Value]:
    """Iterate over `items` with a progress bar on stderr."""
    return track(items, description, console=Console(stderr=True))


@contextmanager
def exit_on_import_error() -> Iterator[None]:
    """Print the messages of a CsvImportError to stderr and exit with status 1."""
    try:
        yield
    except CsvImportError as error:
        for message in error.messages[:MAX_PRINTED_ERROR_COUNT]:
            typer.echo(message, err=True)
        typer.echo(f"Nothing was imported. Error count: {len(error.messages)}.", err=True)
        raise typer.Exit(1) from None
