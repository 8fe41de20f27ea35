from uuid import uuid4

import pytest

from coincide.trips import service
from tests.factory import build_trip_body, get_future_date


@pytest.fixture
def owner(factory):
    return factory.create_user()


@pytest.fixture(autouse=True)
def sign_in_owner(client, factory, owner):
    client.headers.update(factory.create_auth_headers(owner))


def test_created_trip_is_listed_with_its_city(client):
    client.post("/trips", json=build_trip_body(cityId="LIS"))

    assert [trip["city"]["name"] for trip in client.get("/trips").json()] == ["Lisbon"]


@pytest.mark.parametrize(
    ("start_date", "end_date"),
    [("2030-06-03", "2030-06-03"), ("2001-06-03", "2001-06-06"), ("2030-01-01", "2030-12-31")],
    ids=["one day", "past", "365 days"],
)
def test_valid_date_range_is_accepted(client, start_date, end_date):
    response = client.post("/trips", json=build_trip_body(startDate=start_date, endDate=end_date))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"cityId": "???"}, "city_unknown"),
        ({"startDate": "2030-06-06", "endDate": "2030-06-03"}, "end_before_start"),
        ({"startDate": "2030-01-01", "endDate": "2031-01-01"}, "trip_too_long"),
        ({"visibility": "circle"}, "circle_required"),
        ({"title": "Par\x00is"}, "invalid_input"),
        ({"title": "   "}, "invalid_input"),
        ({"title": "x" * 81}, "invalid_input"),
        ({"notes": "x" * 1001}, "invalid_input"),
        ({"startDate": "2030-02-30"}, "invalid_input"),
    ],
)
@pytest.mark.parametrize("method", ["POST", "PATCH"])
def test_invalid_field_is_rejected(client, factory, owner, method, overrides, expected_code):
    trip = factory.create_trip(owner=owner)
    path, body = {
        "POST": ("/trips", build_trip_body(**overrides)),
        "PATCH": (f"/trips/{trip.id}", overrides),
    }[method]

    response = client.request(method, path, json=body)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_pasted_title_becomes_one_trimmed_line(client):
    response = client.post("/trips", json=build_trip_body(title=" Design\r\nweek "))

    assert response.json()["title"] == "Design week"


def test_trip_for_missing_circle_is_saved_as_private(client):
    response = client.post("/trips", json=build_trip_body(visibility="circle", circleId=str(uuid4())))

    assert (response.json()["visibility"], response.json()["circleId"]) == ("private", None)


def test_trip_for_circle_of_another_user_is_saved_as_private(client, factory):
    circle = factory.create_circle(owner=factory.create_user(), members=[])

    response = client.post("/trips", json=build_trip_body(visibility="circle", circleId=str(circle.id)))

    assert response.json()["visibility"] == "private"


def test_trip_past_per_user_limit_is_rejected(client, factory, owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_TRIPS_PER_USER", 1)
    factory.create_trip(owner=owner)

    response = client.post("/trips", json=build_trip_body())

    assert (response.status_code, response.json()["code"]) == (409, "trip_limit_reached")


def test_id_of_existing_trip_is_rejected(client, factory):
    trip = factory.create_trip(owner=factory.create_user())

    assert client.post("/trips", json=build_trip_body(id=str(trip.id))).status_code == 409


def test_owner_can_reuse_id_of_deleted_trip(client):
    body = build_trip_body()
    client.post("/trips", json=body).raise_for_status()
    client.delete(f"/trips/{body['id']}").raise_for_status()

    assert client.post("/trips", json=body).status_code == 201


def test_update_keeps_absent_fields(client, factory, owner):
    trip = factory.create_trip(owner=owner, visibility="private", notes="Gate code 4711")

    updated = client.patch(f"/trips/{trip.id}", json={"title": "Paris"}).json()

    assert (updated["title"], updated["visibility"], updated["notes"]) == (
        "Paris",
        "private",
        "Gate code 4711",
    )


def test_update_with_null_clears_notes(client, factory, owner):
    trip = factory.create_trip(owner=owner, notes="Gate code 4711")

    assert client.patch(f"/trips/{trip.id}", json={"notes": None}).json()["notes"] is None


def test_update_with_null_title_is_rejected(client, factory, owner):
    trip = factory.create_trip(owner=owner)

    assert client.patch(f"/trips/{trip.id}", json={"title": None}).status_code == 422


def test_update_validates_dates_against_stored_values(client, factory, owner):
    trip = factory.create_trip(owner=owner, start_date=get_future_date(30))

    response = client.patch(f"/trips/{trip.id}", json={"endDate": str(get_future_date(29))})

    assert response.json()["code"] == "end_before_start"


def test_deleted_trip_is_not_listed(client, factory, owner):
    trip = factory.create_trip(owner=owner)

    client.delete(f"/trips/{trip.id}")

    assert client.get("/trips").json() == []


def test_replayed_creation_returns_the_trip(client):
    body = build_trip_body()
    first_response = client.post("/trips", json=body, headers={"Idempotency-Key": "create"})

    replay_response = client.post("/trips", json=body, headers={"Idempotency-Key": "create"})

    assert replay_response.json() == first_response.json()


def test_replayed_creation_does_not_restore_deleted_trip(client):
    body = build_trip_body()
    client.post("/trips", json=body, headers={"Idempotency-Key": "create"})
    client.delete(f"/trips/{body['id']}")

    client.post("/trips", json=body, headers={"Idempotency-Key": "create"})

    assert client.get("/trips").json() == []


def test_replayed_update_does_not_share_private_trip(client, factory, owner):
    path = f"/trips/{factory.create_trip(owner=owner).id}"
    client.patch(path, json={"visibility": "everyone"}, headers={"Idempotency-Key": "share"})
    client.patch(path, json={"visibility": "private"})

    response = client.patch(path, json={"visibility": "everyone"}, headers={"Idempotency-Key": "share"})

    assert response.json()["visibility"] == "private"


def test_replayed_deletion_succeeds(client, factory, owner):
    path = f"/trips/{factory.create_trip(owner=owner).id}"
    client.delete(path, headers={"Idempotency-Key": "delete"})

    assert client.delete(path, headers={"Idempotency-Key": "delete"}).status_code == 204
