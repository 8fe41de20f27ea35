"""Compares the pushes and change events of each write with the model."""

from collections import defaultdict
from itertools import takewhile

from coincide.realtime.events import ChangeEvent
from tests.privacy.views import build_expected_view


class SideEffectChecker:
    def __init__(self, model, push_sender, subscription):
        self.model, self.push_sender, self.subscription = model, push_sender, subscription
        self.views = {user_id: build_expected_view(model, user_id) for user_id in model.home_city_ids}
        self.push_counts = defaultdict(int)

    def check_write(self, actor_id):
        resources_by_user_id = self.receive_events()
        for user_id in self.model.home_city_ids:
            pushed_matches = self.model.notify_user(user_id)
            previous_view, view = self.views[user_id], build_expected_view(self.model, user_id)
            self.views[user_id] = view
            is_request_accepted = user_id != actor_id and len(view["friends"]) > len(previous_view["friends"])
            self.check_pushes(user_id, pushed_matches, is_request_accepted=is_request_accepted)
            if view["map"] != previous_view["map"]:
                assert "trips" in resources_by_user_id[user_id], f"Missing event for user_id={user_id}"
            if view == previous_view and user_id != actor_id:
                assert not resources_by_user_id[user_id], f"Event leaked to user_id={user_id}"

    def check_pushes(self, user_id, pushed_matches, *, is_request_accepted):
        pushes = self.push_sender.list_pushes(user_id)
        payloads = [push["data"] for push in pushes[: len(pushes) - self.push_counts[user_id]]]
        self.push_counts[user_id] = len(pushes)
        trip_ids = [payload["tripId"] for payload in payloads if payload != {"screen": "friends"}]
        message = f"user_id={user_id} got payloads={payloads} for pushed_matches={pushed_matches}"
        assert payloads.count({"screen": "friends"}) == int(is_request_accepted), message
        assert len(trip_ids) == min(len(pushed_matches), 1), message
        assert set(trip_ids) <= {match.target_trip_id for match in pushed_matches}, message

    def receive_events(self):
        """Return the resources published since the last call. Redis sends the pong after those messages."""
        resources_by_user_id = defaultdict(set)
        self.subscription.ping()
        for message in takewhile(lambda message: message["type"] != "pong", self.subscription.listen()):
            event = ChangeEvent.model_validate_json(message["data"])
            for user_id in event.user_ids:
                resources_by_user_id[str(user_id)].add(event.resource)
        return resources_by_user_id
