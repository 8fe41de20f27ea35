from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session, joinedload

from coincide.overlaps.matches import (
    OVERLAP_FROM_DATE,
    OVERLAP_TO_DATE,
    OVERLAPPING_TRIPS,
    ViewerTrip,
    get_earliest_local_date,
    is_past,
)
from coincide.overlaps.schemas import Overlap
from coincide.trips.models import Trip
from coincide.trips.schemas import SharedTrip


def list_overlaps(session: Session, *, viewer_id: UUID, min_date: date) -> list[Overlap]:
    """List the overlaps whose last day is `min_date` or later."""
    statement = (
        OVERLAPPING_TRIPS.add_columns(ViewerTrip.id, OVERLAP_FROM_DATE, OVERLAP_TO_DATE)
        .where(ViewerTrip.owner_id == viewer_id, ViewerTrip.end_date >= min_date, Trip.end_date >= min_date)
        .options(joinedload(Trip.owner, innerjoin=True))
        .order_by(OVERLAP_FROM_DATE, Trip.id, ViewerTrip.id)
    )
    return [
        Overlap(
            trip_id=trip_id,
            friend_trip=SharedTrip.from_entity(friend_trip),
            city_id=friend_trip.city_id,
            from_date=from_date,
            to_date=to_date,
        )
        for friend_trip, trip_id, from_date, to_date in session.execute(statement)
    ]


def list_upcoming_overlaps(session: Session, *, viewer_id: UUID) -> list[Overlap]:
    overlaps = list_overlaps(session, viewer_id=viewer_id, min_date=get_earliest_local_date())
    return [overlap for overlap in overlaps if not is_past(overlap.to_date, city_id=overlap.city_id)]
