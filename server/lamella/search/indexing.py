"""Keeps the search index equal to the listings, in the transaction that changes them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from lamella.accounts.models import BREEDER_NAME, HAS_PUBLIC_SHOP, User
from lamella.breeding.models import Animal
from lamella.core.runtime import Transaction
from lamella.listings.models import Listing, ListingStatus
from lamella.search.index_rows import (
    ListingDocument,
    build_custom_name_rows,
    build_listing_rows,
    build_morph_rows,
    build_shop_name_rows,
)
from lamella.search.models import ListingAlert, SearchListing, SearchMorph, SearchName

ROW_BUILDERS = (
    (SearchListing, build_listing_rows),
    (SearchMorph, build_morph_rows),
    (SearchName, build_custom_name_rows),
)

_VISIBLE_DOCUMENTS = (
    select(
        Listing.id.label("listing_id"),
        Listing.breeder_id,
        BREEDER_NAME.label("breeder_name"),
        Animal.species,
        Animal.morphs,
        Animal.sex,
        Animal.hatch_date,
        Listing.currency,
        Listing.price,
    )
    .join(Animal, Animal.id == Listing.animal_id)
    .join(User, User.id == Listing.breeder_id)
    .where(Listing.status == ListingStatus.AVAILABLE, ~Listing.hidden, HAS_PUBLIC_SHOP)
)


def index_listing(transaction: Transaction, *, listing: Listing) -> None:
    """Add, update or remove `listing` in the index. Call it after any change to `listing` or to its animal."""
    _rewrite_listing_rows(transaction.session, listings=[listing])


def index_breeder_listings(transaction: Transaction, *, breeder: User) -> None:
    """Update the shop and the listings of `breeder`. Call it after a change of role, name or `hidden`."""
    session = transaction.session
    session.execute(delete(SearchName).where(SearchName.breeder_id == breeder.id))
    name_rows = build_shop_name_rows(breeder_id=breeder.id, name=breeder.public_name)
    if breeder.has_public_shop and name_rows:
        session.execute(insert(SearchName), name_rows)
    statement = select(Listing).where(Listing.breeder_id == breeder.id, Listing.status == ListingStatus.AVAILABLE)
    if listings := session.scalars(statement).all():
        _rewrite_listing_rows(session, listings=listings)


def load_visible_documents(session: Session, *, listing_ids: Sequence[UUID]) -> list[ListingDocument]:
    """Return those of `listing_ids` that Discover shows."""
    rows = session.execute(_VISIBLE_DOCUMENTS.where(Listing.id.in_(listing_ids)).order_by(Listing.id)).mappings()
    return [ListingDocument(**row) for row in rows]


def _rewrite_listing_rows(session: Session, *, listings: Sequence[Listing]) -> None:
    session.flush()
    listing_ids = [listing.id for listing in listings]
    # The row locks serialize concurrent rewrites, whose inserts would otherwise collide.
    session.execute(select(Listing.id).where(Listing.id.in_(listing_ids)).with_for_update())
    documents = load_visible_documents(session, listing_ids=listing_ids)
    for model, build_rows in ROW_BUILDERS:
        session.execute(delete(model).where(model.listing_id.in_(listing_ids)))
        if rows := [row for document in documents for row in build_rows(document)]:
            session.execute(insert(model), rows)
    _enqueue_alerts(session, listing_ids={document.listing_id for document in documents})


def _enqueue_alerts(session: Session, *, listing_ids: set[UUID]) -> None:
    """Queue each of `listing_ids` for the alert job, unless it was queued before."""
    # A plain read instead of an upsert, which would wait for the job's lock on an existing row.
    queued_ids = session.scalars(select(ListingAlert.listing_id).where(ListingAlert.listing_id.in_(listing_ids)))
    session.add_all([ListingAlert(listing_id=listing_id) for listing_id in listing_ids.difference(queued_ids)])
    session.flush()
