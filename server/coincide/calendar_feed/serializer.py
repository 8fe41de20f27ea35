"""Trips as an iCalendar file. Calendar providers store the feed, so it holds no owner-only field."""

from collections.abc import Iterable
from datetime import timedelta

from icalendar import Calendar, Event, vText

from coincide.trips.schemas import OwnTrip

CALENDAR_NAME = "Coincide trips"


class LiteralText(vText):
    """vText turns a backslash that precedes "N" into a line break. This class keeps every backslash."""

    def to_ical(self) -> bytes:
        return rb"\\".join(vText(part).to_ical() for part in self.split("\\"))


def serialize_calendar(trips: Iterable[OwnTrip]) -> bytes:
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Coincide//Trips//EN")
    calendar.add("name", CALENDAR_NAME)
    calendar.add("x-wr-calname", CALENDAR_NAME)
    for trip in trips:
        calendar.add_component(build_event(trip))
    content: bytes = calendar.to_ical()
    return content


def build_event(trip: OwnTrip) -> Event:
    event = Event()
    event.add("uid", str(trip.id))
    event.add("dtstamp", trip.updated_at)
    event.add("summary", LiteralText(trip.title))
    event.add("location", f"{trip.city.name}, {trip.city.country_name}")
    event.add("dtstart", trip.start_date)
    # DTEND is exclusive.
    event.add("dtend", trip.end_date + timedelta(days=1))
    event.add("transp", "TRANSPARENT")
    return event
