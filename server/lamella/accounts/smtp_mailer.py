import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote, urlsplit

import aiosmtplib

from lamella.core.errors import ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class SmtpMailer:
    """Sends through `smtp_url`: `smtps://` is TLS, and `smtp://` uses STARTTLS if the server offers it."""

    def __init__(self, *, smtp_url: str, sender: str) -> None:
        self._url = urlsplit(smtp_url)
        self._sender = sender

    def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = recipient
        message["Subject"] = subject
        # Some mail providers refuse a message without these two headers, and not every relay adds them.
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(text)
        delivery = aiosmtplib.send(
            message,
            hostname=self._url.hostname,
            port=self._url.port,
            username=self._url.username and unquote(self._url.username),
            password=self._url.password and unquote(self._url.password),
            use_tls=self._url.scheme == "smtps",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery through hostname=%s failed: %s", self._url.hostname, error)
            raise ServiceUnavailableError("mail_unavailable", "The SMTP server did not accept the message") from error
