"""Reads of the Chats list."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, load_only

from lamella.accounts.models import User
from lamella.accounts.user_summary import USER_SUMMARY_COLUMNS, build_user_summary
from lamella.chat.conversations import derive_conversation_id
from lamella.chat.history_service import build_chat_messages
from lamella.chat.listing_references import load_listing_photos
from lamella.chat.models import CHAT_LIST_INDEX, ConversationMember, Message
from lamella.chat.schemas import ChatSummary
from lamella.core.index_hints import force_index
from lamella.core.pagination import Page, PageParameters, split_page
from lamella.core.runtime import Transaction
from lamella.core.time_pagination import select_latest_page

MAX_COUNTED_CHATS = 100

_CHAT_ROWS = (
    select(ConversationMember.peer_id, ConversationMember.last_message_at, ConversationMember.unread_count)
    .add_columns(User, Message)
    .select_from(ConversationMember)
    .outerjoin(User, User.id == ConversationMember.peer_id)
    .outerjoin(Message, Message.id == ConversationMember.last_message_id)
    .where(User.hidden.is_not(True))
    .options(load_only(*USER_SUMMARY_COLUMNS))
)


def list_chats(transaction: Transaction, *, user_id: UUID, page: PageParameters) -> Page[ChatSummary]:
    own_chats = force_index(_CHAT_ROWS, ConversationMember, CHAT_LIST_INDEX).where(
        ConversationMember.user_id == user_id
    )
    statement = select_latest_page(own_chats, ConversationMember.last_message_at, ConversationMember.peer_id, page)
    rows, next_cursor = split_page(
        transaction.session.execute(statement).all(),
        limit=page.limit,
        get_sort_key=lambda row: (row.last_message_at, row.peer_id),
    )
    messages = build_chat_messages(transaction, [row.Message for row in rows if row.Message is not None])
    messages_by_id = {message.id: message for message in messages}
    conversation_ids = [derive_conversation_id(user_id, row.peer_id) for row in rows]
    listing_photos = load_listing_photos(transaction, conversation_ids=conversation_ids)
    items = [
        ChatSummary(
            id=conversation_id,
            peer_id=row.peer_id,
            peer=row.User and build_user_summary(row.User, public_url=transaction.public_url),
            listing_photo=listing_photos.get(conversation_id),
            last_message=row.Message and messages_by_id[row.Message.id],
            last_message_at=row.last_message_at,
            # The messages of a deleted member were deleted with the account.
            unread_count=0 if row.User is None else row.unread_count,
        )
        for conversation_id, row in zip(conversation_ids, rows, strict=True)
    ]
    return Page(items=items, next_cursor=next_cursor)


def count_unread_chats(session: Session, *, user_id: UUID) -> int:
    unread_chats = (
        select(ConversationMember.peer_id)
        .join(User, User.id == ConversationMember.peer_id)
        .where(ConversationMember.user_id == user_id, ConversationMember.unread_count > 0, ~User.hidden)
        .limit(MAX_COUNTED_CHATS)
    )
    return session.scalars(select(func.count()).select_from(unread_chats.subquery())).one()
