import signal
from datetime import timedelta

import httpx2
import pytest
from sqlmodel import select

from dayleaf_server.dates import get_latest_date
from dayleaf_server.models import Prompt
from dev.database import connect_to_server, get_database_url
from dev.sample_feeds import ingest_sample_feeds
from tests.support.processes import start_module, start_server


def list_temporary_databases(application_name):
    query = "SELECT DISTINCT datname FROM pg_stat_activity WHERE application_name = %s"
    with connect_to_server(get_database_url()) as connection:
        rows = connection.execute(query, [application_name]).fetchall()
    return [name for [name] in rows if name.startswith("dayleaf_temporary_")]


def test_sample_feeds_fill_the_last_30_days(engine, client):
    ingest_sample_feeds(engine)

    for age_days in range(32):
        response = client.get(f"/prompts/yesterday/{get_latest_date() - timedelta(age_days)}")
        assert len(response.json()["prompts"]) == 7


def test_sample_stories_do_not_repeat_within_30_days(engine, session):
    ingest_sample_feeds(engine)

    statement = select(Prompt.story_summary).order_by(Prompt.prompt_date.desc()).limit(30 * 7)

    assert len(set(session.exec(statement))) == 30 * 7


def test_only_loopback_origins_are_allowed(database_url):
    with start_server(["dev"], DATABASE_URL=database_url) as (_, url):
        allowed_origins = [
            httpx2.get(f"{url}/health", headers={"Origin": origin}).headers.get(
                "access-control-allow-origin"
            )
            for origin in ("http://localhost:5173", "http://localhost.example.org")
        ]

    assert allowed_origins == ["http://localhost:5173", None]


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_temporary_database_is_dropped_on_a_signal(signal_number, engine):
    application_name = f"test_{engine.url.database}"
    with start_server(["dev", "--temporary-database"], PGAPPNAME=application_name) as (process, _):
        [name] = list_temporary_databases(application_name)
        process.send_signal(signal_number)
        process.wait()

    with connect_to_server(get_database_url()) as connection:
        assert (
            connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0
        )


def test_unreachable_database_gives_instructions(tmp_path):
    process = start_module(["dev"], DATABASE_URL=f"postgresql:///dayleaf?host={tmp_path}")
    output, _ = process.communicate()

    assert process.returncode == 1
    assert "Start PostgreSQL 15 or later" in output
