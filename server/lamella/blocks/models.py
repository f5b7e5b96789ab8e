from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, generate_id


class Block(Base):
    __tablename__ = "block"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_id"), Index(None, "blocker_id", "id"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
