"""Schedules the next store poll of a purchase."""

from datetime import datetime, timedelta

from pastwise.billing.models import Entitlement, EntitlementState
from pastwise.core.clock import get_current_time

POLL_INTERVAL = timedelta(days=1)
RETRY_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (1, 2, 4, 8, 16))
# Longer than a pause of 3 months followed by an account hold of 60 days.
MAX_RECOVERY_PERIOD = timedelta(days=180)


def get_retry_time(poll_attempt_count: int) -> datetime:
    return get_current_time() + RETRY_DELAYS[min(poll_attempt_count, len(RETRY_DELAYS) - 1)]


def get_regular_poll_time(entitlement: Entitlement) -> datetime | None:
    """Poll daily and at the expiry, until a lapsed subscription can no longer recover."""
    daily_poll_time = get_current_time() + POLL_INTERVAL
    if entitlement.expires_at is None:
        return daily_poll_time
    if entitlement.state == EntitlementState.ACTIVE:
        return min(daily_poll_time, entitlement.expires_at)
    if daily_poll_time > entitlement.expires_at + MAX_RECOVERY_PERIOD:
        return None
    return daily_poll_time


def schedule_next_poll(entitlement: Entitlement, *, needs_acknowledgement: bool = False) -> None:
    if needs_acknowledgement or entitlement.is_overdue:
        entitlement.next_poll_at = get_retry_time(entitlement.poll_attempt_count)
    else:
        entitlement.next_poll_at = get_regular_poll_time(entitlement)
        entitlement.poll_attempt_count = 0
