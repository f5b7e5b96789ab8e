from datetime import date
from decimal import Decimal

import pytest

from lamella.web.formatting import format_age, format_link, format_price


@pytest.mark.parametrize(
    ("price", "currency", "expected_text"),
    [("480.00", "USD", "$480"), ("480.50", "USD", "$480.50"), ("1250000", "KRW", "₩1,250,000")],
)
def test_price_has_decimals_only_if_it_is_not_whole(price, currency, expected_text):
    assert format_price(Decimal(price), currency) == expected_text


@pytest.mark.parametrize(
    ("hatch_date", "current_date", "expected_text"),
    [
        (date(2025, 12, 1), date(2025, 12, 31), "Under a month"),
        (date(2025, 12, 1), date(2026, 1, 1), "1 month"),
        (date(2026, 1, 31), date(2026, 2, 27), "Under a month"),
        (date(2026, 1, 31), date(2026, 2, 28), "1 month"),
        (date(2026, 3, 1), date(2026, 2, 28), "Under a month"),
        (date(2025, 1, 10), date(2026, 3, 10), "14 months"),
        (None, date(2026, 1, 1), "Age unknown"),
    ],
)
def test_age_is_whole_calendar_months(hatch_date, current_date, expected_text):
    assert format_age(hatch_date, current_date) == expected_text


@pytest.mark.parametrize(
    ("url", "expected_text"),
    [("https://www.photos.example/fern/?ref=1", "photos.example/fern"), ("https://a.example@b.example/", "b.example")],
)
def test_link_text_is_the_host_and_path(url, expected_text):
    assert format_link(url) == expected_text
