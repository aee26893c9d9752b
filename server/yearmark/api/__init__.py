"""The HTTP API."""

from flask import Flask
from flask_smorest import Api

from yearmark.api import countries, health
from yearmark.api.errors import register_error_handlers
from yearmark.api.schemas import ErrorSchema


class YearmarkApi(Api):
    ERROR_SCHEMA = ErrorSchema


def register_api(app: Flask) -> None:
    app.config.update(API_TITLE="Yearmark holidays", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = YearmarkApi(app)
    api.register_blueprint(countries.blueprint)
    api.register_blueprint(health.blueprint)
    # Registered last, to replace flask-smorest's HTTPException handler.
    register_error_handlers(app)
