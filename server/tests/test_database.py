import socket

import pytest
from sqlalchemy import NullPool, create_engine, text

from yearmark import create_app
from yearmark.database import db, parse_database_url


@pytest.fixture
def disconnected_client():
    # A bound socket that does not listen refuses connections and reserves the port.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        yield create_app(f"postgresql://yearmark@127.0.0.1:{port}/yearmark").test_client()


def test_reports_health(client):
    assert client.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/api/v1/countries/DE/holidays?year=2027"])
def test_returns_503_without_driver_text_when_the_database_is_down(disconnected_client, path):
    response = disconnected_client.get(path)

    assert response.status_code == 503
    assert response.json == {
        "code": 503,
        "message": "The database is unavailable.",
        "parameter": None,
        "value": None,
    }


def test_lists_countries_when_the_database_is_down(disconnected_client):
    assert disconnected_client.get("/api/v1/countries").status_code == 200


def test_reconnects_after_postgresql_closes_the_connection(app, client, database_url):
    url = parse_database_url(database_url)
    if url.get_backend_name() != "postgresql":
        pytest.skip("TEST_DATABASE_URL is not a PostgreSQL URL.")
    with app.app_context():
        db.engine.dispose()
        backend_pid = db.session.scalar(text("SELECT pg_backend_pid()"))
    with create_engine(url, poolclass=NullPool).connect() as connection:
        connection.execute(text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": backend_pid})

    assert client.get("/health").status_code == 200


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_selects_psycopg_for_postgresql_urls(scheme):
    url = parse_database_url(f"{scheme}://user:secret@host/yearmark?sslmode=require")

    assert url.render_as_string(hide_password=False) == (
        "postgresql+psycopg://user:secret@host/yearmark?sslmode=require"
    )


def test_migrations_match_the_models(app):
    with app.app_context():
        result = app.test_cli_runner().invoke(args="db check")

    assert result.exit_code == 0, result.output
