import uuid
from datetime import datetime

from pydantic import AliasPath, Field

from pastwise.accounts.schemas import Level
from pastwise.catalogue.models import MaterialType, ModerationStatus, Semester
from pastwise.core.pagination import Cursor, Page
from pastwise.core.schemas import ApiModel, InputText

MAX_QUERY_LENGTH = 200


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


class UniversityResponse(ApiModel):
    name: str
    former_name: str
    aliases: list[str]
    partner_centre_name: str
    support_email: str


class DepartmentResponse(ApiModel):
    id: uuid.UUID
    name: str
    faculty_id: uuid.UUID


class FacultyResponse(ApiModel):
    id: uuid.UUID
    name: str
    departments: list[DepartmentResponse]


class FacultyPage(Page[FacultyResponse]):
    levels: list[int]


class CourseResponse(CourseSummary):
    semester: Semester | None
    department_name: str
    material_count: int


class CourseDetailResponse(CourseResponse):
    materials: list[MaterialResponse]
    solutions: list[SolutionResponse]


class MaterialDetailResponse(MaterialResponse):
    answer_key: AnswerKeyResponse | None
    solutions: list[SolutionResponse]
    course_material_count: int
    course_session_count: int


class Highlight(ApiModel):
    """A half-open range of Unicode code points in a snippet."""

    start: int
    end: int


class TextMatch(ApiModel):
    page: int
    snippet: str
    highlights: list[Highlight]


class MaterialSearchResult(MaterialResponse):
    text_match: TextMatch | None = None


class MaterialSearchPage(Page[MaterialSearchResult]):
    matched_course: CourseResponse | None = None


class CourseSearchParameters(ApiModel):
    q: InputText = Field(default="", max_length=MAX_QUERY_LENGTH)
    faculty: uuid.UUID | None = None
    department: uuid.UUID | None = None
    level: Level | None = None
    cursor: Cursor = None


class MaterialSearchParameters(CourseSearchParameters):
    type: MaterialType | None = None
    course: InputText = Field(default="", max_length=40, description="A code in any spelling.")
    session_year: InputText = Field(default="", max_length=20)
