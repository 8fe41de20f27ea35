"""Circle reads. A circle is known only to its owner."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from coincide.circles import schemas
from coincide.circles.models import Circle, CircleMember
from coincide.errors import NotFoundError


def get_own_circle(session: Session, *, owner_id: UUID, circle_id: UUID) -> Circle:
    circle = session.scalar(select(Circle).filter_by(id=circle_id, owner_id=owner_id))
    if circle is None:
        raise NotFoundError("circle_not_found", f"circle_id={circle_id} does not exist for the caller")
    return circle


def list_circles(session: Session, *, owner_id: UUID, circle_id: UUID | None = None) -> list[schemas.Circle]:
    """List all circles of `owner_id`, or only `circle_id`."""
    member_ids = select(CircleMember.user_id).filter_by(circle_id=Circle.id).order_by(CircleMember.user_id)
    statement = (
        select(Circle.id, Circle.name, func.array(member_ids.scalar_subquery()).label("member_ids"))
        .where(Circle.owner_id == owner_id)
        .order_by(Circle.created_at, Circle.id)
    )
    if circle_id:
        statement = statement.where(Circle.id == circle_id)
    return [schemas.Circle.model_validate(row) for row in session.execute(statement)]
