from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.photos import upload_photo
from tests.support.records import create_animal, create_clutch, get_record, get_records, patch_animal, put_animal
from tests.support.responses import get_error


def test_put_animal_normalizes_species(breeder):
    assert create_animal(breeder, species="Crestie")["species"] == "crested_gecko"


def test_put_animal_normalizes_morphs(breeder):
    animal = create_animal(breeder, species="Crestie", morphs=["lily white", "66% HET axanthic", "Moon Dust"])

    assert animal["morphs"] == ["Lilly White", "66% het Axanthic", "Moon Dust"]


def test_patch_animal_normalizes_morphs_for_new_species(breeder):
    animal = create_animal(breeder, species="Tokay hybrid", morphs=["lily white"])

    response = patch_animal(breeder, animal["id"], species="crested_gecko")

    assert response.json()["morphs"] == ["Lilly White"]


@pytest.mark.parametrize(("hatch_date", "expected_season"), [("2024-08-01", 2024), (None, 2026)])
def test_put_animal_defaults_season(breeder, hatch_date, expected_season):
    assert create_animal(breeder, hatchDate=hatch_date)["season"] == expected_season


def test_repeated_put_animal_keeps_later_edit(breeder):
    animal = create_animal(breeder, name="Juniper")
    patch_animal(breeder, animal["id"], name="June")

    response = put_animal(breeder, animal["id"], name="Juniper")

    assert response.json()["name"] == "June"
    assert get_records(breeder)["revision"] == 2


def test_put_animal_accepts_date_that_has_begun_in_kiribati(breeder):
    assert put_animal(breeder, hatchDate="2026-06-16").status_code == 200


def test_put_animal_rejects_date_that_has_begun_nowhere(breeder, clock):
    clock.advance_time(timedelta(hours=21))

    response = put_animal(breeder, hatchDate="2026-06-17")

    assert response.json()["fields"] == {"hatchDate": "future_date"}


def test_put_animal_stores_photos_in_order(breeder):
    photos = [upload_photo(breeder), upload_photo(breeder)]

    animal = create_animal(breeder, photoUrls=[photo["url"] for photo in photos])

    assert animal["photos"] == photos


def test_put_animal_rejects_eleventh_photo(breeder):
    response = put_animal(breeder, photoUrls=[upload_photo(breeder)["url"]] * 11)

    assert get_error(response) == (422, "invalid_input")


def test_put_animal_rejects_keeper(keeper):
    assert get_error(put_animal(keeper)) == (403, "breeder_required")


def test_put_animal_rejects_id_of_unhatched_egg(breeder):
    egg_id = create_clutch(breeder)["eggIds"][0]

    assert get_error(put_animal(breeder, egg_id)) == (409, "record_id_in_use")


def test_patch_unknown_animal_returns_404(breeder):
    assert get_error(patch_animal(breeder, uuid4(), name="June")) == (404, "record_not_found")


def test_delete_animal_leaves_nameless_node_with_its_parents(breeder):
    dam = create_animal(breeder)
    animal = create_animal(breeder, damId=dam["id"], notes="Bites", photoUrls=[upload_photo(breeder)["url"]])

    breeder.delete(f"/animals/{animal['id']}")

    expected_tombstone = animal | {"isDeleted": True, "name": "", "notes": "", "photos": []}
    assert get_record(breeder, "animals", animal["id"]) == expected_tombstone


def test_delete_animal_keeps_link_of_offspring(breeder):
    dam = create_animal(breeder)
    offspring = create_animal(breeder, damId=dam["id"])

    breeder.delete(f"/animals/{dam['id']}")

    assert get_record(breeder, "animals", offspring["id"]) == offspring


def test_repeated_delete_animal_succeeds(breeder):
    path = f"/animals/{create_animal(breeder)['id']}"
    breeder.delete(path)

    assert breeder.delete(path).status_code == 204


@pytest.mark.parametrize("send_write", [put_animal, patch_animal])
def test_write_to_deleted_animal_returns_410(breeder, send_write):
    animal = create_animal(breeder)
    breeder.delete(f"/animals/{animal['id']}")

    assert get_error(send_write(breeder, animal["id"], name="June")) == (410, "record_deleted")
