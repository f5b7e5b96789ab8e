"""Sync tokens, which show whether the records that a device has stored can still be updated incrementally."""

from uuid import UUID, uuid4, uuid5

from sqlalchemy import delete

from lamella.accounts.models import User
from lamella.breeding.models import SyncCheckpoint
from lamella.core.runtime import Transaction

# Bounds the checkpoints of one user. A device that is more revisions behind gets a snapshot.
MAX_REVISION_LAG = 1_000


def find_sync_token(transaction: Transaction, *, owner_id: UUID, revision: int) -> UUID | None:
    """Return the token of `revision`, or None if this database has no checkpoint for it."""
    checkpoint = transaction.session.get(SyncCheckpoint, (owner_id, revision))
    return None if checkpoint is None else _derive_token(checkpoint, public_url=transaction.public_url)


def issue_sync_token(transaction: Transaction, *, owner: User) -> UUID:
    """Return the token of the latest revision of `owner`, whose row must be locked."""
    revision = owner.record_revision
    if sync_token := find_sync_token(transaction, owner_id=owner.id, revision=revision):
        return sync_token
    is_expired = SyncCheckpoint.revision < revision - MAX_REVISION_LAG
    transaction.session.execute(delete(SyncCheckpoint).where(SyncCheckpoint.owner_id == owner.id, is_expired))
    checkpoint = SyncCheckpoint(owner_id=owner.id, revision=revision, nonce=uuid4())
    transaction.session.add(checkpoint)
    return _derive_token(checkpoint, public_url=transaction.public_url)


def _derive_token(checkpoint: SyncCheckpoint, *, public_url: str) -> UUID:
    # Stored records have absolute photo URLs, so a change of `public_url` must invalidate every token.
    return uuid5(checkpoint.nonce, public_url)
