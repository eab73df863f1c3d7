"""Writes `openapi.json` from the routes. It connects to nothing."""

import json

from dev.app import create_app_with_fakes
from dev.settings import SERVER_DIRECTORY, DevSettings
from sallang.core.api import api

OUTPUT_PATH = SERVER_DIRECTORY / "openapi.json"


def export_openapi_document() -> None:
    app = create_app_with_fakes(DevSettings().database_url, SERVER_DIRECTORY / "var")
    with app.app_context():
        document = json.dumps(api.spec, indent=2, sort_keys=True, ensure_ascii=False)
    OUTPUT_PATH.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi_document()
