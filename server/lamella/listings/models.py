from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Numeric, String, Text, UniqueConstraint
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
    __table_args__ = (
        UniqueConstraint("animal_id", "active_marker"),
        Index(None, "breeder_id", "status", "hidden", "id"),
        Index(None, "breeder_id", "hidden", "id"),
        TABLE_OPTIONS,
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    animal_id: Mapped[UUID] = mapped_column(ForeignKey("animal.id", ondelete="CASCADE"))
    breeder_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    price: Mapped[Decimal] = mapped_column(Numeric(15, 3))
    currency: Mapped[str] = mapped_column(String(3))
    status: Mapped[ListingStatus] = mapped_column(default=ListingStatus.AVAILABLE)
    # NULL unless the listing is active. A unique key ignores NULL, so it allows one active listing for each animal.
    active_marker: Mapped[int | None] = mapped_column(
        Computed("nullif(status in ('available', 'reserved'), 0)", persisted=True), deferred=True
    )
    description: Mapped[str] = mapped_column(Text)
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_LISTING_STATUSES


class SavedListing(Base):
    __tablename__ = "saved_listing"
    __table_args__ = (UniqueConstraint("listing_id", "user_id"), Index(None, "user_id", "id"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listing.id", ondelete="CASCADE"))
