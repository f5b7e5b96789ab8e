"""The listing card that Discover, the magazine page, saved listings and chat show."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select

from lamella.accounts.models import BREEDER_NAME, User
from lamella.breeding.models import Animal, Sex
from lamella.core.runtime import Transaction
from lamella.core.schemas import ApiModel
from lamella.listings.models import Listing, ListingStatus
from lamella.listings.prices import quantize_price
from lamella.media.schemas import Photo, build_first_photo


class ListingSummary(ApiModel):
    id: UUID
    animal_id: UUID
    status: ListingStatus
    price: Decimal
    currency: str
    name: str
    species: str
    morphs: list[str]
    sex: Sex
    hatch_date: date | None
    photo: Photo | None
    breeder_id: UUID
    breeder_name: str
    breeder_slug: str


_CARDS_BY_IDS = (
    select(
        Listing.id,
        Listing.animal_id,
        Listing.status,
        Listing.price,
        Listing.currency,
        Listing.breeder_id,
        Animal.name,
        Animal.species,
        Animal.morphs,
        Animal.sex,
        Animal.hatch_date,
        Animal.photos,
        BREEDER_NAME.label("breeder_name"),
        User.slug.label("breeder_slug"),
    )
    .join(Animal, Animal.id == Listing.animal_id)
    .join(User, User.id == Listing.breeder_id)
    .where(Listing.id.in_(bindparam("listing_ids", expanding=True)))
)


def load_listing_summaries(transaction: Transaction, *, listing_ids: Sequence[UUID]) -> list[ListingSummary]:
    """Return the cards of `listing_ids` in that order, in one statement. The caller checks their visibility."""
    if not listing_ids:
        return []
    summaries_by_id: dict[UUID, ListingSummary] = {}
    for row in transaction.session.execute(_CARDS_BY_IDS, {"listing_ids": listing_ids}).mappings():
        price = quantize_price(row["price"], currency=row["currency"])
        photo = build_first_photo(row["photos"], public_url=transaction.public_url)
        summaries_by_id[row["id"]] = ListingSummary.model_validate({**row, "price": price, "photo": photo})
    return [summaries_by_id[listing_id] for listing_id in listing_ids if listing_id in summaries_by_id]
