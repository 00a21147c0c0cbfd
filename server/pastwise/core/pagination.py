"""Keyset pagination with opaque cursors."""

import base64
import uuid
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import AwareDatetime, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import KeyedColumnElement

from pastwise.core.errors import InvalidInputError
from pastwise.core.schemas import ApiModel

PAGE_SIZE = 20

Item = TypeVar("Item")
Position = TypeVar("Position")
SortColumn = InstrumentedAttribute[Any] | KeyedColumnElement[Any]

Cursor = Annotated[str | None, Query(max_length=300, description="A page's `nextCursor`.")]

TIME_POSITION_ADAPTER: TypeAdapter[tuple[datetime, uuid.UUID]] = TypeAdapter(
    tuple[AwareDatetime, uuid.UUID]
)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


def encode_cursor(*position: object) -> str:
    return base64.urlsafe_b64encode(to_json(position)).decode()


def decode_cursor(cursor: str, position_adapter: TypeAdapter[Position]) -> Position:
    try:
        return position_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError(
            "invalid_cursor", f"cursor must be a nextCursor of this endpoint, got {cursor!r}"
        ) from None


async def fetch_page_by_time(
    db_session: AsyncSession,
    statement: Select[Item],
    time_column: SortColumn,
    id_column: SortColumn,
    cursor: str | None,
    *,
    is_newest_first: bool = True,
) -> tuple[Sequence[Item], str | None]:
    """Return one page of the entities of `statement`, ordered by time, and the next cursor."""
    if is_newest_first:
        statement = statement.order_by(time_column.desc(), id_column.desc())
    else:
        statement = statement.order_by(time_column, id_column)
    if cursor is not None:
        sort_key = tuple_(time_column, id_column)
        position = decode_cursor(cursor, TIME_POSITION_ADAPTER)
        statement = statement.where(sort_key < position if is_newest_first else sort_key > position)

    entities = (await db_session.scalars(statement.limit(PAGE_SIZE + 1))).all()
    if len(entities) <= PAGE_SIZE:
        return entities, None
    last_entity = entities[PAGE_SIZE - 1]
    next_cursor = encode_cursor(
        getattr(last_entity, time_column.key), getattr(last_entity, id_column.key)
    )
    return entities[:PAGE_SIZE], next_cursor
