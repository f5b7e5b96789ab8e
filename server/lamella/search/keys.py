"""The keys that the search index stores in place of names."""

from lamella.catalog.morphs import MATCHING_NAMES_BY_SPECIES
from lamella.catalog.service import find_species
from lamella.core.schemas import MAX_NAME_LENGTH
from lamella.core.text import fold_search_text


def build_key(name: str) -> str:
    # Folding can lengthen a name, such as one with a ligature.
    return fold_search_text(name)[:MAX_NAME_LENGTH].rstrip()


def build_species_key(species: str) -> str:
    catalog_species = find_species(species)
    return catalog_species.id if catalog_species else build_key(species)


def list_suffixes(name: str) -> list[str]:
    """Return the key of `name` from each of its words on: `fern hollow` and `hollow`."""
    words = build_key(name).split()
    return [" ".join(words[index:]) for index in range(len(words))]


def resolve_morph_name(name: str, *, species: str | None) -> str:
    """Return the catalogue's name for the name or alias `name`, in `species` or in any. An unknown `name` is kept."""
    key = build_key(name)
    species_ids = MATCHING_NAMES_BY_SPECIES if species is None else [build_species_key(species)]
    entries = (MATCHING_NAMES_BY_SPECIES.get(species_id, {}).get(key) for species_id in species_ids)
    catalog_names = [matching_names[0] for matching_names in entries if matching_names]
    # `Albino` is a trait of one species and an alias in another: the trait wins.
    return min(catalog_names, key=lambda catalog_name: build_key(catalog_name) != key, default=name)
