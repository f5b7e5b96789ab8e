"""Writes openapi.json, or with --check compares it with the application."""

import json
from pathlib import Path

import typer

from dev.application import create_dev_services, create_dev_settings
from dev.databases import DEFAULT_DATABASE_URL
from lamella.application import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main(check: bool = False) -> None:
    settings = create_dev_settings(database_url=DEFAULT_DATABASE_URL, media_directory=Path())
    document = json.dumps(create_app(settings, create_dev_services()).openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != document:
        raise SystemExit("server/openapi.json differs from the application; run `npm run generate:api`")


if __name__ == "__main__":
    typer.run(main)
