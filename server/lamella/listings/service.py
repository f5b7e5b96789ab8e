from uuid import UUID

from sqlalchemy import select

from lamella.breeding.models import Animal
from lamella.core.pagination import Page, PageParameters, select_newest_page, split_page
from lamella.core.runtime import Transaction
from lamella.listings.cards import ListingSummary, load_listing_summaries
from lamella.listings.models import Listing


def list_own_listings(transaction: Transaction, *, breeder_id: UUID, page: PageParameters) -> Page[ListingSummary]:
    statement = select_newest_page(select(Listing.id).where(Listing.breeder_id == breeder_id), Listing.id, page)
    rows = transaction.session.scalars(statement).all()
    listing_ids, next_cursor = split_page(rows, limit=page.limit, get_sort_key=str)
    return Page(items=load_listing_summaries(transaction, listing_ids=listing_ids), next_cursor=next_cursor)


def apply_animal_change(transaction: Transaction, *, animal: Animal) -> None:
    """Bring the listings of `animal` in line with it."""
