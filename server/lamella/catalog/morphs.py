"""Breeders' notation for morphs: `Lilly White`, `Super Snow`, `het Axanthic`, `66% het Axanthic`."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from lamella.catalog.schemas import Species
from lamella.catalog.service import CATALOG
from lamella.core.text import fold_search_text

HET_PATTERN = re.compile(
    r"(?:(?P<percent>100|[1-9][0-9]?) ?% ?)?(?P<possible>pos(?:s|sible)?\.? ?)?"
    r"het(?:erozygous)?\.? (?:for )?(?P<name>.+)",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class ParsedMorph:
    # The normalized notation.
    text: str
    # The names that a filter finds this morph by: its own, then those of the traits that it contains.
    matching_names: tuple[str, ...]
    # True for a het and for a possible het.
    is_het: bool
    is_in_catalog: bool


def _index_matching_names(species: Species) -> dict[str, tuple[str, ...]]:
    """Map each folded name and alias of `species` to its matching names."""
    index: dict[str, tuple[str, ...]] = {}
    for trait in species.traits:
        for name in (trait.name, *trait.aliases):
            index[fold_search_text(name)] = (trait.name,)
        if trait.super_name:
            for name in (trait.super_name, *(f"Super {name}" for name in (trait.name, *trait.aliases))):
                index[fold_search_text(name)] = (trait.super_name, trait.name)
    super_names = {trait.name: trait.super_name for trait in species.traits if trait.super_name}
    for combo in species.combos:
        trait_names = (*combo.visual_traits, *combo.super_traits, *(super_names[name] for name in combo.super_traits))
        for name in (combo.name, *combo.aliases):
            index[fold_search_text(name)] = (combo.name, *trait_names)
    return index


MATCHING_NAMES_BY_SPECIES = {species.id: _index_matching_names(species) for species in CATALOG.species}


def parse_morph(text: str, *, species: str) -> ParsedMorph:
    """Parse `text` against the catalogue entry of `species`. An unknown trait keeps its spelling."""
    text = " ".join(text.split())
    het_match = HET_PATTERN.fullmatch(text)
    name = het_match["name"] if het_match else text
    catalog_names = MATCHING_NAMES_BY_SPECIES.get(species, {}).get(fold_search_text(name))
    matching_names = catalog_names or (name,)
    return ParsedMorph(
        text=f"{_format_het_prefix(het_match)} {matching_names[0]}" if het_match else matching_names[0],
        matching_names=matching_names,
        is_het=het_match is not None,
        is_in_catalog=catalog_names is not None,
    )


def normalize_morphs(morphs: Iterable[str], *, species: str) -> list[str]:
    """Return `morphs` in normalized notation and in order, without blanks and repeats."""
    return list(dict.fromkeys(parse_morph(morph, species=species).text for morph in morphs if morph.strip()))


def _format_het_prefix(het_match: re.Match[str]) -> str:
    if het_match["percent"] not in {None, "100"}:
        return f"{het_match['percent']}% het"
    return "pos het" if het_match["possible"] else "het"
