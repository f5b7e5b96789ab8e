"""No user can read, change or refer to the breeding records of another."""

import pytest

from tests.support.photos import upload_photo
from tests.support.records import (
    create_animal,
    create_clutch,
    create_pairing,
    get_records,
    list_all_records,
    patch_animal,
    patch_clutch,
    patch_egg,
    patch_pairing,
    put_animal,
    put_clutch,
    put_pairing,
)
from tests.support.responses import get_error
from tests.support.users import create_breeder

NOT_FOUND = (404, "record_not_found")


@pytest.fixture
def owner(client):
    return create_breeder(client)


def test_sync_omits_records_of_another_user(breeder, owner):
    create_clutch(owner)
    animal = create_animal(breeder)

    assert list_all_records(get_records(breeder)) == [animal]


@pytest.mark.parametrize(
    ("create_record", "send_edit"),
    [
        (create_animal, put_animal),
        (create_animal, patch_animal),
        (create_pairing, put_pairing),
        (create_pairing, patch_pairing),
        (create_clutch, put_clutch),
        (create_clutch, patch_clutch),
    ],
)
def test_record_of_another_user_cannot_be_written(breeder, owner, create_record, send_edit):
    assert get_error(send_edit(breeder, create_record(owner)["id"])) == NOT_FOUND


@pytest.mark.parametrize(
    ("create_record", "path"),
    [(create_animal, "/animals"), (create_pairing, "/pairings"), (create_clutch, "/clutches")],
)
def test_record_of_another_user_cannot_be_deleted(breeder, owner, create_record, path):
    assert get_error(breeder.delete(f"{path}/{create_record(owner)['id']}")) == NOT_FOUND


def test_egg_of_another_user_cannot_be_hatched(breeder, owner):
    assert get_error(patch_egg(breeder, create_clutch(owner)["eggIds"][0], status="hatched")) == NOT_FOUND


def test_animal_cannot_take_the_id_of_another_users_egg(breeder, owner):
    assert get_error(put_animal(breeder, create_clutch(owner)["eggIds"][0])) == NOT_FOUND


def test_parent_cannot_be_changed_to_animal_of_another_user(breeder, owner):
    response = patch_animal(breeder, create_animal(breeder)["id"], damId=create_animal(owner)["id"])

    assert get_error(response) == NOT_FOUND


def test_partner_cannot_be_changed_to_animal_of_another_user(breeder, owner):
    response = patch_pairing(breeder, create_pairing(breeder)["id"], femaleId=create_animal(owner)["id"])

    assert get_error(response) == NOT_FOUND


def test_clutch_cannot_be_added_to_pairing_of_another_user(breeder, owner):
    assert get_error(put_clutch(breeder, pairingId=create_pairing(owner)["id"])) == NOT_FOUND


def test_clutch_cannot_be_moved_to_pairing_of_another_user(breeder, owner):
    response = patch_clutch(breeder, create_clutch(breeder)["id"], pairingId=create_pairing(owner)["id"])

    assert get_error(response) == NOT_FOUND


def test_new_animal_cannot_use_upload_of_another_user(breeder, owner):
    assert get_error(put_animal(breeder, photoUrls=[upload_photo(owner)["url"]])) == (422, "unknown_photo")


def test_photo_cannot_be_changed_to_upload_of_another_user(breeder, owner):
    response = patch_animal(breeder, create_animal(breeder)["id"], photoUrls=[upload_photo(owner)["url"]])

    assert get_error(response) == (422, "unknown_photo")
