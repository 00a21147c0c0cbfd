import uuid
from datetime import datetime

from pydantic import AliasPath, Field

from pastwise.catalogue.models import MaterialType, ModerationStatus
from pastwise.core.schemas import ApiModel


class CourseSummary(ApiModel):
    id: uuid.UUID
    code: str
    former_codes: list[str]
    title: str
    level: int
    department_id: uuid.UUID
    faculty_id: uuid.UUID
    is_general: bool


class SubmissionResponse(ApiModel):
    """The fields that a material, a solution and an answer key share."""

    id: uuid.UUID
    status: ModerationStatus
    reject_reason: str | None
    created_at: datetime
    file_key: str = Field(validation_alias=AliasPath("document", "file_key"))
    size_bytes: int = Field(validation_alias=AliasPath("document", "size_bytes"))
    page_count: int = Field(validation_alias=AliasPath("document", "page_count"))
    preview_key: str | None = Field(validation_alias=AliasPath("document", "preview_key"))
    preview_size_bytes: int | None = Field(
        validation_alias=AliasPath("document", "preview_size_bytes")
    )


class MaterialResponse(SubmissionResponse):
    course_id: uuid.UUID
    course: CourseSummary
    type: MaterialType
    session_year: str
    title: str
    thumbnail_key: str | None = Field(validation_alias=AliasPath("document", "thumbnail_key"))
    uploader_id: uuid.UUID | None = Field(validation_alias="author_id")
    uploader_name: str | None = Field(validation_alias="author_name")
    has_answer_key: bool


class AnswerKeyResponse(SubmissionResponse):
    material_id: uuid.UUID
    product_id: str
    price_naira: int
    source_official: bool


class SolutionResponse(SubmissionResponse):
    material_id: uuid.UUID | None
    request_id: uuid.UUID | None
    course: CourseSummary
    session_year: str | None
    thumbnail_key: str | None = Field(validation_alias=AliasPath("document", "thumbnail_key"))
    author_id: uuid.UUID | None
    author_name: str | None
