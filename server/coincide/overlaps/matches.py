"""The definition of a match: a friend's visible trip that overlaps the viewer's or visits their home city."""

from datetime import UTC, date, datetime, timedelta

from sqlalchemy import ColumnElement, and_, func, null, select, union_all
from sqlalchemy.orm import aliased

from coincide.cities.catalog import get_city, get_local_date
from coincide.overlaps.models import OverlapRecord
from coincide.trips.models import Trip
from coincide.trips.visibility import VIEWER_ID, select_shared_trips
from coincide.users.models import User

ViewerTrip = aliased(Trip, name="viewer_trips")


def build_date_range(trip: type[Trip]) -> ColumnElement[object]:
    return func.daterange(trip.start_date, trip.end_date, "[]")


def build_shared_day_condition(trip: type[Trip] | Trip) -> ColumnElement[bool]:
    """Return the condition that a row of `trips` has at least one day in common with `trip`."""
    return and_(Trip.start_date <= trip.end_date, Trip.end_date >= trip.start_date)


OVERLAP_FROM_DATE = func.greatest(Trip.start_date, ViewerTrip.start_date).label("from_date")
OVERLAP_TO_DATE = func.least(Trip.end_date, ViewerTrip.end_date).label("to_date")
OVERLAPPING_TRIPS = select_shared_trips().join(
    ViewerTrip,
    and_(
        ViewerTrip.owner_id == VIEWER_ID,
        ViewerTrip.city_id == Trip.city_id,
        build_shared_day_condition(ViewerTrip),
    ),
)

# range_agg merges consecutive trips. It returns NULL when the viewer has no trip on those days.
_IS_VIEWER_AWAY = (
    select(func.range_agg(build_date_range(ViewerTrip)).bool_op("@>")(build_date_range(Trip)))
    .where(
        ViewerTrip.owner_id == VIEWER_ID,
        ViewerTrip.city_id != Trip.city_id,
        build_shared_day_condition(ViewerTrip),
    )
    .correlate_except(ViewerTrip)
    .scalar_subquery()
)
VISITING_TRIPS = (
    select_shared_trips()
    .join(User, and_(User.id == VIEWER_ID, User.home_city_id == Trip.city_id))
    .where(_IS_VIEWER_AWAY.is_not(True))
)

# One row per overlap and per visit. A visit has no own_trip_id, and its dates are those of the trip.
MATCHES = union_all(
    OVERLAPPING_TRIPS.with_only_columns(
        VIEWER_ID.label("recipient_id"),
        ViewerTrip.id.label("own_trip_id"),
        Trip.owner_id.label("friend_id"),
        Trip.id.label("friend_trip_id"),
        Trip.city_id,
        OVERLAP_FROM_DATE,
        OVERLAP_TO_DATE,
    ),
    VISITING_TRIPS.with_only_columns(
        VIEWER_ID, null(), Trip.owner_id, Trip.id, Trip.city_id, Trip.start_date, Trip.end_date
    ),
).subquery("matches")

IS_RECORD_OF_MATCH = and_(
    OverlapRecord.friend_trip_id == MATCHES.c.friend_trip_id,
    OverlapRecord.recipient_id == MATCHES.c.recipient_id,
    OverlapRecord.own_trip_id.is_not_distinct_from(MATCHES.c.own_trip_id),
)
IS_RECORD_UP_TO_DATE = and_(
    OverlapRecord.city_id == MATCHES.c.city_id,
    OverlapRecord.from_date == MATCHES.c.from_date,
    OverlapRecord.to_date == MATCHES.c.to_date,
)


def get_earliest_local_date() -> date:
    """Return a lower bound of today's date in every time zone, for use in SQL ahead of `is_past`."""
    return datetime.now(UTC).date() - timedelta(days=1)


def is_past(last_date: date, *, city_id: str) -> bool:
    return last_date < get_local_date(get_city(city_id))
