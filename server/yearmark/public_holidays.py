"""Public holidays from the `holidays` package, before corrections."""

import datetime
from dataclasses import dataclass
from functools import lru_cache

import holidays
from holidays import HolidayBase

from yearmark.holiday_names import create_holiday_key, strip_labels
from yearmark.languages import DEFAULT_LANGUAGE, get_primary_subtag

MIN_YEAR = 1900
MAX_YEAR = 2100
CACHE_SIZE = 2048
# Every country that has translations has this one.
KEY_LOCALE = "en_US"
# Outside these years the package warns and omits the movable holidays, such as Diwali.
COMPLETE_YEARS = {"IN": range(2001, 2036)}


@dataclass(frozen=True, order=True, slots=True)
class Holiday:
    date: datetime.date
    holiday_key: str
    name: str


@lru_cache(maxsize=CACHE_SIZE)
def list_public_holidays(
    country_code: str, region_code: str | None, year: int, language: str
) -> tuple[Holiday, ...]:
    """Return the public holidays and substitute days of `year`, sorted by date and key."""
    if country_code in COMPLETE_YEARS and year not in COMPLETE_YEARS[country_code]:
        return ()

    # Each calendar owns its translator and is local to this call, so threads share no state.
    def create_calendar(locale: str | None) -> HolidayBase:
        return holidays.country_holidays(
            country_code, subdiv=region_code, years=year, language=locale, expand=False
        )

    english = create_calendar(KEY_LOCALE)
    localized = create_calendar(_select_locale(english, language))
    source = create_calendar(english.default_language)

    entries = {}
    for date in english:
        for english_name, name in _pair_names(date, source, english, localized).items():
            holiday_key = create_holiday_key(english_name)
            entries[date, holiday_key] = Holiday(date, holiday_key, name)
    return tuple(sorted(entries.values()))


def _select_locale(calendar: HolidayBase, language: str) -> str:
    """Return the calendar's locale for `language` or English, preferring its national variant."""
    locales = (calendar.default_language or KEY_LOCALE, KEY_LOCALE, *calendar.supported_languages)
    return next(
        locale
        for candidate in (language, DEFAULT_LANGUAGE)
        for locale in locales
        if get_primary_subtag(locale) == candidate
    )


def _pair_names(
    date: datetime.date, source: HolidayBase, english: HolidayBase, localized: HolidayBase
) -> dict[str, str]:
    """Map the English name, without labels, of each holiday on `date` to its localized name."""
    english_names = _get_names_by_base_name(english, date)
    localized_names = _get_names_by_base_name(localized, date)

    # The names of one date are sorted alphabetically in each language, so their indexes do not
    # correspond. The names in the source language are the message ids of both translations.
    pairs = {}
    for message_id in _get_names_by_base_name(source, date):
        english_name, localized_name = english.tr(message_id), localized.tr(message_id)
        if english_name in english_names and localized_name in localized_names:
            pairs[english_name] = localized_names.pop(localized_name)

    # A composed name, such as "Day after <holiday>", has no message id and pairs by elimination.
    unpaired_names = iter(localized_names.values())
    return {
        base_name: pairs.get(base_name) or next(unpaired_names, name)
        for base_name, name in english_names.items()
    }


def _get_names_by_base_name(calendar: HolidayBase, date: datetime.date) -> dict[str, str]:
    names: dict[str, str] = {}
    for name in calendar.get_list(date):
        names.setdefault(strip_labels(name, calendar), name)
    return names
