"""The text and the tap target of a push."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from coincide.notifications.schemas import Notification


@dataclass(frozen=True)
class PushContent:
    title: str
    body: str
    data: dict[str, str]


def build_push_content(notifications: Sequence[Notification]) -> PushContent:
    """Describe the first of `notifications` and count the others."""
    first, *others = notifications
    content = describe_notification(first)
    return replace(content, body=f"{content.body} · plus {len(others)} more") if others else content


def describe_notification(notification: Notification) -> PushContent:
    name = notification.actor_name
    match notification.kind:
        case "friend_request":
            title, body = f"{name} wants to be friends", "Accept to see each other’s trips"
        case "friend_added":
            title, body = f"You and {name} are now friends", "See where they’re going next"
        case "overlap" | "visit":
            return describe_match(notification)
    return PushContent(title, body, {"screen": "friends"})


def describe_match(notification: Notification) -> PushContent:
    city, from_date, to_date = notification.city, notification.from_date, notification.to_date
    if city is None or from_date is None or to_date is None:
        raise ValueError(f"A notification of kind={notification.kind!r} requires a city and dates")
    first_name = notification.actor_name.partition(" ")[0]
    day_count = (to_date - from_date).days + 1
    dates = f"{format_date_range(from_date, to_date)} · {day_count} {'day' if day_count == 1 else 'days'}"
    data = {"tripId": str(notification.trip_id)}
    if notification.kind == "visit":
        return PushContent(f"{first_name} is coming to {city.name}", dates, data)
    return PushContent(f"You and {first_name} overlap in {city.name}", f"{dates} together", data)


def format_date_range(from_date: date, to_date: date) -> str:
    last_day = f"{to_date.day} {to_date:%b}"
    if from_date == to_date:
        return last_day
    if (from_date.year, from_date.month) == (to_date.year, to_date.month):
        return f"{from_date.day}–{last_day}"
    return f"{from_date.day} {from_date:%b} – {last_day}"
