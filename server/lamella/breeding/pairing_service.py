from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from lamella.breeding.clutch_service import delete_clutch
from lamella.breeding.edits import RecordEdit
from lamella.breeding.limits import check_records_writable
from lamella.breeding.lineage import check_sex
from lamella.breeding.lookup import check_ids_unused, find_record, get_live_record, get_record, require_live_record
from lamella.breeding.models import Animal, AnimalStatus, Clutch, Pairing, Sex
from lamella.breeding.schemas import PairingCreate, PairingUpdate
from lamella.core.errors import ConflictError

SEXES_BY_PARTNER_FIELD = {"male_id": Sex.MALE, "female_id": Sex.FEMALE}


def put_pairing(edit: RecordEdit, *, pairing_id: UUID, values: PairingCreate) -> Pairing:
    """Create the pairing. A repeated call changes nothing."""
    if pairing := find_record(edit, Pairing, pairing_id):
        return require_live_record(pairing)
    fields = values.get_field_values()
    check_ids_unused(edit, [pairing_id])
    check_records_writable(edit)
    _check_partners(edit, fields=fields)
    pairing = Pairing(id=pairing_id, **fields)
    edit.add_record(pairing)
    edit.session.flush()
    return pairing


def patch_pairing(edit: RecordEdit, *, pairing_id: UUID, values: PairingUpdate) -> Pairing:
    pairing = get_live_record(edit, Pairing, pairing_id)
    if changes := edit.claim_changes(pairing, values.get_field_values()):
        check_records_writable(edit)
        _check_partners(edit, fields=changes)
        edit.apply_changes(pairing, changes)
    return pairing


def delete_pairing(edit: RecordEdit, *, pairing_id: UUID) -> None:
    """Delete the pairing with its clutches and their eggs."""
    edit.apply_changes(get_record(edit, Pairing, pairing_id), {"is_deleted": True, "notes": ""})
    statement = select(Clutch.id).where(Clutch.pairing_id == pairing_id, ~Clutch.is_deleted)
    for clutch_id in edit.session.scalars(statement).all():
        delete_clutch(edit, clutch_id=clutch_id)


def _check_partners(edit: RecordEdit, *, fields: Mapping[str, Any]) -> None:
    for id_field, expected_sex in SEXES_BY_PARTNER_FIELD.items():
        if id_field in fields:
            animal = get_record(edit, Animal, fields[id_field])
            check_sex(animal.sex, expected_sex=expected_sex, id_field=id_field)
            if animal.is_deleted or animal.status != AnimalStatus.ACTIVE:
                message = f"{id_field}={animal.id} has status={animal.status} and is_deleted={animal.is_deleted}"
                raise ConflictError("partner_not_active", message)
