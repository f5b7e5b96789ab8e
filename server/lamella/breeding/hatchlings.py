"""The animal that a hatched egg becomes. It has the egg's id, so that no replay or second device can duplicate it."""

from datetime import date

from sqlalchemy import exists, func, or_, select, tuple_

from lamella.breeding.edits import RecordEdit
from lamella.breeding.limits import check_animal_limit
from lamella.breeding.lineage import check_changed_parents, clear_replaced_parents
from lamella.breeding.lookup import find_record, get_record
from lamella.breeding.models import Animal, AnimalStatus, Clutch, Egg, Pairing, Sex
from lamella.listings.models import Listing

UNKNOWN_INITIAL = "X"


def add_hatchling(edit: RecordEdit, *, egg: Egg, clutch: Clutch, hatched_on: date, name: str | None) -> None:
    """Create the hatchling of `egg`, or restore the one that an undo removed. An existing one stays as it is."""
    hatchling = find_record(edit, Animal, egg.id)
    if hatchling is not None and not hatchling.is_deleted:
        return
    check_animal_limit(edit, added_count=1)
    pairing = get_record(edit, Pairing, clutch.pairing_id)
    sire = get_record(edit, Animal, pairing.male_id)
    dam = get_record(edit, Animal, pairing.female_id)
    default_name = (
        f"{pairing.season % 100:02}-{_get_initial(sire)}{_get_initial(dam)}"
        f"-{_get_clutch_number(edit, clutch=clutch)}-{egg.index}"
    )
    fields = {"hatch_date": hatched_on, "season": pairing.season, "sire_id": sire.id, "dam_id": dam.id}
    if hatchling is None:
        edit.add_record(Animal(id=egg.id, name=name or default_name, species=dam.species, sex=Sex.UNSEXED, **fields))
    else:
        check_changed_parents(edit, animal=hatchling, changes=fields)
        restored = {"is_deleted": False, "status": AnimalStatus.ACTIVE, "name": name or hatchling.name or default_name}
        edit.apply_changes(hatchling, clear_replaced_parents(fields) | restored)


def find_removable_hatchling(edit: RecordEdit, *, egg: Egg) -> Animal | None:
    """Return the hatchling that undoing the hatch of `egg` removes: one to which no other record refers."""
    hatchling = find_record(edit, Animal, egg.id) if egg.hatched_animal_id else None
    if hatchling is None or hatchling.is_deleted:
        return None
    is_referenced = or_(
        exists().where(or_(Animal.sire_id == egg.id, Animal.dam_id == egg.id), ~Animal.is_deleted),
        exists().where(or_(Pairing.male_id == egg.id, Pairing.female_id == egg.id), ~Pairing.is_deleted),
        exists().where(Listing.animal_id == egg.id),
    )
    return None if edit.session.scalar(select(is_referenced)) else hatchling


def _get_initial(parent: Animal) -> str:
    return parent.name[:1].upper() or UNKNOWN_INITIAL


def _get_clutch_number(edit: RecordEdit, *, clutch: Clutch) -> int:
    """Return the position of `clutch` within its pairing by lay date, starting at 1."""
    statement = select(func.count()).where(
        Clutch.pairing_id == clutch.pairing_id,
        ~Clutch.is_deleted,
        tuple_(Clutch.laid_on, Clutch.id) <= (clutch.laid_on, clutch.id),
    )
    return edit.session.scalars(statement).one()
