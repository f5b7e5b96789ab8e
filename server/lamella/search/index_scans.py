"""Translates criteria into SQL over the search index."""

from collections.abc import Iterator
from dataclasses import dataclass, field, replace

from sqlalchemy import ColumnElement, Subquery, exists, false, or_, select, union
from sqlalchemy.orm import aliased

from lamella.search.criteria import Criteria
from lamella.search.models import SearchListing, SearchMorph, SearchRow
from lamella.search.text_query import Requirement

Condition = ColumnElement[bool]

_SPECIES_INDEX_NAMES = {"listing_id": "ix_search_listing_species"}
_MORPH_INDEX_NAMES = {
    "listing_id": "ix_search_morph_newest",
    "price": "ix_search_morph_price",
    "hatch_date": "ix_search_morph_age",
}

_OtherListingRow = aliased(SearchListing)
_OtherMorphRow = aliased(SearchMorph)


@dataclass(frozen=True)
class IndexScan:
    """Rows that one index returns in any sort order, at most one for each listing."""

    table: type[SearchRow]
    conditions: list[Condition]
    # Without these hints, the database may read every row of the morph or the species for one page.
    index_names_by_sort_column: dict[str, str] = field(default_factory=dict)


def plan_index_scans(criteria: Criteria) -> list[IndexScan]:
    """Return the scans whose union is the listings that match `criteria`.

    One requirement drives the search, with a scan for each of its morphs and one for its shops. A rare morph then
    costs no more than a common one, and `morph_key IN (...)` would need a sort of all matches.
    """
    driver = _choose_driver(criteria.requirements)
    if driver is None:
        index_names = {} if criteria.species_key is None else _SPECIES_INDEX_NAMES
        return [IndexScan(SearchListing, build_conditions(SearchListing, criteria), index_names)]

    remainder = replace(criteria, requirements=[other for other in criteria.requirements if other is not driver])
    conditions = build_conditions(SearchMorph, remainder)
    scans = [
        IndexScan(SearchMorph, [SearchMorph.morph_key == key, *conditions], _MORPH_INDEX_NAMES)
        for key in driver.morph_keys
    ]
    if driver.breeder_ids:
        is_in_shops = SearchListing.breeder_id.in_(driver.breeder_ids)
        scans.append(IndexScan(SearchListing, [is_in_shops, *build_conditions(SearchListing, remainder)]))
    return scans


def select_matching_ids(criteria: Criteria, *, limit: int) -> Subquery:
    """Select the `listing_id` of up to `limit` listings that match `criteria`, in no particular order."""
    scans = plan_index_scans(criteria)
    statements = [select(scan.table.listing_id).where(*scan.conditions).limit(limit) for scan in scans]
    return union(*statements).limit(limit).subquery() if len(statements) > 1 else statements[0].subquery()


def build_conditions(table: type[SearchRow], criteria: Criteria) -> list[Condition]:
    conditions = list(_generate_attribute_conditions(table, criteria))
    if table is SearchMorph and not criteria.include_hets:
        conditions.append(~SearchMorph.is_het)
    for requirement in criteria.requirements:
        alternatives = _generate_alternatives(table, requirement, include_hets=criteria.include_hets)
        conditions.append(or_(false(), *alternatives))
    return conditions


def _choose_driver(requirements: list[Requirement]) -> Requirement | None:
    """Return the requirement with the fewest morphs, among those that consist of morphs and shops."""
    candidates = [
        requirement
        for requirement in requirements
        if (requirement.morph_keys or requirement.breeder_ids) and not (requirement.species_keys or requirement.sexes)
    ]
    return min(candidates, key=lambda requirement: len(requirement.morph_keys), default=None)


def _generate_attribute_conditions(table: type[SearchRow], criteria: Criteria) -> Iterator[Condition]:
    if criteria.listing_ids is not None:
        yield table.listing_id.in_(criteria.listing_ids)
    if criteria.species_key is not None:
        yield table.species_key == criteria.species_key
    if criteria.sexes:
        yield table.sex.in_(criteria.sexes)
    if criteria.hatched_after is not None:
        yield table.hatch_date > criteria.hatched_after
    if criteria.hatched_on_or_before is not None:
        yield table.hatch_date <= criteria.hatched_on_or_before
    if criteria.currency is not None:
        yield table.currency == criteria.currency
    if criteria.min_price is not None:
        yield table.price >= criteria.min_price
    if criteria.max_price is not None:
        yield table.price <= criteria.max_price


def _generate_alternatives(
    table: type[SearchRow], requirement: Requirement, *, include_hets: bool
) -> Iterator[Condition]:
    if requirement.species_keys:
        yield table.species_key.in_(requirement.species_keys)
    if requirement.sexes:
        yield table.sex.in_(requirement.sexes)
    if requirement.breeder_ids:
        yield exists().where(
            _OtherListingRow.listing_id == table.listing_id, _OtherListingRow.breeder_id.in_(requirement.breeder_ids)
        )
    if requirement.morph_keys:
        has_morph = exists().where(
            _OtherMorphRow.listing_id == table.listing_id, _OtherMorphRow.morph_key.in_(requirement.morph_keys)
        )
        yield has_morph if include_hets else has_morph.where(~_OtherMorphRow.is_het)
