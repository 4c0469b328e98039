from itertools import chain

import pytest

from dayleaf_server.yesterday.topics import load_topics, match_topic
from tests.support.stories import create_story
from tests.support.wording import find_malformed_prompts, find_near_duplicates

QUESTIONS = [text for topic in load_topics() for text in [*topic.questions, *topic.cued_questions]]


def test_bank_has_at_least_20_topics_of_15_questions():
    assert len(load_topics()) >= 20
    assert [topic.name for topic in load_topics() if len(topic.questions) < 15] == []


def test_questions_are_short_sentences():
    assert find_malformed_prompts(QUESTIONS) == []


def test_questions_have_no_near_duplicates_in_either_bank(bank):
    assert find_near_duplicates([*QUESTIONS, *chain(*bank.values())]) == []


def test_topic_with_the_most_keywords_is_chosen():
    story = create_story("Ferry crew’s choir records an album")

    assert match_topic(story).topic.name == "music"


def test_earliest_keyword_breaks_a_tie():
    assert match_topic(create_story("Otters settle beside a bakery")).topic.name == "wildlife"


def test_title_case_does_not_make_a_keyword_a_name():
    assert match_topic(create_story("Young Penguins Take to the Water")).topic.name == "birds"


def test_description_confirms_an_ambiguous_keyword():
    story = create_story("A new star is born", description="Astronomers saw it by telescope.")

    assert match_topic(story).topic.name == "space"


@pytest.mark.parametrize(
    ("headline", "description"),
    [
        ("A new star is born", ""),
        ("A new star is born", "She is over the moon at playing an astronaut."),
        ("Dolphins will play on Sunday", "The Miami Dolphins travel north."),
        ("A recipe that works", "The committee met to agree how its rules are drafted. " * 2),
        ("Critics cheer the Penguin sequel", ""),
        ("The slow dance of interest rates", ""),
        ("A sea change for accountants", ""),
        ("An unexpected result", "Astronomers used a telescope to see a comet."),
    ],
    ids=[
        "ambiguous keyword",
        "weak context",
        "name",
        "incidental",
        "name in the headline",
        "metaphor",
        "idiom",
        "context alone",
    ],
)
def test_weak_evidence_gives_no_topic(headline, description):
    assert match_topic(create_story(headline, description=description)) is None
