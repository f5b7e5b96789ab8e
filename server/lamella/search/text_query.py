"""Turns typed text into requirements: `crested lily white` needs that species and that morph."""

import re
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from lamella.breeding.models import Sex
from lamella.search.catalog_names import find_catalog_names
from lamella.search.keys import build_key
from lamella.search.models import NameKind, SearchName

MAX_PHRASE_COUNT = 8
HET_WORD = "het"
# On their own, these words rule out no listing.
IGNORED_WORDS = frozenset({"gecko", "geckos", "reptile", "reptiles", "and", "for", "sale", HET_WORD})
# `100% het`, `pos het` and `heterozygous`, as `build_key` folds them.
HET_NOTATION_PATTERN = re.compile(r"\b(?:\d{1,3} ?)?(?:pos(?:s|sible)? ?)?het(?:s|erozygous)?\b")


@dataclass
class Requirement:
    """Alternatives, of which a listing must have at least one. Without any, no listing matches."""

    morph_keys: set[str] = field(default_factory=set)
    species_keys: set[str] = field(default_factory=set)
    breeder_ids: set[UUID] = field(default_factory=set)
    sexes: set[str] = field(default_factory=set)

    @property
    def has_only_shops(self) -> bool:
        return not (self.morph_keys or self.species_keys or self.sexes)

    def add_alternative(self, kind: NameKind, key: str) -> None:
        match kind:
            case NameKind.MORPH:
                self.morph_keys.add(key)
            case NameKind.SPECIES:
                self.species_keys.add(key)
            case NameKind.SHOP:
                self.breeder_ids.add(UUID(key))


def mentions_hets(query: str) -> bool:
    return HET_WORD in _split_words(query)


def split_phrases(query: str) -> list[str]:
    """Split `query` into words, except that the words of one catalogue name stay together."""
    phrases: list[str] = []
    for word in _split_words(query):
        if phrases and find_catalog_names(f"{phrases[-1]} {word}"):
            phrases[-1] += f" {word}"
        else:
            phrases.append(word)
    return [phrase for phrase in dict.fromkeys(phrases) if phrase not in IGNORED_WORDS][:MAX_PHRASE_COUNT]


def resolve_query(session: Session, *, query: str) -> list[Requirement]:
    """Return the requirements of the phrases of `query`, in at most one statement."""
    requirements = {phrase: _resolve_in_catalog(phrase) for phrase in split_phrases(query)}
    if not requirements:
        return []
    # A phrase has no punctuation, so it contains no LIKE wildcard.
    has_phrase = or_(*(SearchName.suffix.like(f"{phrase}%") for phrase in requirements))
    statement = select(SearchName.suffix, SearchName.kind, SearchName.key).where(has_phrase).distinct()
    for suffix, kind, key in session.execute(statement):
        for phrase, requirement in requirements.items():
            if suffix.startswith(phrase):
                requirement.add_alternative(kind, key)
    return _merge_shop_requirements(list(requirements.values()))


def _split_words(query: str) -> list[str]:
    return [_singularize_word(word) for word in HET_NOTATION_PATTERN.sub(HET_WORD, build_key(query)).split()]


def _singularize_word(word: str) -> str:
    """Return `crestie` for `cresties` and `male` for `males`. Other words, such as a shop's, are kept."""
    singular = word.removesuffix("s")
    is_known = singular in list(Sex) or find_catalog_names(f"{singular} ")
    return singular if is_known and not find_catalog_names(word) else word


def _merge_shop_requirements(requirements: list[Requirement]) -> list[Requirement]:
    """Intersect the requirements that only shops meet, because one word of a shop's name can match hundreds."""
    shop_id_sets = [requirement.breeder_ids for requirement in requirements if requirement.has_only_shops]
    others = [requirement for requirement in requirements if not requirement.has_only_shops]
    return [Requirement(breeder_ids=set.intersection(*shop_id_sets)), *others] if shop_id_sets else others


def _resolve_in_catalog(phrase: str) -> Requirement:
    requirement = Requirement(sexes={sex.value for sex in Sex if sex == phrase})
    # Whole words win: `red` finds Red Base, and not Reduced Pattern.
    for entry in find_catalog_names(f"{phrase} ") or find_catalog_names(phrase):
        requirement.add_alternative(entry.kind, entry.key)
    return requirement
