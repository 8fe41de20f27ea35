"""Trip reads."""

from datetime import date
from uuid import UUID

from sqlalchemy import Connection, bindparam, select
from sqlalchemy.orm import Session

from coincide.errors import NotFoundError
from coincide.trips.models import Trip
from coincide.trips.rows import build_shared_trips, select_shared_columns
from coincide.trips.schemas import OwnTrip, SharedTrip
from coincide.trips.visibility import select_visible_trips

VISIBLE_TRIPS_IN_RANGE = select_shared_columns(select_visible_trips(bindparam("viewer_id"))).where(
    Trip.end_date >= bindparam("from_date"), Trip.start_date <= bindparam("to_date")
)


class TripNotFoundError(NotFoundError):
    def __init__(self, trip_id: UUID) -> None:
        super().__init__("trip_not_found", f"trip_id={trip_id} does not exist for the caller")


def get_own_trip(session: Session, *, owner_id: UUID, trip_id: UUID) -> Trip:
    trip = session.scalar(select(Trip).where(Trip.id == trip_id, Trip.owner_id == owner_id))
    if trip is None:
        raise TripNotFoundError(trip_id)
    return trip


def get_visible_trip(session: Session, *, viewer_id: UUID, trip_id: UUID) -> Trip:
    trip = session.scalar(select_visible_trips(viewer_id).where(Trip.id == trip_id))
    if trip is None:
        raise TripNotFoundError(trip_id)
    return trip


def list_own_trips(session: Session, *, owner_id: UUID) -> list[OwnTrip]:
    statement = select(Trip).where(Trip.owner_id == owner_id).order_by(Trip.start_date, Trip.id)
    return [OwnTrip.from_entity(trip) for trip in session.scalars(statement)]


def list_visible_trips(
    connection: Connection, *, viewer_id: UUID, from_date: date, to_date: date
) -> list[SharedTrip]:
    parameters = {"viewer_id": viewer_id, "from_date": from_date, "to_date": to_date}
    return build_shared_trips(connection.execute(VISIBLE_TRIPS_IN_RANGE, parameters).all())
