from uuid import uuid4

import pytest

from tests.support.concurrency import map_concurrently
from tests.support.records import create_animal, create_pairing, patch_animal, put_animal
from tests.support.responses import get_error
from tests.support.users import create_breeder


@pytest.mark.parametrize(("field", "sex"), [("sireId", "female"), ("sireId", "unsexed"), ("damId", "male")])
def test_put_animal_rejects_parent_of_wrong_sex(breeder, field, sex):
    parent = create_animal(breeder, sex=sex)

    response = put_animal(breeder, **{field: parent["id"]})

    assert response.json()["fields"] == {field: "parent_sex_mismatch"}


def test_patch_animal_rejects_parent_of_wrong_sex(breeder):
    response = patch_animal(breeder, create_animal(breeder)["id"], sireId=create_animal(breeder, sex="female")["id"])

    assert get_error(response) == (422, "parent_sex_mismatch")


def test_put_animal_rejects_parent_of_another_user(client, breeder):
    dam = create_animal(create_breeder(client))

    assert get_error(put_animal(breeder, damId=dam["id"])) == (404, "record_not_found")


def test_put_animal_accepts_parent_that_another_device_deleted(breeder):
    dam = create_animal(breeder)
    breeder.delete(f"/animals/{dam['id']}")

    assert create_animal(breeder, damId=dam["id"])["damId"] == dam["id"]


def test_put_animal_rejects_itself_as_parent(breeder):
    animal_id = str(uuid4())

    assert get_error(put_animal(breeder, animal_id, damId=animal_id)) == (409, "lineage_cycle")


def test_patch_animal_rejects_granddaughter_as_dam(breeder):
    granddam = create_animal(breeder)
    dam = create_animal(breeder, damId=granddam["id"])
    granddaughter = create_animal(breeder, damId=dam["id"])

    assert get_error(patch_animal(breeder, granddam["id"], damId=granddaughter["id"])) == (409, "lineage_cycle")


def test_concurrent_edits_that_form_cycle_reject_one(breeder):
    first_id, second_id = create_animal(breeder)["id"], create_animal(breeder)["id"]

    responses = map_concurrently(
        lambda link: patch_animal(breeder, link[0], damId=link[1]), [(first_id, second_id), (second_id, first_id)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_external_parent_clears_linked_parent(breeder):
    animal = create_animal(breeder, damId=create_animal(breeder)["id"])

    assert patch_animal(breeder, animal["id"], externalDam="Luna").json()["damId"] is None


def test_linked_parent_clears_external_parent(breeder):
    animal = create_animal(breeder, externalDam="Luna")

    assert patch_animal(breeder, animal["id"], damId=create_animal(breeder)["id"]).json()["externalDam"] is None


def test_put_animal_rejects_linked_and_external_parent_together(breeder):
    response = put_animal(breeder, damId=create_animal(breeder)["id"], externalDam="Luna")

    assert get_error(response) == (422, "ambiguous_parent")


def test_sex_change_names_conflicting_records(breeder):
    pairing = create_pairing(breeder)
    offspring = create_animal(breeder, name="Pip", sireId=pairing["maleId"])

    response = patch_animal(breeder, pairing["maleId"], sex="female")

    assert get_error(response) == (409, "sex_in_use")
    assert response.json()["message"].endswith(f"pairing_id={pairing['id']}, offspring_id={offspring['id']} (Pip)")


def test_sex_change_ignores_deleted_pairing(breeder):
    pairing = create_pairing(breeder)
    breeder.delete(f"/pairings/{pairing['id']}")

    assert patch_animal(breeder, pairing["maleId"], sex="female").json()["sex"] == "female"
