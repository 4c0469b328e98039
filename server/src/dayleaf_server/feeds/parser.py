"""Parses RSS, Atom and RDF documents into items."""

import logging
import re
from dataclasses import dataclass
from datetime import datetime
from urllib.parse import urljoin

from lxml import etree
from pydantic import HttpUrl

from dayleaf_server.feeds.document import parse_document
from dayleaf_server.feeds.errors import FeedError
from dayleaf_server.feeds.markup import convert_html_to_text, normalize_text
from dayleaf_server.feeds.timestamps import parse_timestamp

NAMESPACES = {
    "atom": "http://www.w3.org/2005/Atom",
    "content": "http://purl.org/rss/1.0/modules/content/",
    "dc": "http://purl.org/dc/elements/1.1/",
    "dcterms": "http://purl.org/dc/terms/",
}
# Each field's paths, in order of preference. No prefix means the parent's namespace.
DATE_PATHS = ("pubDate", "atom:published", "dc:date", "dcterms:issued", "atom:updated")
DESCRIPTION_PATHS = ("description", "atom:summary", "content:encoded", "atom:content")
AUTHOR_PATHS = ("dc:creator", "atom:author/atom:name", "author")
LANGUAGE_PATHS = ("dc:language", "language")
XML_LANG_ATTRIBUTE = "{http://www.w3.org/XML/1998/namespace}lang"

# RSS writes an author as "address (Name)" or as an address alone.
EMAIL_AUTHOR = re.compile(r"^\S+@\S+\s*(?:\((.*)\))?$")
MAX_AUTHOR_LENGTH = 120
MAX_URL_LENGTH = 1000

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class FeedItem:
    url: str
    published_at: datetime
    title: str
    description: str
    categories: list[str]
    author: str | None
    language: str | None


def parse_feed(content: bytes, feed_url: str, http_charset: str | None = None) -> list[FeedItem]:
    """Return the items that have a title, a date and a web link. Raise FeedError if broken."""
    root = parse_document(content, feed_url, http_charset)
    if etree.QName(root).localname not in ("rss", "feed", "RDF"):
        raise FeedError(f"root element <{etree.QName(root).localname}> is not RSS, Atom or RDF")
    elements = list(root.iter("{*}item", "{*}entry"))
    channel = next(root.iterchildren("{*}channel"), root)
    feed_language = _read_language(channel)
    feed_author = _read_author(root)
    items = [
        item for element in elements if (item := _parse_item(element, feed_language, feed_author))
    ]
    if len(items) < len(elements):
        skipped_count = len(elements) - len(items)
        logger.info("Skipped %d items of %s without a date, title or link", skipped_count, feed_url)
    return items


def _parse_item(
    item: etree._Element, feed_language: str | None, feed_author: str | None
) -> FeedItem | None:
    title = _read_text(item, "title", "dc:title")
    published_at = parse_timestamp(_read_text(item, *DATE_PATHS))
    url = _read_url(item)
    if not (title and published_at and url):
        return None
    return FeedItem(
        url=url,
        published_at=published_at,
        title=title,
        description=_read_text(item, *DESCRIPTION_PATHS),
        categories=[
            *_read_texts(item, "category"),
            *_read_texts(item, "dc:subject"),
            *(str(term) for term in item.xpath("atom:category/@term", namespaces=NAMESPACES)),
        ],
        author=_read_author(item) or feed_author,
        language=_read_language(item) or feed_language,
    )


def _read_language(element: etree._Element) -> str | None:
    return _read_text(element, *LANGUAGE_PATHS) or element.get(XML_LANG_ATTRIBUTE) or None


def _read_author(item: etree._Element) -> str | None:
    names = [EMAIL_AUTHOR.sub(r"\1", text) for text in _read_texts(item, *AUTHOR_PATHS)]
    names = [name for name in names if name]
    author = ", ".join(names)
    if len(author) > MAX_AUTHOR_LENGTH:
        return f"{names[0][:MAX_AUTHOR_LENGTH]} et al."
    return author or None


def _read_url(item: etree._Element) -> str | None:
    """Return the item's absolute HTTP or HTTPS link."""
    links = [
        *(link.text for link in _find_elements(item, "link")),
        *item.xpath("atom:link[not(@rel) or @rel='alternate']/@href", namespaces=NAMESPACES),
        *item.xpath("guid[not(@isPermaLink='false')][contains(., '://')]/text()"),
    ]
    link = next((link.strip() for link in links if link and link.strip()), None)
    if link is None:
        return None
    try:
        url = str(HttpUrl(urljoin(item.base, link)))
    except ValueError:
        return None
    return url if len(url) <= MAX_URL_LENGTH else None


def _read_text(item: etree._Element, *paths: str) -> str:
    return next(iter(_read_texts(item, *paths)), "")


def _read_texts(item: etree._Element, *paths: str) -> list[str]:
    """Return the non-empty plain texts at the first of `paths` that has any."""
    for path in paths:
        if texts := [text for element in _find_elements(item, path) if (text := _to_text(element))]:
            return texts
    return []


def _find_elements(item: etree._Element, path: str) -> list[etree._Element]:
    return list(item.iterfind(path, {**NAMESPACES, "": etree.QName(item).namespace or ""}))


def _to_text(element: etree._Element) -> str:
    text = "".join(element.itertext())
    # Atom says whether a text is escaped HTML. RSS does not, and it often is.
    is_atom = etree.QName(element).namespace == NAMESPACES["atom"]
    if is_atom and element.get("type") != "html":
        return normalize_text(text)
    return convert_html_to_text(text)
