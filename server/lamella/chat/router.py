from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from lamella.accounts.dependencies import CurrentUser
from lamella.chat import chat_list_service, history_service
from lamella.chat.schemas import ChatMessage, ChatSummary, ChatThread, UnreadChats
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page, PageQuery

router = APIRouter(tags=["chat"])

PeerId = Annotated[UUID, Path(alias="peerId")]


@router.get("/chats")
def list_chats(page: PageQuery, user: CurrentUser, transaction: CurrentTransaction) -> Page[ChatSummary]:
    return chat_list_service.list_chats(transaction, user_id=user.id, page=page)


@router.get("/me/unread-chats")
def get_unread_chats(user: CurrentUser, transaction: CurrentTransaction) -> UnreadChats:
    return UnreadChats(chat_count=chat_list_service.count_unread_chats(transaction.session, user_id=user.id))


@router.get("/chats/{peerId}")
def get_chat_thread(
    peer_id: PeerId,
    user: CurrentUser,
    transaction: CurrentTransaction,
    listing_id: Annotated[UUID | None, Query(alias="listingId")] = None,
) -> ChatThread:
    return history_service.load_thread(transaction, user_id=user.id, peer_id=peer_id, listing_id=listing_id)


@router.get("/chats/{peerId}/messages")
def list_chat_messages(
    peer_id: PeerId, page: PageQuery, user: CurrentUser, transaction: CurrentTransaction
) -> Page[ChatMessage]:
    return history_service.list_messages(transaction, user_id=user.id, peer_id=peer_id, page=page)
