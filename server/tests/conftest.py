import os

import flask_migrate
import pytest
from sqlalchemy import delete

from yearmark import create_app
from yearmark.database import db
from yearmark.models import Correction


@pytest.fixture(scope="session")
def database_url(tmp_path_factory):
    sqlite_path = tmp_path_factory.mktemp("database") / "test.sqlite3"
    return os.environ.get("TEST_DATABASE_URL") or f"sqlite:///{sqlite_path}"


@pytest.fixture(scope="session")
def migrated_app(database_url):
    app = create_app(database_url)
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(migrated_app):
    yield migrated_app
    with migrated_app.app_context():
        db.session.execute(delete(Correction))
        db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def get_holidays(client):
    def get(country_code, year=2027, **query):
        response = client.get(
            f"/api/v1/countries/{country_code}/holidays", query_string={"year": year, **query}
        )
        assert response.status_code == 200
        return response.json["holidays"]

    return get


@pytest.fixture
def get_names(get_holidays):
    """Return a function that lists the names of the holidays on an ISO date."""

    def get(country_code, date, **query):
        holidays = get_holidays(country_code, date[:4], **query)
        return [holiday["name"] for holiday in holidays if holiday["date"] == date]

    return get


@pytest.fixture
def get_keys(get_holidays):
    """Return a function that lists the keys of the holidays on an ISO date."""

    def get(country_code, date, **query):
        holidays = get_holidays(country_code, date[:4], **query)
        return [holiday["holiday_key"] for holiday in holidays if holiday["date"] == date]

    return get


@pytest.fixture
def run_corrections(app):
    return lambda arguments: app.test_cli_runner().invoke(args=f"corrections {arguments}")
