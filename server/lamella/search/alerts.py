"""Notifies the users whose saved searches match a new listing."""

import json
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from functools import cache
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import select

from lamella.accounts.models import User
from lamella.breeding.models import Animal
from lamella.catalog.service import get_species_name
from lamella.core.local_date import get_local_date
from lamella.core.runtime import Runtime, Transaction
from lamella.listings.models import Listing
from lamella.notifications.models import NotificationKind
from lamella.notifications.service import notify_users
from lamella.search.alert_candidates import list_candidates
from lamella.search.criteria import build_criteria
from lamella.search.index_rows import ListingDocument
from lamella.search.index_scans import select_matching_ids
from lamella.search.indexing import load_visible_documents
from lamella.search.models import ListingAlert, SearchListing
from lamella.search.schemas import ListingFilters

LISTING_BATCH_SIZE = 10
# The meaning of these filters depends on no other filter.
INDEPENDENT_FILTER_NAMES = frozenset({"sex", "minAgeMonths", "maxAgeMonths"})

_PENDING_ALERTS = (
    select(ListingAlert)
    .filter_by(is_pending=True)
    .order_by(ListingAlert.listing_id)
    .limit(LISTING_BATCH_SIZE)
    .with_for_update(skip_locked=True)
)


def send_listing_alerts(runtime: Runtime) -> None:
    """Process the queued listings, in one transaction for each batch."""
    while True:
        with runtime.open_transaction() as transaction:
            alerts = transaction.session.scalars(_PENDING_ALERTS).all()
            if not alerts:
                return
            documents = load_visible_documents(transaction.session, listing_ids=[alert.listing_id for alert in alerts])
            for listing_id, user_ids in sorted(_find_recipients(transaction, documents=documents).items()):
                _notify_recipients(transaction, listing_id=listing_id, user_ids=sorted(user_ids))
            for alert in alerts:
                alert.is_pending = False


def _find_recipients(transaction: Transaction, *, documents: Sequence[ListingDocument]) -> dict[UUID, set[UUID]]:
    """Map the id of each of `documents` to the users who have a saved search that matches it."""
    listing_ids = [document.listing_id for document in documents]

    @cache
    def find_matching_ids(filters_json: str, reference_date: date) -> set[UUID]:
        filters = ListingFilters.model_validate_json(filters_json)
        criteria = build_criteria(transaction.session, filters=filters, reference_date=reference_date)
        matching_ids = select_matching_ids(replace(criteria, listing_ids=listing_ids), limit=len(listing_ids))
        return set(transaction.session.scalars(select(matching_ids)))

    recipients = defaultdict(set)
    for document in documents:
        candidates = list_candidates(transaction.session, document, utc_date=transaction.now.date())
        for user_id, time_zone, filters in candidates:
            local_date = get_local_date(transaction.now, time_zone=time_zone)
            if all(document.listing_id in find_matching_ids(part, local_date) for part in _split_filters(filters)):
                recipients[document.listing_id].add(user_id)
    return recipients


def _split_filters(filters: dict[str, JsonValue]) -> list[str]:
    """Return JSON filters whose intersection is `filters`. Searches share such parts far more often than the whole."""
    parts = [{name: value} for name, value in filters.items() if name in INDEPENDENT_FILTER_NAMES]
    remainder = {name: value for name, value in filters.items() if name not in INDEPENDENT_FILTER_NAMES}
    return [json.dumps(part) for part in (*parts, remainder)]


def _notify_recipients(transaction: Transaction, *, listing_id: UUID, user_ids: list[UUID]) -> None:
    session = transaction.session
    # The listing can have left Discover during the matching. Every such write locks the breeder, so it either
    # precedes the second statement or waits for the commit, and then finds these notifications.
    breeder_id = select(Listing.breeder_id).where(Listing.id == listing_id).scalar_subquery()
    breeder = session.scalar(select(User).where(User.id == breeder_id).with_for_update(read=True))
    animal = session.scalar(select(Animal).join(Listing).join(SearchListing).where(Listing.id == listing_id))
    if animal is None:
        return
    notify_users(
        transaction,
        user_ids=user_ids,
        kind=NotificationKind.SAVED_SEARCH,
        subject_id=listing_id,
        text=_describe_animal(animal),
        actor=breeder,
        photo=next(iter(animal.photos), None),
    )


def _describe_animal(animal: Animal) -> str:
    """Return the morphs and the species of `animal`: `Lilly White het Axanthic · Crested gecko`."""
    species_name = get_species_name(animal.species)
    return f"{' '.join(animal.morphs)} · {species_name}" if animal.morphs else species_name
