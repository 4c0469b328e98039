"""The operator's list of feeds, a TOML file."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict, Field, HttpUrl


class Feed(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    url: HttpUrl
    publisher: str = Field(min_length=1)
    licence: str = Field(min_length=1)
    licence_url: HttpUrl | None = None


class FeedList(BaseModel):
    model_config = ConfigDict(extra="forbid")

    feeds: list[Feed] = Field(min_length=1)


def load_feeds(path: Path) -> list[Feed]:
    """Return the feeds listed in `path`. Raise OSError or ValueError if it is unusable."""
    return FeedList.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig"))).feeds
