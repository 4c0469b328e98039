"""Publishes the least recently used prompt of each theme, one date after another."""

from datetime import date
from difflib import get_close_matches

from sqlmodel import Session

from dayleaf_server.dates import FIRST_DATE, ONE_DAY
from dayleaf_server.guided.bank import GuidedBank
from dayleaf_server.models import Prompt, Source
from dayleaf_server.publication import acquire_publication_lock, load_last_use_dates
from dayleaf_server.text import hash_text, measure_similarity

# A new line this similar to a removed one, by characters or by stems, is a rewording of it.
REWORDING_CHARACTER_SIMILARITY = 0.8
REWORDING_STEM_SIMILARITY = 0.6


def publish_guided_prompts(session: Session, bank: GuidedBank, end_date: date) -> None:
    """Publish every unpublished date up to `end_date`, inclusive, and commit.

    Dates are published in order, without gaps, so the schedule does not depend on which
    date is requested first.
    """
    acquire_publication_lock(session, Source.GUIDED)
    published_dates = load_last_use_dates(session, Source.GUIDED)
    prompt_date = max(published_dates.values(), default=FIRST_DATE - ONE_DAY) + ONE_DAY
    queues = _sort_by_last_use(bank, published_dates)
    while prompt_date <= end_date:
        for slot, queue in enumerate(queues, start=1):
            text = queue.pop(0)
            queue.append(text)
            session.add(Prompt(source=Source.GUIDED, prompt_date=prompt_date, slot=slot, text=text))
        prompt_date += ONE_DAY
    session.commit()


def _sort_by_last_use(bank: GuidedBank, published_dates: dict[str, date]) -> list[list[str]]:
    """Return each theme's prompts, least recently used first."""
    removed_texts = list(set(published_dates).difference(*bank.values()))

    def get_sort_key(text: str) -> tuple[date, bytes]:
        versions = [text] if text in published_dates else _find_rewordings(text, removed_texts)
        last_use_date = max((published_dates[version] for version in versions), default=date.min)
        return last_use_date, hash_text(text)

    return [sorted(texts, key=get_sort_key) for texts in bank.values()]


def _find_rewordings(text: str, other_texts: list[str]) -> list[str]:
    return get_close_matches(text, other_texts, cutoff=REWORDING_CHARACTER_SIMILARITY) + [
        other_text
        for other_text in other_texts
        if measure_similarity(text, other_text) >= REWORDING_STEM_SIMILARITY
    ]
