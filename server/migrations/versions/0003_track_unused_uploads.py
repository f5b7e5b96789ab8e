"""Track unused uploads"""

import sqlalchemy as sa
from alembic import op

from lamella.core import database

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("upload", sa.Column("unused_since", database.UtcDateTime(fsp=6), nullable=True))
    op.create_index(op.f("ix_upload_unused_since"), "upload", ["unused_since"], unique=False)
    op.create_table(
        "upload_scan",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_owner_id", database.BinaryUuid(length=16), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.add_column("notification", sa.Column("photo_key", sa.String(length=32, collation="utf8mb4_bin"), nullable=True))
    op.execute("UPDATE notification SET photo_key = JSON_UNQUOTE(JSON_EXTRACT(photo, '$.key')) WHERE photo IS NOT NULL")
    op.create_index(op.f("ix_notification_photo_key"), "notification", ["photo_key"], unique=False)
