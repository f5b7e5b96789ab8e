"""Session tokens: a JWT that names an AuthSession row, which holds the expiry."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select

from lamella.accounts.models import AuthSession, User
from lamella.core.errors import UnauthorizedError
from lamella.core.runtime import Transaction
from lamella.core.settings import Settings

TOKEN_LIFETIME = timedelta(days=180)
PASSWORD_RESET_WINDOW = timedelta(minutes=30)
JWT_ALGORITHM = "HS256"

# Built once, because every authenticated request runs it.
_USER_BY_AUTH_SESSION = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"), AuthSession.expires_at > bindparam("now"))
)


def issue_token(
    transaction: Transaction,
    *,
    user_id: UUID,
    allows_password_reset: bool = False,
    lifetime: timedelta = TOKEN_LIFETIME,
) -> str:
    auth_session = AuthSession(
        user_id=user_id,
        expires_at=transaction.now + lifetime,
        password_reset_expires_at=transaction.now + PASSWORD_RESET_WINDOW if allows_password_reset else None,
    )
    transaction.session.add(auth_session)
    transaction.session.flush()
    key = _load_key(transaction.runtime.settings)
    return jwt.encode({"sub": str(user_id), "jti": str(auth_session.id)}, key, JWT_ALGORITHM)


def decode_auth_session_id(settings: Settings, *, token: str) -> UUID:
    try:
        claims = jwt.decode(token, _load_key(settings), [JWT_ALGORITHM], {"require": ["jti"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "token is malformed or has a wrong signature") from error
    return UUID(claims["jti"])


def authenticate_token(transaction: Transaction, *, token: str) -> User:
    auth_session_id = decode_auth_session_id(transaction.runtime.settings, token=token)
    parameters = {"auth_session_id": auth_session_id, "now": transaction.now}
    user = transaction.session.scalar(_USER_BY_AUTH_SESSION, parameters)
    if user is None:
        raise UnauthorizedError("invalid_token", "token is expired or revoked")
    return user


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)
