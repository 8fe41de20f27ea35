from contextlib import contextmanager

import pytest

from tests.api_user import ApiUser, create_api_friends
from tests.database import count_checked_out_connections


@contextmanager
def open_socket(client, user):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def list_changed_resources(socket, user):
    """Return the resources of all events so far. Events are ordered, so a profile edit is the sentinel."""
    user.send_request("PATCH", "/me", {"units": "imperial"})
    return list(iter(lambda: socket.receive_json()["resource"], "profile"))


@pytest.fixture
def user(client, factory):
    return ApiUser(client, factory, factory.create_user())


@pytest.mark.parametrize(("visibility", "expected_resources"), [("everyone", ["trips"]), ("private", [])])
def test_friend_gets_event_for_visible_trip_only(client, factory, visibility, expected_resources):
    ana, ben = create_api_friends(client, factory)
    with open_socket(client, ana) as socket:
        ben.create_trip(visibility=visibility)

        assert list_changed_resources(socket, ana) == expected_resources


def test_new_notification_emits_event(client, factory, run_jobs):
    ana, ben = create_api_friends(client, factory)
    factory.create_trip(owner=ana)
    with open_socket(client, ana) as socket:
        ben.create_trip()
        run_jobs()

        assert list_changed_resources(socket, ana) == ["trips", "notifications"]


@pytest.mark.parametrize(
    "frame", [{"text": '{"token": "invalid"}'}, {"text": '{"token": 1}'}, {"text": "{"}, {"bytes": b"\xff"}]
)
def test_first_message_without_valid_token_closes_with_4401(client, frame):
    with client.websocket_connect("/ws") as socket:
        socket.send({"type": "websocket.receive", **frame})

        assert socket.receive()["code"] == 4401


def test_missing_first_message_closes_with_4408(client, monkeypatch):
    monkeypatch.setattr("coincide.realtime.router.AUTH_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/ws") as socket:
        assert socket.receive()["code"] == 4408


def test_idle_socket_gets_ping(client, user, monkeypatch):
    monkeypatch.setattr("coincide.realtime.subscriber.PING_INTERVAL_SECONDS", 0.01)

    with open_socket(client, user) as socket:
        assert socket.receive_json() == {"type": "ping"}


@pytest.mark.parametrize("path", ["/auth/session", "/me"], ids=["sign_out", "account_deletion"])
def test_revocation_closes_with_4401(client, user, path):
    with open_socket(client, user) as socket:
        user.send_request("DELETE", path)

        assert socket.receive()["code"] == 4401


def test_sign_out_on_other_device_is_not_forwarded(client, factory, user):
    with open_socket(client, user) as socket:
        ApiUser(client, factory, user).send_request("DELETE", "/auth/session")

        assert list_changed_resources(socket, user) == []


def test_open_socket_holds_no_database_connection(client, context, user):
    with open_socket(client, user):
        assert count_checked_out_connections(context) == 0
