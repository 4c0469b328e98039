import httpx2
import pytest
from typer.testing import CliRunner

from dayleaf_server.cli import cli
from tests.support.processes import SERVER_DIRECTORY, start_server
from tests.support.stories import HEADLINES, build_rss


@pytest.fixture
def run_ingest(database_url, tmp_path):
    def run_with_feeds_file(content, **environment):
        path = tmp_path / "feeds.toml"
        path.write_text(content)
        defaults = {"DATABASE_URL": database_url, "FEEDS_FILE": str(path)}
        return CliRunner().invoke(cli, ["ingest"], env=defaults | environment)

    return run_with_feeds_file


def format_feed(feed):
    return f'[[feeds]]\nurl = "{feed.url}"\npublisher = "Example"\nlicence = "CC0 1.0"\n'


def test_committed_openapi_document_is_current():
    result = CliRunner().invoke(cli, ["openapi"], env={"DATABASE_URL": None})

    assert result.stdout == (SERVER_DIRECTORY / "openapi.json").read_text()


def test_ingest_publishes_the_configured_feed(run_ingest, feed_server, client):
    result = run_ingest(format_feed(feed_server.add_feed(build_rss(HEADLINES))))

    assert result.exit_code == 0
    assert len(client.get("/prompts/yesterday/2026-03-10").json()["prompts"]) == 7


def test_ingest_fails_when_no_feed_is_readable(run_ingest, feed_server):
    result = run_ingest(format_feed(feed_server.add_feed(status=500)))

    assert (result.exit_code, result.stderr.splitlines()[-1]) == (1, "No feed could be read.")


def test_ingest_names_a_missing_feed_field(run_ingest):
    result = run_ingest('[[feeds]]\nurl = "https://example.org/"\npublisher = "Example"')

    assert result.exit_code == 1
    assert "feeds.0.licence" in result.stderr


def test_invalid_database_url_is_reported_without_its_password(run_ingest):
    result = run_ingest("", DATABASE_URL="mysql://user:secret@localhost/dayleaf")

    assert "DATABASE_URL" in result.stderr
    assert "secret" not in result.output


def test_server_logs_nothing_about_clients(database_url):
    with start_server(["dayleaf_server", "serve"], DATABASE_URL=database_url) as (process, url):
        headers = {"User-Agent": "marker", "X-Forwarded-For": "192.0.2.1"}
        for path in ("/prompts/guided/2026-01-01", "/prompts/guided/marker", "/marker"):
            httpx2.get(url + path, headers=headers)
        httpx2.get(url, headers={"Connection": "Upgrade", "Upgrade": "websocket"})
        process.terminate()
        output = process.stdout.read()

    assert "Shutting down" in output
    assert [text for text in ("127.0.0.1", "192.0.2.1", "marker") if text in output] == []
