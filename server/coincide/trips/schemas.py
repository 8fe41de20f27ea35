from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from coincide.cities.schemas import City, CityId
from coincide.schemas import MULTILINE, NOT_BLANK, SINGLE_LINE, LocalDate, RequestSchema, Schema
from coincide.trips.models import TripSource, Visibility

Title = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE, NOT_BLANK]
Notes = Annotated[str, Field(max_length=1000), MULTILINE]
CalendarEventId = Annotated[str, Field(max_length=500), SINGLE_LINE]


class SharedTrip(Schema):
    """All that a friend may learn about a trip."""

    id: UUID
    owner_id: UUID
    owner_name: str
    title: str
    city_id: str
    city: City
    start_date: date
    end_date: date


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
