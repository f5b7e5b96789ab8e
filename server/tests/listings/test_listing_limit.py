import pytest

from tests.support.concurrency import map_concurrently
from tests.support.listings import create_listing, patch_listing, post_listing, update_listing
from tests.support.records import create_animal, create_animals
from tests.support.responses import get_error
from tests.support.users import set_tier


def create_listings(breeder, listing_count):
    return [post_listing(breeder, animal_id).json() for animal_id in create_animals(breeder, listing_count)]


@pytest.fixture
def over_limit_listing(breeder):
    set_tier(breeder, "plus")
    listings = create_listings(breeder, 6)
    set_tier(breeder, "free")
    return listings[0]


def test_acceptance_6_sixth_listing_is_rejected_on_free_tier(breeder):
    create_listings(breeder, 5)

    assert get_error(post_listing(breeder, create_animal(breeder)["id"])) == (403, "listing_limit_exceeded")


def test_twenty_concurrent_requests_leave_five_listings(breeder):
    animal_ids = create_animals(breeder, 20)

    status_codes = map_concurrently(lambda animal_id: post_listing(breeder, animal_id).status_code, animal_ids)

    assert sorted(status_codes) == [201] * 5 + [403] * 15
    assert breeder.get("/me").json()["usage"]["activeListingCount"] == 5


@pytest.mark.parametrize(("status", "expected_status_code"), [("reserved", 403), ("sold", 201), ("withdrawn", 201)])
def test_only_active_listings_count(breeder, status, expected_status_code):
    update_listing(breeder, create_listings(breeder, 5)[0], status=status)

    assert post_listing(breeder, create_animal(breeder)["id"]).status_code == expected_status_code


@pytest.mark.parametrize("status", ["sold", "withdrawn"])
def test_relisting_is_rejected_at_the_limit(breeder, status):
    listing = create_listing(breeder, status=status)
    create_listings(breeder, 5)

    assert get_error(patch_listing(breeder, listing, status="available")) == (403, "listing_limit_exceeded")


def test_listing_is_editable_at_the_limit(breeder):
    assert patch_listing(breeder, create_listings(breeder, 5)[0], price="300", status="reserved").status_code == 200


@pytest.mark.parametrize("fields", [{"price": "300"}, {"description": "Calm."}, {"status": "reserved"}])
def test_listing_is_read_only_over_the_limit(breeder, over_limit_listing, fields):
    assert get_error(patch_listing(breeder, over_limit_listing, **fields)) == (403, "listing_limit_exceeded")


@pytest.mark.parametrize("status", ["sold", "withdrawn"])
def test_listing_can_end_over_the_limit(breeder, over_limit_listing, status):
    assert update_listing(breeder, over_limit_listing, status=status)["status"] == status
