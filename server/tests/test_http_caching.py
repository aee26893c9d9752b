import pytest

COUNTRIES_PATH = "/api/v1/countries"
HOLIDAYS_PATH = "/api/v1/countries/DE/holidays?year=2027"


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        (COUNTRIES_PATH, "public, max-age=86400"),
        (HOLIDAYS_PATH, "public, no-cache"),
        ("/health", "no-store"),
        ("/unknown", "no-store"),
    ],
)
def test_sets_cache_control(client, path, expected):
    assert client.get(path).headers["Cache-Control"] == expected


@pytest.mark.parametrize("path", [COUNTRIES_PATH, HOLIDAYS_PATH])
def test_returns_304_for_the_current_etag(client, path):
    etag = client.get(path).headers["ETag"]

    response = client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.headers["ETag"], response.data) == (304, etag, b"")


def test_accepts_an_etag_that_a_compressing_proxy_has_weakened(client):
    etag = client.get(HOLIDAYS_PATH).headers["ETag"]

    response = client.get(HOLIDAYS_PATH, headers={"If-None-Match": f"W/{etag}"})

    assert response.status_code == 304


def test_changes_the_etag_after_a_correction(client, run_corrections):
    etag = client.get(HOLIDAYS_PATH).headers["ETag"]
    run_corrections("add DE 2027-10-03 --cancel")

    response = client.get(HOLIDAYS_PATH, headers={"If-None-Match": etag})

    assert response.status_code == 200
