from uuid import UUID

from lamella.core.realtime import Realtime
from lamella.core.schemas import ApiModel


class SocketPushSender:
    """The sender of a deployment without a push vendor: it reaches a device only while the app is open."""

    def send_push(self, realtime: Realtime, *, user_id: UUID, push_token: str | None, payload: ApiModel) -> None:
        realtime.emit_to_user(user_id, "notification:new", payload)
