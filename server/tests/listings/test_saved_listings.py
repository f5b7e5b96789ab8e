from uuid import uuid4

import pytest

from lamella.listings import saved_service
from tests.support.listings import create_listing, hide_listing, update_listing
from tests.support.responses import collect_pages, get_error


def save_listing(user, listing):
    return user.put(f"/me/saved-listings/{listing['id']}")


def list_saved_entries(user):
    return collect_pages(user, "/me/saved-listings", limit=1)


@pytest.fixture
def saved_listing(keeper, breeder):
    listing = create_listing(breeder)
    save_listing(keeper, listing).raise_for_status()
    return listing


def test_most_recently_saved_listing_comes_first(keeper, breeder):
    older_listing, newer_listing = create_listing(breeder, name="Ash"), create_listing(breeder, name="Birch")
    save_listing(keeper, newer_listing)
    save_listing(keeper, older_listing)

    assert [entry["listing"]["name"] for entry in list_saved_entries(keeper)] == ["Ash", "Birch"]


def test_second_save_changes_nothing(keeper, saved_listing):
    save_listing(keeper, saved_listing).raise_for_status()

    assert keeper.get("/me/saved-listing-ids").json() == {"listingIds": [saved_listing["id"]]}


def test_unsaved_listing_leaves_the_list(keeper, saved_listing):
    keeper.delete(f"/me/saved-listings/{saved_listing['id']}")

    assert list_saved_entries(keeper) == []


def test_list_belongs_to_one_user(breeder, saved_listing):
    assert list_saved_entries(breeder) == []


def test_entry_has_the_current_status(keeper, breeder, saved_listing):
    update_listing(breeder, saved_listing, status="sold")

    assert list_saved_entries(keeper)[0]["listing"]["status"] == "sold"


def test_withdrawn_entry_shows_nothing_of_the_animal(keeper, breeder, saved_listing):
    update_listing(breeder, saved_listing, status="withdrawn")

    assert list_saved_entries(keeper) == [{"id": saved_listing["id"], "listing": None}]


def test_hidden_listing_leaves_the_list(runtime, keeper, saved_listing):
    hide_listing(runtime, saved_listing)

    assert list_saved_entries(keeper) == []


def test_unknown_listing_cannot_be_saved(keeper):
    assert get_error(save_listing(keeper, {"id": uuid4()})) == (404, "listing_not_found")


def test_save_is_rejected_at_the_maximum_count(monkeypatch, keeper, breeder, saved_listing):
    monkeypatch.setattr(saved_service, "MAX_SAVED_LISTING_COUNT", 1)

    assert get_error(save_listing(keeper, create_listing(breeder))) == (409, "saved_listing_limit_exceeded")
