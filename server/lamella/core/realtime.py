"""The Socket.IO server, with methods that worker threads can call."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any
from uuid import UUID

import socketio

from lamella.core.schemas import ApiModel

MAX_EVENT_BYTES = 64 * 1024


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


class Realtime:
    def __init__(self, redis_url: str | None) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=socketio.AsyncRedisManager(redis_url) if redis_url else None,
            # Without long-polling, several processes need no sticky sessions.
            transports=["websocket"],
            # The handshake authenticates by token, not by cookie, so its origin grants nothing.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_EVENT_BYTES,
            # The events of one socket are handled one at a time, which keeps its messages in order.
            async_handlers=False,
        )
        # None in a process that serves no sockets, such as an operator command.
        self.event_loop: asyncio.AbstractEventLoop | None = None

    def schedule_coroutine(self, create_coroutine: Callable[[], Coroutine[Any, Any, object]]) -> None:
        """Run a coroutine on the server's event loop without waiting for it."""
        if self.event_loop is not None:
            asyncio.run_coroutine_threadsafe(create_coroutine(), self.event_loop)

    def emit_to_user(self, user_id: UUID, event: str, payload: ApiModel) -> None:
        """Send `event` to every socket of `user_id`, in any process."""
        data = payload.model_dump(mode="json")
        self.schedule_coroutine(lambda: self.server.emit(event, data, room=get_user_room(user_id)))

    def close_socket(self, socket_id: str) -> None:
        """Disconnect the socket `socket_id`, in whichever process holds it."""
        self.schedule_coroutine(lambda: self.server.disconnect(socket_id))
