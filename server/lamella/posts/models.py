from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, String, Text
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base
from lamella.media.models import StoredPhoto

MAX_TITLE_LENGTH = 120
MAX_SUMMARY_LENGTH = 240


class PostKind(StrEnum):
    LOUNGE = "lounge"
    STORY = "story"
    COLUMN = "column"


STORY_KINDS = [PostKind.STORY, PostKind.COLUMN]


class Post(Base):
    __tablename__ = "post"
    __table_args__ = (Index("ix_post_feed", "kind", "is_draft", "published_at", "id"), TABLE_OPTIONS)

    # The client generates it, so that a retried request finds the first row.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # None for a published story whose editor has deleted their account.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    kind: Mapped[PostKind]
    body: Mapped[str] = mapped_column(MEDIUMTEXT)
    photos: Mapped[list[StoredPhoto]] = mapped_column(JSON, default=list)
    # The creation time of a draft, until its first publication.
    published_at: Mapped[datetime]
    hidden: Mapped[bool] = mapped_column(default=False)

    # Stories and column articles only.
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH), default="")
    summary: Mapped[str] = mapped_column(String(MAX_SUMMARY_LENGTH), default="")
    reading_minutes: Mapped[int] = mapped_column(default=0)
    featured_breeder_id: Mapped[UUID | None] = mapped_column(ForeignKey("user.id", ondelete="SET NULL"), index=True)
    is_draft: Mapped[bool] = mapped_column(default=False)
    was_ever_published: Mapped[bool] = mapped_column(default=True)


class PostLike(Base):
    __tablename__ = "post_like"
    __table_args__ = (TABLE_OPTIONS,)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("post.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), primary_key=True, index=True)


class Comment(Base):
    __tablename__ = "comment"
    __table_args__ = (Index("ix_comment_thread", "post_id", "hidden", "created_at", "id", "author_id"), TABLE_OPTIONS)

    # The client generates it, as for a post.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("post.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    body: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime]
    hidden: Mapped[bool] = mapped_column(default=False)


class StoryBroadcast(Base):
    """The progress of one story's notifications through the users, in id order. The last batch deletes the row."""

    __tablename__ = "story_broadcast"
    __table_args__ = (TABLE_OPTIONS,)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("post.id", ondelete="CASCADE"), primary_key=True)
    last_user_id: Mapped[UUID] = mapped_column(default=UUID(int=0))
