"""Writes to listings. Each one holds the breeder's row lock, which also serializes it with edits to the animal."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.accounts.locking import lock_user
from lamella.accounts.models import User
from lamella.breeding.edits import advance_animal_revision
from lamella.breeding.models import Animal, AnimalStatus
from lamella.core.errors import ConflictError, ForbiddenError, NotFoundError
from lamella.core.runtime import Transaction
from lamella.listings.models import ACTIVE_LISTING_STATUSES, Listing, ListingStatus
from lamella.listings.prices import check_price
from lamella.listings.schemas import ListingCreate, ListingUpdate
from lamella.membership.tiers import TIER_LIMITS
from lamella.membership.usage import count_active_listings
from lamella.notifications.service import delete_notifications
from lamella.search.indexing import index_listing


def create_listing(transaction: Transaction, *, breeder: User, values: ListingCreate) -> Listing:
    check_price(values.price, currency=values.currency)
    lock_user(transaction.session, user_id=breeder.id)
    _check_activation(transaction, breeder=breeder, animal_id=values.animal_id)
    listing = Listing(**values.model_dump(by_alias=False), breeder_id=breeder.id, created_at=transaction.now)
    transaction.session.add(listing)
    _flush_listing(transaction, listing=listing)
    return listing


def lock_own_listing(session: Session, *, breeder_id: UUID, listing_id: UUID) -> Listing:
    """Take the row lock of `breeder_id` and return their listing, for `edit_listing` and `set_listing_status`."""
    lock_user(session, user_id=breeder_id)
    listing = session.scalar(
        select(Listing).where(Listing.id == listing_id, Listing.breeder_id == breeder_id, ~Listing.hidden)
    )
    if listing is None:
        raise NotFoundError("listing_not_found", f"listing_id={listing_id} is not a listing of breeder_id={breeder_id}")
    return listing


def edit_listing(transaction: Transaction, *, breeder: User, listing: Listing, values: ListingUpdate) -> None:
    """Apply the price, currency and description of `values`."""
    fields = values.model_dump(by_alias=False, exclude={"status"})
    if all(getattr(listing, name) == value for name, value in fields.items()):
        return
    _check_listing_limit(transaction, breeder=breeder, added_count=0)
    for name, value in fields.items():
        setattr(listing, name, value)
    check_price(listing.price, currency=listing.currency)
    _flush_listing(transaction, listing=listing)


def set_listing_status(transaction: Transaction, *, breeder: User, listing: Listing, status: ListingStatus) -> None:
    """Change the status of `listing`. Ending a listing works at any listing count."""
    if status in ACTIVE_LISTING_STATUSES and listing.is_active:
        _check_listing_limit(transaction, breeder=breeder, added_count=0)
    elif status in ACTIVE_LISTING_STATUSES:
        _check_activation(transaction, breeder=breeder, animal_id=listing.animal_id)
    elif status == ListingStatus.SOLD and not listing.is_active:
        _check_animal_sold(transaction.session, listing=listing)
    listing.status = status
    _flush_listing(transaction, listing=listing)


def apply_animal_change(transaction: Transaction, *, animal: Animal) -> None:
    """Make the listings of `animal` follow its edit or deletion, which has already advanced its revision."""
    statement = select(Listing).where(Listing.animal_id == animal.id, Listing.status != ListingStatus.WITHDRAWN)
    for listing in transaction.session.scalars(statement).all():
        # A deleted animal has no name or photo left to show, so its sold listings are withdrawn too.
        if animal.is_deleted or (listing.is_active and animal.status == AnimalStatus.DECEASED):
            listing.status = ListingStatus.WITHDRAWN
        elif animal.status == AnimalStatus.SOLD:
            listing.status = ListingStatus.SOLD
        _update_derived_rows(transaction, listing=listing)


def set_listing_hidden(transaction: Transaction, *, listing_id: UUID, hidden: bool) -> None:
    listing = transaction.session.get_one(Listing, listing_id)
    lock_user(transaction.session, user_id=listing.breeder_id)
    listing.hidden = hidden
    _flush_listing(transaction, listing=listing)


def _flush_listing(transaction: Transaction, *, listing: Listing) -> None:
    # The synced record of the animal includes its active listing.
    advance_animal_revision(transaction.session, owner_id=listing.breeder_id, animal_id=listing.animal_id)
    _update_derived_rows(transaction, listing=listing)


def _update_derived_rows(transaction: Transaction, *, listing: Listing) -> None:
    transaction.session.flush()
    index_listing(transaction, listing=listing)
    if listing.hidden or listing.status == ListingStatus.WITHDRAWN:
        # A saved-search alert has the morphs and the photo of the animal.
        delete_notifications(transaction.session, subject_id=listing.id)


def _check_activation(transaction: Transaction, *, breeder: User, animal_id: UUID) -> None:
    """Raise unless `breeder` can have one more active listing, for `animal_id`."""
    session = transaction.session
    animal_status = session.scalar(
        select(Animal.status).where(Animal.id == animal_id, Animal.owner_id == breeder.id, ~Animal.is_deleted)
    )
    if animal_status is None:
        raise NotFoundError("animal_not_found", f"animal_id={animal_id} is not an animal of breeder_id={breeder.id}")
    if animal_status != AnimalStatus.ACTIVE:
        raise ConflictError("animal_not_listable", f"animal_id={animal_id} has status={animal_status}")

    active_listing = session.scalar(
        select(Listing).where(Listing.animal_id == animal_id, Listing.status.in_(ACTIVE_LISTING_STATUSES))
    )
    if active_listing is not None:
        code = "listing_hidden" if active_listing.hidden else "animal_already_listed"
        raise ConflictError(code, f"animal_id={animal_id} has the active listing_id={active_listing.id}")
    _check_listing_limit(transaction, breeder=breeder, added_count=1)


def _check_animal_sold(session: Session, *, listing: Listing) -> None:
    """A withdrawn listing becomes sold only to undo the withdrawal of a sold one."""
    animal = session.get_one(Animal, listing.animal_id)
    if animal.is_deleted or animal.status != AnimalStatus.SOLD:
        raise ConflictError("listing_withdrawn", f"listing_id={listing.id} is withdrawn and its animal is not sold")


def _check_listing_limit(transaction: Transaction, *, breeder: User, added_count: int) -> None:
    tier = breeder.get_tier(transaction.now)
    limit = TIER_LIMITS[tier].max_active_listings
    if limit is None:
        return
    listing_count = count_active_listings(transaction.session, breeder_id=breeder.id) + added_count
    if listing_count > limit:
        raise ForbiddenError(
            "listing_limit_exceeded", f"active_listing_count={listing_count} exceeds limit={limit} for tier={tier}"
        )
