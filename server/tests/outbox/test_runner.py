from contextlib import suppress

from coincide.outbox.models import OutboxJob
from coincide.outbox.runner import list_due_job_ids, run_job
from coincide.outbox.service import enqueue_job, get_enqueued_job_ids
from coincide.users.models import User
from tests.database import list_rows


def insert_job(context):
    with context.begin_transaction() as session:
        enqueue_job(session, task_name="sample", payload={"key": "value"})
    return get_enqueued_job_ids(session)[0]


def insert_user_and_raise(_context, session, _payload):
    session.add(User(email="ana@example.com", display_name="Ana"))
    session.flush()
    raise ConnectionError


def test_job_delivered_twice_runs_once(context):
    job_id = insert_job(context)
    payloads = []
    handlers = {"sample": lambda _context, _session, payload: payloads.append(payload)}

    run_job(context, job_id=job_id, handlers=handlers)
    run_job(context, job_id=job_id, handlers=handlers)

    assert payloads == [{"key": "value"}]


def test_failed_job_is_kept_and_delayed(context):
    run_job(context, job_id=insert_job(context), handlers={"sample": insert_user_and_raise})

    [job] = list_rows(context, OutboxJob)
    assert job.attempt_count == 1
    assert (job.run_after - job.created_at).total_seconds() >= 1


def test_failed_job_rolls_back_its_writes(context):
    run_job(context, job_id=insert_job(context), handlers={"sample": insert_user_and_raise})

    assert list_rows(context, User) == []


def test_rolled_back_transaction_leaves_no_job(context):
    with suppress(ValueError), context.begin_transaction() as session:
        enqueue_job(session, task_name="sample", payload={})
        raise ValueError

    assert list_due_job_ids(context) == []
