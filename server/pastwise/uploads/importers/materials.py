import uuid
from dataclasses import dataclass

from sqlalchemy import select

from pastwise.catalogue.models import Course, Material, MaterialType, ModerationStatus
from pastwise.catalogue.session_years import validate_session_year
from pastwise.core.csv_import import CsvRow, convert_to_snake_case, normalize_text
from pastwise.storage.conversion.preparation import PreparedDocument
from pastwise.storage.service import store_document
from pastwise.uploads.importers.base import (
    DocumentImporter,
    ImportItem,
    RowOutcome,
    RowResult,
    skip_row,
)
from pastwise.uploads.schemas import MAX_TITLE_LENGTH

MATERIAL_TYPES_BY_NAME = {
    **{material_type.value: material_type for material_type in MaterialType},
    "official_document": MaterialType.OFFICIAL_DOC,
}


@dataclass(frozen=True)
class MaterialDetails:
    course: Course
    type: MaterialType
    session_year: str
    title: str | None

    def matches_material(self, material: Material) -> bool:
        return (
            self.course.id == material.course_id
            and self.type == material.type
            and self.session_year == material.session_year
            and self.title in (None, material.title)
        )


def parse_material_type(cell: str) -> MaterialType:
    name = convert_to_snake_case(cell).removesuffix("s")
    if name not in MATERIAL_TYPES_BY_NAME:
        raise ValueError(f"type must be one of {', '.join(MaterialType)}, got {cell!r}")
    return MATERIAL_TYPES_BY_NAME[name]


def parse_title(cell: str) -> str:
    title = normalize_text(cell)
    if len(title) > MAX_TITLE_LENGTH:
        raise ValueError(f"title must be at most {MAX_TITLE_LENGTH} characters, got {len(title)}")
    return title


class MaterialImporter(DocumentImporter[MaterialDetails]):
    required_columns = ("file_path", "course_code", "type", "session_year")

    async def parse_details(self, row: CsvRow) -> MaterialDetails:
        return MaterialDetails(
            course=await self.parse_course(row),
            type=row.parse_required("type", parse_material_type),
            session_year=row.parse_required("session_year", validate_session_year),
            title=row.parse_optional("title", parse_title),
        )

    async def import_new_file(
        self, details: MaterialDetails, prepared_document: PreparedDocument
    ) -> RowResult:
        document = await store_document(
            self.db_session, self.file_storage, prepared_document, is_confidential=False
        )
        self.db_session.add(
            Material(
                document_id=document.id,
                course_id=details.course.id,
                type=details.type,
                session_year=details.session_year,
                title=details.title or details.course.title,
                status=ModerationStatus.APPROVED,
                is_imported=True,
            )
        )
        return RowResult(RowOutcome.CREATED)

    async def import_known_file(
        self, item: ImportItem[MaterialDetails], document_id: uuid.UUID
    ) -> RowResult:
        """Leave the material as it is, so that a re-import keeps a moderator's corrections."""
        material = await self.db_session.scalar(select(Material).filter_by(document_id=document_id))
        if material is None:
            return skip_row(item.row, "the file is already a solution or an answer key")
        if material.status != ModerationStatus.APPROVED:
            return skip_row(item.row, "the file is already in the moderation queue")
        if item.details.matches_material(material):
            return RowResult(RowOutcome.UNCHANGED)
        return skip_row(
            item.row,
            f"the file is already in the catalogue as {material.course.code} {material.type}"
            f" {material.session_year} {material.title!r}",
        )
