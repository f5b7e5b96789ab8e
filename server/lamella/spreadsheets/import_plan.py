"""Everything that an import would do. The preview shows the plan, and the import stores it."""

from dataclasses import dataclass
from functools import cache, partial
from uuid import UUID

from lamella.breeding.dates import EASTERNMOST_TIME_ZONE
from lamella.breeding.models import AnimalStatus
from lamella.core.errors import InvalidInputError
from lamella.core.runtime import Transaction
from lamella.core.schemas import MAX_DESCRIPTION_LENGTH
from lamella.spreadsheets.animal_rows import AnimalRow, read_animal_row
from lamella.spreadsheets.columns import match_fields
from lamella.spreadsheets.dates import build_date_question, parse_hatch_date
from lamella.spreadsheets.diagnostics import Diagnostics
from lamella.spreadsheets.matching import load_collection, match_rows
from lamella.spreadsheets.parents import CandidateIndex, link_parents
from lamella.spreadsheets.row_reader import RowReader, group_columns
from lamella.spreadsheets.schemas import DateQuestion, ImportCounts, ImportField, ImportOptions, ImportProblemCode
from lamella.spreadsheets.table import Table, read_table


@dataclass(frozen=True)
class ImportPlan:
    table: Table
    fields: list[ImportField]
    date_question: DateQuestion | None
    rows: list[AnimalRow]
    index: CandidateIndex
    diagnostics: Diagnostics

    def count_animals(self) -> ImportCounts:
        live_rows = [row for row in self.rows if not row.is_deleted]
        return ImportCounts(
            new_count=sum(row.is_new for row in live_rows),
            new_active_count=sum(row.is_new and row.status == AnimalStatus.ACTIVE for row in live_rows),
            existing_count=sum(not row.is_new for row in live_rows),
        )


def plan_import(transaction: Transaction, *, owner_id: UUID, content: bytes, options: ImportOptions) -> ImportPlan:
    runtime = transaction.runtime
    runtime.rate_limiter.check_rate(runtime.settings.rate_limits.upload, action="import", subject=owner_id)
    diagnostics = Diagnostics()
    table = read_table(content, diagnostics)
    fields = _select_fields(table, options)
    columns_by_field = group_columns(table.headers, fields)
    readers = [RowReader(row, columns_by_field, diagnostics) for row in table.rows]

    latest_date = transaction.now.astimezone(EASTERNMOST_TIME_ZONE).date()
    date_texts = (reader.get_text(ImportField.HATCH_DATE) for reader in readers)
    question = build_date_question(date_texts, order=options.date_order)
    parse_date = cache(partial(parse_hatch_date, order=question.order if question else None, latest_date=latest_date))
    rows = [
        read_animal_row(reader, default_species=options.default_species, parse_date=parse_date) for reader in readers
    ]

    collection = load_collection(transaction.session, owner_id=owner_id)
    match_rows(rows, collection)
    index = CandidateIndex(rows, collection)
    link_parents([row for row in rows if row.is_new], index)
    _check_note_lengths(rows)
    return ImportPlan(table, fields, question, rows, index, diagnostics)


def _select_fields(table: Table, options: ImportOptions) -> list[ImportField]:
    fields = options.fields or match_fields(table.headers)
    if len(fields) != len(table.headers):
        message = f"fields has {len(fields)} entries, expected column_count={len(table.headers)}"
        raise InvalidInputError("invalid_input", message, fields={"fields": "invalid_length"})
    return fields


def _check_note_lengths(rows: list[AnimalRow]) -> None:
    for row in rows:
        if len(row.notes) > MAX_DESCRIPTION_LENGTH:
            row.reader.add_problem(ImportProblemCode.TOO_LONG, ImportField.NOTES)
