"""The `flask corrections` commands."""

import datetime

import click
from flask.cli import AppGroup
from sqlalchemy import select

from yearmark.corrections import list_corrected_holidays
from yearmark.database import db
from yearmark.holiday_names import create_holiday_key
from yearmark.languages import DEFAULT_LANGUAGE, SUPPORTED_LANGUAGES
from yearmark.models import Correction
from yearmark.public_holidays import MAX_YEAR, MIN_YEAR, Holiday
from yearmark.validation import InvalidParameterError, validate_area

MAX_CORRECTION_ID = 2**31 - 1
TRANSLATION_LANGUAGES = [code for code in SUPPORTED_LANGUAGES if code != DEFAULT_LANGUAGE]

corrections_cli = AppGroup("corrections", help="Add or cancel holidays without a release.")


@corrections_cli.command("add")
@click.argument("country_code", metavar="ALPHA2")
@click.argument("timestamp", metavar="DATE", type=click.DateTime(["%Y-%m-%d"]))
@click.option("--region", "region_code", help="Region code, such as BY. Default: all regions.")
@click.option("--name", help="English name of the holiday to add.")
@click.option(
    "--translation",
    "translations",
    type=(click.Choice(TRANSLATION_LANGUAGES), str),
    multiple=True,
    metavar="LANGUAGE NAME",
    help="Name in another language. Repeatable.",
)
@click.option("--cancel", is_flag=True, help="Cancel the holiday on DATE.")
@click.option(
    "--key",
    "holiday_key",
    help="The holiday_key. Default: derived from --name, or that of the only holiday on DATE.",
)
def add_correction(
    country_code: str,
    timestamp: datetime.datetime,
    region_code: str | None,
    name: str | None,
    translations: tuple[tuple[str, str], ...],
    cancel: bool,
    holiday_key: str | None,
) -> None:
    """Add a holiday on DATE (YYYY-MM-DD), or cancel one."""
    date = timestamp.date()
    if not MIN_YEAR <= date.year <= MAX_YEAR:
        raise click.UsageError(
            f"Invalid DATE '{date}': expected a year from {MIN_YEAR} to {MAX_YEAR}."
        )
    try:
        validate_area(country_code, region_code)
    except InvalidParameterError as error:
        raise click.UsageError(str(error)) from error

    holidays = list_corrected_holidays(country_code, region_code, date.year, DEFAULT_LANGUAGE)
    holidays_by_key = {holiday.holiday_key: holiday for holiday in holidays if holiday.date == date}
    if cancel and name is None and not translations:
        holiday = _select_holiday(holidays_by_key, date, holiday_key)
        holiday_key, names = holiday.holiday_key, {DEFAULT_LANGUAGE: holiday.name}
    elif not cancel and name is not None:
        names = _parse_names({DEFAULT_LANGUAGE: name, **dict(translations)})
        holiday_key = holiday_key or create_holiday_key(name)
        _validate_new_key(holidays_by_key, date, holiday_key)
    else:
        raise click.UsageError("Expected either --name, with optional --translation, or --cancel.")

    correction = Correction(
        action="cancel" if cancel else "add",
        country_code=country_code,
        region_code=region_code,
        date=date,
        holiday_key=holiday_key,
        names=names,
    )
    db.session.add(correction)
    db.session.commit()
    click.echo(_format_correction(correction))


@corrections_cli.command("remove")
@click.argument("correction_id", metavar="ID", type=click.IntRange(1, MAX_CORRECTION_ID))
def remove_correction(correction_id: int) -> None:
    """Delete the correction ID, which reverts its effect."""
    correction = db.session.get(Correction, correction_id)
    if correction is None:
        raise click.UsageError(f"No correction has ID {correction_id}.")
    db.session.delete(correction)
    db.session.commit()
    click.echo(f"Removed correction {correction_id}.")


@corrections_cli.command("list")
def list_corrections() -> None:
    """Print ID, action, area, date, key and name of each correction, separated by tabs."""
    query = select(Correction).order_by(Correction.country_code, Correction.date, Correction.id)
    for correction in db.session.scalars(query):
        click.echo(_format_correction(correction))


def _select_holiday(
    holidays_by_key: dict[str, Holiday], date: datetime.date, holiday_key: str | None
) -> Holiday:
    if not holidays_by_key:
        raise click.UsageError(f"No holiday to cancel on {date}.")
    if holiday_key is None and len(holidays_by_key) == 1:
        return next(iter(holidays_by_key.values()))
    if holiday_key not in holidays_by_key:
        problem = "Missing --key" if holiday_key is None else f"Invalid --key {holiday_key!r}"
        raise click.UsageError(f"{problem}: expected one of {', '.join(holidays_by_key)}.")
    return holidays_by_key[holiday_key]


def _parse_names(names: dict[str, str]) -> dict[str, str]:
    for language, name in names.items():
        if not name.strip():
            raise click.UsageError(f"Invalid name {name!r} for language {language}: it is blank.")
    return {language: name.strip() for language, name in names.items()}


def _validate_new_key(
    holidays_by_key: dict[str, Holiday], date: datetime.date, holiday_key: str
) -> None:
    if not holiday_key or holiday_key != create_holiday_key(holiday_key):
        raise click.UsageError(
            f"Invalid --key {holiday_key!r}: expected lowercase ASCII words joined by hyphens."
        )
    if holiday_key in holidays_by_key:
        raise click.UsageError(f"A holiday with key {holiday_key!r} already exists on {date}.")


def _format_correction(correction: Correction) -> str:
    area = "-".join(filter(None, (correction.country_code, correction.region_code)))
    columns = (
        correction.id,
        correction.action,
        area,
        correction.date,
        correction.holiday_key,
        correction.names[DEFAULT_LANGUAGE],
    )
    return "\t".join(map(str, columns))
