from datetime import timedelta
from itertools import permutations

import pytest

from tests.support.records import create_animal, create_animals, get_record, get_records, list_all_records, patch_animal
from tests.support.users import create_breeder

CREATION_TIME = "2026-06-01T08:00:00Z"
EDITS_OF_THREE_DEVICES = [
    {"updatedAt": "2026-06-02T08:00:00Z", "name": "First", "notes": "First", "season": 2021},
    {"updatedAt": "2026-06-03T17:00:00+09:00", "name": "Second", "notes": "Second"},
    {"updatedAt": "2026-06-03T02:00:00-07:00", "name": "Third"},
]


@pytest.mark.parametrize("edits", list(permutations(EDITS_OF_THREE_DEVICES)))
def test_latest_edit_of_each_field_wins_in_any_arrival_order(breeder, edits):
    animal_id = create_animal(breeder, updatedAt=CREATION_TIME)["id"]

    for edit in edits:
        patch_animal(breeder, animal_id, **edit).raise_for_status()

    animal = get_record(breeder, "animals", animal_id)
    assert (animal["name"], animal["notes"], animal["season"]) == ("Third", "Second", 2021)


def test_earlier_external_parent_loses_to_later_linked_parent(breeder):
    dam_id = create_animal(breeder)["id"]
    animal_id = create_animal(breeder, updatedAt=CREATION_TIME)["id"]
    patch_animal(breeder, animal_id, damId=dam_id, updatedAt="2026-06-03T08:00:00Z")

    animal = patch_animal(breeder, animal_id, externalDam="Luna", updatedAt="2026-06-02T08:00:00Z").json()

    assert (animal["damId"], animal["externalDam"]) == (dam_id, None)


def test_updated_at_is_capped_at_server_clock(breeder, clock):
    animal_id = create_animal(breeder)["id"]
    patch_animal(breeder, animal_id, name="Fast clock", updatedAt="2030-01-01T00:00:00Z")
    clock.advance_time(timedelta(seconds=1))

    assert patch_animal(breeder, animal_id, name="Correct clock").json()["name"] == "Correct clock"


def test_repeated_patch_keeps_revision(breeder):
    animal_id = create_animal(breeder)["id"]

    for _ in range(2):
        patch_animal(breeder, animal_id, name="June")

    assert get_records(breeder)["revision"] == 2


def test_records_of_new_user_are_empty(breeder):
    changes = get_records(breeder)

    assert (changes["revision"], list_all_records(changes)) == (0, [])


def test_sync_after_one_edit_among_3000_animals_returns_only_that_edit(client):
    breeder = create_breeder(client, tier="pro")
    animal_ids = create_animals(breeder, 3_000)

    animal = patch_animal(breeder, animal_ids[0], name="June").json()

    changes = get_records(breeder, since_revision=1)
    assert (changes["revision"], list_all_records(changes)) == (2, [animal])


def test_sync_reports_deletion(breeder):
    breeder.delete(f"/animals/{create_animal(breeder)['id']}")

    assert [animal["isDeleted"] for animal in get_records(breeder, since_revision=1)["animals"]] == [True]
