"""Imports and exports through the API. Keyword arguments are query parameters, in camelCase."""

import csv
import io

from tests.support.records import get_records


def post_sheet(breeder, content, path="/imports", **options):
    """Send `content`, as text or bytes. Rows without a species are crested geckos unless `defaultSpecies` is None."""
    parameters = {name: value for name, value in ({"defaultSpecies": "crested_gecko"} | options).items() if value}
    file_bytes = content.encode() if isinstance(content, str) else content
    return breeder.post(path, params=parameters, files={"file": ("animals.csv", file_bytes)})


def preview_sheet(breeder, content, **options):
    return post_sheet(breeder, content, "/imports/preview", **options).raise_for_status().json()


def import_sheet(breeder, content, **options):
    """Import `content`, and return the whole collection by name."""
    post_sheet(breeder, content, **options).raise_for_status()
    return {animal["name"]: animal for animal in list_live_animals(breeder)}


def list_live_animals(breeder):
    return [animal for animal in get_records(breeder)["animals"] if not animal["isDeleted"]]


def list_problems(breeder, content, **options):
    problems = preview_sheet(breeder, content, **options)["problems"]
    return [(problem["code"], problem["rowNumber"], problem["columnIndex"]) for problem in problems]


def list_warnings(breeder, content, **options):
    return [(warning["code"], warning["values"]) for warning in preview_sheet(breeder, content, **options)["warnings"]]


def export_sheet(breeder, kind="animals"):
    return breeder.get(f"/exports/{kind}").raise_for_status().content


def export_rows(breeder, kind="animals"):
    return list(csv.DictReader(io.StringIO(export_sheet(breeder, kind).decode("utf-8-sig"))))
