"""The products that the operator creates in each store's console."""

import csv
import io
import re

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from pastwise.billing.access import is_on_sale
from pastwise.billing.models import SUBSCRIPTION_PRODUCT_ID
from pastwise.catalogue.models import AnswerKey

CSV_HEADER = ("product_id", "type", "name", "description", "price_naira")
# The price is empty because the subscription's price exists only in the stores.
SUBSCRIPTION_ROW = (
    SUBSCRIPTION_PRODUCT_ID,
    "subscription",
    "Pastwise Plus",
    "Every answer key and no daily limits",
    "",
)
# A spreadsheet whose locale separates by semicolons starts a new cell at these, despite the quotes.
CELL_SEPARATOR_PATTERN = re.compile(r"[;\s]+")


def build_answer_key_row(answer_key: AnswerKey) -> tuple[str, ...]:
    """Each cell starts with fixed text, so a spreadsheet never reads a title as a formula."""
    material = answer_key.material
    title = CELL_SEPARATOR_PATTERN.sub(" ", material.title)
    return (
        answer_key.product_id,
        "non_consumable",
        f"Key: {material.course.code} {material.session_year}",
        f"Official answer key: {title}",
        str(answer_key.price_naira),
    )


async def build_products_csv(db_session: AsyncSession) -> str:
    answer_keys = await db_session.scalars(
        select(AnswerKey)
        .where(is_on_sale())
        .options(joinedload(AnswerKey.material, innerjoin=True))
        .order_by(AnswerKey.created_at, AnswerKey.id)
    )
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerows([CSV_HEADER, SUBSCRIPTION_ROW, *map(build_answer_key_row, answer_keys)])
    return output.getvalue()
