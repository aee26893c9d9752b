"""Applies the stored corrections to the public holidays."""

import datetime

from sqlalchemy import or_, select

from yearmark.database import db
from yearmark.languages import DEFAULT_LANGUAGE
from yearmark.models import Correction
from yearmark.public_holidays import Holiday, list_public_holidays


def list_corrected_holidays(
    country_code: str, region_code: str | None, year: int, language: str
) -> list[Holiday]:
    """Return the holidays of `year` with corrections applied, sorted by date and key."""
    entries = {
        (holiday.date, holiday.holiday_key): holiday
        for holiday in list_public_holidays(country_code, region_code, year, language)
    }
    for correction in _load_corrections(country_code, region_code, year):
        entry_id = (correction.date, correction.holiday_key)
        if correction.action == "cancel":
            entries.pop(entry_id, None)
        else:
            name = correction.names.get(language, correction.names[DEFAULT_LANGUAGE])
            entries[entry_id] = Holiday(correction.date, correction.holiday_key, name)
    return sorted(entries.values())


def _load_corrections(country_code: str, region_code: str | None, year: int) -> list[Correction]:
    """Return corrections in order of application: national before regional, then oldest first."""
    query = (
        select(Correction)
        .where(
            Correction.country_code == country_code,
            Correction.date.between(datetime.date(year, 1, 1), datetime.date(year, 12, 31)),
            or_(Correction.region_code.is_(None), Correction.region_code == region_code),
        )
        .order_by(Correction.region_code.is_not(None), Correction.id)
    )
    return list(db.session.scalars(query))
