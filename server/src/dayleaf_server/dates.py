"""The range of dates that have prompts."""

from datetime import UTC, date, datetime, timedelta, timezone

FIRST_DATE = date(2026, 1, 1)
ONE_DAY = timedelta(days=1)

# A calendar date begins first in the Line Islands.
EARLIEST_TIME_ZONE = timezone(timedelta(hours=14))


def get_latest_date() -> date:
    """Return the latest date that has begun anywhere on Earth."""
    return datetime.now(EARLIEST_TIME_ZONE).date()


def get_utc_date() -> date:
    return datetime.now(UTC).date()
