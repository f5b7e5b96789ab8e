import pytest

from tests.support.listings import create_listing


@pytest.fixture(autouse=True)
def marketplace(breeder):
    create_listing(breeder, morphs=["Lilly White", "Harlequin"])
    create_listing(breeder, morphs=["Lilly White", "Harlequin", "het Axanthic"])
    create_listing(breeder, morphs=["Lilly White", "Flame"])


def get_morph_counts(user, **parameters):
    items = user.get("/listings/morph-counts", params=parameters).raise_for_status().json()["items"]
    return [(item["name"], item["count"]) for item in items]


def test_commonest_visual_morph_comes_first(keeper):
    assert get_morph_counts(keeper) == [("Lilly White", 3), ("Harlequin", 2), ("Flame", 1)]


def test_morph_that_the_filters_rule_out_comes_last_with_count_zero(keeper):
    counts = get_morph_counts(keeper, morph="Harlequin", morphMatch="all")

    assert counts == [("Harlequin", 2), ("Lilly White", 2), ("Flame", 0)]


def test_morphs_of_other_species_are_not_offered(keeper):
    assert get_morph_counts(keeper, species="leopard_gecko") == []


def test_include_hets_adds_carried_trait(keeper):
    assert ("Axanthic", 1) in get_morph_counts(keeper, includeHets=True)


def test_selected_morph_is_counted_beyond_limit(keeper):
    assert get_morph_counts(keeper, morph="Flame", limit=1) == [("Lilly White", 3), ("Flame", 1)]


def test_morph_query_finds_alias(keeper):
    assert get_morph_counts(keeper, morphQuery="harley") == [("Harlequin", 2)]


def test_morph_query_offers_morph_without_listings(keeper):
    assert get_morph_counts(keeper, morphQuery="luwak") == [("Luwak", 0)]


def test_morph_query_omits_morphs_of_other_species(keeper):
    assert get_morph_counts(keeper, morphQuery="eclipse", species="crested_gecko") == []


def test_morph_query_without_letters_finds_nothing(keeper, breeder):
    create_listing(breeder, morphs=["Starlight"])

    assert get_morph_counts(keeper, morphQuery="%") == []
