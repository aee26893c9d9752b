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
        for english_name, name in _pair_names(date, source, english, localized):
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
) -> list[tuple[str, str]]:
    """Return (English name without labels, localized name) for each holiday on `date`."""
    english_names = {strip_labels(name, english): name for name in english.get_list(date)}
    localized_names = {strip_labels(name, localized): name for name in localized.get_list(date)}
    if len(english_names) == len(localized_names) == 1:
        return list(zip(english_names, localized_names.values(), strict=True))

    # The names of one date are sorted alphabetically in each language, so their indexes do not
    # correspond. The names in the source language are the message ids of both translations.
    message_ids = (strip_labels(name, source) for name in source.get_list(date))
    translations = {english.tr(message_id): localized.tr(message_id) for message_id in message_ids}
    return [
        (base_name, localized_names.get(translations.get(base_name, base_name), name))
        for base_name, name in english_names.items()
    ]
