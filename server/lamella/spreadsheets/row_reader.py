"""Access to the cells of a row by field."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from lamella.spreadsheets.cell_text import is_placeholder
from lamella.spreadsheets.columns import fold_header
from lamella.spreadsheets.diagnostics import CellError, Diagnostics
from lamella.spreadsheets.schemas import ImportField, ImportProblemCode, ImportWarningCode
from lamella.spreadsheets.table import TableRow

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    folded_header: str

    def label_text(self, text: str) -> str:
        return f"{self.header}: {text}" if self.header else text


def group_columns(headers: list[str], fields: list[ImportField]) -> dict[ImportField, list[Column]]:
    columns_by_field = defaultdict[ImportField, list[Column]](list)
    for index, (header, field) in enumerate(zip(headers, fields, strict=True)):
        if field != ImportField.IGNORED:
            columns_by_field[field].append(Column(index, header.rstrip("*:"), fold_header(header)))
    return dict(columns_by_field)


@dataclass(frozen=True)
class RowReader:
    row: TableRow
    columns_by_field: dict[ImportField, list[Column]]
    diagnostics: Diagnostics

    def list_cells(self, field: ImportField) -> list[tuple[Column, str]]:
        """Return the cells of `field` that have text."""
        columns = self.columns_by_field.get(field, [])
        return [(column, text) for column in columns if (text := self.row.get_cell(column.index))]

    def get_text(self, field: ImportField) -> str:
        columns = self.columns_by_field.get(field)
        return self.row.get_cell(columns[0].index) if columns else ""

    def get_value(self, field: ImportField) -> str:
        """Like `get_text`, but a placeholder such as `n/a` counts as empty."""
        text = self.get_text(field)
        return "" if is_placeholder(text) else text

    def parse_value(self, field: ImportField, parse_text: Callable[[str], ValueT]) -> ValueT | None:
        """Return None for an empty cell, and for a CellError, which becomes a problem."""
        text = self.get_value(field)
        try:
            return parse_text(text) if text else None
        except CellError as error:
            self.add_problem(error.code, field)
            return None

    def add_problem(self, code: ImportProblemCode, field: ImportField) -> None:
        columns = self.columns_by_field.get(field)
        index = columns[0].index if columns else None
        self.diagnostics.add_problem(code, row_number=self.row.number, column_index=index, value=self.get_text(field))

    def add_warning(self, code: ImportWarningCode, value: str) -> None:
        self.diagnostics.add_warning(code, row_number=self.row.number, value=value)
