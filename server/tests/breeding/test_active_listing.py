import pytest

from tests.support.listings import create_listing, hide_listing, post_listing, update_listing
from tests.support.records import create_animal, get_records, patch_animal


def get_synced_listing(breeder, send_write):
    """Call `send_write`, and return the `activeListing` of the one animal that the next sync brings."""
    revision = get_records(breeder)["revision"]
    send_write()
    [animal] = get_records(breeder, since_revision=revision)["animals"]
    return animal["activeListing"]


def test_new_listing_is_synced(breeder):
    animal_id = create_animal(breeder)["id"]

    assert get_synced_listing(breeder, lambda: post_listing(breeder, animal_id))["status"] == "available"


def test_new_price_is_synced(breeder):
    listing = create_listing(breeder)

    active_listing = get_synced_listing(breeder, lambda: update_listing(breeder, listing, price="9000", currency="KRW"))

    assert active_listing == {"id": listing["id"], "status": "available", "price": "9000", "currency": "KRW"}


@pytest.mark.parametrize("previous_status", ["available", "sold", "withdrawn"])
def test_reservation_is_synced(breeder, previous_status):
    listing = create_listing(breeder, status=previous_status)

    active_listing = get_synced_listing(breeder, lambda: update_listing(breeder, listing, status="reserved"))

    assert active_listing["status"] == "reserved"


@pytest.mark.parametrize("status", ["sold", "withdrawn"])
def test_ended_listing_is_cleared(breeder, status):
    listing = create_listing(breeder)

    assert get_synced_listing(breeder, lambda: update_listing(breeder, listing, status=status)) is None


@pytest.mark.parametrize("status", ["sold", "deceased"])
def test_listing_of_inactive_animal_is_cleared(breeder, status):
    animal_id = create_listing(breeder)["animalId"]

    assert get_synced_listing(breeder, lambda: patch_animal(breeder, animal_id, status=status)) is None


def test_listing_of_deleted_animal_is_cleared(breeder):
    animal_id = create_listing(breeder)["animalId"]

    assert get_synced_listing(breeder, lambda: breeder.delete(f"/animals/{animal_id}")) is None


def test_hidden_listing_is_cleared(breeder, runtime):
    listing = create_listing(breeder)

    assert get_synced_listing(breeder, lambda: hide_listing(runtime, listing)) is None


def test_unhidden_listing_is_synced(breeder, runtime):
    listing = create_listing(breeder)
    hide_listing(runtime, listing)

    assert get_synced_listing(breeder, lambda: hide_listing(runtime, listing, hidden=False))["id"] == listing["id"]


def test_patch_animal_returns_second_listing(breeder):
    animal_id = create_listing(breeder, status="withdrawn")["animalId"]
    listing = post_listing(breeder, animal_id).json()

    assert patch_animal(breeder, animal_id, name="June").json()["activeListing"]["id"] == listing["id"]
