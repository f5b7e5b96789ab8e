import pytest

from tests.support.concurrency import map_concurrently
from tests.support.listings import create_listing, post_listing
from tests.support.records import create_animal
from tests.support.responses import get_error
from tests.support.users import create_breeder


def test_new_listing_is_available(breeder):
    response = post_listing(breeder, create_animal(breeder)["id"])

    assert (response.status_code, response.json()["status"]) == (201, "available")


@pytest.mark.parametrize(
    ("price", "currency", "expected"),
    [("480", "USD", "480.00"), ("1250000.00", "KRW", "1250000"), ("95.125", "KWD", "95.125")],
)
def test_price_has_the_decimals_of_its_currency(breeder, price, currency, expected):
    assert create_listing(breeder, price=price, currency=currency)["price"] == expected


@pytest.mark.parametrize(
    ("price", "currency", "expected_code"),
    [
        ("480.005", "USD", "price_too_precise"),
        ("1000.5", "KRW", "price_too_precise"),
        ("1e-999999", "USD", "price_too_precise"),
        ("480", "ABC", "unknown_currency"),
        ("480", "DEM", "unknown_currency"),
        ("480", "usd", "invalid_input"),
        ("0", "USD", "invalid_input"),
        ("NaN", "USD", "invalid_input"),
        ("1000000000000", "USD", "invalid_input"),
    ],
)
def test_invalid_price_is_rejected(breeder, price, currency, expected_code):
    response = post_listing(breeder, create_animal(breeder)["id"], price=price, currency=currency)

    assert get_error(response) == (422, expected_code)


def test_keeper_cannot_list(breeder, keeper):
    assert get_error(post_listing(keeper, create_animal(breeder)["id"])) == (403, "breeder_required")


def test_animal_of_another_breeder_is_not_found(client, breeder):
    response = post_listing(create_breeder(client), create_animal(breeder)["id"])

    assert get_error(response) == (404, "animal_not_found")


@pytest.mark.parametrize("status", ["sold", "deceased"])
def test_inactive_animal_cannot_be_listed(breeder, status):
    response = post_listing(breeder, create_animal(breeder, status=status)["id"])

    assert get_error(response) == (409, "animal_not_listable")


def test_concurrent_requests_list_an_animal_once(breeder):
    animal_ids = [create_animal(breeder)["id"]] * 4

    status_codes = map_concurrently(lambda animal_id: post_listing(breeder, animal_id).status_code, animal_ids)

    assert sorted(status_codes) == [201, 409, 409, 409]


def test_animal_can_be_listed_again_after_withdrawal(breeder):
    listing = create_listing(breeder, status="withdrawn")

    assert post_listing(breeder, listing["animalId"]).status_code == 201


def test_currencies_have_a_name_and_a_decimal_count(client):
    currencies = client.get("/currencies").json()["items"]

    assert {"code": "KRW", "name": "South Korean Won", "decimalCount": 0} in currencies
