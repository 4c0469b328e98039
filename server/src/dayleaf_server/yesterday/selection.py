"""Chooses a day's stories and pairs each with a question."""

from collections import Counter
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date, timedelta

from dayleaf_server.models import Story
from dayleaf_server.text import hash_text, measure_similarity
from dayleaf_server.yesterday.exclusions import find_exclusion_reason, is_evidently_calm
from dayleaf_server.yesterday.topics import Topic, match_topic

STORY_COUNT = 7
DUPLICATE_SIMILARITY = 0.5
QUESTION_INTERVAL = timedelta(days=14)


@dataclass(frozen=True)
class Candidate:
    story: Story
    topic: Topic
    score: int


def qualify_story(story: Story) -> Candidate | None:
    """Return `story` with its topic, or None if it is excluded, has no topic or may not be calm."""
    if find_exclusion_reason(story):
        return None
    match = match_topic(story)
    if match is None or not is_evidently_calm(story, match.topic.always_calm):
        return None
    return Candidate(story, match.topic, match.score)


def select_stories(stories: Iterable[Story], recent_headlines: Iterable[str]) -> list[Candidate]:
    """Return up to STORY_COUNT distinct stories, varying topic first and publisher second."""
    remaining = [candidate for story in stories if (candidate := qualify_story(story))]
    for headline in recent_headlines:
        remaining = _remove_duplicates(remaining, headline)
    selected: list[Candidate] = []
    while remaining and len(selected) < STORY_COUNT:
        selected.append(_choose_next_story(remaining, selected))
        remaining = _remove_duplicates(remaining, selected[-1].story.headline)
    return selected


def choose_question(
    candidate: Candidate, prompt_date: date, last_use_dates: Mapping[str, date]
) -> str:
    """Return the question of the candidate's topic that follows best from its headline.

    A cued question is best, then one that shares a word with the headline, unless it was
    used within QUESTION_INTERVAL. Otherwise it is the topic's least recently used question.
    """
    topic, headline = candidate.topic, candidate.story.headline

    def get_date_distance(question: str) -> timedelta:
        # Absolute, because a late feed can publish a date after its successors.
        return abs(prompt_date - last_use_dates.get(question, date.min))

    def choose_least_recent(questions: list[str]) -> str:
        return max(
            questions, key=lambda text: (get_date_distance(text), hash_text(headline + text))
        )

    cued_questions = [
        text for text, cues in topic.cued_questions.items() if cues.find_terms(headline)
    ]
    related_questions = [text for text in topic.questions if measure_similarity(text, headline) > 0]
    for questions in filter(None, (cued_questions, related_questions)):
        question = choose_least_recent(questions)
        if get_date_distance(question) > QUESTION_INTERVAL:
            return question
    return choose_least_recent(topic.questions)


def _choose_next_story(remaining: list[Candidate], selected: list[Candidate]) -> Candidate:
    topic_counts = Counter(candidate.topic for candidate in selected)
    publisher_counts = Counter(candidate.story.publisher for candidate in selected)
    return min(
        remaining,
        key=lambda candidate: (
            topic_counts[candidate.topic],
            publisher_counts[candidate.story.publisher],
            -candidate.score,
            hash_text(candidate.story.url),
        ),
    )


def _remove_duplicates(candidates: list[Candidate], headline: str) -> list[Candidate]:
    return [
        candidate
        for candidate in candidates
        if measure_similarity(candidate.story.headline, headline) < DUPLICATE_SIMILARITY
    ]
