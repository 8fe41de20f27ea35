from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from coincide.celery_app import JOB_HANDLERS
from coincide.outbox.runner import list_due_job_ids, run_job
from coincide.outbox.service import enqueue_job
from dev.outbox_state import count_jobs
from tests.api_user import add_api_friend, build_dates, create_api_friends


@pytest.fixture
def list_pushes(adapters, run_jobs):
    """Return a function that runs the due jobs and lists a user's pushes, newest first."""

    def run_jobs_and_list_pushes(user):
        run_jobs()
        return adapters.push_sender.list_pushes(user.id)

    return run_jobs_and_list_pushes


@pytest.fixture
def notified_overlap(client, factory, run_jobs):
    ana, ben = create_api_friends(client, factory)
    ana.create_trip(**build_dates(30, 34))
    ben_trip_id = ben.create_trip(**build_dates(30, 34))
    run_jobs()
    return ana, ben, ben_trip_id


@pytest.fixture
def paris_resident_and_friend(client, factory):
    ana, ben = create_api_friends(client, factory)
    ana.send_request("PATCH", "/me", {"homeCityId": "PAR"})
    return ana, ben


def test_overlap_push_opens_own_trip(client, factory, list_pushes):
    ana, ben = create_api_friends(client, factory)
    ana.create_trip(startDate="2150-05-01", endDate="2150-05-06")
    trip_id = ben.create_trip(startDate="2150-05-05", endDate="2150-05-08")

    assert list_pushes(ben) == [
        {
            "title": "You and Ana overlap in Paris",
            "body": "5–6 May · 2 days together",
            "data": {"tripId": trip_id},
        }
    ]


def test_private_trip_notifies_its_owner_only(client, factory, list_pushes):
    ana, ben = create_api_friends(client, factory)
    ben.create_trip()
    ana.create_trip(visibility="private")

    assert (len(list_pushes(ana)), len(list_pushes(ben))) == (1, 0)


def test_date_change_outside_shared_dates_is_not_pushed(notified_overlap, list_pushes):
    ana, ben, trip_id = notified_overlap

    ben.update_trip(trip_id, **build_dates(25, 40))

    assert len(list_pushes(ana)) == 1


def test_hiding_and_resharing_is_not_pushed(notified_overlap, run_jobs, list_pushes):
    ana, ben, trip_id = notified_overlap

    ben.update_trip(trip_id, visibility="private")
    run_jobs()
    ben.update_trip(trip_id, visibility="everyone")

    assert len(list_pushes(ana)) == 1


def test_date_change_of_hidden_trip_is_not_pushed(notified_overlap, list_pushes):
    ana, ben, trip_id = notified_overlap

    ben.update_trip(trip_id, visibility="private", **build_dates(31, 32))

    assert len(list_pushes(ana)) == 1


def test_past_overlap_is_not_pushed(client, factory, list_pushes):
    ana, ben = create_api_friends(client, factory)
    ana.create_trip(**build_dates(-9, -2))
    ben.create_trip(**build_dates(-9, 5))

    assert list_pushes(ana) == []


def test_several_overlaps_from_one_change_make_one_push(client, factory, list_pushes):
    ana, ben = create_api_friends(client, factory)
    ben.create_trip(startDate="2150-05-20", endDate="2150-05-21")
    add_api_friend(client, factory, ana).create_trip(startDate="2150-05-05", endDate="2150-05-05")

    ana.create_trip(startDate="2150-05-01", endDate="2150-05-31")

    assert [(push["title"], push["body"]) for push in list_pushes(ana)] == [
        ("You and Cleo overlap in Paris", "5 May · 1 day together · plus 1 more")
    ]


def test_visit_push_opens_friend_trip(paris_resident_and_friend, list_pushes):
    ana, ben = paris_resident_and_friend

    trip_id = ben.create_trip(startDate="2150-05-30", endDate="2150-06-02")

    assert list_pushes(ana) == [
        {"title": "Ben is coming to Paris", "body": "30 May – 2 Jun · 4 days", "data": {"tripId": trip_id}}
    ]


def test_visit_is_not_pushed_in_addition_to_overlap(paris_resident_and_friend, list_pushes):
    ana, ben = paris_resident_and_friend
    ana.create_trip()

    ben.create_trip()

    assert [push["title"] for push in list_pushes(ana)] == ["You and Ben overlap in Paris"]
    assert [notification["kind"] for notification in ana.get_json("/notifications")] == ["overlap"]


def test_overlapping_visit_is_pushed_if_overlap_toggle_is_disabled(paris_resident_and_friend, list_pushes):
    ana, ben = paris_resident_and_friend
    ana.send_request("PATCH", "/me", {"notifyOverlaps": False})
    ana.create_trip()

    ben.create_trip()

    assert [push["title"] for push in list_pushes(ana)] == ["Ben is coming to Paris"]


def test_visit_is_pushed_once_resident_is_no_longer_away(paris_resident_and_friend, list_pushes):
    ana, ben = paris_resident_and_friend
    away_trip_id = ana.create_trip(cityId="LIS")
    ben.create_trip()
    assert list_pushes(ana) == []

    ana.delete_trip(away_trip_id)

    assert len(list_pushes(ana)) == 1


def test_job_for_deleted_user_succeeds(context, run_jobs):
    with context.begin_transaction() as session:
        enqueue_job(session, task_name="overlaps.recompute", payload={"user_id": str(uuid4())})

    run_jobs()

    assert count_jobs(context) == 0


def test_concurrent_jobs_notify_of_each_overlap_once(client, context, factory, list_pushes, caplog):
    ana, ben = create_api_friends(client, factory)
    friends = [ben, *(add_api_friend(client, factory, ana) for _ in range(6))]
    for user in [ana, *friends]:
        user.create_trip()

    while job_ids := list_due_job_ids(context):
        with ThreadPoolExecutor(max_workers=8) as executor:
            list(executor.map(lambda job_id: run_job(context, job_id=job_id, handlers=JOB_HANDLERS), job_ids))

    assert {len(list_pushes(user)) for user in [ana, *friends]} == {1}
    assert len(ana.get_json("/notifications")) == len(friends)
    assert "Outbox job failed" not in caplog.text
