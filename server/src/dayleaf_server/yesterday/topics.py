"""The question bank, one TOML file per topic, and the matching of stories to topics."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from importlib.resources.abc import Traversable

from dayleaf_server.models import Story
from dayleaf_server.text import TermMatcher, find_headline_names, find_names, split_terms

KEYWORD_SCORE = 4
AMBIGUOUS_KEYWORD_SCORE = 2
MAX_CONTEXT_SCORE = 2
# Without a keyword in the headline: its ambiguous keywords plus the keywords of its context.
MIN_WEAK_KEYWORD_COUNT = 3
MIN_FULL_DESCRIPTION_WORD_COUNT = 20
# Before "of", these keywords stand for a quantity or a pattern: "the dance of the molecules".
METAPHOR = re.compile(
    r"\b(ballet|carnival|choreography|constellation|dance|forest|galaxy|harvest|language|library"
    r"|marathon|music|ocean|parade|poetry|rainbow|river|sea|soup|symphony|theatre|tide) of\b"
)


@dataclass(frozen=True, eq=False)
class Topic:
    name: str
    keywords: TermMatcher
    ambiguous_keywords: TermMatcher
    # Phrases in which a keyword has another meaning, such as "sea change".
    idioms: TermMatcher
    # Whether a description needs no calm term, because the topic rarely carries bad news.
    always_calm: bool
    # Whether a keyword inside a name, such as a team called the Dolphins, does not count.
    ignore_names: bool
    questions: list[str]
    # Questions that suit only the headlines that contain one of their cue terms.
    cued_questions: dict[str, TermMatcher]


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    score: int


@cache
def load_topics() -> list[Topic]:
    directory = files("dayleaf_server") / "data" / "yesterday" / "topics"
    paths = [path for path in directory.iterdir() if path.name.endswith(".toml")]
    return [_load_topic(path) for path in sorted(paths, key=lambda path: path.name)]


def _load_topic(path: Traversable) -> Topic:
    data = tomllib.loads(path.read_text(encoding="utf-8"))
    return Topic(
        name=path.name.removesuffix(".toml"),
        keywords=TermMatcher(split_terms(data["keywords"])),
        ambiguous_keywords=TermMatcher(split_terms(data["ambiguous_keywords"])),
        idioms=TermMatcher(split_terms(data.get("idioms", ""))),
        always_calm=data.get("always_calm", False),
        ignore_names=data.get("ignore_names", False),
        questions=data["questions"],
        cued_questions={
            question: TermMatcher(split_terms(cues))
            for cues, question in data.get("cued_questions", {}).items()
        },
    )


def match_topic(story: Story) -> TopicMatch | None:
    """Return the topic that fits `story` best, or None if no topic clearly fits."""
    matches = [TopicMatch(topic, _score_topic(topic, story)) for topic in load_topics()]
    return min(
        (match for match in matches if match.score > 0),
        # A headline's subject usually comes first, so position breaks a tie.
        key=lambda match: (-match.score, match.topic.keywords.find_first_index(story.headline)),
        default=None,
    )


def _score_topic(topic: Topic, story: Story) -> int:
    """Score the headline, which is all that the reader sees. Return 0 if the topic does not fit."""
    headline = METAPHOR.sub("", topic.idioms.remove_terms(story.headline))
    if topic.ignore_names:
        names = find_names(story.description) | find_headline_names(story.headline)
        headline = TermMatcher(names).remove_terms(headline)
    keywords = set(topic.keywords.find_terms(headline))
    ambiguous_keywords = set(
        topic.ambiguous_keywords.find_terms(topic.keywords.remove_terms(headline))
    )
    if not keywords and not ambiguous_keywords:
        return 0
    context = topic.idioms.remove_terms(" ".join([story.description, *story.categories]))
    context_keywords = set(topic.keywords.find_terms(context))
    if not keywords and len(ambiguous_keywords) + len(context_keywords) < MIN_WEAK_KEYWORD_COUNT:
        return 0
    # A keyword is incidental if a full description mentions nothing of its topic.
    if len(story.description.split()) >= MIN_FULL_DESCRIPTION_WORD_COUNT and not (
        context_keywords or topic.ambiguous_keywords.find_terms(context)
    ):
        return 0
    return (
        KEYWORD_SCORE * len(keywords)
        + AMBIGUOUS_KEYWORD_SCORE * len(ambiguous_keywords)
        + min(len(context_keywords), MAX_CONTEXT_SCORE)
    )
