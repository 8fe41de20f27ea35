"""Shared trips read as plain rows, which is several times faster than loading Trip entities."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import aliased

from coincide.cities.catalog import load_cities
from coincide.trips.models import Trip
from coincide.trips.schemas import SharedTrip
from coincide.users.models import User

SharedColumns = tuple[UUID, UUID, str, str, str, date, date]

_OWNER = aliased(User, name="owners")


def select_shared_columns(trips: Select[Trip]) -> Select[*SharedColumns]:
    """Narrow `trips` to the columns that `build_shared_trips` expects, ordered by start date."""
    return (
        trips.join(_OWNER, _OWNER.id == Trip.owner_id)
        .with_only_columns(
            Trip.id,
            Trip.owner_id,
            _OWNER.display_name,
            Trip.title,
            Trip.city_id,
            Trip.start_date,
            Trip.end_date,
        )
        .order_by(Trip.start_date, Trip.id)
    )


def build_shared_trips(rows: Iterable[SharedColumns]) -> list[SharedTrip]:
    cities = load_cities()
    return [
        SharedTrip(trip_id, owner_id, owner_name, title, city_id, start_date, end_date, cities[city_id])
        for trip_id, owner_id, owner_name, title, city_id, start_date, end_date in rows
    ]
