import random
from datetime import date, timedelta
from itertools import product

import pytest
from hypothesis import given, settings, strategies

from lamella.search.age import calculate_latest_hatch_date
from tests.support.listings import update_listing
from tests.support.records import patch_animal
from tests.support.search import (
    PRICES,
    REFERENCE_DATES,
    calculate_age_months,
    draw_filters,
    filter_in_memory,
    generate_animal_fields,
    search_names,
    seed_marketplace,
    sort_in_memory,
)

SORTS = ["newest", "price_asc", "price_desc", "age_asc", "age_desc"]


@strategies.composite
def draw_dated_filters(draw):
    return draw(draw_filters()) | {"referenceDate": draw(strategies.sampled_from(REFERENCE_DATES))}


@pytest.fixture
def listings(client):
    return seed_marketplace(client, listing_count=48)


@pytest.fixture
def edited_listings(listings):
    generator = random.Random(2)
    for listing in listings[::2]:
        animal_fields, price = generate_animal_fields(generator), generator.choice(PRICES)
        update_listing(listing["breeder"], listing, price=price)
        patch_animal(listing["breeder"], listing["animalId"], **animal_fields).raise_for_status()
        listing.update(animal_fields, price=price)
    return listings


def list_expected_names(listings, parameters):
    return [listing["name"] for listing in sort_in_memory(filter_in_memory(listings, parameters), parameters["sort"])]


@settings(max_examples=200)
@given(filters=draw_dated_filters(), sort=strategies.sampled_from(SORTS), limit=strategies.integers(3, 12))
def test_paging_equals_in_memory_filter(keeper, listings, filters, sort, limit):
    parameters = filters | {"sort": sort}

    assert search_names(keeper, limit=limit, **parameters) == list_expected_names(listings, parameters)


@given(filters=draw_dated_filters(), sort=strategies.sampled_from(SORTS))
def test_paging_equals_in_memory_filter_after_edits(keeper, edited_listings, filters, sort):
    parameters = filters | {"sort": sort}

    assert search_names(keeper, limit=10, **parameters) == list_expected_names(edited_listings, parameters)


@given(filters=draw_dated_filters())
def test_count_equals_in_memory_filter(keeper, listings, filters):
    response = keeper.get("/listings/count", params=filters)

    assert response.json() == {"count": len(filter_in_memory(listings, filters)), "isCapped": False}


@given(filters=draw_dated_filters())
def test_morph_count_equals_result_count_of_choosing_that_morph(keeper, listings, filters):
    required_morphs = filters.get("morph", []) if filters["morphMatch"] == "all" else []

    items = keeper.get("/listings/morph-counts", params=filters).json()["items"]

    for item in items:
        assert item["count"] == len(filter_in_memory(listings, filters | {"morph": [*required_morphs, item["name"]]}))


def test_latest_hatch_date_agrees_with_displayed_age_on_every_day_around_a_leap_year():
    days = [date(2023, 12, 1) + timedelta(days=offset) for offset in range(490)]

    for hatch_date, reference_date in product(days[:125], days):
        age_months = calculate_age_months(hatch_date.isoformat(), reference_date.isoformat())

        assert hatch_date <= calculate_latest_hatch_date(age_months=age_months, reference_date=reference_date)
        assert hatch_date > calculate_latest_hatch_date(age_months=age_months + 1, reference_date=reference_date)
