"""What every write to a breeding record shares: the owner's lock, the revision and last-write-wins."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from lamella.accounts.locking import lock_user
from lamella.accounts.models import User
from lamella.breeding.models import Animal, BreedingRecord
from lamella.core.runtime import Transaction

# The key in `field_updated_at` whose time applies to each field that has not been edited since the creation.
CREATION_TIME_KEY = "*"


@dataclass(frozen=True)
class RecordEdit:
    """One write to the records of `owner`, whose row is locked. Each record that it changes gets `revision`."""

    session: Session
    owner: User
    revision: int
    edited_at: datetime
    now: datetime

    def add_record(self, record: BreedingRecord) -> None:
        record.owner_id = self.owner.id
        record.created_at = self.now
        record.field_updated_at = {CREATION_TIME_KEY: self.edited_at.isoformat()}
        self._assign_revision(record)
        self.session.add(record)

    def claim_fields(self, record: BreedingRecord, values: Mapping[str, Any]) -> dict[str, Any]:
        """Return the entries of `values` whose field has no later edit, and date those fields `edited_at`."""
        claimed_values = {name: value for name, value in values.items() if not self._has_later_edit(record, name)}
        record.field_updated_at = record.field_updated_at | dict.fromkeys(claimed_values, self.edited_at.isoformat())
        return claimed_values

    def claim_changes(self, record: BreedingRecord, values: Mapping[str, Any]) -> dict[str, Any]:
        """Like `claim_fields`, without the entries that equal the stored value."""
        return _omit_unchanged(record, self.claim_fields(record, values))

    def apply_changes(self, record: BreedingRecord, values: Mapping[str, Any]) -> None:
        for name, value in _omit_unchanged(record, values).items():
            setattr(record, name, value)
            self._assign_revision(record)

    def _assign_revision(self, record: BreedingRecord) -> None:
        record.revision = self.revision
        self.owner.record_revision = self.revision

    def _has_later_edit(self, record: BreedingRecord, field_name: str) -> bool:
        updated_at = record.field_updated_at.get(field_name) or record.field_updated_at.get(CREATION_TIME_KEY)
        return updated_at is not None and datetime.fromisoformat(updated_at) > self.edited_at


def begin_edit(transaction: Transaction, *, owner_id: UUID, updated_at: datetime | None = None) -> RecordEdit:
    """Lock `owner_id` until the commit. `updated_at` is capped, so that a fast device clock cannot freeze a field."""
    owner = lock_user(transaction.session, user_id=owner_id)
    return RecordEdit(
        session=transaction.session,
        owner=owner,
        revision=owner.record_revision + 1,
        edited_at=min(updated_at or transaction.now, transaction.now),
        now=transaction.now,
    )


def advance_animal_revision(session: Session, *, owner_id: UUID, animal_id: UUID) -> None:
    """Include `animal_id` in the next sync of each device. The caller holds the row lock of `owner_id`."""
    owner = session.get_one(User, owner_id)
    owner.record_revision += 1
    session.execute(update(Animal).where(Animal.id == animal_id).values(revision=owner.record_revision))


def _omit_unchanged(record: BreedingRecord, values: Mapping[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(record, name) != value}
