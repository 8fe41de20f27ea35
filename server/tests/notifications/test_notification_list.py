from dataclasses import replace
from unittest.mock import ANY
from uuid import uuid4

import pytest

from dev.outbox_state import count_jobs
from tests.api_user import build_dates, create_api_friends
from tests.factory import get_future_date


@pytest.fixture
def users(client, factory):
    return create_api_friends(client, factory)


@pytest.fixture
def trip_ids(users, run_jobs):
    trip_ids = [user.create_trip(**build_dates(30, 34)) for user in users]
    run_jobs()
    return trip_ids


def test_overlap_notification_describes_overlap(users, trip_ids):
    ana, ben = users

    assert ana.get_json("/notifications") == [
        {
            "id": ANY,
            "kind": "overlap",
            "actorId": str(ben.id),
            "actorName": "Ben Okafor",
            "tripId": trip_ids[0],
            "city": ana.get_json(f"/trips/{trip_ids[0]}")["city"],
            "fromDate": str(get_future_date(30)),
            "toDate": str(get_future_date(34)),
            "createdAt": ANY,
            "isRead": False,
        }
    ]


@pytest.mark.parametrize("changes", [{"visibility": "private"}, {"cityId": "LIS"}, build_dates(50, 54)])
def test_notification_is_not_listed_after_overlap_ends(users, trip_ids, changes):
    ana, ben = users

    ben.update_trip(trip_ids[1], **changes)

    assert ana.get_json("/notifications") == []


def test_date_change_replaces_notification(users, trip_ids, run_jobs):
    ana, ben = users

    ben.update_trip(trip_ids[1], **build_dates(32, 34))
    run_jobs()

    assert [item["fromDate"] for item in ana.get_json("/notifications")] == [str(get_future_date(32))]


@pytest.mark.usefixtures("trip_ids")
@pytest.mark.parametrize(
    ("caller_index", "expected"), [(0, True), (1, False)], ids=["recipient", "other_user"]
)
def test_only_recipient_marks_notification_read(users, caller_index, expected):
    [notification] = users[0].get_json("/notifications")

    users[caller_index].send_request("POST", "/notifications/read", {"ids": [notification["id"]]})

    assert users[0].get_json("/notifications")[0]["isRead"] is expected


def test_more_than_100_ids_are_rejected(client, users):
    body = {"ids": [str(uuid4()) for _ in range(101)]}

    assert client.post("/notifications/read", json=body, headers=users[0].headers).status_code == 422


def test_list_holds_newest_100(factory, users, run_jobs):
    ana, ben = users
    for owner in [ana, ben] * 10:
        factory.create_trip(owner=owner)
    ben.create_trip(cityId="LIS")
    run_jobs()
    newest_trip_id = ana.create_trip(cityId="LIS")
    run_jobs()

    notifications = ana.get_json("/notifications")

    assert (len(notifications), notifications[0]["tripId"]) == (100, newest_trip_id)


def test_notification_is_listed_without_push_sender(context, users, run_jobs):
    context.adapters = replace(context.adapters, push_sender=None)
    for user in users:
        user.create_trip()

    run_jobs()

    assert (len(users[0].get_json("/notifications")), count_jobs(context)) == (1, 0)
