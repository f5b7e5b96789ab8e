"""Rules for the links between an animal and its parents."""

from collections.abc import Mapping
from dataclasses import dataclass
from graphlib import CycleError, TopologicalSorter
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import or_, select

from lamella.breeding.edits import RecordEdit
from lamella.breeding.lookup import get_record
from lamella.breeding.models import Animal, Pairing, Sex
from lamella.core.errors import ConflictError, InvalidInputError, NotFoundError


@dataclass(frozen=True)
class ParentRole:
    id_field: str
    external_field: str
    sex: Sex


PARENT_ROLES = (ParentRole("sire_id", "external_sire", Sex.MALE), ParentRole("dam_id", "external_dam", Sex.FEMALE))


def clear_replaced_parents(values: Mapping[str, Any]) -> dict[str, Any]:
    """Return `values` such that a linked parent clears the external one, and the reverse."""
    result = dict(values)
    for role in PARENT_ROLES:
        if values.get(role.id_field) and values.get(role.external_field):
            message = f"{role.id_field} and {role.external_field} are mutually exclusive"
            raise InvalidInputError("ambiguous_parent", message, fields={to_camel(role.id_field): "ambiguous_parent"})
        if values.get(role.id_field):
            result[role.external_field] = None
        if values.get(role.external_field):
            result[role.id_field] = None
    return result


def check_sex(sex: Sex, *, expected_sex: Sex, id_field: str) -> None:
    if sex != expected_sex:
        message = f"{id_field} refers to an animal with sex={sex}, expected sex={expected_sex}"
        raise InvalidInputError("parent_sex_mismatch", message, fields={to_camel(id_field): "parent_sex_mismatch"})


def check_new_parents(edit: RecordEdit, new_animals: list[Animal]) -> None:
    """Check the parents of `new_animals` in one query. A parent is a stored animal or another of `new_animals`."""
    parent_ids_by_id = {animal.id: animal.parent_ids for animal in new_animals if animal.parent_ids}
    if not parent_ids_by_id:
        return
    # No stored animal descends from a new one, so a cycle lies within `new_animals`.
    try:
        TopologicalSorter(parent_ids_by_id).prepare()
    except CycleError as error:
        raise _create_cycle_error(animal_id=error.args[1][0]) from error

    parent_ids = {parent_id for animal in new_animals for parent_id in animal.parent_ids}
    statement = select(Animal.id, Animal.sex).where(Animal.id.in_(parent_ids), Animal.owner_id == edit.owner.id)
    sexes_by_id = {row.id: row.sex for row in edit.session.execute(statement)}
    sexes_by_id |= {animal.id: animal.sex for animal in new_animals}
    for role in PARENT_ROLES:
        for parent_id in {getattr(animal, role.id_field) for animal in new_animals} - {None}:
            if parent_id not in sexes_by_id:
                raise NotFoundError("record_not_found", f"{role.id_field}={parent_id} does not exist")
            check_sex(sexes_by_id[parent_id], expected_sex=role.sex, id_field=role.id_field)


def check_changed_parents(edit: RecordEdit, *, animal: Animal, changes: Mapping[str, Any]) -> None:
    for role in PARENT_ROLES:
        if parent_id := changes.get(role.id_field):
            parent = get_record(edit, Animal, parent_id)
            _check_no_cycle(edit, animal_id=animal.id, parent_id=parent.id)
            check_sex(parent.sex, expected_sex=role.sex, id_field=role.id_field)


def check_sex_changeable(edit: RecordEdit, *, animal: Animal) -> None:
    """Raise ConflictError, naming the records, if a pairing or an offspring depends on the sex of `animal`."""
    is_partner = or_(Pairing.male_id == animal.id, Pairing.female_id == animal.id)
    is_offspring = or_(Animal.sire_id == animal.id, Animal.dam_id == animal.id)
    pairing_ids = edit.session.scalars(select(Pairing.id).where(is_partner, ~Pairing.is_deleted))
    offspring = edit.session.execute(select(Animal.id, Animal.name).where(is_offspring, ~Animal.is_deleted))
    conflicts = [
        *(f"pairing_id={pairing_id}" for pairing_id in pairing_ids),
        *(f"offspring_id={row.id} ({row.name})" for row in offspring),
    ]
    if conflicts:
        message = f"sex={animal.sex} of animal_id={animal.id} is required by {', '.join(conflicts)}"
        raise ConflictError("sex_in_use", message, fields={"sex": "sex_in_use"})


def _check_no_cycle(edit: RecordEdit, *, animal_id: UUID, parent_id: UUID) -> None:
    visited_ids: set[UUID] = set()
    generation_ids = {parent_id}
    while generation_ids:
        if animal_id in generation_ids:
            raise _create_cycle_error(animal_id=animal_id)
        visited_ids |= generation_ids
        rows = edit.session.execute(select(Animal.sire_id, Animal.dam_id).where(Animal.id.in_(generation_ids)))
        generation_ids = {ancestor_id for row in rows for ancestor_id in row if ancestor_id} - visited_ids


def _create_cycle_error(*, animal_id: UUID) -> ConflictError:
    return ConflictError("lineage_cycle", f"animal_id={animal_id} would be its own ancestor")
