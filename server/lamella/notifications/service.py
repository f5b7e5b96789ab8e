"""Creates and removes notifications on behalf of the other features."""

from collections.abc import Collection, Mapping, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, func, insert, select, true, update
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.blocks.models import Block
from lamella.core.database import generate_id
from lamella.core.runtime import Transaction
from lamella.media.models import StoredPhoto
from lamella.notifications.entries import build_inbox_entry
from lamella.notifications.models import MAX_EXCERPT_LENGTH, Notification, NotificationKind, NotificationPrefs
from lamella.notifications.schemas import EggReminderDetails

RECIPIENT_BATCH_SIZE = 1_000

_TOGGLES_BY_KIND = {
    NotificationKind.CHAT: NotificationPrefs.chat,
    NotificationKind.REVIEW: NotificationPrefs.reviews,
    NotificationKind.LOUNGE_COMMENT: NotificationPrefs.lounge,
    NotificationKind.EGG_REMINDER: NotificationPrefs.eggs,
    NotificationKind.DAILY_STORY: NotificationPrefs.daily,
    # Each saved search has a toggle of its own.
    NotificationKind.SAVED_SEARCH: true(),
}


def notify_users(
    transaction: Transaction,
    *,
    user_ids: Sequence[UUID],
    kind: NotificationKind,
    subject_id: UUID,
    text: str,
    parent_id: UUID | None = None,
    actor: User | None = None,
    photo: StoredPhoto | None = None,
    egg_reminder: EggReminderDetails | None = None,
) -> None:
    """Add an inbox entry for each of `user_ids` whose toggle for `kind` is on, and push it after the commit.

    `subject_id` is the message, review, comment, clutch, story or listing. `parent_id` is the post of a comment or
    the conversation of a message. `actor`, and users who blocked `actor`, are skipped. `text` is cut to an excerpt.
    """
    if actor is not None and actor.hidden:
        return
    content = {
        "kind": kind,
        "actor_id": actor and actor.id,
        "subject_id": subject_id,
        "parent_id": parent_id,
        "text": _create_excerpt(text),
        "photo": photo,
        "photo_key": photo and photo["key"],
        "egg_reminder": egg_reminder and egg_reminder.model_dump(mode="json"),
        "is_read": False,
        "created_at": transaction.now,
    }
    for start_index in range(0, len(user_ids), RECIPIENT_BATCH_SIZE):
        batch_ids = user_ids[start_index : start_index + RECIPIENT_BATCH_SIZE]
        push_tokens = _load_recipient_push_tokens(transaction.session, user_ids=batch_ids, kind=kind, actor=actor)
        if push_tokens:
            _deliver_notifications(transaction, content=content, actor=actor, push_tokens=push_tokens)


def delete_notifications(session: Session, *, subject_id: UUID) -> None:
    """Remove the inbox entries of a hidden or deleted item. For a post, that includes those of its comments."""
    session.execute(delete(Notification).where(Notification.subject_id == subject_id))
    session.execute(delete(Notification).where(Notification.parent_id == subject_id))


def clear_notification_photos(session: Session, *, photo_keys: Collection[str]) -> None:
    session.execute(
        update(Notification).where(Notification.photo_key.in_(photo_keys)).values(photo=None, photo_key=None)
    )


def _load_recipient_push_tokens(
    session: Session, *, user_ids: Sequence[UUID], kind: NotificationKind, actor: User | None
) -> dict[UUID, str | None]:
    statement = (
        select(User.id, NotificationPrefs.push_token)
        .outerjoin(NotificationPrefs, NotificationPrefs.user_id == User.id)
        .where(User.id.in_(user_ids), func.coalesce(_TOGGLES_BY_KIND[kind], true()))
    )
    if actor is not None:
        has_blocked_actor = exists().where(Block.blocker_id == User.id, Block.blocked_id == actor.id)
        statement = statement.where(User.id != actor.id, ~has_blocked_actor)
    return {row.id: row.push_token for row in session.execute(statement)}


def _deliver_notifications(
    transaction: Transaction, *, content: Mapping[str, object], actor: User | None, push_tokens: dict[UUID, str | None]
) -> None:
    """Insert `content` for each user in `push_tokens`, in one statement, and push it after the commit."""
    ids_by_user_id = {user_id: generate_id() for user_id in push_tokens}
    rows = [
        {"id": notification_id, "user_id": user_id, **content} for user_id, notification_id in ids_by_user_id.items()
    ]
    transaction.session.execute(insert(Notification), rows)

    entry = build_inbox_entry(Notification(**rows[0]), actor=actor, public_url=transaction.public_url)
    send_push = partial(transaction.runtime.services.push_sender.send_push, transaction.runtime.realtime)
    for user_id, push_token in push_tokens.items():
        payload = entry.model_copy(update={"id": ids_by_user_id[user_id]})
        transaction.call_after_commit(partial(send_push, user_id=user_id, push_token=push_token, payload=payload))


def _create_excerpt(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"
