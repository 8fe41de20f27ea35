from uuid import uuid4

import pytest

from coincide.circles.models import Circle
from tests.recorders import record_events, record_jobs


@pytest.fixture(autouse=True)
def owner(signed_in_user):
    return signed_in_user


@pytest.fixture
def create_friend(factory, owner):
    def create_friend():
        friend = factory.create_user()
        factory.create_friendship(owner, friend)
        return friend

    return create_friend


@pytest.fixture
def member(create_friend):
    return create_friend()


@pytest.fixture
def circle(factory, owner, member):
    return factory.create_circle(owner=owner, members=[member])


def replace_members(client, circle, members):
    return client.patch(f"/circles/{circle.id}", json={"memberIds": [str(member.id) for member in members]})


def test_created_circle_is_listed_with_distinct_members(client, member):
    created = client.post("/circles", json={"name": " Uni ", "memberIds": [str(member.id)] * 2}).json()

    assert created == {"id": created["id"], "name": "Uni", "memberIds": [str(member.id)]}
    assert client.get("/circles").json() == [created]


def test_renaming_keeps_members(client, circle, member):
    response = client.patch(f"/circles/{circle.id}", json={"name": "Family"})

    assert response.json() == {"id": str(circle.id), "name": "Family", "memberIds": [str(member.id)]}


def test_replacing_members_changes_who_sees_trip(client, factory, create_friend, owner, circle, member):
    trip = factory.create_trip(owner=owner, circle=circle)
    new_member = create_friend()

    replace_members(client, circle, [new_member])

    assert client.get(f"/trips/{trip.id}", headers=factory.create_auth_headers(member)).status_code == 404
    assert client.get(f"/trips/{trip.id}", headers=factory.create_auth_headers(new_member)).status_code == 200


def test_only_added_and_removed_members_get_event(client, context, factory, create_friend, owner):
    kept_member, removed_member, added_member = create_friend(), create_friend(), create_friend()
    circle = factory.create_circle(owner=owner, members=[kept_member, removed_member])
    factory.create_trip(owner=owner, circle=circle)

    with record_events(context) as events:
        replace_members(client, circle, [kept_member, added_member])

    assert events == {owner.id: {"circles"}, removed_member.id: {"trips"}, added_member.id: {"trips"}}


def test_members_of_circle_without_trips_get_no_event(client, context, create_friend, owner, circle):
    with record_events(context) as events:
        replace_members(client, circle, [create_friend()])
        client.delete(f"/circles/{circle.id}")

    assert events == {owner.id: {"circles"}}


def test_hidden_member_gets_no_event(client, context, factory, owner, circle, member):
    factory.create_trip(owner=owner, circle=circle)
    client.patch(f"/friends/{member.id}", json={"areMyTripsHidden": True})

    with record_events(context) as events:
        replace_members(client, circle, [])

    assert events == {owner.id: {"circles"}}


def test_adding_member_recomputes_overlaps(client, context, factory, create_friend, owner, circle, member):
    factory.create_trip(owner=owner, circle=circle)

    with record_jobs(context) as jobs:
        replace_members(client, circle, [member, create_friend()])

    assert jobs == [("overlaps.recompute", {"user_id": str(owner.id)})]


def test_deletion_makes_only_its_trips_private(client, factory, owner, circle):
    factory.create_trip(owner=owner, circle=circle, title="Deleted circle")
    factory.create_trip(
        owner=owner, circle=factory.create_circle(owner=owner, members=[]), title="Other circle"
    )

    client.delete(f"/circles/{circle.id}")

    visibility_by_title = {trip["title"]: trip["visibility"] for trip in client.get("/trips").json()}
    assert visibility_by_title == {"Deleted circle": "private", "Other circle": "circle"}


def test_deletion_makes_viewers_refetch_trips(client, context, factory, owner, circle, member):
    factory.create_trip(owner=owner, circle=circle)

    with record_events(context) as events:
        client.delete(f"/circles/{circle.id}")

    assert events == {owner.id: {"circles", "trips"}, member.id: {"trips"}}


def test_circle_is_unknown_to_its_member(client, factory, circle, member):
    client.headers.update(factory.create_auth_headers(member))

    assert client.get("/circles").json() == []
    assert client.patch(f"/circles/{circle.id}", json={"name": "Mine"}).status_code == 404
    assert client.delete(f"/circles/{circle.id}").status_code == 404


def test_non_friend_member_is_refused_without_changes(client, factory, circle):
    expected = client.get("/circles").json()

    response = client.patch(
        f"/circles/{circle.id}", json={"name": "New", "memberIds": [str(factory.create_user().id)]}
    )

    assert response.json()["code"] == "circle_member_not_friend"
    assert client.get("/circles").json() == expected


@pytest.mark.parametrize("name", ["", "  ", "x" * 41, "U\x00ni", None])
def test_invalid_name_is_refused(client, circle, name):
    assert client.patch(f"/circles/{circle.id}", json={"name": name}).status_code == 422


def test_member_limit_is_named(client):
    response = client.post("/circles", json={"name": "All", "memberIds": [str(uuid4()) for _ in range(51)]})

    assert response.status_code == 422
    assert "at most 50" in response.json()["detail"]


def test_circle_limit_is_named(client, factory, owner):
    factory.insert_rows(*(Circle(owner_id=owner.id, name=str(index)) for index in range(100)))

    response = client.post("/circles", json={"name": "Uni", "memberIds": []})

    assert response.json() == {
        "code": "circle_limit_reached",
        "detail": "A user may have at most 100 circles",
    }
