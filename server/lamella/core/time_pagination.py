"""Keyset pagination by time, for rows whose id order is not their display order."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy.orm import InstrumentedAttribute

from lamella.core.pagination import PageParameters, SelectT, decode_cursor

# The bounds keep the conversion to UTC from overflowing.
CursorTime = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC))]
TIME_AND_ID_CURSOR = TypeAdapter(tuple[CursorTime, UUID])


def select_latest_page(
    statement: SelectT,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    page: PageParameters,
) -> SelectT:
    """Restrict `statement` to the rows for `split_page`, latest first. The sort key is `(time, id)`."""
    if page.cursor is not None:
        last_time, last_id = decode_cursor(page.cursor, TIME_AND_ID_CURSOR)
        statement = statement.where((time_column < last_time) | ((time_column == last_time) & (id_column < last_id)))
    return statement.order_by(time_column.desc(), id_column.desc()).limit(page.limit + 1)
