from datetime import UTC, date, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from dayleaf_server import app as app_module
from tests.support.stories import HEADLINES, build_rss, create_story_url, ingest_document

GUIDED_PATH = "/prompts/guided/2026-01-05"


def test_guided_has_five_slots_without_stories(client):
    prompts = client.get(GUIDED_PATH).json()["prompts"]

    assert [prompt | {"text": "…"} for prompt in prompts] == [
        {"slot": slot, "text": "…", "storySummary": None, "storyAttribution": None}
        for slot in range(1, 6)
    ]


def test_yesterday_has_seven_slots(client, engine):
    ingest_document(engine, build_rss(HEADLINES))

    prompts = client.get("/prompts/yesterday/2026-03-10").json()["prompts"]

    assert [prompt["slot"] for prompt in prompts] == [1, 2, 3, 4, 5, 6, 7]


def test_yesterday_credits_the_story(client, engine):
    ingest_document(engine, build_rss(HEADLINES[:1]))

    [prompt] = client.get("/prompts/yesterday/2026-03-10").json()["prompts"]

    assert prompt["storySummary"] == HEADLINES[0]
    assert prompt["storyAttribution"] == {
        "publisher": "Example News",
        "author": "Ada Example",
        "url": create_story_url(HEADLINES[0]),
        "licence": "CC BY 4.0",
        "licenceUrl": "https://creativecommons.org/licenses/by/4.0/",
    }


def test_date_without_stories_has_an_uncacheable_empty_list(client):
    response = client.get("/prompts/yesterday/2026-03-10")

    assert response.json() == {"prompts": []}
    assert response.headers["cache-control"] == "no-store"


def test_empty_list_is_replaced_once_the_date_is_published(client, engine):
    client.get("/prompts/yesterday/2026-03-10")
    ingest_document(engine, build_rss(HEADLINES))

    assert len(client.get("/prompts/yesterday/2026-03-10").json()["prompts"]) == 7


@pytest.mark.parametrize(
    "path",
    [
        "tomorrow/2026-01-05",
        "Guided/2026-01-05",
        "guided/2026-02-30",
        "guided/2026-1-5",
        "guided/20260105",
        "guided/1767571200",
        "guided/2026-01-05T00:00:00",
        "guided/2026-01-05%0A",
        "guided/0000-01-01",
        "guided/today",
    ],
)
def test_unknown_source_or_malformed_date_gets_422(client, path):
    assert client.get(f"/prompts/{path}").status_code == 422


@pytest.mark.parametrize("source", ["guided", "yesterday"])
@pytest.mark.parametrize("prompt_date", ["0001-01-01", "2025-12-31", "2026-03-12", "9999-12-31"])
def test_date_out_of_range_gets_an_uncacheable_404(client, source, prompt_date):
    response = client.get(f"/prompts/{source}/{prompt_date}")

    assert (response.status_code, response.headers["cache-control"]) == (404, "no-store")


@pytest.mark.parametrize(("hour", "minute", "expected_status"), [(9, 59, 404), (10, 0, 200)])
def test_date_begins_at_utc_plus_14(client, clock, hour, minute, expected_status):
    clock.move_to(datetime(2026, 3, 10, hour, minute, tzinfo=UTC))

    assert client.get("/prompts/guided/2026-03-11").status_code == expected_status


@pytest.mark.parametrize("path", [GUIDED_PATH, "/health"])
def test_head_has_the_headers_of_get(client, path):
    assert client.head(path).headers == client.get(path).headers


def test_trailing_slash_is_not_redirected(client):
    assert client.get(f"{GUIDED_PATH}/").status_code == 404


def test_published_set_has_only_cache_and_content_headers(client):
    headers = client.get(GUIDED_PATH).headers

    assert set(headers) == {"cache-control", "etag", "content-length", "content-type"}
    assert headers["cache-control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("template", ["{}", "W/{}", '"other", {}', "*"])
def test_matching_etag_gets_304(client, template):
    etag = client.get(GUIDED_PATH).headers["etag"]

    response = client.get(GUIDED_PATH, headers={"If-None-Match": template.format(etag)})

    assert (response.status_code, response.content, response.headers["etag"]) == (304, b"", etag)


def test_etag_of_another_date_gets_the_body(client):
    etag = client.get("/prompts/guided/2026-01-04").headers["etag"]

    assert client.get(GUIDED_PATH, headers={"If-None-Match": etag}).status_code == 200


def test_replicas_send_the_same_etag(client, engine):
    with TestClient(app_module.create_app(engine)) as replica:
        assert replica.get(GUIDED_PATH).headers["etag"] == client.get(GUIDED_PATH).headers["etag"]


def test_response_cache_is_bounded(engine, clock, monkeypatch):
    monkeypatch.setattr(app_module, "MAX_CACHED_RESPONSES", 3)

    with TestClient(app_module.create_app(engine)) as client:
        for day_index in range(10):
            client.get(f"/prompts/guided/{date(2026, 1, 1) + timedelta(day_index)}")

        assert len(client.app.state.response_cache) == 3
