from uuid import uuid4

import pytest

from tests.support.listings import create_listing, hide_listing
from tests.support.records import create_animal


def get_label(client, animal_id):
    return client.get(f"/labels/{animal_id}").raise_for_status().json()


@pytest.mark.parametrize("status", ["available", "reserved", "sold"])
def test_label_leads_to_the_public_listing(client, breeder, status):
    listing = create_listing(breeder, status=status)

    assert get_label(client, listing["animalId"]) == {"listingId": listing["id"]}


def test_label_of_an_unlisted_animal_equals_that_of_an_unknown_id(client, breeder):
    animal = create_animal(breeder)

    assert get_label(client, animal["id"]) == get_label(client, uuid4()) == {"listingId": None}


def test_label_omits_a_withdrawn_listing(client, breeder):
    listing = create_listing(breeder, status="withdrawn")

    assert get_label(client, listing["animalId"]) == {"listingId": None}


def test_label_omits_a_hidden_listing(client, runtime, breeder):
    listing = create_listing(breeder)
    hide_listing(runtime, listing)

    assert get_label(client, listing["animalId"]) == {"listingId": None}
