from typing import Literal

from sqlalchemy import CheckConstraint, Index, false, true
from sqlalchemy.orm import Mapped, mapped_column

from coincide.database import Base, CreatedAt, UserId


class Friendship(Base):
    """One direction of a friendship. Both directions always exist and have the same status."""

    __tablename__ = "friendships"
    __table_args__ = (
        CheckConstraint("user_id <> friend_id", name="distinct_users"),
        Index(None, "user_id", postgresql_include=["friend_id", "status", "can_view_trips"]),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    friend_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    status: Mapped[Literal["active", "removed"]] = mapped_column(server_default="active")
    # False while friend_id hides their trips from user_id. Never sent to user_id.
    can_view_trips: Mapped[bool] = mapped_column(server_default=true())
    # True if user_id is the one who ended the friendship.
    is_removed_by_user: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreatedAt]


class FriendRequest(Base):
    __tablename__ = "friend_requests"

    sender_id: Mapped[UserId] = mapped_column(primary_key=True)
    recipient_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    status: Mapped[Literal["pending", "declined"]] = mapped_column(server_default="pending")
    created_at: Mapped[CreatedAt]
