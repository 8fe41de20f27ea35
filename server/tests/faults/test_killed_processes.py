import socket

import httpx2
import pytest

from dev.processes import HOST, TIMEOUT_SECONDS
from tests.documents.helpers import MULTIPART_FILE_START, MULTIPART_HEADERS, PDF_CONTENT, list_stored_files
from tests.faults.helpers import (
    count_files,
    count_pushes,
    interrupt_insert,
    prepare_trip_request,
    prepare_upload_request,
)


def test_write_interrupted_by_api_kill_is_applied_once_on_retry(deployment, users, ben):
    save_trip = prepare_trip_request(deployment, ben)

    attempt = interrupt_insert(
        deployment, table_name="outbox_jobs", send_request=save_trip, service=deployment.api
    )
    deployment.api.start()

    assert isinstance(attempt.exception(), httpx2.TransportError)
    assert ben.get_json("/trips") == []
    assert save_trip().status_code == 201
    assert count_pushes(deployment, users) == [1, 1]


def test_api_kill_between_file_write_and_commit_orphans_no_file(deployment, ben):
    upload = prepare_upload_request(deployment, ben)
    interrupt_insert(deployment, table_name="documents", send_request=upload, service=deployment.api)
    deployment.api.start()

    document_id = upload().json()["id"]

    assert len(list_stored_files(deployment.settings)) == 2
    assert count_files(deployment) == 1
    assert deployment.client.get(f"/documents/{document_id}/file", headers=ben.headers).content == PDF_CONTENT


def test_api_kill_during_upload_body_stores_nothing(deployment, ben):
    path = f"/trips/{deployment.factory.create_trip(owner=ben).id}/documents"

    def generate_body():
        # This exceeds the socket buffers, so the API is reading the body when it is killed.
        yield MULTIPART_FILE_START + PDF_CONTENT.ljust(14 * 1024 * 1024)
        deployment.api.stop()

    with pytest.raises(httpx2.TransportError):
        deployment.client.post(path, content=generate_body(), headers=ben.headers | MULTIPART_HEADERS)
    deployment.api.start()

    assert (ben.get_json("/documents"), count_files(deployment)) == ([], 0)


def test_worker_kill_during_transaction_loses_no_push(deployment, users, ben):
    interrupt_insert(
        deployment, table_name="notifications", send_request=ben.create_trip, service=deployment.worker
    )

    deployment.worker.start()

    assert count_pushes(deployment, users) == [1, 1]


def test_worker_kill_during_gateway_request_loses_no_push(deployment, users, ben):
    deployment.gateway.stop()
    with socket.create_server((HOST, deployment.gateway_port)) as unresponsive_gateway:
        unresponsive_gateway.settimeout(TIMEOUT_SECONDS)
        ben.create_trip()
        connection, _address = unresponsive_gateway.accept()
        with connection:
            deployment.worker.stop()

    deployment.start_services()

    assert count_pushes(deployment, users) == [1, 1]
