from uuid import UUID

from lamella.chat.conversations import emit_to_members, lock_conversation, refresh_last_message, refresh_unread_count
from lamella.chat.models import Message
from lamella.chat.schemas import ChatChange
from lamella.core.errors import NotFoundError
from lamella.core.runtime import Transaction
from lamella.notifications.service import delete_notifications


def set_message_hidden(transaction: Transaction, *, message_id: UUID, hidden: bool) -> None:
    session = transaction.session
    message = session.get(Message, message_id)
    if message is None:
        raise NotFoundError("message_not_found", f"message_id={message_id} does not exist")
    lock_conversation(session, conversation_id=message.conversation_id)
    message.hidden = hidden
    refresh_unread_count(session, user_id=message.recipient_id, peer_id=message.sender_id)
    refresh_last_message(session, user_id=message.recipient_id, peer_id=message.sender_id)
    if hidden:
        delete_notifications(session, subject_id=message.id)
    emit_to_members(transaction, message, "chat:changed", ChatChange(conversation_id=message.conversation_id))
