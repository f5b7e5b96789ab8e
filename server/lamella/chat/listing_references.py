from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.accounts.models import HAS_PUBLIC_SHOP, User
from lamella.breeding.models import Animal
from lamella.chat.models import Conversation
from lamella.chat.schemas import ListingReference
from lamella.core.errors import NotFoundError
from lamella.core.runtime import Transaction
from lamella.listings.cards import load_listing_summaries
from lamella.listings.models import Listing, ListingStatus
from lamella.media.schemas import Photo, build_first_photo

_PUBLIC_LISTING_IDS = (
    select(Listing.id)
    .join(User, User.id == Listing.breeder_id)
    .join(Animal, Animal.id == Listing.animal_id)
    .where(Listing.status != ListingStatus.WITHDRAWN, ~Listing.hidden, ~Animal.is_deleted)
    .where(HAS_PUBLIC_SHOP)
)


def check_listing_breeder(session: Session, *, listing_id: UUID, member_ids: tuple[UUID, UUID]) -> None:
    statement = select(Listing.id).where(Listing.id == listing_id, Listing.breeder_id.in_(member_ids))
    if session.scalar(statement) is None:
        raise NotFoundError("listing_not_found", f"listing_id={listing_id} belongs to neither member")


def load_listing_photos(transaction: Transaction, *, conversation_ids: Sequence[UUID]) -> dict[UUID, Photo | None]:
    """Return the first photo of each conversation's latest listing, if that listing is public."""
    statement = (
        _PUBLIC_LISTING_IDS.add_columns(Conversation.id.label("conversation_id"), Animal.photos)
        .join(Conversation, Conversation.listing_id == Listing.id)
        .where(Conversation.id.in_(conversation_ids))
    )
    rows = transaction.session.execute(statement)
    return {row.conversation_id: build_first_photo(row.photos, public_url=transaction.public_url) for row in rows}


def load_listing_references(
    transaction: Transaction, *, listing_ids: Iterable[UUID | None]
) -> dict[UUID | None, ListingReference]:
    """Return the reference of each of `listing_ids` that is not None."""
    distinct_ids = {listing_id for listing_id in listing_ids if listing_id is not None}
    if not distinct_ids:
        return {}
    public_ids = transaction.session.scalars(_PUBLIC_LISTING_IDS.where(Listing.id.in_(distinct_ids))).all()
    summaries = {summary.id: summary for summary in load_listing_summaries(transaction, listing_ids=public_ids)}
    return {
        listing_id: ListingReference(id=listing_id, summary=summaries.get(listing_id)) for listing_id in distinct_ids
    }
