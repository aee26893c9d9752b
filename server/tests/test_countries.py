import datetime

import pytest

from yearmark.countries import get_region_codes_by_country
from yearmark.languages import SUPPORTED_LANGUAGES
from yearmark.region_names import NAME_OVERRIDES


@pytest.fixture
def get_countries(client):
    def get(language):
        response = client.get("/api/v1/countries", query_string={"language": language})
        return {country["code"]: country for country in response.json["countries"]}

    return get


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Germany"),
        ("de", "Deutschland"),
        ("es", "Alemania"),
        ("fr", "Allemagne"),
        ("it", "Germania"),
        ("de-AT", "Deutschland"),
        ("xx", "Germany"),
        ("", "Germany"),
    ],
)
def test_names_the_country_in_the_language_or_english(get_countries, language, expected):
    assert get_countries(language)["DE"]["name"] == expected


@pytest.mark.parametrize(
    ("country_code", "region_code", "language", "expected"),
    [
        ("DE", "BY", "en", "Bavaria"),
        ("DE", "BY", "de", "Bayern"),
        ("DE", "BY", "fr", "Bavière"),
        ("DE", "BY", "it", "Baviera"),
        ("DE", "NI", "en", "Lower Saxony"),
        ("DE", "NI", "es", "Lower Saxony"),
        ("DE", "Augsburg", "en", "Augsburg"),
        ("ES", "AN", "es", "Andalucía"),
        ("GB", "WLS", "en", "Wales"),
    ],
)
def test_names_the_region(get_countries, country_code, region_code, language, expected):
    regions = get_countries(language)[country_code]["regions"]

    assert {"code": region_code, "name": expected} in regions


def test_overrides_only_names_of_supported_regions():
    iso_codes = {
        f"{country_code}-{region_code}"
        for country_code, region_codes in get_region_codes_by_country().items()
        for region_code in region_codes
    }

    assert {code for names in NAME_OVERRIDES.values() for code in names} <= iso_codes


def test_omits_school_zones(get_countries):
    assert get_countries("en")["NL"]["regions"] == []


def test_sorts_names_without_diacritics(get_countries):
    codes = list(get_countries("de"))

    assert codes.index("OM") < codes.index("AT") < codes.index("PK")


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_serves_the_current_year_of_every_listed_country(client, get_countries, language):
    query = {"year": datetime.date.today().year, "language": language}

    statuses = {
        client.get(f"/api/v1/countries/{code}/holidays", query_string=query).status_code
        for code in get_countries(language)
    }

    assert statuses == {200}


def test_serves_every_listed_region(client, get_countries):
    statuses = {
        client.get(
            f"/api/v1/countries/{code}/holidays",
            query_string={"year": 2027, "region": region["code"]},
        ).status_code
        for code, country in get_countries("en").items()
        for region in country["regions"]
    }

    assert statuses == {200}
