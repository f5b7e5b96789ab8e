from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from lamella.accounts.user_summary import UserSummary
from lamella.core.errors import ErrorBody
from lamella.core.schemas import ApiModel, MessageText
from lamella.listings.cards import ListingSummary
from lamella.media.schemas import Photo, PhotoUrl

MAX_TOKEN_LENGTH = 1_000


class ListingReference(ApiModel):
    id: UUID
    # None if the listing is withdrawn or hidden.
    summary: ListingSummary | None


class ChatMessage(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    recipient_id: UUID
    text: str | None
    photo: Photo | None
    listing: ListingReference | None
    sent_at: datetime
    read_at: datetime | None


class ChatSummary(ApiModel):
    id: UUID
    peer_id: UUID
    # None if the other member deleted their account.
    peer: UserSummary | None
    # The first photo of the listing that the chat referred to last.
    listing_photo: Photo | None
    last_message: ChatMessage | None
    last_message_at: datetime
    unread_count: int


class ChatThread(ApiModel):
    # None if the other member deleted their account.
    peer: UserSummary | None
    # Only a breeder's city is public.
    peer_city: str | None
    listing: ListingReference | None


class UnreadChats(ApiModel):
    chat_count: int


class SocketCredentials(ApiModel):
    token: str = Field(max_length=MAX_TOKEN_LENGTH)


class MessageCreate(ApiModel):
    id: UUID
    recipient_id: UUID
    text: MessageText | None = None
    photo_url: PhotoUrl | None = None
    listing_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if self.text is None and self.photo_url is None:
            raise ValueError("text or photoUrl is required")
        return self


class ReadMarkerUpdate(ApiModel):
    """Marks the received message `messageId`, and those before it, as read."""

    message_id: UUID


class ReadMarker(ApiModel):
    """`readerId` has read the messages of `senderId` up to and including `sequence`."""

    reader_id: UUID
    sender_id: UUID
    sequence: int
    read_at: datetime


class ChatChange(ApiModel):
    conversation_id: UUID


class SocketRefusal(ApiModel):
    """The acknowledgement of a refused event, or the data of a refused handshake. `status` is an HTTP status code."""

    status: int
    error: ErrorBody
