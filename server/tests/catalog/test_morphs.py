import pytest

from lamella.catalog.morphs import normalize_morphs, parse_morph
from lamella.catalog.service import normalize_species


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" lily  white ", "Lilly White"),
        ("super lw", "Super Lilly White"),
        ("100% Het. axanthic", "het Axanthic"),
        ("66 % poss het for Axanthic", "66% het Axanthic"),
        ("possible het axanthic", "pos het Axanthic"),
        ("HET Moonglow line", "het Moonglow line"),
    ],
)
def test_parse_morph_normalizes_notation(text, expected):
    assert parse_morph(text, species="crested_gecko").text == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Super Lilly White", ("Super Lilly White", "Lilly White")),
        ("Frappuccino", ("Frappuccino", "Cappuccino", "Lilly White")),
        ("Super Dalmatian", ("Super Dalmatian",)),
    ],
)
def test_parse_morph_lists_contained_traits(text, expected):
    assert parse_morph(text, species="crested_gecko").matching_names == expected


def test_normalize_morphs_drops_blanks_and_repeats():
    assert normalize_morphs(["Harley", " ", "harlequin"], species="crested_gecko") == ["Harlequin"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Crested Geckos", "crested_gecko"), ("leo", "leopard_gecko"), ("Cave  gecko", "Cave gecko")],
)
def test_normalize_species(text, expected):
    assert normalize_species(text) == expected


def test_catalog_is_public(client):
    assert client.get("/catalog").json()["species"][0]["scientificName"] == "Correlophus ciliatus"
