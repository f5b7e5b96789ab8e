"""Keyset paging over index scans. The listing id breaks ties, and unknown ages come last in both directions."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, replace
from datetime import date
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import CompoundSelect, Select, SQLColumnExpression, and_, literal_column, or_, select, union
from sqlalchemy.orm import InstrumentedAttribute

from lamella.core.index_hints import force_index
from lamella.core.pagination import decode_cursor
from lamella.search.index_scans import Condition, IndexScan
from lamella.search.models import SearchRow
from lamella.search.schemas import ListingSort, PriceBound

SortValue = UUID | PriceBound | date | None
# The sort value and the id of a listing. A cursor is the sort key of the last listing of a page.
SortKey = tuple[SortValue, UUID]


@dataclass(frozen=True)
class SortOrder:
    get_column: Callable[[type[SearchRow]], InstrumentedAttribute[Any]]
    cursor_type: TypeAdapter[SortKey]
    is_descending: bool = False

    def build_ordering(self, *columns: SQLColumnExpression[Any]) -> list[SQLColumnExpression[Any]]:
        return [column.desc() if self.is_descending else column.asc() for column in columns]

    def build_after_condition(self, column: SQLColumnExpression[Any], value: SortValue) -> Condition:
        return column < value if self.is_descending else column > value


_BY_ID = SortOrder(lambda table: table.listing_id, TypeAdapter(tuple[UUID, UUID]))
_BY_PRICE = SortOrder(lambda table: table.price, TypeAdapter(tuple[PriceBound, UUID]))
_BY_DATE = SortOrder(lambda table: table.hatch_date, TypeAdapter(tuple[date | None, UUID]))

SORT_ORDERS = {
    ListingSort.NEWEST: replace(_BY_ID, is_descending=True),
    ListingSort.PRICE_ASC: _BY_PRICE,
    ListingSort.PRICE_DESC: replace(_BY_PRICE, is_descending=True),
    ListingSort.AGE_ASC: replace(_BY_DATE, is_descending=True),
    ListingSort.AGE_DESC: _BY_DATE,
}


def select_sort_keys(
    scans: list[IndexScan], *, sort: ListingSort, cursor: str | None, limit: int
) -> CompoundSelect[SortValue, UUID]:
    """Select the sort keys of the first `limit` listings after `cursor` in the union of `scans`."""
    order = SORT_ORDERS[sort]
    last_key = None if cursor is None else decode_cursor(cursor, order.cursor_type)
    statements = [statement.limit(limit) for scan in scans for statement in _select_ranges(scan, order, last_key)]
    ordering = order.build_ordering(literal_column("sort_value"), literal_column("listing_id"))
    return union(*statements).order_by(literal_column("sort_value").is_(None), *ordering).limit(limit)


def _select_ranges(scan: IndexScan, order: SortOrder, last_key: SortKey | None) -> Iterator[Select[SortValue, UUID]]:
    """Yield the ordered index ranges of `scan` that follow `last_key`: the known sort values, then the NULLs."""
    value_column, id_column = order.get_column(scan.table), scan.table.listing_id
    rows = select(value_column.label("sort_value"), id_column).where(*scan.conditions)
    if index_name := scan.index_names_by_sort_column.get(value_column.key):
        rows = force_index(rows, scan.table, index_name)
    last_value, last_id = last_key or (None, None)

    if last_id is not None and last_value is None:
        rows = rows.where(order.build_after_condition(id_column, last_id))
    else:
        condition = _build_known_range_condition(scan.table, order, last_key)
        yield rows.where(condition).order_by(*order.build_ordering(value_column, id_column))
    if value_column is scan.table.hatch_date:
        # With `value_column` in its ORDER BY, MySQL would sort the whole range.
        yield rows.where(value_column.is_(None)).order_by(*order.build_ordering(id_column))


def _build_known_range_condition(table: type[SearchRow], order: SortOrder, last_key: SortKey | None) -> Condition:
    value_column = order.get_column(table)
    if last_key is None:
        return value_column.is_not(None)
    last_value, last_id = last_key
    has_later_id = order.build_after_condition(table.listing_id, last_id)
    if value_column is table.listing_id:
        return has_later_id
    # A row comparison, `(a, b) > (x, y)`, would not use the index.
    return or_(order.build_after_condition(value_column, last_value), and_(value_column == last_value, has_later_id))
