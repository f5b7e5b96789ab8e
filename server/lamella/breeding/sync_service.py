"""Incremental reads: everything that changed after the revision that a device has."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from lamella.accounts.locking import lock_user
from lamella.accounts.models import User
from lamella.breeding.animal_records import load_animal_records
from lamella.breeding.checkpoints import find_sync_token, issue_sync_token
from lamella.breeding.lookup import RecordT
from lamella.breeding.models import Animal, Clutch, Egg, Pairing
from lamella.breeding.schemas import ClutchRecord, EggRecord, PairingRecord, RecordChanges
from lamella.core.runtime import Transaction

# Matches no checkpoint. The 1.0.0 app sends no token but stores the one that it receives, and sends it after an update.
# A valid one would vouch for its older records, which lack `activeListing` and can predate a restore.
UNVERIFIED_SYNC_TOKEN = UUID(int=0)


def list_record_changes(
    transaction: Transaction, *, owner: User, since_revision: int, sync_token: UUID | None
) -> RecordChanges:
    """Return the changes after `since_revision`, or a snapshot if `sync_token` is not the token of that revision."""
    expected_token = find_sync_token(transaction, owner_id=owner.id, revision=since_revision)
    is_snapshot = since_revision == 0 if sync_token is None else sync_token != expected_token
    if is_snapshot:
        return _load_changes(transaction, owner_id=owner.id, since_revision=0)
    if since_revision == owner.record_revision:
        return RecordChanges(
            revision=since_revision,
            sync_token=sync_token or UNVERIFIED_SYNC_TOKEN,
            is_snapshot=False,
            animals=[],
            pairings=[],
            clutches=[],
            eggs=[],
        )
    changes = _load_changes(transaction, owner_id=owner.id, since_revision=since_revision)
    return changes if sync_token else changes.model_copy(update={"sync_token": UNVERIFIED_SYNC_TOKEN})


def _load_changes(transaction: Transaction, *, owner_id: UUID, since_revision: int) -> RecordChanges:
    # Under READ COMMITTED, a write between the four queries could add an egg whose clutch is missing.
    owner = lock_user(transaction.session, user_id=owner_id)

    def build_condition(model: type[RecordT]) -> ColumnElement[bool]:
        return and_(model.owner_id == owner_id, model.revision > since_revision)

    def load_changed(model: type[RecordT]) -> Iterable[RecordT]:
        return transaction.session.scalars(select(model).where(build_condition(model)).order_by(model.revision))

    return RecordChanges(
        revision=owner.record_revision,
        sync_token=issue_sync_token(transaction, owner=owner),
        is_snapshot=since_revision == 0,
        animals=load_animal_records(transaction, condition=build_condition(Animal)),
        pairings=[PairingRecord.model_validate(pairing) for pairing in load_changed(Pairing)],
        clutches=[ClutchRecord.model_validate(clutch) for clutch in load_changed(Clutch)],
        eggs=[EggRecord.model_validate(egg) for egg in sorted(load_changed(Egg), key=lambda egg: egg.index)],
    )
