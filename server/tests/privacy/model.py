"""The privacy and notification rules as plain Python. Shares no code with the server."""

from dataclasses import dataclass, field

# Only these two are within 100 km of each other.
NEIGHBORING_CITY_IDS = {"AMS", "RTM"}
CITY_IDS = ["AMS", "RTM", "LIS"]


@dataclass(frozen=True)
class Trip:
    id: str
    owner_id: str
    title: str
    city_id: str
    # Offsets from today.
    days: range
    visibility: str
    circle_id: str | None


@dataclass(frozen=True)
class Circle:
    owner_id: str
    member_ids: set[str]


@dataclass(frozen=True)
class Match:
    """An overlap, or a visit if own_trip_id is None."""

    recipient_id: str
    own_trip_id: str | None
    friend_id: str
    friend_trip_id: str
    city_id: str
    first_day: int
    last_day: int

    @property
    def key(self):
        return self.recipient_id, self.own_trip_id, self.friend_trip_id

    @property
    def target_trip_id(self):
        return self.own_trip_id or self.friend_trip_id


@dataclass
class Model:
    home_city_ids: dict[str, str | None] = field(default_factory=dict)
    # (sender, acceptor) of the request that created each friendship.
    friendships: set[tuple[str, str]] = field(default_factory=set)
    # (owner, friend) for each "Hide my trips".
    hidden_pairs: set[tuple[str, str]] = field(default_factory=set)
    circles: dict[str, Circle] = field(default_factory=dict)
    trips: dict[str, Trip] = field(default_factory=dict)
    # By Match.key: each match as last seen, and those of them that caused a notification.
    seen_matches: dict[tuple, Match] = field(default_factory=dict)
    notified_matches: dict[tuple, Match] = field(default_factory=dict)

    def are_friends(self, user_id, other_id):
        return bool({(user_id, other_id), (other_id, user_id)} & self.friendships)

    def can_view(self, viewer_id, trip):
        if viewer_id == trip.owner_id:
            return True
        if not self.are_friends(viewer_id, trip.owner_id) or (trip.owner_id, viewer_id) in self.hidden_pairs:
            return False
        if trip.visibility == "circle":
            return viewer_id in self.circles[trip.circle_id].member_ids
        return trip.visibility == "everyone"

    def list_friend_ids(self, user_id):
        return [other_id for other_id in self.home_city_ids if self.are_friends(user_id, other_id)]

    def list_circle_ids(self, user_id):
        return [circle_id for circle_id, circle in self.circles.items() if circle.owner_id == user_id]

    def list_own_trips(self, user_id):
        return [trip for trip in self.trips.values() if trip.owner_id == user_id]

    def list_friend_trips(self, user_id):
        return [
            trip for trip in self.trips.values() if trip.owner_id != user_id and self.can_view(user_id, trip)
        ]

    def list_matches(self, user_id):
        """List the user's overlaps and visits, past ones included."""
        own_trips = self.list_own_trips(user_id)
        matches = []
        for trip in self.list_friend_trips(user_id):
            days_by_own_trip_id = {
                own.id: set(own.days) & set(trip.days) for own in own_trips if own.city_id == trip.city_id
            }
            away_days = {day for own in own_trips if own.city_id != trip.city_id for day in own.days}
            if trip.city_id == self.home_city_ids[user_id] and not set(trip.days) <= away_days:
                days_by_own_trip_id[None] = trip.days
            matches += [
                Match(user_id, own_trip_id, trip.owner_id, trip.id, trip.city_id, min(days), max(days))
                for own_trip_id, days in days_by_own_trip_id.items()
                if days
            ]
        return matches

    def list_upcoming_matches(self, user_id):
        return [match for match in self.list_matches(user_id) if match.last_day >= 0]

    def list_nearby_trips(self, own):
        """List (trip id, kind) for each friend's trip that is near the trip `own`."""
        nearby = []
        for trip in self.list_friend_trips(own.owner_id):
            if trip.city_id == own.city_id and own.days[0] - trip.days[-1] in (1, 2):
                nearby.append((trip.id, "leaves_before"))
            if trip.city_id == own.city_id and trip.days[0] - own.days[-1] in (1, 2):
                nearby.append((trip.id, "arrives_after"))
            if {trip.city_id, own.city_id} == NEIGHBORING_CITY_IDS and set(trip.days) & set(own.days):
                nearby.append((trip.id, "nearby_city"))
        return nearby

    def notify_user(self, user_id):
        """Record the user's new and changed matches, and return those that a push must cover."""
        matches = self.list_upcoming_matches(user_id)
        overlapping_trip_ids = {match.friend_trip_id for match in matches if match.own_trip_id}
        pushed_matches = []
        for match in matches:
            if self.seen_matches.get(match.key) == match:
                continue
            self.seen_matches[match.key] = match
            self.notified_matches.pop(match.key, None)
            if match.own_trip_id or match.friend_trip_id not in overlapping_trip_ids:
                self.notified_matches[match.key] = match
                pushed_matches.append(match)
        return pushed_matches

    def remove_friendship(self, user_id, friend_id):
        for owner_id, member_id in [(user_id, friend_id), (friend_id, user_id)]:
            self.friendships.discard((owner_id, member_id))
            for circle_id in self.list_circle_ids(owner_id):
                self.circles[circle_id].member_ids.discard(member_id)

    def delete_user(self, user_id):
        for friend_id in self.list_friend_ids(user_id):
            self.remove_friendship(user_id, friend_id)
        for trip in self.list_own_trips(user_id):
            del self.trips[trip.id]
        for circle_id in self.list_circle_ids(user_id):
            del self.circles[circle_id]
        del self.home_city_ids[user_id]
