"""Reads of a thread."""

from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import select

from lamella.accounts.models import User
from lamella.accounts.user_summary import build_user_summary
from lamella.chat.conversations import derive_conversation_id
from lamella.chat.listing_references import load_listing_references
from lamella.chat.models import HISTORY_INDEX, Conversation, ConversationMember, Message
from lamella.chat.schemas import ChatMessage, ChatThread
from lamella.core.errors import NotFoundError
from lamella.core.index_hints import force_index
from lamella.core.pagination import Page, PageParameters, decode_cursor, split_page
from lamella.core.runtime import Transaction
from lamella.media.schemas import build_optional_photo

SEQUENCE_CURSOR: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)])


def load_thread(transaction: Transaction, *, user_id: UUID, peer_id: UUID, listing_id: UUID | None) -> ChatThread:
    """Return the header of a thread, which may have no messages yet. `listing_id` overrides its latest listing."""
    session = transaction.session
    peer = session.get(User, peer_id)
    is_former_member = peer is None and session.get(ConversationMember, (user_id, peer_id)) is not None
    if not is_former_member and (peer is None or peer.hidden or peer_id == user_id):
        raise NotFoundError("user_not_found", f"peer_id={peer_id} is not another visible user")
    conversation = session.get(Conversation, derive_conversation_id(user_id, peer_id))
    if listing_id is None and conversation is not None:
        listing_id = conversation.listing_id
    return ChatThread(
        peer=peer and build_user_summary(peer, public_url=transaction.public_url),
        peer_city=peer.city if peer is not None and peer.has_public_shop else None,
        listing=load_listing_references(transaction, listing_ids=[listing_id]).get(listing_id),
    )


def list_messages(transaction: Transaction, *, user_id: UUID, peer_id: UUID, page: PageParameters) -> Page[ChatMessage]:
    """Return the messages between the two users, newest first."""
    if transaction.session.scalar(select(User.hidden).where(User.id == peer_id)):
        raise NotFoundError("user_not_found", f"peer_id={peer_id} is hidden")
    statement = (
        force_index(select(Message), Message, HISTORY_INDEX)
        .where(Message.conversation_id == derive_conversation_id(user_id, peer_id), ~Message.hidden)
        .order_by(Message.sequence.desc())
        .limit(page.limit + 1)
    )
    if page.cursor is not None:
        statement = statement.where(Message.sequence < decode_cursor(page.cursor, SEQUENCE_CURSOR))
    rows = transaction.session.scalars(statement).all()
    messages, next_cursor = split_page(rows, limit=page.limit, get_sort_key=lambda message: message.sequence)
    return Page(items=build_chat_messages(transaction, messages), next_cursor=next_cursor)


def build_chat_messages(transaction: Transaction, messages: Sequence[Message]) -> list[ChatMessage]:
    listings = load_listing_references(transaction, listing_ids=[message.listing_id for message in messages])
    return [
        ChatMessage(
            id=message.id,
            conversation_id=message.conversation_id,
            sequence=message.sequence,
            sender_id=message.sender_id,
            recipient_id=message.recipient_id,
            text=message.text,
            photo=build_optional_photo(message.photo, public_url=transaction.public_url),
            listing=listings.get(message.listing_id),
            sent_at=message.sent_at,
            read_at=message.read_at,
        )
        for message in messages
    ]
