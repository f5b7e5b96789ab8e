"""The notification toggles and the push token."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from lamella.notifications.models import NotificationPrefs
from lamella.notifications.schemas import NotificationToggles, NotificationTogglesUpdate

DEFAULT_TOGGLES = NotificationToggles(chat=True, reviews=True, lounge=True, eggs=True, daily=True)

_CLEAR_PUSH_TOKEN = update(NotificationPrefs).values(push_token=None, push_auth_session_id=None)


def get_toggles(session: Session, *, user_id: UUID) -> NotificationToggles:
    prefs = session.get(NotificationPrefs, user_id)
    return DEFAULT_TOGGLES if prefs is None else NotificationToggles.model_validate(prefs)


def update_toggles(session: Session, *, user_id: UUID, values: NotificationTogglesUpdate) -> None:
    _upsert_prefs(session, user_id=user_id, **values.model_dump(exclude_unset=True))


def register_push_token(session: Session, *, user_id: UUID, auth_session_id: UUID, push_token: str) -> None:
    # The device's previous user may have signed out offline, which left the token registered.
    session.execute(_CLEAR_PUSH_TOKEN.where(NotificationPrefs.push_token == push_token))
    _upsert_prefs(session, user_id=user_id, push_token=push_token, push_auth_session_id=auth_session_id)


def clear_revoked_push_token(session: Session, *, user_id: UUID) -> None:
    """Clear the push token of `user_id` if the AuthSession that registered it has been deleted."""
    is_revoked = NotificationPrefs.push_auth_session_id.is_(None)
    session.execute(_CLEAR_PUSH_TOKEN.where(NotificationPrefs.user_id == user_id, is_revoked))


def _upsert_prefs(session: Session, **values: object) -> None:
    session.execute(insert(NotificationPrefs).values(values).on_duplicate_key_update(values))
