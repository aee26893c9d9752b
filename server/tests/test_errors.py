import pytest

HOLIDAYS_PATH = "/api/v1/countries/DE/holidays"


def test_names_the_parameter_and_value(client):
    response = client.get(f"{HOLIDAYS_PATH}?year=1899")

    assert response.json == {
        "code": 422,
        "message": "Invalid year '1899': expected an integer from 1900 to 2100.",
        "parameter": "year",
        "value": "1899",
    }


@pytest.mark.parametrize("year", ["1899", "2101", "", "abc", "2027.5", "\x00", "9" * 5000], ids=len)
def test_rejects_an_invalid_year(client, year):
    response = client.get(HOLIDAYS_PATH, query_string={"year": year})

    assert (response.status_code, response.json["value"]) == (422, year)


@pytest.mark.parametrize("year", [1900, 2100])
def test_accepts_the_first_and_last_year(client, year):
    assert client.get(f"{HOLIDAYS_PATH}?year={year}").status_code == 200


def test_rejects_a_missing_year(client):
    response = client.get(HOLIDAYS_PATH)

    assert response.json["message"] == "Missing year: expected an integer from 1900 to 2100."


@pytest.mark.parametrize("region", ["XX", "by", "DE-BY", "Bayern", "\x00"])
def test_rejects_an_unknown_region(client, region):
    response = client.get(HOLIDAYS_PATH, query_string={"year": 2027, "region": region})

    assert (response.status_code, response.json["parameter"]) == (422, "region")


@pytest.mark.parametrize("country_code", ["XX", "de", "DEU", "NYSE", "__class__", "%00", "%ff"])
def test_returns_404_for_an_unknown_country(client, country_code):
    response = client.get(f"/api/v1/countries/{country_code}/holidays?year=2027")

    assert (response.status_code, response.json["parameter"]) == (404, "alpha2")


def test_uses_the_error_shape_for_an_unknown_path(client):
    assert client.get("/unknown").json == {
        "code": 404,
        "message": "Not Found: GET /unknown",
        "parameter": None,
        "value": None,
    }


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
def test_rejects_write_methods(client, method):
    response = client.open(HOLIDAYS_PATH, method=method)

    assert (response.json["code"], set(response.allow)) == (405, {"GET", "HEAD", "OPTIONS"})
