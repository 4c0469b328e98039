"""Fictional RSS feeds, dated relative to today and read by the production ingestion code."""

import tomllib
from datetime import UTC, date, datetime, time, timedelta
from email.utils import format_datetime
from pathlib import Path

import httpx2
from lxml import etree
from lxml.builder import E
from pydantic import HttpUrl
from sqlalchemy import Engine

from dayleaf_server.dates import get_utc_date
from dayleaf_server.feeds.config import Feed
from dayleaf_server.yesterday.ingestion import ingest_feeds

# The last 30 days of prompts in every time zone.
STORY_DAY_COUNT = 33
AUTHORS = ("A. Sample", "B. Placeholder", "C. Example", "D. Fictional")
FEEDS = [
    Feed(
        url=HttpUrl(f"https://example.org/{name.lower().replace(' ', '-')}/feed.xml"),
        publisher=f"{name} (fictional)",
        licence="CC0 1.0",
        licence_url=HttpUrl("https://creativecommons.org/publicdomain/zero/1.0/"),
    )
    for name in ("Sample Gazette", "Example Observer", "Imaginary Post")
]


def ingest_sample_feeds(engine: Engine) -> None:
    documents = {str(feed.url): build_feed_document(index) for index, feed in enumerate(FEEDS)}
    transport = httpx2.MockTransport(
        lambda request: httpx2.Response(200, content=documents[str(request.url)])
    )
    ingest_feeds(engine, FEEDS, transport)


def build_feed_document(feed_index: int) -> bytes:
    """Return one feed's share of each day's headlines. A date always has the same ones."""
    path = Path(__file__).with_name("sample_stories.toml")
    days = tomllib.loads(path.read_text(encoding="utf-8"))["days"]
    channel = E.channel(E.title(FEEDS[feed_index].publisher), E.language("en"))
    for age_days in range(STORY_DAY_COUNT):
        story_date = get_utc_date() - timedelta(days=age_days)
        headlines = days[story_date.toordinal() % len(days)]
        for index in range(feed_index, len(headlines), len(FEEDS)):
            channel.append(build_item(story_date, index, headlines[index]))
    return bytes(etree.tostring(E.rss(channel, version="2.0"), encoding="utf-8"))


def build_item(story_date: date, index: int, headline: str) -> etree._Element:
    return E.item(
        E.title(headline),
        E.description("A cheerful, fictional story."),
        E.link(f"https://example.org/stories/{story_date}/{index}"),
        E.author(AUTHORS[index % len(AUTHORS)]),
        E.pubDate(format_datetime(datetime.combine(story_date, time.min, UTC))),
    )
