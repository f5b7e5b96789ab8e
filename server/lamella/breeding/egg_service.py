from uuid import UUID

from lamella.breeding.dates import check_hatch_after_lay, check_not_future
from lamella.breeding.edits import RecordEdit
from lamella.breeding.hatchlings import add_hatchling, find_removable_hatchling
from lamella.breeding.limits import check_records_writable
from lamella.breeding.lookup import get_live_record, get_record
from lamella.breeding.models import Animal, Clutch, Egg, EggStatus
from lamella.breeding.schemas import EggUpdate
from lamella.core.local_date import get_local_date


def patch_egg(edit: RecordEdit, *, egg_id: UUID, values: EggUpdate) -> Egg:
    egg = get_live_record(edit, Egg, egg_id)
    if not edit.claim_fields(egg, {"status": values.status}) or _is_repeated_edit(egg, values):
        return egg
    clutch = get_record(edit, Clutch, egg.clutch_id)
    if values.status == EggStatus.HATCHED:
        _set_hatched(edit, egg=egg, clutch=clutch, values=values)
    else:
        _set_unhatched(edit, egg=egg, clutch=clutch, status=values.status)
    edit.session.flush()
    return egg


def _is_repeated_edit(egg: Egg, values: EggUpdate) -> bool:
    return values.status == egg.status and values.hatched_on in {None, egg.hatched_on}


def _set_hatched(edit: RecordEdit, *, egg: Egg, clutch: Clutch, values: EggUpdate) -> None:
    hatched_on = values.hatched_on or max(get_local_date(edit.now, time_zone=edit.owner.time_zone), clutch.laid_on)
    check_not_future(hatched_on, now=edit.now, field_name="hatchedOn")
    check_hatch_after_lay(laid_on=clutch.laid_on, hatched_on=hatched_on, field_name="hatchedOn")
    check_records_writable(edit)
    if egg.status != EggStatus.HATCHED:
        add_hatchling(edit, egg=egg, clutch=clutch, hatched_on=hatched_on, name=values.hatchling_name)
    hatchling = get_record(edit, Animal, egg.id)
    edit.apply_changes(hatchling, edit.claim_fields(hatchling, {"hatch_date": hatched_on}))
    edit.apply_changes(egg, {"status": EggStatus.HATCHED, "hatched_on": hatched_on, "hatched_animal_id": egg.id})


def _set_unhatched(edit: RecordEdit, *, egg: Egg, clutch: Clutch, status: EggStatus) -> None:
    # Removing a hatchling lowers the animal count, so it works over the limit too.
    if hatchling := find_removable_hatchling(edit, egg=egg):
        edit.apply_changes(hatchling, {"is_deleted": True})
    else:
        check_records_writable(edit)
    edit.apply_changes(egg, {"status": status, "hatched_on": None, "hatched_animal_id": None})
    if status == EggStatus.INCUBATING:
        edit.apply_changes(egg, {"expected_hatch": clutch.expected_hatch})
