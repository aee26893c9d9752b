import pytest

from yearmark.holiday_names import create_holiday_key


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("New Year's Day", "new-years-day"),
        ("Saint Barthélemy Day", "saint-barthelemy-day"),
        ("Simchat Torah / Shemini Atzeret", "simchat-torah-shemini-atzeret"),
    ],
)
def test_derives_the_key_from_the_english_name(name, expected):
    assert create_holiday_key(name) == expected


@pytest.mark.parametrize("date", ["2027-03-29", "2028-04-17"])
@pytest.mark.parametrize("language", ["en", "de"])
def test_keeps_the_key_across_years_and_languages(get_keys, date, language):
    assert get_keys("DE", date, language=language) == ["easter-monday"]


def test_keeps_the_key_of_an_estimated_date(get_holidays):
    holidays = get_holidays("TR", 2060)

    keys = {item["holiday_key"] for item in holidays if item["name"] == "Eid al-Fitr (estimated)"}
    assert keys == {"eid-al-fitr"}


def test_gives_a_substitute_day_the_key_of_its_holiday(get_keys):
    assert get_keys("GB", "2027-12-27", region="ENG") == ["christmas-day"]


def test_lists_two_holidays_on_one_date_separately(get_keys):
    assert get_keys("DE", "2008-05-01") == ["ascension-day", "labor-day"]


@pytest.mark.parametrize(
    ("country_code", "date", "holiday_key", "expected"),
    [
        # The names of this date sort in opposite orders in French and English.
        ("BJ", "2008-05-01", "ascension-day", "Jour de l'Ascension"),
        ("CI", "2012-08-15", "day-after-night-of-power", "Lendemain de la Nuit du Destin"),
    ],
)
def test_pairs_key_and_translation_on_a_shared_date(
    get_holidays, country_code, date, holiday_key, expected
):
    holidays = get_holidays(country_code, date[:4], language="fr")

    assert {"date": date, "holiday_key": holiday_key, "name": expected} in holidays
