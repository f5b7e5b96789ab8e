from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, create_exact_string_type


class Subscription(Base):
    """Binds a store subscription to the first account that presents a receipt for it."""

    __tablename__ = "subscription"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[str] = mapped_column(create_exact_string_type(255), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    # From the latest receipt.
    expires_at: Mapped[datetime]
