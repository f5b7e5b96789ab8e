"""Record the revocation of the editor role"""

import sqlalchemy as sa
from alembic import op

from lamella.core import database

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("user", sa.Column("editor_revoked_at", database.UtcDateTime(fsp=6), nullable=True))
