import pytest

from tests.support.listings import create_listing
from tests.support.search import search_names
from tests.support.users import create_breeder, create_keeper


@pytest.fixture
def marketplace(client, breeder):
    korean_breeder = create_breeder(client, shopName="게코하우스 Café")
    create_listing(breeder, name="Lilly", morphs=["Lilly White", "het Axanthic"], sex="female")
    create_listing(breeder, name="Frap", morphs=["Frappuccino"], sex="male")
    create_listing(korean_breeder, name="Snow", species="leopard_gecko", morphs=["Super Hypo", "Mack Snow"], sex="male")
    create_listing(korean_breeder, name="Viper", species="Viper gecko", morphs=["Desert Starlight"], sex="unsexed")


def get_suggestions(user, query):
    return user.get("/listings/suggestions", params={"query": query}).raise_for_status().json()


@pytest.mark.usefixtures("marketplace")
@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("lily white", ["Frap", "Lilly"]),
        ("crested lilly white", ["Frap", "Lilly"]),
        ("Lilly White crested geckos", ["Frap", "Lilly"]),
        ("leopard lilly white", []),
        ("male lilly", ["Frap"]),
        ("frapp", ["Frap"]),
        ("super snow", []),
        ("axanthic", []),
        ("het axanthic", ["Lilly"]),
        ("100% het axanthic", ["Lilly"]),
        ("66% pos. het for Axanthic", ["Lilly"]),
        ("cresties", ["Frap", "Lilly"]),
        ("males", ["Snow", "Frap"]),
        ("lilly whites for sale", ["Frap", "Lilly"]),
        ("fern and hollow", ["Frap", "Lilly"]),
        ("fern hollow", ["Frap", "Lilly"]),
        ("게코", ["Viper", "Snow"]),
        ("CAFE leo", ["Snow"]),
        ("viper starlight", ["Viper"]),
        ("f%n", []),
    ],
)
def test_query_finds_listings(keeper, query, expected_names):
    assert search_names(keeper, query=query) == expected_names


def test_query_follows_shop_rename(keeper, breeder):
    create_listing(breeder, name="Juniper")

    breeder.patch("/me", json={"shopName": "Willow Bank"}).raise_for_status()

    assert (search_names(keeper, query="fern"), search_names(keeper, query="willow")) == ([], ["Juniper"])


@pytest.mark.parametrize(
    ("query", "expected_morph"),
    [
        ("lily white", {"name": "Lilly White", "species": "crested_gecko"}),
        ("harlequn", {"name": "Harlequin", "species": "crested_gecko"}),
        ("leopard tang", {"name": "Tangerine", "species": "leopard_gecko"}),
    ],
)
def test_first_morph_suggestion(keeper, query, expected_morph):
    assert get_suggestions(keeper, query)["morphs"][0] == expected_morph


def test_suggestions_include_listed_trait_that_catalog_lacks(keeper, breeder):
    create_listing(breeder, morphs=["Desert Starlight"])

    assert get_suggestions(keeper, "starl")["morphs"] == [{"name": "Desert Starlight", "species": None}]


def test_suggestions_find_species_by_alias(keeper):
    assert get_suggestions(keeper, "leachie")["species"] == ["leachianus_gecko"]


def test_suggestions_find_shop_by_later_word(keeper, breeder):
    assert [shop["slug"] for shop in get_suggestions(keeper, "holl")["shops"]] == [breeder.slug]


def test_suggestions_omit_keepers(client, keeper):
    create_keeper(client, displayName="Holly")

    assert get_suggestions(keeper, "holl")["shops"] == []
