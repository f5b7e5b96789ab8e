"""Derives the rows of the search index from a listing."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from lamella.breeding.models import Sex
from lamella.catalog.morphs import ParsedMorph, parse_morph
from lamella.catalog.service import SPECIES_BY_ID
from lamella.core.schemas import MAX_NAME_LENGTH
from lamella.search.keys import build_key, build_species_key, list_suffixes
from lamella.search.models import NameKind

NORMAL_MORPH_NAME = "Normal"

RowValues = dict[str, object]


@dataclass(frozen=True)
class ListingDocument:
    """What is searchable about a listing and its animal."""

    listing_id: UUID
    breeder_id: UUID
    breeder_name: str
    species: str
    morphs: list[str]
    sex: Sex
    hatch_date: date | None
    currency: str
    price: Decimal


def build_listing_rows(document: ListingDocument) -> list[RowValues]:
    return [{**_build_attributes(document), "breeder_id": document.breeder_id}]


def build_morph_rows(document: ListingDocument) -> list[RowValues]:
    attributes = _build_attributes(document)
    morphs = _parse_morphs(document)
    rows_by_key: dict[str, RowValues] = {}
    # Visual forms come first, so a trait that is both visual and het counts as visual.
    for morph in sorted(morphs, key=lambda morph: morph.is_het):
        for name in morph.matching_names:
            if key := build_key(name):
                row = {**attributes, "morph_key": key, "name": name[:MAX_NAME_LENGTH], "is_het": morph.is_het}
                rows_by_key.setdefault(key, row)
    return list(rows_by_key.values())


def build_custom_name_rows(document: ListingDocument) -> list[RowValues]:
    """Return the rows for the traits and the species of `document` that the catalogue lacks."""
    morphs = _parse_morphs(document)
    custom_names = [(NameKind.MORPH, morph.matching_names[0]) for morph in morphs if not morph.is_in_catalog]
    if document.species not in SPECIES_BY_ID:
        custom_names.append((NameKind.SPECIES, document.species))
    owner = {"listing_id": document.listing_id}
    return [
        {"suffix": suffix, "kind": kind, "key": build_key(name), "name": name[:MAX_NAME_LENGTH], **owner}
        for kind, name in custom_names
        for suffix in list_suffixes(name)
    ]


def build_shop_name_rows(*, breeder_id: UUID, name: str) -> list[RowValues]:
    return [
        {"suffix": suffix, "kind": NameKind.SHOP, "key": str(breeder_id), "name": name, "breeder_id": breeder_id}
        for suffix in list_suffixes(name)
    ]


def _parse_morphs(document: ListingDocument) -> list[ParsedMorph]:
    """Parse the morphs of `document`. Without a visual one, it is found as Normal, the title of its card."""
    morphs = [parse_morph(text, species=document.species) for text in document.morphs]
    if all(morph.is_het for morph in morphs):
        morphs.append(parse_morph(NORMAL_MORPH_NAME, species=document.species))
    return morphs


def _build_attributes(document: ListingDocument) -> RowValues:
    return {
        "listing_id": document.listing_id,
        "species_key": build_species_key(document.species),
        "sex": document.sex.value,
        "hatch_date": document.hatch_date,
        "currency": document.currency,
        "price": document.price,
    }
