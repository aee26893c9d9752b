"""The supported countries and regions."""

import unicodedata
from dataclasses import dataclass
from functools import cache, lru_cache

import holidays
from babel import Locale

from yearmark.languages import SUPPORTED_LANGUAGES
from yearmark.region_names import get_region_name

# Subdivisions of the `holidays` package that differ only in their school holidays.
SCHOOL_ZONES = {
    "BE": ("Flemish", "French", "German"),
    "FR": ("Zone A", "Zone B", "Zone C"),
    "NL": ("Midden", "Noord", "Zuid"),
}


@dataclass(frozen=True)
class Region:
    code: str
    name: str


@dataclass(frozen=True)
class Country:
    code: str
    name: str
    regions: tuple[Region, ...]


@cache
def get_region_codes_by_country() -> dict[str, tuple[str, ...]]:
    subdivisions = holidays.list_supported_countries(include_aliases=False)
    return {
        country_code: tuple(
            code for code in codes if code not in SCHOOL_ZONES.get(country_code, ())
        )
        for country_code, codes in subdivisions.items()
    }


@lru_cache(maxsize=len(SUPPORTED_LANGUAGES))
def list_countries(language: str) -> tuple[Country, ...]:
    """Return all countries with their regions, both sorted by their name in `language`."""
    country_names = Locale(language).territories
    countries = (
        Country(code, country_names[code], _list_regions(code, language))
        for code in get_region_codes_by_country()
    )
    return tuple(sorted(countries, key=_get_sort_key))


def _list_regions(country_code: str, language: str) -> tuple[Region, ...]:
    aliases = holidays.country_holidays(country_code).get_subdivision_aliases()
    regions = (
        Region(code, get_region_name(country_code, code, aliases[code], language))
        for code in get_region_codes_by_country()[country_code]
    )
    return tuple(sorted(regions, key=_get_sort_key))


def _get_sort_key(area: Country | Region) -> str:
    """Return the name without case or diacritics, so that "Österreich" sorts under O."""
    characters = unicodedata.normalize("NFKD", area.name.casefold())
    return "".join(character for character in characters if not unicodedata.combining(character))
