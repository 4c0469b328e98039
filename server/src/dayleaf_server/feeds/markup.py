"""Reduces the text and HTML in feeds to one line of plain text."""

import re
import unicodedata

from lxml import etree, html

BLOCK_TAGS = ("blockquote", "br", "div", "figcaption", "h1", "h2", "h3", "h4", "li", "p", "td")
# Soft hyphens, zero-width spaces, byte order marks and text direction controls.
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]")


def normalize_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def convert_html_to_text(markup: str) -> str:
    document = html.document_fromstring(f"<body>{markup}")
    etree.strip_elements(document, "script", "style", with_tail=False)
    parts = []
    for event, element in etree.iterwalk(document, events=("start", "end", "comment", "pi")):
        if element.tag in BLOCK_TAGS:
            parts.append(" ")
        parts.append((element.text if event == "start" else element.tail) or "")
    return normalize_text("".join(parts))
