import re
import uuid
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.catalogue.models import AnswerKey, Material, MaterialType, ModerationStatus
from pastwise.catalogue.session_years import validate_session_year
from pastwise.catalogue.visibility import is_approved
from pastwise.core.csv_import import CsvRow
from pastwise.storage.conversion.preparation import PreparedDocument
from pastwise.storage.file_storage import FileStorage
from pastwise.storage.service import store_document
from pastwise.uploads.answer_keys import apply_replacement, build_answer_key
from pastwise.uploads.importers.base import (
    DocumentImporter,
    ImportItem,
    RowOutcome,
    RowResult,
    skip_row,
)
from pastwise.uploads.schemas import MAX_PRICE_NAIRA

# Whole naira as a spreadsheet formats them: 1500, 1,500, 1500.00 or NGN 1 500.
PRICE_PATTERN = re.compile(
    r"(?:\u20a6|NGN|N)?\s*(?P<amount>[0-9]{1,3}(?:[,\s][0-9]{3}){1,2}|[0-9]{1,9})(?:[.,]00?)?"
)


@dataclass(frozen=True)
class AnswerKeyDetails:
    material_id: uuid.UUID
    price_naira: int


def parse_price(cell: str) -> int:
    match = PRICE_PATTERN.fullmatch(cell)
    price_naira = int(re.sub(r"\D", "", match["amount"])) if match else 0
    if not 1 <= price_naira <= MAX_PRICE_NAIRA:
        raise ValueError(f"price must be whole naira from 1 to {MAX_PRICE_NAIRA}, got {cell!r}")
    return price_naira


def choose_material_id(row: CsvRow, titles_by_id: dict[uuid.UUID, str]) -> uuid.UUID:
    """Choose among the past questions of the row's course and session."""
    if not titles_by_id:
        raise row.create_error(
            "session_year",
            f"{row.cells['course_code']} has no approved past question"
            f" for {row.cells['session_year']}",
        )
    material_id = row.parse_optional("material_id", uuid.UUID)
    if material_id is None and len(titles_by_id) == 1:
        return next(iter(titles_by_id))
    if material_id is None or material_id not in titles_by_id:
        choices = ", ".join(f"{choice_id} ({title})" for choice_id, title in titles_by_id.items())
        raise row.create_error(
            "material_id", f"the value must be one of the matching past questions: {choices}"
        )
    return material_id


class AnswerKeyImporter(DocumentImporter[AnswerKeyDetails]):
    required_columns = ("file_path", "course_code", "session_year", "price_naira")

    def __init__(self, db_session: AsyncSession, file_storage: FileStorage) -> None:
        super().__init__(db_session, file_storage)
        self.row_numbers_by_material_id: dict[uuid.UUID, int] = {}

    async def parse_details(self, row: CsvRow) -> AnswerKeyDetails:
        course = await self.parse_course(row)
        past_questions = await self.db_session.execute(
            select(Material.id, Material.title).where(
                Material.course_id == course.id,
                Material.session_year == row.parse_required("session_year", validate_session_year),
                Material.type == MaterialType.PAST_QUESTION,
                is_approved(Material),
            )
        )
        material_id = choose_material_id(row, dict(past_questions.all()))
        first_row_number = self.row_numbers_by_material_id.setdefault(material_id, row.number)
        if first_row_number != row.number:
            raise row.create_error(
                "material_id", f"row {first_row_number} is for the same past question"
            )
        return AnswerKeyDetails(material_id, row.parse_required("price_naira", parse_price))

    async def import_new_file(
        self, details: AnswerKeyDetails, prepared_document: PreparedDocument
    ) -> RowResult:
        answer_key = await build_answer_key(
            self.db_session, details.material_id, details.price_naira
        )
        answer_key.document = await store_document(
            self.db_session, self.file_storage, prepared_document, is_confidential=True
        )
        answer_key.status = ModerationStatus.APPROVED
        answer_key.is_imported = True
        self.db_session.add(answer_key)
        await self.db_session.flush()
        if answer_key.replaces_id is None:
            return RowResult(RowOutcome.CREATED)
        await apply_replacement(self.db_session, self.file_storage, answer_key)
        return RowResult(RowOutcome.UPDATED)

    async def import_known_file(
        self, item: ImportItem[AnswerKeyDetails], document_id: uuid.UUID
    ) -> RowResult:
        answer_key = await self.db_session.scalar(
            select(AnswerKey).filter_by(
                document_id=document_id, material_id=item.details.material_id
            )
        )
        if answer_key is None:
            raise item.row.create_error(
                "file_path", "the file is already a material, a solution or another paper's key"
            )
        if answer_key.status != ModerationStatus.APPROVED:
            return skip_row(item.row, "the file is already in the moderation queue")
        if answer_key.price_naira == item.details.price_naira:
            return RowResult(RowOutcome.UNCHANGED)
        answer_key.price_naira = item.details.price_naira
        return RowResult(RowOutcome.UPDATED)
