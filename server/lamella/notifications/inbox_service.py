from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, false, or_, select, update
from sqlalchemy.orm import Session, load_only

from lamella.accounts.models import User
from lamella.accounts.user_summary import USER_SUMMARY_COLUMNS
from lamella.blocks.models import Block
from lamella.core.index_hints import force_index
from lamella.core.pagination import Page, PageParameters, split_page
from lamella.core.runtime import Transaction
from lamella.core.time_pagination import select_latest_page
from lamella.notifications.entries import build_inbox_entry
from lamella.notifications.models import INBOX_INDEX, Notification, NotificationKind
from lamella.notifications.schemas import InboxEntry

_IS_UNREAD = Notification.is_read == false()
_IS_ACTOR_BLOCKED = exists().where(Block.blocker_id == Notification.user_id, Block.blocked_id == Notification.actor_id)
# Turning the breeder role off hides the listings, and the entry would name the person in place of the shop.
_IS_ALERT_OF_FORMER_BREEDER = and_(Notification.kind == NotificationKind.SAVED_SEARCH, ~User.is_breeder)
_VISIBLE_NOTIFICATIONS = (
    select(Notification, User)
    .outerjoin(User, User.id == Notification.actor_id)
    .where(or_(Notification.actor_id.is_(None), and_(~User.hidden, ~_IS_ACTOR_BLOCKED, ~_IS_ALERT_OF_FORMER_BREEDER)))
    .options(load_only(*USER_SUMMARY_COLUMNS))
)


def list_inbox_entries(transaction: Transaction, *, user_id: UUID, page: PageParameters) -> Page[InboxEntry]:
    statement = force_index(_VISIBLE_NOTIFICATIONS, Notification, INBOX_INDEX).where(Notification.user_id == user_id)
    rows = transaction.session.execute(select_latest_page(statement, Notification.created_at, Notification.id, page))
    page_rows, next_cursor = split_page(
        rows.all(), limit=page.limit, get_sort_key=lambda row: (row.Notification.created_at, row.Notification.id)
    )
    items = [
        build_inbox_entry(row.Notification, actor=row.User, public_url=transaction.public_url) for row in page_rows
    ]
    return Page(items=items, next_cursor=next_cursor)


def has_unread_entries(session: Session, *, user_id: UUID) -> bool:
    statement = _VISIBLE_NOTIFICATIONS.where(Notification.user_id == user_id, _IS_UNREAD).limit(1)
    return session.execute(statement).first() is not None


def mark_entry_read(session: Session, *, user_id: UUID, entry_id: UUID) -> None:
    _mark_read(session, Notification.user_id == user_id, Notification.id == entry_id)


def mark_all_entries_read(session: Session, *, user_id: UUID) -> None:
    _mark_read(session, Notification.user_id == user_id, _IS_UNREAD)


def mark_parent_entries_read(session: Session, *, user_id: UUID, parent_id: UUID) -> None:
    _mark_read(session, Notification.user_id == user_id, Notification.parent_id == parent_id)


def delete_parent_entries(session: Session, *, user_id: UUID, parent_id: UUID) -> None:
    session.execute(delete(Notification).where(Notification.user_id == user_id, Notification.parent_id == parent_id))


def _mark_read(session: Session, *conditions: ColumnElement[bool]) -> None:
    session.execute(update(Notification).where(*conditions).values(is_read=True))
