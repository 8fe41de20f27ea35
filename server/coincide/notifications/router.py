from fastapi import APIRouter

from coincide.auth.dependencies import Caller
from coincide.context import Context
from coincide.notifications import devices, queries, service
from coincide.notifications.schemas import (
    MAX_LISTED_NOTIFICATIONS,
    DeviceRegistration,
    Notification,
    NotificationIds,
)
from coincide.users.locks import lock_user

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(context: Context, caller: Caller) -> list[Notification]:
    """List the newest 100 notifications whose overlap, visit, request or friendship the caller still sees."""
    with context.open_read_session() as session:
        return queries.list_notifications(
            session, recipient_id=caller.user_id, max_count=MAX_LISTED_NOTIFICATIONS
        )


@router.post("/notifications/read", status_code=204)
def mark_notifications_read(context: Context, caller: Caller, body: NotificationIds) -> None:
    """Mark the caller's notifications as read. Any other id is ignored."""
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        service.mark_notifications_read(session, recipient_id=caller.user_id, ids=body.ids)


@router.put("/devices", status_code=204)
def register_device(context: Context, caller: Caller, body: DeviceRegistration) -> None:
    """Send the caller's pushes to `token` until this auth session ends or another one registers it."""
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        devices.register_device(session, auth_session_id=caller.auth_session_id, registration=body)
