from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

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
from coincide.trips.rows import build_shared_trips, select_shared_columns


def list_overlaps(session: Session, *, viewer_id: UUID, min_date: date) -> list[Overlap]:
    """List the overlaps whose last day is `min_date` or later."""
    # The shared columns come from an index. Trip entities would read a table page for each friend's trip.
    statement = (
        select_shared_columns(OVERLAPPING_TRIPS)
        .add_columns(ViewerTrip.id, OVERLAP_FROM_DATE, OVERLAP_TO_DATE)
        .where(ViewerTrip.owner_id == viewer_id, ViewerTrip.end_date >= min_date, Trip.end_date >= min_date)
        .order_by(None)
        .order_by(OVERLAP_FROM_DATE, Trip.id, ViewerTrip.id)
    )
    rows = session.execute(statement).all()
    friend_trips = build_shared_trips(row[:-3] for row in rows)
    return [
        Overlap(
            trip_id=trip_id,
            friend_trip=friend_trip,
            city_id=friend_trip.city_id,
            from_date=from_date,
            to_date=to_date,
        )
        for friend_trip, (*_, trip_id, from_date, to_date) in zip(friend_trips, rows, strict=True)
    ]


def list_upcoming_overlaps(session: Session, *, viewer_id: UUID) -> list[Overlap]:
    overlaps = list_overlaps(session, viewer_id=viewer_id, min_date=get_earliest_local_date())
    return [overlap for overlap in overlaps if not is_past(overlap.to_date, city_id=overlap.city_id)]
