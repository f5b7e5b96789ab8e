"""The production services, shared by the server process and the operator commands."""

from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError

from lamella.accounts.smtp_mailer import SmtpMailer
from lamella.core.errors import ApiError
from lamella.core.runtime import Runtime, Transaction
from lamella.core.services import Services
from lamella.core.settings import Settings
from lamella.membership.receipt_verifier import RejectingReceiptVerifier
from lamella.notifications.socket_push_sender import SocketPushSender


def load_settings() -> Settings:
    """Return the settings, or exit with one line for each missing or invalid environment variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{'__'.join(map(str, detail['loc'])).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from error


def create_production_services(settings: Settings) -> Services:
    return Services(
        mailer=SmtpMailer(smtp_url=settings.smtp_url.get_secret_value(), sender=settings.mail_from),
        receipt_verifier=RejectingReceiptVerifier(),
        push_sender=SocketPushSender(),
    )


@contextmanager
def open_command_transaction() -> Iterator[Transaction]:
    """Open the transaction of an operator command. An ApiError exits with its message."""
    settings = load_settings()
    try:
        with Runtime(settings, create_production_services(settings)).open_transaction() as transaction:
            yield transaction
    except ApiError as error:
        raise SystemExit(error.body.message) from error
