"""Finds the catalogue's species and morphs by the start of any word of a name or an alias."""

from bisect import bisect_left
from collections.abc import Iterator
from dataclasses import dataclass
from difflib import get_close_matches
from itertools import takewhile
from operator import attrgetter

from lamella.catalog.morphs import MATCHING_NAMES_BY_SPECIES
from lamella.catalog.service import CATALOG
from lamella.search.keys import build_key, list_suffixes
from lamella.search.models import NameKind

MIN_SPELLING_SIMILARITY = 0.8


@dataclass(frozen=True)
class CatalogName:
    # Ends with a space, so that a prefix with a trailing space matches whole words only.
    suffix: str
    kind: NameKind
    key: str
    name: str
    species_id: str


def _generate_catalog_names() -> Iterator[CatalogName]:
    for species in CATALOG.species:
        for text in (species.name, species.short_name, species.scientific_name, *species.aliases):
            for suffix in list_suffixes(text):
                yield CatalogName(f"{suffix} ", NameKind.SPECIES, species.id, species.name, species.id)
        for text, (name, *_) in MATCHING_NAMES_BY_SPECIES[species.id].items():
            for suffix in list_suffixes(text):
                yield CatalogName(f"{suffix} ", NameKind.MORPH, build_key(name), name, species.id)


CATALOG_NAMES = sorted(_generate_catalog_names(), key=attrgetter("suffix"))
_CATALOG_WORDS = sorted({word for entry in CATALOG_NAMES for word in entry.suffix.split()})


def find_catalog_names(prefix: str) -> list[CatalogName]:
    start_index = bisect_left(CATALOG_NAMES, prefix, key=attrgetter("suffix"))
    return list(takewhile(lambda entry: entry.suffix.startswith(prefix), CATALOG_NAMES[start_index:]))


def correct_spelling(text: str) -> str:
    """Replace each word of `text` by the closest word in the catalogue: `harlequn` by `harlequin`."""
    return " ".join(_find_closest_word(word) for word in build_key(text).split())


def _find_closest_word(word: str) -> str:
    close_words = get_close_matches(word, _CATALOG_WORDS, n=1, cutoff=MIN_SPELLING_SIMILARITY)
    return close_words[0] if close_words else word
