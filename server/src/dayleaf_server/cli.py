"""The command line: python -m dayleaf_server."""

import json
import logging
from typing import NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from dayleaf_server.app import create_app, run_server
from dayleaf_server.config import Settings
from dayleaf_server.database import create_database_engine
from dayleaf_server.feeds.config import load_feeds
from dayleaf_server.yesterday.ingestion import ingest_feeds

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.callback()
def configure_logging() -> None:
    """The Dayleaf prompt server."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("dayleaf_server").setLevel(logging.INFO)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API."""
    engine = create_database_engine(load_settings().database_url)
    run_server(create_app(engine), host, port)


@cli.command("ingest")
def run_ingestion() -> None:
    """Read the feeds in FEEDS_FILE and publish the Yesterday prompts that are due."""
    settings = load_settings()
    try:
        feeds = load_feeds(settings.feeds_file)
    except (OSError, ValueError) as error:
        exit_with_error(f"Cannot read FEEDS_FILE ({settings.feeds_file}): {error}")
    try:
        read_feed_count = ingest_feeds(create_database_engine(settings.database_url), feeds)
    except DBAPIError as error:
        exit_with_error(f"Database error; check DATABASE_URL and the migrations: {error.orig}")
    if read_feed_count == 0:
        exit_with_error("No feed could be read.")


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_app().openapi(), indent=2))


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError:
        exit_with_error("Set DATABASE_URL to a URL of the form postgresql://user@host/database.")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
