from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier

from dev.processes import wait_until
from tests.documents.helpers import list_stored_files, upload_document
from tests.factory import build_trip_body
from tests.outbox.helpers import drain_outbox


def interrupt_insert(deployment, *, table_name, send_request, service):
    """Stop `service` while the INSERT into `table_name` that `send_request` causes waits for a lock.

    Return the future of `send_request`.
    """
    waiting_writes = "SELECT 1 FROM pg_locks WHERE NOT granted AND mode = 'RowExclusiveLock'"
    with (
        ThreadPoolExecutor() as executor,
        closing(psycopg.connect(deployment.settings.database_url)) as connection,
    ):
        connection.execute(SQL("LOCK TABLE {} IN SHARE MODE").format(Identifier(table_name)))
        future = executor.submit(send_request)
        wait_until(lambda: connection.execute(waiting_writes).fetchone())
        service.stop()
    return future


def prepare_trip_request(deployment, user):
    """Return a function that sends the same mutation on each call, as the app's queue does."""
    body = build_trip_body()
    headers = user.headers | {"Idempotency-Key": str(uuid4())}
    return lambda: deployment.client.post("/trips", json=body, headers=headers)


def prepare_upload_request(deployment, user):
    trip = deployment.factory.create_trip(owner=user)
    parts = {"id": str(uuid4())}
    headers = user.headers | {"Idempotency-Key": str(uuid4())}
    return lambda: upload_document(deployment.client, trip, parts=parts, headers=headers)


def count_pushes(deployment, users):
    drain_outbox(deployment.context)
    return [sum(push["tokens"] == [str(user.id)] for push in deployment.pushes) for user in users]


def count_files(deployment):
    drain_outbox(deployment.context)
    return len(list_stored_files(deployment.settings))
