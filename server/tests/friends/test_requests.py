from datetime import timedelta

import pytest

from coincide.friends import match_tokens, service
from tests.recorders import record_events, record_jobs


@pytest.fixture
def sender(factory):
    return factory.create_user(display_name="Ana Duarte")


@pytest.fixture
def recipient(client, factory):
    recipient = factory.create_user(display_name="Ben Okafor")
    client.headers.update(factory.create_auth_headers(recipient))
    return recipient


@pytest.fixture
def find_match(client, factory):
    def find_match(user, contact):
        body = {"emailHashes": [contact.email_hash], "phoneHashes": []}
        return client.post("/contacts/match", json=body, headers=factory.create_auth_headers(user)).json()[0]

    return find_match


@pytest.fixture
def send_request(client, factory, find_match):
    def send_request(user, contact, match_token=None):
        body = {"matchToken": match_token or find_match(user, contact)["matchToken"]}
        return client.post("/friend-requests", json=body, headers=factory.create_auth_headers(user))

    return send_request


def test_request_is_listed_with_mutual_friend_count(client, factory, send_request, sender, recipient):
    mutual_friend = factory.create_user()
    factory.create_friendship(sender, mutual_friend)
    factory.create_friendship(recipient, mutual_friend)
    factory.create_friendship(sender, factory.create_user())

    send_request(sender, recipient)

    [item] = client.get("/friend-requests").json()
    assert (item["userId"], item["displayName"], item["mutualFriendCount"]) == (
        str(sender.id),
        "Ana Duarte",
        1,
    )


def test_pending_request_shares_nothing(client, factory, send_request, sender, recipient):
    factory.create_trip(owner=recipient)

    send_request(sender, recipient)

    assert client.get("/map", headers=factory.create_auth_headers(sender)).json() == []


def test_repeated_request_notifies_once(context, send_request, sender, recipient):
    with record_jobs(context) as jobs:
        send_request(sender, recipient)
        send_request(sender, recipient)

    payload = {"recipient_id": str(recipient.id), "actor_id": str(sender.id)}
    assert jobs == [("notifications.friend_request", payload)]


def test_accepting_replaces_request_with_friendship(client, send_request, find_match, sender, recipient):
    send_request(sender, recipient)

    client.post(f"/friend-requests/{sender.id}/accept")

    assert find_match(sender, recipient)["status"] == "friend"
    assert client.get("/friend-requests").json() == []


def test_accepting_notifies_sender_and_recomputes_overlaps(client, context, send_request, sender, recipient):
    send_request(sender, recipient)

    with record_jobs(context) as jobs:
        client.post(f"/friend-requests/{sender.id}/accept")

    assert dict(jobs) == {
        "notifications.friend_added": {"recipient_id": str(sender.id), "actor_id": str(recipient.id)},
        "overlaps.recompute": {"user_id": str(recipient.id)},
    }


def test_sender_cannot_accept_own_request(client, factory, send_request, sender, recipient):
    send_request(sender, recipient)

    response = client.post(
        f"/friend-requests/{recipient.id}/accept", headers=factory.create_auth_headers(sender)
    )

    assert response.status_code == 404


def test_requests_in_both_directions_create_friendship(client, send_request, sender, recipient):
    send_request(sender, recipient)

    send_request(recipient, sender)

    assert [friend["id"] for friend in client.get("/friends").json()] == [str(sender.id)]


def test_decline_is_invisible_to_sender(client, context, send_request, find_match, sender, recipient):
    send_request(sender, recipient)

    with record_events(context) as events:
        client.delete(f"/friend-requests/{sender.id}")

    assert events == {recipient.id: {"friends"}}
    assert find_match(sender, recipient)["status"] == "requested"


def test_request_after_decline_is_ignored(client, context, send_request, sender, recipient):
    send_request(sender, recipient)
    client.delete(f"/friend-requests/{sender.id}")

    with record_jobs(context) as jobs:
        response = send_request(sender, recipient)

    assert response.status_code == 204
    assert client.get("/friend-requests").json() == jobs == []


def test_match_token_of_another_user_is_refused(factory, send_request, find_match, sender, recipient):
    match_token = find_match(factory.create_user(), recipient)["matchToken"]

    assert send_request(sender, recipient, match_token).json()["code"] == "match_token_invalid"


def test_session_token_is_not_a_match_token(factory, send_request, sender, recipient):
    assert (
        send_request(sender, recipient, factory.create_token(sender)).json()["code"] == "match_token_invalid"
    )


def test_expired_match_token_is_refused(monkeypatch, send_request, sender, recipient):
    monkeypatch.setattr(match_tokens, "MATCH_TOKEN_LIFETIME", timedelta(minutes=-1))

    assert send_request(sender, recipient).json()["code"] == "match_token_invalid"


def test_match_token_is_refused_once_recipient_is_undiscoverable(
    client, send_request, find_match, sender, recipient
):
    match_token = find_match(sender, recipient)["matchToken"]
    client.patch("/me", json={"isDiscoverable": False})

    assert send_request(sender, recipient, match_token).json()["code"] == "match_token_invalid"


@pytest.mark.parametrize("limited_user", ["sender", "recipient"])
def test_friend_limit_applies_to_both_users(
    client, factory, monkeypatch, request, send_request, sender, recipient, limited_user
):
    monkeypatch.setattr(service, "MAX_FRIENDS_PER_USER", 1)
    factory.create_friendship(request.getfixturevalue(limited_user), factory.create_user())
    send_request(sender, recipient)

    response = client.post(f"/friend-requests/{sender.id}/accept")

    assert (response.status_code, response.json()["code"]) == (409, "friend_limit_reached")
