import json
from pathlib import Path

import pytest

from tests.support.photos import upload_photo
from tests.support.records import create_animal
from tests.support.responses import get_error
from tests.support.users import create_breeder, set_tier

PEDIGREE_CASES = json.loads(Path(__file__).with_name("pedigree_cases.json").read_text(encoding="utf-8"))
NO_PARENTS = (None, None)
FULL_SIBLINGS = {"Atlas": NO_PARENTS, "Pearl": NO_PARENTS, "Birch": ("Atlas", "Pearl"), "Juniper": ("Atlas", "Pearl")}
HALF_SIBLINGS = {"Atlas": NO_PARENTS, "Birch": ("Atlas", None), "Juniper": ("Atlas", None)}


@pytest.fixture
def breeder(client):
    return create_breeder(client, tier="plus")


def create_pedigree(breeder, parents_by_name):
    """Create the animals in the order of `parents_by_name`, and return their ids by name."""
    dam_names = {dam_name for _, dam_name in parents_by_name.values()}
    ids = {}
    for name, (sire_name, dam_name) in parents_by_name.items():
        sex = "female" if name in dam_names else "male"
        ids[name] = create_animal(breeder, name=name, sex=sex, sireId=ids.get(sire_name), damId=ids.get(dam_name))["id"]
    return ids


def request_check(breeder, first_id, second_id):
    return breeder.get("/inbreeding", params={"firstAnimalId": first_id, "secondAnimalId": second_id})


def check_pair(breeder, first_id, second_id):
    return request_check(breeder, first_id, second_id).raise_for_status().json()


def list_ancestor_fields(result, *field_names):
    return [tuple(ancestor[field_name] for field_name in field_names) for ancestor in result["ancestors"]]


def delete_animal(breeder, animal_id):
    breeder.delete(f"/animals/{animal_id}").raise_for_status()


@pytest.mark.parametrize("order_pair", [list, reversed], ids=["forward", "reversed"])
@pytest.mark.parametrize("case", PEDIGREE_CASES, ids=lambda case: case["name"])
def test_pedigree_case_has_its_expected_coefficient(breeder, case, order_pair):
    ids = create_pedigree(breeder, case["parents"])
    first_name, second_name = order_pair(case["pair"])

    assert check_pair(breeder, ids[first_name], ids[second_name])["coefficient"] == case["expected_coefficient"]


def test_ancestors_are_ordered_by_share(breeder):
    ids = create_pedigree(breeder, FULL_SIBLINGS | {"Moss": ("Birch", "Juniper"), "Ivy": ("Birch", "Juniper")})

    result = check_pair(breeder, ids["Moss"], ids["Ivy"])

    expected_shares = [("Birch", 0.125), ("Juniper", 0.125), ("Atlas", 0.0625), ("Pearl", 0.0625)]
    assert list_ancestor_fields(result, "name", "share") == expected_shares


def test_ancestor_behind_another_common_ancestor_is_not_listed(breeder):
    ids = create_pedigree(breeder, {"Flint": NO_PARENTS} | HALF_SIBLINGS | {"Atlas": ("Flint", None)})

    assert list_ancestor_fields(check_pair(breeder, ids["Birch"], ids["Juniper"]), "name") == [("Atlas",)]


def test_backcrossed_sire_has_every_depth(breeder):
    ids = create_pedigree(breeder, HALF_SIBLINGS | {"Ivy": ("Atlas", "Juniper")})

    result = check_pair(breeder, ids["Atlas"], ids["Ivy"])

    assert list_ancestor_fields(result, "firstDepths", "secondDepths", "share") == [([0], [1, 2], 0.375)]


def test_ancestor_has_its_first_photo(breeder):
    photos = [upload_photo(breeder), upload_photo(breeder)]
    sire = create_animal(breeder, sex="male", photoUrls=[photo["url"] for photo in photos])
    offspring = create_animal(breeder, sireId=sire["id"])

    assert check_pair(breeder, sire["id"], offspring["id"])["ancestors"][0]["photo"] == photos[0]


def test_each_animal_has_its_own_generation_count(breeder):
    ids = create_pedigree(breeder, HALF_SIBLINGS | {"Moss": ("Birch", None), "Ivy": NO_PARENTS})

    result = check_pair(breeder, ids["Moss"], ids["Ivy"])

    assert (result["firstGenerationCount"], result["secondGenerationCount"]) == (2, 0)


def test_deleted_sire_is_a_nameless_common_ancestor(breeder):
    ids = create_pedigree(breeder, HALF_SIBLINGS)
    delete_animal(breeder, ids["Atlas"])

    result = check_pair(breeder, ids["Birch"], ids["Juniper"])

    assert list_ancestor_fields(result, "name", "isDeleted", "share") == [("", True, 0.125)]


def test_walk_continues_through_a_deleted_animal(breeder):
    ids = create_pedigree(breeder, HALF_SIBLINGS | {"Moss": ("Birch", None)})
    delete_animal(breeder, ids["Birch"])

    assert check_pair(breeder, ids["Moss"], ids["Juniper"])["coefficient"] == 0.0625


def test_offspring_of_different_deleted_sires_have_no_common_ancestor(breeder):
    ids = create_pedigree(breeder, HALF_SIBLINGS | {"Flint": NO_PARENTS, "Ivy": ("Flint", None)})
    delete_animal(breeder, ids["Atlas"])
    delete_animal(breeder, ids["Flint"])

    assert check_pair(breeder, ids["Birch"], ids["Ivy"])["coefficient"] == 0


def test_external_parent_stops_the_walk(breeder):
    first, second = (create_animal(breeder, externalSire="Atlas") for _ in range(2))

    assert check_pair(breeder, first["id"], second["id"]) == {
        "coefficient": 0,
        "ancestors": [],
        "firstGenerationCount": 0,
        "secondGenerationCount": 0,
        "maxGenerationCount": 6,
    }


def test_free_tier_is_refused(breeder):
    ids = create_pedigree(breeder, HALF_SIBLINGS)
    set_tier(breeder, "free")

    assert get_error(request_check(breeder, ids["Birch"], ids["Juniper"])) == (403, "tier_required")


def test_identical_animals_are_refused(breeder):
    animal = create_animal(breeder)

    assert get_error(request_check(breeder, animal["id"], animal["id"])) == (422, "identical_animals")


def test_animal_of_another_user_is_not_found(client, breeder):
    own_animal = create_animal(breeder)
    foreign_animal = create_animal(create_breeder(client))

    assert get_error(request_check(breeder, own_animal["id"], foreign_animal["id"])) == (404, "record_not_found")


def test_deleted_animal_cannot_be_checked(breeder):
    ids = create_pedigree(breeder, HALF_SIBLINGS)
    delete_animal(breeder, ids["Birch"])

    assert get_error(request_check(breeder, ids["Birch"], ids["Juniper"])) == (404, "record_not_found")
