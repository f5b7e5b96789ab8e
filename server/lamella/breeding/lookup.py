"""Loads the records of an edit's owner. Another user's record is reported as missing."""

from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select, union_all

from lamella.breeding.edits import RecordEdit
from lamella.breeding.models import Animal, BreedingRecord, Clutch, Egg, Pairing
from lamella.core.errors import ConflictError, GoneError, NotFoundError

RecordT = TypeVar("RecordT", bound=BreedingRecord)


def find_record(edit: RecordEdit, model: type[RecordT], record_id: UUID) -> RecordT | None:
    """Return the record or its tombstone, or None if the owner has neither."""
    return edit.session.scalar(select(model).where(model.id == record_id, model.owner_id == edit.owner.id))


def get_record(edit: RecordEdit, model: type[RecordT], record_id: UUID) -> RecordT:
    record = find_record(edit, model, record_id)
    if record is None:
        raise NotFoundError("record_not_found", f"{model.__tablename__}_id={record_id} does not exist")
    return record


def get_live_record(edit: RecordEdit, model: type[RecordT], record_id: UUID) -> RecordT:
    return require_live_record(get_record(edit, model, record_id))


def require_live_record(record: RecordT) -> RecordT:
    if record.is_deleted:
        raise GoneError("record_deleted", f"{record.__tablename__}_id={record.id} has been deleted")
    return record


def check_ids_unused(edit: RecordEdit, record_ids: Collection[UUID]) -> None:
    """Raise if a record of any kind has one of `record_ids`. Kinds share ids: a hatchling takes that of its egg."""
    statement = union_all(
        *(select(model.id, model.owner_id).where(model.id.in_(record_ids)) for model in (Animal, Pairing, Clutch, Egg))
    )
    row = edit.session.execute(statement).first()
    if row is None:
        return
    if row.owner_id != edit.owner.id:
        raise NotFoundError("record_not_found", f"record_id={row.id} does not exist")
    raise ConflictError("record_id_in_use", f"record_id={row.id} identifies another record")
