"""Queries on the grants of an installation and an account."""

import uuid
from datetime import timedelta

from sqlalchemy import ColumnElement, exists, false, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pastwise.accounts.models import User
from pastwise.core.clock import get_current_date, get_current_time
from pastwise.core.hashing import compute_keyed_hash
from pastwise.core.settings import Settings
from pastwise.usage.models import UsageGrant

# Lets a transfer that was granted just before midnight finish.
GRANT_GRACE_PERIOD = timedelta(hours=2)


def is_granted_to(user: User | None, installation_id: uuid.UUID | None) -> ColumnElement[bool]:
    return or_(
        UsageGrant.user_id == user.id if user else false(),
        UsageGrant.installation_id == installation_id if installation_id else false(),
    )


async def has_file_grant(
    db_session: AsyncSession,
    material_id: uuid.UUID,
    user: User | None,
    installation_id: uuid.UUID | None,
) -> bool:
    """Return whether an open or a download was granted today or within the grace period."""
    today = get_current_date()
    has_grant = exists().where(
        is_granted_to(user, installation_id),
        UsageGrant.material_id == material_id,
        # Bounds the index scan.
        UsageGrant.usage_date >= today - timedelta(days=1),
        or_(
            UsageGrant.usage_date == today,
            UsageGrant.granted_at >= get_current_time() - GRANT_GRACE_PERIOD,
        ),
    )
    return bool(await db_session.scalar(select(has_grant)))


def hash_deleted_email(settings: Settings, email: str) -> bytes:
    return compute_keyed_hash(settings, f"deleted_email:{get_current_date()}", email)


async def anonymize_user_grants(db_session: AsyncSession, settings: Settings, user: User) -> None:
    """Unlink the grants of `user` before its deletion, without resetting today's quota."""
    today = get_current_date()
    update_grants = update(UsageGrant).filter_by(user_id=user.id).values(user_id=None)
    await db_session.execute(
        update_grants.where(UsageGrant.usage_date < today).values(installation_id=None)
    )
    await db_session.execute(
        update_grants.values(deleted_email_hash=hash_deleted_email(settings, user.email))
    )
