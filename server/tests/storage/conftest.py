import pytest

from pastwise.storage.service import prepare_document, store_document


@pytest.fixture
def add_document(file_storage):
    """Store PDF content in an open transaction."""

    async def add_content(db_session, content):
        with file_storage.open_work_directory() as work_directory:
            source_path = work_directory / "source"
            source_path.write_bytes(content)
            prepared_document = await prepare_document([source_path], work_directory)
            return await store_document(
                db_session, file_storage, prepared_document, is_confidential=False
            )

    return add_content


@pytest.fixture
def commit_document(session_factory, add_document):
    """Store PDF content and commit, which queues its processing."""

    async def commit_content(content):
        async with session_factory.begin() as db_session:
            return await add_document(db_session, content)

    return commit_content
