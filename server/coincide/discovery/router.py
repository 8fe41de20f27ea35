from uuid import UUID

from fastapi import APIRouter

from coincide.auth.dependencies import Caller
from coincide.context import Context
from coincide.discovery import queries
from coincide.discovery.schemas import NearbyTrip
from coincide.trips.queries import get_own_trip
from coincide.trips.schemas import SharedTrip

router = APIRouter(tags=["discovery"])


@router.get("/visits")
def list_visits(context: Context, caller: Caller) -> list[SharedTrip]:
    """List friends' current and upcoming trips to the caller's home city.

    A trip is omitted if the caller's own trips to other cities cover all of its days.
    """
    with context.open_read_session() as session:
        return queries.list_visits(session, viewer_id=caller.user_id)


@router.get("/trips/{trip_id}/nearby")
def list_nearby_trips(context: Context, caller: Caller, trip_id: UUID) -> list[NearbyTrip]:
    """List friends' trips to the same city within 2 days, or within 100 km on shared dates."""
    with context.open_read_session() as session:
        own_trip = get_own_trip(session, owner_id=caller.user_id, trip_id=trip_id)
        return queries.list_nearby_trips(session, own_trip=own_trip)
