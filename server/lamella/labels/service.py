"""Finds what anyone may see of the animal on a label."""

from uuid import UUID

from sqlalchemy import select

from lamella.core.errors import GoneError, NotFoundError
from lamella.core.runtime import Transaction
from lamella.listings.details import load_listing_detail
from lamella.listings.models import ACTIVE_LISTING_STATUSES, Listing
from lamella.listings.schemas import ListingDetail


def find_public_listing(transaction: Transaction, *, animal_id: UUID) -> ListingDetail | None:
    """Return the active listing of `animal_id`, else its latest one, provided that it is public."""
    listing_id = transaction.session.scalar(
        select(Listing.id)
        .where(Listing.animal_id == animal_id)
        .order_by(Listing.status.in_(ACTIVE_LISTING_STATUSES).desc(), Listing.id.desc())
        .limit(1)
    )
    if listing_id is None:
        return None
    try:
        return load_listing_detail(transaction, listing_id=listing_id, viewer=None)
    except (NotFoundError, GoneError):
        return None
