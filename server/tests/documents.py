"""Uploads, processes and inspects documents."""

import asyncio

from pastwise.storage.processing import DocumentProcessor

MATERIAL_FIELDS = {"type": "past_question", "courseCode": "CSC 201", "sessionYear": "2023/2024"}
WAIT_TIMEOUT_SECONDS = 90


class Uploader:
    """Sends the requests of one signed-in user."""

    def __init__(self, client, user, headers):
        self.client = client
        self.user = user
        self.headers = headers

    async def post_files(self, path, contents, fields, headers=None):
        files = [("files", ("paper.pdf", content, "application/pdf")) for content in contents]
        data = {name: str(value) for name, value in fields.items()}
        return await self.client.post(
            path, files=files, data=data, headers=self.headers | (headers or {})
        )

    async def upload_material(self, *contents, headers=None, **fields):
        return await self.post_files("/uploads", contents, MATERIAL_FIELDS | fields, headers)

    async def upload_solution(self, *contents, **fields):
        return await self.post_files("/solutions", contents, fields)

    async def upload_answer_key(self, *contents, **fields):
        return await self.post_files("/answer-keys", contents, {"priceNaira": 700} | fields)

    async def download_file(self, file_key):
        response = await self.client.get(f"/files/{file_key}", headers=self.headers)
        return response.raise_for_status().content

    async def list_uploads(self, **parameters):
        response = await self.client.get("/me/uploads", params=parameters, headers=self.headers)
        return response.raise_for_status().json()


async def create_uploader(client, factory, **user_columns):
    await factory.get_default_course()
    user = await factory.create_user(**user_columns)
    return Uploader(client, user, await factory.create_headers(user))


async def process_documents(factory):
    await DocumentProcessor(factory.session_factory, factory.file_storage).process_pending_tasks()


def list_stored_files(file_storage):
    """Return the name of every file in the storage directory, temporary files included."""
    return {path.name for path in file_storage.directory.rglob("*") if path.is_file()}


async def wait_until(is_satisfied):
    """Poll the coroutine function `is_satisfied` for a change that another process makes."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await is_satisfied():
            await asyncio.sleep(0.02)
