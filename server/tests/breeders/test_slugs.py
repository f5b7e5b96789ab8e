import pytest

from tests.support.breeders import set_user_hidden, update_shop
from tests.support.concurrency import map_concurrently
from tests.support.responses import get_error
from tests.support.users import create_breeder, create_keeper


@pytest.mark.parametrize(
    ("shop_name", "expected_slug"),
    [
        ("Fern Hollow Geckos", "fern-hollow-geckos"),
        ("Nora's Geckos", "noras-geckos"),
        ("Müller & Söhne", "muller-sohne"),
        ("게코하우스", "gekohauseu"),
        ("🦎🦎", "breeder"),
        ("../a?b#c", "a-b-c"),
        ("x" * 80, "x" * 48),
    ],
)
def test_slug_is_readable_and_url_safe(client, shop_name, expected_slug):
    assert create_breeder(client, shopName=shop_name).slug == expected_slug


def test_slug_uses_display_name_without_shop_name(client):
    assert create_breeder(client, shopName=None, displayName="Nora Lindqvist").slug == "nora-lindqvist"


def test_second_shop_of_a_name_gets_a_number(client, breeder):
    assert create_breeder(client, shopName="Fern Hollow").slug == "fern-hollow-2"


def test_numbering_skips_a_slug_that_another_name_produced(client, breeder):
    create_breeder(client, shopName="Fern Hollow 2")

    assert create_breeder(client, shopName="Fern Hollow").slug == "fern-hollow-3"


def test_concurrent_shops_of_one_name_get_distinct_slugs(client):
    users = [create_keeper(client) for _ in range(6)]

    slugs = map_concurrently(lambda user: update_shop(user, isBreeder=True, shopName="Moss")["slug"], users)

    assert sorted(slugs) == ["moss", "moss-2", "moss-3", "moss-4", "moss-5", "moss-6"]


def test_name_equal_to_a_keepers_random_slug_gets_a_number(client, keeper):
    assert create_breeder(client, shopName=keeper.slug).slug == f"{keeper.slug}-2"


def test_keeper_claims_no_slug(client):
    create_keeper(client, displayName="Fern Hollow")

    assert create_breeder(client, shopName="Fern Hollow").slug == "fern-hollow"


def test_former_slug_opens_the_renamed_shop(client, breeder):
    update_shop(breeder, shopName="Moss Garden")

    assert client.get("/breeders/fern-hollow").json()["slug"] == "moss-garden"


def test_former_slug_is_not_given_to_another_shop(client, breeder):
    update_shop(breeder, shopName="Moss Garden")

    assert create_breeder(client, shopName="Fern Hollow").slug == "fern-hollow-2"


def test_renaming_back_restores_the_former_slug(breeder):
    update_shop(breeder, shopName="Moss Garden")

    assert update_shop(breeder, shopName="Fern Hollow")["slug"] == "fern-hollow"


def test_slug_lookup_ignores_case(client, breeder):
    assert client.get("/breeders/Fern-Hollow").json()["id"] == breeder.user_id


def test_link_copied_with_a_full_stop_opens(client, breeder):
    assert client.get("/b/fern-hollow.").status_code == 200


def test_keepers_slug_is_not_found(client, keeper):
    assert get_error(client.get(f"/breeders/{keeper.slug}")) == (404, "breeder_not_found")


def test_former_breeders_slug_is_not_found(client, breeder):
    update_shop(breeder, isBreeder=False)

    assert get_error(client.get("/breeders/fern-hollow")) == (404, "breeder_not_found")


@pytest.mark.parametrize("subpath", ["", "/listings", "/reviews"])
def test_hidden_breeders_slug_is_not_found(client, runtime, breeder, subpath):
    set_user_hidden(runtime, breeder, hidden=True)

    assert get_error(client.get(f"/breeders/fern-hollow{subpath}")) == (404, "breeder_not_found")
