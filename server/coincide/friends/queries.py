"""Friend and friend request reads."""

from uuid import UUID

from sqlalchemy import Label, and_, func, select
from sqlalchemy.orm import Session, aliased

from coincide.cities.catalog import get_city
from coincide.friends import schemas
from coincide.friends.models import FriendRequest, Friendship
from coincide.users.models import User


def list_friends(session: Session, *, user_id: UUID, friend_id: UUID | None = None) -> list[schemas.Friend]:
    """List all friends of `user_id`, or only `friend_id`."""
    # Select the rows whose friend_id is user_id. A reverse row's can_view_trips is private to the friend.
    statement = (
        select(
            User.id, User.display_name, User.home_city_id, Friendship.can_view_trips, Friendship.created_at
        )
        .join(Friendship, Friendship.user_id == User.id)
        .where(Friendship.friend_id == user_id, Friendship.status == "active")
        .order_by(func.lower(User.display_name), User.id)
    )
    if friend_id:
        statement = statement.where(User.id == friend_id)
    return [
        schemas.Friend(
            id=row.id,
            display_name=row.display_name,
            home_city=get_city(row.home_city_id) if row.home_city_id else None,
            are_my_trips_hidden=not row.can_view_trips,
            created_at=row.created_at,
        )
        for row in session.execute(statement)
    ]


def list_friend_requests(session: Session, *, recipient_id: UUID) -> list[schemas.FriendRequest]:
    statement = (
        select(
            User.id.label("user_id"),
            User.display_name,
            select_mutual_friend_count(recipient_id),
            FriendRequest.created_at,
        )
        .join(FriendRequest, FriendRequest.sender_id == User.id)
        .where(FriendRequest.recipient_id == recipient_id, FriendRequest.status == "pending")
        .order_by(FriendRequest.created_at.desc(), User.id)
    )
    return [schemas.FriendRequest.model_validate(row) for row in session.execute(statement)]


def select_mutual_friend_count(viewer_id: UUID) -> Label[int]:
    """Count the friends that `viewer_id` shares with each `User` row of the enclosing statement."""
    viewer_side, other_side = aliased(Friendship), aliased(Friendship)
    return (
        select(func.count())
        .select_from(other_side)
        .join(
            viewer_side, and_(viewer_side.user_id == viewer_id, viewer_side.friend_id == other_side.friend_id)
        )
        .where(other_side.user_id == User.id, other_side.status == "active", viewer_side.status == "active")
        .correlate(User)
        .label("mutual_friend_count")
    )
