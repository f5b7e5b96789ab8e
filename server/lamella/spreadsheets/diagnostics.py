"""Collects the problems and warnings of one file."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import islice
from typing import TypeVar

from lamella.spreadsheets.schemas import ImportProblem, ImportProblemCode, ImportWarning, ImportWarningCode

MAX_SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 60

SampleT = TypeVar("SampleT")


class CellError(ValueError):
    def __init__(self, code: ImportProblemCode) -> None:
        super().__init__(code)
        self.code = code


class Diagnostics:
    def __init__(self) -> None:
        self._problems_by_cell: dict[tuple[int, int | None], ImportProblem] = {}
        self._warnings_by_code: dict[ImportWarningCode, list[tuple[int, str]]] = defaultdict(list)

    def add_problem(
        self, code: ImportProblemCode, *, row_number: int, column_index: int | None = None, value: str = ""
    ) -> None:
        """A cell keeps its first problem, of which any later one is a consequence."""
        problem = ImportProblem(
            code=code, row_number=row_number, column_index=column_index, value=truncate_sample(value)
        )
        self._problems_by_cell.setdefault((row_number, column_index), problem)

    def list_problems(self) -> list[ImportProblem]:
        problems = self._problems_by_cell.values()
        return sorted(problems, key=lambda problem: (problem.row_number, problem.column_index or 0))

    def add_warning(self, code: ImportWarningCode, *, row_number: int, value: str) -> None:
        self._warnings_by_code[code].append((row_number, value))

    def summarize_warnings(self) -> list[ImportWarning]:
        return [
            ImportWarning(
                code=code,
                row_count=len({row_number for row_number, _ in warnings}),
                row_numbers=take_samples(row_number for row_number, _ in warnings),
                values=take_samples(truncate_sample(value) for _, value in warnings),
            )
            for code in ImportWarningCode
            if (warnings := self._warnings_by_code.get(code))
        ]


def take_samples(values: Iterable[SampleT]) -> list[SampleT]:
    """Return the first distinct `values`."""
    return list(islice(dict.fromkeys(values), MAX_SAMPLE_COUNT))


def truncate_sample(text: str) -> str:
    line = text.replace("\n", " ")
    return line if len(line) <= MAX_SAMPLE_LENGTH else f"{line[:MAX_SAMPLE_LENGTH]}…"
