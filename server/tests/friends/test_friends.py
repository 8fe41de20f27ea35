from uuid import uuid4

import pytest

from coincide.friends.service import create_friendship, find_friendship
from tests.recorders import record_events, record_jobs


@pytest.fixture
def user(signed_in_user):
    return signed_in_user


@pytest.fixture
def friend(factory, user):
    friend = factory.create_user(display_name="Ben Okafor", home_city_id="LIS")
    factory.create_friendship(user, friend)
    return friend


@pytest.fixture
def friend_headers(factory, friend):
    return factory.create_auth_headers(friend)


def set_trips_hidden(client, friend, is_hidden):
    return client.patch(f"/friends/{friend.id}", json={"areMyTripsHidden": is_hidden})


def test_friend_is_listed_without_contact_details(client, friend):
    [item] = client.get("/friends").json()

    assert set(item) == {"id", "displayName", "homeCity", "areMyTripsHidden", "createdAt"}
    assert (item["id"], item["displayName"], item["homeCity"]["name"]) == (
        str(friend.id),
        "Ben Okafor",
        "Lisbon",
    )


def test_hiding_removes_trips_from_friend_only(client, factory, user, friend, friend_headers):
    factory.create_trip(owner=user)
    friend_trip = factory.create_trip(owner=friend)

    response = set_trips_hidden(client, friend, True)

    assert response.json()["areMyTripsHidden"] is True
    assert [trip["id"] for trip in client.get("/map", headers=friend_headers).json()] == [str(friend_trip.id)]
    assert len(client.get("/map").json()) == 2


def test_unhiding_restores_trips(client, factory, user, friend, friend_headers):
    factory.create_trip(owner=user)
    set_trips_hidden(client, friend, True)

    set_trips_hidden(client, friend, False)

    assert len(client.get("/map", headers=friend_headers).json()) == 1


def test_hiding_does_not_change_friend_list_of_friend(client, friend, friend_headers):
    expected = client.get("/friends", headers=friend_headers).json()

    set_trips_hidden(client, friend, True)

    assert client.get("/friends", headers=friend_headers).json() == expected


@pytest.mark.parametrize(("visibility", "expected"), [("everyone", {"trips"}), ("private", set())])
def test_hiding_sends_event_only_if_visible_trips_change(
    client, context, factory, user, friend, visibility, expected
):
    factory.create_trip(owner=user, visibility=visibility)

    with record_events(context) as events:
        set_trips_hidden(client, friend, True)

    assert (events[user.id], events[friend.id]) == ({"friends"}, expected)


def test_unhiding_recomputes_overlaps(client, context, factory, user, friend):
    factory.create_trip(owner=user)
    set_trips_hidden(client, friend, True)

    with record_jobs(context) as jobs:
        set_trips_hidden(client, friend, False)

    assert jobs == [("overlaps.recompute", {"user_id": str(user.id)})]


def test_hiding_persists_after_removal_and_new_friendship(
    client, context, factory, user, friend, friend_headers
):
    factory.create_trip(owner=user)
    set_trips_hidden(client, friend, True)
    client.delete(f"/friends/{user.id}", headers=friend_headers)

    with context.begin_transaction() as session:
        create_friendship(session, user_id=friend.id, friend_id=user.id)

    assert client.get("/friends").json()[0]["areMyTripsHidden"] is True
    assert client.get("/map", headers=friend_headers).json() == []


def test_removal_ends_both_directions(client, friend, friend_headers):
    response = client.delete(f"/friends/{friend.id}")

    assert response.status_code == 204
    assert client.get("/friends").json() == client.get("/friends", headers=friend_headers).json() == []


def test_removal_records_who_ended_friendship(client, context, user, friend):
    client.delete(f"/friends/{friend.id}")

    with context.begin_transaction() as session:
        assert find_friendship(session, user_id=user.id, friend_id=friend.id).is_removed_by_user
        assert not find_friendship(session, user_id=friend.id, friend_id=user.id).is_removed_by_user


def test_removal_clears_circles_of_both_users_only(client, factory, user, friend):
    other_user = factory.create_user()
    factory.create_circle(owner=user, members=[friend, other_user])
    factory.create_circle(owner=friend, members=[user])
    factory.create_circle(owner=other_user, members=[friend])

    client.delete(f"/friends/{friend.id}")

    member_ids = [
        client.get("/circles", headers=factory.create_auth_headers(owner)).json()[0]["memberIds"]
        for owner in (user, friend, other_user)
    ]
    assert member_ids == [[str(other_user.id)], [], [str(friend.id)]]


def test_removal_makes_both_users_refetch(client, context, user, friend):
    with record_events(context) as events:
        client.delete(f"/friends/{friend.id}")

    assert events == {user.id: {"friends", "trips"}, friend.id: {"friends", "trips"}}


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_write_to_non_friend_is_not_found(client, factory, user, friend, method):
    client.delete(f"/friends/{friend.id}")

    responses = [
        client.request(method, f"/friends/{user_id}", json={"areMyTripsHidden": True})
        for user_id in (friend.id, user.id, factory.create_user().id, uuid4())
    ]

    assert [response.status_code for response in responses] == [404] * 4
