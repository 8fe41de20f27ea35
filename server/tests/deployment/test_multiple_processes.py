"""Two API processes and two workers that share moto's S3-compatible server."""

import sys
from io import BytesIO
from zipfile import ZipFile

import pytest

from dev.outbox_state import wait_for_empty_outbox
from dev.processes import HOST, reserve_port, run_api, run_process, run_worker, wait_for_port
from tests.deployment.main_job import verify_main_job
from tests.documents.helpers import PDF_CONTENT, upload_document
from tests.services.deployment import create_http_client, run_deployment

# These keep the AWS SDK inside moto from querying the instance metadata address.
AWS_ENVIRONMENT = {
    "AWS_ACCESS_KEY_ID": "test-key-id",
    "AWS_SECRET_ACCESS_KEY": "test-secret",
    "AWS_EC2_METADATA_DISABLED": "true",
}
# Larger than one chunk of a download.
FILE_CONTENT = PDF_CONTENT.ljust(1024 * 1024)


@pytest.fixture(scope="module")
def s3_client():
    port = reserve_port()
    command = [sys.executable, "-m", "moto.server", f"--host={HOST}", f"--port={port}"]
    with (
        run_process(command, AWS_ENVIRONMENT) as process,
        create_http_client(f"http://{HOST}:{port}") as client,
    ):
        wait_for_port(process, port)
        client.put("/documents").raise_for_status()
        yield client


@pytest.fixture(scope="module")
def deployment(s3_client, tmp_path_factory):
    environment = AWS_ENVIRONMENT | {
        "STORAGE_URL": "s3://documents/files",
        "STORAGE_ENDPOINT_URL": str(s3_client.base_url),
        "STORAGE_ACCESS_KEY_ID": "test-key-id",
        "STORAGE_SECRET_ACCESS_KEY": "test-secret",
    }
    with (
        run_deployment(tmp_path_factory.mktemp("deployment"), extra_environment=environment) as deployment,
        run_worker(deployment.settings, deployment.launch_options),
    ):
        deployment.wait_for_workers(2)
        yield deployment


@pytest.fixture(scope="module")
def second_client(deployment):
    with (
        run_api(deployment.settings, deployment.launch_options) as api,
        create_http_client(api.url) as client,
    ):
        yield client


def count_objects(s3_client):
    return s3_client.get("/documents?list-type=2").raise_for_status().text.count("<Key>")


def test_main_job_spans_api_processes(deployment, second_client):
    verify_main_job(deployment, deployment.client, second_client)


def test_document_round_trip_spans_api_processes(deployment, second_client, s3_client):
    owner = deployment.factory.create_user()
    headers = deployment.factory.create_auth_headers(owner)
    trip = deployment.factory.create_trip(owner=owner)

    document_id = upload_document(deployment.client, trip, content=FILE_CONTENT, headers=headers).json()["id"]
    assert count_objects(s3_client) == 1

    assert second_client.get(f"/documents/{document_id}/file", headers=headers).content == FILE_CONTENT

    export = ZipFile(BytesIO(second_client.get("/me/export", headers=headers).content))
    assert [export.read(name) for name in export.namelist() if name.endswith(".pdf")] == [FILE_CONTENT]

    second_client.delete(f"/documents/{document_id}", headers=headers).raise_for_status()
    wait_for_empty_outbox(deployment.context)
    assert count_objects(s3_client) == 0
