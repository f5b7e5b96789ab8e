"""Revokes tokens, together with the sockets and the push token that they registered."""

from uuid import UUID

from sqlalchemy import delete

from lamella.accounts.models import AuthSession
from lamella.chat.connection_service import close_revoked_sockets
from lamella.core.runtime import Transaction
from lamella.notifications.prefs_service import clear_revoked_push_token


def revoke_auth_session(transaction: Transaction, *, auth_session: AuthSession) -> None:
    transaction.session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    _disconnect_revoked_devices(transaction, user_id=auth_session.user_id)


def revoke_user_auth_sessions(transaction: Transaction, *, user_id: UUID, except_id: UUID | None = None) -> None:
    transaction.session.execute(delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != except_id))
    _disconnect_revoked_devices(transaction, user_id=user_id)


def _disconnect_revoked_devices(transaction: Transaction, *, user_id: UUID) -> None:
    close_revoked_sockets(transaction, user_id=user_id)
    clear_revoked_push_token(transaction.session, user_id=user_id)
