from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from lamella.accounts.user_summary import UserSummary
from lamella.core.pagination import PageParameters
from lamella.core.schemas import ApiModel
from lamella.reviews.models import MAX_REVIEW_LENGTH, MAX_STARS

MIN_REVIEW_LENGTH = 10

ReviewText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=MIN_REVIEW_LENGTH, max_length=MAX_REVIEW_LENGTH)
]


class ReviewWrite(ApiModel):
    # Strict, because `true` would otherwise pass as one star.
    stars: int = Field(ge=1, le=MAX_STARS, strict=True)
    text: ReviewText


class ReviewListParameters(PageParameters):
    stars: int | None = Field(default=None, ge=1, le=MAX_STARS)


class ReviewEntry(ApiModel):
    id: UUID
    # None for a former member.
    author: UserSummary | None
    stars: int
    text: str
    created_at: datetime
    edited_at: datetime | None


class OwnReview(ApiModel):
    """A review as its author sees it."""

    id: UUID
    stars: int
    text: str
    is_public: bool
