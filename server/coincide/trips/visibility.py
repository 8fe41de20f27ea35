"""The visibility predicate. Every read of another user's trip starts from a statement built here."""

from uuid import UUID

from sqlalchemy import BindParameter, Select, and_, or_, select, union_all
from sqlalchemy.orm import Session

from coincide.circles.models import CircleMember
from coincide.friends.models import Friendship
from coincide.trips.models import Trip
from coincide.users.models import User

# UNION ALL lets PostgreSQL use the owner index. `owner_id = viewer OR owner_id IN (...)` scans the table.
_VIEWER_OWNER_PAIRS = union_all(
    select(Friendship.user_id.label("viewer_id"), Friendship.friend_id.label("owner_id")).where(
        Friendship.status == "active", Friendship.can_view_trips
    ),
    select(User.id.label("viewer_id"), User.id.label("owner_id")),
).subquery("viewer_owner_pairs")
VIEWER_ID = _VIEWER_OWNER_PAIRS.c.viewer_id

# A check constraint guarantees that circle_id is NULL unless visibility is "circle". Membership is a
# join, because PostgreSQL evaluates an EXISTS under OR by hashing the whole circle_members table.
_VISIBLE_TRIPS = (
    select(Trip)
    .join(_VIEWER_OWNER_PAIRS, _VIEWER_OWNER_PAIRS.c.owner_id == Trip.owner_id)
    .outerjoin(
        CircleMember, and_(CircleMember.circle_id == Trip.circle_id, CircleMember.user_id == VIEWER_ID)
    )
    .where(or_(Trip.owner_id == VIEWER_ID, Trip.visibility == "everyone", CircleMember.user_id.is_not(None)))
)


def select_visible_trips(viewer_id: UUID | BindParameter[UUID]) -> Select[Trip]:
    """Select the viewer's own trips and the trips that friends share with the viewer."""
    return _VISIBLE_TRIPS.where(_VIEWER_OWNER_PAIRS.c.viewer_id == viewer_id)


def select_shared_trips() -> Select[Trip]:
    """Select each trip once per friend who may see it. The VIEWER_ID column identifies that friend."""
    return _VISIBLE_TRIPS.where(Trip.owner_id != VIEWER_ID)


def get_viewer_ids(session: Session, trip: Trip) -> set[UUID]:
    """Return the id of every user who may see `trip`, the owner included."""
    statement = _VISIBLE_TRIPS.with_only_columns(VIEWER_ID).where(
        Trip.id == trip.id, Trip.owner_id == trip.owner_id
    )
    return set(session.scalars(statement))
