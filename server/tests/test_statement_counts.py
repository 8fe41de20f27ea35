"""The number of SQL statements of a request must not depend on the number of rows that it handles."""

import pytest

from coincide.friends.models import FriendRequest
from coincide.users.overlap_jobs import enqueue_overlap_recomputation
from tests.documents.helpers import insert_document
from tests.factory import get_future_date
from tests.recorders import record_statements

ROUTES = [
    "GET /map",
    "GET /trips",
    "PATCH /trips/{trip.id}",
    "DELETE /trips/{trip.id}",
    "GET /trips/{trip.id}/nearby",
    "GET /trips/{trip.id}/documents",
    "GET /documents",
    "GET /overlaps",
    "GET /visits",
    "GET /notifications",
    "GET /friends",
    "DELETE /friends/{friend.id}",
    "GET /friend-requests",
    "GET /circles",
    "POST /circles",
    "PATCH /circles/{circle.id}",
    "DELETE /circles/{circle.id}",
    "POST /contacts/match",
    "GET /calendar/{user.calendar_feed_token}.ics",
    "GET /me/export",
    "DELETE /me",
]


def insert_related_rows(factory, *, user, friend, circle, trip):
    """Insert one more row for each list that `user` can read."""
    factory.create_friendship(user, friend)
    factory.create_circle(owner=user, members=[friend])
    factory.create_circle(owner=friend, members=[user])
    factory.create_trip(owner=user, circle=circle)
    factory.create_trip(owner=friend)
    factory.create_trip(owner=friend, start_date=get_future_date(35), end_date=get_future_date(36))
    factory.insert_rows(FriendRequest(sender_id=factory.create_user().id, recipient_id=user.id))
    insert_document(factory, trip)


def build_bodies_by_route(friends):
    return {
        "PATCH /trips/{trip.id}": {"title": "Reunion"},
        "POST /circles": {"name": "Uni", "memberIds": [str(friend.id) for friend in friends]},
        "PATCH /circles/{circle.id}": {"memberIds": []},
        "POST /contacts/match": {"emailHashes": [friend.email_hash for friend in friends], "phoneHashes": []},
    }


@pytest.fixture
def count_statements(client, context, factory, run_jobs):
    def count_route_statements(route, *, row_count):
        user = factory.create_user(home_city_id="PAR", calendar_feed_token=f"token{row_count}")
        friends = [factory.create_user(home_city_id="LIS") for _ in range(row_count)]
        circle = factory.create_circle(owner=user, members=friends)
        trip = factory.create_trip(owner=user, circle=circle)
        for friend in friends:
            insert_related_rows(factory, user=user, friend=friend, circle=circle, trip=trip)
        with context.begin_transaction() as session:
            enqueue_overlap_recomputation(session, user_id=user.id)
        run_jobs()
        method, path = route.format(user=user, friend=friends[0], circle=circle, trip=trip).split()
        body = build_bodies_by_route(friends).get(route)
        headers = factory.create_auth_headers(user)
        with record_statements() as statements:
            client.request(method, path, json=body, headers=headers).raise_for_status()
        return len(statements)

    return count_route_statements


@pytest.mark.parametrize("route", ROUTES)
def test_statement_count_is_independent_of_row_count(count_statements, route):
    assert count_statements(route, row_count=4) == count_statements(route, row_count=1)
