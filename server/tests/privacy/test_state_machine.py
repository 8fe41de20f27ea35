"""Applies each write to the API and to the model, then compares reads, pushes and change events."""

from dataclasses import replace
from datetime import timedelta
from itertools import combinations, count, permutations
from uuid import uuid4

from hypothesis import HealthCheck, Phase, note, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from coincide.friends.match_tokens import create_match_token
from coincide.realtime.events import get_event_channel
from tests.api_user import ApiUser
from tests.privacy.model import CITY_IDS, Circle, Model, Trip
from tests.privacy.side_effects import SideEffectChecker
from tests.privacy.views import PRIVATE_NOTES, TODAY, build_expected_view, fetch_actual_view

USER_COUNT = 4
# Most trips share a city and a week, so that matches are frequent. No trip ends within a day of today,
# where the result would depend on the time of the run.
WEIGHTED_CITY_IDS = ["AMS", "AMS", *CITY_IDS]
FIRST_DAYS = [-9, 10, 11, 12, 13, 14]

# Uniform choices from a seeded generator. Hypothesis's own draws favor minimal values in a short run.
RANDOM = st.randoms(use_true_random=True)
# Shrinking is off because it would repeat the slow run for minutes. A failure still prints each write.
RUN_SETTINGS = settings(
    derandomize=True,
    max_examples=10,
    stateful_step_count=11,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.too_slow],
)


