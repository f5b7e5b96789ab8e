"""Ties each socket to the AuthSession of its token, and closes the socket when that session ends."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select
from sqlalchemy.orm import Session

from lamella.accounts.models import AuthSession
from lamella.accounts.tokens import authenticate_token, decode_auth_session_id
from lamella.chat.models import SocketConnection
from lamella.core.runtime import Runtime, Transaction


def register_socket(transaction: Transaction, *, socket_id: str, token: str) -> UUID:
    """Record the socket and return the id of its user. Raise UnauthorizedError if `token` is refused."""
    user = authenticate_token(transaction, token=token)
    auth_session_id = decode_auth_session_id(transaction.runtime.settings, token=token)
    transaction.session.add(SocketConnection(socket_id=socket_id, user_id=user.id, auth_session_id=auth_session_id))
    transaction.session.flush()
    return user.id


def unregister_socket(session: Session, *, socket_id: str) -> None:
    session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))


def close_revoked_sockets(transaction: Transaction, *, user_id: UUID) -> None:
    """Close the sockets of `user_id` whose AuthSession was deleted, alone or together with the user."""
    # An operator command cannot reach a socket, so it leaves the rows for `close_expired_sockets`.
    if transaction.runtime.realtime.event_loop is None:
        return
    _close_unauthenticated_sockets(
        transaction, or_(SocketConnection.user_id == user_id, SocketConnection.user_id.is_(None))
    )


def close_expired_sockets(runtime: Runtime) -> None:
    with runtime.open_transaction() as transaction:
        _close_unauthenticated_sockets(transaction)


def _close_unauthenticated_sockets(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    is_authenticated = exists().where(
        AuthSession.id == SocketConnection.auth_session_id, AuthSession.expires_at > transaction.now
    )
    statement = select(SocketConnection.socket_id).where(~is_authenticated, *conditions)
    for socket_id in transaction.session.scalars(statement.with_for_update(skip_locked=True)).all():
        unregister_socket(transaction.session, socket_id=socket_id)
        transaction.call_after_commit(partial(transaction.runtime.realtime.close_socket, socket_id))
