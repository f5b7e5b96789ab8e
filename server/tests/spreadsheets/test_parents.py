from tests.support.records import create_animal
from tests.support.spreadsheets import import_sheet, list_problems, list_warnings
from tests.support.users import create_breeder


def test_child_above_its_parents_is_linked(breeder):
    animals = import_sheet(breeder, "Name,Sex,Father,Mother\nPip,?,atlas,Pearl\nAtlas,M,,\nPearl,F,,")

    assert (animals["Pip"]["sireId"], animals["Pip"]["damId"]) == (animals["Atlas"]["id"], animals["Pearl"]["id"])


def test_parent_in_the_collection_is_linked(breeder):
    sire = create_animal(breeder, name="Atlas", sex="male")

    assert import_sheet(breeder, "Name,Sire\nPip,Atlas")["Pip"]["sireId"] == sire["id"]


def test_parent_is_found_by_the_id_of_an_earlier_import(breeder):
    sire = import_sheet(breeder, "ID,Name,Sex\nCG-1,Atlas,M")["Atlas"]

    assert import_sheet(breeder, "Name,Sire\nPip,CG-1")["Pip"]["sireId"] == sire["id"]


def test_morphmarket_parent_is_linked_by_id(breeder):
    animals = import_sheet(breeder, "Title*,Animal_Id*,Sex,Sires**\nPip,c2,?,Old title (M)(#c1)\nAtlas,c1,male,")

    assert animals["Pip"]["sireId"] == animals["Atlas"]["id"]


def test_namesake_with_another_id_is_not_the_parent(breeder):
    animals = import_sheet(breeder, "Title*,Animal_Id*,Sex,Sires**\nPip,c2,?,Atlas (M)(#c9)\nAtlas,c1,male,")

    assert (animals["Pip"]["sireId"], animals["Pip"]["externalSire"]) == (None, "Atlas")


def test_several_possible_sires_stay_in_the_notes(breeder):
    animal = import_sheet(breeder, "Title*,Sires**\nPip,Atlas (M)(#c1) Sol (M)(#c2)")["Pip"]

    assert (animal["externalSire"], animal["notes"]) == (None, "Sires: Atlas (M)(#c1) Sol (M)(#c2)")


def test_preview_warns_of_external_parent(breeder):
    assert list_warnings(breeder, "Name,Sire,Dam\nPip,Big Red,unknown") == [("external_parent", ["Big Red"])]


def test_namesake_of_another_species_is_not_the_parent(breeder):
    create_animal(breeder, name="Atlas", sex="male", species="leopard_gecko")

    assert import_sheet(breeder, "Name,Sire\nPip,Atlas")["Pip"]["externalSire"] == "Atlas"


def test_animal_of_another_user_is_not_linked(client, breeder):
    sire = create_animal(create_breeder(client), name="Atlas", sex="male")

    assert import_sheet(breeder, f"Name,Sire,Sire ID\nPip,Atlas,{sire['id']}")["Pip"]["sireId"] is None


def test_preview_warns_of_a_parent_name_that_contradicts_the_id(breeder):
    warnings = list_warnings(breeder, "ID,Name,Sex,Sire,Sire ID\n1,Atlas,M,,\n2,Pip,,Sol,1")

    assert warnings == [("overridden_parent", ["Sol"])]


def test_name_of_two_males_is_a_problem(breeder):
    create_animal(breeder, name="Atlas", sex="male", hatchDate="2020-01-01")

    assert list_problems(breeder, "Name,Sex,Sire\nAtlas,M,\nPip,,Atlas") == [("ambiguous_parent", 3, 2)]


def test_female_sire_is_a_problem(breeder):
    assert list_problems(breeder, "Name,Sex,Sire\nPearl,F,\nPip,,Pearl") == [("parent_sex_mismatch", 3, 2)]


def test_cycle_is_a_problem_in_each_of_its_rows(breeder):
    problems = list_problems(breeder, "Name,Sex,Sire,Dam\nAtlas,M,,Pearl\nPearl,F,Atlas,\nPip,,Atlas,")

    assert problems == [("lineage_cycle", 2, 3), ("lineage_cycle", 3, 2)]
