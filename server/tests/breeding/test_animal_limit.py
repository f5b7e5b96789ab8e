from collections import Counter
from datetime import timedelta

import pytest

from tests.support.concurrency import map_concurrently
from tests.support.records import (
    create_animal,
    create_animals,
    create_clutch,
    get_record,
    patch_animal,
    patch_clutch,
    patch_egg,
    patch_pairing,
    put_animal,
    put_clutch,
)
from tests.support.responses import get_error
from tests.support.users import set_tier

LIMIT_ERROR = (403, "animal_limit_exceeded")


def exceed_free_limit(breeder):
    """Add 31 animals on Plus, downgrade, and return the id of one."""
    set_tier(breeder, "plus")
    animal_ids = create_animals(breeder, 31)
    set_tier(breeder, "free")
    return animal_ids[0]


def test_concurrent_creates_stop_at_limit(breeder):
    create_animals(breeder, 25)

    responses = map_concurrently(lambda _: put_animal(breeder), range(20))

    assert Counter(response.status_code for response in responses) == {200: 5, 403: 15}


def test_edit_made_before_tier_expiry_meets_limit_on_replay(breeder, clock):
    set_tier(breeder, "plus")
    create_animals(breeder, 30)
    clock.advance_time(timedelta(days=32))

    assert get_error(put_animal(breeder, updatedAt="2026-06-16T08:00:00Z")) == LIMIT_ERROR


def test_repeated_put_succeeds_at_limit(breeder):
    animal_ids = create_animals(breeder, 30)

    assert put_animal(breeder, animal_ids[-1]).status_code == 200


def test_inactive_animal_can_be_added_at_limit(breeder):
    create_animals(breeder, 30)

    assert put_animal(breeder, status="deceased").status_code == 200


def test_reactivation_is_rejected_at_limit(breeder):
    animal = create_animal(breeder, status="sold")
    create_animals(breeder, 30)

    assert get_error(patch_animal(breeder, animal["id"], status="active")) == LIMIT_ERROR


def test_records_stay_editable_at_limit(breeder):
    animal_ids = create_animals(breeder, 30)

    assert patch_animal(breeder, animal_ids[0], name="June").status_code == 200


def test_hatch_at_limit_leaves_egg_incubating(breeder):
    egg_id = create_clutch(breeder)["eggIds"][0]
    create_animals(breeder, 28)

    assert get_error(patch_egg(breeder, egg_id, status="hatched")) == LIMIT_ERROR
    assert get_record(breeder, "eggs", egg_id)["status"] == "incubating"


def test_records_are_read_only_over_limit(breeder):
    clutch = create_clutch(breeder)
    animal_id = exceed_free_limit(breeder)

    responses = [
        patch_animal(breeder, animal_id, name="June"),
        patch_pairing(breeder, clutch["pairingId"], notes="Separated"),
        put_clutch(breeder, pairingId=clutch["pairingId"]),
        patch_clutch(breeder, clutch["id"], incubationDays=70),
        patch_egg(breeder, clutch["eggIds"][0], status="failed"),
    ]

    assert {get_error(response) for response in responses} == {LIMIT_ERROR}


@pytest.mark.parametrize("status", ["sold", "deceased"])
def test_deactivation_works_over_limit(breeder, status):
    animal_id = exceed_free_limit(breeder)

    assert patch_animal(breeder, animal_id, status=status).status_code == 200


def test_deletion_works_over_limit(breeder):
    animal_id = exceed_free_limit(breeder)

    assert breeder.delete(f"/animals/{animal_id}").status_code == 204
