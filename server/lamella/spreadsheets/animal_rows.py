"""Reads one row as an animal, apart from its parents."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID, uuid4

from lamella.breeding.models import AnimalStatus, Sex
from lamella.breeding.schemas import MAX_MORPH_COUNT
from lamella.catalog.morphs import HET_PATTERN, parse_morph
from lamella.catalog.service import SPECIES_BY_ID, normalize_species
from lamella.core.schemas import MAX_NAME_LENGTH
from lamella.spreadsheets import keywords, morph_lists
from lamella.spreadsheets.cell_text import DELETED_ANIMAL_NAME, DELETED_STATUS, fold_cell, is_placeholder
from lamella.spreadsheets.columns import HEADERS_BY_FIELD
from lamella.spreadsheets.dates import ParsedDate, parse_season
from lamella.spreadsheets.row_reader import Column, RowReader
from lamella.spreadsheets.schemas import ImportField, ImportProblemCode, ImportWarningCode

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
FORMULA_ERRORS = {"#DIV/0!", "#ERROR!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}
MORPHMARKET_TRAITS_HEADER = "traits"
WILD_TYPE_NAMES = {"normal", "wild type", "wildtype"}


@dataclass
class AnimalRow:
    reader: RowReader
    # The folded value of the ID column, or "".
    source_id: str
    name: str
    species: str
    sex: Sex = Sex.UNSEXED
    status: AnimalStatus = AnimalStatus.ACTIVE
    is_deleted: bool = False
    hatch_date: date | None = None
    season: int | None = None
    morphs: list[str] = field(default_factory=list)
    note_lines: list[str] = field(default_factory=list)
    # `match_rows` replaces these two if the collection has the animal.
    id: UUID = field(default_factory=uuid4)
    is_new: bool = True
    # `link_parents` sets these.
    sire_id: UUID | None = None
    dam_id: UUID | None = None
    external_sire: str | None = None
    external_dam: str | None = None

    @property
    def notes(self) -> str:
        return "\n".join(self.note_lines)

    @property
    def is_from_export(self) -> bool:
        return UUID_PATTERN.fullmatch(self.source_id) is not None

    def copy_to_notes(self, source_field: ImportField, warning_code: ImportWarningCode) -> None:
        for column, text in self.reader.list_cells(source_field):
            self.note_lines.append(column.label_text(text))
            self.reader.add_warning(warning_code, text)


def read_animal_row(
    reader: RowReader, *, default_species: str | None, parse_date: Callable[[str], ParsedDate]
) -> AnimalRow:
    id_text = reader.get_value(ImportField.ID)
    row = AnimalRow(
        reader=reader,
        source_id=fold_cell(id_text),
        name=reader.get_text(ImportField.NAME) or id_text,
        species=normalize_species(reader.get_text(ImportField.SPECIES) or default_species or ""),
        note_lines=[_format_note(column, text) for column, text in reader.list_cells(ImportField.NOTES)],
    )
    if id_text not in {"", row.name} and not row.is_from_export:
        row.note_lines.append(f"ID: {id_text}")
    _check_formula_errors(reader)
    _check_identity(row)
    _read_sex(row)
    _read_status(row)
    _read_dates(row, parse_date)
    _read_morphs(row)
    return row


def _format_note(column: Column, text: str) -> str:
    """`42` needs its header, `Weight`, to make sense in the notes."""
    return text if column.folded_header in HEADERS_BY_FIELD[ImportField.NOTES] else column.label_text(text)


def _check_formula_errors(reader: RowReader) -> None:
    for import_field in reader.columns_by_field:
        if reader.get_text(import_field) in FORMULA_ERRORS:
            reader.add_problem(ImportProblemCode.FORMULA_ERROR, import_field)


def _check_identity(row: AnimalRow) -> None:
    if not row.name:
        row.reader.add_problem(ImportProblemCode.MISSING_NAME, ImportField.NAME)
    elif not row.reader.get_text(ImportField.NAME):
        row.reader.add_warning(ImportWarningCode.ID_AS_NAME, row.name)
    elif len(row.reader.row.values) == 1 and len(row.reader.columns_by_field) > 1:
        row.reader.add_warning(ImportWarningCode.SINGLE_CELL_ROW, row.name)
    if not row.species:
        row.reader.add_problem(ImportProblemCode.MISSING_SPECIES, ImportField.SPECIES)
    elif row.species not in SPECIES_BY_ID:
        row.reader.add_warning(ImportWarningCode.UNKNOWN_SPECIES, row.species)
    texts_by_field = {ImportField.ID: row.source_id, ImportField.NAME: row.name, ImportField.SPECIES: row.species}
    for import_field, text in texts_by_field.items():
        if len(text) > MAX_NAME_LENGTH:
            row.reader.add_problem(ImportProblemCode.TOO_LONG, import_field)


def _read_sex(row: AnimalRow) -> None:
    text = row.reader.get_text(ImportField.SEX)
    if sex := keywords.find_sex(text):
        row.sex = sex
    elif keywords.is_uncertain_sex(text):
        row.copy_to_notes(ImportField.SEX, ImportWarningCode.UNCERTAIN_SEX)
    else:
        row.reader.add_problem(ImportProblemCode.INVALID_SEX, ImportField.SEX)


def _read_status(row: AnimalRow) -> None:
    text = row.reader.get_text(ImportField.STATUS)
    if status := keywords.find_status(text):
        row.status = status
    elif (row.name, text) == (DELETED_ANIMAL_NAME, DELETED_STATUS):
        row.is_deleted = True
    else:
        row.copy_to_notes(ImportField.STATUS, ImportWarningCode.UNKNOWN_STATUS)


def _read_dates(row: AnimalRow, parse_date: Callable[[str], ParsedDate]) -> None:
    row.season = row.reader.parse_value(ImportField.SEASON, parse_season)
    if parsed_date := row.reader.parse_value(ImportField.HATCH_DATE, parse_date):
        row.hatch_date = parsed_date.full_date
        row.season = row.season or parsed_date.year
        if parsed_date.full_date is None:
            row.copy_to_notes(ImportField.HATCH_DATE, ImportWarningCode.PARTIAL_DATE)


def _read_morphs(row: AnimalRow) -> None:
    het_texts = [
        text if HET_PATTERN.fullmatch(text) else f"het {text}" for text in _split_morphs(row, ImportField.HETS)
    ]
    texts = dict.fromkeys([*_split_morphs(row, ImportField.MORPHS), *het_texts])
    if len(texts) > MAX_MORPH_COUNT:
        row.reader.add_problem(ImportProblemCode.TOO_LONG, ImportField.MORPHS)
        return
    morphs = [parse_morph(text, species=row.species) for text in texts]
    row.morphs = list(dict.fromkeys(morph.text for morph in morphs if morph.text))
    if any(len(text) > MAX_NAME_LENGTH for text in row.morphs):
        row.reader.add_problem(ImportProblemCode.TOO_LONG, ImportField.MORPHS)
    for morph in morphs:
        if not morph.is_in_catalog:
            row.reader.add_warning(ImportWarningCode.UNKNOWN_TRAIT, morph.text)


def _split_morphs(row: AnimalRow, source_field: ImportField) -> list[str]:
    cells = row.reader.list_cells(source_field)
    if row.is_from_export:
        return [morph for _, text in cells for morph in morph_lists.split_exported_morphs(text)]
    if morph_lists.is_too_long(" ".join(text for _, text in cells)):
        row.reader.add_problem(ImportProblemCode.TOO_LONG, source_field)
        return []
    morphs = []
    for column, text in cells:
        is_morphmarket = column.folded_header == MORPHMARKET_TRAITS_HEADER and text.islower()
        split_text = morph_lists.split_morphmarket_traits if is_morphmarket else morph_lists.split_typed_morphs
        morphs += split_text(text, species=row.species)
    return [morph for morph in morphs if not is_placeholder(morph) and morph.lower() not in WILD_TYPE_NAMES]
