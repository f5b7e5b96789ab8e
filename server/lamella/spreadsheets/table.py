"""Finds the table in a CSV file: its delimiter, its header and its data rows."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from lamella.core.body_limit import MEGABYTE
from lamella.core.errors import ContentTooLargeError, InvalidInputError
from lamella.spreadsheets.cell_text import clean_cell
from lamella.spreadsheets.columns import count_known_fields
from lamella.spreadsheets.diagnostics import Diagnostics
from lamella.spreadsheets.schemas import MAX_COLUMN_COUNT, ImportProblemCode, ImportWarningCode

MAX_SPREADSHEET_BYTES = 5 * MEGABYTE
MAX_ROW_COUNT = 10_000
HEADER_SEARCH_ROW_COUNT = 30
# One known word can also be a title, such as `Gecko`.
MIN_HEADER_FIELD_COUNT = 2
DELIMITER_SAMPLE_LENGTH = 65_536
DELIMITERS = ",;\t"
TOTAL_ROW_PATTERN = re.compile(r"(?:grand |sub)?(?:totals?|sum)(?: animals| geckos)?[\W\d]*", re.IGNORECASE)
RULE_ROW_PATTERN = re.compile(r"[-=_*`~ ]+")


@dataclass(frozen=True)
class TableRow:
    # Starts at 1 and counts empty rows, as a spreadsheet program does.
    number: int
    cells: list[str]

    @property
    def values(self) -> list[str]:
        return [cell for cell in self.cells if cell]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: list[TableRow]


def read_table(content: bytes, diagnostics: Diagnostics) -> Table:
    text = _decode_content(content)
    row_iterator = _iterate_rows(
        text, delimiter=_select_delimiter(text[:DELIMITER_SAMPLE_LENGTH]), diagnostics=diagnostics
    )
    rows = list(islice(row_iterator, HEADER_SEARCH_ROW_COUNT))
    if not rows:
        raise InvalidInputError("empty_spreadsheet", "file has no readable row")
    header = _find_header(rows)
    _check_column_count(_count_used_columns(header))
    rows += islice(row_iterator, MAX_ROW_COUNT + 1)
    if sum(row.number > header.number for row in rows) > MAX_ROW_COUNT:
        raise InvalidInputError("too_many_rows", f"file exceeds max_row_count={MAX_ROW_COUNT}")

    data_rows = _select_data_rows(rows, header=header, diagnostics=diagnostics)
    if not data_rows and not diagnostics.list_problems():
        raise InvalidInputError("empty_spreadsheet", f"file has no data below row_number={header.number}")
    headers = header.cells[: max(_count_used_columns(row) for row in (header, *data_rows))]
    _check_column_count(len(headers))
    if count_known_fields(headers) == 0:
        diagnostics.add_warning(ImportWarningCode.UNKNOWN_HEADER, row_number=header.number, value=" ".join(headers))
    return Table(headers=headers, rows=data_rows)


def _check_column_count(column_count: int) -> None:
    if column_count > MAX_COLUMN_COUNT:
        raise InvalidInputError("too_many_columns", f"column_count={column_count} exceeds {MAX_COLUMN_COUNT}")


def _decode_content(content: bytes) -> str:
    if len(content) > MAX_SPREADSHEET_BYTES:
        message = f"byte_count={len(content)} exceeds max_bytes={MAX_SPREADSHEET_BYTES}"
        raise ContentTooLargeError("spreadsheet_too_large", message)
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = f"file is not UTF-8 text at byte_offset={error.start}; save it as CSV UTF-8"
        raise InvalidInputError("not_utf8_csv", message) from error


def _iterate_rows(text: str, *, delimiter: str, diagnostics: Diagnostics) -> Iterator[TableRow]:
    """Yield the rows that have a value, up to the first unreadable one."""
    # Without `strict`, an unclosed quote would swallow the rows below it.
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            if not any(raw_cells):
                continue
            cells = [cell and clean_cell(cell) for cell in raw_cells]
            if any(cells):
                yield TableRow(number=row_number, cells=cells)
    except csv.Error:
        diagnostics.add_problem(ImportProblemCode.UNREADABLE_ROW, row_number=row_number + 1)


def _select_delimiter(text: str) -> str:
    """Prefer the delimiter that reveals the most known headers. Title rows and lists of morphs mislead csv.Sniffer."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        row_iterator = _iterate_rows(text, delimiter=delimiter, diagnostics=Diagnostics())
        rows = list(islice(row_iterator, HEADER_SEARCH_ROW_COUNT))
        return max(map(_score_header, rows), default=0), sum(len(row.cells) > 1 for row in rows)

    return max(DELIMITERS, key=score_delimiter)


def _score_header(row: TableRow) -> int:
    return count_known_fields(row.cells[:MAX_COLUMN_COUNT])


def _find_header(rows: list[TableRow]) -> TableRow:
    """Return the row with the most known headers, or else the first row that is too wide for a title."""
    best_row = max(rows, key=_score_header)
    if _score_header(best_row) >= MIN_HEADER_FIELD_COUNT:
        return best_row
    max_value_count = max(len(row.values) for row in rows)
    return next(row for row in rows if len(row.values) > max_value_count / 2)


def _select_data_rows(rows: list[TableRow], *, header: TableRow, diagnostics: Diagnostics) -> list[TableRow]:
    data_rows = []
    for row in rows:
        if row is header:
            continue
        line = " ".join(row.values)
        is_decoration = TOTAL_ROW_PATTERN.fullmatch(line) or RULE_ROW_PATTERN.fullmatch(line)
        if row.number < header.number or row.cells == header.cells or is_decoration:
            diagnostics.add_warning(ImportWarningCode.SKIPPED_ROW, row_number=row.number, value=line)
        elif _count_used_columns(row) > len(header.cells):
            diagnostics.add_problem(ImportProblemCode.EXTRA_CELLS, row_number=row.number, value=row.values[-1])
        else:
            data_rows.append(row)
    return data_rows


def _count_used_columns(row: TableRow) -> int:
    return max(index for index, cell in enumerate(row.cells) if cell) + 1
