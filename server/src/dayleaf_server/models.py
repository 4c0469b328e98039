"""Database tables. Every change here needs a migration."""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ARRAY, String
from sqlmodel import Field, SQLModel


class Source(StrEnum):
    GUIDED = "guided"
    YESTERDAY = "yesterday"


class Prompt(SQLModel, table=True):
    """A published prompt. Rows copy all that they show, and are never updated or deleted."""

    source: str = Field(primary_key=True)
    prompt_date: date = Field(primary_key=True)
    slot: int = Field(primary_key=True)
    text: str
    story_summary: str | None = None
    story_url: str | None = None
    story_author: str | None = None
    story_publisher: str | None = None
    story_licence: str | None = None
    story_licence_url: str | None = None


class Story(SQLModel, table=True):
    """A feed item that qualified for Yesterday when it was ingested."""

    url: str = Field(primary_key=True)
    story_date: date = Field(index=True, description="The UTC date of published_at.")
    published_at: datetime
    headline: str
    description: str
    categories: list[str] = Field(sa_type=ARRAY(String))
    language: str | None
    author: str | None
    publisher: str
    licence: str
    licence_url: str | None
