"""Runs a route's database work off the event loop, with a deadline."""

import logging
from collections.abc import Callable
from typing import TypeVar

import anyio
from fastapi import HTTPException
from sqlalchemy import Engine, exc
from sqlmodel import Session

QUERY_TIMEOUT_SECONDS = 3.0

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


async def run_query(engine: Engine, query: Callable[[Session], Result]) -> Result:
    """Return `query(session)`. Raise a 503 error if the database fails or is too slow."""

    def run_in_session() -> Result:
        with Session(engine) as session:
            return query(session)

    try:
        with anyio.fail_after(QUERY_TIMEOUT_SECONDS):
            return await anyio.to_thread.run_sync(run_in_session, abandon_on_cancel=True)
    except (exc.DBAPIError, exc.TimeoutError, TimeoutError) as error:
        logger.error("Database query failed: %r", error)
        raise HTTPException(
            503, "The database is unavailable.", headers={"Retry-After": "5"}
        ) from error
