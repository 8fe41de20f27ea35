import pytest

from tests.auth.helpers import get_error
from tests.faults.helpers import count_pushes, interrupt_insert, prepare_trip_request


@pytest.mark.parametrize("path", ["/trips", "/health/ready"])
def test_request_during_outage_answers_503(deployment, ben, path):
    deployment.postgres.stop()

    response = deployment.client.get(path, headers=ben.headers)

    assert get_error(response) == (503, "service_unavailable")


def test_first_request_after_restart_returns_acknowledged_write(deployment, ben):
    trip_id = ben.create_trip()

    deployment.postgres.stop()
    deployment.postgres.start()

    assert [trip["id"] for trip in ben.get_json("/trips")] == [trip_id]


def test_write_interrupted_by_restart_is_applied_once_on_retry(deployment, users, ben):
    save_trip = prepare_trip_request(deployment, ben)

    attempt = interrupt_insert(
        deployment, table_name="outbox_jobs", send_request=save_trip, service=deployment.postgres
    )
    deployment.postgres.start()

    assert get_error(attempt.result()) == (503, "service_unavailable")
    assert save_trip().status_code == 201
    assert count_pushes(deployment, users) == [1, 1]


def test_job_interrupted_by_restart_loses_no_push(deployment, users, ben):
    interrupt_insert(
        deployment, table_name="notifications", send_request=ben.create_trip, service=deployment.postgres
    )

    deployment.postgres.start()

    assert count_pushes(deployment, users) == [1, 1]
