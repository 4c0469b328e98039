"""Parses a feed's bytes as XML, without loading a DTD or resolving a declared entity."""

import re
from html.entities import name2codepoint

from lxml import etree

from dayleaf_server.feeds.errors import FeedError

# Feeds use HTML's character names, such as &nbsp;, which XML does not define.
NAMED_REFERENCE = re.compile(rb"&\w+;")
NUMERIC_REFERENCES = {
    f"&{name};".encode(): f"&#{code_point};".encode() for name, code_point in name2codepoint.items()
}


def parse_document(content: bytes, feed_url: str, http_charset: str | None) -> etree._Element:
    """Return the root element. Raise FeedError if `content` is not acceptable XML.

    `http_charset` overrides the document's encoding declaration, as RFC 7303 specifies.
    """
    content = NAMED_REFERENCE.sub(
        lambda match: NUMERIC_REFERENCES.get(match[0], match[0]), content.lstrip()
    )
    try:
        parser = etree.XMLParser(
            encoding=http_charset,
            resolve_entities=False,
            load_dtd=False,
            no_network=True,
            remove_comments=True,
            remove_pis=True,
        )
        root = etree.fromstring(content, parser, base_url=feed_url)
    except etree.XMLSyntaxError as error:
        raise FeedError(f"invalid XML: {error.msg}") from error
    except LookupError as error:
        raise FeedError(f"unknown HTTP charset {http_charset!r}") from error
    # libxml2 expands entities in attribute values whatever resolve_entities says.
    internal_dtd = root.getroottree().docinfo.internalDTD
    if internal_dtd is not None and internal_dtd.entities():
        raise FeedError("the document declares XML entities")
    return root
