from datetime import date, timedelta

from dayleaf_server.yesterday.selection import choose_question, qualify_story, select_stories
from tests.support.stories import HEADLINES, SIMILAR_TOPIC_HEADLINES, create_story

PROMPT_DATE = date(2026, 3, 10)


def select_headlines(headlines):
    candidates = select_stories(map(create_story, headlines), [])
    return [candidate.story.headline for candidate in candidates]


def test_every_topic_is_used_before_one_repeats():
    candidates = select_stories(map(create_story, SIMILAR_TOPIC_HEADLINES + HEADLINES), [])

    assert len({candidate.topic for candidate in candidates}) == len(candidates) == 7


def test_publishers_vary():
    stories = [create_story(headline) for headline in SIMILAR_TOPIC_HEADLINES + HEADLINES]
    stories.append(create_story("Frogs find a home in Oslo", publisher="Small Paper"))

    assert "Small Paper" in {candidate.story.publisher for candidate in select_stories(stories, [])}


def test_two_reports_of_one_story_are_merged():
    headlines = ["Astronomers discover a faint comet", "Faint new comet discovered over Chile"]

    assert len(select_headlines(headlines)) == 1


def test_selection_is_independent_of_input_order():
    headlines = SIMILAR_TOPIC_HEADLINES + HEADLINES

    assert select_headlines(headlines) == select_headlines(reversed(headlines))


def test_cued_question_is_preferred():
    candidate = qualify_story(create_story("Full moon rises over the bay"))

    assert choose_question(candidate, PROMPT_DATE, {}).startswith("Think of a time the moon")


def test_question_that_shares_a_word_with_the_headline_is_preferred():
    candidate = qualify_story(create_story("Potters find a new material"))

    assert "material" in choose_question(candidate, PROMPT_DATE, {})


def test_daily_story_on_one_topic_repeats_no_question_for_15_days():
    candidate = qualify_story(create_story("Full moon rises over the bay"))
    last_use_dates = {}

    for day_index in range(15):
        prompt_date = PROMPT_DATE + timedelta(day_index)
        last_use_dates[choose_question(candidate, prompt_date, last_use_dates)] = prompt_date

    assert len(last_use_dates) == 15
