from tests.support.concurrency import map_concurrently
from tests.support.listings import create_listing
from tests.support.responses import collect_pages, get_error
from tests.support.search import save_search


def post_age_search(user, min_age_months):
    return user.post("/saved-searches", json={"filters": {"minAgeMonths": min_age_months}})


def test_saving_same_filters_in_other_order_adds_nothing(keeper):
    saved_search = save_search(keeper, morph=["Flame", "Axanthic"])

    save_search(keeper, morph=["Axanthic", "Flame"])

    assert collect_pages(keeper, "/saved-searches") == [saved_search]


def test_saving_again_enables_search(keeper):
    keeper.patch(f"/saved-searches/{save_search(keeper)['id']}", json={"isEnabled": False}).raise_for_status()

    assert save_search(keeper)["isEnabled"] is True


def test_price_range_is_saved_with_commonest_currency(keeper, breeder):
    create_listing(breeder, currency="EUR")

    assert save_search(keeper, maxPrice="300")["filters"]["currency"] == "EUR"


def test_twenty_first_search_is_rejected(keeper):
    for min_age_months in range(20):
        post_age_search(keeper, min_age_months).raise_for_status()

    assert get_error(post_age_search(keeper, 20)) == (409, "saved_search_limit_exceeded")


def test_limit_holds_under_concurrent_requests(keeper):
    map_concurrently(lambda min_age_months: post_age_search(keeper, min_age_months), range(25))

    assert len(collect_pages(keeper, "/saved-searches")) == 20


def test_delete_removes_search(keeper):
    keeper.delete(f"/saved-searches/{save_search(keeper)['id']}").raise_for_status()

    assert collect_pages(keeper, "/saved-searches") == []


def test_list_omits_searches_of_other_user(keeper, breeder):
    save_search(keeper)

    assert collect_pages(breeder, "/saved-searches") == []


def test_other_user_cannot_switch_search(keeper, breeder):
    response = breeder.patch(f"/saved-searches/{save_search(keeper)['id']}", json={"isEnabled": False})

    assert get_error(response) == (404, "saved_search_not_found")


def test_other_user_cannot_delete_search(keeper, breeder):
    response = breeder.delete(f"/saved-searches/{save_search(keeper)['id']}")

    assert get_error(response) == (404, "saved_search_not_found")
