import uuid
from enum import StrEnum
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from pastwise.catalogue.models import MaterialType
from pastwise.catalogue.schemas import CourseSummary, SubmissionResponse
from pastwise.core.schemas import ApiModel, InputText

MAX_TITLE_LENGTH = 200
MAX_PRICE_NAIRA = 1_000_000


class SubmissionKind(StrEnum):
    MATERIAL = "material"
    SOLUTION = "solution"
    ANSWER_KEY = "answer_key"


class UploadForm(ApiModel):
    files: list[UploadFile] = Field(min_length=1, description="One PDF, or up to 20 photos.")


class MaterialForm(UploadForm):
    type: MaterialType
    course_code: Annotated[InputText, Field(max_length=50)]
    session_year: Annotated[InputText, Field(max_length=50)]
    title: InputText | None = Field(default=None, max_length=MAX_TITLE_LENGTH)
    request_id: uuid.UUID | None = Field(
        default=None, description="The request to which approval posts a linking reply."
    )


class SolutionForm(UploadForm):
    material_id: uuid.UUID | None = None
    request_id: uuid.UUID | None = None


class AnswerKeyForm(UploadForm):
    material_id: uuid.UUID
    price_naira: int = Field(gt=0, le=MAX_PRICE_NAIRA)


class UploadSummary(SubmissionResponse):
    """A solution or key has the title and type of its material, if it has one."""

    kind: SubmissionKind
    is_taken_down: bool
    title: str
    course: CourseSummary
    session_year: str | None
    type: MaterialType | None
    thumbnail_key: str | None
    material_id: uuid.UUID | None
    request_id: uuid.UUID | None
