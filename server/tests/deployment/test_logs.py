"""The output of the production API and worker."""

import json
from contextlib import contextmanager

import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from coincide.users.contact_hash import hash_contact
from tests.api_user import ApiUser, create_api_friends
from tests.auth.helpers import EMAIL, request_code, verify_code
from tests.deployment.main_job import obtain_emailed_code
from tests.documents.helpers import PDF_CONTENT, upload_document


@pytest.fixture
def user(deployment):
    return ApiUser(deployment.client, deployment.factory, deployment.factory.create_user(email=EMAIL))


@contextmanager
def reject_writes(deployment, table_name):
    """Make PostgreSQL refuse each new row, with a DETAIL line that quotes the row."""
    with deployment.context.begin_transaction() as session:
        session.execute(text(f"ALTER TABLE {table_name} ADD CONSTRAINT rejection CHECK (false) NOT VALID"))
    try:
        yield
    finally:
        with deployment.context.begin_transaction() as session:
            session.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT rejection"))


def wait_for_record(deployment, substring):
    deployment.wait_for_log(substring)
    return next(json.loads(line) for line in deployment.read_log().splitlines() if substring in line)


def test_request_is_logged_with_id_and_route_template(deployment):
    request_id = deployment.client.get("/i/ABCDEFGHJK").headers["X-Request-ID"]

    record = wait_for_record(deployment, request_id)

    assert (record["method"], record["route"], record["status"]) == ("GET", "/i/{code}", 404)


def test_successful_requests_log_no_secret(deployment, user):
    client = deployment.client
    code = obtain_emailed_code(deployment)
    token = verify_code(client, code).json()["token"]
    invite_code = user.send_request("POST", "/invites")["code"]
    client.get(f"/i/{invite_code}?email={EMAIL}").raise_for_status()
    user.send_request("POST", "/contacts/match", {"emailHashes": [hash_contact(EMAIL)], "phoneHashes": []})
    trip = deployment.factory.create_trip(owner=user)
    upload_document(client, trip, fields={"confirmation": "QX7PLM"}, headers=user.headers).raise_for_status()
    feed_name = user.send_request("POST", "/me/calendar-feed")["url"].rpartition("/")[2]
    client.get(f"/calendar/{feed_name}").raise_for_status()
    deployment.wait_for_log("/calendar/")

    # The microseconds of a timestamp can equal the sign-in code.
    log = str([json.loads(line) | {"timestamp": None} for line in deployment.read_log().splitlines()])
    secrets = [code, token, user.token, invite_code, feed_name, EMAIL, hash_contact(EMAIL), "QX7PLM"]
    assert [secret for secret in [*secrets, *PDF_CONTENT.decode().splitlines()] if secret in log] == []


def test_websocket_handshake_logs_no_query(deployment, user):
    with connect(f"{deployment.websocket_url}?token={user.token}", proxy=None):
        assert user.token not in deployment.read_log()


def test_api_exception_is_logged_with_request_id_and_without_row(deployment, user):
    with reject_writes(deployment, "users"):
        response = deployment.client.patch("/me", json={"displayName": "Ben"}, headers=user.headers)

    record = wait_for_record(deployment, "CheckViolation")

    assert record["request_id"] == response.headers["X-Request-ID"]
    assert EMAIL not in deployment.read_log()


def test_worker_exception_is_logged_with_task_name_and_without_row(deployment):
    ana, ben = create_api_friends(deployment.client, deployment.factory)
    deployment.factory.create_trip(owner=ana)

    with reject_writes(deployment, "notifications"):
        ben.create_trip()
        record = wait_for_record(deployment, "CheckViolation")

    assert record["task_name"] == "overlaps.notify"
    assert str(ana.id) not in deployment.read_log()


def test_periodic_task_failure_is_logged(deployment):
    deployment.postgres.stop()

    record = wait_for_record(deployment, "Celery task failed")

    assert record["exceptions"][0]["type"] == "sqlalchemy.exc.OperationalError"


def test_smtp_rejection_is_logged_without_recipient(deployment, monkeypatch):
    monkeypatch.setattr(deployment.smtp_handler, "reply", f"550 <{EMAIL}> is unknown")

    request_code(deployment.client)

    deployment.wait_for_log("Sending an e-mail failed")
    assert EMAIL not in deployment.read_log()
