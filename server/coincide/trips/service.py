"""Trip writes. The caller holds the owner's row lock."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from coincide.circles.models import Circle
from coincide.cities.catalog import get_city
from coincide.errors import ConflictError, InvalidInputError
from coincide.realtime.events import emit_change
from coincide.trips.models import DeletedTrip, Trip
from coincide.trips.schemas import TripCreate, TripUpdate
from coincide.trips.visibility import get_viewer_ids
from coincide.users.overlap_jobs import enqueue_overlap_recomputation

MAX_TRIP_DAYS = 365
MAX_TRIPS_PER_USER = 5000


def create_trip(session: Session, *, owner_id: UUID, fields: TripCreate) -> None:
    validate_trip(fields)
    trip_count = session.execute(select(func.count()).where(Trip.owner_id == owner_id)).scalar_one()
    if trip_count >= MAX_TRIPS_PER_USER:
        raise ConflictError("trip_limit_reached", f"A user may have at most {MAX_TRIPS_PER_USER} trips")
    values = resolve_visibility(session, owner_id=owner_id, fields=fields).model_dump()
    trip = session.scalar(
        insert(Trip).values(owner_id=owner_id, **values).on_conflict_do_nothing().returning(Trip)
    )
    # The insert waits for a concurrent deletion of the same id, so this check must follow it.
    is_deleted_by_other_user = exists().where(DeletedTrip.id == fields.id, DeletedTrip.owner_id != owner_id)
    if trip is None or session.scalar(select(is_deleted_by_other_user)):
        raise ConflictError("trip_id_conflict", f"id={fields.id} is already in use")
    emit_change(session, resource="trips", user_ids=get_viewer_ids(session, trip))
    enqueue_overlap_job(session, trip)


def update_trip(session: Session, *, trip: Trip, changes: TripUpdate) -> None:
    stored_fields = TripCreate.model_validate(trip, from_attributes=True)
    fields = stored_fields.model_copy(update=changes.model_dump())
    validate_trip(fields)
    previous_viewer_ids = get_viewer_ids(session, trip)
    for name, value in resolve_visibility(session, owner_id=trip.owner_id, fields=fields):
        setattr(trip, name, value)
    session.flush()
    viewer_ids = get_viewer_ids(session, trip)

    # An event for an owner-only field would tell friends that notes or circles were edited.
    if get_shared_values(fields) == get_shared_values(stored_fields):
        affected_ids = (previous_viewer_ids ^ viewer_ids) | {trip.owner_id}
    else:
        affected_ids = previous_viewer_ids | viewer_ids
    emit_change(session, resource="trips", user_ids=affected_ids)
    enqueue_overlap_job(session, trip)


def delete_trip(session: Session, *, trip: Trip) -> None:
    emit_change(session, resource="trips", user_ids=get_viewer_ids(session, trip))
    enqueue_overlap_job(session, trip)
    session.execute(insert(DeletedTrip).values(id=trip.id, owner_id=trip.owner_id).on_conflict_do_nothing())
    session.delete(trip)


def validate_trip(fields: TripCreate) -> None:
    get_city(fields.city_id)
    day_count = (fields.end_date - fields.start_date).days + 1
    if day_count < 1:
        raise InvalidInputError(
            "end_before_start", f"endDate={fields.end_date} precedes startDate={fields.start_date}"
        )
    if day_count > MAX_TRIP_DAYS:
        raise InvalidInputError(
            "trip_too_long", f"The trip lasts {day_count} days; the limit is {MAX_TRIP_DAYS}"
        )
    if fields.visibility == "circle" and fields.circle_id is None:
        raise InvalidInputError("circle_required", "visibility='circle' requires circleId")


def resolve_visibility(session: Session, *, owner_id: UUID, fields: TripCreate) -> TripCreate:
    """Clear an unused circle_id, and make the trip private if the owner has no such circle.

    A write that was queued offline can name a circle that another device has deleted.
    """
    if fields.visibility != "circle":
        return fields.model_copy(update={"circle_id": None})
    if session.scalar(select(exists().where(Circle.id == fields.circle_id, Circle.owner_id == owner_id))):
        return fields
    return fields.model_copy(update={"visibility": "private", "circle_id": None})


def get_shared_values(fields: TripCreate) -> dict[str, object]:
    return fields.model_dump(include={"title", "city_id", "start_date", "end_date"})


def enqueue_overlap_job(session: Session, trip: Trip) -> None:
    enqueue_overlap_recomputation(session, user_id=trip.owner_id)
