"""The results of Discover and their count."""

from sqlalchemy import func, select

from lamella.accounts.models import User
from lamella.core.pagination import Page, split_page
from lamella.core.runtime import Transaction
from lamella.listings.cards import ListingSummary, load_listing_summaries
from lamella.search.criteria import build_viewer_criteria
from lamella.search.index_scans import plan_index_scans, select_matching_ids
from lamella.search.schemas import FilterParameters, ListingCount, SearchParameters
from lamella.search.sorting import select_sort_keys

# Counting stops here, because an exact count reads every match.
MAX_RESULT_COUNT = 1_000


def search_listings(transaction: Transaction, *, parameters: SearchParameters, viewer: User) -> Page[ListingSummary]:
    scans = plan_index_scans(build_viewer_criteria(transaction, parameters=parameters, viewer=viewer))
    statement = select_sort_keys(scans, sort=parameters.sort, cursor=parameters.cursor, limit=parameters.limit + 1)
    rows = transaction.session.execute(statement).all()
    sort_keys, next_cursor = split_page(rows, limit=parameters.limit, get_sort_key=tuple)
    listing_ids = [listing_id for _, listing_id in sort_keys]
    return Page(items=load_listing_summaries(transaction, listing_ids=listing_ids), next_cursor=next_cursor)


def count_listings(transaction: Transaction, *, parameters: FilterParameters, viewer: User) -> ListingCount:
    criteria = build_viewer_criteria(transaction, parameters=parameters, viewer=viewer)
    matching_ids = select_matching_ids(criteria, limit=MAX_RESULT_COUNT + 1)
    row_count = transaction.session.execute(select(func.count()).select_from(matching_ids)).scalar_one()
    return ListingCount(count=min(row_count, MAX_RESULT_COUNT), is_capped=row_count > MAX_RESULT_COUNT)
