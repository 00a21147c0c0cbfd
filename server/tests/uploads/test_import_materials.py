import pytest

from pastwise.catalogue.models import Material
from pastwise.storage.models import Document
from pastwise.storage.service import block_content_hashes
from tests.documents import list_stored_files, process_documents
from tests.factory import build_pdf
from tests.sample_files import build_scan

COMMAND = "import-materials"
HEADER = "file_path,course_code,type,session_year,title"
FIRST_ROW = "first.pdf,CSC 201,past_question,2023/2024,Final exam"


async def test_rows_are_published(run_import, client):
    await run_import(COMMAND, HEADER, FIRST_ROW, "second.pdf,csc201,note,2022/2023,")

    items = (await client.get("/materials")).json()["items"]
    assert [(item["title"], item["pageCount"], item["uploaderName"]) for item in items] == [
        ("Final exam", 1, None),
        ("Data Structures", 2, None),
    ]


async def test_imported_material_has_a_public_thumbnail(run_import, client):
    await run_import(COMMAND, HEADER, FIRST_ROW)

    [item] = (await client.get("/materials")).json()["items"]
    assert (await client.get(f"/files/{item['thumbnailKey']}")).status_code == 200


async def test_spreadsheet_export_imports_like_a_clean_file(run_import):
    await run_import(COMMAND, HEADER, FIRST_ROW)

    result = await run_import(
        COMMAND,
        "\ufeffPapers for upload;;;;\r",
        "File Path;Course Code;Type;Session Year;Title\r",
        ";;;;\r",
        ".\\first.pdf;csc-201;Past Question;2023/2024;Final  exam\r",
    )

    assert "1 unchanged" in result.stdout


@pytest.mark.parametrize(
    ("cell", "expected_type"),
    [("Past Questions", "past_question"), ("NOTES", "note"), ("Official document", "official_doc")],
)
async def test_type_accepts_a_label_or_a_plural(run_import, factory, cell, expected_type):
    await run_import(COMMAND, HEADER, f"first.pdf,CSC 201,{cell},2023/2024,")

    assert [material.type for material in await factory.list_rows(Material)] == [expected_type]


async def test_second_import_changes_nothing(run_import, factory):
    await run_import(COMMAND, HEADER, FIRST_ROW)

    result = await run_import(COMMAND, HEADER, FIRST_ROW)

    assert result.stdout == "Rows: 0 created, 0 updated, 1 unchanged, 0 skipped.\n"
    [material] = await factory.list_rows(Material)
    assert list_stored_files(factory.file_storage) == material.document.file_keys


async def test_import_after_compression_changes_nothing(run_import, import_directory, factory):
    (import_directory / "first.pdf").write_bytes(build_scan())
    await run_import(COMMAND, HEADER, FIRST_ROW)
    await process_documents(factory)

    result = await run_import(COMMAND, HEADER, FIRST_ROW)

    assert "1 unchanged" in result.stdout


@pytest.mark.parametrize(
    ("invalid_row", "expected_column"),
    [
        ("missing.pdf,CSC 201,note,2023/2024,", "file_path"),
        (f"{'x' * 300}.pdf,CSC 201,note,2023/2024,", "file_path"),
        ("rows.csv,CSC 201,note,2023/2024,", "file_path"),
        ("second.pdf,XYZ 999,note,2023/2024,", "course_code"),
        ("second.pdf,CSC 201,poster,2023/2024,", "type"),
        ("second.pdf,CSC 201,note,2023/2025,", "session_year"),
        (f"second.pdf,CSC 201,note,2023/2024,{'x' * 201}", "title"),
    ],
    ids=lambda value: value[:40],
)
async def test_invalid_row_aborts_the_import_with_its_location(
    run_import, factory, invalid_row, expected_column
):
    result = await run_import(COMMAND, HEADER, FIRST_ROW, invalid_row)

    assert result.exit_code == 1
    assert f"row 3, column {expected_column}:" in result.stderr
    assert await factory.list_rows(Document) == []
    assert list_stored_files(factory.file_storage) == set()


async def test_known_file_with_other_details_is_skipped_with_a_warning(run_import):
    result = await run_import(COMMAND, HEADER, FIRST_ROW, "first.pdf,CSC 201,note,2020/2021,")

    assert "1 created, 0 updated, 0 unchanged, 1 skipped" in result.stdout
    assert "row 3, column file_path: skipped, the file is already in the catalogue" in result.stderr


async def test_pending_upload_is_not_published_by_an_import(run_import, student, factory):
    await student.upload_material(build_pdf("First paper"))

    result = await run_import(COMMAND, HEADER, FIRST_ROW)

    assert "already in the moderation queue" in result.stderr
    assert [material.status for material in await factory.list_rows(Material)] == ["pending"]


async def test_file_that_was_taken_down_is_skipped(run_import, factory):
    await run_import(COMMAND, HEADER, FIRST_ROW)
    async with factory.session_factory.begin() as db_session:
        await block_content_hashes(db_session, await factory.find_row(Document))

    result = await run_import(COMMAND, HEADER, FIRST_ROW)

    assert result.exit_code == 0
    assert "skipped, the file was taken down" in result.stderr
