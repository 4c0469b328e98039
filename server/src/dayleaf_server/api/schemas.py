"""Response models. The app's API types are generated from these."""

from typing import Literal, Self

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from dayleaf_server import models


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class StoryAttribution(ResponseModel):
    """The credit that the story's licence requires."""

    publisher: str
    author: str | None
    url: str
    licence: str
    licence_url: str | None


class Prompt(ResponseModel):
    slot: int = Field(ge=1, le=7)
    text: str
    story_summary: str | None = Field(description="One line of plain text; null for Guided.")
    story_attribution: StoryAttribution | None = Field(description="Null for Guided.")

    @classmethod
    def from_row(cls, row: models.Prompt) -> Self:
        attribution = None
        if row.story_url and row.story_publisher and row.story_licence:
            attribution = StoryAttribution(
                publisher=row.story_publisher,
                author=row.story_author,
                url=row.story_url,
                licence=row.story_licence,
                licence_url=row.story_licence_url,
            )
        return cls(
            slot=row.slot,
            text=row.text,
            story_summary=row.story_summary,
            story_attribution=attribution,
        )


class PromptList(ResponseModel):
    prompts: list[Prompt]


class Health(ResponseModel):
    status: Literal["ok"]


class ErrorResponse(ResponseModel):
    detail: str
