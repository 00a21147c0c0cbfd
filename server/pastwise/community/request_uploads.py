"""Uploads that answer a request."""

import uuid

from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.community.models import RequestUpload
from pastwise.community.visibility import lock_visible_request


async def link_upload_to_request(
    db_session: AsyncSession, material_id: uuid.UUID, request_id: uuid.UUID, uploader: User
) -> None:
    """Record that the pending material `material_id`, already flushed, answers `request_id`."""
    await lock_visible_request(db_session, request_id, uploader)
    db_session.add(RequestUpload(material_id=material_id, request_id=request_id))