class PrivacyMachine(RuleBasedStateMachine):
    def __init__(self, client, factory, run_jobs, subscription):
        super().__init__()
        self.client, self.factory, self.run_jobs, self.subscription = client, factory, run_jobs, subscription
        self.model = Model()
        self.users = {}
        self.step_indexes = count()

    @initialize(random=RANDOM)
    def create_group(self, random):
        """Start with three mutual friends and a non-friend, each with a circle and two trips."""
        for _ in range(USER_COUNT):
            self.create_user(random)
        push_sender = self.factory.context.adapters.push_sender
        self.checker = SideEffectChecker(self.model, push_sender, self.subscription)
        for pair in combinations(list(self.users)[:-1], 2):
            self.create_friendship(*pair)
        for user_id in self.users:
            self.create_circle(random, user_id)
            self.create_trip(random, user_id)
            self.create_trip(random, user_id)

    @precondition(lambda self: self.list_pairs(are_friends=False))
    @rule(random=RANDOM)
    def add_friend(self, random):
        self.create_friendship(*random.choice(self.list_pairs(are_friends=False)))

    @precondition(lambda self: self.model.friendships)
    @rule(random=RANDOM)
    def remove_friend(self, random):
        user_id, friend_id = random.choice(self.list_pairs(are_friends=True))
        self.model.remove_friendship(user_id, friend_id)
        self.send_write(user_id, "DELETE", f"/friends/{friend_id}")

    @precondition(lambda self: self.model.friendships)
    @rule(random=RANDOM)
    def toggle_hiding(self, random):
        pair = user_id, friend_id = random.choice(self.list_pairs(are_friends=True))
        self.model.hidden_pairs ^= {pair}
        self.send_write(
            user_id, "PATCH", f"/friends/{friend_id}", {"areMyTripsHidden": pair in self.model.hidden_pairs}
        )

    @rule(random=RANDOM)
    def edit_circle(self, random):
        circle_id, circle = random.choice(list(self.model.circles.items()))
        member_ids = self.choose_member_ids(random, circle.owner_id)
        self.model.circles[circle_id] = Circle(circle.owner_id, set(member_ids))
        self.send_write(circle.owner_id, "PATCH", f"/circles/{circle_id}", {"memberIds": member_ids})

    @rule(random=RANDOM)
    def replace_circle(self, random):
        circle_id = random.choice(list(self.model.circles))
        owner_id = self.model.circles.pop(circle_id).owner_id
        for trip in self.model.list_own_trips(owner_id):
            if trip.circle_id == circle_id:
                self.model.trips[trip.id] = replace(trip, visibility="private", circle_id=None)
        self.send_write(owner_id, "DELETE", f"/circles/{circle_id}")
        self.create_circle(random, owner_id)

    @rule(random=RANDOM)
    def add_trip(self, random):
        self.create_trip(random, random.choice(list(self.users)))

    @precondition(lambda self: self.model.trips)
    @rule(random=RANDOM)
    def edit_trip(self, random):
        trip = random.choice(list(self.model.trips.values()))
        field_names = random.choice([["title"], ["city_id"], ["days"], ["visibility", "circle_id"]])
        other_trip = self.generate_trip(random, trip.owner_id)
        trip = replace(trip, **{name: getattr(other_trip, name) for name in field_names})
        self.model.trips[trip.id] = trip
        self.send_write(trip.owner_id, "PATCH", f"/trips/{trip.id}", serialize_trip(trip))

    @precondition(lambda self: self.model.trips)
    @rule(random=RANDOM)
    def delete_trip(self, random):
        trip = self.model.trips.pop(random.choice(list(self.model.trips)))
        self.send_write(trip.owner_id, "DELETE", f"/trips/{trip.id}")

    @rule(random=RANDOM)
    def change_home_city(self, random):
        user_id = random.choice(list(self.users))
        city_id = self.model.home_city_ids[user_id] = random.choice([None, *WEIGHTED_CITY_IDS])
        self.send_write(user_id, "PATCH", "/me", {"homeCityId": city_id})

    @precondition(lambda self: len(self.users) == USER_COUNT)
    @rule(random=RANDOM)
    def delete_account(self, random):
        user_id = random.choice(list(self.users))
        self.model.delete_user(user_id)
        self.send_write(user_id, "DELETE", "/me")
        del self.users[user_id]

    def create_user(self, random):
        record = self.factory.create_user(
            home_city_id=random.choice(WEIGHTED_CITY_IDS), calendar_feed_token=uuid4().hex
        )
        user_id = str(record.id)
        self.users[user_id] = ApiUser(self.client, self.factory, record)
        self.model.home_city_ids[user_id] = record.home_city_id

    def create_friendship(self, sender_id, acceptor_id):
        sender, acceptor = self.users[sender_id], self.users[acceptor_id]
        token = create_match_token(
            self.factory.context.settings, sender_id=sender.id, recipient_id=acceptor.id
        )
        sender.send_request("POST", "/friend-requests", {"matchToken": token})
        self.model.friendships.add((sender_id, acceptor_id))
        self.send_write(acceptor_id, "POST", f"/friend-requests/{sender_id}/accept")

    def create_circle(self, random, owner_id):
        member_ids = self.choose_member_ids(random, owner_id)
        circle = self.users[owner_id].send_request(
            "POST", "/circles", {"name": "Uni", "memberIds": member_ids}
        )
        self.model.circles[circle["id"]] = Circle(owner_id, set(member_ids))
        self.check_side_effects(owner_id)

    def create_trip(self, random, owner_id):
        trip = self.generate_trip(random, owner_id)
        self.model.trips[trip.id] = trip
        self.send_write(owner_id, "POST", "/trips", {"id": trip.id, **serialize_trip(trip)})

    def generate_trip(self, random, owner_id):
        first_day = random.choice(FIRST_DAYS)
        circle_audiences = [("circle", circle_id) for circle_id in self.model.list_circle_ids(owner_id)]
        visibility, circle_id = random.choice(
            [("everyone", None), ("everyone", None), ("private", None), *circle_audiences]
        )
        return Trip(
            id=str(uuid4()),
            owner_id=owner_id,
            title=f"Trip {random.randrange(1000)}",
            city_id=random.choice(WEIGHTED_CITY_IDS),
            days=range(first_day, first_day + random.randint(1, 4)),
            visibility=visibility,
            circle_id=circle_id,
        )

    def choose_member_ids(self, random, owner_id):
        return [friend_id for friend_id in self.model.list_friend_ids(owner_id) if random.random() < 0.5]

    def list_pairs(self, *, are_friends):
        return [pair for pair in permutations(self.users, 2) if self.model.are_friends(*pair) == are_friends]

    def send_write(self, actor_id, method, path, body=None):
        """Send a write that has already been applied to the model."""
        note(f"actor_id={actor_id}: {method} {path} {body}")
        self.users[actor_id].send_request(method, path, body)
        self.check_side_effects(actor_id)

    def check_side_effects(self, actor_id):
        self.run_jobs()
        self.checker.check_write(actor_id)

    @invariant()
    def check_reads(self):
        """Compare one user's reads per step, in rotation, because requests dominate the run time."""
        user_id = list(self.users)[next(self.step_indexes) % len(self.users)]
        actual_view = fetch_actual_view(self.client, self.users[user_id], self.model.trips)
        assert actual_view == build_expected_view(self.model, user_id)


def serialize_trip(trip):
    return {
        "title": trip.title,
        "cityId": trip.city_id,
        "startDate": str(TODAY + timedelta(days=trip.days[0])),
        "endDate": str(TODAY + timedelta(days=trip.days[-1])),
        "visibility": trip.visibility,
        "circleId": trip.circle_id,
        "notes": PRIVATE_NOTES,
    }


def test_reads_pushes_and_events_match_model(client, context, factory, run_jobs):
    with context.redis.pubsub(ignore_subscribe_messages=True) as subscription:
        subscription.subscribe(get_event_channel(context.settings))

        run_state_machine_as_test(
            lambda: PrivacyMachine(client, factory, run_jobs, subscription), settings=RUN_SETTINGS
        )
