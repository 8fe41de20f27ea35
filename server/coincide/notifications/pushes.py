"""Sends one recipient's batch of notifications as one push."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from coincide.notifications.models import NotificationRecord
from coincide.notifications.push_content import build_push_content
from coincide.notifications.push_sender import PushSender
from coincide.notifications.queries import list_batch_notifications
from coincide.notifications.schemas import Notification
from coincide.overlaps.matches import is_past
from coincide.overlaps.service import discard_unsent_records
from coincide.users.models import User

# Ends the retries of a push that the gateway keeps rejecting. The notification stays in the app's list.
MAX_PUSH_AGE = timedelta(days=3)


def push_batch(session: Session, *, push_sender: PushSender, recipient_id: UUID, batch_id: UUID) -> None:
    """Push what the recipient may still see. No user's row is locked during the send, so no save waits."""
    recipient = session.get(User, recipient_id)
    if recipient is None:
        return
    notifications = list_batch_notifications(session, recipient_id=recipient_id, batch_id=batch_id)
    if pushable := [notification for notification in notifications if is_pushable(notification, recipient)]:
        content = build_push_content(pushable)
        push_sender.send(recipient_id, content.title, content.body, content.data)

    visible_ids = {notification.id for notification in notifications}
    records = session.scalars(
        select(NotificationRecord).filter_by(recipient_id=recipient_id, batch_id=batch_id)
    )
    unsent_ids = [
        record.overlap_id for record in records if record.overlap_id and record.id not in visible_ids
    ]
    if unsent_ids:
        discard_unsent_records(session, recipient_id=recipient_id, record_ids=unsent_ids)


def is_pushable(notification: Notification, recipient: User) -> bool:
    if datetime.now(UTC) - notification.created_at > MAX_PUSH_AGE:
        return False
    if (
        notification.city
        and notification.to_date
        and is_past(notification.to_date, city_id=notification.city.id)
    ):
        return False
    match notification.kind:
        case "overlap":
            return recipient.notify_overlaps
        case "visit":
            return recipient.notify_visits
        case "friend_request" | "friend_added":
            return recipient.notify_friendships
