from contextlib import suppress
from pathlib import Path
from unittest.mock import Mock
from uuid import uuid4

import pytest

from tests.database import count_checked_out_connections
from tests.documents.helpers import (
    disable_storage,
    insert_document,
    list_stored_files,
    upload_document,
)
from tests.outbox.helpers import make_jobs_due


@pytest.fixture
def run_all_jobs(context, run_jobs):
    def run_all_jobs():
        make_jobs_due(context)
        run_jobs()

    return run_all_jobs


@pytest.fixture
def call_after_write(adapters, monkeypatch):
    """Return a function that registers a callback between the next file write and its commit."""
    write_file = adapters.file_storage.write_file

    def register_callback(callback):
        def write_file_and_call(file_key, file):
            monkeypatch.setattr(adapters.file_storage, "write_file", write_file)
            write_file(file_key, file)
            callback()

        monkeypatch.setattr(adapters.file_storage, "write_file", write_file_and_call)

    return register_callback


def test_committed_file_is_kept(client, settings, trip, run_all_jobs):
    upload_document(client, trip)

    run_all_jobs()

    assert len(list_stored_files(settings)) == 1


def test_deleting_document_removes_only_its_file(client, factory, settings, trip, run_jobs):
    deleted_document, kept_document = insert_document(factory, trip), insert_document(factory, trip)

    client.delete(f"/documents/{deleted_document.id}")
    run_jobs()

    assert list_stored_files(settings) == [kept_document.file_key]


def test_deleting_trip_removes_only_its_documents(client, factory, settings, owner, trip, run_jobs):
    insert_document(factory, trip)
    insert_document(factory, trip)
    kept_document = insert_document(factory, factory.create_trip(owner=owner))

    client.delete(f"/trips/{trip.id}")
    run_jobs()

    assert list_stored_files(settings) == [kept_document.file_key]
    assert [document["id"] for document in client.get("/documents").json()] == [str(kept_document.id)]


def test_file_is_removed_after_crash_before_commit(client, settings, trip, call_after_write, run_all_jobs):
    call_after_write(Mock(side_effect=RuntimeError("crash")))
    with suppress(RuntimeError):
        upload_document(client, trip)
    assert len(list_stored_files(settings)) == 1

    run_all_jobs()

    assert list_stored_files(settings) == []


@pytest.mark.parametrize("path", ["/trips/{trip_id}", "/me"])
def test_file_is_removed_after_deletion_during_upload(
    client, settings, trip, call_after_write, run_all_jobs, path
):
    call_after_write(lambda: client.delete(path.format(trip_id=trip.id)))

    response = upload_document(client, trip)
    run_all_jobs()

    assert (response.status_code, list_stored_files(settings)) == (404, [])


def test_concurrent_replay_leaves_one_file(client, settings, trip, call_after_write, run_all_jobs):
    arguments = {"parts": {"id": str(uuid4())}, "headers": {"Idempotency-Key": "mutation-1"}}
    call_after_write(lambda: upload_document(client, trip, **arguments))

    document = upload_document(client, trip, **arguments).json()
    run_all_jobs()

    assert len(list_stored_files(settings)) == 1
    assert client.get(f"/documents/{document['id']}/file").status_code == 200


def test_upload_fails_if_cleanup_precedes_commit(client, trip, call_after_write, run_all_jobs):
    call_after_write(run_all_jobs)

    assert upload_document(client, trip).status_code == 503
    assert client.get("/documents").json() == []


def test_file_write_holds_no_database_connection(client, context, trip, call_after_write):
    connection_counts = []
    call_after_write(lambda: connection_counts.append(count_checked_out_connections(context)))

    upload_document(client, trip)

    assert connection_counts == [0]


def test_staging_file_of_interrupted_write_is_removed(adapters, settings):
    staging_path = Path(settings.storage_url, "owner", "file#1")
    staging_path.parent.mkdir()
    staging_path.touch()

    adapters.file_storage.delete_files(["owner/file"])

    assert list_stored_files(settings) == []


def test_upload_succeeds_on_retry_after_storage_failure(client, settings, trip):
    arguments = {"parts": {"id": str(uuid4())}, "headers": {"Idempotency-Key": "mutation-1"}}
    with disable_storage(settings):
        assert upload_document(client, trip, **arguments).status_code == 503

    assert upload_document(client, trip, **arguments).status_code == 201


def test_download_during_storage_failure_is_503(client, factory, settings, trip):
    document = insert_document(factory, trip)

    with disable_storage(settings):
        assert client.get(f"/documents/{document.id}/file").status_code == 503


def test_file_deletion_is_retried_after_storage_failure(client, factory, settings, trip, run_all_jobs):
    document = insert_document(factory, trip)
    with disable_storage(settings):
        client.delete(f"/documents/{document.id}")
        run_all_jobs()

    run_all_jobs()

    assert list_stored_files(settings) == []
