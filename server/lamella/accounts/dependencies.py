"""Authentication of HTTP requests."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lamella.accounts.models import AuthSession, User
from lamella.accounts.tokens import authenticate_token, decode_auth_session_id
from lamella.core.dependencies import CurrentRuntime, CurrentTransaction
from lamella.core.errors import ForbiddenError, UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(require_token)]


def require_user(token: BearerToken, transaction: CurrentTransaction) -> User:
    return authenticate_token(transaction, token=token)


CurrentUser = Annotated[User, Depends(require_user)]


def find_user(credentials: BearerCredentials, transaction: CurrentTransaction) -> User | None:
    return None if credentials is None else authenticate_token(transaction, token=credentials.credentials)


async def require_breeder(user: CurrentUser) -> User:
    if not user.is_breeder:
        raise ForbiddenError("breeder_required", f"user_id={user.id} has is_breeder=false")
    return user


async def require_editor(user: CurrentUser) -> User:
    if not user.is_editor:
        raise ForbiddenError("editor_required", f"user_id={user.id} has is_editor=false")
    return user


async def require_user_id(token: BearerToken, runtime: CurrentRuntime) -> UUID:
    """Authenticate in a transaction of its own, for a slow request that must not hold a connection."""
    async with runtime.open_request_transaction(host_header=None) as transaction:
        user = await run_in_threadpool(authenticate_token, transaction, token=token)
        return user.id


def require_auth_session(token: BearerToken, _user: CurrentUser, transaction: CurrentTransaction) -> AuthSession:
    auth_session_id = decode_auth_session_id(transaction.runtime.settings, token=token)
    auth_session = transaction.session.get(AuthSession, auth_session_id)
    if auth_session is None:
        raise UnauthorizedError("invalid_token", "token was revoked by a concurrent request")
    return auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(require_auth_session)]
OptionalUser = Annotated[User | None, Depends(find_user)]
CurrentBreeder = Annotated[User, Depends(require_breeder)]
AuthenticatedUserId = Annotated[UUID, Depends(require_user_id)]
