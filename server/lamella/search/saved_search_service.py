from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.accounts.locking import lock_user
from lamella.core.errors import ConflictError, NotFoundError
from lamella.core.runtime import Transaction
from lamella.search.alert_candidates import build_candidate_columns
from lamella.search.criteria import resolve_currency
from lamella.search.models import SavedSearch
from lamella.search.schemas import ListingFilters

MAX_SAVED_SEARCH_COUNT = 20


def list_saved_searches(session: Session, *, user_id: UUID) -> Sequence[SavedSearch]:
    return session.scalars(select(SavedSearch).filter_by(user_id=user_id).order_by(SavedSearch.id.desc())).all()


def get_saved_search(session: Session, *, user_id: UUID, saved_search_id: UUID) -> SavedSearch:
    saved_search = session.scalar(select(SavedSearch).filter_by(id=saved_search_id, user_id=user_id).with_for_update())
    if saved_search is None:
        raise NotFoundError("saved_search_not_found", f"user_id={user_id} has no saved_search_id={saved_search_id}")
    return saved_search


def save_search(transaction: Transaction, *, user_id: UUID, filters: ListingFilters) -> SavedSearch:
    """Save `filters`. If `user_id` has saved them before, enable and return that search."""
    session = transaction.session
    # The row lock keeps concurrent requests within the limit.
    lock_user(session, user_id=user_id)
    filters = _normalize_filters(session, filters=filters)
    saved_searches = list_saved_searches(session, user_id=user_id)
    for saved_search in saved_searches:
        if ListingFilters.model_validate(saved_search.filters) == filters:
            saved_search.is_enabled = True
            return saved_search
    if len(saved_searches) >= MAX_SAVED_SEARCH_COUNT:
        raise ConflictError("saved_search_limit_exceeded", f"user_id={user_id} reached limit={MAX_SAVED_SEARCH_COUNT}")

    saved_search = SavedSearch(user_id=user_id, created_at=transaction.now, **build_filter_columns(filters))
    session.add(saved_search)
    session.flush()
    return saved_search


def set_saved_search_enabled(
    session: Session, *, user_id: UUID, saved_search_id: UUID, is_enabled: bool
) -> SavedSearch:
    saved_search = get_saved_search(session, user_id=user_id, saved_search_id=saved_search_id)
    saved_search.is_enabled = is_enabled
    return saved_search


def delete_saved_search(session: Session, *, user_id: UUID, saved_search_id: UUID) -> None:
    session.delete(get_saved_search(session, user_id=user_id, saved_search_id=saved_search_id))


def build_filter_columns(filters: ListingFilters) -> dict[str, object]:
    return {"filters": filters.model_dump(mode="json", exclude_defaults=True), **build_candidate_columns(filters)}


def _normalize_filters(session: Session, *, filters: ListingFilters) -> ListingFilters:
    """Order the lists of `filters`, and fix its currency, because the commonest one can change."""
    return filters.model_copy(
        update={
            "query": filters.query or None,
            "morph": sorted(set(filters.morph)),
            "sex": sorted(set(filters.sex)),
            "currency": resolve_currency(session, filters=filters),
        }
    )
