"""Circle writes. The caller holds the owner's row lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from coincide.circles.models import Circle, CircleMember
from coincide.circles.schemas import CircleCreate, CircleUpdate
from coincide.errors import ConflictError, InvalidInputError
from coincide.friends.models import Friendship
from coincide.realtime.events import emit_change
from coincide.users.models import User

MAX_CIRCLES_PER_USER = 100


def create_circle(session: Session, *, owner_id: UUID, fields: CircleCreate) -> Circle:
    circle_count = session.execute(select(func.count()).where(Circle.owner_id == owner_id)).scalar_one()
    if circle_count >= MAX_CIRCLES_PER_USER:
        raise ConflictError("circle_limit_reached", f"A user may have at most {MAX_CIRCLES_PER_USER} circles")
    circle = Circle(owner_id=owner_id, name=fields.name)
    session.add(circle)
    session.flush()
    replace_members(session, circle=circle, member_ids=set(fields.member_ids))
    emit_change(session, resource="circles", user_ids=[owner_id])
    return circle


def update_circle(session: Session, *, circle: Circle, changes: CircleUpdate) -> None:
    values = changes.model_dump()
    if "name" in values:
        circle.name = values["name"]
    if "member_ids" in values:
        replace_members(session, circle=circle, member_ids=set(values["member_ids"]))
    emit_change(session, resource="circles", user_ids=[circle.owner_id])


def delete_circle(session: Session, *, circle: Circle) -> None:
    """Delete a circle that no trip refers to."""
    session.delete(circle)
    emit_change(session, resource="circles", user_ids=[circle.owner_id])


def remove_from_circles(session: Session, *, owner_ids: Collection[UUID], member_id: UUID) -> None:
    """Remove `member_id` from every circle of `owner_ids`."""
    conditions = (
        CircleMember.user_id == member_id,
        CircleMember.circle_id == Circle.id,
        Circle.owner_id.in_(owner_ids),
    )
    if affected_ids := set(session.scalars(select(Circle.owner_id).where(*conditions))):
        session.execute(delete(CircleMember).where(*conditions))
        emit_change(session, resource="circles", user_ids=affected_ids)


def replace_members(session: Session, *, circle: Circle, member_ids: set[UUID]) -> None:
    # FOR KEY SHARE keeps a member's account from being deleted between this check and the insert.
    friend_ids = session.scalars(
        select(User.id)
        .join(Friendship, Friendship.friend_id == User.id)
        .where(Friendship.user_id == circle.owner_id, Friendship.status == "active", User.id.in_(member_ids))
        .with_for_update(read=True, key_share=True, of=User)
    )
    if invalid_ids := member_ids - set(friend_ids):
        raise InvalidInputError(
            "circle_member_not_friend", f"memberIds contains {min(invalid_ids)}, which is not a friend's id"
        )
    session.execute(delete(CircleMember).filter_by(circle_id=circle.id))
    session.add_all(CircleMember(circle_id=circle.id, user_id=member_id) for member_id in member_ids)
