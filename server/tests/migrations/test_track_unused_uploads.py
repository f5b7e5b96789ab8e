import json
import secrets
from uuid import uuid4

import pytest
from sqlalchemy import select

from lamella.core.migrations import upgrade_database
from lamella.media.jobs import delete_expired_uploads, mark_unused_uploads
from lamella.notifications.models import Notification
from tests.support.migrations import CREATED_AT, insert_row, insert_user, open_runtime_at_revision
from tests.support.photos import run_photo_cleanup


@pytest.fixture
def old_runtime(runtime):
    with open_runtime_at_revision(runtime, "0001") as old_runtime:
        yield old_runtime


@pytest.fixture
def photo():
    return {"key": secrets.token_hex(16), "thumbhash": "1QcSHQRnh493V4dIh4eXh1h4kJUI", "width": 60, "height": 40}


def insert_upload(runtime, photo, *, owner_id):
    """Store an upload that is five months old, and return the path of its file."""
    insert_row(runtime, "upload", **photo, owner_id=owner_id, created_at=CREATED_AT)
    path = runtime.settings.media_directory / photo["key"][:2] / f"{photo['key']}.webp"
    path.parent.mkdir(exist_ok=True)
    path.touch()
    return path


def test_used_upload_is_kept(old_runtime, clock, photo):
    path = insert_upload(old_runtime, photo, owner_id=insert_user(old_runtime, avatar=json.dumps(photo)))

    upgrade_database(old_runtime.settings.database_url)
    run_photo_cleanup(old_runtime, clock)

    assert path.exists()


def test_retention_of_unused_upload_starts_after_the_upgrade(old_runtime, photo):
    path = insert_upload(old_runtime, photo, owner_id=insert_user(old_runtime))

    upgrade_database(old_runtime.settings.database_url)
    mark_unused_uploads(old_runtime)
    delete_expired_uploads(old_runtime)

    assert path.exists()


def test_unused_upload_is_deleted_with_its_copy_in_the_inbox(old_runtime, clock, photo):
    user_id = insert_user(old_runtime)
    path = insert_upload(old_runtime, photo, owner_id=user_id)
    ids = {"id": uuid4().bytes, "user_id": user_id, "subject_id": uuid4().bytes}
    content = {"kind": "daily_story", "text": "Fired up", "photo": json.dumps(photo)}
    insert_row(old_runtime, "notification", **ids, **content, is_read=False, created_at=CREATED_AT)

    upgrade_database(old_runtime.settings.database_url)
    run_photo_cleanup(old_runtime, clock)

    assert not path.exists()
    with old_runtime.engine.connect() as connection:
        assert connection.execute(select(Notification.text, Notification.photo)).all() == [("Fired up", None)]
