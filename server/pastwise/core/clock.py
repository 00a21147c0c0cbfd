"""The server's clock. Queries bind these values instead of SQL `now()`, so tests control time."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

WEST_AFRICA_TIME = ZoneInfo("Africa/Lagos")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date() -> date:
    """Return today's date in West Africa Time."""
    return datetime.now(WEST_AFRICA_TIME).date()
