import uuid
from datetime import datetime
from enum import StrEnum

from pydantic import AliasPath, Field

from pastwise.billing.models import EntitlementKind, EntitlementState, Store
from pastwise.catalogue.schemas import AnswerKeyResponse, MaterialResponse
from pastwise.core.clock import get_current_time
from pastwise.core.pagination import Page
from pastwise.core.schemas import ApiModel, InputText

MAX_PRODUCT_ID_LENGTH = 100
# An App Store JWS carries three certificates, about 6,000 characters in all.
MAX_TOKEN_LENGTH = 16_000


class Receipt(ApiModel):
    store: Store
    product_id: InputText = Field(
        max_length=MAX_PRODUCT_ID_LENGTH,
        description="Selects the store lookup. The granted product comes from the store's reply.",
    )
    token: str = Field(
        max_length=MAX_TOKEN_LENGTH,
        pattern=r"^[!-~]+$",
        description="Google's purchase token or Apple's signed transaction, in printable ASCII.",
    )


class VerifyReceiptRequest(ApiModel):
    receipt: Receipt


class EntitlementResponse(ApiModel):
    id: uuid.UUID
    kind: EntitlementKind
    state: EntitlementState = Field(
        description="Stays `active` past `expiresAt` until the store confirms a lapse."
    )
    answer_key_id: uuid.UUID | None
    expires_at: datetime | None
    is_auto_renewing: bool
    store: Store
    product_id: str
    answer_key: AnswerKeyResponse | None
    material: MaterialResponse | None = Field(
        None, validation_alias=AliasPath("answer_key", "material")
    )


class EntitlementPage(Page[EntitlementResponse]):
    server_time: datetime = Field(default_factory=get_current_time)


class VerificationResult(StrEnum):
    GRANTED = "granted"
    PROCESSING = "processing"
    NOT_GRANTED = "not_granted"


class VerifyReceiptResponse(EntitlementPage):
    result: VerificationResult


class AnswerKeyDetailResponse(AnswerKeyResponse):
    material: MaterialResponse
    is_on_sale: bool
