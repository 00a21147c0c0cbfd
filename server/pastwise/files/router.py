from http import HTTPStatus
from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Header, Response
from fastapi.responses import FileResponse

from pastwise.accounts.dependencies import InstallationId, OptionalUser
from pastwise.core.database import DbSession
from pastwise.files.access import authorize_file
from pastwise.storage.file_storage import AppFileStorage, translate_storage_errors

MEDIA_TYPES_BY_SUFFIX = {".pdf": "application/pdf", ".webp": "image/webp"}
FILE_CONTENT = {
    media_type: {"schema": {"type": "string", "format": "binary"}}
    for media_type in MEDIA_TYPES_BY_SUFFIX.values()
}

router = APIRouter(tags=["files"])


@router.get(
    "/files/{file_key}",
    response_class=FileResponse,
    responses={200: {"content": FILE_CONTENT}, 206: {"content": FILE_CONTENT}, 304: {}},
)
async def get_file(
    file_key: str,
    db_session: DbSession,
    file_storage: AppFileStorage,
    viewer: OptionalUser,
    installation_id: InstallationId,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """Stream a PDF, thumbnail or preview. Supports `Range`, `If-Range` and `If-None-Match`."""
    cache_control = await authorize_file(db_session, file_key, viewer, installation_id)
    # Files are immutable, so the key is a strong validator, also after a restore from backup.
    etag = f'"{file_key}"'
    headers = {"Cache-Control": cache_control, "ETag": etag, "X-Content-Type-Options": "nosniff"}
    if etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)

    path = file_storage.get_path(file_key)
    with translate_storage_errors():
        stat_result = await aiofiles.os.stat(path)
    media_type = MEDIA_TYPES_BY_SUFFIX[path.suffix]
    return FileResponse(path, headers=headers, media_type=media_type, stat_result=stat_result)
