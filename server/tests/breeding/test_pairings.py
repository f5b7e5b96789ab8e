import pytest

from tests.support.records import (
    create_animal,
    create_clutch,
    create_pairing,
    get_records,
    patch_animal,
    patch_pairing,
    put_clutch,
    put_pairing,
)
from tests.support.responses import get_error
from tests.support.users import create_breeder


@pytest.mark.parametrize(("field", "sex"), [("maleId", "female"), ("femaleId", "male"), ("femaleId", "unsexed")])
def test_put_pairing_rejects_partner_of_wrong_sex(breeder, field, sex):
    response = put_pairing(breeder, **{field: create_animal(breeder, sex=sex)["id"]})

    assert response.json()["fields"] == {field: "parent_sex_mismatch"}


def test_put_pairing_rejects_partner_of_another_user(client, breeder):
    female = create_animal(create_breeder(client))

    assert get_error(put_pairing(breeder, femaleId=female["id"])) == (404, "record_not_found")


@pytest.mark.parametrize("status", ["sold", "deceased"])
def test_put_pairing_rejects_inactive_partner(breeder, status):
    female = create_animal(breeder, status=status)

    assert get_error(put_pairing(breeder, femaleId=female["id"])) == (409, "partner_not_active")


def test_repeated_put_pairing_changes_nothing(breeder):
    pairing = create_pairing(breeder)

    put_pairing(breeder, pairing["id"], notes="Replayed")

    assert get_records(breeder)["pairings"] == [pairing]


def test_patch_pairing_works_after_partner_is_sold(breeder):
    pairing = create_pairing(breeder)
    patch_animal(breeder, pairing["maleId"], status="sold")

    assert patch_pairing(breeder, pairing["id"], notes="Retired").json()["notes"] == "Retired"


def test_delete_partner_keeps_pairing(breeder):
    pairing = create_pairing(breeder)

    breeder.delete(f"/animals/{pairing['maleId']}")

    assert get_records(breeder)["pairings"] == [pairing]


def test_delete_pairing_deletes_clutches_and_eggs(breeder):
    clutch = create_clutch(breeder, eggCount=1)

    breeder.delete(f"/pairings/{clutch['pairingId']}")

    records = get_records(breeder)
    assert [records[kind][0]["isDeleted"] for kind in ("pairings", "clutches", "eggs")] == [True, True, True]


def test_put_clutch_rejects_deleted_pairing(breeder):
    pairing = create_pairing(breeder)
    breeder.delete(f"/pairings/{pairing['id']}")

    assert get_error(put_clutch(breeder, pairingId=pairing["id"])) == (410, "record_deleted")
