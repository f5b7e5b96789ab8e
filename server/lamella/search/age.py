"""Converts ages in whole calendar months to hatch dates. The app's `calculateAgeMonths` is the inverse."""

from calendar import monthrange
from datetime import date

MONTHS_PER_YEAR = 12


def get_month_index(calendar_date: date) -> int:
    return calendar_date.year * MONTHS_PER_YEAR + calendar_date.month - 1


def calculate_latest_hatch_date(*, age_months: int, reference_date: date) -> date:
    """Return the latest hatch date of an animal that is at least `age_months` old on `reference_date`."""
    if age_months == 0:
        # A breeder's today can be a viewer's tomorrow, and that animal is 0 months old too.
        return date.max
    year, month_offset = divmod(get_month_index(reference_date) - age_months, MONTHS_PER_YEAR)
    month_end = _get_month_end(date(year, month_offset + 1, 1))
    # On February 28, the animals hatched on January 29 to 31 complete their month too.
    if reference_date == _get_month_end(reference_date):
        return month_end
    return month_end.replace(day=min(reference_date.day, month_end.day))


def _get_month_end(calendar_date: date) -> date:
    _, day_count = monthrange(calendar_date.year, calendar_date.month)
    return calendar_date.replace(day=day_count)
