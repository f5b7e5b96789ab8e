"""Sign-up and sign-in by password."""

import secrets

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from lamella.accounts.models import User
from lamella.core.errors import ConflictError, UnauthorizedError
from lamella.core.runtime import Transaction

# OWASP's Argon2id parameters: 19 MiB for each hash, where the library's default takes 64 MiB.
password_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])
# Verified when the address has no password, so that the response time does not reveal it.
_UNMATCHABLE_HASH = password_hasher.hash(secrets.token_hex())


def create_user(transaction: Transaction, *, email: str, password: str) -> User:
    user = User(
        email=email,
        password_hash=password_hasher.hash(password),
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
    user = transaction.session.scalar(select(User).where(User.email == email))
    password_hash = user.password_hash if user and user.password_hash else _UNMATCHABLE_HASH
    if not password_hasher.verify(password, password_hash) or user is None:
        raise UnauthorizedError("invalid_credentials", "email and password match no account")
    return user
