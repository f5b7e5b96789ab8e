"""A breeder as a listing, Nearby and the magazine page show them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import RowMapping, bindparam, false, func, select

from lamella.accounts.models import BREEDER_NAME, User
from lamella.core.runtime import Transaction
from lamella.core.schemas import ApiModel
from lamella.listings.models import Listing, ListingStatus
from lamella.media.schemas import Photo, build_optional_photo
from lamella.reviews.models import RatingTally
from lamella.reviews.ratings import EMPTY_STAR_COUNTS, calculate_rating

IS_LISTING_AVAILABLE = (Listing.status == ListingStatus.AVAILABLE) & (Listing.hidden == false())


class BreederSummary(ApiModel):
    id: UUID
    name: str
    slug: str
    city: str | None
    avatar: Photo | None
    cover: Photo | None
    # The mean stars with one decimal. None without reviews.
    rating: float | None
    review_count: int
    # Index 0 counts the one-star reviews.
    star_counts: list[int]
    available_count: int


_AVAILABLE_COUNT = select(func.count()).where(Listing.breeder_id == User.id, IS_LISTING_AVAILABLE).scalar_subquery()
SUMMARIES_BY_IDS = (
    select(
        User.id,
        BREEDER_NAME.label("name"),
        User.slug,
        User.city,
        User.avatar,
        User.cover,
        RatingTally.star_counts,
        _AVAILABLE_COUNT.label("available_count"),
    )
    .outerjoin(RatingTally, RatingTally.breeder_id == User.id)
    .where(User.id.in_(bindparam("breeder_ids", expanding=True)))
)


def load_breeder_summaries(transaction: Transaction, *, breeder_ids: Sequence[UUID]) -> list[BreederSummary]:
    """Return the summaries of `breeder_ids` in that order, in one statement. The caller checks their visibility."""
    if not breeder_ids:
        return []
    rows = transaction.session.execute(SUMMARIES_BY_IDS, {"breeder_ids": breeder_ids}).mappings()
    summaries_by_id = {row["id"]: build_breeder_summary(row, public_url=transaction.public_url) for row in rows}
    return [summaries_by_id[breeder_id] for breeder_id in breeder_ids if breeder_id in summaries_by_id]


def build_breeder_summary(row: RowMapping, *, public_url: str) -> BreederSummary:
    star_counts = row["star_counts"] or EMPTY_STAR_COUNTS
    return BreederSummary(
        id=row["id"],
        name=row["name"],
        slug=row["slug"],
        city=row["city"],
        avatar=build_optional_photo(row["avatar"], public_url=public_url),
        cover=build_optional_photo(row["cover"], public_url=public_url),
        rating=calculate_rating(star_counts),
        review_count=sum(star_counts),
        star_counts=list(star_counts),
        available_count=row["available_count"],
    )
