import pytest

import dev
from yearmark import create_app

ORIGIN_HEADERS = {"Origin": "http://localhost:8081"}


def test_production_requires_database_url(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(RuntimeError, match="DATABASE_URL is not set"):
        create_app()


def test_production_sends_no_cors_header(client):
    response = client.get("/api/v1/countries", headers=ORIGIN_HEADERS)

    assert response.access_control_allow_origin is None


def test_development_defaults_to_sqlite(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    assert dev.create_app().config["SQLALCHEMY_DATABASE_URI"].drivername == "sqlite"


def test_development_allows_the_browser_preview(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)

    response = dev.create_app().test_client().get("/api/v1/countries", headers=ORIGIN_HEADERS)

    assert response.access_control_allow_origin == ORIGIN_HEADERS["Origin"]
