"""Maintains each breeder's star counts, so that reading a rating takes one row however many reviews there are."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from lamella.reviews.models import MAX_STARS, RatingTally, Review

EMPTY_STAR_COUNTS = (0,) * MAX_STARS


def lock_rating_tally(session: Session, *, breeder_id: UUID) -> RatingTally:
    """Lock the tally of `breeder_id` until the commit, creating it for the first review."""
    statement = insert(RatingTally).values(breeder_id=breeder_id, star_counts=EMPTY_STAR_COUNTS)
    session.execute(statement.on_duplicate_key_update(star_counts=RatingTally.star_counts))
    return session.get_one(RatingTally, breeder_id, populate_existing=True)


def add_to_tally(tally: RatingTally, review: Review) -> None:
    _adjust_star_count(tally, review, delta=1)


def remove_from_tally(tally: RatingTally, review: Review) -> None:
    _adjust_star_count(tally, review, delta=-1)


def calculate_rating(star_counts: Sequence[int]) -> float | None:
    """Return the mean stars, rounded half up to one decimal, or None without reviews."""
    review_count = sum(star_counts)
    if review_count == 0:
        return None
    star_total = sum(stars * count for stars, count in enumerate(star_counts, start=1))
    return float((Decimal(star_total) / review_count).quantize(Decimal("0.1"), ROUND_HALF_UP))


def _adjust_star_count(tally: RatingTally, review: Review, *, delta: int) -> None:
    if review.is_public:
        # A new list, because SQLAlchemy does not track changes inside a JSON value.
        star_counts = list(tally.star_counts)
        star_counts[review.stars - 1] += delta
        tally.star_counts = star_counts
