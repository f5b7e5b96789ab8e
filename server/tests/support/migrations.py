"""Databases as an earlier release left them. The models describe only the latest revision, so rows are plain SQL."""

from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import column, table

from dev.databases import open_scratch_database
from lamella.core.migrations import upgrade_database
from lamella.core.runtime import Runtime

CREATED_AT = "2026-01-01 12:00:00"


@contextmanager
def open_runtime_at_revision(runtime, revision):
    """Yield a runtime with the settings and services of `runtime`, on a new database at `revision`."""
    with open_scratch_database() as database_url:
        upgrade_database(database_url, revision=revision)
        old_runtime = Runtime(runtime.settings.model_copy(update={"database_url": database_url}), runtime.services)
        yield old_runtime
        old_runtime.engine.dispose()


def insert_row(runtime, table_name, **values):
    with runtime.engine.begin() as connection:
        connection.execute(table(table_name, *map(column, values)).insert().values(values))


def insert_user(runtime, **values):
    """Insert a user with the columns of revision 0001, and return the stored id."""
    user_id = uuid4()
    flag_names = ["is_email_verified", "is_editor", "hidden", "is_breeder", "offers_pickup", "offers_shipping"]
    defaults = dict.fromkeys(flag_names, False) | {
        "id": user_id.bytes,
        "email": f"{user_id.hex}@example.com",
        "slug": user_id.hex,
        "created_at": CREATED_AT,
        "display_name": "Mina",
        "time_zone": "UTC",
        "links": "[]",
        "granted_tier": "free",
        "record_revision": 0,
    }
    insert_row(runtime, "user", **defaults | values)
    return user_id.bytes
