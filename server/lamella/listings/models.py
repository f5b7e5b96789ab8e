from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, generate_id


class ListingStatus(StrEnum):
    AVAILABLE = "available"
    RESERVED = "reserved"
    SOLD = "sold"
    WITHDRAWN = "withdrawn"


ACTIVE_LISTING_STATUSES = (ListingStatus.AVAILABLE, ListingStatus.RESERVED)


class Listing(Base):
    __tablename__ = "listing"
    __table_args__ = (Index(None, "breeder_id", "status", "hidden", "id"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    animal_id: Mapped[UUID] = mapped_column(ForeignKey("animal.id", ondelete="CASCADE"), index=True)
    breeder_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    price: Mapped[Decimal] = mapped_column(Numeric(15, 3))
    currency: Mapped[str] = mapped_column(String(3))
    status: Mapped[ListingStatus] = mapped_column(default=ListingStatus.AVAILABLE)
    description: Mapped[str] = mapped_column(Text)
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
