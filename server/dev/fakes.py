"""Stand-ins for mail, push and the clock."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from lamella.core.realtime import Realtime
from lamella.core.schemas import ApiModel
from lamella.notifications.socket_push_sender import SocketPushSender


@dataclass(frozen=True)
class SentMail:
    recipient: str
    subject: str
    text: str


@dataclass
class TerminalMailer:
    """Prints each message and keeps it in `sent_mails`."""

    sent_mails: list[SentMail] = field(default_factory=list)

    def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        self.sent_mails.append(SentMail(recipient=recipient, subject=subject, text=text))
        print(f"Mail to {recipient}: {subject}\n{text}", flush=True)


@dataclass(frozen=True)
class SentPush:
    user_id: str
    push_token: str | None
    payload: dict[str, Any]


@dataclass
class RecordingPushSender(SocketPushSender):
    sent_pushes: list[SentPush] = field(default_factory=list)

    def send_push(self, realtime: Realtime, *, user_id: UUID, push_token: str | None, payload: ApiModel) -> None:
        self.sent_pushes.append(SentPush(str(user_id), push_token, payload.model_dump(mode="json")))
        super().send_push(realtime, user_id=user_id, push_token=push_token, payload=payload)


@dataclass
class FakeClock:
    now: datetime

    def get_now(self) -> datetime:
        return self.now

    def advance_time(self, duration: timedelta) -> None:
        self.now += duration
