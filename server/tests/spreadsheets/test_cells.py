import pytest

from tests.support.spreadsheets import import_sheet, list_problems, list_warnings, preview_sheet


@pytest.mark.parametrize(
    ("texts", "expected_sex"),
    [
        (["M", "male", "1.0", "1", "1.0.0", "♂"], "male"),
        (["f", "Female", "0.1", "0,1", "0.1.0", "♀"], "female"),
        (["", "?", "0.0.1", "Unknown", "n/a"], "unsexed"),
    ],
)
def test_import_reads_sex_notations(breeder, texts, expected_sex):
    animals = import_sheet(breeder, "Name;Sex\n" + "\n".join(f"Pip {text};{text}" for text in texts))

    assert {animal["sex"] for animal in animals.values()} == {expected_sex}


@pytest.mark.parametrize("text", ["F?", "prob. male", "TSF"])
def test_uncertain_sex_is_unsexed_and_stays_in_the_notes(breeder, text):
    animal = import_sheet(breeder, f"Name,Sex\nPip,{text}")["Pip"]

    assert (animal["sex"], animal["notes"]) == ("unsexed", f"Sex: {text}")


@pytest.mark.parametrize(("text", "expected_status"), [("For Sale", "active"), ("SOLD", "sold"), ("died", "deceased")])
def test_import_reads_status(breeder, text, expected_status):
    assert import_sheet(breeder, f"Name,State\nPip,{text}")["Pip"]["status"] == expected_status


def test_preview_warns_of_unknown_status(breeder):
    assert list_warnings(breeder, "Name,Status\nPip,On loan") == [("unknown_status", ["On loan"])]


@pytest.mark.parametrize(
    ("species", "text", "expected_morphs"),
    [
        ("Crested Geckos", "lilly white extreme harlequin", ["Lilly White", "Extreme Harlequin"]),
        ("Crested Geckos", "het axanthic lilly white", ["het Axanthic", "Lilly White"]),
        ("Crested Geckos", "dark mocha flame partial pinstripe", ["dark mocha", "Flame", "partial pinstripe"]),
        ("Crested Geckos", "pos axanthic", ["pos axanthic"]),
        ("Crested Geckos", "normal", []),
        ("Leopard Geckos", "66% het albino (tremper) white & yellow", ["66% het Tremper Albino", "White & Yellow"]),
        ("Leopard Geckos", "super snow pos het eclipse", ["Super Snow", "pos het Eclipse"]),
        ("Ball Pythons", "black pastel het desert ghost", ["black pastel", "het desert ghost"]),
    ],
)
def test_import_splits_morphmarket_traits(breeder, species, text, expected_morphs):
    animals = import_sheet(breeder, f"Category*,Title*,Traits\n{species},Pip,{text}")

    assert animals["Pip"]["morphs"] == expected_morphs


@pytest.mark.parametrize(
    ("text", "expected_morphs"),
    [
        ("tremper,50% het eclipse", ["Tremper Albino", "50% het Eclipse"]),
        ("Mack Snow Tangerine het Bell", ["Mack Snow", "Tangerine", "het Bell Albino"]),
        ("Enigma/Jungle", ["Enigma", "Jungle"]),
        ("Sunset Tangerine", ["Sunset Tangerine"]),
        ("het Tremper Eclipse", ["het Tremper Eclipse"]),
        ("n/a", []),
    ],
)
def test_import_splits_typed_morphs(breeder, text, expected_morphs):
    assert import_sheet(breeder, f"Name;Species;Morph\nPip;Leo;{text}")["Pip"]["morphs"] == expected_morphs


def test_trait_in_a_het_column_is_a_het(breeder):
    assert import_sheet(breeder, "Name,Morph,Hets\nPip,Flame,Axanthic")["Pip"]["morphs"] == ["Flame", "het Axanthic"]


def test_preview_warns_of_unknown_species_and_traits(breeder):
    warnings = list_warnings(breeder, "Name,Species,Morph\nPip,Cave gecko,Dusky")

    assert warnings == [("unknown_species", ["Cave gecko"]), ("unknown_trait", ["Dusky"])]


def test_preview_asks_for_a_species_that_the_file_lacks(breeder):
    assert preview_sheet(breeder, "Name\nPip", defaultSpecies=None)["needsDefaultSpecies"] is True


def test_default_species_fills_only_empty_cells(breeder):
    animals = import_sheet(breeder, "Name,Species\nPip,\nDune,Leo", defaultSpecies="tokay_gecko")

    assert (animals["Pip"]["species"], animals["Dune"]["species"]) == ("tokay_gecko", "leopard_gecko")


def test_id_names_an_animal_without_a_name(breeder):
    assert list(import_sheet(breeder, "ID,Name\nCG-7,")) == ["CG-7"]


def test_preview_warns_of_an_id_used_as_a_name(breeder):
    assert list_warnings(breeder, "ID,Name\nCG-7,") == [("id_as_name", ["CG-7"])]


def test_thirty_morphs_are_imported(breeder):
    morphs = [f"66% het Line {index}" for index in range(30)]

    assert import_sheet(breeder, f'Name,Morph\nPip,"{", ".join(morphs)}"')["Pip"]["morphs"] == morphs


def test_id_stays_in_the_notes(breeder):
    assert import_sheet(breeder, "ID,Name\nCG-7,Pip")["Pip"]["notes"] == "ID: CG-7"


@pytest.mark.parametrize(
    ("header", "text", "expected_code"),
    [
        ("Sex", "1.1", "invalid_sex"),
        ("Season", "25", "invalid_season"),
        ("Sire", "#REF!", "formula_error"),
        pytest.param("Sire", "x" * 81, "too_long", id="long sire"),
        pytest.param("ID", "x" * 81, "too_long", id="long ID"),
        pytest.param("Morph", "x" * 81, "too_long", id="long morph"),
        pytest.param("Morph", "red " * 121, "too_long", id="121 words of morphs"),
        pytest.param("Morph", ";".join(f"Line {index}" for index in range(31)), "too_long", id="31 morphs"),
        pytest.param("Notes", "x" * 5_001, "too_long", id="long notes"),
    ],
)
def test_invalid_cell_is_a_problem(breeder, header, text, expected_code):
    assert list_problems(breeder, f"Name,{header}\nPip,{text}") == [(expected_code, 2, 1)]


def test_preview_lists_every_problem_by_row_and_column(breeder):
    problems = list_problems(breeder, "Sex,Name,Species\nX,,Leo\nF,Pip,", defaultSpecies=None)

    assert problems == [("invalid_sex", 2, 0), ("missing_name", 2, 1), ("missing_species", 3, 2)]
