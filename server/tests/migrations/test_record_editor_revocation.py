from uuid import UUID

from lamella.accounts.models import User
from lamella.core.migrations import upgrade_database
from tests.support.migrations import insert_user, open_runtime_at_revision


def test_editor_keeps_the_role(runtime):
    with open_runtime_at_revision(runtime, "0003") as old_runtime:
        user_id = insert_user(old_runtime, is_editor=True)

        upgrade_database(old_runtime.settings.database_url)

        with old_runtime.open_transaction() as transaction:
            user = transaction.session.get_one(User, UUID(bytes=user_id))
    assert (user.is_editor, user.editor_revoked_at) == (True, None)
