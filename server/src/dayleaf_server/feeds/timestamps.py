"""Parses the timestamps that feeds contain."""

import re
from datetime import UTC, datetime

from dateutil import parser

# RFC 822's zones, and other abbreviations that have one common meaning in English feeds.
ZONE_OFFSET_HOURS = {
    "UT": 0, "UTC": 0, "GMT": 0, "Z": 0, "WET": 0, "WEST": 1, "BST": 1,
    "CET": 1, "CEST": 2, "EET": 2, "EEST": 3, "MSK": 3, "WAT": 1, "CAT": 2, "SAST": 2, "EAT": 3,
    "SGT": 8, "HKT": 8, "AWST": 8, "JST": 9, "KST": 9, "ACST": 9.5, "ACDT": 10.5,
    "AEST": 10, "AEDT": 11, "NZST": 12, "NZDT": 13, "BRT": -3,
    "EST": -5, "EDT": -4, "CST": -6, "CDT": -5, "MST": -7, "MDT": -6, "PST": -8, "PDT": -7,
    "AKST": -9, "AKDT": -8, "HST": -10,
}  # fmt: skip

# 01/02/2026 could be in January or in February.
AMBIGUOUS_DATE = re.compile(r"(?<![\d./-])(0?[1-9]|1[0-2])([./-])(0?[1-9]|1[0-2])\2\d{2,4}\b")
# dateutil reads "GMT+2" as POSIX does, two hours behind UTC; feeds mean two hours ahead.
ZONE_NAME_BEFORE_OFFSET = re.compile(r"(GMT|UTC?) ?(?=[+-]\d)")
TRAILING_COMMENT = re.compile(r"(?<=\d{4}) \(.*\)$")
DEFAULT_DATES = (datetime(2000, 1, 1), datetime(2004, 3, 3))  # noqa: DTZ001


def parse_timestamp(text: str) -> datetime | None:
    """Return `text` as a UTC time, or None if it is incomplete, ambiguous or not a time.

    A timestamp without a time zone is taken as UTC.
    """
    if AMBIGUOUS_DATE.search(text):
        return None
    text = ZONE_NAME_BEFORE_OFFSET.sub("", TRAILING_COMMENT.sub("", text.upper()))
    try:
        # dateutil takes missing fields from `default`, so an incomplete date gives two results.
        first, second = (
            parser.parse(text, default=default, tzinfos=_get_offset_seconds)
            for default in DEFAULT_DATES
        )
        timestamp: datetime = first.astimezone(UTC)
    except (ValueError, OverflowError, KeyError):
        return None
    return timestamp if first == second else None


def _get_offset_seconds(zone_name: str | None, offset_seconds: int | None) -> int:
    if offset_seconds is not None:
        return offset_seconds
    return int(ZONE_OFFSET_HOURS[zone_name or "UTC"] * 3600)
