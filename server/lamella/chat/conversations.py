"""What every write to a conversation needs: its id, its lock, its events and its derived columns."""

from functools import partial
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from lamella.chat.models import Conversation, ConversationMember, Message
from lamella.core.runtime import Transaction
from lamella.core.schemas import ApiModel


def derive_conversation_id(user_id: UUID, peer_id: UUID) -> UUID:
    lower_id, higher_id = sorted((user_id, peer_id))
    return uuid5(lower_id, str(higher_id))


def lock_conversation(session: Session, *, conversation_id: UUID) -> Conversation:
    """Lock the conversation until the commit, creating it if necessary."""
    # The upsert takes the exclusive row lock in both cases.
    session.execute(insert(Conversation).values(id=conversation_id).on_duplicate_key_update(id=Conversation.id))
    return session.get_one(Conversation, conversation_id, populate_existing=True)


def emit_to_members(transaction: Transaction, message: Message, event: str, payload: ApiModel) -> None:
    """After the commit, send `event` to every device of the sender and the recipient of `message`."""
    for user_id in (message.sender_id, message.recipient_id):
        transaction.call_after_commit(partial(transaction.runtime.realtime.emit_to_user, user_id, event, payload))


def match_unread_messages(*, user_id: UUID, peer_id: UUID) -> ColumnElement[bool]:
    return and_(Message.sender_id == peer_id, Message.recipient_id == user_id, Message.read_at.is_(None))


def record_last_message(session: Session, *, message: Message) -> None:
    """Move the conversation to the top of both Chats lists, and count `message` as unread for its recipient."""
    latest = {"last_message_id": message.id, "last_message_at": message.sent_at}
    for user_id, peer_id, added_unread_count in (
        (message.sender_id, message.recipient_id, 0),
        (message.recipient_id, message.sender_id, 1),
    ):
        session.execute(
            insert(ConversationMember)
            .values(user_id=user_id, peer_id=peer_id, unread_count=added_unread_count, **latest)
            .on_duplicate_key_update(unread_count=ConversationMember.unread_count + added_unread_count, **latest)
        )


def refresh_unread_count(session: Session, *, user_id: UUID, peer_id: UUID) -> int:
    statement = select(func.count()).where(match_unread_messages(user_id=user_id, peer_id=peer_id), ~Message.hidden)
    unread_count = session.scalars(statement).one()
    _update_member(session, user_id=user_id, peer_id=peer_id, unread_count=unread_count)
    return unread_count


def refresh_last_message(session: Session, *, user_id: UUID, peer_id: UUID) -> None:
    last_message_id = session.scalar(
        select(Message.id)
        .where(Message.conversation_id == derive_conversation_id(user_id, peer_id), ~Message.hidden)
        .order_by(Message.sequence.desc())
        .limit(1)
    )
    _update_member(session, user_id=user_id, peer_id=peer_id, last_message_id=last_message_id)
    _update_member(session, user_id=peer_id, peer_id=user_id, last_message_id=last_message_id)


def _update_member(session: Session, *, user_id: UUID, peer_id: UUID, **values: object) -> None:
    session.execute(update(ConversationMember).filter_by(user_id=user_id, peer_id=peer_id).values(values))
