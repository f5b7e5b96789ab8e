from lamella.accounts.models import User
from lamella.accounts.user_summary import build_user_summary
from lamella.media.schemas import build_optional_photo
from lamella.notifications.models import Notification
from lamella.notifications.schemas import InboxEntry


def build_inbox_entry(notification: Notification, *, actor: User | None, public_url: str) -> InboxEntry:
    return InboxEntry(
        id=notification.id,
        kind=notification.kind,
        actor=None if actor is None else build_user_summary(actor, public_url=public_url),
        subject_id=notification.subject_id,
        parent_id=notification.parent_id,
        text=notification.text,
        photo=build_optional_photo(notification.photo, public_url=public_url),
        egg_reminder=notification.egg_reminder,
        is_read=notification.is_read,
        created_at=notification.created_at,
    )
