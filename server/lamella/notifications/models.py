from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, create_exact_string_type, generate_id
from lamella.media.models import KEY_LENGTH, StoredPhoto

MAX_EXCERPT_LENGTH = 200
MAX_PUSH_TOKEN_LENGTH = 512
INBOX_INDEX = "ix_notification_inbox"


class NotificationKind(StrEnum):
    CHAT = "chat"
    REVIEW = "review"
    LOUNGE_COMMENT = "lounge_comment"
    EGG_REMINDER = "egg_reminder"
    DAILY_STORY = "daily_story"
    SAVED_SEARCH = "saved_search"


class NotificationPrefs(Base):
    """A user without a row has every toggle on."""

    __tablename__ = "notification_prefs"
    __table_args__ = (TABLE_OPTIONS,)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), primary_key=True)
    chat: Mapped[bool] = mapped_column(default=True)
    reviews: Mapped[bool] = mapped_column(default=True)
    lounge: Mapped[bool] = mapped_column(default=True)
    eggs: Mapped[bool] = mapped_column(default=True)
    daily: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None] = mapped_column(create_exact_string_type(MAX_PUSH_TOKEN_LENGTH), unique=True)
    # The session that registered `push_token`. Signing out on another device keeps the token.
    push_auth_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("auth_session.id", ondelete="SET NULL"), index=True
    )


class Notification(Base):
    __tablename__ = "notification"
    __table_args__ = (
        Index(INBOX_INDEX, "user_id", "created_at", "id"),
        Index(None, "user_id", "is_read"),
        Index(None, "parent_id", "user_id"),
        TABLE_OPTIONS,
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # The author of `text` and `photo`, so that these copies are deleted with the author's account.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    subject_id: Mapped[UUID] = mapped_column(index=True)
    parent_id: Mapped[UUID | None]
    text: Mapped[str] = mapped_column(String(MAX_EXCERPT_LENGTH))
    # A copy of the subject's photo. It does not keep the upload in use, and is cleared when the upload is deleted.
    photo: Mapped[StoredPhoto | None] = mapped_column(JSON(none_as_null=True))
    photo_key: Mapped[str | None] = mapped_column(create_exact_string_type(KEY_LENGTH), index=True)
    egg_reminder: Mapped[dict[str, object] | None] = mapped_column(JSON(none_as_null=True))
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class SentEggReminder(Base):
    """Records that a reminder was handled, also if the toggle suppressed it."""

    __tablename__ = "sent_egg_reminder"
    __table_args__ = (TABLE_OPTIONS,)

    clutch_id: Mapped[UUID] = mapped_column(primary_key=True)
    expected_hatch: Mapped[date] = mapped_column(primary_key=True)
    lead_days: Mapped[int] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
