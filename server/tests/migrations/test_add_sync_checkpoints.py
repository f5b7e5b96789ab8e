from uuid import UUID, uuid4

import pytest

from lamella.accounts.models import User
from lamella.breeding.sync_service import list_record_changes
from lamella.core.migrations import upgrade_database
from tests.support.migrations import CREATED_AT, insert_row, insert_user, open_runtime_at_revision

ANIMAL_COLUMNS = {
    "species": "crested_gecko",
    "morphs": "[]",
    "sex": "female",
    "status": "active",
    "season": 2026,
    "photos": "[]",
    "notes": "",
    "is_deleted": False,
    "field_updated_at": "{}",
    "created_at": CREATED_AT,
}


@pytest.fixture
def list_upgraded_changes(runtime):
    """Upgrade a database that has two revisions of one user's records, and return the function that syncs them."""
    with open_runtime_at_revision(runtime, "0001") as old_runtime:
        owner_id = insert_user(old_runtime, record_revision=2)
        for revision, name in [(1, "Ash"), (2, "Birch")]:
            insert_row(
                old_runtime,
                "animal",
                **ANIMAL_COLUMNS,
                id=uuid4().bytes,
                owner_id=owner_id,
                revision=revision,
                name=name,
            )
        upgrade_database(old_runtime.settings.database_url)

        def list_changes(since_revision, sync_token=None):
            with old_runtime.open_transaction() as transaction:
                owner = transaction.session.get_one(User, UUID(bytes=owner_id))
                return list_record_changes(
                    transaction, owner=owner, since_revision=since_revision, sync_token=sync_token
                )

        yield list_changes


def test_device_without_token_continues_from_its_revision(list_upgraded_changes):
    assert [animal.name for animal in list_upgraded_changes(1).animals] == ["Birch"]


def test_existing_revision_gets_valid_token(list_upgraded_changes):
    snapshot = list_upgraded_changes(0)

    changes = list_upgraded_changes(snapshot.revision, snapshot.sync_token)

    assert (len(snapshot.animals), len(changes.animals)) == (2, 0)
