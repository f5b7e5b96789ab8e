"""Keyset paging over index scans. The listing id breaks ties, and unknown ages come last in both directions."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, and_, asc, desc, or_, select, true, union
from sqlalchemy.orm import InstrumentedAttribute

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
    is_descending: bool


_ID_CURSOR = TypeAdapter[SortKey](tuple[UUID, UUID])
_PRICE_CURSOR = TypeAdapter[SortKey](tuple[PriceBound, UUID])
_DATE_CURSOR = TypeAdapter[SortKey](tuple[date | None, UUID])

SORT_ORDERS = {
    ListingSort.NEWEST: SortOrder(lambda table: table.listing_id, _ID_CURSOR, is_descending=True),
    ListingSort.PRICE_ASC: SortOrder(lambda table: table.price, _PRICE_CURSOR, is_descending=False),
    ListingSort.PRICE_DESC: SortOrder(lambda table: table.price, _PRICE_CURSOR, is_descending=True),
    ListingSort.AGE_ASC: SortOrder(lambda table: table.hatch_date, _DATE_CURSOR, is_descending=True),
    ListingSort.AGE_DESC: SortOrder(lambda table: table.hatch_date, _DATE_CURSOR, is_descending=False),
}


def select_sort_keys(
    scans: list[IndexScan], *, sort: ListingSort, cursor: str | None, limit: int
) -> Select[SortValue, UUID]:
    """Select the sort keys of the first `limit` listings after `cursor` in the union of `scans`."""
    order = SORT_ORDERS[sort]
    apply_direction = desc if order.is_descending else asc
    last_key = None if cursor is None else decode_cursor(cursor, order.cursor_type)

    statements = []
    for scan in scans:
        column = order.get_column(scan.table)
        statement = select(column.label("sort_value"), scan.table.listing_id).where(*scan.conditions)
        statement = statement.order_by(apply_direction(column), apply_direction(scan.table.listing_id)).limit(limit)
        statements += [statement.where(condition) for condition in _list_ranges_after(last_key, scan.table, order)]

    sort_value, listing_id = union(*statements).subquery().c
    ordering = (sort_value.is_(None), apply_direction(sort_value), apply_direction(listing_id))
    return select(sort_value, listing_id).order_by(*ordering).limit(limit)


def _list_ranges_after(last_key: SortKey | None, table: type[SearchRow], order: SortOrder) -> list[Condition]:
    """Return the index ranges that follow `last_key`. NULL values are a range of their own."""

    def build_after_condition(compared_column: InstrumentedAttribute[Any], value: SortValue) -> Condition:
        return compared_column < value if order.is_descending else compared_column > value

    column = order.get_column(table)
    is_nullable = column is table.hatch_date
    if last_key is None:
        return [column.is_not(None), column.is_(None)] if is_nullable else [true()]

    last_value, last_id = last_key
    has_later_id = build_after_condition(table.listing_id, last_id)
    if column is table.listing_id:
        return [has_later_id]
    if last_value is None:
        return [and_(column.is_(None), has_later_id)]
    # A row comparison, `(a, b) > (x, y)`, would not use the index.
    has_later_key = or_(build_after_condition(column, last_value), and_(column == last_value, has_later_id))
    return [has_later_key, column.is_(None)] if is_nullable else [has_later_key]
