"""Queries on published prompts, shared by both sources."""

import zlib
from collections.abc import Sequence
from datetime import date

from sqlmodel import Session, col, func, select

from dayleaf_server.models import Prompt, Source


def load_prompts(session: Session, source: Source, prompt_date: date) -> Sequence[Prompt]:
    """Return the published set in slot order, or an empty sequence if there is none."""
    return session.exec(
        select(Prompt)
        .where(Prompt.source == source, Prompt.prompt_date == prompt_date)
        .order_by(col(Prompt.slot))
    ).all()


def load_last_use_dates(session: Session, source: Source) -> dict[str, date]:
    """Map the text of each published prompt of `source` to the latest date that shows it."""
    rows = session.exec(
        select(Prompt.text, func.max(Prompt.prompt_date))
        .where(Prompt.source == source)
        .group_by(Prompt.text)
    )
    return dict(rows.all())


def acquire_publication_lock(session: Session, source: Source) -> None:
    """Exclude other publishers of `source`, in any process, until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(zlib.crc32(source.encode()))))
