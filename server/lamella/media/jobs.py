"""Deletes the uploads that have been unused for UNUSED_UPLOAD_RETENTION."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from lamella.core.jobs import Job
from lamella.core.runtime import Runtime
from lamella.media.models import SCAN_START_ID, Upload, UploadScan
from lamella.media.references import find_used_keys
from lamella.media.storage import delete_photo_files
from lamella.notifications.service import clear_notification_photos

# Must exceed UPLOAD_REUSE_MS in the app, for which a device names an upload instead of repeating it.
UNUSED_UPLOAD_RETENTION = timedelta(days=7)
SCAN_BATCH_SIZE = 1_000
DELETION_BATCH_SIZE = 200
SCAN_ROW_ID = 1

_UPLOADS = select(Upload.key, Upload.owner_id, Upload.unused_since)


def mark_unused_uploads(runtime: Runtime) -> None:
    """Bring `unused_since` up to date for the next batch of owners."""
    with runtime.open_transaction() as transaction:
        session = transaction.session
        owner_ids = _claim_next_owner_ids(session)
        uploads = session.execute(_UPLOADS.where(Upload.owner_id.in_(owner_ids))).all()
        unused_keys = {upload.key for upload in uploads} - find_used_keys(session, owner_ids=owner_ids)
        marked_keys = {upload.key for upload in uploads if upload.unused_since is not None}
        _set_unused_since(session, keys=unused_keys - marked_keys, unused_since=transaction.now)
        _set_unused_since(session, keys=marked_keys - unused_keys, unused_since=None)


def delete_expired_uploads(runtime: Runtime) -> None:
    with runtime.open_transaction() as transaction:
        session = transaction.session
        expired = _UPLOADS.where(Upload.unused_since <= transaction.now - UNUSED_UPLOAD_RETENTION)
        batch = expired.order_by(Upload.unused_since).limit(DELETION_BATCH_SIZE)
        uploads = session.execute(batch.with_for_update(skip_locked=True)).all()
        if not uploads:
            return
        # A write locks the uploads that it names. It has therefore committed before this read, or finds them deleted.
        used_keys = find_used_keys(session, owner_ids={upload.owner_id for upload in uploads})
        expired_keys = {upload.key for upload in uploads}
        _set_unused_since(session, keys=expired_keys & used_keys, unused_since=None)

        unused_keys = expired_keys - used_keys
        clear_notification_photos(session, photo_keys=unused_keys)
        session.execute(delete(Upload).where(Upload.key.in_(unused_keys)))
        # Before the commit, so that a failure leaves the rows for the next run instead of files that nothing tracks.
        delete_photo_files(runtime.settings.media_directory, keys=unused_keys)


def _claim_next_owner_ids(session: Session) -> set[UUID]:
    """Return the owners of the next SCAN_BATCH_SIZE uploads, and move the scan past them or back to its start."""
    # The upsert locks the row, so that each process gets another batch.
    session.execute(insert(UploadScan).values(id=SCAN_ROW_ID).on_duplicate_key_update(id=UploadScan.id))
    scan = session.get_one(UploadScan, SCAN_ROW_ID)
    owner_ids = session.scalars(
        select(Upload.owner_id)
        .where(Upload.owner_id > scan.last_owner_id)
        .order_by(Upload.owner_id)
        .limit(SCAN_BATCH_SIZE)
    ).all()
    scan.last_owner_id = owner_ids[-1] if len(owner_ids) == SCAN_BATCH_SIZE else SCAN_START_ID
    return set(owner_ids)


def _set_unused_since(session: Session, *, keys: Collection[str], unused_since: datetime | None) -> None:
    # Waiting for a write that names one of `keys` could deadlock. The next pass reaches the skipped rows.
    unlocked_keys = session.scalars(select(Upload.key).where(Upload.key.in_(keys)).with_for_update(skip_locked=True))
    session.execute(update(Upload), [{"key": key, "unused_since": unused_since} for key in unlocked_keys])


JOBS = [Job(mark_unused_uploads, interval_seconds=30), Job(delete_expired_uploads, interval_seconds=30)]
