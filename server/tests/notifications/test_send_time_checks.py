from datetime import timedelta

import pytest
from sqlalchemy import func, update

from coincide.notifications.models import NotificationRecord
from coincide.notifications.pushes import MAX_PUSH_AGE
from dev.outbox_state import count_jobs
from tests.api_user import create_api_friends
from tests.outbox.helpers import make_jobs_due


@pytest.fixture
def failed_push(adapters, client, factory, run_jobs):
    """Return Ana, whose overlap push awaits a retry, then Ben and the id of his trip."""
    ana, ben = create_api_friends(client, factory)
    adapters.push_sender.schedule_failure(ana.id)
    ana.create_trip()
    trip_id = ben.create_trip()
    run_jobs()
    return ana, ben, trip_id


@pytest.fixture
def retry_jobs(context, run_jobs):
    def run_jobs_without_backoff():
        make_jobs_due(context)
        run_jobs()
        assert count_jobs(context) == 0

    return run_jobs_without_backoff


def test_overlap_toggle_is_checked_at_send_time(adapters, failed_push, retry_jobs):
    ana, _ben, _trip_id = failed_push

    ana.send_request("PATCH", "/me", {"notifyOverlaps": False})
    retry_jobs()

    assert adapters.push_sender.list_pushes(ana.id) == []


def test_visit_toggle_suppresses_push(adapters, client, factory, run_jobs):
    ana, ben = create_api_friends(client, factory)
    ana.send_request("PATCH", "/me", {"homeCityId": "PAR", "notifyVisits": False})

    ben.create_trip()
    run_jobs()

    assert adapters.push_sender.list_pushes(ana.id) == []


def test_hiding_trips_from_friend_cancels_pending_push(adapters, failed_push, retry_jobs):
    ana, ben, _trip_id = failed_push
    ben.send_request("PATCH", f"/friends/{ana.id}", {"areMyTripsHidden": True})

    retry_jobs()

    assert adapters.push_sender.list_pushes(ana.id) == []


def test_deleted_trip_is_not_pushed(adapters, failed_push, retry_jobs):
    ana, ben, trip_id = failed_push

    ben.delete_trip(trip_id)
    retry_jobs()

    assert adapters.push_sender.list_pushes(ana.id) == []


def test_overlap_hidden_before_its_push_is_pushed_after_resharing(adapters, failed_push, retry_jobs):
    ana, ben, trip_id = failed_push
    ben.update_trip(trip_id, visibility="private")
    retry_jobs()

    ben.update_trip(trip_id, visibility="everyone")
    retry_jobs()

    assert len(adapters.push_sender.list_pushes(ana.id)) == 1


def test_expired_push_is_dropped(adapters, context, failed_push, retry_jobs):
    ana, _ben, _trip_id = failed_push
    with context.begin_transaction() as session:
        created_at = func.now() - MAX_PUSH_AGE - timedelta(minutes=1)
        session.execute(update(NotificationRecord).values(created_at=created_at))

    retry_jobs()

    assert adapters.push_sender.list_pushes(ana.id) == []


def test_trip_is_deleted_while_its_push_is_being_sent(adapters, failed_push, retry_jobs, monkeypatch):
    _ana, ben, trip_id = failed_push
    monkeypatch.setattr(adapters.push_sender, "send", lambda *_arguments: ben.delete_trip(trip_id))

    retry_jobs()

    assert ben.get_json("/trips") == []
