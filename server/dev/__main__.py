"""The development server: python -m dev."""

import logging
import signal
import sys
import threading
import time

import psycopg
import typer
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from dayleaf_server.app import create_app, run_server
from dayleaf_server.dates import get_latest_date
from dayleaf_server.guided.bank import load_guided_bank
from dayleaf_server.guided.schedule import publish_guided_prompts
from dev.database import (
    SETUP_INSTRUCTIONS,
    get_database_url,
    open_database,
    open_temporary_database,
)
from dev.sample_feeds import ingest_sample_feeds

LOOPBACK_ORIGIN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
INGESTION_INTERVAL_SECONDS = 600
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def run_development_server(
    host: str = "127.0.0.1", port: int = 8000, temporary_database: bool = False
) -> None:
    """Prepare the database, ingest the fictional feeds and serve the API."""
    logging.basicConfig(format="%(levelname)s: %(message)s")
    # Exit through the context managers, so that a temporary database is dropped.
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, exit_on_signal)
    database_url = get_database_url()
    open_engine = open_temporary_database if temporary_database else open_database
    try:
        with open_engine(database_url) as engine:
            serve_sample_prompts(engine, host, port)
    except (psycopg.Error, OperationalError) as error:
        sys.exit(f"Cannot use PostgreSQL at {database_url}: {error}\n\n{SETUP_INSTRUCTIONS}")


def exit_on_signal(*_: object) -> None:
    # A process manager may signal again while the database is being dropped.
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


def serve_sample_prompts(engine: Engine, host: str, port: int) -> None:
    ingest_sample_feeds(engine)
    # Otherwise the first request publishes every date so far, which can exceed its deadline.
    with Session(engine) as session:
        publish_guided_prompts(session, load_guided_bank(), get_latest_date())
    threading.Thread(target=repeat_ingestion, args=[engine], daemon=True).start()
    app = create_app(engine)
    app.add_middleware(CORSMiddleware, allow_origin_regex=LOOPBACK_ORIGIN)
    run_server(app, host, port)


def repeat_ingestion(engine: Engine) -> None:
    """Do cron's job, so that a server left running overnight has the new day's prompts."""
    while True:
        time.sleep(INGESTION_INTERVAL_SECONDS)
        try:
            ingest_sample_feeds(engine)
        except OperationalError as error:
            logging.warning("Cannot ingest the sample feeds: %s", error.orig)


if __name__ == "__main__":
    typer.run(run_development_server)
