"""Filters, resolved to the values that the search index stores. Discover, its counts and the alerts share them."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.core.local_date import get_local_date
from lamella.core.runtime import Transaction
from lamella.search.age import calculate_latest_hatch_date
from lamella.search.currencies import find_commonest_currency
from lamella.search.keys import build_key, build_species_key, resolve_morph_name
from lamella.search.schemas import FilterParameters, ListingFilters, MorphMatch
from lamella.search.text_query import Requirement, mentions_hets, resolve_query


@dataclass(frozen=True)
class Criteria:
    """A listing must meet every field. None and an empty list accept any listing."""

    requirements: list[Requirement]
    include_hets: bool
    species_key: str | None
    sexes: list[str]
    hatched_after: date | None
    hatched_on_or_before: date | None
    currency: str | None
    min_price: Decimal | None
    max_price: Decimal | None
    listing_ids: list[UUID] | None = None


def build_viewer_criteria(transaction: Transaction, *, parameters: FilterParameters, viewer: User) -> Criteria:
    reference_date = parameters.reference_date or get_local_date(transaction.now, time_zone=viewer.time_zone)
    return build_criteria(transaction.session, filters=parameters, reference_date=reference_date)


def build_criteria(session: Session, *, filters: ListingFilters, reference_date: date) -> Criteria:
    def calculate_hatch_date(age_months: int) -> date:
        return calculate_latest_hatch_date(age_months=age_months, reference_date=reference_date)

    query = filters.query or ""
    return Criteria(
        requirements=[*_build_morph_requirements(filters), *resolve_query(session, query=query)],
        include_hets=filters.include_hets or mentions_hets(query),
        species_key=resolve_species_key(filters),
        sexes=[sex.value for sex in filters.sex],
        hatched_after=None if filters.max_age_months is None else calculate_hatch_date(filters.max_age_months + 1),
        hatched_on_or_before=None if filters.min_age_months is None else calculate_hatch_date(filters.min_age_months),
        currency=resolve_currency(session, filters=filters),
        min_price=filters.min_price,
        max_price=filters.max_price,
    )


def resolve_species_key(filters: ListingFilters) -> str | None:
    return None if filters.species is None else build_species_key(filters.species)


def resolve_morph_keys(filters: ListingFilters) -> list[str]:
    return sorted({build_key(resolve_morph_name(name, species=filters.species)) for name in filters.morph})


def resolve_currency(session: Session, *, filters: ListingFilters) -> str | None:
    """Prices are never converted, so comparing them needs a currency. The default is the commonest."""
    if filters.currency is None and filters.compares_prices:
        return find_commonest_currency(session)
    return filters.currency


def _build_morph_requirements(filters: ListingFilters) -> list[Requirement]:
    morph_keys = resolve_morph_keys(filters)
    if filters.morph_match == MorphMatch.ANY and morph_keys:
        return [Requirement(morph_keys=set(morph_keys))]
    return [Requirement(morph_keys={morph_key}) for morph_key in morph_keys]
