"""Creates users, and checks and replaces their passwords."""

import secrets
from datetime import datetime

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from lamella.accounts.models import AuthSession, User
from lamella.accounts.schemas import PasswordChange
from lamella.core.errors import ConflictError, InvalidInputError, UnauthorizedError
from lamella.core.runtime import Transaction

# OWASP's Argon2id parameters: 19 MiB for each hash, where the library's default takes 64 MiB.
password_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])
# Verified when the address has no password, so that the response time does not reveal it.
_UNMATCHABLE_HASH = password_hasher.hash(secrets.token_hex())


def create_user(transaction: Transaction, *, email: str, password: str | None) -> User:
    user = User(
        email=email,
        password_hash=None if password is None else password_hasher.hash(password),
        slug=secrets.token_hex(8),
        created_at=transaction.now,
    )
    transaction.session.add(user)
    try:
        transaction.session.flush()
    except IntegrityError as error:
        raise ConflictError("email_taken", "email already has an account", fields={"email": "email_taken"}) from error
    return user


def authenticate_password(transaction: Transaction, *, email: str, password: str) -> User:
    # The shared lock makes a concurrent password change wait, so that it also revokes the token of this sign-in.
    user = transaction.session.scalar(select(User).where(User.email == email).with_for_update(read=True))
    password_hash = user.password_hash if user and user.password_hash else _UNMATCHABLE_HASH
    if not password_hasher.verify(password, password_hash) or user is None:
        raise UnauthorizedError("invalid_credentials", "email and password match no account")
    return user


def replace_password(
    transaction: Transaction, *, user: User, auth_session: AuthSession, values: PasswordChange
) -> None:
    if user.password_hash is not None and not _can_reset_password(auth_session, values, now=transaction.now):
        _check_current_password(values.current_password, password_hash=user.password_hash)
    user.password_hash = password_hasher.hash(values.new_password)
    auth_session.password_reset_expires_at = None
    transaction.session.flush()


def _can_reset_password(auth_session: AuthSession, values: PasswordChange, *, now: datetime) -> bool:
    expires_at = auth_session.password_reset_expires_at
    return values.current_password is None and expires_at is not None and now < expires_at


def _check_current_password(password: str | None, *, password_hash: str) -> None:
    # Not UnauthorizedError: the app signs out on a 401.
    if password is None:
        raise InvalidInputError("current_password_required", "currentPassword is required in this session")
    if not password_hasher.verify(password, password_hash):
        raise InvalidInputError(
            "wrong_password", "currentPassword does not match", fields={"currentPassword": "wrong_password"}
        )
