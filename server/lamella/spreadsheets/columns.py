"""Matches the headers of a file to the fields of an animal."""

import re
from string import ascii_uppercase

from lamella.core.text import fold_search_text
from lamella.spreadsheets.schemas import REPEATABLE_FIELDS, ImportField

MAX_HEADER_LENGTH = 80
# Folded headers. If a file has several headers of one field, the earliest in this list wins.
HEADERS_BY_FIELD = {
    ImportField.ID: ("animal id", "gecko id", "id", "id number", "id no", "identifier", "code"),
    ImportField.NAME: ("name", "animal name", "gecko name", "title", "animal", "gecko", "nickname"),
    ImportField.SPECIES: ("species", "category", "common name", "scientific name"),
    ImportField.SEX: ("sex", "gender", "m f"),
    ImportField.MORPHS: ("morphs", "morph", "traits", "trait", "genetics", "genes", "morph traits"),
    ImportField.HETS: ("hets", "het", "het for"),
    ImportField.HATCH_DATE: (
        *("hatch date", "hatchdate", "hatched", "hatched on", "date hatched", "date of hatch", "hatch", "doh"),
        *("dob", "d o b", "date of birth", "birth date", "birthdate", "birthday", "born"),
    ),
    ImportField.SEASON: ("season", "hatch year", "birth year", "year"),
    ImportField.STATUS: ("status", "state", "availability"),
    ImportField.SIRE: ("sire", "sires", "sire name", "father", "father name", "dad"),
    ImportField.SIRE_ID: ("sire id", "father id"),
    ImportField.EXTERNAL_SIRE: ("external sire",),
    ImportField.DAM: ("dam", "dams", "dam name", "mother", "mother name", "mom", "mum"),
    ImportField.DAM_ID: ("dam id", "mother id"),
    ImportField.EXTERNAL_DAM: ("external dam",),
    ImportField.NOTES: ("notes", "note", "comments", "comment", "remarks", "description", "desc", "private notes"),
}
FIELDS_BY_HEADER = {header: field for field, headers in HEADERS_BY_FIELD.items() for header in headers}


def fold_header(header: str) -> str:
    """`Animal_Id*` becomes `animal id`, and `Sex (M/F)` becomes `sex`."""
    return fold_search_text(re.sub(r"\(.*\)", "", header[:MAX_HEADER_LENGTH]))


def count_known_fields(headers: list[str]) -> int:
    return len({FIELDS_BY_HEADER.get(fold_header(header)) for header in headers} - {None})


def match_fields(headers: list[str]) -> list[ImportField]:
    fields = [ImportField.IGNORED] * len(headers)
    folded_headers = [fold_header(header) for header in headers]
    for known_header, field in FIELDS_BY_HEADER.items():
        for index, header in enumerate(folded_headers):
            if header == known_header and (field in REPEATABLE_FIELDS or field not in fields):
                fields[index] = field
    return fields


def format_column_letter(index: int) -> str:
    """Return a spreadsheet program's name for the column at `index`: A, B, ..., Z, AA."""
    prefix_number, letter_index = divmod(index, len(ascii_uppercase))
    prefix = format_column_letter(prefix_number - 1) if prefix_number else ""
    return prefix + ascii_uppercase[letter_index]
