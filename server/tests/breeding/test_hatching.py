import pytest

from tests.support.concurrency import map_concurrently
from tests.support.records import (
    create_animal,
    create_clutch,
    create_pairing,
    get_record,
    get_records,
    patch_animal,
    patch_clutch,
    patch_egg,
)
from tests.support.responses import get_error


@pytest.fixture
def clutch(breeder):
    return create_clutch(breeder, laidOn="2026-04-10", updatedAt="2026-04-10T08:00:00Z")


@pytest.fixture
def egg_id(clutch):
    return clutch["eggIds"][0]


def test_hatchling_inherits_from_pairing(breeder):
    dam = create_animal(breeder, species="gargoyle_gecko")
    pairing = create_pairing(breeder, femaleId=dam["id"], season=2025)
    egg_id = create_clutch(breeder, pairingId=pairing["id"])["eggIds"][0]

    egg = patch_egg(breeder, egg_id, status="hatched").json()

    expected_fields = {
        "id": egg_id,
        "sex": "unsexed",
        "species": "gargoyle_gecko",
        "sireId": pairing["maleId"],
        "damId": dam["id"],
        "season": 2025,
        "hatchDate": "2026-06-15",
    }
    assert get_record(breeder, "animals", egg["hatchedAnimalId"]).items() >= expected_fields.items()


def test_default_hatchling_name_has_season_parents_clutch_and_egg(breeder, clutch):
    egg_id = create_clutch(breeder, pairingId=clutch["pairingId"], laidOn="2026-05-10")["eggIds"][0]

    patch_egg(breeder, egg_id, status="hatched")

    assert get_record(breeder, "animals", egg_id)["name"] == "26-AP-2-1"


def test_concurrent_hatches_create_one_hatchling(breeder, egg_id):
    responses = map_concurrently(lambda _: patch_egg(breeder, egg_id, status="hatched"), range(8))

    assert {response.status_code for response in responses} == {200}
    assert [animal["name"] for animal in get_records(breeder)["animals"]] == ["Atlas", "Pearl", "26-AP-1-1"]


@pytest.mark.parametrize(("hatched_on", "code"), [("2026-04-09", "hatch_before_lay"), ("2026-06-17", "future_date")])
def test_hatch_rejects_date_out_of_range(breeder, egg_id, hatched_on, code):
    assert get_error(patch_egg(breeder, egg_id, status="hatched", hatchedOn=hatched_on)) == (422, code)


def test_corrected_hatch_date_reaches_hatchling(breeder, egg_id):
    patch_egg(breeder, egg_id, status="hatched")

    patch_egg(breeder, egg_id, status="hatched", hatchedOn="2026-06-10")

    assert get_record(breeder, "animals", egg_id)["hatchDate"] == "2026-06-10"


def test_hatch_on_second_device_keeps_edited_name(breeder, egg_id):
    patch_egg(breeder, egg_id, status="hatched", hatchlingName="Pip")

    patch_egg(breeder, egg_id, status="hatched", hatchlingName="26-AP-1-1", hatchedOn="2026-06-10")

    assert get_record(breeder, "animals", egg_id)["name"] == "Pip"


def test_earlier_status_loses_to_later_status(breeder, egg_id):
    patch_egg(breeder, egg_id, status="hatched", updatedAt="2026-06-14T08:00:00Z")

    response = patch_egg(breeder, egg_id, status="failed", updatedAt="2026-06-13T08:00:00Z")

    assert response.json()["status"] == "hatched"


def test_undo_removes_hatchling(breeder, egg_id):
    patch_egg(breeder, egg_id, status="hatched")

    patch_egg(breeder, egg_id, status="incubating")

    assert get_record(breeder, "animals", egg_id)["isDeleted"] is True


def test_undo_keeps_hatchling_that_is_a_parent(breeder, egg_id):
    patch_egg(breeder, egg_id, status="hatched")
    patch_animal(breeder, egg_id, sex="female")
    create_animal(breeder, damId=egg_id)

    patch_egg(breeder, egg_id, status="incubating").raise_for_status()

    assert get_record(breeder, "animals", egg_id)["isDeleted"] is False


def test_undo_keeps_listed_hatchling(breeder, egg_id):
    patch_egg(breeder, egg_id, status="hatched")
    listing = {"animalId": egg_id, "price": "90", "currency": "USD", "description": ""}
    breeder.post("/listings", json=listing).raise_for_status()

    patch_egg(breeder, egg_id, status="incubating").raise_for_status()

    assert get_record(breeder, "animals", egg_id)["isDeleted"] is False


def test_hatching_again_restores_edited_hatchling(breeder, egg_id):
    patch_egg(breeder, egg_id, status="hatched")
    hatchling = patch_animal(breeder, egg_id, name="Pip", morphs=["Flame"]).json()
    patch_egg(breeder, egg_id, status="incubating")

    patch_egg(breeder, egg_id, status="hatched")

    assert get_record(breeder, "animals", egg_id) == hatchling


def test_hatching_again_replaces_external_parent(breeder, egg_id):
    patch_egg(breeder, egg_id, status="hatched")
    patch_animal(breeder, egg_id, externalSire="Zeus")
    patch_egg(breeder, egg_id, status="incubating")

    patch_egg(breeder, egg_id, status="hatched")

    assert get_record(breeder, "animals", egg_id)["externalSire"] is None


def test_undo_applies_current_schedule_of_clutch(breeder, clutch, egg_id):
    patch_egg(breeder, egg_id, status="infertile")
    patch_clutch(breeder, clutch["id"], incubationDays=90)

    assert patch_egg(breeder, egg_id, status="incubating").json()["expectedHatch"] == "2026-07-09"


def test_patch_egg_of_deleted_clutch_returns_410(breeder, clutch, egg_id):
    breeder.delete(f"/clutches/{clutch['id']}")

    assert get_error(patch_egg(breeder, egg_id, status="hatched")) == (410, "record_deleted")
