"""The listings that a user has marked with a heart."""

from uuid import UUID

from sqlalchemy import and_, delete, select
from sqlalchemy.orm import Session

from lamella.accounts.locking import lock_user
from lamella.accounts.models import HAS_PUBLIC_SHOP, User
from lamella.core.errors import ConflictError, NotFoundError
from lamella.core.pagination import Page, PageParameters, select_newest_page, split_page
from lamella.core.runtime import Transaction
from lamella.listings.cards import load_listing_summaries
from lamella.listings.models import Listing, ListingStatus, SavedListing
from lamella.listings.schemas import SavedListingEntry

# Bounds the id list that the app loads whole to draw the hearts.
MAX_SAVED_LISTING_COUNT = 1_000

_IS_PUBLIC = and_(~Listing.hidden, HAS_PUBLIC_SHOP)
_PUBLIC_SAVED_LISTINGS = (
    select(SavedListing.listing_id, SavedListing.id, Listing.status)
    .join(Listing, Listing.id == SavedListing.listing_id)
    .join(User, User.id == Listing.breeder_id)
    .where(_IS_PUBLIC)
)


def save_listing(session: Session, *, user_id: UUID, listing_id: UUID) -> None:
    lock_user(session, user_id=user_id)
    saved_listing_ids = list_saved_listing_ids(session, user_id=user_id)
    if listing_id in saved_listing_ids:
        return
    status = session.scalar(
        select(Listing.status).join(User, User.id == Listing.breeder_id).where(Listing.id == listing_id, _IS_PUBLIC)
    )
    if status in {None, ListingStatus.WITHDRAWN}:
        raise NotFoundError("listing_not_found", f"listing_id={listing_id} does not exist or is not public")
    if len(saved_listing_ids) >= MAX_SAVED_LISTING_COUNT:
        raise ConflictError(
            "saved_listing_limit_exceeded", f"user_id={user_id} reached limit={MAX_SAVED_LISTING_COUNT}"
        )
    session.add(SavedListing(user_id=user_id, listing_id=listing_id))
    session.flush()


def unsave_listing(session: Session, *, user_id: UUID, listing_id: UUID) -> None:
    session.execute(delete(SavedListing).where(SavedListing.user_id == user_id, SavedListing.listing_id == listing_id))


def list_saved_listing_ids(session: Session, *, user_id: UUID) -> list[UUID]:
    return list(session.scalars(_PUBLIC_SAVED_LISTINGS.where(SavedListing.user_id == user_id)))


def list_saved_listings(transaction: Transaction, *, user_id: UUID, page: PageParameters) -> Page[SavedListingEntry]:
    statement = select_newest_page(_PUBLIC_SAVED_LISTINGS.where(SavedListing.user_id == user_id), SavedListing.id, page)
    rows, next_cursor = split_page(
        transaction.session.execute(statement).all(), limit=page.limit, get_sort_key=lambda row: row.id
    )
    shown_listing_ids = [row.listing_id for row in rows if row.status != ListingStatus.WITHDRAWN]
    summaries = {summary.id: summary for summary in load_listing_summaries(transaction, listing_ids=shown_listing_ids)}
    items = [SavedListingEntry(id=row.listing_id, listing=summaries.get(row.listing_id)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
