from datetime import timedelta
from uuid import UUID

import pytest

from lamella.notifications.models import NotificationKind
from lamella.notifications.service import notify_users
from tests.support.listings import create_listing, patch_listing, post_listing, update_listing
from tests.support.records import create_animals, get_record, patch_animal
from tests.support.responses import get_error
from tests.support.users import create_breeder


def get_listing(user, listing):
    return user.get(f"/listings/{listing['id']}").json()


def test_edit_keeps_omitted_fields(breeder):
    listing = update_listing(breeder, create_listing(breeder, description="Eats well."), price="455.5")

    assert (listing["price"], listing["description"]) == ("455.50", "Eats well.")


def test_currency_change_is_checked_against_the_stored_price(breeder):
    response = patch_listing(breeder, create_listing(breeder, price="480.50"), currency="JPY")

    assert get_error(response) == (422, "price_too_precise")


def test_listing_of_another_breeder_is_not_found(client, breeder):
    response = patch_listing(create_breeder(client), create_listing(breeder), status="withdrawn")

    assert get_error(response) == (404, "listing_not_found")


@pytest.mark.parametrize(("status", "expected"), [("sold", "sold"), ("reserved", "active"), ("withdrawn", "active")])
def test_only_a_sale_marks_the_animal_sold(breeder, status, expected):
    listing = create_listing(breeder, status=status)

    assert get_record(breeder, "animals", listing["animalId"])["status"] == expected


def test_sale_marks_the_animal_sold_after_an_edit_on_a_server_with_a_faster_clock(breeder, clock):
    listing = create_listing(breeder)
    clock.advance_time(timedelta(seconds=-1))

    update_listing(breeder, listing, status="sold")

    assert get_record(breeder, "animals", listing["animalId"])["status"] == "sold"


def test_repeated_sale_succeeds(breeder):
    assert patch_listing(breeder, create_listing(breeder, status="sold"), status="sold").status_code == 200


def test_relisting_a_sold_listing_makes_the_animal_active(breeder):
    listing = update_listing(breeder, create_listing(breeder, status="sold"), status="available")

    assert get_record(breeder, "animals", listing["animalId"])["status"] == "active"


def test_relisting_a_sold_listing_is_checked_against_the_animal_limit(breeder):
    listing = create_listing(breeder, status="sold")
    create_animals(breeder, 30)

    assert get_error(patch_listing(breeder, listing, status="available")) == (403, "animal_limit_exceeded")


def test_relisting_is_rejected_while_the_animal_has_another_active_listing(breeder):
    listing = create_listing(breeder, status="withdrawn")
    post_listing(breeder, listing["animalId"])

    assert get_error(patch_listing(breeder, listing, status="available")) == (409, "animal_already_listed")


def test_withdrawn_listing_cannot_be_sold(breeder):
    response = patch_listing(breeder, create_listing(breeder, status="withdrawn"), status="sold")

    assert get_error(response) == (409, "listing_withdrawn")


def test_withdrawal_of_a_sold_listing_can_be_undone(breeder):
    listing = update_listing(breeder, create_listing(breeder, status="sold"), status="withdrawn")

    assert update_listing(breeder, listing, status="sold")["status"] == "sold"


def test_listing_follows_an_animal_edit(breeder):
    listing = create_listing(breeder, morphs=["Flame"])

    patch_animal(breeder, listing["animalId"], morphs=["Harlequin"])

    assert get_listing(breeder, listing)["morphs"] == ["Harlequin"]


@pytest.mark.parametrize(("animal_status", "expected"), [("sold", "sold"), ("deceased", "withdrawn")])
def test_listing_ends_when_its_animal_is_no_longer_active(breeder, animal_status, expected):
    listing = create_listing(breeder)

    patch_animal(breeder, listing["animalId"], status=animal_status)

    assert get_listing(breeder, listing)["status"] == expected


@pytest.mark.parametrize("status", ["available", "sold"])
def test_deleting_the_animal_withdraws_its_listing(breeder, status):
    listing = create_listing(breeder, status=status)

    breeder.delete(f"/animals/{listing['animalId']}")

    assert get_listing(breeder, listing)["status"] == "withdrawn"


def test_withdrawal_deletes_the_alerts_of_the_listing(runtime, keeper, breeder):
    listing = create_listing(breeder)
    with runtime.open_transaction() as transaction:
        alert = {"kind": NotificationKind.SAVED_SEARCH, "subject_id": UUID(listing["id"]), "text": "Flame"}
        notify_users(transaction, user_ids=[UUID(keeper.user_id)], **alert)

    update_listing(breeder, listing, status="withdrawn")

    assert keeper.get("/notifications").json()["items"] == []
