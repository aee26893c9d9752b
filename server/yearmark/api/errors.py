"""Converts every failure to the JSON shape of ErrorSchema."""

from http import HTTPStatus

from flask import Flask, Response, current_app, jsonify, request
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.exceptions import HTTPException

from yearmark.validation import InvalidParameterError, UnknownCountryError


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(InvalidParameterError, _handle_invalid_parameter)
    app.register_error_handler(SQLAlchemyError, _handle_database_error)
    app.register_error_handler(HTTPStatus.UNPROCESSABLE_ENTITY, _handle_invalid_query)
    app.register_error_handler(HTTPException, _handle_http_exception)


def _handle_invalid_parameter(error: InvalidParameterError) -> Response:
    is_not_found = isinstance(error, UnknownCountryError)
    status = HTTPStatus.NOT_FOUND if is_not_found else HTTPStatus.UNPROCESSABLE_ENTITY
    return _create_error_response(status, str(error), error.parameter, error.value)


def _handle_invalid_query(error: HTTPException) -> Response:
    # webargs attaches marshmallow's messages to the exception as `data`.
    messages = error.data["messages"]["query"]  # type: ignore[attr-defined]
    parameter, expectations = next(iter(messages.items()))
    return _handle_invalid_parameter(
        InvalidParameterError(parameter, request.args.get(parameter), expectations[0])
    )


def _handle_database_error(error: SQLAlchemyError) -> Response:
    # The driver's message can contain host and user names, so it goes only to the log.
    current_app.logger.error("Database query failed: %s", error)
    return _create_error_response(HTTPStatus.SERVICE_UNAVAILABLE, "The database is unavailable.")


def _handle_http_exception(error: HTTPException) -> Response:
    response = _create_error_response(
        error.code or HTTPStatus.INTERNAL_SERVER_ERROR,
        f"{error.name}: {request.method} {request.path}",
    )
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def _create_error_response(
    status: int, message: str, parameter: str | None = None, value: str | None = None
) -> Response:
    response = jsonify(code=status, message=message, parameter=parameter, value=value)
    response.status_code = status
    response.cache_control.no_store = True
    return response
