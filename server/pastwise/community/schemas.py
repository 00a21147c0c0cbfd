import uuid
from datetime import datetime
from typing import Annotated, Self

from fastapi import Header
from pydantic import AliasPath, Field, model_validator

from pastwise.catalogue.models import MaterialType
from pastwise.catalogue.schemas import CourseSummary, MaterialResponse, SolutionResponse
from pastwise.community.models import MAX_REPLY_BODY_LENGTH, MAX_REQUEST_BODY_LENGTH, RequestState
from pastwise.core.pagination import Cursor, Page
from pastwise.core.schemas import ApiModel, InputText

IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,200}$")]


class RequestQuery(ApiModel):
    course: InputText | None = Field(default=None, max_length=40, description="A course code.")
    state: RequestState | None = None
    is_mine: bool = False
    is_unread: bool = False
    cursor: Cursor = None


class RequestCreate(ApiModel):
    course_code: InputText = Field(max_length=40)
    type: MaterialType
    year: InputText | None = Field(default=None, max_length=40, description="Null for any session.")
    body: InputText = Field(min_length=1, max_length=MAX_REQUEST_BODY_LENGTH)


class ReplyCreate(ApiModel):
    body: InputText = Field(default="", max_length=MAX_REPLY_BODY_LENGTH)
    material_id: uuid.UUID | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not self.body and self.material_id is None:
            raise ValueError("body or materialId is required")
        return self


class PostResponse(ApiModel):
    id: uuid.UUID
    author_id: uuid.UUID
    author_name: str = Field(validation_alias=AliasPath("author", "display_name"))
    body: str
    created_at: datetime


class RequestResponse(PostResponse):
    course_code: str = Field(validation_alias=AliasPath("course", "code"))
    course: CourseSummary
    type: MaterialType
    year: str | None = Field(validation_alias="session_year")
    state: RequestState
    reply_count: int
    solution_count: int
    is_unread: bool


class RequestDetailResponse(RequestResponse):
    solutions: list[SolutionResponse]
    can_fulfil: bool = Field(description="Whether the caller can mark the request fulfilled.")


class RequestPage(Page[RequestResponse]):
    open_request_count: int | None = Field(description="The caller's count; null for a guest.")
    open_request_limit: int


class ReplyResponse(PostResponse):
    request_id: uuid.UUID
    material_id: uuid.UUID | None
    material: MaterialResponse | None = Field(description="Null once the material is taken down.")


class BlockResponse(ApiModel):
    user_id: uuid.UUID = Field(validation_alias="blocked_id")
    display_name: str | None = Field(validation_alias=AliasPath("blocked_user", "display_name"))
    created_at: datetime
