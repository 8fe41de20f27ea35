"""Reads of home city visits and nearby trips."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from coincide.cities.distance import compute_distance_km
from coincide.discovery.schemas import NearbyKind, NearbyTrip
from coincide.overlaps.matches import VISITING_TRIPS, get_earliest_local_date, is_past
from coincide.trips.models import Trip
from coincide.trips.rows import build_shared_trips, select_shared_columns
from coincide.trips.schemas import SharedTrip
from coincide.trips.visibility import select_visible_trips
from coincide.users.models import User

MAX_DAY_GAP = timedelta(days=2)
MAX_DISTANCE_KM = 100


def list_visits(session: Session, *, viewer_id: UUID) -> list[SharedTrip]:
    statement = VISITING_TRIPS.where(User.id == viewer_id, Trip.end_date >= get_earliest_local_date())
    trips = build_shared_trips(session.execute(select_shared_columns(statement)))
    return [trip for trip in trips if not is_past(trip.end_date, city_id=trip.city_id)]


def list_nearby_trips(session: Session, *, own_trip: Trip) -> list[NearbyTrip]:
    statement = select_visible_trips(own_trip.owner_id).where(
        Trip.owner_id != own_trip.owner_id,
        Trip.end_date >= own_trip.start_date - MAX_DAY_GAP,
        Trip.start_date <= own_trip.end_date + MAX_DAY_GAP,
    )
    friend_trips = build_shared_trips(session.execute(select_shared_columns(statement)))
    candidates = (build_nearby_trip(own_trip, friend_trip) for friend_trip in friend_trips)
    return [candidate for candidate in candidates if candidate is not None]


def build_nearby_trip(own_trip: Trip, friend_trip: SharedTrip) -> NearbyTrip | None:
    """Classify a `friend_trip` within MAX_DAY_GAP of `own_trip`. Return None if it is not nearby."""
    days_before = (own_trip.start_date - friend_trip.end_date).days
    days_after = (friend_trip.start_date - own_trip.end_date).days
    day_gap = max(days_before, days_after, 0)
    distance_km = compute_distance_km(own_trip.city, friend_trip.city)
    is_same_city = own_trip.city_id == friend_trip.city_id

    kind: NearbyKind
    if is_same_city and day_gap > 0:
        kind = "leaves_before" if days_before > 0 else "arrives_after"
    elif not is_same_city and day_gap == 0 and distance_km <= MAX_DISTANCE_KM:
        kind = "nearby_city"
    else:
        return None
    return NearbyTrip(
        trip=friend_trip,
        kind=kind,
        day_gap=day_gap,
        distance_km=round(distance_km),
    )
