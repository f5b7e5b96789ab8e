"""Prices: decimals in an ISO 4217 currency, which are never converted."""

from decimal import Decimal
from typing import Annotated

from babel.core import get_global
from babel.numbers import get_currency_precision, get_territory_currencies
from pydantic import Field, StringConstraints

from lamella.core.errors import InvalidInputError

Price = Annotated[Decimal, Field(gt=0, lt=10**12)]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]

# Legal tender only: ISO 4217 also has codes for withdrawn currencies, metals and tests.
CURRENCY_CODES = frozenset(
    currency for territory in get_global("territory_currencies") for currency in get_territory_currencies(territory)
)


def quantize_price(price: Decimal, *, currency: str) -> Decimal:
    """Return `price` with the decimals of `currency`: 480.00 for USD, 1250000 for KRW."""
    return round(price, get_currency_precision(currency))


def check_price(price: Decimal, *, currency: str) -> None:
    if currency not in CURRENCY_CODES:
        raise InvalidInputError(
            "unknown_currency", f"currency={currency} is not legal tender", fields={"currency": "unknown_currency"}
        )
    if quantize_price(price, currency=currency) != price:
        raise InvalidInputError(
            "price_too_precise",
            f"price has more than decimal_count={get_currency_precision(currency)} of currency={currency}",
            fields={"price": "price_too_precise"},
        )
