"""Describes the Socket.IO events as OpenAPI webhooks, which puts their payloads in the app's generated types."""

from fastapi import APIRouter

from lamella.chat.schemas import (
    ChatChange,
    ChatMessage,
    MessageCreate,
    ReadMarker,
    ReadMarkerUpdate,
    SocketCredentials,
    SocketRefusal,
)
from lamella.notifications.schemas import InboxEntry

socket_events = APIRouter(tags=["socket.io"], generate_unique_id_function=lambda route: route.name)


@socket_events.post("client connect")
def connect_socket(auth: SocketCredentials) -> SocketRefusal | None:
    """The `auth` of the handshake. A refusal arrives as the `data` of `connect_error`."""


@socket_events.post("client message:send", response_model=ChatMessage | SocketRefusal)
def send_message(payload: MessageCreate) -> None:
    """The response is the acknowledgement. A repeated `id` is acknowledged with the stored message."""


@socket_events.post("client message:read", response_model=ReadMarker | SocketRefusal)
def move_read_marker(payload: ReadMarkerUpdate) -> None:
    """The response is the acknowledgement."""


@socket_events.post("server message:new")
def receive_message(payload: ChatMessage) -> None:
    """Sent to every device of both members."""


@socket_events.post("server message:read")
def receive_read_marker(payload: ReadMarker) -> None:
    """Sent to every device of both members."""


@socket_events.post("server chat:changed")
def receive_chat_change(payload: ChatChange) -> None:
    """An editor hid or restored a message, so the loaded history is out of date."""


@socket_events.post("server notification:new")
def receive_notification(payload: InboxEntry) -> None:
    """A push, delivered over the socket."""
