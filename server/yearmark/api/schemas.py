"""Request and response schemas, from which openapi.json is generated."""

from marshmallow import Schema, fields, validate

from yearmark.languages import DEFAULT_LANGUAGE, SUPPORTED_LANGUAGES
from yearmark.public_holidays import MAX_YEAR, MIN_YEAR

YEAR_EXPECTATION = f"expected an integer from {MIN_YEAR} to {MAX_YEAR}"


class LanguageQuerySchema(Schema):
    language = fields.String(
        load_default=DEFAULT_LANGUAGE,
        metadata={
            "description": f"One of {', '.join(SUPPORTED_LANGUAGES)}. "
            "Other values and missing translations fall back to English."
        },
    )


class HolidayQuerySchema(LanguageQuerySchema):
    year = fields.Integer(
        required=True,
        validate=validate.Range(MIN_YEAR, MAX_YEAR, error=YEAR_EXPECTATION),
        error_messages=dict.fromkeys(("required", "invalid", "too_large"), YEAR_EXPECTATION),
    )
    region = fields.String(
        metadata={"description": "A region code of the country, such as BY. Default: nationwide."}
    )


class RegionSchema(Schema):
    code = fields.String(required=True)
    name = fields.String(required=True)


class CountrySchema(Schema):
    code = fields.String(required=True, metadata={"description": "ISO 3166-1 alpha-2 code."})
    name = fields.String(required=True)
    regions = fields.List(fields.Nested(RegionSchema), required=True)


class CountryListSchema(Schema):
    countries = fields.List(fields.Nested(CountrySchema), required=True)


class HolidaySchema(Schema):
    date = fields.Date(required=True)
    name = fields.String(required=True)
    holiday_key = fields.String(
        required=True,
        metadata={
            "description": "Stable across years and languages. All days of one holiday, "
            "substitute days included, share it; the pair of date and key is unique."
        },
    )


class HolidayListSchema(Schema):
    holidays = fields.List(fields.Nested(HolidaySchema), required=True)


class HealthSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


class ErrorSchema(Schema):
    code = fields.Integer(required=True, metadata={"description": "HTTP status code."})
    message = fields.String(required=True)
    parameter = fields.String(
        required=True, allow_none=True, metadata={"description": "The rejected parameter."}
    )
    value = fields.String(
        required=True, allow_none=True, metadata={"description": "Its value, as received."}
    )
