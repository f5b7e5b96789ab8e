"""The edits that can change an existing animal, each followed by the update of its listings."""

from uuid import UUID

from lamella.breeding import animal_service, egg_service
from lamella.breeding.edits import begin_edit
from lamella.breeding.lookup import get_record
from lamella.breeding.models import Animal, Egg
from lamella.breeding.schemas import AnimalUpdate, EggUpdate
from lamella.core.runtime import Transaction
from lamella.listings.service import apply_animal_change


def patch_animal(transaction: Transaction, *, owner_id: UUID, animal_id: UUID, values: AnimalUpdate) -> Animal:
    edit = begin_edit(transaction, owner_id=owner_id, updated_at=values.updated_at)
    animal = animal_service.patch_animal(edit, animal_id=animal_id, values=values)
    apply_animal_change(transaction, animal=animal)
    return animal


def delete_animal(transaction: Transaction, *, owner_id: UUID, animal_id: UUID) -> None:
    animal = animal_service.delete_animal(begin_edit(transaction, owner_id=owner_id), animal_id=animal_id)
    apply_animal_change(transaction, animal=animal)


def patch_egg(transaction: Transaction, *, owner_id: UUID, egg_id: UUID, values: EggUpdate) -> Egg:
    edit = begin_edit(transaction, owner_id=owner_id, updated_at=values.updated_at)
    egg = egg_service.patch_egg(edit, egg_id=egg_id, values=values)
    # A corrected `hatched_on` changes the age of a hatchling that can already be listed.
    if egg.hatched_animal_id is not None:
        apply_animal_change(transaction, animal=get_record(edit, Animal, egg.hatched_animal_id))
    return egg
