from datetime import UTC, datetime

PLUS_PRODUCT_ID = "pastwise_plus_monthly"
PAST_TIME = datetime(2026, 12, 25, tzinfo=UTC)
CURRENT_TIME = datetime(2027, 1, 1, tzinfo=UTC)
FUTURE_TIME = datetime(2027, 1, 31, tzinfo=UTC)
