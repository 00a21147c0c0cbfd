"""The steps that every upload endpoint shares."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.accounts.service import lock_user
from pastwise.catalogue.models import AnswerKey, Submission
from pastwise.community.schemas import IdempotencyKey
from pastwise.core.database import DbSession
from pastwise.core.rate_limits import RateLimit, enforce_rate_limit
from pastwise.core.settings import AppSettings
from pastwise.storage.file_storage import AppFileStorage
from pastwise.storage.models import Document
from pastwise.storage.service import prepare_document, store_document
from pastwise.uploads.models import IdempotencyRecord
from pastwise.uploads.multipart import Form, read_form, save_files

UPLOAD_RATE_LIMIT = RateLimit("uploads", 100, timedelta(days=1), "upload_limit_reached")

Row = TypeVar("Row", bound=Submission)


@dataclass
class UploadReceiver:
    request: Request
    db_session: DbSession
    settings: AppSettings
    file_storage: AppFileStorage
    idempotency_key: IdempotencyKey = None

    async def receive_submission(
        self,
        author: User,
        model: type[Row],
        form_class: type[Form],
        create_row: Callable[[AsyncSession, Form, Document, User], Awaitable[Row]],
    ) -> Row:
        """Store the request's files as a document and return the row that `create_row` adds."""
        if previous_row := await self.find_previous_row(model, author):
            return previous_row
        await enforce_rate_limit(self.db_session, self.settings, UPLOAD_RATE_LIMIT, author.id)
        # The commit returns the connection to the pool while the body is read and converted.
        await self.db_session.commit()

        with self.file_storage.open_work_directory() as work_directory:
            async with read_form(self.request, form_class) as form:
                source_paths = await save_files(form.files, work_directory)
            prepared_document = await prepare_document(source_paths, work_directory)

            # Waits for a concurrent request with the same key, or for the account's deletion.
            await lock_user(self.db_session, author)
            if previous_row := await self.find_previous_row(model, author):
                return previous_row
            document = await store_document(
                self.db_session,
                self.file_storage,
                prepared_document,
                is_confidential=model is AnswerKey,
            )

        row = await create_row(self.db_session, form, document, author)
        self.add_idempotency_record(document)
        await self.db_session.flush()
        await self.db_session.refresh(row)
        return row

    async def find_previous_row(self, model: type[Row], author: User) -> Row | None:
        if self.idempotency_key is None:
            return None
        return await self.db_session.scalar(
            select(model)
            .join(IdempotencyRecord, IdempotencyRecord.document_id == model.document_id)
            .where(IdempotencyRecord.idempotency_key == self.idempotency_key)
            .where(model.author_id == author.id)
        )

    def add_idempotency_record(self, document: Document) -> None:
        if self.idempotency_key is not None:
            self.db_session.add(
                IdempotencyRecord(document_id=document.id, idempotency_key=self.idempotency_key)
            )


RequestUploadReceiver = Annotated[UploadReceiver, Depends()]
