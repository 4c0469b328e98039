from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta

import pytest
from sqlmodel import Session, select

from dayleaf_server.dates import FIRST_DATE
from dayleaf_server.guided.schedule import publish_guided_prompts
from dayleaf_server.models import Prompt, Source
from dayleaf_server.publication import load_prompts


def publish_days(session, bank, day_count):
    publish_guided_prompts(session, bank, FIRST_DATE + timedelta(day_count - 1))


def load_texts(session, prompt_date=FIRST_DATE):
    return [prompt.text for prompt in load_prompts(session, Source.GUIDED, prompt_date)]


def load_all_texts(session):
    return session.exec(select(Prompt.text).order_by(Prompt.prompt_date, Prompt.slot)).all()


def measure_shortest_repeat_days(session):
    last_dates, intervals = {}, []
    for prompt in session.exec(select(Prompt).order_by(Prompt.prompt_date)):
        intervals.append(prompt.prompt_date - last_dates.get(prompt.text, date.min))
        last_dates[prompt.text] = prompt.prompt_date
    return min(intervals).days


def test_date_has_one_prompt_of_each_theme(session, bank):
    publish_days(session, bank, 1)

    for text, theme_texts in zip(load_texts(session), bank.values(), strict=True):
        assert text in theme_texts


def test_no_prompt_repeats_within_200_days(session, bank):
    publish_days(session, bank, 700)

    assert measure_shortest_repeat_days(session) > 200


def test_adding_removing_and_reordering_causes_no_early_repeat(session, bank):
    publish_days(session, bank, 300)
    edited_bank = {
        theme: [*reversed(texts[5:]), f"A new {theme} prompt."] for theme, texts in bank.items()
    }

    publish_days(session, edited_bank, 700)

    assert measure_shortest_repeat_days(session) > 200


def test_moving_a_prompt_to_another_theme_causes_no_early_repeat(session, bank):
    publish_days(session, bank, 1)
    moved_text = load_texts(session)[0]
    bank["noticing"].remove(moved_text)
    bank["ahead"].append(moved_text)

    publish_days(session, bank, 300)

    assert measure_shortest_repeat_days(session) > 200


@pytest.mark.parametrize(
    "reword",
    [lambda text: text.replace("e", "é", 1) + "x", lambda text: " ".join(reversed(text.split()))],
    ids=["spelling", "word order"],
)
def test_reworded_prompt_keeps_its_last_use_date(session, bank, reword):
    publish_days(session, bank, 1)
    original_text = load_texts(session)[0]
    bank["noticing"].remove(original_text)
    bank["noticing"].append(reword(original_text))

    publish_days(session, bank, 201)

    assert reword(original_text) not in load_all_texts(session)


def test_published_set_survives_removal_of_its_prompts(session, bank):
    publish_days(session, bank, 1)
    expected_texts = load_texts(session)
    for text, theme_texts in zip(expected_texts, bank.values(), strict=True):
        theme_texts.remove(text)

    publish_days(session, bank, 2)

    assert load_texts(session) == expected_texts


def test_concurrent_replicas_publish_each_date_once(engine, session, bank):
    def publish_as_replica(replica_index):
        # Each replica has a different bank, as during a rolling deployment.
        replica_bank = {theme: texts[replica_index:] for theme, texts in bank.items()}
        with Session(engine) as replica_session:
            publish_days(replica_session, replica_bank, 60)
            return tuple(load_all_texts(replica_session))

    with ThreadPoolExecutor() as executor:
        schedules = set(executor.map(publish_as_replica, range(4)))

    assert schedules == {tuple(load_all_texts(session))}
    assert len(set(load_all_texts(session))) == 60 * 5
