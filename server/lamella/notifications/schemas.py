from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, StringConstraints

from lamella.accounts.user_summary import UserSummary
from lamella.core.schemas import ApiModel
from lamella.media.schemas import Photo
from lamella.notifications.models import MAX_PUSH_TOKEN_LENGTH, NotificationKind


class EggReminderDetails(ApiModel):
    """The app derives the wording from `expectedHatch`, so a late reminder states the true number of days."""

    expected_hatch: date
    lead_days: int
    egg_count: int


class InboxEntry(ApiModel):
    """An item of the inbox, and the payload of its push."""

    id: UUID
    kind: NotificationKind
    actor: UserSummary | None
    subject_id: UUID
    parent_id: UUID | None
    text: str
    photo: Photo | None
    egg_reminder: EggReminderDetails | None
    is_read: bool
    created_at: datetime


class InboxStatus(ApiModel):
    has_unread: bool


class NotificationToggles(ApiModel):
    chat: bool
    reviews: bool
    lounge: bool
    eggs: bool
    daily: bool


class NotificationTogglesUpdate(ApiModel):
    """An omitted field keeps its value."""

    chat: bool | MISSING = MISSING
    reviews: bool | MISSING = MISSING
    lounge: bool | MISSING = MISSING
    eggs: bool | MISSING = MISSING
    daily: bool | MISSING = MISSING


class PushRegistration(ApiModel):
    push_token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=MAX_PUSH_TOKEN_LENGTH)]
