from datetime import date
from uuid import UUID

from coincide.schemas import Schema
from coincide.trips.schemas import SharedTrip


class Overlap(Schema):
    """The days that the caller's trip `tripId` shares with a friend's trip, ends included."""

    trip_id: UUID
    friend_trip: SharedTrip
    city_id: str
    from_date: date
    to_date: date
