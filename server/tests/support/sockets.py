"""A real Socket.IO client, and a TCP port for it to connect to."""

import socket
from collections import defaultdict
from contextlib import contextmanager
from uuid import uuid4

import socketio
import uvicorn

from dev.server_process import wait_until

TIMEOUT_SECONDS = 20


@contextmanager
def serve_on_free_port(client):
    """Serve the application of the TestClient `client` on its event loop, and yield the URL."""
    server = uvicorn.Server(uvicorn.Config(client.app, lifespan="off", log_config=None, timeout_graceful_shutdown=2))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        task = client.portal.start_task_soon(server.serve, [listener])
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            task.result()


class SocketClient:
    """Connects with `token` and records each event. `refusal` is set if the handshake was refused."""

    def __init__(self, url, token):
        self.events = defaultdict(list)
        self.refusal = None
        self.connection = socketio.Client(reconnection=False, handle_sigint=False)
        self.connection.on("*", lambda event, payload: self.events[event].append(payload))
        self.connection.on("disconnect", self.events["disconnect"].append)
        self.connection.on("connect_error", self.events["connect_error"].append)
        auth = None if token is None else {"token": token}
        try:
            self.connection.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        except socketio.exceptions.ConnectionError:
            self.refusal = self.wait_for_event("connect_error")["data"]

    def emit_event(self, event, payload):
        """Return the acknowledgement."""
        return self.connection.call(event, payload, timeout=TIMEOUT_SECONDS)

    def send_message(self, recipient, text="Hello", **fields):
        return self.emit_event("message:send", build_message(recipient, text, **fields))

    def mark_read(self, message):
        return self.emit_event("message:read", {"messageId": message["id"]})

    def wait_for_event(self, event):
        """Return the payload of the first `event`."""
        wait_until(lambda: self.events[event], timeout_seconds=TIMEOUT_SECONDS)
        return self.events[event][0]

    def close(self):
        self.connection.disconnect()


def build_message(recipient, text, **fields):
    return {"id": str(uuid4()), "recipientId": recipient.user_id, "text": text, **fields}


def get_refusal(acknowledgement):
    """Return the status code and the error code of a SocketRefusal."""
    return acknowledgement["status"], acknowledgement["error"]["code"]
