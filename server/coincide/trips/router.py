from typing import Annotated
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Query, Response
from pydantic import TypeAdapter

from coincide.auth.dependencies import BearerCredentials, Caller, authenticate_credentials
from coincide.context import Context
from coincide.documents.service import delete_trip_files
from coincide.errors import InvalidInputError
from coincide.idempotency.service import IdempotencyKeyHeader, claim_idempotency_key
from coincide.schemas import MAX_DATE, MIN_DATE, LocalDate
from coincide.trips import queries, service
from coincide.trips.schemas import OwnTrip, SharedTrip, TripCreate, TripUpdate
from coincide.users.locks import lock_user

SHARED_TRIPS_ADAPTER = TypeAdapter(list[SharedTrip])
# The map is bound by the CPU. More threads add no throughput, and each keeps a heap for its largest response.
MAP_THREAD_LIMITER = CapacityLimiter(4)

router = APIRouter(tags=["trips"])


# This route authenticates and serializes in its own thread. A Caller dependency and a returned model would
# each add a thread switch, and under load the models would accumulate in memory while they wait for one.
@router.get("/map", response_model=list[SharedTrip])
async def list_visible_trips(
    context: Context,
    credentials: BearerCredentials,
    from_date: Annotated[LocalDate, Query(alias="from")] = MIN_DATE,
    to_date: Annotated[LocalDate, Query(alias="to")] = MAX_DATE,
) -> Response:
    """List every trip that the caller may see and that has a day in the range, ends included."""
    if to_date < from_date:
        raise InvalidInputError("end_before_start", f"to={to_date} precedes from={from_date}")

    def build_response_body() -> bytes:
        with context.autocommit_engine.connect() as connection:
            caller = authenticate_credentials(connection, settings=context.settings, credentials=credentials)
            trips = queries.list_visible_trips(
                connection, viewer_id=caller.user_id, from_date=from_date, to_date=to_date
            )
        return SHARED_TRIPS_ADAPTER.dump_json(trips, by_alias=True)

    body = await to_thread.run_sync(build_response_body, limiter=MAP_THREAD_LIMITER)
    return Response(body, media_type="application/json")


@router.get("/trips")
def list_own_trips(context: Context, caller: Caller) -> list[OwnTrip]:
    with context.open_read_session() as session:
        return queries.list_own_trips(session, owner_id=caller.user_id)


@router.get("/trips/{trip_id}")
def get_trip(context: Context, caller: Caller, trip_id: UUID) -> OwnTrip | SharedTrip:
    with context.open_read_session() as session:
        trip = queries.get_visible_trip(session, viewer_id=caller.user_id, trip_id=trip_id)
        schema = OwnTrip if trip.owner_id == caller.user_id else SharedTrip
        return schema.from_entity(trip)


@router.post("/trips", status_code=201)
def create_trip(
    context: Context, caller: Caller, body: TripCreate, idempotency_key: IdempotencyKeyHeader = None
) -> OwnTrip:
    """Create a trip. A replay changes nothing and returns the trip's current state."""
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        if claim_idempotency_key(session, user_id=caller.user_id, key=idempotency_key):
            service.create_trip(session, owner_id=caller.user_id, fields=body)
        return OwnTrip.from_entity(queries.get_own_trip(session, owner_id=caller.user_id, trip_id=body.id))


@router.patch("/trips/{trip_id}")
def update_trip(
    context: Context,
    caller: Caller,
    trip_id: UUID,
    body: TripUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> OwnTrip:
    """Change the given fields. A replay changes nothing and returns the trip's current state."""
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        trip = queries.get_own_trip(session, owner_id=caller.user_id, trip_id=trip_id)
        if claim_idempotency_key(session, user_id=caller.user_id, key=idempotency_key):
            service.update_trip(session, trip=trip, changes=body)
        return OwnTrip.from_entity(trip)


@router.delete("/trips/{trip_id}", status_code=204)
def delete_trip(
    context: Context, caller: Caller, trip_id: UUID, idempotency_key: IdempotencyKeyHeader = None
) -> None:
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        if claim_idempotency_key(session, user_id=caller.user_id, key=idempotency_key):
            trip = queries.get_own_trip(session, owner_id=caller.user_id, trip_id=trip_id)
            delete_trip_files(session, trip=trip)
            service.delete_trip(session, trip=trip)
