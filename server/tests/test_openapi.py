import json
from pathlib import Path

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def test_openapi_file_is_current(app):
    generated = app.test_cli_runner().invoke(args="openapi print").output

    assert json.loads(OPENAPI_PATH.read_text()) == json.loads(generated), (
        "openapi.json is stale; run `flask --app dev openapi write openapi.json`."
    )
