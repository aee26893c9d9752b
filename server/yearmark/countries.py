"""The supported countries and regions, and their localized names."""

import gettext
import re
import unicodedata
from dataclasses import dataclass
from functools import cache, lru_cache

import holidays
import pycountry
from babel import Locale
from babel.languages import get_official_languages

from yearmark.languages import DEFAULT_LANGUAGE, SUPPORTED_LANGUAGES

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
        Region(
            code,
            _translate_region_name(country_code, code, language)
            or _get_local_region_name(code, aliases[code]),
        )
        for code in get_region_codes_by_country()[country_code]
    )
    return tuple(sorted(regions, key=_get_sort_key))


def _translate_region_name(country_code: str, region_code: str, language: str) -> str | None:
    """Return the ISO 3166-2 translation, or None where the local name applies."""
    subdivision = pycountry.subdivisions.get(code=f"{country_code}-{region_code}")
    if subdivision is None:
        return None

    # The local name is already in an official language, so English must not replace it.
    is_official = language in get_official_languages(country_code, de_facto=True)
    for candidate in (language,) if is_official else (language, DEFAULT_LANGUAGE):
        name = _load_region_translations(candidate).gettext(subdivision.name)
        if name != subdivision.name:
            # ISO appends other spellings in brackets: "Wales [Cymru GB-CYM]".
            return re.sub(r"\s*\[.*\]", "", name)
    return None


@lru_cache(maxsize=len(SUPPORTED_LANGUAGES))
def _load_region_translations(language: str) -> gettext.NullTranslations:
    return gettext.translation("iso3166-2", pycountry.LOCALES_DIR, [language])


def _get_local_region_name(region_code: str, aliases: list[str]) -> str:
    """Return the first alias that is not an abbreviation. A city's code is its name."""
    return next((alias for alias in aliases if not alias.isupper()), region_code)


def _get_sort_key(area: Country | Region) -> str:
    """Return the name without case or diacritics, so that "Österreich" sorts under O."""
    characters = unicodedata.normalize("NFKD", area.name.casefold())
    return "".join(character for character in characters if not unicodedata.combining(character))
