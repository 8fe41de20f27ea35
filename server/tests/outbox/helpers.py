from sqlalchemy import func, select

from coincide.outbox.models import OutboxJob
from dev.processes import wait_until


def count_jobs(context):
    with context.begin_transaction() as session:
        return session.scalar(select(func.count(OutboxJob.id)))


def wait_for_empty_outbox(context):
    wait_until(lambda: count_jobs(context) == 0)
