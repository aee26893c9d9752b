import pytest


def test_adds_a_holiday_to_the_next_response(run_corrections, get_holidays):
    previous = get_holidays("DE")

    run_corrections("add DE 2027-01-02 --name 'Jubilee Day'")

    added = {"date": "2027-01-02", "name": "Jubilee Day", "holiday_key": "jubilee-day"}
    assert get_holidays("DE") == [previous[0], added, *previous[1:]]


def test_applies_a_national_correction_to_regions(run_corrections, get_names):
    run_corrections("add DE 2027-05-08 --name Jubilee")

    assert get_names("DE", "2027-05-08", region="BY") == ["Jubilee"]


@pytest.mark.parametrize(("region", "expected"), [("BE", ["Jubilee"]), ("BY", []), ("", [])])
def test_applies_a_regional_correction_to_its_region(run_corrections, get_names, region, expected):
    run_corrections("add DE 2027-05-08 --region BE --name Jubilee")

    assert get_names("DE", "2027-05-08", region=region) == expected


@pytest.mark.parametrize(("country_code", "year"), [("AT", 2027), ("DE", 2028)])
def test_leaves_other_countries_and_years_unchanged(
    run_corrections, get_holidays, country_code, year
):
    previous = get_holidays(country_code, year)

    run_corrections("add DE 2027-05-08 --name Jubilee")

    assert get_holidays(country_code, year) == previous


@pytest.mark.parametrize(("language", "expected"), [("de", "Jubiläum"), ("fr", "Jubilee")])
def test_translates_an_added_holiday(run_corrections, get_names, language, expected):
    run_corrections("add DE 2027-05-08 --name Jubilee --translation de Jubiläum")

    assert get_names("DE", "2027-05-08", language=language) == [expected]


def test_uses_the_given_key(run_corrections, get_keys):
    run_corrections("add DE 2027-10-04 --name 'Unity Day (moved)' --key german-unity-day")

    assert get_keys("DE", "2027-10-04") == ["german-unity-day"]


@pytest.mark.parametrize("language", ["en", "de"])
def test_cancels_a_holiday_in_every_language(run_corrections, get_names, language):
    run_corrections("add DE 2027-10-03 --cancel")

    assert get_names("DE", "2027-10-03", language=language) == []


def test_cancels_one_of_two_holidays_on_a_date(run_corrections, get_keys):
    run_corrections("add DE 2008-05-01 --cancel --key labor-day")

    assert get_keys("DE", "2008-05-01") == ["ascension-day"]


def test_prefers_a_regional_correction_to_a_later_national_one(run_corrections, get_names):
    run_corrections("add DE 2027-05-08 --region BY --name Jubilee --key jubilee")
    run_corrections("add DE 2027-05-08 --name Anniversary --key jubilee")

    assert get_names("DE", "2027-05-08", region="BY") == ["Jubilee"]


def test_restores_the_holiday_when_the_cancellation_is_removed(run_corrections, get_keys):
    correction_id = run_corrections("add DE 2027-10-03 --cancel").output.split()[0]

    run_corrections(f"remove {correction_id}")

    assert get_keys("DE", "2027-10-03") == ["german-unity-day"]


def test_lists_corrections_by_date(run_corrections):
    run_corrections("add DE 2027-10-03 --cancel")
    run_corrections("add DE 2027-05-08 --region BE --name Jubilee")

    lines = run_corrections("list").output.splitlines()

    assert [line.split("\t")[1:] for line in lines] == [
        ["add", "DE-BE", "2027-05-08", "jubilee", "Jubilee"],
        ["cancel", "DE", "2027-10-03", "german-unity-day", "German Unity Day"],
    ]


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        ("add XX 2027-05-08 --name Jubilee", "Invalid alpha2 'XX'"),
        ("add DE 2027-05-08 --name Jubilee --region XX", "Invalid region 'XX'"),
        ("add DE 2027-02-30 --name Jubilee", "'2027-02-30'"),
        ("add DE 2101-05-08 --name Jubilee", "Invalid DATE '2101-05-08'"),
        ("add DE 2027-05-08", "Expected either --name"),
        ("add DE 2027-10-03 --name Jubilee --cancel", "Expected either --name"),
        ("add DE 2027-05-08 --name ' '", "Invalid name ' '"),
        ("add DE 2027-05-08 --name Jubilee --key 'A b'", "Invalid --key 'A b'"),
        ("add DE 2027-10-03 --name 'German Unity Day'", "already exists on 2027-10-03"),
        ("add DE 2027-05-08 --cancel", "No holiday to cancel on 2027-05-08"),
        ("add DE 2008-05-01 --cancel", "Missing --key: expected one of ascension-day, labor-day"),
        ("add DE 2027-10-03 --cancel --key easter", "Invalid --key 'easter'"),
        ("remove 999999", "No correction has ID 999999"),
    ],
)
def test_rejects_invalid_arguments(run_corrections, arguments, expected):
    result = run_corrections(arguments)

    assert result.exit_code == 2
    assert expected in result.output
