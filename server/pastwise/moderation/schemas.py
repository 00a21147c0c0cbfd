import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AliasPath, Field

from pastwise.catalogue.models import MaterialType, Semester
from pastwise.catalogue.schemas import AnswerKeyResponse, MaterialResponse, SolutionResponse
from pastwise.community.schemas import PostResponse
from pastwise.core.pagination import Page
from pastwise.core.schemas import ApiModel, InputText
from pastwise.moderation.models import DecisionAction, ReportTargetType, ReviewState
from pastwise.uploads.schemas import MAX_PRICE_NAIRA, MAX_TITLE_LENGTH

Reason = Annotated[InputText, Field(min_length=1, max_length=500)]
Title = Annotated[InputText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
ShortText = Annotated[InputText, Field(max_length=40)]


class ItemKind(StrEnum):
    MATERIAL = "material"
    SOLUTION = "solution"
    ANSWER_KEY = "answer_key"
    REPORT = "report"
    COURSE_SUGGESTION = "course_suggestion"


class ReportCreate(ApiModel):
    target_type: ReportTargetType
    target_id: uuid.UUID
    reason: Reason


class CourseSuggestionCreate(ApiModel):
    course_code: ShortText
    title: InputText | None = Field(default=None, max_length=MAX_TITLE_LENGTH)


class CourseCreate(ApiModel):
    code: ShortText
    title: Title
    department_id: uuid.UUID
    level: int
    semester: Semester | None = None
    is_general: bool = False


class DecisionReason(ApiModel):
    reason: Reason


class SubmissionUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    title: Title | None = None
    type: MaterialType | None = None
    course_code: ShortText | None = None
    session_year: ShortText | None = None
    price_naira: int | None = Field(default=None, gt=0, le=MAX_PRICE_NAIRA)


class TicketResponse(ApiModel):
    id: uuid.UUID
    state: ReviewState
    created_at: datetime


class ReportResponse(TicketResponse):
    target_type: ReportTargetType
    target_id: uuid.UUID
    reason: str
    reporter_id: uuid.UUID
    reporter_name: str | None = Field(validation_alias=AliasPath("reporter", "display_name"))


class CourseSuggestionResponse(TicketResponse):
    course_code: str
    title: str | None


class ModeratedUserResponse(ApiModel):
    id: uuid.UUID
    display_name: str | None
    suspended_at: datetime | None


class DecisionResponse(ApiModel):
    action: DecisionAction
    reason: str | None
    moderator_name: str | None = Field(
        default=None, validation_alias=AliasPath("moderator", "display_name")
    )
    created_at: datetime


class ModerationItem(ApiModel):
    """The field named by `kind` is set. A report also sets the field that holds its target."""

    id: uuid.UUID
    kind: ItemKind
    created_at: datetime
    material: MaterialResponse | None = Field(
        default=None, description="For an answer key, its past question."
    )
    solution: SolutionResponse | None = None
    answer_key: AnswerKeyResponse | None = None
    is_replacement: bool = Field(
        default=False, description="Whether the answer key replaces a published key's file."
    )
    report: ReportResponse | None = None
    post: PostResponse | None = Field(default=None, description="A reported request or reply.")
    user: ModeratedUserResponse | None = None
    course_suggestion: CourseSuggestionResponse | None = None


class ModerationItemDetail(ModerationItem):
    existing_materials: list[MaterialResponse] = Field(
        description="For a material, those with its course, type and session. "
        "For a solution, the material that it answers."
    )
    request_id: uuid.UUID | None = Field(description="The thread that the item belongs to.")
    recent_posts: list[PostResponse] = Field(description="A reported user's latest posts.")
    decisions: list[DecisionResponse]


class QueueCounts(ApiModel):
    material: int = 0
    solution: int = 0
    answer_key: int = 0
    report: int = 0
    course_suggestion: int = 0


class ModerationPage(Page[ModerationItem]):
    counts: QueueCounts


class UnreadCounts(ApiModel):
    request_count: int = Field(description="Threads with an unread reply or solution.")
    upload_count: int = Field(description="Uploads with an unread decision.")
