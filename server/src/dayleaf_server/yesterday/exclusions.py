"""Decides which stories a calm journal leaves out. The terms are in exclusions.toml."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from urllib.parse import urlsplit

from dayleaf_server.models import Story
from dayleaf_server.text import TermMatcher, split_terms
from dayleaf_server.yesterday.language import is_english

MIN_HEADLINE_WORD_COUNT = 4
MAX_HEADLINE_LENGTH = 140
MAX_DESCRIPTION_DISTRESS_TERMS = 1
# The start of a description, which states the news; the rest may mention anything.
LEAD_LENGTH = 160
NUMBER = (
    r"(\d+|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|\w+[nrfxh]ty)"
)

HEADLINE_PATTERNS = {
    # Control characters, mis-decoded text, and markup that was escaped twice.
    "unreadable": re.compile(r"[\x00-\x1f\x7f-\x9f\ufffd]|â€|Ã[\xa0-\xbf]|&#?\w+;|</?[a-z].*>"),
    "advertising": re.compile(
        r"[$£€]\s?\d|\d% off|^(the )?(\d+ )?(best(?! friend)|top)\b|^(ad|get|try|order)\b", re.I
    ),
    "live blog": re.compile(r"^live\b|[-–—:|(]\s*live\b|\blive\s*(:|[!)]?$)", re.I),
    "sports result": re.compile(r"\b\d{1,3}[-–]\d{1,3}\b(?![-–])"),
    # "Ada Example, who mapped the seabed, 1931-2026"
    "death": re.compile(r"\b19\d\d\s?[-–]\s?20\d\d\)?$|^remembering\b", re.I),
    # News reports give the age of a person who has come to harm: "Hiker, 34, …".
    "personal misfortune": re.compile(r"[a-z], (aged )?\d{1,2},"),
    # A partial count implies the fate of the rest: "eleven of the thirty".
    "partial count": re.compile(rf"\b{NUMBER} (out )?of (the |its |their )?{NUMBER}\b", re.I),
    # What did not happen: "unaccounted for", "unanswered".
    "negated participle": re.compile(
        r"\bun(?!cover|der|earth|expect|furl|i|lock|precedent|ravel|seal|tangl|veil)\w+ed\b", re.I
    ),
    # "After" introduces an incident, unless a period follows: "after forty years".
    "aftermath": re.compile(
        r"\bafter\b(?!( \S+){0,3}[ -](day|week|month|year|decade|centur|generation|winter))", re.I
    ),
}


@dataclass(frozen=True)
class ExclusionTerms:
    harmless_phrases: TermMatcher
    calm_terms: TermMatcher
    affirmative_terms: TermMatcher
    narrative_terms: TermMatcher
    url_sections: TermMatcher
    anywhere: dict[str, TermMatcher]
    headline: dict[str, TermMatcher]


@cache
def load_exclusion_terms() -> ExclusionTerms:
    path = files("dayleaf_server") / "data" / "yesterday" / "exclusions.toml"
    data = tomllib.loads(path.read_text(encoding="utf-8"))

    def compile_table(table: dict[str, str]) -> dict[str, TermMatcher]:
        return {reason: TermMatcher(split_terms(terms)) for reason, terms in table.items()}

    return ExclusionTerms(
        harmless_phrases=TermMatcher(split_terms(data["harmless_phrases"])),
        calm_terms=TermMatcher(split_terms(f"{data['calm_terms']},{data['affirmative_terms']}")),
        affirmative_terms=TermMatcher(split_terms(data["affirmative_terms"])),
        narrative_terms=TermMatcher(split_terms(data["narrative_terms"])),
        url_sections=TermMatcher(split_terms(data["url_sections"])),
        anywhere=compile_table(data["anywhere"]),
        headline=compile_table(data["headline"]),
    )


def find_exclusion_reason(story: Story) -> str | None:
    """Return why `story` must not be shown, or None if nothing excludes it."""
    if len(story.headline.split()) < MIN_HEADLINE_WORD_COUNT:
        return "headline too short"
    if len(story.headline) > MAX_HEADLINE_LENGTH:
        return "headline too long"
    if not is_english(story):
        return "not English"
    for reason, pattern in HEADLINE_PATTERNS.items():
        if pattern.search(story.headline):
            return reason
    return _find_excluded_term(story)


def is_evidently_calm(story: Story, is_topic_calm: bool) -> bool:
    """Return whether the headline says that the news is good, or the description vouches for it.

    A headline can imply bad news in any words, but its description usually names it.
    """
    terms = load_exclusion_terms()
    if terms.affirmative_terms.find_terms(story.headline):
        return True
    headline = terms.harmless_phrases.remove_terms(story.headline)
    lead = terms.harmless_phrases.remove_terms(story.description[:LEAD_LENGTH])
    if terms.narrative_terms.find_terms(headline) or any(
        terms.headline[reason].find_terms(lead) for reason in ("distress", "indirect bad news")
    ):
        return False
    return is_topic_calm or bool(terms.calm_terms.find_terms(story.description))


def _find_excluded_term(story: Story) -> str | None:
    terms = load_exclusion_terms()
    full_text = " ".join([story.headline, story.description, *story.categories])
    for text, matchers in ((full_text, terms.anywhere), (story.headline, terms.headline)):
        remaining_text = terms.harmless_phrases.remove_terms(text)
        for reason, matcher in matchers.items():
            if matches := matcher.find_terms(remaining_text):
                return f"{reason} ({matches[0]})"
    distress_terms = set(terms.headline["distress"].find_terms(story.description))
    if len(distress_terms) > MAX_DESCRIPTION_DISTRESS_TERMS:
        return f"distress ({', '.join(sorted(distress_terms))})"
    url_directory = urlsplit(story.url).path.rstrip("/").rpartition("/")[0]
    if matches := terms.url_sections.find_terms(url_directory):
        return f"site section ({matches[0]})"
    return None
