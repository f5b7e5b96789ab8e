from itertools import count
from uuid import UUID

from sqlalchemy import select

from lamella.breeding.animal_service import delete_animal
from lamella.breeding.dates import check_hatch_after_lay, check_not_future
from lamella.breeding.edits import RecordEdit
from lamella.breeding.limits import check_records_writable
from lamella.breeding.lookup import check_ids_unused, find_record, get_live_record, get_record, require_live_record
from lamella.breeding.models import Animal, Clutch, Egg, EggStatus, Pairing
from lamella.breeding.schemas import ClutchCreate, ClutchUpdate
from lamella.core.database import generate_id
from lamella.core.errors import ConflictError


def put_clutch(edit: RecordEdit, *, clutch_id: UUID, values: ClutchCreate) -> Clutch:
    """Create the clutch and its eggs. A repeated call changes nothing."""
    if clutch := find_record(edit, Clutch, clutch_id):
        return require_live_record(clutch)
    check_ids_unused(edit, [clutch_id])
    check_records_writable(edit)
    check_not_future(values.laid_on, now=edit.now, field_name="laidOn")
    get_live_record(edit, Pairing, values.pairing_id)
    clutch = Clutch(id=clutch_id, **values.get_field_values())
    edit.add_record(clutch)
    _add_missing_eggs(edit, clutch=clutch, eggs=[], egg_ids=values.egg_ids)
    edit.session.flush()
    return clutch


def patch_clutch(edit: RecordEdit, *, clutch_id: UUID, values: ClutchUpdate) -> Clutch:
    clutch = get_live_record(edit, Clutch, clutch_id)
    changes = edit.claim_changes(clutch, values.get_field_values())
    if not changes:
        return clutch
    check_records_writable(edit)
    check_not_future(changes.get("laid_on"), now=edit.now, field_name="laidOn")
    if "pairing_id" in changes:
        get_live_record(edit, Pairing, changes["pairing_id"])
    edit.apply_changes(clutch, changes)

    eggs = _list_eggs(edit, clutch_id=clutch.id)
    for egg in eggs:
        check_hatch_after_lay(laid_on=clutch.laid_on, hatched_on=egg.hatched_on, field_name="laidOn")
        if egg.status == EggStatus.INCUBATING:
            edit.apply_changes(egg, {"expected_hatch": clutch.expected_hatch})
    if clutch.egg_count > len(eggs):
        _add_missing_eggs(edit, clutch=clutch, eggs=eggs, egg_ids=values.egg_ids)
    else:
        _delete_surplus_eggs(edit, clutch=clutch, eggs=eggs)
    return clutch


def delete_clutch(edit: RecordEdit, *, clutch_id: UUID) -> None:
    """Delete the clutch and its eggs. Their hatchlings stay."""
    edit.apply_changes(get_record(edit, Clutch, clutch_id), {"is_deleted": True})
    _delete_eggs(edit, eggs=_list_eggs(edit, clutch_id=clutch_id))


def _list_eggs(edit: RecordEdit, *, clutch_id: UUID) -> list[Egg]:
    statement = select(Egg).where(Egg.clutch_id == clutch_id, ~Egg.is_deleted).order_by(Egg.index)
    return list(edit.session.scalars(statement))


def _add_missing_eggs(edit: RecordEdit, *, clutch: Clutch, eggs: list[Egg], egg_ids: list[UUID]) -> None:
    # Includes tombstones: `egg_ids` can list an egg that another device has removed.
    used_ids = set(edit.session.scalars(select(Egg.id).where(Egg.clutch_id == clutch.id)))
    used_indexes = {egg.index for egg in eggs}
    new_ids = [egg_id for egg_id in dict.fromkeys(egg_ids) if egg_id not in used_ids]
    check_ids_unused(edit, new_ids)
    free_ids = iter(new_ids)
    free_indexes = (index for index in count(1) if index not in used_indexes)
    for _ in range(clutch.egg_count - len(eggs)):
        egg = Egg(
            id=next(free_ids, None) or generate_id(),
            clutch_id=clutch.id,
            index=next(free_indexes),
            expected_hatch=clutch.expected_hatch,
        )
        edit.add_record(egg)


def _delete_surplus_eggs(edit: RecordEdit, *, clutch: Clutch, eggs: list[Egg]) -> None:
    """Delete the unhatched eggs with the highest indexes."""
    unhatched_eggs = [egg for egg in eggs if egg.status != EggStatus.HATCHED]
    hatched_count = len(eggs) - len(unhatched_eggs)
    if clutch.egg_count < hatched_count:
        message = f"egg_count={clutch.egg_count} is below hatched_count={hatched_count}"
        raise ConflictError("egg_count_below_hatched", message, fields={"eggCount": "egg_count_below_hatched"})
    _delete_eggs(edit, eggs=unhatched_eggs[clutch.egg_count - hatched_count :])


def _delete_eggs(edit: RecordEdit, *, eggs: list[Egg]) -> None:
    for egg in eggs:
        edit.apply_changes(egg, {"is_deleted": True})
    # A hatchling that an undo removed has kept its name, notes and photos for a second hatch of its egg.
    statement = select(Animal.id).where(Animal.id.in_([egg.id for egg in eggs]), Animal.is_deleted)
    for animal_id in edit.session.scalars(statement).all():
        delete_animal(edit, animal_id=animal_id)
