"""Uploads that answer a request."""

import uuid
from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.catalogue.models import Material
from pastwise.community.models import MaterialRequest, Reply, RequestState, RequestUpload
from pastwise.community.service import publish_reply
from pastwise.community.visibility import is_post_visible_to, lock_visible_request

LINKING_REPLY_BODY = "I've uploaded this."


async def link_upload_to_request(
    db_session: AsyncSession, material_id: uuid.UUID, request_id: uuid.UUID, uploader: User
) -> None:
    """Record that the pending material `material_id`, already flushed, answers `request_id`."""
    await lock_visible_request(db_session, request_id, uploader)
    db_session.add(RequestUpload(material_id=material_id, request_id=request_id))


async def fetch_linked_request_ids(
    db_session: AsyncSession, material_ids: Sequence[uuid.UUID], uploader: User
) -> dict[uuid.UUID, uuid.UUID]:
    """Map unapproved materials to the requests that they answer, unless closed or hidden."""
    result = await db_session.execute(
        select(RequestUpload.material_id, RequestUpload.request_id)
        .join(MaterialRequest)
        .where(
            RequestUpload.material_id.in_(material_ids),
            MaterialRequest.state != RequestState.CLOSED,
            is_post_visible_to(MaterialRequest, uploader),
        )
    )
    return dict(result.all())


async def post_linking_reply(db_session: AsyncSession, material: Material) -> None:
    """If the approved `material` answers a request, link it there in its uploader's name."""
    request_id = await db_session.scalar(
        delete(RequestUpload).filter_by(material_id=material.id).returning(RequestUpload.request_id)
    )
    if request_id is None or material.author_id is None:
        return
    reply = Reply(
        request_id=request_id,
        author_id=material.author_id,
        body=LINKING_REPLY_BODY,
        material_id=material.id,
    )
    await publish_reply(db_session, reply)
