"""Completes typed text to species, morphs and shops."""

from sqlalchemy import select
from sqlalchemy.orm import Session, load_only

from lamella.accounts.models import User
from lamella.accounts.user_summary import USER_SUMMARY_COLUMNS
from lamella.catalog.service import SPECIES_BY_ID
from lamella.core.runtime import Transaction
from lamella.media.schemas import build_optional_photo
from lamella.search.catalog_names import correct_spelling, find_catalog_names
from lamella.search.keys import build_key
from lamella.search.models import NameKind, SearchName
from lamella.search.schemas import MorphSuggestion, SearchSuggestions, ShopSuggestion
from lamella.search.text_query import split_phrases

MAX_SPECIES_COUNT = 2
MAX_MORPH_COUNT = 5
MAX_SHOP_COUNT = 4


def build_suggestions(transaction: Transaction, *, query: str) -> SearchSuggestions:
    prefix = build_key(query)
    if not prefix:
        return SearchSuggestions(species=[], morphs=[], shops=[])
    return SearchSuggestions(
        species=(_find_species_ids(prefix) or _find_species_ids(correct_spelling(prefix)))[:MAX_SPECIES_COUNT],
        morphs=suggest_morphs(transaction.session, query=query)[:MAX_MORPH_COUNT],
        shops=_find_shops(transaction, prefix=prefix),
    )


def suggest_morphs(session: Session, *, query: str) -> list[MorphSuggestion]:
    """Return the morphs that complete `query`, or if there are none, those that it misspells."""
    morphs = [*_find_catalog_morphs(query), *_find_custom_morphs(session, prefix=build_key(query))]
    return morphs or _find_catalog_morphs(correct_spelling(query))


def _find_species_ids(prefix: str) -> list[str]:
    species_ids = {entry.species_id for entry in find_catalog_names(prefix) if entry.kind == NameKind.SPECIES}
    return [species_id for species_id in SPECIES_BY_ID if species_id in species_ids]


def _find_catalog_morphs(query: str) -> list[MorphSuggestion]:
    """Complete the last phrase of `query`, within the species that the phrases before it name."""
    phrases = split_phrases(query)
    if not phrases:
        return []
    *leading_phrases, prefix = phrases
    species_ids = [species_id for phrase in leading_phrases for species_id in _find_species_ids(phrase)]
    species_ids = species_ids or list(SPECIES_BY_ID)
    entries = [
        entry
        for entry in find_catalog_names(prefix)
        if entry.kind == NameKind.MORPH and entry.species_id in species_ids
    ]
    # The catalogue lists the most widely kept species first.
    entries.sort(key=lambda entry: (not entry.key.startswith(prefix), species_ids.index(entry.species_id)))
    unique_morphs = dict.fromkeys((entry.name, entry.species_id) for entry in entries)
    return [MorphSuggestion(name=name, species=species_id) for name, species_id in unique_morphs]


def _find_custom_morphs(session: Session, *, prefix: str) -> list[MorphSuggestion]:
    if not prefix:
        return []
    statement = select(SearchName.name).where(SearchName.suffix.like(f"{prefix}%"), SearchName.kind == NameKind.MORPH)
    names = session.scalars(statement.distinct().limit(MAX_MORPH_COUNT))
    names_by_key = {build_key(name): name for name in names}
    return [MorphSuggestion(name=name, species=None) for name in names_by_key.values()]


def _find_shops(transaction: Transaction, *, prefix: str) -> list[ShopSuggestion]:
    names = (
        select(SearchName.breeder_id, SearchName.suffix)
        .where(SearchName.suffix.like(f"{prefix}%"), SearchName.kind == NameKind.SHOP)
        .order_by(SearchName.suffix)
        .limit(MAX_SHOP_COUNT)
        .subquery()
    )
    statement = select(User).join(names, names.c.breeder_id == User.id).order_by(names.c.suffix)
    breeders = transaction.session.scalars(statement.options(load_only(*USER_SUMMARY_COLUMNS, User.city))).unique()
    return [
        ShopSuggestion(
            name=breeder.public_name,
            slug=breeder.slug,
            city=breeder.city,
            avatar=build_optional_photo(breeder.avatar, public_url=transaction.public_url),
        )
        for breeder in breeders
    ]
