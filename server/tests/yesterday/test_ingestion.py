from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime

import pytest
from sqlmodel import select

from dayleaf_server.models import Prompt, Source, Story
from dayleaf_server.publication import load_prompts
from tests.support.stories import HEADLINES, SIMILAR_TOPIC_HEADLINES, build_rss, ingest_document

pytestmark = pytest.mark.usefixtures("clock")

TODAY_TIMESTAMP = "2026-03-10T01:00:00Z"


def load_headlines(session, day):
    prompts = load_prompts(session, Source.YESTERDAY, date(2026, 3, day))
    return {prompt.story_summary for prompt in prompts}


def dump_tables(session):
    session.expire_all()
    return [row.model_dump() for table in (Prompt, Story) for row in session.exec(select(table))]


def test_story_date_is_the_utc_date(engine, session):
    ingest_document(engine, build_rss(HEADLINES, "Sun, 08 Mar 2026 22:00:00 -0500"))

    assert (load_headlines(session, 9), load_headlines(session, 10)) == (set(), set(HEADLINES))


def test_complete_set_is_published_before_the_story_date_ends(engine, session):
    ingest_document(engine, build_rss(HEADLINES, TODAY_TIMESTAMP))

    assert load_headlines(session, 11) == set(HEADLINES)


def test_complete_set_waits_until_its_date_has_begun(engine, session, clock):
    clock.move_to(datetime(2026, 3, 10, 9, 59, tzinfo=UTC))

    ingest_document(engine, build_rss(HEADLINES, TODAY_TIMESTAMP))

    assert load_headlines(session, 11) == set()


@pytest.mark.parametrize(
    "headlines", [HEADLINES[:6], SIMILAR_TOPIC_HEADLINES], ids=["six stories", "two topics"]
)
def test_incomplete_set_waits_until_the_story_date_ends(engine, session, clock, headlines):
    ingest_document(engine, build_rss(headlines, TODAY_TIMESTAMP))
    assert load_headlines(session, 11) == set()

    clock.move_to(datetime(2026, 3, 11, tzinfo=UTC))
    ingest_document(engine, build_rss([]))

    assert load_headlines(session, 11) == set(headlines)


def test_nothing_is_stored_without_a_qualifying_story(engine, session):
    ingest_document(engine, build_rss(["Poet dies in a fire"]))

    assert dump_tables(session) == []


@pytest.mark.parametrize("timestamp", ["2025-12-30T12:00:00Z", "9999-12-31T12:00:00Z"])
def test_story_outside_the_date_range_is_ignored(engine, session, timestamp):
    ingest_document(engine, build_rss(HEADLINES, timestamp))

    assert dump_tables(session) == []


def test_late_stories_do_not_change_a_published_set(engine, session):
    ingest_document(engine, build_rss(HEADLINES[:2]))
    ingest_document(engine, build_rss(HEADLINES))

    assert load_headlines(session, 10) == set(HEADLINES[:2])


def test_ingestion_is_idempotent(engine, session):
    ingest_document(engine, build_rss(HEADLINES))
    expected_rows = dump_tables(session)

    ingest_document(engine, build_rss(HEADLINES))

    assert dump_tables(session) == expected_rows


def test_concurrent_runs_publish_the_set_of_one_run(engine, session):
    headline_lists = [HEADLINES[:3], HEADLINES[3:5], HEADLINES[5:]]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda items: ingest_document(engine, build_rss(items)), headline_lists))

    assert load_headlines(session, 10) in [set(headlines) for headlines in headline_lists]


def test_redated_story_with_tracking_parameters_is_not_shown_again(engine, session):
    ingest_document(engine, build_rss(HEADLINES, "2026-03-01T08:00:00Z"))
    ingest_document(engine, build_rss(HEADLINES, query="?utm_source=rss"))

    assert load_headlines(session, 10) == set()


def test_another_report_of_a_recent_story_is_not_shown(engine, session):
    ingest_document(engine, build_rss(["Astronomers discover a faint comet"], "2026-03-08"))
    ingest_document(engine, build_rss(["Faint new comet discovered over Chile"]))

    assert load_headlines(session, 10) == set()


def test_stories_of_one_topic_get_different_questions(engine, session):
    ingest_document(engine, build_rss(SIMILAR_TOPIC_HEADLINES))

    assert len(set(session.exec(select(Prompt.text)))) == 7


@pytest.mark.parametrize("template", ["{} | Ada Example", "{} – in pictures", "Watch: {}"])
def test_byline_or_format_label_is_removed_from_the_headline(engine, session, template):
    ingest_document(engine, build_rss([template.format(HEADLINES[0])]))

    assert load_headlines(session, 10) == {HEADLINES[0]}
