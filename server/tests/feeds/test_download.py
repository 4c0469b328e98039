import asyncio
import gzip

import pytest

from dayleaf_server.feeds import download
from tests.support.stories import HEADLINES, build_rss

DOCUMENT = build_rss(HEADLINES[:1])
OVERSIZED_BODY = b" " * (download.MAX_FEED_BYTES + 1)


def read_titles(*feeds):
    results = asyncio.run(download.read_feeds(list(feeds)))
    return [item.title for _, items in results for item in items]


@pytest.mark.parametrize(
    ("response", "expected_cause"),
    [
        ({"status": 500}, "HTTP status 500"),
        ({"body": DOCUMENT[:-9]}, "invalid XML"),
        ({"body": OVERSIZED_BODY}, "body exceeds 5000000 bytes"),
        (
            {"body": gzip.compress(OVERSIZED_BODY), "headers": {"Content-Encoding": "gzip"}},
            "body exceeds 5000000 bytes",
        ),
        ({"body": DOCUMENT, "headers": {"Content-Length": "9999"}}, "RemoteProtocolError"),
        ({"status": 302, "headers": {"Location": "/0.xml"}}, "TooManyRedirects"),
    ],
)
def test_broken_feed_is_logged_and_others_proceed(feed_server, caplog, response, expected_cause):
    broken_feed = feed_server.add_feed(**response)

    assert read_titles(broken_feed, feed_server.add_feed(DOCUMENT)) == HEADLINES[:1]
    assert f"Skipped feed {broken_feed.url}: {expected_cause}" in caplog.text


def test_timeout_limits_the_whole_download(feed_server, caplog, monkeypatch):
    monkeypatch.setattr(download, "DOWNLOAD_TIMEOUT_SECONDS", 0.3)

    assert read_titles(feed_server.add_feed(DOCUMENT, byte_interval=0.05)) == []
    assert "timeout after 0.3 s" in caplog.text


def test_redirect_is_followed(feed_server):
    headers = {"Location": str(feed_server.add_feed(DOCUMENT).url)}

    assert read_titles(feed_server.add_feed(status=301, headers=headers)) == HEADLINES[:1]


def test_http_charset_applies_when_the_document_declares_none(feed_server):
    body = build_rss(["A café’s return"]).decode().encode("windows-1252")
    headers = {"Content-Type": "text/xml; charset=windows-1252"}

    assert read_titles(feed_server.add_feed(body, headers=headers)) == ["A café’s return"]
