"""Keyset pagination: `{items, nextCursor}`, where the cursor encodes the sort key of the last item."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from lamella.core.errors import InvalidInputError
from lamella.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 24
MAX_PAGE_SIZE = 100
ID_CURSOR = TypeAdapter(UUID)

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageParameters(ApiModel):
    cursor: str | None = Field(default=None, max_length=400)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


PageQuery = Annotated[PageParameters, Query()]


def encode_cursor(sort_key: object) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor was not issued for this list and sort") from error


def select_newest_page(statement: SelectT, id_column: InstrumentedAttribute[UUID], page: PageParameters) -> SelectT:
    """Restrict `statement` to the rows for `split_page`, in descending order of the UUIDv7 `id_column`."""
    if page.cursor is not None:
        statement = statement.where(id_column < decode_cursor(page.cursor, ID_CURSOR))
    return statement.order_by(id_column.desc()).limit(page.limit + 1)


def split_page(
    rows: Sequence[ItemT], *, limit: int, get_sort_key: Callable[[ItemT], object]
) -> tuple[Sequence[ItemT], str | None]:
    """Return the page and its next cursor. `rows` comes from a query with LIMIT `limit + 1`."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_sort_key(rows[limit - 1]))
