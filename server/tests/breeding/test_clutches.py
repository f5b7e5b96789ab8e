from uuid import uuid4

import pytest

from tests.support.records import create_clutch, get_record, get_records, patch_clutch, patch_egg, put_clutch
from tests.support.responses import get_error
from tests.support.users import create_breeder


def list_egg_values(breeder, field):
    return [egg[field] for egg in get_records(breeder)["eggs"] if not egg["isDeleted"]]


def test_put_clutch_creates_eggs_due_after_60_days_by_default(breeder):
    create_clutch(breeder, laidOn="2025-05-01", eggCount=2)

    assert list_egg_values(breeder, "expectedHatch") == ["2025-06-30", "2025-06-30"]


def test_put_clutch_generates_missing_egg_ids(breeder):
    put_clutch(breeder, eggCount=3)

    assert list_egg_values(breeder, "index") == [1, 2, 3]


def test_repeated_put_clutch_adds_no_eggs(breeder):
    clutch = create_clutch(breeder)

    put_clutch(breeder, clutch["id"], pairingId=clutch["pairingId"], eggIds=clutch["eggIds"]).raise_for_status()

    assert list_egg_values(breeder, "id") == clutch["eggIds"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("eggCount", 0), ("eggCount", 21), ("incubationDays", 29), ("incubationDays", 121), ("laidOn", "2026-06-17")],
)
def test_put_clutch_rejects_value_out_of_range(breeder, field, value):
    assert list(put_clutch(breeder, **{field: value}).json()["fields"]) == [field]


def test_put_clutch_rejects_egg_id_of_another_user(client, breeder):
    egg_ids = create_clutch(create_breeder(client))["eggIds"]

    assert get_error(put_clutch(breeder, eggIds=egg_ids)) == (404, "record_not_found")


def test_patch_clutch_reschedules_only_incubating_eggs(breeder):
    clutch = create_clutch(breeder, laidOn="2025-05-01")
    patch_egg(breeder, clutch["eggIds"][0], status="hatched")

    patch_clutch(breeder, clutch["id"], incubationDays=70)

    assert list_egg_values(breeder, "expectedHatch") == ["2025-06-30", "2025-07-10"]


def test_raising_egg_count_adds_egg_with_given_id(breeder):
    clutch = create_clutch(breeder)
    egg_ids = [*clutch["eggIds"], str(uuid4())]

    patch_clutch(breeder, clutch["id"], eggCount=3, eggIds=egg_ids)

    assert list_egg_values(breeder, "id") == egg_ids


def test_raising_egg_count_skips_id_of_egg_that_another_device_removed(breeder):
    clutch = create_clutch(breeder)
    patch_clutch(breeder, clutch["id"], eggCount=1)

    patch_clutch(breeder, clutch["id"], eggCount=3, eggIds=[*clutch["eggIds"], str(uuid4())])

    assert list_egg_values(breeder, "index") == [1, 2, 3]


def test_lowering_egg_count_keeps_hatched_egg(breeder):
    clutch = create_clutch(breeder, eggCount=3)
    patch_egg(breeder, clutch["eggIds"][2], status="hatched")

    patch_clutch(breeder, clutch["id"], eggCount=2)

    assert list_egg_values(breeder, "index") == [1, 3]


def test_patch_clutch_rejects_egg_count_below_hatched_count(breeder):
    clutch = create_clutch(breeder)
    for egg_id in clutch["eggIds"]:
        patch_egg(breeder, egg_id, status="hatched")

    assert get_error(patch_clutch(breeder, clutch["id"], eggCount=1)) == (409, "egg_count_below_hatched")


def test_patch_clutch_rejects_lay_date_after_hatch(breeder):
    clutch = create_clutch(breeder)
    patch_egg(breeder, clutch["eggIds"][0], status="hatched", hatchedOn="2026-06-01")

    assert get_error(patch_clutch(breeder, clutch["id"], laidOn="2026-06-02")) == (422, "hatch_before_lay")


def test_delete_clutch_deletes_eggs(breeder):
    breeder.delete(f"/clutches/{create_clutch(breeder)['id']}")

    assert list_egg_values(breeder, "id") == []


def test_delete_clutch_keeps_hatchlings(breeder):
    clutch = create_clutch(breeder)
    patch_egg(breeder, clutch["eggIds"][0], status="hatched")

    breeder.delete(f"/clutches/{clutch['id']}")

    assert get_record(breeder, "animals", clutch["eggIds"][0])["isDeleted"] is False
