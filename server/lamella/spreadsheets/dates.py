"""Dates as people and spreadsheet programs write them."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from babel.dates import get_month_names

from lamella.breeding.schemas import MAX_YEAR, MIN_YEAR
from lamella.spreadsheets.cell_text import fold_cell
from lamella.spreadsheets.diagnostics import CellError
from lamella.spreadsheets.schemas import DateOrder, DateQuestion, DateReading, ImportProblemCode

MONTHS_BY_NAME = {
    name.lower()[:length]: month for month, name in get_month_names(locale="en").items() for length in (3, 4, None)
}
TIME_SUFFIX_PATTERN = re.compile(r",?[ t]\d\d?:\d\d.*")
SERIAL_NUMBER_PATTERN = re.compile(r"\d{5}(?:[.,]\d+)?")

FULL_YEAR = r"(?P<year>\d{4})"
SHORT_YEAR = r"(?P<year>\d\d)"
ANY_YEAR = r"(?P<year>\d{4}|\d\d)"
MONTH_NUMBER = r"(?P<month>\d\d?)"
MONTH_NAME = r"(?P<month>[a-z]{3,9})"
ANY_MONTH = r"(?P<month>\d\d?|[a-z]{3,9})"
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"


def _compile_pattern(*parts: str) -> re.Pattern[str]:
    return re.compile("[-/., ]+".join(parts))


YEAR_PATTERN = re.compile(rf"{FULL_YEAR}(?:[.,]0)?")
UNAMBIGUOUS_PATTERNS = (
    _compile_pattern(FULL_YEAR, ANY_MONTH, DAY),
    _compile_pattern(DAY, MONTH_NAME, ANY_YEAR),
    _compile_pattern(MONTH_NAME, DAY, ANY_YEAR),
    _compile_pattern(ANY_MONTH, FULL_YEAR),
    _compile_pattern(FULL_YEAR, ANY_MONTH),
)
PATTERNS_BY_ORDER = {
    DateOrder.DAY_FIRST: _compile_pattern(DAY, MONTH_NUMBER, ANY_YEAR),
    DateOrder.MONTH_FIRST: _compile_pattern(MONTH_NUMBER, DAY, ANY_YEAR),
    DateOrder.YEAR_FIRST: _compile_pattern(SHORT_YEAR, MONTH_NUMBER, DAY),
}


@dataclass(frozen=True)
class ParsedDate:
    year: int
    # None if the text has only a year, or a year and a month.
    full_date: date | None


def parse_season(text: str) -> int:
    match = YEAR_PATTERN.fullmatch(fold_cell(text))
    if not match or not MIN_YEAR <= int(match["year"]) <= MAX_YEAR:
        raise CellError(ImportProblemCode.INVALID_SEASON)
    return int(match["year"])


def parse_hatch_date(text: str, *, order: DateOrder | None, latest_date: date) -> ParsedDate:
    text = _remove_time(text)
    if SERIAL_NUMBER_PATTERN.fullmatch(text):
        # Day 0 is in 1899 or in 1904, by a setting of the workbook that a CSV file lacks.
        raise CellError(ImportProblemCode.SERIAL_DATE)
    match = next(filter(None, (pattern.fullmatch(text) for pattern in (YEAR_PATTERN, *UNAMBIGUOUS_PATTERNS))), None)
    value = _build_date(match) if match else _select_reading(_list_readings(text), order)
    if value is None:
        raise CellError(ImportProblemCode.INVALID_DATE)
    if value > latest_date:
        raise CellError(ImportProblemCode.FUTURE_DATE)
    is_partial = match is not None and "day" not in match.groupdict()
    return ParsedDate(year=value.year, full_date=None if is_partial else value)


def build_date_question(texts: Iterable[str], *, order: DateOrder | None) -> DateQuestion | None:
    """Return None if no text has two readings. Without `order`, an order is set only if no other fits all `texts`."""
    readings_by_text = {text: _list_readings(_remove_time(text)) for text in dict.fromkeys(texts)}
    possible_orders = set(DateOrder).intersection(*filter(None, readings_by_text.values()))
    if order is None and len(possible_orders) == 1:
        (order,) = possible_orders
    text = max(readings_by_text, key=lambda text: _count_dates(readings_by_text[text]), default=None)
    if text is None or _count_dates(readings_by_text[text]) <= 1:
        return None
    readings = [DateReading(order=order, date=value) for order, value in readings_by_text[text].items()]
    return DateQuestion(text=text, readings=readings, order=order)


def _remove_time(text: str) -> str:
    return TIME_SUFFIX_PATTERN.sub("", fold_cell(text))


def _list_readings(text: str) -> dict[DateOrder, date]:
    return {
        order: value
        for order, pattern in PATTERNS_BY_ORDER.items()
        if (match := pattern.fullmatch(text)) and (value := _build_date(match))
    }


def _count_dates(readings: dict[DateOrder, date]) -> int:
    return len(set(readings.values()))


def _select_reading(readings: dict[DateOrder, date], order: DateOrder | None) -> date | None:
    if order is not None:
        return readings.get(order)
    if _count_dates(readings) > 1:
        raise CellError(ImportProblemCode.AMBIGUOUS_DATE)
    return next(iter(readings.values()), None)


def _build_date(match: re.Match[str]) -> date | None:
    """Return the first day of the period in `match`, or None if there is no such date since MIN_YEAR."""
    parts = {"month": "1", "day": "1"} | match.groupdict()
    year = int(parts["year"])
    if len(parts["year"]) == 2:
        year += 1900 if 1900 + year >= MIN_YEAR else 2000
    try:
        value = date(year, MONTHS_BY_NAME.get(parts["month"]) or int(parts["month"]), int(parts["day"]))
    except ValueError:
        return None
    return value if value.year >= MIN_YEAR else None
