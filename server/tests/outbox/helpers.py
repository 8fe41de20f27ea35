from sqlalchemy import func, select, update

from coincide.outbox.models import OutboxJob
from dev.processes import wait_until


def count_jobs(context):
    with context.begin_transaction() as session:
        return session.scalar(select(func.count(OutboxJob.id)))


def wait_for_empty_outbox(context):
    wait_until(lambda: count_jobs(context) == 0)


def drain_outbox(context):
    """Wait until the workers have run every job, including those scheduled for a later hour."""
    is_scheduled = (OutboxJob.attempt_count == 0) & (OutboxJob.run_after > func.now())
    with context.begin_transaction() as session:
        session.execute(update(OutboxJob).where(is_scheduled).values(run_after=func.now()))
    wait_for_empty_outbox(context)
