"""Rules for calendar dates."""

from datetime import date, datetime, timedelta, timezone

from lamella.core.errors import InvalidInputError

# Kiribati's Line Islands, where each date begins.
EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))


def check_not_future(value: date | None, *, now: datetime, field_name: str) -> None:
    """Raise InvalidInputError if `value` has not begun in any time zone."""
    latest_date = now.astimezone(EASTERNMOST_TIME_ZONE).date()
    if value is not None and value > latest_date:
        message = f"{field_name}={value} is after latest_date={latest_date}"
        raise InvalidInputError("future_date", message, fields={field_name: "future_date"})


def check_hatch_after_lay(*, laid_on: date, hatched_on: date | None, field_name: str) -> None:
    if hatched_on is not None and hatched_on < laid_on:
        message = f"hatched_on={hatched_on} is before laid_on={laid_on}"
        raise InvalidInputError("hatch_before_lay", message, fields={field_name: "hatch_before_lay"})
