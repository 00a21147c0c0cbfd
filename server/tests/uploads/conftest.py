import pytest

from tests.community.post_factory import create_request
from tests.documents import create_uploader
from tests.factory import build_pdf


@pytest.fixture
async def student(client, factory):
    return await create_uploader(client, factory)


@pytest.fixture
async def moderator(client, factory):
    return await create_uploader(client, factory, role="moderator")


@pytest.fixture
async def import_directory(tmp_path, factory):
    """A directory that holds `first.pdf` and `second.pdf`."""
    await factory.get_default_course()
    directory = tmp_path / "import"
    directory.mkdir()
    (directory / "first.pdf").write_bytes(build_pdf("First paper"))
    (directory / "second.pdf").write_bytes(build_pdf("Second paper", "Page two"))
    return directory


@pytest.fixture
def run_import(run_command, import_directory):
    async def import_lines(command, *lines):
        csv_path = import_directory / "rows.csv"
        csv_path.write_text("\n".join(lines), encoding="utf-8")
        return await run_command(command, csv_path)

    return import_lines


@pytest.fixture
async def material_request(factory):
    return await create_request(factory, session_year="2021/2022")
