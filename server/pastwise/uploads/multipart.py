"""Reads multipart forms inside an endpoint.

FastAPI reads a `Form` parameter before it runs dependencies, so it would accept 25 MB from a caller
who is not signed in or is over the rate limit.
"""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Any, TypeVar

import aiofiles
from fastapi import Request, UploadFile
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData
from starlette.requests import ClientDisconnect

from pastwise.core.errors import ApiError
from pastwise.storage.conversion.validation import check_file_sizes
from pastwise.uploads.schemas import UploadForm

COPY_CHUNK_BYTES = 1024 * 1024

Form = TypeVar("Form", bound=UploadForm)


def describe_form(form_class: type[UploadForm]) -> dict[str, Any]:
    """Return the `openapi_extra` of an endpoint that reads `form_class`."""
    schema = form_class.model_json_schema(ref_template="#/components/schemas/{model}")
    # The enums that forms use are already components, because responses use them too.
    schema.pop("$defs", None)
    return {
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    }


def validate_form(form_data: FormData, form_class: type[Form]) -> Form:
    fields = {name: value for name, value in form_data.items() if value != ""}
    try:
        form = form_class.model_validate({**fields, "files": form_data.getlist("files")})
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None
    check_file_sizes([file.size or 0 for file in form.files])
    return form


@asynccontextmanager
async def read_form(request: Request, form_class: type[Form]) -> AsyncIterator[Form]:
    try:
        async with request.form() as form_data:
            yield validate_form(form_data, form_class)
    except ClientDisconnect:
        raise ApiError("malformed_request", "the client disconnected during the body") from None


async def save_files(files: Sequence[UploadFile], output_directory: Path) -> list[Path]:
    """Copy `files` to paths that a child process can open. Client file names are not used."""
    paths = [output_directory / f"source-{index}" for index in range(len(files))]
    for file, path in zip(files, paths, strict=True):
        async with aiofiles.open(path, "wb") as output_file:
            while chunk := await file.read(COPY_CHUNK_BYTES):
                await output_file.write(chunk)
    return paths
