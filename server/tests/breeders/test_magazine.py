from tests.support.breeders import get_magazine, update_shop
from tests.support.listings import create_listing, hide_listing
from tests.support.responses import collect_pages
from tests.support.reviews import write_review
from tests.support.users import create_breeder, create_keeper


def test_magazine_shows_shop_fields_without_a_token(client, breeder):
    fields = {
        "story": "It began with one crestie.",
        "policy": "No returns.",
        "offersPickup": True,
        "offersShipping": False,
        "links": ["https://fern.example/shop"],
    }
    update_shop(breeder, **fields)

    magazine = get_magazine(client, breeder)

    assert {name: magazine[name] for name in fields} == fields


def test_magazine_has_its_share_url(client, breeder):
    assert get_magazine(client, breeder)["shareUrl"] == "http://testserver/b/fern-hollow"


def test_magazine_omits_email_and_coordinates(client, breeder):
    assert get_magazine(client, breeder).keys().isdisjoint({"email", "lat", "lng"})


def test_magazine_includes_the_viewers_review(keeper, breeder):
    write_review(keeper, breeder, stars=4)

    assert get_magazine(keeper, breeder)["ownReview"]["stars"] == 4


def test_magazine_omits_another_users_review(client, keeper, breeder):
    write_review(keeper, breeder)

    assert get_magazine(create_keeper(client), breeder)["ownReview"] is None


def test_listings_are_paged_newest_first(client, breeder):
    for name in ("Ash", "Birch", "Cedar"):
        create_listing(breeder, name=name)

    listings = collect_pages(client, "/breeders/fern-hollow/listings", limit=2)

    assert [listing["name"] for listing in listings] == ["Cedar", "Birch", "Ash"]


def test_only_own_available_listings_are_listed_and_counted(client, runtime, breeder):
    create_listing(breeder, name="Ash")
    for status in ("reserved", "sold", "withdrawn"):
        create_listing(breeder, status=status)
    hide_listing(runtime, create_listing(breeder))
    create_listing(create_breeder(client))

    listings = collect_pages(client, "/breeders/fern-hollow/listings")

    assert [listing["name"] for listing in listings] == ["Ash"]
    assert get_magazine(client, breeder)["availableCount"] == 1
