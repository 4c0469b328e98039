"""Publishes the Yesterday sets that are due. The set for date D uses stories of D-1 in UTC."""

import logging
from datetime import date, timedelta

from sqlmodel import Session, col, select

from dayleaf_server.dates import FIRST_DATE, ONE_DAY, get_latest_date
from dayleaf_server.models import Prompt, Source, Story
from dayleaf_server.publication import acquire_publication_lock, load_last_use_dates
from dayleaf_server.yesterday.selection import (
    STORY_COUNT,
    Candidate,
    choose_question,
    select_stories,
)

MIN_TOPIC_COUNT = 5
DUPLICATE_INTERVAL = timedelta(days=3)

logger = logging.getLogger(__name__)


def publish_yesterday_prompts(session: Session, download_date: date) -> None:
    """Publish each unpublished date that is due, and commit.

    `download_date` is the UTC date on which the feeds were requested: earlier dates have ended.
    """
    acquire_publication_lock(session, Source.YESTERDAY)
    last_use_dates = load_last_use_dates(session, Source.YESTERDAY)
    published_dates = []
    for prompt_date in _find_unpublished_dates(session):
        story_date = prompt_date - ONE_DAY
        stories = session.exec(select(Story).where(Story.story_date == story_date)).all()
        candidates = select_stories(stories, _load_nearby_headlines(session, prompt_date))
        has_story_date_ended = story_date < download_date
        if not (_is_complete(candidates) or (candidates and has_story_date_ended)):
            continue
        for slot, candidate in enumerate(candidates, start=1):
            question = choose_question(candidate, prompt_date, last_use_dates)
            last_use_dates[question] = prompt_date
            session.add(_build_prompt(prompt_date, slot, question, candidate.story))
        published_dates.append((prompt_date, len(candidates)))
    session.commit()
    for prompt_date, prompt_count in published_dates:
        logger.info("Published %d Yesterday prompts for %s", prompt_count, prompt_date)


def _is_complete(candidates: list[Candidate]) -> bool:
    topic_count = len({candidate.topic for candidate in candidates})
    return len(candidates) == STORY_COUNT and topic_count >= MIN_TOPIC_COUNT


def _find_unpublished_dates(session: Session) -> list[date]:
    """Return the dates that have begun and have stories but no prompts, in order."""
    story_dates = session.exec(select(col(Story.story_date)).distinct())
    published_dates = session.exec(
        select(col(Prompt.prompt_date)).where(Prompt.source == Source.YESTERDAY).distinct()
    )
    prompt_dates = {story_date + ONE_DAY for story_date in story_dates} - set(published_dates)
    return sorted(day for day in prompt_dates if FIRST_DATE <= day <= get_latest_date())


def _load_nearby_headlines(session: Session, prompt_date: date) -> list[str]:
    headlines = session.exec(
        select(Prompt.story_summary).where(
            Prompt.source == Source.YESTERDAY,
            col(Prompt.prompt_date).between(
                prompt_date - DUPLICATE_INTERVAL, prompt_date + DUPLICATE_INTERVAL
            ),
        )
    )
    return [headline for headline in headlines if headline]


def _build_prompt(prompt_date: date, slot: int, question: str, story: Story) -> Prompt:
    return Prompt(
        source=Source.YESTERDAY,
        prompt_date=prompt_date,
        slot=slot,
        text=question,
        story_summary=story.headline,
        story_url=story.url,
        story_author=story.author,
        story_publisher=story.publisher,
        story_licence=story.licence,
        story_licence_url=story.licence_url,
    )
