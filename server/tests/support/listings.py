from uuid import UUID

from lamella.listings.service import set_listing_hidden
from tests.support.records import create_animal


def post_listing(breeder, animal_id, **fields):
    body = {"animalId": animal_id, "price": "480", "currency": "USD", "description": "Eats well.", **fields}
    return breeder.post("/listings", json=body)


def create_listing(breeder, *, price="480", currency="USD", description="Eats well.", status=None, **animal_fields):
    """Create an animal from `animal_fields`, list it, and return the listing."""
    animal_id = create_animal(breeder, **animal_fields)["id"]
    response = post_listing(breeder, animal_id, price=price, currency=currency, description=description)
    listing = response.raise_for_status().json()
    return listing if status is None else update_listing(breeder, listing, status=status)


def patch_listing(breeder, listing, **fields):
    return breeder.patch(f"/listings/{listing['id']}", json=fields)


def update_listing(breeder, listing, **fields):
    return patch_listing(breeder, listing, **fields).raise_for_status().json()


def hide_listing(runtime, listing, *, hidden=True):
    with runtime.open_transaction() as transaction:
        set_listing_hidden(transaction, listing_id=UUID(listing["id"]), hidden=hidden)
