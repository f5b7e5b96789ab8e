"""Sends messages and moves read markers."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from lamella.accounts.locking import share_lock_users
from lamella.accounts.models import User
from lamella.blocks.service import has_block
from lamella.chat import conversations
from lamella.chat.history_service import build_chat_messages
from lamella.chat.listing_references import check_listing_breeder
from lamella.chat.models import Conversation, Message
from lamella.chat.schemas import ChatMessage, MessageCreate, ReadMarker, ReadMarkerUpdate
from lamella.core.errors import ConflictError, ForbiddenError, NotFoundError
from lamella.core.runtime import Transaction
from lamella.media.service import resolve_optional_photo_url
from lamella.notifications.inbox_service import delete_parent_entries, mark_parent_entries_read
from lamella.notifications.models import NotificationKind
from lamella.notifications.service import notify_users


def send_message(transaction: Transaction, sender: User, values: MessageCreate) -> ChatMessage:
    """Store and deliver a message. A repeated `values.id` returns the stored message and delivers nothing."""
    runtime, session = transaction.runtime, transaction.session
    runtime.rate_limiter.check_rate(runtime.settings.rate_limits.message, action="message", subject=sender.id)
    # Account deletion locks the user before the rows of their chats, so the same order avoids a deadlock.
    visible_user_ids = share_lock_users(session, user_ids=[sender.id, values.recipient_id])
    conversation_id = conversations.derive_conversation_id(sender.id, values.recipient_id)
    conversation = conversations.lock_conversation(session, conversation_id=conversation_id)

    if stored_message := session.get(Message, values.id):
        if (stored_message.sender_id, stored_message.recipient_id) != (sender.id, values.recipient_id):
            raise ConflictError("message_id_conflict", f"id={values.id} has another sender or recipient")
        return build_chat_messages(transaction, [stored_message])[0]

    _check_can_send(session, sender=sender, recipient_id=values.recipient_id, visible_user_ids=visible_user_ids)
    message = _store_message(transaction, conversation=conversation, sender_id=sender.id, values=values)
    [chat_message] = build_chat_messages(transaction, [message])
    conversations.emit_to_members(transaction, message, "message:new", chat_message)
    _notify_recipient(transaction, sender=sender, message=message)
    return chat_message


def move_read_marker(transaction: Transaction, reader: User, values: ReadMarkerUpdate) -> ReadMarker:
    session = transaction.session
    message = session.scalar(select(Message).where(Message.id == values.message_id, Message.recipient_id == reader.id))
    if message is None:
        raise NotFoundError("message_not_found", f"message_id={values.message_id} was not sent to user_id={reader.id}")
    conversations.lock_conversation(session, conversation_id=message.conversation_id)
    is_unread = conversations.match_unread_messages(user_id=reader.id, peer_id=message.sender_id)
    session.execute(
        update(Message).where(is_unread, Message.sequence <= message.sequence).values(read_at=transaction.now)
    )
    if conversations.refresh_unread_count(session, user_id=reader.id, peer_id=message.sender_id) == 0:
        mark_parent_entries_read(session, user_id=reader.id, parent_id=message.conversation_id)
    marker = ReadMarker(
        reader_id=reader.id, sender_id=message.sender_id, sequence=message.sequence, read_at=transaction.now
    )
    conversations.emit_to_members(transaction, message, "message:read", marker)
    return marker


def _check_can_send(session: Session, *, sender: User, recipient_id: UUID, visible_user_ids: set[UUID]) -> None:
    if sender.hidden:
        raise ForbiddenError("sender_hidden", f"sender_id={sender.id} has hidden=true")
    if recipient_id == sender.id or recipient_id not in visible_user_ids:
        raise NotFoundError("recipient_not_found", f"recipient_id={recipient_id} is not another visible user")
    if has_block(session, blocker_id=sender.id, blocked_id=recipient_id):
        raise ForbiddenError("recipient_blocked", f"sender_id={sender.id} blocked recipient_id={recipient_id}")
    if has_block(session, blocker_id=recipient_id, blocked_id=sender.id):
        raise ForbiddenError("sender_blocked", f"recipient_id={recipient_id} blocked sender_id={sender.id}")


def _store_message(
    transaction: Transaction, *, conversation: Conversation, sender_id: UUID, values: MessageCreate
) -> Message:
    session = transaction.session
    if values.listing_id is not None:
        check_listing_breeder(session, listing_id=values.listing_id, member_ids=(sender_id, values.recipient_id))
        conversation.listing_id = values.listing_id
    conversation.last_sequence += 1
    message = Message(
        id=values.id,
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=sender_id,
        recipient_id=values.recipient_id,
        text=values.text,
        photo=resolve_optional_photo_url(session, owner_id=sender_id, photo_url=values.photo_url),
        listing_id=values.listing_id,
        sent_at=transaction.now,
    )
    session.add(message)
    session.flush()
    conversations.record_last_message(session, message=message)
    return message


def _notify_recipient(transaction: Transaction, *, sender: User, message: Message) -> None:
    # The inbox keeps only the latest message of each conversation.
    delete_parent_entries(transaction.session, user_id=message.recipient_id, parent_id=message.conversation_id)
    notify_users(
        transaction,
        user_ids=[message.recipient_id],
        kind=NotificationKind.CHAT,
        subject_id=message.id,
        parent_id=message.conversation_id,
        actor=sender,
        text=message.text or "",
        photo=message.photo,
    )
