import pytest

from tests.factory import build_trip_body


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/friends/{}", {"areMyTripsHidden": True}),
        ("DELETE", "/friends/{}", None),
        ("POST", "/friend-requests/{}/accept", None),
        ("DELETE", "/friend-requests/{}", None),
    ],
)
@pytest.mark.usefixtures("signed_in_user")
def test_response_does_not_reveal_whether_non_friend_has_account(client, factory, method, path, body):
    non_friend = factory.create_user()
    response_before = client.request(method, path.format(non_friend.id), json=body)
    client.delete("/me", headers=factory.create_auth_headers(non_friend)).raise_for_status()

    response_after = client.request(method, path.format(non_friend.id), json=body)

    assert response_after.status_code == response_before.status_code == 404
    assert response_after.json() == response_before.json()


@pytest.mark.usefixtures("signed_in_user")
def test_reusing_id_does_not_reveal_whether_hidden_trip_was_deleted(client, factory):
    owner = factory.create_user()
    trip = factory.create_trip(owner=owner, visibility="private")
    body = build_trip_body(id=str(trip.id))
    response_before = client.post("/trips", json=body)
    client.delete(f"/trips/{trip.id}", headers=factory.create_auth_headers(owner)).raise_for_status()

    response_after = client.post("/trips", json=body)

    assert response_after.status_code == response_before.status_code == 409
    assert response_after.json() == response_before.json()
