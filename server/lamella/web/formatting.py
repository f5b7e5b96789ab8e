"""The text of the public pages. It follows the app's English wording."""

import re
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from urllib.parse import unquote, urlsplit

from babel.dates import format_date
from babel.numbers import format_currency

from lamella.catalog.morphs import HET_PATTERN
from lamella.listings.cards import ListingSummary
from lamella.search.age import calculate_latest_hatch_date, get_month_index

LOCALE = "en_US"


def join_with_dots(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)


def format_count(count: int, singular_noun: str) -> str:
    return f"1 {singular_noun}" if count == 1 else f"{count:,} {singular_noun}s"


def format_price(price: Decimal, currency: str) -> str:
    """A whole amount has no decimals: $480, but $480.50."""
    if price == price.to_integral_value():
        return format_currency(price, currency, format="¤#,##0", currency_digits=False, locale=LOCALE)
    return format_currency(price, currency, locale=LOCALE)


def format_calendar_date(calendar_date: date) -> str:
    return format_date(calendar_date, locale=LOCALE)


def format_age(hatch_date: date | None, current_date: date) -> str:
    if hatch_date is None:
        return "Age unknown"
    age_months = max(0, get_month_index(current_date) - get_month_index(hatch_date))
    if hatch_date > calculate_latest_hatch_date(age_months=age_months, reference_date=current_date):
        age_months -= 1
    return format_count(age_months, "month") if age_months else "Under a month"


def is_het(morph: str) -> bool:
    return HET_PATTERN.fullmatch(morph) is not None


def format_morph_title(morphs: Sequence[str]) -> str:
    return " ".join(morph for morph in morphs if not is_het(morph)) or "Normal"


def format_animal_facts(listing: ListingSummary, current_date: date) -> str:
    return join_with_dots(listing.sex.capitalize(), format_age(listing.hatch_date, current_date))


def format_link(url: str) -> str:
    """Return `url` without its scheme, credentials, `www.` and query."""
    parts = urlsplit(url)
    return f"{parts.hostname}{unquote(parts.path)}".removeprefix("www.").rstrip("/")


def split_paragraphs(text: str) -> list[str]:
    return re.split(r"\n\s*\n", text.strip())
