"""The steps that both importers share: validate every row, prepare every file, commit once."""

import asyncio
import os
import uuid
from abc import ABC, abstractmethod
from dataclasses import dataclass
from enum import StrEnum
from functools import partial
from pathlib import Path
from typing import ClassVar, Generic, TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import Course
from pastwise.catalogue.service import find_course_by_code
from pastwise.core.csv_import import CsvRow, ErrorCollector, read_csv_rows, track_progress
from pastwise.core.errors import ApiError
from pastwise.storage.conversion.preparation import PreparedDocument
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.service import find_content_hash, prepare_document

Details = TypeVar("Details")


class RowOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    SKIPPED = "skipped"


@dataclass(frozen=True)
class RowResult:
    outcome: RowOutcome
    warning: str | None = None


@dataclass(frozen=True)
class ImportItem(Generic[Details]):
    row: CsvRow
    path: Path
    details: Details


def skip_row(row: CsvRow, reason: str) -> RowResult:
    return RowResult(RowOutcome.SKIPPED, f"row {row.number}, column file_path: skipped, {reason}")


def resolve_file_path(base_directory: Path, cell: str) -> Path:
    path = base_directory / cell.replace("\\", "/")
    if not os.access(path, os.R_OK) or not path.is_file():
        raise ValueError(f"no readable file at {str(path)!r}")
    return path


class DocumentImporter(ABC, Generic[Details]):
    """`Details` holds the parsed cells of a row, other than `file_path`."""

    required_columns: ClassVar[tuple[str, ...]]

    def __init__(self, db_session: AsyncSession, file_storage: FileStorage) -> None:
        self.db_session = db_session
        self.file_storage = file_storage

    @abstractmethod
    async def parse_details(self, row: CsvRow) -> Details: ...

    @abstractmethod
    async def import_new_file(
        self, details: Details, prepared_document: PreparedDocument
    ) -> RowResult: ...

    @abstractmethod
    async def import_known_file(
        self, item: ImportItem[Details], document_id: uuid.UUID
    ) -> RowResult: ...

    async def import_csv(self, csv_path: Path) -> list[RowResult]:
        """Import every row, or raise `CsvImportError` and change nothing."""
        async with self.db_session.begin():
            items = await self.parse_items(csv_path)
        with self.file_storage.open_work_directory() as work_directory:
            prepared_documents = await self.prepare_documents(items, work_directory)
            async with self.db_session.begin():
                return await self.save_items(items, prepared_documents)

    async def parse_items(self, csv_path: Path) -> list[ImportItem[Details]]:
        errors = ErrorCollector()
        items = []
        for row in read_csv_rows(csv_path, self.required_columns):
            with errors.collect_errors():
                path = row.parse_required("file_path", partial(resolve_file_path, csv_path.parent))
                items.append(ImportItem(row, path, await self.parse_details(row)))
        errors.raise_errors()
        return items

    async def parse_course(self, row: CsvRow) -> Course:
        course_code = row.parse_required("course_code", str)
        course = await find_course_by_code(self.db_session, course_code)
        if course is None:
            raise row.create_error("course_code", f"no course has the code {course_code!r}")
        return course

    async def prepare_documents(
        self, items: list[ImportItem[Details]], work_directory: Path
    ) -> list[PreparedDocument]:
        preparations = [
            (item.row, asyncio.create_task(prepare_document([item.path], work_directory)))
            for item in items
        ]
        errors = ErrorCollector()
        prepared_documents = []
        for row, preparation in track_progress(preparations, "Reading files"):
            with errors.collect_errors():
                try:
                    prepared_documents.append(await preparation)
                except ApiError as error:
                    raise row.create_error("file_path", error.message) from None
        errors.raise_errors()
        return prepared_documents

    async def save_items(
        self, items: list[ImportItem[Details]], prepared_documents: list[PreparedDocument]
    ) -> list[RowResult]:
        errors = ErrorCollector()
        results = []
        pairs = list(zip(items, prepared_documents, strict=True))
        for item, prepared_document in track_progress(pairs, "Saving rows"):
            with errors.collect_errors():
                results.append(await self.save_item(item, prepared_document))
        errors.raise_errors()
        return results

    async def save_item(
        self, item: ImportItem[Details], prepared_document: PreparedDocument
    ) -> RowResult:
        content_hash = await find_content_hash(self.db_session, prepared_document)
        if content_hash is None:
            return await self.import_new_file(item.details, prepared_document)
        if content_hash.is_blocked or content_hash.document_id is None:
            return skip_row(item.row, "the file was taken down by a moderator")
        return await self.import_known_file(item, content_hash.document_id)
