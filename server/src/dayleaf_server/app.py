"""The ASGI application and its HTTP server."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import uvicorn
from cachetools import LRUCache
from fastapi import FastAPI, Request, Response
from fastapi.exception_handlers import http_exception_handler
from sqlalchemy import Engine
from starlette.exceptions import HTTPException

from dayleaf_server.api import health, prompts
from dayleaf_server.api.caching import NO_STORE_HEADERS
from dayleaf_server.config import Settings
from dayleaf_server.database import create_database_engine
from dayleaf_server.guided.bank import load_guided_bank

MAX_CACHED_RESPONSES = 1024


def create_app(engine: Engine | None = None) -> FastAPI:
    """Build the application. Without `engine`, it reads DATABASE_URL when it starts."""

    @asynccontextmanager
    async def manage_state(app: FastAPI) -> AsyncIterator[None]:
        app.state.engine = engine or create_database_engine(Settings().database_url)
        app.state.guided_bank = load_guided_bank()
        app.state.response_cache = LRUCache(MAX_CACHED_RESPONSES)
        yield
        app.state.engine.dispose()

    app = FastAPI(
        title="Dayleaf prompts",
        version=version("dayleaf-server"),
        lifespan=manage_state,
        exception_handlers={HTTPException: handle_http_exception},
        redirect_slashes=False,
        docs_url=None,
        redoc_url=None,
        # OpenTelemetry spans would record client addresses and user agents.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.include_router(prompts.router)
    app.include_router(health.router)
    return app


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    """Forbid caching of errors: CDNs cache a 404 by default, and tomorrow's date begins."""
    response = await http_exception_handler(request, error)
    response.headers.update(NO_STORE_HEADERS)
    return response


def run_server(app: FastAPI, host: str, port: int) -> None:
    """Serve `app` until SIGINT or SIGTERM, without logging anything about clients."""
    uvicorn.run(
        app,
        host=host,
        port=port,
        # Uvicorn writes client addresses to its access log and its WebSocket log lines.
        access_log=False,
        ws="none",
        proxy_headers=False,
        server_header=False,
        timeout_graceful_shutdown=5,
    )
