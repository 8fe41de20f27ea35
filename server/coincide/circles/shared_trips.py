"""The trips that are shared with a circle. Only the router imports this, because trips depend on circles."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from coincide.trips.models import Trip
from coincide.trips.visibility import get_viewer_ids


def get_trip_viewer_ids(session: Session, *, circle_id: UUID) -> set[UUID]:
    """Return the users who see the circle's trips, the owner included. Empty if it has no trips."""
    trip = session.scalar(select(Trip).filter_by(circle_id=circle_id).limit(1))
    return get_viewer_ids(session, trip) if trip else set()


def make_trips_private(session: Session, *, circle_id: UUID) -> None:
    session.execute(update(Trip).filter_by(circle_id=circle_id).values(visibility="private", circle_id=None))
