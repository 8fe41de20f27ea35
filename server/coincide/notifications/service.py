"""Notification writes. The caller holds the row lock of each recipient and actor."""

from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from coincide.notifications.models import NotificationKind, NotificationRecord
from coincide.outbox.service import enqueue_job
from coincide.overlaps.service import Match
from coincide.realtime.events import emit_change

PUSH_TASK = "notifications.push"


def notify_matches(session: Session, matches_by_record_id: Mapping[UUID, Match]) -> None:
    notifications = [
        NotificationRecord(
            recipient_id=match.recipient_id,
            actor_id=match.friend_id,
            kind="visit" if match.is_visit else "overlap",
            overlap_id=record_id,
        )
        for record_id, match in matches_by_record_id.items()
    ]
    if notifications:
        add_batch(session, notifications)


def notify_friendship(
    session: Session, *, kind: NotificationKind, recipient_id: UUID, actor_id: UUID
) -> None:
    """Replace any earlier notification of this `kind`, so that a repeated request is listed once."""
    values = {"recipient_id": recipient_id, "actor_id": actor_id, "kind": kind}
    session.execute(delete(NotificationRecord).filter_by(**values))
    add_batch(session, [NotificationRecord(**values)])


def add_batch(session: Session, notifications: Sequence[NotificationRecord]) -> None:
    """Store the notifications of one change, and enqueue one push per recipient."""
    batch_id = uuid4()
    for notification in notifications:
        notification.batch_id = batch_id
    session.add_all(notifications)
    recipient_ids = {notification.recipient_id for notification in notifications}
    emit_change(session, resource="notifications", user_ids=recipient_ids)
    for recipient_id in recipient_ids:
        payload = {"recipient_id": str(recipient_id), "batch_id": str(batch_id)}
        enqueue_job(session, task_name=PUSH_TASK, payload=payload)


def mark_notifications_read(session: Session, *, recipient_id: UUID, ids: Sequence[UUID]) -> None:
    session.execute(
        update(NotificationRecord)
        .where(NotificationRecord.recipient_id == recipient_id, NotificationRecord.id.in_(ids))
        .values(is_read=True)
    )
    emit_change(session, resource="notifications", user_ids=[recipient_id])
