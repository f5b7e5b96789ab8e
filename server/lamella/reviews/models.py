from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, SmallInteger, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, generate_id

MAX_STARS = 5
MAX_REVIEW_LENGTH = 1_000


class Review(Base):
    __tablename__ = "review"
    __table_args__ = (
        UniqueConstraint("author_id", "breeder_id"),
        Index("ix_review_newest", "breeder_id", "hidden", "is_author_hidden", "id"),
        Index("ix_review_by_stars", "breeder_id", "hidden", "is_author_hidden", "stars", "id"),
        TABLE_OPTIONS,
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    breeder_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    # None after the author's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("user.id", ondelete="SET NULL"))
    stars: Mapped[int] = mapped_column(SmallInteger)
    text: Mapped[str] = mapped_column(String(MAX_REVIEW_LENGTH))
    hidden: Mapped[bool] = mapped_column(default=False)
    # A copy of the author's `hidden`, so that deleting a hidden account does not publish its reviews.
    is_author_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]

    @property
    def is_public(self) -> bool:
        return not (self.hidden or self.is_author_hidden)


class RatingTally(Base):
    """The star counts of a breeder's public reviews. Every write to a review first locks this row."""

    __tablename__ = "rating_tally"
    __table_args__ = (TABLE_OPTIONS,)

    breeder_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), primary_key=True)
    # Index 0 counts the one-star reviews.
    star_counts: Mapped[list[int]] = mapped_column(JSON)
