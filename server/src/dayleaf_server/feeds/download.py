"""Downloads feeds concurrently, within limits on time and size."""

import asyncio
import logging

import httpx2

from dayleaf_server.feeds.config import Feed
from dayleaf_server.feeds.errors import FeedError
from dayleaf_server.feeds.parser import FeedItem, parse_feed

DOWNLOAD_TIMEOUT_SECONDS = 20.0
MAX_FEED_BYTES = 5_000_000

logger = logging.getLogger(__name__)


async def read_feeds(
    feeds: list[Feed], transport: httpx2.AsyncBaseTransport | None = None
) -> list[tuple[Feed, list[FeedItem]]]:
    """Return each readable feed with its items. Log and skip the others."""
    async with httpx2.AsyncClient(
        transport=transport,
        follow_redirects=True,
        headers={"User-Agent": "Dayleaf feed reader"},
        # The client's own timeouts apply to each read; _download_feed limits the total.
        timeout=None,
    ) as client:
        results = await asyncio.gather(*(_read_feed(client, feed) for feed in feeds))
    return [(feed, items) for feed, items in zip(feeds, results, strict=True) if items is not None]


async def _read_feed(client: httpx2.AsyncClient, feed: Feed) -> list[FeedItem] | None:
    try:
        response, content = await _download_feed(client, str(feed.url))
        return parse_feed(content, str(response.url), response.charset_encoding)
    except FeedError as error:
        logger.warning("Skipped feed %s: %s", feed.url, error)
    except Exception:
        # Feeds are third-party input: no failure in one may stop the others.
        logger.exception("Skipped feed %s: unexpected error", feed.url)
    return None


async def _download_feed(client: httpx2.AsyncClient, url: str) -> tuple[httpx2.Response, bytes]:
    content = bytearray()
    try:
        async with asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS), client.stream("GET", url) as response:
            if not response.is_success:
                raise FeedError(f"HTTP status {response.status_code}")
            async for chunk in response.aiter_bytes():
                content += chunk
                if len(content) > MAX_FEED_BYTES:
                    raise FeedError(f"body exceeds {MAX_FEED_BYTES} bytes")
    except TimeoutError as error:
        raise FeedError(f"timeout after {DOWNLOAD_TIMEOUT_SECONDS:g} s") from error
    except httpx2.HTTPError as error:
        raise FeedError(f"{type(error).__name__}: {error}") from error
    return response, bytes(content)
