import csv
import io

import pytest

from tests.billing.constants import PAST_TIME


async def export_rows(run_command, delimiter=","):
    result = await run_command("export-products")
    return list(csv.reader(io.StringIO(result.stdout), delimiter=delimiter))


async def test_export_lists_the_subscription_and_the_keys_on_sale(run_command, factory, answer_key):
    await factory.create_answer_key(status="pending")
    await factory.create_answer_key(status="rejected", taken_down_at=PAST_TIME)

    header, subscription_row, key_row = await export_rows(run_command)

    assert header == ["product_id", "type", "name", "description", "price_naira"]
    assert subscription_row[:3] == ["pastwise_plus_monthly", "subscription", "Pastwise Plus"]
    assert key_row == [
        f"key_{answer_key.id.hex}",
        "non_consumable",
        "Key: CSC 201 2023/2024",
        "Official answer key: Data Structures",
        "500",
    ]


async def test_quotes_commas_and_accents_are_preserved(run_command, factory):
    title = 'Èdè Yorùbá, "Part 1"'
    await factory.create_answer_key(await factory.create_material(title=title))

    rows = await export_rows(run_command)

    assert rows[2][3] == f"Official answer key: {title}"


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
async def test_title_never_starts_a_formula_cell(run_command, factory, delimiter):
    await factory.create_answer_key(await factory.create_material(title="=1,+2;-3\t@4\n=5"))

    rows = await export_rows(run_command, delimiter)

    assert len(rows) == 3
    assert [cell for row in rows for cell in row if cell.startswith(tuple("=+-@"))] == []
