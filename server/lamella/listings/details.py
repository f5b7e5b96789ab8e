"""One listing in full, for the app's detail screen and the web page."""

from uuid import UUID

from sqlalchemy import select

from lamella.accounts.models import HAS_PUBLIC_SHOP, User
from lamella.breeders.summaries import load_breeder_summaries
from lamella.breeding.models import Animal
from lamella.core.errors import GoneError, NotFoundError
from lamella.core.runtime import Transaction
from lamella.listings.cards import load_listing_summaries
from lamella.listings.lineage import load_lineage
from lamella.listings.models import Listing, ListingStatus
from lamella.listings.schemas import ListingDetail
from lamella.media.schemas import build_photos
from lamella.nearby.geometry import Point, calculate_distance_km


def load_listing_detail(transaction: Transaction, *, listing_id: UUID, viewer: User | None) -> ListingDetail:
    """Return the listing as `viewer` sees it.

    Raise NotFoundError if it is hidden. For anyone but its breeder, also raise NotFoundError if the shop is not
    public, and GoneError if the listing is withdrawn.
    """
    listing, animal, breeder = _load_visible_listing(transaction, listing_id=listing_id, viewer=viewer)
    [summary] = load_listing_summaries(transaction, listing_ids=[listing_id])
    [breeder_summary] = load_breeder_summaries(transaction, breeder_ids=[breeder.id])
    sire, dam = load_lineage(transaction, animal=animal)
    return ListingDetail(
        **dict(summary),
        description=listing.description,
        photos=build_photos(animal.photos, public_url=transaction.public_url),
        season=animal.season,
        sire=sire,
        dam=dam,
        breeder=breeder_summary,
        distance_km=_calculate_viewer_distance_km(viewer, breeder),
        share_url=f"{transaction.public_url}/l/{listing_id}",
        created_at=listing.created_at,
    )


def _load_visible_listing(
    transaction: Transaction, *, listing_id: UUID, viewer: User | None
) -> tuple[Listing, Animal, User]:
    is_owner = User.id == (viewer.id if viewer else None)
    row = transaction.session.execute(
        select(Listing, Animal, User)
        .join(Animal, Animal.id == Listing.animal_id)
        .join(User, User.id == Listing.breeder_id)
        .where(Listing.id == listing_id, ~Listing.hidden, is_owner | HAS_PUBLIC_SHOP)
    ).one_or_none()
    if row is None:
        raise NotFoundError("listing_not_found", f"listing_id={listing_id} does not exist or is not public")
    listing, animal, breeder = row
    if listing.status == ListingStatus.WITHDRAWN and viewer != breeder:
        raise GoneError("listing_withdrawn", f"listing_id={listing_id} has status={listing.status}")
    return listing, animal, breeder


def _calculate_viewer_distance_km(viewer: User | None, breeder: User) -> float | None:
    if viewer is None or viewer == breeder:
        return None
    if viewer.lat is None or viewer.lng is None or breeder.lat is None or breeder.lng is None:
        return None
    return round(calculate_distance_km(Point(viewer.lat, viewer.lng), Point(breeder.lat, breeder.lng)), 1)
