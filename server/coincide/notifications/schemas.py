from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from coincide.cities.schemas import City
from coincide.notifications.models import DevicePlatform, NotificationKind
from coincide.schemas import RequestSchema, Schema

MAX_LISTED_NOTIFICATIONS = 100


class Notification(Schema):
    id: UUID
    kind: NotificationKind
    actor_id: UUID
    actor_name: str
    trip_id: UUID | None = Field(description="The caller's trip for an overlap, the friend's for a visit.")
    city: City | None
    from_date: date | None
    to_date: date | None
    created_at: datetime
    is_read: bool


class NotificationIds(RequestSchema):
    ids: list[UUID] = Field(max_length=MAX_LISTED_NOTIFICATIONS)


class DeviceRegistration(RequestSchema):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$", description="The native APNs or FCM token.")
    platform: DevicePlatform
