"""One-time codes, which prove control of an e-mail address."""

import hmac
import secrets
from datetime import timedelta
from enum import StrEnum
from functools import partial

from sqlalchemy.dialects.mysql import insert

from lamella.accounts.models import OneTimeCode
from lamella.accounts.schemas import CODE_LENGTH
from lamella.core.runtime import Transaction
from lamella.core.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_WRONG_ATTEMPT_COUNT = 5
MAIL_SUBJECT = "{code} is your Lamella code"
MAIL_TEXT = """Enter this code in Lamella to sign in:

{code}

It works once, for {lifetime_minutes} minutes. Nobody from Lamella will ever ask you for it.
If you didn't request it, you can ignore this e-mail.
"""


class CodeRejection(StrEnum):
    WRONG = "wrong_code"
    # Also for a code that was used, was never requested, or had too many wrong attempts.
    EXPIRED = "code_expired"


def send_code(transaction: Transaction, *, email: str) -> None:
    """Mail a new code to `email`, which replaces the previous one."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {
        "code_hash": _hash_code(transaction.runtime.settings, email=email, code=code),
        "wrong_attempt_count": 0,
        "expires_at": transaction.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    transaction.session.execute(insert(OneTimeCode).values(email=email, **values).on_duplicate_key_update(values))
    transaction.call_after_commit(
        partial(
            transaction.runtime.services.mailer.send_mail,
            recipient=email,
            subject=MAIL_SUBJECT.format(code=code),
            text=MAIL_TEXT.format(code=code, lifetime_minutes=CODE_LIFETIME_MINUTES),
        )
    )


def consume_code(transaction: Transaction, *, email: str, code: str) -> CodeRejection | None:
    """Delete the code of `email` if `code` matches it. A rejection is returned, so that its count can be committed."""
    stored_code = transaction.session.get(OneTimeCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= transaction.now:
        return CodeRejection.EXPIRED
    if hmac.compare_digest(stored_code.code_hash, _hash_code(transaction.runtime.settings, email=email, code=code)):
        transaction.session.delete(stored_code)
        return None
    stored_code.wrong_attempt_count += 1
    if stored_code.wrong_attempt_count < MAX_WRONG_ATTEMPT_COUNT:
        return CodeRejection.WRONG
    transaction.session.delete(stored_code)
    return CodeRejection.EXPIRED


def _hash_code(settings: Settings, *, email: str, code: str) -> str:
    # Keyed, because a plain hash of six digits can be reversed by trying them all.
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"one-time-code:{email}:{code}".encode(), "sha256").hexdigest()
