from concurrent.futures import ThreadPoolExecutor

import holidays
import pytest

from yearmark.public_holidays import COMPLETE_YEARS, list_public_holidays


def test_returns_date_name_and_key(get_holidays):
    assert get_holidays("DE")[0] == {
        "date": "2027-01-01",
        "name": "New Year's Day",
        "holiday_key": "new-years-day",
    }


def test_lists_the_statewide_holidays_of_bavaria_by_date(get_holidays):
    dates = [holiday["date"][5:] for holiday in get_holidays("DE", region="BY")]

    assert " ".join(dates) == (
        "01-01 01-06 03-26 03-29 05-01 05-06 05-17 05-27 10-03 11-01 12-25 12-26"
    )


@pytest.mark.parametrize("query", [{}, {"region": ""}])
def test_omits_regional_holidays_without_a_region(get_names, query):
    assert get_names("DE", "2027-01-06", **query) == []


@pytest.mark.parametrize(
    ("date", "expected"),
    [("2027-12-27", "Christmas Day (observed)"), ("2027-12-28", "Boxing Day (observed)")],
)
def test_includes_the_substitute_days_of_england(get_names, date, expected):
    assert get_names("GB", date, region="ENG") == [expected]


def test_lists_a_substitute_day_in_the_year_that_it_falls_in(get_names):
    assert get_names("US", "2027-12-31") == ["New Year's Day (observed)"]


def test_omits_the_plain_sundays_of_sweden(get_names):
    assert get_names("SE", "2027-01-10") == []


@pytest.mark.parametrize(("country_code", "year"), [("LK", 2100), ("DE", 1900), ("IN", 2100)])
def test_returns_no_holidays_for_a_year_without_data(get_holidays, country_code, year):
    assert get_holidays(country_code, year) == []


@pytest.mark.parametrize("year", [COMPLETE_YEARS["IN"].start - 1, COMPLETE_YEARS["IN"].stop])
def test_excludes_only_the_years_that_the_package_reports_as_incomplete(year):
    with pytest.warns(Warning, match="available only from"):
        holidays.country_holidays("IN", years=year)


@pytest.mark.parametrize(
    ("country_code", "language", "expected"),
    [
        ("DE", "de", "Neujahr"),
        ("ES", "es", "Año Nuevo"),
        ("FR", "fr", "Jour de l'an"),
        ("IT", "it", "Capodanno"),
        ("CH", "it", "Capodanno"),
        ("DE", "fr", "New Year's Day"),
        ("DE", "xx", "New Year's Day"),
    ],
)
def test_names_the_holiday_in_the_language_or_english(get_names, country_code, language, expected):
    assert get_names(country_code, "2027-01-01", language=language) == [expected]


def test_prefers_the_national_variant_of_english(get_names):
    assert get_names("CA", "2027-09-06", language="en") == ["Labour Day"]


def test_ignores_the_locale_of_the_process(monkeypatch):
    monkeypatch.setenv("LANGUAGE", "uk")
    list_public_holidays.cache_clear()

    assert list_public_holidays("DE", None, 2027, "fr")[0].name == "New Year's Day"


def test_does_not_mix_the_languages_of_concurrent_calls():
    names = {"en": "New Year's Day", "de": "Neujahrstag", "fr": "Nouvel An", "it": "Capodanno"}
    calls = [(year, language) for year in range(2000, 2100) for language in names]
    list_public_holidays.cache_clear()

    with ThreadPoolExecutor(8) as executor:
        results = executor.map(lambda call: list_public_holidays("CH", None, *call), calls)

    assert [result[0].name for result in results] == [names[language] for _, language in calls]
