from datetime import UTC, datetime, timedelta, timezone
from email.utils import format_datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dayleaf_server.feeds.timestamps import parse_timestamp


@pytest.mark.parametrize(
    "text",
    [
        "Mon, 09 Mar 2026 20:15:00 GMT",
        "Mon, 09 Mar 2026 20:15:00 UT",
        "mon, 9 mar 26 20:15 gmt",
        "Mon, 09 Mar 2026 16:15 EDT",
        "Mon, 09 Mar 2026 21:15:00 CET",
        "Tue, 10 Mar 2026 07:15:00 AEDT",
        "Mon, 09 Mar 2026 12:15:00 -0800",
        "Mon, 09 Mar 2026 15:15:00 -0500 (Eastern Standard Time)",
        "Mon, 09 Mar 2026 22:15:00 GMT+0200",
        "Mon, 09 Mar 2026 22:15:00 UTC+2",
        "Monday, March 9, 2026 3:15 PM EST",
        "2026-03-09T20:15:00.000Z",
        "2026-03-10T01:45:00+05:30",
        "2026-03-09 20:15:00",
    ],
)
def test_spellings_of_one_instant_agree(text):
    assert parse_timestamp(text) == datetime(2026, 3, 9, 20, 15, tzinfo=UTC)


@pytest.mark.parametrize(
    "text",
    ["", "yesterday", "20:15", "March 2026", "9 March", "03/09/2026", "9 Mar 2026 20:15 IST"],
)
def test_incomplete_or_ambiguous_timestamp_is_rejected(text):
    assert parse_timestamp(text) is None


@given(st.integers(0, 2**31), st.integers(-48, 56))
def test_standard_formats_round_trip(unix_seconds, quarter_hours):
    zone = timezone(timedelta(minutes=15 * quarter_hours))
    timestamp = datetime.fromtimestamp(unix_seconds, zone)

    assert parse_timestamp(format_datetime(timestamp)) == timestamp
    assert parse_timestamp(timestamp.isoformat()) == timestamp


@given(st.text("0123456789 :+-/.,TZ", max_size=30))
def test_arbitrary_text_gives_utc_or_none(text):
    timestamp = parse_timestamp(text)

    assert timestamp is None or timestamp.tzinfo is UTC
