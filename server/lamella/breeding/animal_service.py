from collections.abc import Mapping
from typing import Any
from uuid import UUID

from lamella.breeding import lineage
from lamella.breeding.dates import check_not_future
from lamella.breeding.edits import RecordEdit, begin_edit
from lamella.breeding.limits import check_animal_limit, check_records_writable
from lamella.breeding.lookup import check_ids_unused, find_record, get_live_record, get_record, require_live_record
from lamella.breeding.models import Animal, AnimalStatus
from lamella.breeding.schemas import AnimalUpdate, AnimalValues
from lamella.catalog.morphs import normalize_morphs
from lamella.catalog.service import normalize_species
from lamella.core.runtime import Transaction
from lamella.media.service import resolve_remaining_photo_urls


def put_animal(edit: RecordEdit, *, animal_id: UUID, values: AnimalValues) -> Animal:
    """Create the animal. A repeated call changes nothing."""
    if animal := find_record(edit, Animal, animal_id):
        return require_live_record(animal)
    check_ids_unused(edit, [animal_id])
    return add_animals(edit, animals=[build_animal(edit, animal_id=animal_id, values=values)])[0]


def build_animal(edit: RecordEdit, *, animal_id: UUID, values: AnimalValues) -> Animal:
    """Return a normalized animal for `add_animals`. Only `photo_urls` causes a query."""
    fields = _normalize_fields(edit, values.model_dump(by_alias=False, include=set(AnimalValues.model_fields)))
    fields["morphs"] = normalize_morphs(values.morphs, species=fields["species"])
    fields["season"] = values.season or (values.hatch_date or edit.now).year
    return Animal(id=animal_id, **fields)


def add_animals(edit: RecordEdit, *, animals: list[Animal]) -> list[Animal]:
    """Store all of `animals` or none, with a constant number of queries. They can be each other's parents."""
    active_count = sum(animal.status == AnimalStatus.ACTIVE and not animal.is_deleted for animal in animals)
    check_animal_limit(edit, added_count=active_count)
    lineage.check_new_parents(edit, animals)
    for animal in animals:
        edit.add_record(animal)
    edit.session.flush()
    return animals


def patch_animal(edit: RecordEdit, *, animal_id: UUID, values: AnimalUpdate) -> Animal:
    animal = get_live_record(edit, Animal, animal_id)
    changes = edit.claim_changes(animal, _normalize_fields(edit, values.get_field_values()))
    if not changes:
        return animal
    _check_tier(edit, changes=changes)
    lineage.check_changed_parents(edit, animal=animal, changes=changes)
    if "sex" in changes:
        lineage.check_sex_changeable(edit, animal=animal)
    morphs = normalize_morphs(changes.get("morphs", animal.morphs), species=changes.get("species", animal.species))
    edit.apply_changes(animal, changes | {"morphs": morphs})
    edit.session.flush()
    return animal


def delete_animal(edit: RecordEdit, *, animal_id: UUID) -> Animal:
    """Reduce the animal to a nameless pedigree node, which keeps its offspring related."""
    animal = get_record(edit, Animal, animal_id)
    edit.apply_changes(animal, {"is_deleted": True, "name": "", "morphs": [], "photos": [], "notes": ""})
    edit.session.flush()
    return animal


def set_animal_status(transaction: Transaction, *, animal: Animal, status: AnimalStatus) -> None:
    """Change the status on behalf of another feature. A change to `active` is checked against the animal limit."""
    edit = begin_edit(transaction, owner_id=animal.owner_id)
    # The caller may have loaded `animal` before the lock.
    edit.session.refresh(animal)
    if status == animal.status:
        return
    changes = {"status": status}
    _check_tier(edit, changes=changes)
    # Applied also if the claim loses to an edit with a later time, because the caller's own change is already made.
    edit.claim_fields(animal, changes)
    edit.apply_changes(animal, changes)
    edit.session.flush()


def _normalize_fields(edit: RecordEdit, values: Mapping[str, Any]) -> dict[str, Any]:
    """Map request fields to column values."""
    check_not_future(values.get("hatch_date"), now=edit.now, field_name="hatchDate")
    fields = lineage.clear_replaced_parents(values)
    if "species" in fields:
        fields["species"] = normalize_species(fields["species"])
    if "photo_urls" in fields:
        photo_urls = fields.pop("photo_urls")
        fields["photos"] = resolve_remaining_photo_urls(edit.session, owner_id=edit.owner.id, photo_urls=photo_urls)
    return fields


def _check_tier(edit: RecordEdit, *, changes: Mapping[str, Any]) -> None:
    """Marking an animal sold or deceased always works, because it lowers the count."""
    if changes.get("status") == AnimalStatus.ACTIVE:
        check_animal_limit(edit, added_count=1)
    elif changes.keys() != {"status"}:
        check_records_writable(edit)
