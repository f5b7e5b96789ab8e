import tomllib
from pathlib import Path

from lamella.catalog.schemas import Catalog, Species
from lamella.core.text import fold_search_text

CATALOG = Catalog.model_validate(tomllib.loads(Path(__file__).with_name("catalog.toml").read_text(encoding="utf-8")))
SPECIES_BY_ID = {species.id: species for species in CATALOG.species}

_SPECIES_BY_FOLDED_NAME = {
    fold_search_text(name): species
    for species in CATALOG.species
    for name in (species.id, species.name, species.short_name, species.scientific_name, *species.aliases)
}


def find_species(text: str) -> Species | None:
    """Return the species that has `text` as its id, a name or an alias."""
    return _SPECIES_BY_FOLDED_NAME.get(fold_search_text(text))


def normalize_species(text: str) -> str:
    """Return the catalogue id for `text`, or `text` as typed if the catalogue lacks that species."""
    species = find_species(text)
    return species.id if species else " ".join(text.split())


def get_species_name(species: str) -> str:
    """Return the catalogue's name for the id `species`, or `species` itself if it is free text."""
    return SPECIES_BY_ID[species].name if species in SPECIES_BY_ID else species
