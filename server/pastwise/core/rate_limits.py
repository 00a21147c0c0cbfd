"""Rate limits whose counters are in PostgreSQL, so that every API process shares them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from pastwise.core.clock import get_current_time
from pastwise.core.errors import LimitExceededError
from pastwise.core.hashing import compute_keyed_hash
from pastwise.core.models import Base
from pastwise.core.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` requests per subject in a `window` that starts at the first request."""

    name: str
    max_count: int
    window: timedelta
    error_code: str = "rate_limited"


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    subject_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


async def enforce_rate_limit(
    db_session: AsyncSession, settings: Settings, rate_limit: RateLimit, subject: object
) -> None:
    """Count one request of `subject`, or raise a 429 with `Retry-After`.

    The counter stays locked until the transaction ends, and a rollback reverts the count.
    """
    current_time = get_current_time()
    window_end = current_time + rate_limit.window
    is_expired = RateLimitCounter.expires_at <= current_time
    result = await db_session.execute(
        insert(RateLimitCounter)
        .values(
            subject_hash=compute_keyed_hash(settings, rate_limit.name, subject),
            request_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.subject_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > rate_limit.max_count:
        retry_after_seconds = math.ceil((expires_at - current_time).total_seconds())
        raise LimitExceededError(
            rate_limit.error_code,
            f"rate limit {rate_limit.name!r} allows {rate_limit.max_count} requests in "
            f"{rate_limit.window.total_seconds():g} seconds; "
            f"retry after {retry_after_seconds} seconds",
            {"Retry-After": str(retry_after_seconds)},
        )


async def refund_rate_limit(
    db_session: AsyncSession, settings: Settings, rate_limit: RateLimit, subject: object
) -> None:
    """Revert one committed request of `subject`."""
    subject_hash = compute_keyed_hash(settings, rate_limit.name, subject)
    await db_session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.subject_hash == subject_hash)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
    # Without a counter, the next request starts a full window.
    await db_session.execute(
        delete(RateLimitCounter).filter_by(subject_hash=subject_hash, request_count=0)
    )


async def delete_expired_counters(db_session: AsyncSession) -> None:
    # Waiting for a locked row could deadlock with a request that updates several counters.
    expired_hashes = (
        select(RateLimitCounter.subject_hash)
        .where(RateLimitCounter.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    await db_session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.subject_hash.in_(expired_hashes))
    )
