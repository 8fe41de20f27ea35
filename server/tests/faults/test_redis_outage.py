from tests.auth.helpers import get_error, get_wrong_code, request_code, verify_code
from tests.deployment.main_job import obtain_emailed_code
from tests.faults.helpers import count_pushes


def test_save_during_outage_is_pushed_after_restart(deployment, users, ben):
    deployment.redis.stop()
    ben.create_trip()
    deployment.wait_for_log("celery.beat")

    deployment.redis.start()

    assert count_pushes(deployment, users) == [1, 1]


def test_flushing_queued_job_loses_no_push(deployment, users, ben):
    deployment.worker.stop()
    ben.create_trip()

    deployment.context.redis.flushall()
    deployment.worker.start()

    assert count_pushes(deployment, users) == [1, 1]


def test_running_worker_consumes_jobs_after_flush(deployment, users, ben):
    deployment.context.redis.flushall()

    ben.create_trip()

    assert count_pushes(deployment, users) == [1, 1]


def test_send_limit_is_enforced_during_outage(deployment):
    deployment.redis.stop()

    responses = [request_code(deployment.client) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_failure_limit_is_enforced_during_outage(deployment):
    deployment.redis.stop()
    for _ in range(2):
        wrong_code = get_wrong_code(obtain_emailed_code(deployment))
        for _ in range(5):
            verify_code(deployment.client, wrong_code)

    response = verify_code(deployment.client, obtain_emailed_code(deployment))

    assert get_error(response) == (429, "too_many_attempts")


def test_api_stays_ready_during_outage(deployment):
    deployment.redis.stop()

    response = deployment.client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"database": "ok", "redis": "unavailable"})
