"""All that one user can read, as rows per endpoint: once from the model and once from the API."""

from collections import Counter
from datetime import date

import vobject

from tests.factory import get_future_date

TODAY = get_future_date(0)
PRIVATE_NOTES = "Door code 4711"
SHARED_TRIP_FIELDS = {"id", "ownerId", "ownerName", "title", "cityId", "city", "startDate", "endDate"}


def build_expected_view(model, user_id):
    own_trips = model.list_own_trips(user_id)
    visible_trips = own_trips + model.list_friend_trips(user_id)
    matches = model.list_upcoming_matches(user_id)
    return {
        "map": Counter(
            (trip.id, trip.title, trip.city_id, trip.days[0], trip.days[-1]) for trip in visible_trips
        ),
        "trips": Counter((trip.id, trip.visibility, trip.circle_id) for trip in own_trips),
        "details": {trip.id: PRIVATE_NOTES if trip in own_trips else None for trip in visible_trips},
        "overlaps": Counter(
            (match.own_trip_id, match.friend_trip_id, match.first_day, match.last_day)
            for match in matches
            if match.own_trip_id
        ),
        "visits": Counter(match.friend_trip_id for match in matches if not match.own_trip_id),
        "nearby": {trip.id: Counter(model.list_nearby_trips(trip)) for trip in own_trips},
        "friends": Counter(
            (friend_id, model.home_city_ids[friend_id], (user_id, friend_id) in model.hidden_pairs)
            for friend_id in model.list_friend_ids(user_id)
        ),
        "circles": {
            circle_id: sorted(model.circles[circle_id].member_ids)
            for circle_id in model.list_circle_ids(user_id)
        },
        "notifications": Counter(generate_expected_notifications(model, user_id)),
        "calendar_feed": Counter(trip.id for trip in own_trips),
    }


def generate_expected_notifications(model, user_id):
    for match in model.list_matches(user_id):
        if model.notified_matches.get(match.key) == match:
            kind = "overlap" if match.own_trip_id else "visit"
            yield kind, match.friend_id, match.target_trip_id, match.city_id, match.first_day, match.last_day
    for sender_id, acceptor_id in model.friendships:
        if sender_id == user_id:
            yield "friend_added", acceptor_id


def fetch_actual_view(client, user, trip_ids):
    """Read every endpoint as `user`, and request each of `trip_ids`, whoever owns it."""
    own_trips = user.get_json("/trips")
    return {
        "map": Counter(
            (
                get_shared_trip_id(trip),
                trip["title"],
                trip["cityId"],
                *parse_days(trip, "startDate", "endDate"),
            )
            for trip in user.get_json("/map")
        ),
        "trips": Counter((trip["id"], trip["visibility"], trip["circleId"]) for trip in own_trips),
        "details": fetch_notes_by_trip_id(client, user, trip_ids),
        "overlaps": Counter(
            (item["tripId"], get_shared_trip_id(item["friendTrip"]), *parse_days(item, "fromDate", "toDate"))
            for item in user.get_json("/overlaps")
        ),
        "visits": Counter(get_shared_trip_id(trip) for trip in user.get_json("/visits")),
        "nearby": {trip["id"]: fetch_nearby_trips(user, trip["id"]) for trip in own_trips},
        "friends": Counter(
            (friend["id"], friend["homeCity"] and friend["homeCity"]["id"], friend["areMyTripsHidden"])
            for friend in user.get_json("/friends")
        ),
        "circles": {circle["id"]: sorted(circle["memberIds"]) for circle in user.get_json("/circles")},
        "notifications": Counter(parse_notification(item) for item in user.get_json("/notifications")),
        "calendar_feed": fetch_calendar_trip_ids(client, user),
    }


def fetch_notes_by_trip_id(client, user, trip_ids):
    responses = [client.get(f"/trips/{trip_id}", headers=user.headers) for trip_id in trip_ids]
    trips = [response.json() for response in responses if response.status_code != 404]
    return {trip["id"]: trip.get("notes") for trip in trips}


def fetch_nearby_trips(user, trip_id):
    items = user.get_json(f"/trips/{trip_id}/nearby")
    return Counter((get_shared_trip_id(item["trip"]), item["kind"]) for item in items)


def fetch_calendar_trip_ids(client, user):
    feed = client.get(user.send_request("POST", "/me/calendar-feed")["url"]).text
    assert PRIVATE_NOTES not in feed
    return Counter(event.uid.value for event in vobject.readOne(feed).contents.get("vevent", []))


def get_shared_trip_id(trip):
    assert trip.keys() == SHARED_TRIP_FIELDS
    return trip["id"]


def parse_days(item, *field_names):
    return [(date.fromisoformat(item[name]) - TODAY).days for name in field_names]


def parse_notification(item):
    if item["tripId"] is None:
        return item["kind"], item["actorId"]
    return (
        item["kind"],
        item["actorId"],
        item["tripId"],
        item["city"]["id"],
        *parse_days(item, "fromDate", "toDate"),
    )
