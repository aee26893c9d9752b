"""Parameter checks shared by the HTTP API and the command line."""

from yearmark.countries import get_region_codes_by_country


class InvalidParameterError(ValueError):
    def __init__(self, parameter: str, value: str | None, expectation: str) -> None:
        problem = f"Missing {parameter}" if value is None else f"Invalid {parameter} {value!r}"
        super().__init__(f"{problem}: {expectation}.")
        self.parameter = parameter
        self.value = value


class UnknownCountryError(InvalidParameterError):
    def __init__(self, country_code: str) -> None:
        super().__init__(
            "alpha2", country_code, "expected the ISO 3166-1 alpha-2 code of a supported country"
        )


def validate_area(country_code: str, region_code: str | None) -> None:
    """Raise InvalidParameterError unless the country, and the region if given, is supported."""
    region_codes = get_region_codes_by_country().get(country_code)
    if region_codes is None:
        raise UnknownCountryError(country_code)
    if region_code is None or region_code in region_codes:
        return
    expectation = (
        f"expected one of {', '.join(region_codes)}"
        if region_codes
        else f"country {country_code} has no regions"
    )
    raise InvalidParameterError("region", region_code, expectation)
