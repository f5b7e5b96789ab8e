from tests.support.listings import create_listing
from tests.support.responses import collect_pages
from tests.support.users import create_breeder


def list_own_names(breeder, **parameters):
    return [listing["name"] for listing in collect_pages(breeder, "/me/listings", **parameters)]


def test_pages_hold_every_status_newest_first(breeder):
    for name, status in [("Ash", "sold"), ("Birch", "withdrawn"), ("Cedar", "available")]:
        create_listing(breeder, name=name, status=status)

    assert list_own_names(breeder, limit=2) == ["Cedar", "Birch", "Ash"]


def test_list_is_filtered_by_status(breeder):
    create_listing(breeder, name="Ash", status="reserved")
    create_listing(breeder, name="Birch")

    assert list_own_names(breeder, status="reserved") == ["Ash"]


def test_list_is_filtered_by_animal(breeder):
    listing = create_listing(breeder, name="Ash")
    create_listing(breeder, name="Birch")

    assert list_own_names(breeder, animalId=listing["animalId"]) == ["Ash"]


def test_list_omits_the_listing_of_another_breeder(client, breeder):
    listing = create_listing(create_breeder(client))

    assert list_own_names(breeder, animalId=listing["animalId"]) == []


def test_list_omits_the_listing_of_a_deleted_animal(breeder):
    breeder.delete(f"/animals/{create_listing(breeder)['animalId']}")

    assert list_own_names(breeder) == []
