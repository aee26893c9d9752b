"""Localized names of regions."""

import gettext
import re
from functools import lru_cache

import pycountry
from babel.languages import get_official_languages

from yearmark.languages import DEFAULT_LANGUAGE, SUPPORTED_LANGUAGES

# Names that pycountry's catalogs lack or misspell, by language and ISO 3166-2 code.
NAME_OVERRIDES = {
    "en": {
        "AT-2": "Carinthia",
        "AT-3": "Lower Austria",
        "AT-4": "Upper Austria",
        "AT-6": "Styria",
        "AT-7": "Tyrol",
        "AT-9": "Vienna",
        "CH-FR": "Fribourg",
        "CH-GE": "Geneva",
        "CH-LU": "Lucerne",
        "CH-ZH": "Zurich",
        "DE-HE": "Hesse",
        "DE-MV": "Mecklenburg-Western Pomerania",
        "DE-NI": "Lower Saxony",
        "DE-NW": "North Rhine-Westphalia",
        "DE-RP": "Rhineland-Palatinate",
        "DE-SN": "Saxony",
        "DE-ST": "Saxony-Anhalt",
        "DE-TH": "Thuringia",
        "ES-AN": "Andalusia",
        "ES-AR": "Aragon",
        "ES-CL": "Castile and León",
        "ES-CN": "Canary Islands",
        "ES-CT": "Catalonia",
        "ES-IB": "Balearic Islands",
        "ES-NC": "Navarre",
        "ES-PV": "Basque Country",
        "ES-VC": "Valencian Community",
        "FR-973": "French Guiana",
        "FR-NC": "New Caledonia",
        "FR-PF": "French Polynesia",
    },
    "es": {"DE-BY": "Baviera", "ES-VC": "Comunidad Valenciana"},
    "fr": {"CH-BE": "Berne", "CH-FR": "Fribourg", "ES-MC": "Murcie"},
}


def get_region_name(country_code: str, region_code: str, aliases: list[str], language: str) -> str:
    """Return the name in `language`, else in English, else the local name from `aliases`."""
    iso_code = f"{country_code}-{region_code}"
    # The local name is already in an official language, so English must not replace it.
    is_official = language in get_official_languages(country_code, de_facto=True)
    for candidate in (language,) if is_official else (language, DEFAULT_LANGUAGE):
        if name := _find_translation(iso_code, candidate):
            return name
    # Uppercase aliases are abbreviations. A city has no alias, and its code is its name.
    return next((alias for alias in aliases if not alias.isupper()), region_code)


def _find_translation(iso_code: str, language: str) -> str | None:
    if name := NAME_OVERRIDES.get(language, {}).get(iso_code):
        return name
    subdivision = pycountry.subdivisions.get(code=iso_code)
    if subdivision is None:
        return None
    name = _load_catalog(language).gettext(subdivision.name)
    # ISO appends other spellings in brackets: "Wales [Cymru GB-CYM]".
    return re.sub(r"\s*\[.*\]", "", name) if name != subdivision.name else None


@lru_cache(maxsize=len(SUPPORTED_LANGUAGES))
def _load_catalog(language: str) -> gettext.NullTranslations:
    return gettext.translation("iso3166-2", pycountry.LOCALES_DIR, [language])
