"""Routes for countries and their holidays."""

from http import HTTPStatus

from flask import Response, request
from flask_smorest import Blueprint

from yearmark.api.schemas import (
    CountryListSchema,
    ErrorSchema,
    HolidayListSchema,
    HolidayQuerySchema,
    LanguageQuerySchema,
)
from yearmark.corrections import list_corrected_holidays
from yearmark.countries import list_countries
from yearmark.languages import resolve_language
from yearmark.validation import validate_area

# Countries change only with a release. Holidays are always revalidated, so that the next
# response reflects a correction.
COUNTRIES_CACHE_CONTROL = "public, max-age=86400"
HOLIDAYS_CACHE_CONTROL = "public, no-cache"

blueprint = Blueprint("countries", __name__, url_prefix="/api/v1/countries")


@blueprint.get("")
@blueprint.doc(operationId="getCountries")
@blueprint.arguments(LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CountryListSchema)
@blueprint.alt_response(304, description="If-None-Match contains the current ETag.")
@blueprint.alt_response(422, schema=ErrorSchema, description="A parameter is invalid.")
def get_countries(language: str) -> tuple[dict[str, object], dict[str, str]]:
    """List the supported countries and their regions, sorted by name."""
    countries = list_countries(resolve_language(language))
    return {"countries": countries}, {"Cache-Control": COUNTRIES_CACHE_CONTROL}


@blueprint.get("/<alpha2>/holidays")
@blueprint.doc(operationId="getHolidays")
@blueprint.arguments(HolidayQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, HolidayListSchema)
@blueprint.alt_response(304, description="If-None-Match contains the current ETag.")
@blueprint.alt_response(404, schema=ErrorSchema, description="The country is unknown.")
@blueprint.alt_response(422, schema=ErrorSchema, description="A parameter is invalid.")
@blueprint.alt_response(503, schema=ErrorSchema, description="The database is unavailable.")
def get_holidays(
    alpha2: str, year: int, language: str, region: str | None = None
) -> tuple[dict[str, object], dict[str, str]]:
    """List the public holidays and substitute days of a year, sorted by date."""
    region_code = region or None
    validate_area(alpha2, region_code)
    holidays = list_corrected_holidays(alpha2, region_code, year, resolve_language(language))
    return {"holidays": holidays}, {"Cache-Control": HOLIDAYS_CACHE_CONTROL}


@blueprint.after_request
def add_etag(response: Response) -> Response:
    # flask-smorest's own ETag decorator omits ETag and Cache-Control from a 304.
    if response.status_code == HTTPStatus.OK:
        response.add_etag()
        etag, _ = response.get_etag()
        if etag and request.if_none_match.contains_weak(etag):
            response.status_code = HTTPStatus.NOT_MODIFIED
    return response
