"""The number of SQL statements of a request must not depend on the number of rows that it handles."""

from uuid import uuid4

import pytest

from coincide.documents.models import Document
from coincide.friends.models import FriendRequest
from coincide.trips.service import enqueue_overlap_job
from tests.factory import get_future_date
from tests.recorders import record_statements

ROUTES = [
    "GET /map",
    "GET /trips",
    "GET /overlaps",
    "GET /visits",
    "GET /friends",
    "GET /friend-requests",
    "GET /circles",
    "GET /documents",
    "GET /notifications",
    "GET /trips/{trip_id}/nearby",
    "GET /trips/{trip_id}/documents",
    "POST /contacts/match",
    "PATCH /trips/{trip_id}",
    "DELETE /trips/{trip_id}",
    "DELETE /me",
]


def insert_related_rows(factory, viewer, trip):
    """Insert one more row for each list that the viewer can read, and return the new friend."""
    friend = factory.create_user()
    factory.create_friendship(viewer, friend)
    factory.create_circle(owner=viewer, members=[friend])
    factory.create_circle(owner=friend, members=[viewer])
    factory.create_trip(owner=viewer)
    factory.create_trip(owner=friend)
    factory.create_trip(owner=friend, start_date=get_future_date(35), end_date=get_future_date(36))
    file_columns = {"file_key": str(uuid4()), "mime_type": "application/pdf", "byte_count": 1}
    factory.insert_rows(
        FriendRequest(sender_id=factory.create_user().id, recipient_id=viewer.id),
        Document(id=uuid4(), owner_id=viewer.id, trip_id=trip.id, type="visa", fields={}, **file_columns),
    )
    return friend


@pytest.fixture
def count_statements(client, context, factory, run_jobs):
    def count_route_statements(route, *, row_count):
        viewer = factory.create_user(home_city_id="PAR")
        trip = factory.create_trip(owner=viewer)
        friends = [insert_related_rows(factory, viewer, trip) for _ in range(row_count)]
        with context.begin_transaction() as session:
            enqueue_overlap_job(session, trip)
        run_jobs()
        method, path = route.format(trip_id=trip.id).split()
        bodies = {
            "POST": {"emailHashes": [friend.email_hash for friend in friends], "phoneHashes": []},
            "PATCH": {"title": "Reunion"},
        }
        headers = factory.create_auth_headers(viewer)
        with record_statements() as statements:
            client.request(method, path, json=bodies.get(method), headers=headers).raise_for_status()
        return len(statements)

    return count_route_statements


@pytest.mark.parametrize("route", ROUTES)
def test_statement_count_is_independent_of_row_count(count_statements, route):
    assert count_statements(route, row_count=4) == count_statements(route, row_count=1)
