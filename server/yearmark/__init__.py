"""Public holiday API for the Yearmark app."""

import os

from flask import Flask

from yearmark.api import register_api
from yearmark.cli import corrections_cli
from yearmark.database import init_database


def create_app(database_url: str | None = None) -> Flask:
    """Create the application. `database_url` defaults to the DATABASE_URL variable."""
    database_url = database_url or os.environ.get("DATABASE_URL")
    if not database_url:
        raise RuntimeError(
            "DATABASE_URL is not set; expected a URL such as postgresql://user@host/yearmark."
        )

    app = Flask(__name__, static_folder=None)
    init_database(app, database_url)
    register_api(app)
    app.cli.add_command(corrections_cli)
    return app
