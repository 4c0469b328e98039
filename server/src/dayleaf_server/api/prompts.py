"""GET /prompts/{source}/{date}"""

import re
from datetime import date
from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Request, Response
from fastapi.responses import JSONResponse
from pydantic import BeforeValidator
from sqlmodel import Session

from dayleaf_server.api.caching import NO_STORE_HEADERS, CachedResponse
from dayleaf_server.api.queries import run_query
from dayleaf_server.api.schemas import ErrorResponse, Prompt, PromptList
from dayleaf_server.dates import FIRST_DATE, get_latest_date
from dayleaf_server.guided.bank import GuidedBank
from dayleaf_server.guided.schedule import publish_guided_prompts
from dayleaf_server.models import Source
from dayleaf_server.publication import load_prompts

DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")

router = APIRouter()


def validate_date_format(value: str) -> str:
    """Reject the Unix timestamps and date-times that Pydantic also accepts as dates."""
    if not DATE_PATTERN.fullmatch(value):
        raise ValueError("date must have the format yyyy-mm-dd")
    return value


@router.head("/prompts/{source}/{date}", include_in_schema=False)
@router.get(
    "/prompts/{source}/{date}",
    operation_id="getPrompts",
    response_model=PromptList,
    responses={
        304: {"description": "The set matches the If-None-Match header."},
        404: {
            "model": ErrorResponse,
            "description": f"The date is before {FIRST_DATE} or has not begun anywhere.",
        },
        503: {"model": ErrorResponse, "description": "The database is unavailable."},
    },
)
async def get_prompts(
    request: Request,
    source: Source,
    prompt_date: Annotated[date, Path(alias="date"), BeforeValidator(validate_date_format)],
) -> Response:
    """Return the prompts for a date. A non-empty list never changes; an empty one may."""
    state = request.app.state
    cached_response: CachedResponse | None = state.response_cache.get((source, prompt_date))
    if cached_response is None:
        if not FIRST_DATE <= prompt_date <= get_latest_date():
            raise HTTPException(404, f"date must be from {FIRST_DATE} to {get_latest_date()}.")
        prompt_list = await run_query(
            state.engine,
            lambda session: load_prompt_list(session, state.guided_bank, source, prompt_date),
        )
        if not prompt_list.prompts:
            return JSONResponse(prompt_list.model_dump(), headers=NO_STORE_HEADERS)
        cached_response = CachedResponse.from_prompt_list(prompt_list)
        state.response_cache[source, prompt_date] = cached_response
    return cached_response.build_response(request.headers.get("if-none-match", ""))


def load_prompt_list(
    session: Session, bank: GuidedBank, source: Source, prompt_date: date
) -> PromptList:
    """Load a set. A Guided set needs no feed, so its first request publishes it."""
    rows = load_prompts(session, source, prompt_date)
    if not rows and source is Source.GUIDED:
        publish_guided_prompts(session, bank, prompt_date)
        rows = load_prompts(session, source, prompt_date)
    return PromptList(prompts=[Prompt.from_row(row) for row in rows])
