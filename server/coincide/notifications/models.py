from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from coincide.auth.models import AuthSession
from coincide.database import Base, CreatedAt, UserId
from coincide.overlaps.models import OverlapRecord

NotificationKind = Literal["overlap", "visit", "friend_request", "friend_added"]
DevicePlatform = Literal["ios", "android"]


class NotificationRecord(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "recipient_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient_id: Mapped[UserId]
    actor_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[NotificationKind]
    overlap_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(OverlapRecord.id, ondelete="CASCADE"), index=True
    )
    # A recipient's notifications with the same batch_id are sent as one push.
    batch_id: Mapped[UUID]
    is_read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreatedAt]


class Device(Base):
    """The push token of the app installation that holds an auth session."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(ForeignKey(AuthSession.id, ondelete="CASCADE"), unique=True)
    platform: Mapped[DevicePlatform]
