"""Word-level text comparison that ignores case, accents and punctuation."""

import hashlib
import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

import snowballstemmer

_STOP_WORDS = """
    a about after all an and any are around as at be been before being between but by can could
    did do does during each for from had has have he her his how i if in into is it its just me
    might more most my not now of off on one or our out over s she should so some t than that the
    their them then there these they this those through to under up us was we were what when where
    which while who whose why will with without would you your
"""
STOP_WORDS = frozenset(_STOP_WORDS.split())


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`, without accents."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return re.findall(r"[^\W_]+", re.sub("[\u0300-\u036f]", "", decomposed))


@lru_cache(maxsize=256)
def _normalize_words(text: str) -> str:
    return " ".join(split_words(text))


@lru_cache(maxsize=4096)
def extract_stems(text: str) -> frozenset[str]:
    """Return the stems of the words of `text` that are not stop words."""
    words = [word for word in split_words(text) if word not in STOP_WORDS]
    return frozenset(snowballstemmer.stemmer("english").stemWords(words))


def find_names(prose: str) -> set[str]:
    """Return the words that `prose` capitalises in mid-sentence and never writes in lowercase."""
    words = re.findall(r"(?<=[\w,] )[A-Z]\w+", prose)
    return {word for word in words if word.lower().removesuffix("s") not in prose}


def find_headline_names(headline: str) -> set[str]:
    """Return the names in a headline, or none if it capitalises every main word."""
    is_sentence_case = any(
        word not in STOP_WORDS for word in re.findall(r"(?<= )[a-z]{4,}", headline)
    )
    return find_names(headline) if is_sentence_case else set()


def measure_similarity(first_text: str, second_text: str) -> float:
    """Return the Dice coefficient of the two texts' stems, from 0 (disjoint) to 1 (equal)."""
    first_stems, second_stems = extract_stems(first_text), extract_stems(second_text)
    stem_count = len(first_stems) + len(second_stems)
    return 2 * len(first_stems & second_stems) / stem_count if stem_count else 0


def hash_text(text: str) -> bytes:
    """Return a sort key that shuffles texts into the same order in every process."""
    return hashlib.sha256(text.encode()).digest()


class TermMatcher:
    """Finds whole words and phrases. A term matches its plural; a final * matches any suffix."""

    def __init__(self, terms: Iterable[str]) -> None:
        alternatives = [_build_term_pattern(term) for term in sorted(terms, key=len, reverse=True)]
        # "(?!)" never matches, which is the right result for an empty term list.
        self._pattern = re.compile(rf"\b(?:{'|'.join(alternatives) or '(?!)'})\b")

    def find_terms(self, text: str) -> list[str]:
        """Return the matches in `text`, normalised, in order of appearance."""
        return self._pattern.findall(_normalize_words(text))

    def find_first_index(self, text: str) -> int:
        """Return the offset of the first match in the normalised `text`, or its length."""
        match = self._pattern.search(_normalize_words(text))
        return match.start() if match else len(text)

    def remove_terms(self, text: str) -> str:
        """Return the normalised words of `text` without the matches."""
        return self._pattern.sub("", _normalize_words(text))


def _build_term_pattern(term: str) -> str:
    words = " ".join(split_words(term))
    if term.endswith("*"):
        return rf"{words}\w*"
    # Only some endings take "es": "routes" is not the plural of "rout".
    return f"{words}(?:e?s)?" if words.endswith(("s", "x", "z", "ch", "sh", "o")) else f"{words}s?"


def split_terms(term_list: str) -> list[str]:
    """Split a comma-separated list of terms, as the data files write them."""
    return [term.strip() for term in term_list.split(",") if term.strip()]
