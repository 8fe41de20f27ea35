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


def notify_matches(
    session: Session, *, recipient_id: UUID, matches_by_record_id: Mapping[UUID, Match]
) -> None:
    notifications = [
        NotificationRecord(
            actor_id=match.friend_id, kind="visit" if match.is_visit else "overlap", overlap_id=record_id
        )
        for record_id, match in matches_by_record_id.items()
    ]
    add_batch(session, recipient_id=recipient_id, notifications=notifications)


def notify_friendship(
    session: Session, *, kind: NotificationKind, recipient_id: UUID, actor_id: UUID
) -> None:
    """Replace any earlier notification of this `kind`, so that a repeated request is listed once."""
    session.execute(
        delete(NotificationRecord).filter_by(recipient_id=recipient_id, actor_id=actor_id, kind=kind)
    )
    notification = NotificationRecord(actor_id=actor_id, kind=kind)
    add_batch(session, recipient_id=recipient_id, notifications=[notification])


def add_batch(session: Session, *, recipient_id: UUID, notifications: Sequence[NotificationRecord]) -> None:
    """Store `notifications` for the recipient, and enqueue one push that covers them all."""
    batch_id = uuid4()
    for notification in notifications:
        notification.recipient_id = recipient_id
        notification.batch_id = batch_id
    session.add_all(notifications)
    emit_change(session, resource="notifications", user_ids=[recipient_id])
    payload = {"recipient_id": str(recipient_id), "batch_id": str(batch_id)}
    enqueue_job(session, task_name=PUSH_TASK, payload=payload)


def mark_notifications_read(session: Session, *, recipient_id: UUID, ids: Sequence[UUID]) -> None:
    session.execute(
        update(NotificationRecord)
        .where(NotificationRecord.recipient_id == recipient_id, NotificationRecord.id.in_(ids))
        .values(is_read=True)
    )
    emit_change(session, resource="notifications", user_ids=[recipient_id])
