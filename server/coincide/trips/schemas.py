from dataclasses import dataclass, fields
from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import MISSING, Field, with_config

from coincide.cities.schemas import City, CityId
from coincide.schemas import MULTILINE, NOT_BLANK, SINGLE_LINE, LocalDate, RequestSchema, Schema
from coincide.trips.models import Trip, TripSource, Visibility

Title = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE, NOT_BLANK]
Notes = Annotated[str, Field(max_length=1000), MULTILINE]
CalendarEventId = Annotated[str, Field(max_length=500), SINGLE_LINE]


# A response holds thousands of trips, and a dataclass is four times faster to construct than a model.
@with_config(Schema.model_config)
@dataclass(slots=True)
class SharedTrip:
    """All that a friend may learn about a trip."""

    id: UUID
    owner_id: UUID
    owner_name: str
    title: str
    city_id: str
    start_date: date
    end_date: date
    city: City

    @classmethod
    def from_entity(cls, trip: Trip) -> Self:
        return cls(**{field.name: getattr(trip, field.name) for field in fields(cls)})


@dataclass(slots=True)
class OwnTrip(SharedTrip):
    notes: str | None
    visibility: Visibility
    circle_id: UUID | None
    source: TripSource
    calendar_event_id: str | None
    created_at: datetime
    updated_at: datetime


class TripCreate(RequestSchema):
    id: UUID
    title: Title
    city_id: CityId
    start_date: LocalDate
    end_date: LocalDate
    visibility: Visibility
    circle_id: UUID | None = None
    notes: Notes | None = None
    source: TripSource = "manual"
    calendar_event_id: CalendarEventId | None = None


class TripUpdate(RequestSchema):
    """An absent field keeps its stored value."""

    title: Title | MISSING = MISSING
    city_id: CityId | MISSING = MISSING
    start_date: LocalDate | MISSING = MISSING
    end_date: LocalDate | MISSING = MISSING
    visibility: Visibility | MISSING = MISSING
    circle_id: UUID | MISSING | None = MISSING
    notes: Notes | MISSING | None = MISSING
