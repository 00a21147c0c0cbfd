"""Decides who may read a stored file."""

import uuid

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, raiseload

from pastwise.accounts.models import User
from pastwise.billing.access import has_answer_key_access
from pastwise.catalogue.models import AnswerKey, Material, ModerationStatus, Solution, Submission
from pastwise.catalogue.visibility import is_approved, is_visible_to
from pastwise.core.caching import NO_CACHING
from pastwise.core.errors import ForbiddenError, NotFoundError
from pastwise.storage.file_storage import is_file_key
from pastwise.storage.models import Document, has_file_key
from pastwise.usage.service import has_file_grant

# The client revalidates, which repeats the access check.
REVALIDATED_CACHING = "private, no-cache"
PUBLIC_CACHING = "public, max-age=604800, immutable"

APPROVED_MATERIAL_BY_THUMBNAIL = (
    select(Material.id)
    .join(Material.document)
    .where(Document.thumbnail_key == bindparam("file_key"), is_approved(Material))
)


class UnknownFileError(NotFoundError):
    def __init__(self, file_key: str) -> None:
        super().__init__("file_not_found", f"no visible file has fileKey {file_key!r}")


async def is_catalogue_thumbnail(db_session: AsyncSession, file_key: str) -> bool:
    return is_file_key(file_key) and bool(
        await db_session.scalar(APPROVED_MATERIAL_BY_THUMBNAIL, {"file_key": file_key})
    )


async def find_submission(
    db_session: AsyncSession, file_key: str, viewer: User | None
) -> tuple[Submission, Document] | None:
    """Find the answer key, or the material or solution visible to `viewer`, that owns a file."""
    if not is_file_key(file_key):
        return None
    result = await db_session.execute(
        select(Document, Material, Solution, AnswerKey)
        .select_from(Document)
        .outerjoin(
            Material, (Material.document_id == Document.id) & is_visible_to(Material, viewer)
        )
        .outerjoin(
            Solution, (Solution.document_id == Document.id) & is_visible_to(Solution, viewer)
        )
        .outerjoin(AnswerKey, AnswerKey.document_id == Document.id)
        .where(has_file_key(file_key))
        .options(raiseload("*"), defer(Material.has_answer_key))
    )
    for document, material, solution, answer_key in result:
        if submission := material or solution or answer_key:
            return submission, document
    return None


async def authorize_file(
    db_session: AsyncSession, file_key: str, viewer: User | None, installation_id: uuid.UUID | None
) -> str:
    """Raise unless the caller may read `file_key`. Return the file's `Cache-Control` value."""
    # Most file requests come from the app's image loader, which sends no installation id.
    if installation_id is None and await is_catalogue_thumbnail(db_session, file_key):
        return PUBLIC_CACHING
    match = await find_submission(db_session, file_key, viewer)
    if match is None:
        raise UnknownFileError(file_key)
    submission, document = match

    if isinstance(submission, AnswerKey):
        await check_answer_key_access(db_session, submission, viewer)
        return NO_CACHING
    if submission.status != ModerationStatus.APPROVED:
        return NO_CACHING
    if file_key == document.thumbnail_key:
        return PUBLIC_CACHING
    if isinstance(submission, Material):
        await check_material_access(db_session, submission, viewer, installation_id)
    return REVALIDATED_CACHING


async def check_answer_key_access(
    db_session: AsyncSession, answer_key: AnswerKey, viewer: User | None
) -> None:
    if not await has_answer_key_access(db_session, viewer, answer_key):
        raise ForbiddenError(
            "answer_key_locked",
            f"answer key {answer_key.id} requires an active entitlement",
            {"Cache-Control": NO_CACHING},
        )


async def check_material_access(
    db_session: AsyncSession,
    material: Material,
    viewer: User | None,
    installation_id: uuid.UUID | None,
) -> None:
    if viewer is not None and (viewer.is_moderator or viewer.id == material.author_id):
        return
    if not await has_file_grant(db_session, material.id, viewer, installation_id):
        raise ForbiddenError(
            "file_grant_required",
            f"material {material.id} requires POST /usage/open or POST /usage/download first",
        )
