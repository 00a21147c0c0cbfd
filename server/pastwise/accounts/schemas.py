import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from pastwise.accounts.models import Role
from pastwise.core.schemas import ApiModel, InputText

Level = Annotated[int, Field(ge=100, le=700, multiple_of=100)]
# Normalisation shortens the text and then applies each field's own limit.
UnnormalizedText = Annotated[InputText, Field(max_length=1000)]


class CodeRequest(ApiModel):
    email: UnnormalizedText


class CodeResponse(ApiModel):
    resend_after_seconds: int


class VerificationRequest(CodeRequest):
    code: UnnormalizedText


class UserResponse(ApiModel):
    id: uuid.UUID
    email: str
    display_name: str | None
    faculty: uuid.UUID | None = Field(validation_alias="faculty_id")
    level: int | None
    role: Role
    has_accepted_terms: bool
    is_suspended: bool
    created_at: datetime


class SignInResponse(ApiModel):
    token: str
    user: UserResponse


class ProfileUpdate(ApiModel):
    """An absent field keeps its value. Null clears `faculty` and `level`."""

    display_name: UnnormalizedText | None = None
    faculty: uuid.UUID | None = None
    level: Level | None = None
    has_accepted_terms: bool | None = None
