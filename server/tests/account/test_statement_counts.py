import pytest

from coincide.friends.models import FriendRequest
from tests.documents.helpers import insert_document
from tests.recorders import record_statements


def count_statements(client, factory, *, method, path, row_count):
    """Send one request as a user with `row_count` friends, requests, circles, trips and documents."""
    user = factory.create_user(calendar_feed_token=f"token{row_count}")
    friends = [factory.create_user(home_city_id="LIS") for _ in range(row_count)]
    circles = [factory.create_circle(owner=user, members=friends) for _ in range(row_count)]
    trips = [factory.create_trip(owner=user, circle=circles[0]) for _ in range(row_count)]
    for friend in friends:
        factory.create_friendship(user, friend)
        factory.insert_rows(FriendRequest(sender_id=factory.create_user().id, recipient_id=user.id))
        insert_document(factory, trips[0])
    bodies = {
        "POST /circles": {"name": "Uni", "memberIds": [str(friend.id) for friend in friends]},
        "PATCH /circles/{circle.id}": {"memberIds": []},
        "POST /contacts/match": {"emailHashes": [friend.email_hash for friend in friends], "phoneHashes": []},
    }
    url = path.format(user=user, friend=friends[0], circle=circles[0], trip=trips[0])
    headers = factory.create_auth_headers(user)

    with record_statements() as statements:
        client.request(method, url, json=bodies.get(f"{method} {path}"), headers=headers).raise_for_status()
    return len(statements)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/friends"),
        ("DELETE", "/friends/{friend.id}"),
        ("GET", "/friend-requests"),
        ("GET", "/circles"),
        ("POST", "/circles"),
        ("PATCH", "/circles/{circle.id}"),
        ("DELETE", "/circles/{circle.id}"),
        ("POST", "/contacts/match"),
        ("GET", "/documents"),
        ("GET", "/trips/{trip.id}/documents"),
        ("DELETE", "/trips/{trip.id}"),
        ("GET", "/calendar/{user.calendar_feed_token}.ics"),
        ("GET", "/me/export"),
        ("DELETE", "/me"),
    ],
)
def test_statement_count_is_independent_of_row_count(client, factory, method, path):
    expected = count_statements(client, factory, method=method, path=path, row_count=1)

    assert count_statements(client, factory, method=method, path=path, row_count=4) == expected
