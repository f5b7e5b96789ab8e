import pytest
from sqlalchemy import event

from lamella.search import service
from tests.support.listings import create_listing, hide_listing, update_listing
from tests.support.responses import get_error
from tests.support.search import search_names
from tests.support.users import create_keeper


@pytest.mark.parametrize("status", ["reserved", "sold", "withdrawn"])
def test_search_omits_unavailable_listing(keeper, breeder, status):
    create_listing(breeder, status=status)

    assert search_names(keeper) == []


def test_search_shows_listing_that_is_available_again(keeper, breeder):
    listing = create_listing(breeder, name="Juniper", status="reserved")

    update_listing(breeder, listing, status="available")

    assert search_names(keeper) == ["Juniper"]


def test_search_omits_hidden_listing(runtime, keeper, breeder):
    hide_listing(runtime, create_listing(breeder))

    assert search_names(keeper) == []


def test_search_omits_listings_of_deleted_account(keeper, breeder):
    create_listing(breeder, morphs=["Flame"])

    breeder.delete("/me").raise_for_status()

    assert keeper.get("/listings/count", params={"morph": "Flame"}).json()["count"] == 0


def test_morph_filter_accepts_alias(keeper, breeder):
    create_listing(breeder, name="Juniper", morphs=["Lilly White"])

    assert search_names(keeper, morph="lily white") == ["Juniper"]


def test_morph_filter_prefers_trait_to_alias_of_other_species(keeper, breeder):
    create_listing(breeder, name="Crested", morphs=["Patternless"])
    create_listing(breeder, name="Leopard", species="leopard_gecko", morphs=["Murphy Patternless"])

    assert search_names(keeper, morph="Patternless") == ["Crested"]


def test_dalmatian_filter_omits_super_dalmatian(keeper, breeder):
    create_listing(breeder, morphs=["Super Dalmatian"])

    assert search_names(keeper, morph="Dalmatian") == []


@pytest.mark.parametrize(
    ("hatch_date", "reference_date", "age_months"),
    [
        ("2025-12-01", "2025-12-31", 0),
        ("2025-12-01", "2026-01-01", 1),
        ("2026-01-31", "2026-02-27", 0),
        ("2026-01-31", "2026-02-28", 1),
        ("2024-02-29", "2025-02-28", 12),
        ("2026-06-15", "2026-06-14", 0),
    ],
)
def test_age_filter_counts_whole_calendar_months(keeper, breeder, hatch_date, reference_date, age_months):
    create_listing(breeder, name="Juniper", hatchDate=hatch_date)

    names = search_names(keeper, minAgeMonths=age_months, maxAgeMonths=age_months, referenceDate=reference_date)

    assert names == ["Juniper"]


def test_age_filter_defaults_to_date_in_viewer_time_zone(client, breeder):
    # It is noon on June 15 in UTC, and June 16 in Auckland.
    viewer = create_keeper(client, timeZone="Pacific/Auckland")
    create_listing(breeder, name="Juniper", hatchDate="2026-05-16")

    assert search_names(viewer, minAgeMonths=1) == ["Juniper"]


def test_currencies_are_ordered_by_listing_count(keeper, breeder):
    for currency in ["EUR", "KRW", "KRW"]:
        create_listing(breeder, currency=currency)

    assert keeper.get("/listings/currencies").json() == {"currencies": ["KRW", "EUR"]}


def test_count_is_capped(monkeypatch, keeper, breeder):
    monkeypatch.setattr(service, "MAX_RESULT_COUNT", 2)
    for _ in range(3):
        create_listing(breeder)

    assert keeper.get("/listings/count").json() == {"count": 2, "isCapped": True}


def test_search_rejects_cursor_of_other_sort(keeper, breeder):
    create_listing(breeder)
    create_listing(breeder)
    cursor = keeper.get("/listings", params={"limit": 1}).json()["nextCursor"]

    response = keeper.get("/listings", params={"cursor": cursor, "sort": "price_asc"})

    assert get_error(response) == (422, "invalid_cursor")


@pytest.mark.parametrize(
    "parameters",
    [{"minAgeMonths": -1}, {"maxAgeMonths": 1201}, {"referenceDate": "0001-01-01"}, {"minPrice": "1e99"}],
)
def test_search_rejects_value_out_of_range(keeper, parameters):
    assert get_error(keeper.get("/listings", params=parameters)) == (422, "invalid_input")


def test_price_filter_accepts_zero_with_huge_exponent(keeper, breeder):
    create_listing(breeder, name="Juniper")

    assert search_names(keeper, minPrice="0e-100000000") == ["Juniper"]


def test_page_with_every_filter_runs_five_statements(runtime, keeper, breeder):
    create_listing(breeder, name="Juniper", morphs=["Lilly White", "Flame"], hatchDate="2026-01-01")
    filters = {"query": "fern crested", "morph": ["Lilly White", "Flame"], "sex": "female", "maxAgeMonths": 12}
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(runtime.engine, "before_cursor_execute", record_statement, named=True)
    names = search_names(keeper, sort="price_asc", **filters)
    event.remove(runtime.engine, "before_cursor_execute", record_statement)

    assert names == ["Juniper"]
    assert len(statements) == 5
