from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from lamella.accounts.user_summary import UserSummary
from lamella.core.pagination import PageParameters
from lamella.core.schemas import ApiModel, Description, MessageText
from lamella.media.schemas import Photo, PhotoUrl

MAX_POST_PHOTO_COUNT = 6

StoryKind = Literal["story", "column"]


class LoungePostCreate(ApiModel):
    id: UUID
    body: Description = ""
    photo_urls: list[PhotoUrl] = Field(default=[], max_length=MAX_POST_PHOTO_COUNT)

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not self.body and not self.photo_urls:
            raise ValueError("body and photoUrls are both empty")
        return self


class LikeState(ApiModel):
    is_liked: bool
    like_count: int


class LoungePost(LikeState):
    id: UUID
    author: UserSummary
    body: str
    photos: list[Photo]
    published_at: datetime
    comment_count: int


class PostCommentCreate(ApiModel):
    id: UUID
    body: MessageText


class PostComment(ApiModel):
    id: UUID
    author: UserSummary
    body: str
    created_at: datetime


class StoryPageParameters(PageParameters):
    kind: StoryKind = "story"


class StorySummary(ApiModel):
    """A daily story or a column article."""

    id: UUID
    kind: StoryKind
    title: str
    summary: str
    cover: Photo | None
    reading_minutes: int
    published_at: datetime
    # Set for breeder news.
    featured_breeder: UserSummary | None


class Story(StorySummary):
    # Markdown.
    body: str
    # None if the editor's account is deleted or hidden.
    author: UserSummary | None
