"""Database connection and migration setup."""

from pathlib import Path
from typing import Any

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, make_url

from yearmark.models import Base

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# Below the app's 8 s request timeout, so that it receives the 503.
CONNECT_TIMEOUT_SECONDS = 3

db = SQLAlchemy(model_class=Base)


def parse_database_url(database_url: str) -> URL:
    """Parse `database_url`, selecting psycopg when a PostgreSQL URL names no driver."""
    url = make_url(database_url)
    if url.drivername in ("postgres", "postgresql"):
        return url.set(drivername="postgresql+psycopg")
    return url


def init_database(app: Flask, database_url: str) -> None:
    url = parse_database_url(database_url)
    # pool_pre_ping replaces the pooled connections that a database restart has closed.
    engine_options: dict[str, Any] = {"pool_pre_ping": True}
    if url.get_backend_name() == "postgresql":
        engine_options["connect_args"] = {"connect_timeout": CONNECT_TIMEOUT_SECONDS}

    app.config.update(SQLALCHEMY_DATABASE_URI=url, SQLALCHEMY_ENGINE_OPTIONS=engine_options)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
