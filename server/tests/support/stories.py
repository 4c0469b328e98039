"""Builders of fictional feeds and stories."""

from datetime import UTC, datetime
from xml.sax.saxutils import escape

import httpx2

from dayleaf_server.feeds.config import Feed
from dayleaf_server.models import Story
from dayleaf_server.text import hash_text
from dayleaf_server.yesterday.ingestion import ingest_feeds

DESCRIPTION = "A cheerful report."
# Seven different topics.
HEADLINES = [
    "Otters return to a quiet valley",
    "Astronomers discover a faint comet",
    "Village choir records its first album",
    "Bakery shares its oldest bread recipe",
    "Poet publishes a book of bus tickets",
    "Painter finishes a mural on the pier",
    "Archaeologists uncover a Roman mosaic",
]
# Two topics.
SIMILAR_TOPIC_HEADLINES = [
    "Otters return to a quiet valley",
    "Elephants learn to open gates",
    "Hedgehogs thrive in city churchyards",
    "Dolphins make friends for life",
    "Astronomers discover a faint comet",
    "Telescope spots rings around Neptune",
    "Spacecraft begins mapping Mars",
]


def create_feed(url="https://example.org/feed.xml"):
    return Feed(
        url=url,
        publisher="Example News",
        licence="CC BY 4.0",
        licence_url="https://creativecommons.org/licenses/by/4.0/",
    )


def create_story_url(headline):
    return f"https://example.org/stories/{hash_text(headline).hex()[:8]}"


def create_story(headline, **fields):
    published_at = datetime(2026, 3, 9, 8, tzinfo=UTC)
    defaults = {
        "url": create_story_url(headline),
        "published_at": published_at,
        "story_date": published_at.date(),
        "description": DESCRIPTION,
        "categories": [],
        "language": "en",
        "publisher": "Example News",
        "licence": "CC BY 4.0",
    }
    return Story(headline=headline, **(defaults | fields))


def build_rss(headlines, timestamp="2026-03-09T08:00:00Z", query=""):
    items = "".join(
        f"<item><title>{escape(headline)}</title><link>{create_story_url(headline)}{query}</link>"
        f"<description>{DESCRIPTION}</description><author>Ada Example</author>"
        f"<pubDate>{timestamp}</pubDate></item>"
        for headline in headlines
    )
    return f"<rss><channel>{items}</channel></rss>".encode()


def ingest_document(engine, document):
    transport = httpx2.MockTransport(lambda _: httpx2.Response(200, content=document))
    ingest_feeds(engine, [create_feed()], transport)
