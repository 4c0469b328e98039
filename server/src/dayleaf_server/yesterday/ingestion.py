"""Reads the feeds, stores the stories that qualify, and publishes."""

import asyncio
import logging
import re
from urllib.parse import urlsplit

import httpx2
from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from dayleaf_server.dates import FIRST_DATE, ONE_DAY, get_latest_date, get_utc_date
from dayleaf_server.feeds.config import Feed
from dayleaf_server.feeds.download import read_feeds
from dayleaf_server.feeds.parser import FeedItem
from dayleaf_server.models import Source, Story
from dayleaf_server.publication import acquire_publication_lock
from dayleaf_server.yesterday.language import infer_feed_language
from dayleaf_server.yesterday.schedule import publish_yesterday_prompts
from dayleaf_server.yesterday.selection import qualify_story

# The opening says what a story is about; a whole article mentions too much else.
MAX_DESCRIPTION_LENGTH = 500
FORMAT_LABEL = "(in pictures|listen|photo essay|podcast|video|watch)"
# A byline or a format label: "… | Jo Bloggs", "… – in pictures", "Watch: …".
HEADLINE_LABEL = re.compile(rf" \| .*| [-–—] {FORMAT_LABEL}$|^{FORMAT_LABEL}: ", re.I)
TRACKING_PARAMETER = re.compile(r"utm_|(fbclid|gclid|cmp)=", re.I)

logger = logging.getLogger(__name__)


def ingest_feeds(
    engine: Engine, feeds: list[Feed], transport: httpx2.AsyncBaseTransport | None = None
) -> int:
    """Ingest `feeds` and publish what is due. Return the number of feeds that were readable."""
    download_date = get_utc_date()
    results = asyncio.run(read_feeds(feeds, transport))
    stories = [story for feed, items in results for story in _filter_items(feed, items)]
    with Session(engine) as session:
        # Concurrent runs that insert the same URLs in different orders would deadlock.
        acquire_publication_lock(session, Source.YESTERDAY)
        if stories:
            session.connection().execute(
                insert(Story).on_conflict_do_nothing(), [story.model_dump() for story in stories]
            )
        publish_yesterday_prompts(session, download_date)
    return len(results)


def build_story(feed: Feed, item: FeedItem, feed_language: str | None) -> Story:
    return Story(
        url=_remove_tracking_parameters(item.url),
        story_date=item.published_at.date(),
        published_at=item.published_at,
        headline=HEADLINE_LABEL.sub("", item.title),
        description=item.description[:MAX_DESCRIPTION_LENGTH],
        categories=item.categories,
        language=item.language or feed_language,
        author=item.author,
        publisher=feed.publisher,
        licence=feed.licence,
        licence_url=str(feed.licence_url) if feed.licence_url else None,
    )


def _filter_items(feed: Feed, items: list[FeedItem]) -> list[Story]:
    feed_language = infer_feed_language(items)
    stories = [
        story
        for item in items
        if FIRST_DATE - ONE_DAY <= item.published_at.date() <= get_latest_date()
        and qualify_story(story := build_story(feed, item, feed_language))
    ]
    logger.info("Read feed %s: %d of %d items qualify", feed.url, len(stories), len(items))
    return stories


def _remove_tracking_parameters(url: str) -> str:
    parts = urlsplit(url)
    parameters = [item for item in parts.query.split("&") if not TRACKING_PARAMETER.match(item)]
    return parts._replace(query="&".join(parameters)).geturl()
