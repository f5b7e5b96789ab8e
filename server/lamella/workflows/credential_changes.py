"""Changes of credentials, which sign the user's other devices out."""

from typing import NamedTuple

from sqlalchemy import select

from lamella.accounts.locking import lock_user
from lamella.accounts.models import AuthSession, User
from lamella.accounts.password_service import create_user, replace_password
from lamella.accounts.schemas import PasswordChange
from lamella.core.runtime import Transaction
from lamella.workflows.session_revocation import revoke_user_auth_sessions


class EmailVerification(NamedTuple):
    user: User
    is_password_revoked: bool


def mark_email_verified(transaction: Transaction, *, email: str) -> EmailVerification:
    """Record that a code proved `email`, and create its account if there is none."""
    user = transaction.session.scalar(select(User).where(User.email == email).with_for_update())
    if user is None:
        user = create_user(transaction, email=email, password=None)
    # Anyone can sign up with another person's address, so the password of an unproven address is not trusted.
    is_password_revoked = not user.is_email_verified and user.password_hash is not None
    if is_password_revoked:
        user.password_hash = None
        revoke_user_auth_sessions(transaction, user_id=user.id)
    user.is_email_verified = True
    transaction.session.flush()
    return EmailVerification(user, is_password_revoked)


def change_password(transaction: Transaction, *, auth_session: AuthSession, values: PasswordChange) -> None:
    user = lock_user(transaction.session, user_id=auth_session.user_id)
    replace_password(transaction, user=user, auth_session=auth_session, values=values)
    revoke_user_auth_sessions(transaction, user_id=user.id, except_id=auth_session.id)
