import pytest

from tests.support.listings import create_listing, hide_listing, post_listing
from tests.support.photos import upload_photo
from tests.support.records import create_animal
from tests.support.responses import get_error
from tests.support.users import create_breeder, create_keeper


def request_listing(user, listing):
    return user.get(f"/listings/{listing['id']}")


@pytest.mark.parametrize("status", ["available", "reserved", "sold"])
def test_listing_opens_without_a_token(client, breeder, status):
    assert request_listing(client, create_listing(breeder, status=status)).json()["status"] == status


def test_withdrawn_listing_shows_nothing_of_the_animal(keeper, breeder):
    response = request_listing(keeper, create_listing(breeder, name="Juniper", status="withdrawn"))

    assert get_error(response) == (410, "listing_withdrawn")
    assert "Juniper" not in response.text


def test_breeder_sees_their_withdrawn_listing(breeder):
    listing = create_listing(breeder, name="Juniper", status="withdrawn")

    assert request_listing(breeder, listing).json()["name"] == "Juniper"


def test_hidden_listing_is_not_found(runtime, client, breeder):
    listing = create_listing(breeder)
    hide_listing(runtime, listing)

    assert get_error(request_listing(client, listing)) == (404, "listing_not_found")


def test_animal_of_a_hidden_listing_cannot_be_listed_again(runtime, breeder):
    listing = create_listing(breeder)
    hide_listing(runtime, listing)

    assert get_error(post_listing(breeder, listing["animalId"])) == (409, "listing_hidden")


def test_listing_of_a_former_breeder_is_not_found(client, breeder):
    listing = create_listing(breeder)
    breeder.patch("/me", json={"isBreeder": False}).raise_for_status()

    assert get_error(request_listing(client, listing)) == (404, "listing_not_found")


def test_grandparent_has_only_a_name_morphs_and_the_first_photo(breeder):
    photos = [upload_photo(breeder), upload_photo(breeder)]
    granddam = create_animal(
        breeder, name="Opal", morphs=["Flame"], externalDam="Ivy", photoUrls=[photo["url"] for photo in photos]
    )
    sire = create_animal(breeder, sex="male", damId=granddam["id"])

    listing = create_listing(breeder, sireId=sire["id"])

    assert listing["sire"]["dam"] == {"kind": "recorded", "name": "Opal", "morphs": ["Flame"], "photo": photos[0]}


def test_external_parent_has_its_name(breeder):
    sire = create_listing(breeder, externalSire="Big Red")["sire"]

    assert (sire["kind"], sire["name"]) == ("external", "Big Red")


def test_deleted_parent_is_nameless(client, breeder):
    dam = create_animal(breeder, name="Pearl")
    listing = create_listing(breeder, damId=dam["id"])
    breeder.delete(f"/animals/{dam['id']}")

    parent = request_listing(client, listing).json()["dam"]

    assert (parent["kind"], parent["name"]) == ("deleted", "")


def test_listing_has_no_notes(client, breeder):
    dam = create_animal(breeder, notes="Vet visit")
    listing = create_listing(breeder, notes="Vet visit", damId=dam["id"])

    assert "Vet visit" not in request_listing(client, listing).text


def test_listing_has_no_email_address(client, breeder):
    assert breeder.email not in request_listing(client, create_listing(breeder)).text


def test_distance_is_measured_from_the_area_of_the_viewer(client):
    listing = create_listing(create_breeder(client, city="Portland", lat=45.59, lng=-122.68))
    keeper = create_keeper(client, city="Portland", lat=45.52, lng=-122.68)

    assert request_listing(keeper, listing).json()["distanceKm"] == 7.8
