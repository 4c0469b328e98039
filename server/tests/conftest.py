from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings
from sqlalchemy import text
from sqlmodel import Session

from dayleaf_server.api import queries
from dayleaf_server.app import create_app
from dayleaf_server.guided.bank import load_guided_bank
from dev.database import get_database_url, open_temporary_database
from tests.support.feed_server import FeedServer

settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_engine():
    with open_temporary_database(get_database_url()) as engine:
        yield engine


@pytest.fixture
def engine(migrated_engine):
    """An engine for a migrated, empty database."""
    with migrated_engine.begin() as connection:
        connection.execute(text("DELETE FROM prompt; DELETE FROM story"))
    return migrated_engine


@pytest.fixture
def database_url(engine):
    return engine.url.render_as_string(hide_password=False)


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture
def clock(time_machine):
    """Sets the time to noon UTC on 2026-03-10, when 2026-03-11 has begun in the Pacific."""
    time_machine.move_to(datetime(2026, 3, 10, 12, tzinfo=UTC))
    return time_machine


@pytest.fixture
def client(engine, clock, monkeypatch):
    # The deadline has a test of its own; no other may depend on the machine's speed.
    monkeypatch.setattr(queries, "QUERY_TIMEOUT_SECONDS", 60)
    with TestClient(create_app(engine), follow_redirects=False) as client:
        yield client


@pytest.fixture
def bank():
    return load_guided_bank()


@pytest.fixture
def feed_server():
    with FeedServer() as server:
        yield server
