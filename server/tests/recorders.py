"""Context managers that record the side effects of the requests in their block."""

from collections import defaultdict
from contextlib import contextmanager

from sqlalchemy import Engine, event, select

from coincide.outbox.models import OutboxJob
from coincide.realtime.events import ChangeEvent, get_event_channel


@contextmanager
def record_events(context):
    """Yield a mapping that holds the published resource names by user id once the block ends."""
    resources_by_user_id = defaultdict(set)
    with context.redis.pubsub() as subscription:
        subscription.subscribe(get_event_channel(context.settings))
        subscription.get_message(timeout=5)
        yield resources_by_user_id
        # Redis replies in order, so the pong follows the last event.
        subscription.ping()
        while (message := subscription.get_message(timeout=5))["type"] == "message":
            change = ChangeEvent.model_validate_json(message["data"])
            for user_id in change.user_ids:
                resources_by_user_id[user_id].add(change.resource)


@contextmanager
def record_statements():
    """Yield a list that receives the text of each SQL statement."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", append_statement)


@contextmanager
def record_jobs(context):
    """Yield a list that holds the task name and payload of each new outbox job once the block ends."""
    jobs = []
    with context.begin_transaction() as session:
        previous_ids = session.scalars(select(OutboxJob.id)).all()
    yield jobs
    with context.begin_transaction() as session:
        new_jobs = session.scalars(select(OutboxJob).where(OutboxJob.id.not_in(previous_ids)))
        jobs.extend((job.task_name, job.payload) for job in new_jobs)
