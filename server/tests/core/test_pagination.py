import uuid
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import delete, select

from pastwise.accounts.models import User
from pastwise.core.errors import InvalidInputError
from pastwise.core.pagination import PAGE_SIZE, encode_cursor, fetch_page_by_time

START_TIME = datetime(2027, 3, 1, tzinfo=UTC)


async def create_users(db_session, user_count):
    """Return users in ascending order. Groups of three share a time, across page boundaries."""
    users = [
        User(
            id=uuid.UUID(int=index),
            email=f"{index}@example.com",
            created_at=START_TIME + timedelta(microseconds=index // 3),
        )
        for index in range(user_count)
    ]
    db_session.add_all(users)
    await db_session.flush()
    return users


async def fetch_users(db_session, cursor=None, **options):
    return await fetch_page_by_time(
        db_session, select(User), User.created_at, User.id, cursor, **options
    )


@pytest.mark.parametrize("is_newest_first", [True, False])
async def test_pages_contain_every_row_once_in_order(db_session, is_newest_first):
    users = await create_users(db_session, PAGE_SIZE + 4)

    first_page, cursor = await fetch_users(db_session, is_newest_first=is_newest_first)
    second_page, _ = await fetch_users(db_session, cursor, is_newest_first=is_newest_first)

    assert [*first_page, *second_page] == (users[::-1] if is_newest_first else users)


@pytest.mark.parametrize("user_count", [0, PAGE_SIZE])
async def test_last_page_has_no_cursor(db_session, user_count):
    await create_users(db_session, user_count)

    page, cursor = await fetch_users(db_session)

    assert (len(page), cursor) == (user_count, None)


async def test_deleting_the_row_of_a_cursor_skips_nothing(db_session):
    users = await create_users(db_session, PAGE_SIZE + 1)
    first_page, cursor = await fetch_users(db_session)
    await db_session.execute(delete(User).filter_by(id=first_page[-1].id))

    second_page, _ = await fetch_users(db_session, cursor)

    assert second_page == [users[0]]


@pytest.mark.parametrize(
    "cursor",
    ["", "abc", "ọ", encode_cursor(1), encode_cursor("2027-03-01T00:00:00", uuid.UUID(int=1))],
)
async def test_malformed_cursor_is_rejected(db_session, cursor):
    with pytest.raises(InvalidInputError) as error:
        await fetch_users(db_session, cursor)

    assert error.value.code == "invalid_cursor"
