"""Decides whether a story is in English. Feeds often omit or misstate their language."""

import re

from dayleaf_server.feeds.parser import FeedItem
from dayleaf_server.models import Story
from dayleaf_server.text import STOP_WORDS, split_words

# Frequent function words of other Latin-script languages that are not English words.
_FOREIGN_WORDS = """
    al als auch auf aus aux avec bei che como com con da dan dans dari das de dei del della dem
    der des di du een ein eine el em en entre est et ett fur gli het il im ist itu kwa la las le
    les los mais mit na nach nao neue nicht nie nos nouveau nueva nuevo och og op os pada para por
    pour que qui se sich sie sobre sul sur uber um uma un una und une untuk voor von vor wie wird
    ya yang zu zum zur
"""
FOREIGN_WORDS = frozenset(_FOREIGN_WORDS.split())
# These are also frequent in other languages, so they are no evidence of English.
ENGLISH_WORDS = STOP_WORDS - {"a", "an", "as", "do", "i", "in", "me", "s", "so", "t", "was"}

MIN_PROSE_WORD_COUNT = 24
MIN_ENGLISH_WORD_SHARE = 0.1


def is_english(story: Story) -> bool:
    if story.language and not re.match(r"en(g|glish)?\b", story.language.replace("_", "-"), re.I):
        return False
    headline_words = split_words(story.headline)
    ascii_word_count = sum(word.isascii() for word in headline_words)
    if ascii_word_count < 0.8 * len(headline_words):
        return False
    if _count_words(headline_words, FOREIGN_WORDS) > _count_words(headline_words, ENGLISH_WORDS):
        return False
    words = headline_words + split_words(story.description)
    english_word_count = _count_words(words, ENGLISH_WORDS)
    if len(words) >= MIN_PROSE_WORD_COUNT:
        return english_word_count >= MIN_ENGLISH_WORD_SHARE * len(words)
    # A short text may have no function word, which leaves the feed's language.
    return english_word_count > 0 or story.language is not None


def infer_feed_language(items: list[FeedItem]) -> str | None:
    """Return "en" if `items`, taken together, read as English."""
    words = [word for item in items for word in split_words(f"{item.title} {item.description}")]
    net_word_count = _count_words(words, STOP_WORDS) - _count_words(words, FOREIGN_WORDS)
    return "en" if net_word_count >= MIN_ENGLISH_WORD_SHARE * len(words) else None


def _count_words(words: list[str], vocabulary: frozenset[str]) -> int:
    return sum(word in vocabulary for word in words)
