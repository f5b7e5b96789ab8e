"""The header and the rows of each exported file."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.breeding.models import Animal, Clutch, Egg, EggStatus, Pairing
from lamella.catalog.service import get_species_name
from lamella.spreadsheets.cell_text import DELETED_ANIMAL_NAME, DELETED_STATUS
from lamella.spreadsheets.morph_lists import join_exported_morphs

ExportRow = tuple[str | float | date | UUID | None, ...]


@dataclass
class OwnerRecords:
    """Loads each kind of record on first use, in the order of its file. Only `animals` includes deleted records."""

    session: Session
    owner_id: UUID

    @cached_property
    def animals(self) -> dict[UUID, Animal]:
        statement = select(Animal).filter_by(owner_id=self.owner_id).order_by(Animal.is_deleted, Animal.name, Animal.id)
        return {animal.id: animal for animal in self.session.scalars(statement)}

    @cached_property
    def pairings(self) -> dict[UUID, Pairing]:
        statement = select(Pairing).filter_by(owner_id=self.owner_id, is_deleted=False)
        pairings = self.session.scalars(statement.order_by(Pairing.paired_on, Pairing.id))
        return {pairing.id: pairing for pairing in pairings}

    @cached_property
    def clutches(self) -> dict[UUID, Clutch]:
        statement = select(Clutch).filter_by(owner_id=self.owner_id, is_deleted=False)
        return {clutch.id: clutch for clutch in self.session.scalars(statement.order_by(Clutch.laid_on, Clutch.id))}

    @cached_property
    def eggs(self) -> list[Egg]:
        eggs = self.session.scalars(select(Egg).filter_by(owner_id=self.owner_id, is_deleted=False))
        return sorted(eggs, key=lambda egg: (self.clutches[egg.clutch_id].laid_on, egg.clutch_id, egg.index))

    @cached_property
    def clutch_numbers(self) -> dict[UUID, int]:
        """Map each clutch to its position within its pairing, from 1."""
        counts_by_pairing = Counter[UUID]()
        numbers = {}
        for clutch in self.clutches.values():
            counts_by_pairing[clutch.pairing_id] += 1
            numbers[clutch.id] = counts_by_pairing[clutch.pairing_id]
        return numbers

    def get_name(self, animal_id: UUID | None) -> str | None:
        return (self.animals[animal_id].name or DELETED_ANIMAL_NAME) if animal_id else None

    def describe_pairing(self, pairing_id: UUID) -> ExportRow:
        pairing = self.pairings[pairing_id]
        return pairing.season, self.get_name(pairing.male_id), self.get_name(pairing.female_id)

    def describe_clutch(self, clutch_id: UUID) -> ExportRow:
        clutch = self.clutches[clutch_id]
        return *self.describe_pairing(clutch.pairing_id), self.clutch_numbers[clutch.id], clutch.laid_on


PAIRING_HEADERS = ("Season", "Male", "Female")
CLUTCH_HEADERS = (*PAIRING_HEADERS, "Clutch", "Laid on")


def iterate_animal_table(records: OwnerRecords) -> Iterator[ExportRow]:
    yield (
        *("Name", "Species", "Sex", "Morphs", "Hatch date", "Season", "Status"),
        *("Sire", "Dam", "External sire", "External dam", "Notes", "Animal ID", "Sire ID", "Dam ID"),
    )
    for animal in _list_exported_animals(records.animals):
        yield (
            records.get_name(animal.id),
            get_species_name(animal.species),
            animal.sex.capitalize(),
            join_exported_morphs(animal.morphs),
            animal.hatch_date,
            animal.season,
            DELETED_STATUS if animal.is_deleted else animal.status.capitalize(),
            records.get_name(animal.sire_id),
            records.get_name(animal.dam_id),
            animal.external_sire,
            animal.external_dam,
            animal.notes,
            animal.id,
            animal.sire_id,
            animal.dam_id,
        )


def iterate_pairing_table(records: OwnerRecords) -> Iterator[ExportRow]:
    yield *PAIRING_HEADERS, "Paired on", "Clutches", "Notes", "Pairing ID", "Male ID", "Female ID"
    clutch_counts = Counter(clutch.pairing_id for clutch in records.clutches.values())
    for pairing in records.pairings.values():
        details = (pairing.paired_on, clutch_counts[pairing.id], pairing.notes)
        yield *records.describe_pairing(pairing.id), *details, pairing.id, pairing.male_id, pairing.female_id


def iterate_clutch_table(records: OwnerRecords) -> Iterator[ExportRow]:
    incubation_headers = ("Incubation temperature (°C)", "Incubation days", "Expected hatch")
    yield *CLUTCH_HEADERS, "Eggs", "Eggs hatched", *incubation_headers, "Clutch ID", "Pairing ID"
    hatched_counts = Counter(egg.clutch_id for egg in records.eggs if egg.status == EggStatus.HATCHED)
    for clutch in records.clutches.values():
        egg_counts = (clutch.egg_count, hatched_counts[clutch.id])
        incubation = (clutch.incubation_temp_c, clutch.incubation_days, clutch.expected_hatch)
        yield *records.describe_clutch(clutch.id), *egg_counts, *incubation, clutch.id, clutch.pairing_id


def iterate_egg_table(records: OwnerRecords) -> Iterator[ExportRow]:
    hatch_headers = ("Status", "Expected hatch", "Hatched on", "Hatchling")
    yield *CLUTCH_HEADERS, "Egg", *hatch_headers, "Egg ID", "Clutch ID", "Hatchling ID"
    for egg in records.eggs:
        hatch = (egg.status.capitalize(), egg.expected_hatch, egg.hatched_on, records.get_name(egg.hatched_animal_id))
        yield *records.describe_clutch(egg.clutch_id), egg.index, *hatch, egg.id, egg.clutch_id, egg.hatched_animal_id


def _list_exported_animals(animals_by_id: dict[UUID, Animal]) -> list[Animal]:
    """Return the live animals and their deleted ancestors, without which relatives would look unrelated."""
    exported_ids: set[UUID] = set()
    generation_ids = {animal.id for animal in animals_by_id.values() if not animal.is_deleted}
    while generation_ids:
        exported_ids |= generation_ids
        parent_ids = {parent_id for animal_id in generation_ids for parent_id in animals_by_id[animal_id].parent_ids}
        generation_ids = parent_ids - exported_ids
    return [animal for animal in animals_by_id.values() if animal.id in exported_ids]
