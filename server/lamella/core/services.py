"""What differs between production, development and tests. Each entry point passes its own to `create_app`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Literal, Protocol
from uuid import UUID

from lamella.core.realtime import Realtime
from lamella.core.schemas import ApiModel
from lamella.core.settings import Settings


class Mailer(Protocol):
    def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        """Send a plain-text message, or raise ServiceUnavailableError."""


@dataclass(frozen=True)
class VerifiedReceipt:
    # Stays the same across renewals, so that it identifies the subscription.
    subscription_id: str
    tier: Literal["plus", "pro"]
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return the subscription that `receipt` proves, or None if it is invalid."""


class PushSender(Protocol):
    def send_push(self, realtime: Realtime, *, user_id: UUID, push_token: str | None, payload: ApiModel) -> None:
        """Deliver `payload` to the devices of `user_id`."""


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_configured_public_url(settings: Settings, _host_header: str | None) -> str:
    return settings.public_url


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    receipt_verifier: ReceiptVerifier
    push_sender: PushSender
    get_now: Callable[[], datetime] = get_utc_now
    get_public_url: Callable[[Settings, str | None], str] = get_configured_public_url
