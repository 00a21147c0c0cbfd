"""Immutable files in the storage directory, addressed by key."""

import secrets
from pathlib import Path
from typing import Annotated

from fastapi import Depends

from pastwise.core.settings import AppSettings


def generate_file_key(extension: str) -> str:
    return f"{secrets.token_hex(16)}.{extension}"


class FileStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, file_key: str) -> Path:
        return self.directory / file_key[:2] / file_key


async def get_file_storage(settings: AppSettings) -> FileStorage:
    return FileStorage(settings.storage_directory)


AppFileStorage = Annotated[FileStorage, Depends(get_file_storage)]
