from uuid import UUID

from sqlalchemy import select

from lamella.breeding.models import Animal
from lamella.core.index_hints import force_index
from lamella.core.pagination import Page, select_newest_page, split_page
from lamella.core.runtime import Transaction
from lamella.listings.cards import ListingSummary, load_listing_summaries
from lamella.listings.models import Listing
from lamella.listings.schemas import OwnListingParameters


def list_own_listings(
    transaction: Transaction, *, breeder_id: UUID, parameters: OwnListingParameters
) -> Page[ListingSummary]:
    # A subquery, because a join lets the optimizer start at `animal` and sort every listing of the breeder.
    is_animal_deleted = select(Animal.is_deleted).where(Animal.id == Listing.animal_id).scalar_subquery()
    statement = select(Listing.id).where(Listing.breeder_id == breeder_id, ~Listing.hidden, ~is_animal_deleted)
    if parameters.status is not None:
        statement = statement.where(Listing.status == parameters.status)
    if parameters.animal_id is not None:
        statement = statement.where(Listing.animal_id == parameters.animal_id)
    statement = force_index(statement, Listing, _choose_index_name(parameters))
    rows = transaction.session.scalars(select_newest_page(statement, Listing.id, parameters)).all()
    listing_ids, next_cursor = split_page(rows, limit=parameters.limit, get_sort_key=str)
    return Page(items=load_listing_summaries(transaction, listing_ids=listing_ids), next_cursor=next_cursor)


def _choose_index_name(parameters: OwnListingParameters) -> str:
    if parameters.animal_id is not None:
        return "uq_listing_animal_id_active_marker"
    return "ix_listing_breeder_id_hidden_id" if parameters.status is None else "ix_listing_breeder_id_status_hidden_id"
