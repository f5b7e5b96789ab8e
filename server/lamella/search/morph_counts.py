"""The morphs that the filter sheet offers, each with the result count that choosing it gives."""

from collections.abc import Iterable

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.core.runtime import Transaction
from lamella.search.criteria import Criteria, build_viewer_criteria
from lamella.search.index_scans import build_conditions, select_matching_ids
from lamella.search.keys import build_key, resolve_morph_name
from lamella.search.models import SearchMorph
from lamella.search.schemas import FilterParameters, MorphCount, MorphCountParameters, MorphCounts, MorphMatch
from lamella.search.suggestions import suggest_morphs

# Counting every morph would read the whole index. A sample of the results, with this many listings for each
# requested morph, decides which morphs are counted.
SAMPLE_SIZE_PER_MORPH = 30
MAX_COUNT_PER_MORPH = 500


def count_morphs(transaction: Transaction, *, parameters: MorphCountParameters, viewer: User) -> MorphCounts:
    """Count the selected morphs and up to `limit` others: the matches of `morph_query`, or else the commonest."""
    session = transaction.session
    # Under "any", a further morph is an alternative to the selected ones, so they don't narrow its count.
    narrowing_morphs = parameters.morph if parameters.morph_match == MorphMatch.ALL else []
    narrowing_parameters = parameters.model_copy(update={"morph": narrowing_morphs})
    criteria = build_viewer_criteria(transaction, parameters=narrowing_parameters, viewer=viewer)

    if parameters.morph_query:
        names = _find_morph_names(session, morph_query=parameters.morph_query, species_key=criteria.species_key)
    else:
        names = _list_commonest_names(transaction, parameters=parameters, criteria=criteria, viewer=viewer)
    selected_names = [resolve_morph_name(name, species=parameters.species) for name in parameters.morph]
    items = _count_each_morph(session, names=[*names[: parameters.limit], *selected_names], criteria=criteria)
    return MorphCounts(items=sorted(items, key=lambda item: -item.count), has_more=len(names) > parameters.limit)


def _find_morph_names(session: Session, *, morph_query: str, species_key: str | None) -> list[str]:
    morphs = suggest_morphs(session, query=morph_query)
    names = [morph.name for morph in morphs if species_key is None or morph.species in {species_key, None}]
    return list(dict.fromkeys(names))


def _list_commonest_names(
    transaction: Transaction, *, parameters: MorphCountParameters, criteria: Criteria, viewer: User
) -> list[str]:
    """Return the morphs of the results. Those that the filters rule out follow, so that the list keeps its length."""
    sample_size = parameters.limit * SAMPLE_SIZE_PER_MORPH
    names = _rank_morph_names(transaction.session, criteria=criteria, sample_size=sample_size)
    if len(names) > parameters.limit:
        return names
    scope = FilterParameters(query=parameters.query, species=parameters.species, include_hets=parameters.include_hets)
    scope_criteria = build_viewer_criteria(transaction, parameters=scope, viewer=viewer)
    names += _rank_morph_names(transaction.session, criteria=scope_criteria, sample_size=sample_size)
    return list(dict.fromkeys(names))


def _rank_morph_names(session: Session, *, criteria: Criteria, sample_size: int) -> list[str]:
    sample = select_matching_ids(criteria, limit=sample_size)
    statement = (
        select(func.min(SearchMorph.name))
        .join(sample, sample.c.listing_id == SearchMorph.listing_id)
        .group_by(SearchMorph.morph_key)
        .order_by(func.count().desc(), func.max(SearchMorph.listing_id).desc(), SearchMorph.morph_key)
    )
    return list(session.scalars(statement if criteria.include_hets else statement.where(~SearchMorph.is_het)))


def _count_each_morph(session: Session, *, names: Iterable[str], criteria: Criteria) -> list[MorphCount]:
    names_by_key = {build_key(name): name for name in names}
    if not names_by_key:
        return []
    matches = select(1).where(*build_conditions(SearchMorph, criteria)).limit(MAX_COUNT_PER_MORPH + 1)
    count_columns = [
        select(func.count()).select_from(matches.where(SearchMorph.morph_key == key).subquery()).scalar_subquery()
        for key in names_by_key
    ]
    row_counts = session.execute(select(*count_columns)).one()
    return [
        MorphCount(name=name, count=min(row_count, MAX_COUNT_PER_MORPH), is_capped=row_count > MAX_COUNT_PER_MORPH)
        for name, row_count in zip(names_by_key.values(), row_counts, strict=True)
    ]
