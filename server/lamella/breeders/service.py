"""Reads a breeder's magazine page, for the app and for the web."""

from uuid import UUID

from sqlalchemy import select

from lamella.accounts.models import User
from lamella.breeders.schemas import Magazine
from lamella.breeders.summaries import IS_LISTING_AVAILABLE, SUMMARIES_BY_IDS, build_breeder_summary
from lamella.core.index_hints import force_index
from lamella.core.pagination import Page, PageParameters, select_newest_page, split_page
from lamella.core.runtime import Transaction
from lamella.listings.cards import ListingSummary, load_listing_summaries
from lamella.listings.models import Listing
from lamella.reviews.queries import find_review
from lamella.reviews.schemas import OwnReview

_SUMMARIES_WITH_SHOP_TEXT = SUMMARIES_BY_IDS.add_columns(User.story, User.policy, User.links)


def load_magazine(transaction: Transaction, *, breeder: User, viewer: User | None) -> Magazine:
    row = transaction.session.execute(_SUMMARIES_WITH_SHOP_TEXT, {"breeder_ids": [breeder.id]}).mappings().one()
    own_review = find_review(transaction.session, breeder_id=breeder.id, author_id=viewer.id) if viewer else None
    return Magazine(
        **dict(build_breeder_summary(row, public_url=transaction.public_url)),
        story=row["story"],
        offers_pickup=breeder.offers_pickup,
        offers_shipping=breeder.offers_shipping,
        policy=row["policy"],
        links=row["links"],
        joined_year=breeder.created_at.year,
        share_url=f"{transaction.public_url}/b/{breeder.slug}",
        own_review=OwnReview.model_validate(own_review) if own_review else None,
    )


def list_available_listings(
    transaction: Transaction, *, breeder_id: UUID, page: PageParameters
) -> Page[ListingSummary]:
    statement = select(Listing.id).where(Listing.breeder_id == breeder_id, IS_LISTING_AVAILABLE)
    statement = force_index(statement, Listing, "ix_listing_breeder_id_status_hidden_id")
    rows = transaction.session.scalars(select_newest_page(statement, Listing.id, page)).all()
    listing_ids, next_cursor = split_page(rows, limit=page.limit, get_sort_key=str)
    return Page(items=load_listing_summaries(transaction, listing_ids=listing_ids), next_cursor=next_cursor)
