"""GET /health"""

from fastapi import APIRouter, Request, Response
from sqlmodel import select

from dayleaf_server.api.caching import NO_STORE_HEADERS
from dayleaf_server.api.queries import run_query
from dayleaf_server.api.schemas import ErrorResponse, Health
from dayleaf_server.models import Prompt

router = APIRouter()


@router.head("/health", include_in_schema=False)
@router.get(
    "/health",
    operation_id="getHealth",
    responses={503: {"model": ErrorResponse, "description": "The database is unavailable."}},
)
async def get_health(request: Request, response: Response) -> Health:
    """Report whether the server can read the prompt table."""
    statement = select(Prompt.slot).limit(1)
    await run_query(request.app.state.engine, lambda session: session.exec(statement).first())
    response.headers.update(NO_STORE_HEADERS)
    return Health(status="ok")
