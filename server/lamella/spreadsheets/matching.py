"""Recognizes the rows whose animal is already in the collection."""

from collections import defaultdict, deque
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.breeding.models import Animal, Sex
from lamella.spreadsheets.animal_rows import AnimalRow
from lamella.spreadsheets.cell_text import fold_cell
from lamella.spreadsheets.models import AnimalSource
from lamella.spreadsheets.schemas import ImportField, ImportProblemCode, ImportWarningCode

NaturalKey = tuple[str, str, date | None]


@dataclass(frozen=True)
class StoredAnimal:
    id: UUID
    name: str
    species: str
    sex: Sex
    hatch_date: date | None
    is_deleted: bool


@dataclass(frozen=True)
class Collection:
    animals_by_id: dict[UUID, StoredAnimal]
    animal_ids_by_source_id: dict[str, UUID]

    def index_by_source_id(self) -> dict[str, StoredAnimal]:
        """An animal has the IDs of earlier imports, and its own id, which an export shows."""
        animal_ids = {str(animal_id): animal_id for animal_id in self.animals_by_id} | self.animal_ids_by_source_id
        return {source_id: self.animals_by_id[animal_id] for source_id, animal_id in animal_ids.items()}


def load_collection(session: Session, *, owner_id: UUID) -> Collection:
    # Sources are read first, so that each one's animal is loaded even if another import commits in between.
    sources = session.execute(
        select(AnimalSource.source_id, AnimalSource.animal_id).where(AnimalSource.owner_id == owner_id)
    ).all()
    columns = select(Animal.id, Animal.name, Animal.species, Animal.sex, Animal.hatch_date, Animal.is_deleted)
    animals = session.execute(columns.where(Animal.owner_id == owner_id))
    return Collection(
        animals_by_id={animal.id: StoredAnimal(*animal) for animal in animals},
        animal_ids_by_source_id={source.source_id: source.animal_id for source in sources},
    )


def match_rows(rows: list[AnimalRow], collection: Collection) -> None:
    """Give each row that the collection has the id of its animal. An animal matches at most one row."""
    _check_repeats(rows)
    _match_by_source_id(rows, collection)
    live_rows = [row for row in rows if not row.is_deleted]
    # A row with a new ID can be an animal that was entered by hand, but not one that has another ID.
    excluded_ids = {row.id for row in rows} | set(collection.animal_ids_by_source_id.values())
    _match_by_natural_key([row for row in live_rows if row.source_id and row.is_new], collection, excluded_ids)
    _match_by_natural_key([row for row in live_rows if not row.source_id], collection, {row.id for row in rows})


def _check_repeats(rows: list[AnimalRow]) -> None:
    seen_keys: set[str | NaturalKey] = set()
    for row in rows:
        key = row.source_id or _get_natural_key(row)
        if key in seen_keys and row.source_id:
            row.reader.add_problem(ImportProblemCode.DUPLICATE_ID, ImportField.ID)
        elif key in seen_keys and row.name:
            row.reader.add_warning(ImportWarningCode.REPEATED_ANIMAL, row.name)
        seen_keys.add(key)


def _match_by_source_id(rows: list[AnimalRow], collection: Collection) -> None:
    animals_by_source_id = collection.index_by_source_id()
    for row in rows:
        animal = animals_by_source_id.get(row.source_id)
        # An import adds an animal again that has been deleted since the last one.
        if animal is None or (animal.is_deleted and not row.is_deleted):
            continue
        row.id, row.is_new = animal.id, False
        if not row.is_deleted and fold_cell(row.name) != fold_cell(animal.name):
            row.reader.add_warning(ImportWarningCode.ID_OF_OTHER_NAME, f"{row.name} → {animal.name}")


def _match_by_natural_key(rows: list[AnimalRow], collection: Collection, excluded_ids: set[UUID]) -> None:
    animal_ids_by_key = defaultdict[NaturalKey, deque[UUID]](deque)
    for animal in collection.animals_by_id.values():
        if not animal.is_deleted and animal.id not in excluded_ids:
            animal_ids_by_key[_get_natural_key(animal)].append(animal.id)
    for row in rows:
        if animal_ids := animal_ids_by_key.get(_get_natural_key(row)):
            row.id, row.is_new = animal_ids.popleft(), False


def _get_natural_key(animal: AnimalRow | StoredAnimal) -> NaturalKey:
    return fold_cell(animal.name), fold_cell(animal.species), animal.hatch_date
