"""Narrows all saved searches to the few that a listing may match, in one statement.

The result is a superset: the alert job runs each candidate through the filter code of Discover.
"""

from collections.abc import Iterator
from datetime import date
from functools import cache
from typing import NamedTuple
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import false, func, or_, select
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.search.age import get_month_index
from lamella.search.catalog_names import CATALOG_NAMES
from lamella.search.criteria import resolve_morph_keys, resolve_species_key
from lamella.search.index_rows import ListingDocument, build_morph_rows
from lamella.search.index_scans import Condition
from lamella.search.keys import build_key, build_species_key
from lamella.search.models import SavedSearch
from lamella.search.schemas import ListingFilters
from lamella.search.text_query import split_phrases

# Covers the day of the month and the user's time zone, both of which the estimated age ignores.
AGE_TOLERANCE_MONTHS = 2


class Candidate(NamedTuple):
    user_id: UUID
    time_zone: str
    filters: dict[str, JsonValue]


def build_candidate_columns(filters: ListingFilters) -> dict[str, object]:
    """Return the columns of SavedSearch that `list_candidates` compares."""
    phrases = split_phrases(filters.query or "")
    return {
        "species_key": resolve_species_key(filters),
        "first_query_word": phrases[0].split()[0] if phrases else None,
        "morph_keys": ",".join(resolve_morph_keys(filters)) or None,
        "sexes": ",".join(filters.sex) or None,
        "min_age_months": filters.min_age_months,
        "max_age_months": filters.max_age_months,
        "currency": filters.currency,
        "min_price": filters.min_price,
        "max_price": filters.max_price,
    }


def list_candidates(session: Session, document: ListingDocument, *, utc_date: date) -> list[Candidate]:
    """Return each enabled search that is older than `document` and may match it."""
    morph_keys = [str(row["morph_key"]) for row in build_morph_rows(document)]
    word_prefixes = _list_word_prefixes(document, keys={build_species_key(document.species), *morph_keys})
    statement = (
        select(SavedSearch.user_id, User.time_zone, SavedSearch.filters)
        .join(User)
        .where(SavedSearch.is_enabled, SavedSearch.id < document.listing_id, SavedSearch.user_id != document.breeder_id)
        .where(or_(SavedSearch.first_query_word.is_(None), SavedSearch.first_query_word.in_(word_prefixes)))
        .where(*_generate_conditions(document, morph_keys=morph_keys, utc_date=utc_date))
    )

    # The statement compares only the first word, which the names of many shops can share.
    @cache
    def may_match_query(query: str) -> bool:
        return all(phrase.split()[0] in word_prefixes for phrase in split_phrases(query))

    candidates = map(Candidate._make, session.execute(statement))
    return [candidate for candidate in candidates if may_match_query(str(candidate.filters.get("query") or ""))]


def _generate_conditions(document: ListingDocument, *, morph_keys: list[str], utc_date: date) -> Iterator[Condition]:
    species_key = build_species_key(document.species)
    has_morph = or_(false(), *(func.find_in_set(key, SavedSearch.morph_keys) > 0 for key in morph_keys))
    is_old_enough, is_young_enough = _build_age_conditions(document.hatch_date, utc_date=utc_date)
    for column, condition in (
        (SavedSearch.species_key, SavedSearch.species_key == species_key),
        (SavedSearch.min_age_months, is_old_enough),
        (SavedSearch.max_age_months, is_young_enough),
        (SavedSearch.currency, SavedSearch.currency == document.currency),
        (SavedSearch.min_price, SavedSearch.min_price <= document.price),
        (SavedSearch.max_price, SavedSearch.max_price >= document.price),
        (SavedSearch.sexes, func.find_in_set(document.sex.value, SavedSearch.sexes) > 0),
        (SavedSearch.morph_keys, has_morph),
    ):
        yield or_(column.is_(None), condition)


def _build_age_conditions(hatch_date: date | None, *, utc_date: date) -> tuple[Condition, Condition]:
    if hatch_date is None:
        return false(), false()
    estimated_age_months = max(0, get_month_index(utc_date) - get_month_index(hatch_date))
    return (
        SavedSearch.min_age_months <= estimated_age_months + AGE_TOLERANCE_MONTHS,
        SavedSearch.max_age_months >= estimated_age_months - AGE_TOLERANCE_MONTHS,
    )


def _list_word_prefixes(document: ListingDocument, *, keys: set[str]) -> set[str]:
    """Return every word that a query which finds `document` can contain. `keys` are its species and morph keys."""
    aliases = [entry.suffix for entry in CATALOG_NAMES if entry.key in keys]
    words = " ".join([*keys, *aliases, document.sex, build_key(document.breeder_name)]).split()
    return {word[:length] for word in set(words) for length in range(1, len(word) + 1)}
