"""Add sync checkpoints"""

import sqlalchemy as sa
from alembic import op

from lamella.core import database

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "sync_checkpoint",
        sa.Column("owner_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("nonce", database.BinaryUuid(length=16), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["user.id"], name=op.f("fk_sync_checkpoint_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "revision"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
