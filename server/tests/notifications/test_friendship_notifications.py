from uuid import uuid4

import pytest

from coincide.friends.requests import send_friend_request
from coincide.outbox.service import enqueue_job
from dev.outbox_state import count_jobs
from tests.api_user import ApiUser


@pytest.fixture
def sender(client, factory):
    return ApiUser(client, factory, factory.create_user(display_name="Ana Duarte"))


@pytest.fixture
def recipient(client, context, factory, sender):
    """Return a user who has a pending request from `sender`."""
    recipient = ApiUser(client, factory, factory.create_user(display_name="Ben Okafor"))
    with context.begin_transaction() as session:
        send_friend_request(session, sender_id=sender.id, recipient_id=recipient.id)
    return recipient


def test_request_push_opens_friends_screen(adapters, recipient, run_jobs):
    run_jobs()

    [push] = adapters.push_sender.list_pushes(recipient.id)
    assert (push["title"], push["data"]) == ("Ana Duarte wants to be friends", {"screen": "friends"})


def test_declined_request_is_not_listed(sender, recipient, run_jobs):
    run_jobs()

    recipient.send_request("DELETE", f"/friend-requests/{sender.id}")

    assert recipient.get_json("/notifications") == []


def test_acceptance_is_pushed_to_sender(adapters, sender, recipient, run_jobs):
    recipient.send_request("POST", f"/friend-requests/{sender.id}/accept")
    run_jobs()

    [push] = adapters.push_sender.list_pushes(sender.id)
    assert push["title"] == "You and Ben Okafor are now friends"


def test_disabled_toggle_suppresses_push_but_not_list_entry(adapters, recipient, run_jobs):
    recipient.send_request("PATCH", "/me", {"notifyFriendships": False})
    run_jobs()

    assert adapters.push_sender.list_pushes(recipient.id) == []
    assert [item["kind"] for item in recipient.get_json("/notifications")] == ["friend_request"]


def test_job_with_deleted_actor_succeeds(context, factory, run_jobs):
    payload = {"recipient_id": str(factory.create_user().id), "actor_id": str(uuid4())}
    with context.begin_transaction() as session:
        enqueue_job(session, task_name="notifications.friend_added", payload=payload)

    run_jobs()

    assert count_jobs(context) == 0
