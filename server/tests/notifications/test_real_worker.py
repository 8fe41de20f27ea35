import pytest

from dev.fake_push_sender import FakePushSender
from dev.message_log import RedisMessageLog
from dev.outbox_state import wait_for_empty_outbox
from dev.processes import run_beat, run_worker, wait_until
from tests.api_user import build_dates, create_api_friends


@pytest.fixture(scope="module", autouse=True)
def worker(session_settings):
    with run_worker(session_settings) as process, run_beat(session_settings):
        yield process


@pytest.fixture
def push_sender(settings):
    return FakePushSender(RedisMessageLog(settings))


@pytest.fixture
def users(client, factory):
    """Return Ana, who has a trip to Paris, and her friend Ben."""
    ana, ben = create_api_friends(client, factory)
    factory.create_trip(owner=ana)
    return ana, ben


@pytest.fixture
def count_pushes(context, push_sender, users):
    def wait_and_count_pushes():
        wait_for_empty_outbox(context)
        return [len(push_sender.list_pushes(user.id)) for user in users]

    return wait_and_count_pushes


def test_each_recipient_gets_one_push(users, count_pushes):
    _ana, ben = users

    ben.create_trip()

    assert count_pushes() == [1, 1]


@pytest.mark.parametrize(
    ("changes", "expected_counts"),
    [(build_dates(32, 40), [2, 2]), ({"title": "Renamed"}, [1, 1])],
    ids=["shared_dates", "title"],
)
def test_edit_is_pushed_only_if_shared_dates_change(context, users, count_pushes, changes, expected_counts):
    _ana, ben = users
    trip_id = ben.create_trip()
    wait_for_empty_outbox(context)

    ben.update_trip(trip_id, **changes)

    assert count_pushes() == expected_counts


def test_failed_send_is_retried_without_repeating_other_push(users, push_sender, count_pushes):
    ana, ben = users
    push_sender.schedule_failure(ana.id)

    ben.create_trip()

    assert count_pushes() == [1, 1]
    assert len(push_sender.list_failed_pushes(ana.id)) == 1


def test_hiding_trip_during_gateway_outage_cancels_its_push(users, push_sender, count_pushes):
    ana, ben = users
    for _ in range(10):
        push_sender.schedule_failure(ana.id)
    trip_id = ben.create_trip()
    wait_until(lambda: push_sender.list_failed_pushes(ana.id))

    ben.update_trip(trip_id, visibility="private")

    assert count_pushes() == [0, 1]
