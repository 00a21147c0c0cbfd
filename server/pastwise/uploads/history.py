"""The list of everything that one user uploaded."""

import uuid
from collections.abc import Mapping
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.catalogue.models import AnswerKey, Material, Solution
from pastwise.catalogue.schemas import CourseSummary, SubmissionResponse
from pastwise.community.request_uploads import fetch_linked_request_ids
from pastwise.core.pagination import PAGE_SIZE, Page, encode_cursor, fetch_page_by_time
from pastwise.uploads.schemas import SubmissionKind, UploadSummary

Upload = Material | Solution | AnswerKey

KINDS_BY_MODEL: dict[type[Upload], SubmissionKind] = {
    Material: SubmissionKind.MATERIAL,
    Solution: SubmissionKind.SOLUTION,
    AnswerKey: SubmissionKind.ANSWER_KEY,
}


def get_material_id(upload: Upload) -> uuid.UUID | None:
    return upload.id if isinstance(upload, Material) else upload.material_id


def summarize_upload(
    upload: Upload,
    materials_by_id: Mapping[uuid.UUID | None, Material],
    linked_request_id: uuid.UUID | None,
) -> UploadSummary:
    material = materials_by_id.get(get_material_id(upload))
    details = materials_by_id[upload.material_id] if isinstance(upload, AnswerKey) else upload
    return UploadSummary(
        **SubmissionResponse.model_validate(upload).model_dump(),
        kind=KINDS_BY_MODEL[type(upload)],
        is_taken_down=upload.taken_down_at is not None,
        title=material.title if material else details.course.title,
        course=CourseSummary.model_validate(details.course),
        session_year=details.session_year,
        type=material.type if material else None,
        thumbnail_key=upload.document.thumbnail_key,
        material_id=get_material_id(upload),
        request_id=upload.request_id if isinstance(upload, Solution) else linked_request_id,
    )


async def fetch_uploads(
    db_session: AsyncSession, author: User, cursor: str | None
) -> tuple[list[Upload], str | None]:
    """Merge one page of each table into one page, newest first, and return the next cursor."""
    uploads: list[Upload] = []
    has_more_rows = False
    for model in KINDS_BY_MODEL:
        statement: Select[Any] = select(model).where(model.author_id == author.id)
        rows, next_cursor = await fetch_page_by_time(
            db_session, statement, model.created_at, model.id, cursor
        )
        uploads.extend(rows)
        has_more_rows |= next_cursor is not None
    uploads.sort(key=lambda upload: (upload.created_at, upload.id), reverse=True)
    if not has_more_rows and len(uploads) <= PAGE_SIZE:
        return uploads, None
    last_upload = uploads[PAGE_SIZE - 1]
    return uploads[:PAGE_SIZE], encode_cursor(last_upload.created_at, last_upload.id)


async def fetch_upload_page(
    db_session: AsyncSession, author: User, cursor: str | None
) -> Page[UploadSummary]:
    uploads, next_cursor = await fetch_uploads(db_session, author, cursor)
    material_ids = [get_material_id(upload) for upload in uploads]
    materials = await db_session.scalars(select(Material).where(Material.id.in_(material_ids)))
    materials_by_id: dict[uuid.UUID | None, Material] = {
        material.id: material for material in materials
    }
    request_ids = await fetch_linked_request_ids(
        db_session, [upload.id for upload in uploads], author
    )
    items = [
        summarize_upload(upload, materials_by_id, request_ids.get(upload.id)) for upload in uploads
    ]
    return Page(items=items, next_cursor=next_cursor)
