import pytest
from hypothesis import given
from hypothesis import strategies as st

from pastwise.catalogue.models import AnswerKey
from pastwise.uploads.importers.answer_keys import parse_price
from tests.documents import list_stored_files

COMMAND = "import-answer-keys"
HEADER = "file_path,course_code,session_year,price_naira,material_id"
FIRST_ROW = "first.pdf,CSC 201,2023/2024,500,"


@pytest.fixture
async def material(factory):
    return await factory.create_material()


async def test_key_is_published_for_the_only_past_question(run_import, factory, material):
    await factory.create_material(type="note")

    await run_import(COMMAND, HEADER, FIRST_ROW)

    [answer_key] = await factory.list_rows(AnswerKey)
    assert (answer_key.material_id, answer_key.status) == (material.id, "approved")


@pytest.mark.usefixtures("material")
async def test_imported_key_has_no_thumbnail(run_import, factory):
    await run_import(COMMAND, HEADER, FIRST_ROW)

    assert (await factory.find_row(AnswerKey)).document.thumbnail_key is None


@pytest.mark.usefixtures("material")
@pytest.mark.parametrize(
    ("row", "expected_summary", "expected_price", "expected_page_count"),
    [
        (FIRST_ROW, "1 unchanged", 500, 1),
        ("first.pdf,CSC 201,2023/2024,800,", "1 updated", 800, 1),
        ("second.pdf,CSC 201,2023/2024,900,", "1 updated", 900, 2),
    ],
)
async def test_second_import_keeps_the_key_id(
    run_import, factory, row, expected_summary, expected_price, expected_page_count
):
    await run_import(COMMAND, HEADER, FIRST_ROW)
    key_id = (await factory.find_row(AnswerKey)).id

    result = await run_import(COMMAND, HEADER, row)

    [answer_key] = await factory.list_rows(AnswerKey)
    assert expected_summary in result.stdout
    assert (answer_key.id, answer_key.price_naira) == (key_id, expected_price)
    assert answer_key.document.page_count == expected_page_count


async def test_several_past_questions_require_a_material_id(run_import, factory, material):
    await factory.create_material()

    result = await run_import(COMMAND, HEADER, FIRST_ROW)

    assert "row 2, column material_id:" in result.stderr
    assert str(material.id) in result.stderr


@pytest.mark.usefixtures("material")
async def test_material_id_selects_the_past_question(run_import, factory):
    second_material = await factory.create_material()

    await run_import(COMMAND, HEADER, f"{FIRST_ROW}{second_material.id}")

    assert (await factory.find_row(AnswerKey)).material_id == second_material.id


@pytest.mark.parametrize(
    ("invalid_row", "expected_column"),
    [
        ("second.pdf,CSC 201,2010/2011,500,", "session_year"),
        ("second.pdf,CSC 201,2023/2024,500,", "material_id"),
        ("second.pdf,CSC 201,2022/2023,500,not-a-uuid", "material_id"),
        (f"second.pdf,CSC 201,2022/2023,500,{'0' * 32}", "material_id"),
        ("second.pdf,CSC 201,2022/2023,0,", "price_naira"),
        ("first.pdf,CSC 201,2022/2023,500,", "file_path"),
    ],
)
async def test_invalid_row_rolls_back_an_earlier_replacement(
    run_import, factory, material, invalid_row, expected_column
):
    answer_key = await factory.create_answer_key(material)
    await factory.create_material(session_year="2022/2023")
    stored_files = list_stored_files(factory.file_storage)

    result = await run_import(COMMAND, HEADER, FIRST_ROW, invalid_row)

    assert f"row 3, column {expected_column}:" in result.stderr
    assert [key.document_id for key in await factory.list_rows(AnswerKey)] == [
        answer_key.document_id
    ]
    assert list_stored_files(factory.file_storage) == stored_files


@given(
    st.integers(1, 1_000_000), st.sampled_from(["{}", "{:,}", "\u20a6{:,.2f}", "NGN {}", "{},00"])
)
def test_formatted_price_parses_to_its_amount(price_naira, template):
    assert parse_price(template.format(price_naira)) == price_naira


@pytest.mark.parametrize("cell", ["1.500", "1.000", "499.99", "1,50", "-500", "$5", "1000001"])
def test_ambiguous_or_invalid_price_is_rejected(cell):
    with pytest.raises(ValueError, match="whole naira"):
        parse_price(cell)
