"""Animals as their owner's devices store them, each with its active listing."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import defer

from lamella.breeding.models import Animal
from lamella.breeding.schemas import ActiveListing, AnimalRecord
from lamella.core.runtime import Transaction
from lamella.listings.models import Listing
from lamella.listings.prices import quantize_price
from lamella.media.schemas import build_photos

_ANIMALS_WITH_LISTING = (
    select(Animal, Listing)
    .outerjoin(Listing, and_(Listing.animal_id == Animal.id, Listing.active_marker == 1, ~Listing.hidden))
    .options(defer(Listing.description))
    .order_by(Animal.revision)
)
_COLUMN_FIELD_NAMES = AnimalRecord.model_fields.keys() - {"photos", "active_listing"}


def load_animal_record(transaction: Transaction, *, animal_id: UUID) -> AnimalRecord:
    return load_animal_records(transaction, condition=Animal.id == animal_id)[0]


def load_animal_records(transaction: Transaction, *, condition: ColumnElement[bool]) -> list[AnimalRecord]:
    return [
        AnimalRecord(
            **{name: getattr(animal, name) for name in _COLUMN_FIELD_NAMES},
            photos=build_photos(animal.photos, public_url=transaction.public_url),
            active_listing=_build_active_listing(listing),
        )
        for animal, listing in transaction.session.execute(_ANIMALS_WITH_LISTING.where(condition))
    ]


def _build_active_listing(listing: Listing | None) -> ActiveListing | None:
    if listing is None:
        return None
    price = quantize_price(listing.price, currency=listing.currency)
    return ActiveListing(id=listing.id, status=listing.status, price=price, currency=listing.currency)
