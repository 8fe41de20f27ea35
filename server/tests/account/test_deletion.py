from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

import pytest
from sqlalchemy import MetaData, select, text

from coincide.auth.subjects import compute_hmac
from coincide.friends.models import FriendRequest
from coincide.invites.models import Invite, WaitlistEntry
from coincide.outbox.service import schedule_job
from coincide.users.locks import lock_user
from coincide.weather.models import ForecastRequest
from dev.processes import wait_until
from tests.documents.helpers import insert_document, list_stored_files, upload_document
from tests.factory import build_trip_body
from tests.recorders import record_events

PUSH_TOKEN = "push-token-of-deleted-user"
TABLES_WITHOUT_USER_DATA = {"weather_snapshots"}


@pytest.fixture
def user(signed_in_user):
    return signed_in_user


@pytest.fixture
def friend(factory, user):
    friend = factory.create_user(invited_by=user.id)
    factory.create_friendship(user, friend)
    return friend


@pytest.fixture
def rows_in_every_table(client, context, factory, run_jobs, user, friend):
    now = datetime.now(UTC)
    factory.insert_rows(
        FriendRequest(sender_id=user.id, recipient_id=factory.create_user().id),
        FriendRequest(sender_id=factory.create_user().id, recipient_id=user.id),
        Invite(code="SENT", inviter_id=user.id, used_by=friend.id, used_at=now, expires_at=now),
        Invite(code="USED", inviter_id=friend.id, used_by=user.id, used_at=now, expires_at=now),
        WaitlistEntry(email=user.email),
        ForecastRequest(city_id="LIS", user_id=user.id),
    )
    factory.create_trip(owner=friend, circle=factory.create_circle(owner=friend, members=[user]))
    trip = factory.create_trip(owner=user, circle=factory.create_circle(owner=user, members=[friend]))
    upload_document(client, trip)
    client.delete(f"/trips/{factory.create_trip(owner=user).id}")
    client.post("/trips", json=build_trip_body(), headers={"Idempotency-Key": "mutation-1"})
    client.post("/auth/code", json={"email": user.email})
    client.put("/devices", json={"token": PUSH_TOKEN, "platform": "ios"})
    run_jobs()
    with context.begin_transaction() as session:
        for payload in ({"recipient_id": str(user.id)}, {"email": user.email}):
            schedule_job(session, task_name="awaiting_retry", payload=payload, delay=timedelta(hours=1))


def read_all_tables(context):
    """Return the rows by table name. Reflection also finds the tables that later migrations add."""
    metadata = MetaData()
    with context.engine.connect() as connection:
        metadata.reflect(connection)
        return {
            name: [tuple(row) for row in connection.execute(select(table))]
            for name, table in metadata.tables.items()
        }


def find_tables_containing(context, *values):
    tables = read_all_tables(context)
    return [name for name, rows in tables.items() if any(str(value) in str(rows) for value in values)]


@pytest.mark.usefixtures("rows_in_every_table")
def test_no_table_holds_id_or_address_of_deleted_user(client, context, run_jobs, user):
    empty_tables = {name for name, rows in read_all_tables(context).items() if not rows}
    assert empty_tables <= TABLES_WITHOUT_USER_DATA

    client.delete("/me").raise_for_status()
    run_jobs()

    assert find_tables_containing(context, user.id, user.email, user.email_hash, PUSH_TOKEN) == []


def test_sign_in_code_is_deleted_but_attempts_are_kept(client, context, user):
    client.post("/auth/code", json={"email": user.email})

    client.delete("/me")

    assert find_tables_containing(context, compute_hmac(context.settings, user.email)) == ["sign_in_attempts"]


def test_only_files_of_deleted_user_are_removed(client, factory, settings, run_jobs, user, friend):
    insert_document(factory, factory.create_trip(owner=user))
    friend_document = insert_document(factory, factory.create_trip(owner=friend))

    client.delete("/me")
    run_jobs()

    assert list_stored_files(settings) == [friend_document.file_key]
    assert not Path(settings.storage_url, str(user.id)).exists()


@pytest.mark.usefixtures("rows_in_every_table")
def test_friend_keeps_own_trips(client, factory, friend):
    client.delete("/me")

    trips = client.get("/map", headers=factory.create_auth_headers(friend)).json()
    assert [trip["ownerId"] for trip in trips] == [str(friend.id)]


def test_token_of_other_device_is_revoked(client, factory, user):
    other_device_headers = factory.create_auth_headers(user)

    client.delete("/me")

    assert client.get("/me", headers=other_device_headers).status_code == 401


def test_events_reach_users_whose_view_changes(client, context, factory, user, friend):
    factory.create_circle(owner=friend, members=[user])
    request_recipient = factory.create_user()
    factory.insert_rows(FriendRequest(sender_id=user.id, recipient_id=request_recipient.id))

    with record_events(context) as events:
        client.delete("/me")

    assert events == {
        user.id: {"session"},
        friend.id: {"friends", "trips", "circles"},
        request_recipient.id: {"friends"},
    }


def test_deletion_does_not_deadlock_with_write_of_invitee(client, context, factory):
    inviter = factory.create_user(id=UUID(int=2))
    invitee = factory.create_user(id=UUID(int=1), invited_by=inviter.id)
    headers = factory.create_auth_headers(inviter)
    is_blocking = text(
        "SELECT bool_or(pg_backend_pid() = ANY(pg_blocking_pids(pid))) FROM pg_locks WHERE NOT granted"
    )

    with ThreadPoolExecutor() as executor, context.begin_transaction() as session:
        lock_user(session, invitee.id)
        deletion = executor.submit(client.delete, "/me", headers=headers)
        wait_until(lambda: session.scalar(is_blocking))
        lock_user(session, inviter.id)

    assert deletion.result().status_code == 204
