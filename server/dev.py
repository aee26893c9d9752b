"""Development entry point: `flask --app dev run`."""

import os

from flask import Flask
from flask_cors import CORS

import yearmark

# Flask-SQLAlchemy resolves a relative SQLite path against the instance directory.
DEFAULT_DATABASE_URL = "sqlite:///yearmark.sqlite3"


def create_app() -> Flask:
    app = yearmark.create_app(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    # The browser preview is served from another origin. Native apps do not use CORS.
    CORS(app)
    return app
