"""Notification reads. A notification is readable only while the fact that it reports holds."""

from uuid import UUID

from sqlalchemy import Executable, and_, exists, func, or_, select
from sqlalchemy.orm import Session

from coincide.cities.catalog import get_city
from coincide.friends.models import FriendRequest, Friendship
from coincide.notifications.models import NotificationRecord
from coincide.notifications.schemas import Notification
from coincide.overlaps.matches import IS_RECORD_OF_MATCH, IS_RECORD_UP_TO_DATE, MATCHES
from coincide.overlaps.models import OverlapRecord
from coincide.users.models import User

_IS_MATCH_VISIBLE = (
    exists()
    .where(IS_RECORD_OF_MATCH, IS_RECORD_UP_TO_DATE, MATCHES.c.friend_id == NotificationRecord.actor_id)
    .correlate(NotificationRecord, OverlapRecord)
)
_IS_REQUEST_PENDING = exists().where(
    FriendRequest.sender_id == NotificationRecord.actor_id,
    FriendRequest.recipient_id == NotificationRecord.recipient_id,
    FriendRequest.status == "pending",
)
_IS_FRIENDSHIP_ACTIVE = exists().where(
    Friendship.user_id == NotificationRecord.recipient_id,
    Friendship.friend_id == NotificationRecord.actor_id,
    Friendship.status == "active",
    Friendship.created_at <= NotificationRecord.created_at,
)
_VISIBLE_NOTIFICATIONS = (
    select(
        NotificationRecord.id,
        NotificationRecord.kind,
        NotificationRecord.actor_id,
        User.display_name.label("actor_name"),
        func.coalesce(OverlapRecord.own_trip_id, OverlapRecord.friend_trip_id).label("trip_id"),
        OverlapRecord.city_id,
        OverlapRecord.from_date,
        OverlapRecord.to_date,
        NotificationRecord.created_at,
        NotificationRecord.is_read,
    )
    .join(User, User.id == NotificationRecord.actor_id)
    .outerjoin(OverlapRecord, OverlapRecord.id == NotificationRecord.overlap_id)
    .where(
        or_(
            and_(NotificationRecord.overlap_id.is_not(None), _IS_MATCH_VISIBLE),
            and_(NotificationRecord.kind == "friend_request", _IS_REQUEST_PENDING),
            and_(NotificationRecord.kind == "friend_added", _IS_FRIENDSHIP_ACTIVE),
        )
    )
    .order_by(NotificationRecord.created_at.desc(), OverlapRecord.from_date, NotificationRecord.id)
)


def list_notifications(
    session: Session, *, recipient_id: UUID, max_count: int | None = None
) -> list[Notification]:
    """List the recipient's notifications, newest first."""
    statement = _VISIBLE_NOTIFICATIONS.where(NotificationRecord.recipient_id == recipient_id)
    return load_notifications(session, statement.limit(max_count))


def list_batch_notifications(session: Session, *, recipient_id: UUID, batch_id: UUID) -> list[Notification]:
    """List the recipient's notifications of one batch, earliest from_date first."""
    statement = _VISIBLE_NOTIFICATIONS.where(
        NotificationRecord.recipient_id == recipient_id, NotificationRecord.batch_id == batch_id
    )
    return load_notifications(session, statement)


def load_notifications(session: Session, statement: Executable) -> list[Notification]:
    return [
        Notification.model_validate({**row._asdict(), "city": get_city(row.city_id) if row.city_id else None})
        for row in session.execute(statement)
    ]
