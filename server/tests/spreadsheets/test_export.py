import pytest

from tests.support.records import create_animal, create_clutch, create_pairing, patch_egg
from tests.support.responses import get_error
from tests.support.spreadsheets import export_rows, export_sheet, post_sheet
from tests.support.users import create_breeder

KINDS = ["animals", "pairings", "clutches", "eggs"]


@pytest.fixture
def breeder(client):
    return create_breeder(client, tier="pro")


def omit_ids(row):
    return {header: value for header, value in row.items() if not header.endswith(" ID")}


@pytest.mark.parametrize("tier", ["free", "plus"])
def test_export_requires_pro(client, tier):
    assert get_error(create_breeder(client, tier=tier).get("/exports/animals")) == (403, "tier_required")


def test_export_starts_with_a_byte_order_mark(breeder):
    assert export_sheet(breeder).startswith(b"\xef\xbb\xbfName,Species,")


@pytest.mark.parametrize("name", ["=1+1", "+1", "-A1", "@SUM(A1)", "007", "25-01", "1E5"])
def test_name_stays_text_in_a_spreadsheet_program(breeder, name):
    create_animal(breeder, name=name)

    assert export_rows(breeder)[0]["Name"] == f"'{name}"


def test_animal_row_has_linked_and_external_parents(breeder):
    sire = create_animal(breeder, name="Atlas", sex="male")
    create_animal(breeder, name="Pip", sireId=sire["id"], externalDam="Big Red")

    row = export_rows(breeder)[1]

    assert (row["Sire"], row["Sire ID"], row["Dam"], row["External dam"]) == ("Atlas", sire["id"], "", "Big Red")


def test_export_omits_a_deleted_animal_without_offspring(breeder):
    breeder.delete(f"/animals/{create_animal(breeder)['id']}").raise_for_status()

    assert export_rows(breeder) == []


def test_pairing_row_names_a_deleted_partner(breeder):
    breeder.delete(f"/animals/{create_pairing(breeder, notes='Calm')['maleId']}").raise_for_status()

    assert omit_ids(export_rows(breeder, "pairings")[0]) == {
        "Season": "2026",
        "Male": "Deleted animal",
        "Female": "Pearl",
        "Paired on": "2026-03-01",
        "Clutches": "0",
        "Notes": "Calm",
    }


def test_clutch_row_has_its_number_and_incubation(breeder):
    clutch = create_clutch(breeder, incubationTempC=23.5)
    create_clutch(breeder, pairingId=clutch["pairingId"], laidOn="2026-03-20")

    assert omit_ids(export_rows(breeder, "clutches")[1]) == {
        "Season": "2026",
        "Male": "Atlas",
        "Female": "Pearl",
        "Clutch": "2",
        "Laid on": "2026-04-10",
        "Eggs": "2",
        "Eggs hatched": "0",
        "Incubation temperature (°C)": "23.5",
        "Incubation days": "60",
        "Expected hatch": "2026-06-09",
    }


def test_egg_rows_have_their_outcome(breeder):
    egg_id = create_clutch(breeder)["eggIds"][0]
    patch_egg(breeder, egg_id, status="hatched", hatchedOn="2026-06-10", hatchlingName="Pip").raise_for_status()

    outcomes = [
        (row["Egg"], row["Status"], row["Hatched on"], row["Hatchling"]) for row in export_rows(breeder, "eggs")
    ]

    assert outcomes == [("1", "Hatched", "2026-06-10", "Pip"), ("2", "Incubating", "", "")]


@pytest.mark.parametrize("kind", ["pairings", "clutches", "eggs"])
def test_export_omits_the_records_of_a_deleted_pairing(breeder, kind):
    breeder.delete(f"/pairings/{create_clutch(breeder)['pairingId']}").raise_for_status()

    assert export_rows(breeder, kind) == []


@pytest.mark.parametrize("kind", KINDS)
def test_export_omits_the_records_of_another_user(client, breeder, kind):
    create_clutch(create_breeder(client))

    assert export_rows(breeder, kind) == []


def test_import_of_own_export_adds_nothing(breeder):
    create_pairing(breeder)

    assert post_sheet(breeder, export_sheet(breeder)).json()["newCount"] == 0
