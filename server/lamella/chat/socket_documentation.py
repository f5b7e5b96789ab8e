"""Describes the Socket.IO events as OpenAPI webhooks, which puts their payloads in the app's generated types.

A request body is what the client sends, and a response is what it receives.
"""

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


@socket_events.get("server message:new", response_model=ChatMessage)
def receive_message() -> None:
    """Sent to every device of both members."""


@socket_events.get("server message:read", response_model=ReadMarker)
def receive_read_marker() -> None:
    """Sent to every device of both members."""


@socket_events.get("server chat:changed", response_model=ChatChange)
def receive_chat_change() -> None:
    """An editor hid or restored a message, so the loaded history is out of date."""


@socket_events.get("server notification:new", response_model=InboxEntry)
def receive_notification() -> None:
    """A push, delivered over the socket."""
