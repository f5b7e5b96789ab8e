from uuid import UUID

from fastapi import APIRouter

from lamella.accounts.dependencies import CurrentAuthSession, CurrentUser
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page, PageQuery
from lamella.notifications import inbox_service, prefs_service
from lamella.notifications.schemas import (
    InboxEntry,
    InboxStatus,
    NotificationToggles,
    NotificationTogglesUpdate,
    PushRegistration,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(page: PageQuery, user: CurrentUser, transaction: CurrentTransaction) -> Page[InboxEntry]:
    return inbox_service.list_inbox_entries(transaction, user_id=user.id, page=page)


@router.get("/notifications/status")
def get_inbox_status(user: CurrentUser, transaction: CurrentTransaction) -> InboxStatus:
    return InboxStatus(has_unread=inbox_service.has_unread_entries(transaction.session, user_id=user.id))


@router.post("/notifications/read", status_code=204)
def mark_all_notifications_read(user: CurrentUser, transaction: CurrentTransaction) -> None:
    inbox_service.mark_all_entries_read(transaction.session, user_id=user.id)


@router.post("/notifications/{id}/read", status_code=204)
def mark_notification_read(id: UUID, user: CurrentUser, transaction: CurrentTransaction) -> None:
    inbox_service.mark_entry_read(transaction.session, user_id=user.id, entry_id=id)


@router.get("/me/notification-prefs")
def get_notification_toggles(user: CurrentUser, transaction: CurrentTransaction) -> NotificationToggles:
    return prefs_service.get_toggles(transaction.session, user_id=user.id)


@router.patch("/me/notification-prefs")
def update_notification_toggles(
    body: NotificationTogglesUpdate, user: CurrentUser, transaction: CurrentTransaction
) -> NotificationToggles:
    prefs_service.update_toggles(transaction.session, user_id=user.id, values=body)
    return prefs_service.get_toggles(transaction.session, user_id=user.id)


@router.put("/me/push-token", status_code=204)
def register_push_token(
    body: PushRegistration, auth_session: CurrentAuthSession, transaction: CurrentTransaction
) -> None:
    prefs_service.register_push_token(
        transaction.session, user_id=auth_session.user_id, auth_session_id=auth_session.id, push_token=body.push_token
    )
