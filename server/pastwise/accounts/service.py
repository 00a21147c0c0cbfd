"""Lookups and updates of users."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.accounts.normalization import normalize_display_name
from pastwise.accounts.schemas import ProfileUpdate
from pastwise.core.clock import get_current_time
from pastwise.core.errors import InvalidInputError, UnauthorizedError

TERMS_VERSION = "2027-01-08"


async def find_user_by_email(db_session: AsyncSession, email: str) -> User | None:
    return await db_session.scalar(select(User).filter_by(email=email))


async def find_or_create_user(db_session: AsyncSession, email: str) -> User:
    # DO UPDATE, unlike DO NOTHING, locks and returns the existing row.
    users = await db_session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return users.one()


async def lock_user(db_session: AsyncSession, user: User, *, is_exclusive: bool = False) -> None:
    """Serialise the transactions of `user`, or raise a 401 if a concurrent request deleted it.

    `is_exclusive` also blocks the insertion of rows that refer to `user`.
    """
    statement = select(User.id).filter_by(id=user.id).with_for_update(key_share=not is_exclusive)
    if await db_session.scalar(statement) is None:
        raise UnauthorizedError("invalid_token", "the account of the bearer token is deleted")


def set_terms_acceptance(user: User, has_accepted_terms: bool) -> None:
    if not has_accepted_terms:
        user.terms_accepted_at = user.terms_version = None
    elif user.terms_version != TERMS_VERSION:
        user.terms_accepted_at = get_current_time()
        user.terms_version = TERMS_VERSION


async def update_profile(db_session: AsyncSession, user: User, changes: ProfileUpdate) -> None:
    await lock_user(db_session, user)
    if changes.display_name is not None:
        user.display_name = normalize_display_name(changes.display_name)
    if changes.has_accepted_terms is not None:
        set_terms_acceptance(user, changes.has_accepted_terms)
    if "faculty" in changes.model_fields_set:
        user.faculty_id = changes.faculty
    if "level" in changes.model_fields_set:
        user.level = changes.level
    try:
        await db_session.flush()
    except IntegrityError:
        raise InvalidInputError(
            "unknown_faculty", f"faculty must be the id of a faculty, got {changes.faculty}"
        ) from None
