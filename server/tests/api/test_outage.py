from contextlib import contextmanager

import pytest
from psycopg import sql
from sqlalchemy import text

from dayleaf_server.api import queries
from dev.database import connect_to_server

GUIDED_PATH = "/prompts/guided/2026-01-05"


@contextmanager
def refuse_connections(engine):
    """Close the test database's connections and refuse new ones, as a stopped server does."""
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    name = engine.url.database
    with connect_to_server(engine.url) as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [name],
        )
        try:
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), True))


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", GUIDED_PATH, "/prompts/yesterday/2026-01-05"])
def test_outage_gets_an_uncacheable_503(client, engine, path):
    with refuse_connections(engine):
        response = client.get(path)

    assert (response.status_code, response.headers["cache-control"]) == (503, "no-store")


def test_first_request_after_an_outage_succeeds(client, engine):
    client.get("/health")
    with refuse_connections(engine):
        pass

    assert client.get(GUIDED_PATH).status_code == 200


def test_cached_set_is_served_during_an_outage(client, engine):
    expected_body = client.get(GUIDED_PATH).content

    with refuse_connections(engine):
        assert client.get(GUIDED_PATH).content == expected_body


def test_query_timeout_gets_503(client, engine, monkeypatch):
    monkeypatch.setattr(queries, "QUERY_TIMEOUT_SECONDS", 0.1)

    with engine.begin() as connection:
        connection.execute(text("LOCK TABLE prompt"))

        assert client.get("/prompts/yesterday/2026-01-05").status_code == 503
