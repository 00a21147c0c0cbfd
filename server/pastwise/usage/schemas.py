import uuid
from datetime import datetime

from pastwise.core.schemas import ApiModel


class UsageRequest(ApiModel):
    material_id: uuid.UUID


class UsageResponse(ApiModel):
    """The remaining counts are null for a subscriber. The limits are those of free use."""

    remaining_opens: int | None
    remaining_downloads: int | None
    resets_at: datetime
    open_limit: int
    download_limit: int
