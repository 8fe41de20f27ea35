from sqlalchemy import func, update

from coincide.outbox.models import OutboxJob
from dev.outbox_state import wait_for_empty_outbox
from tests.database import update_rows


def make_jobs_due(context):
    update_rows(context, OutboxJob, run_after=func.now())


def drain_outbox(context):
    """Wait until the workers have run every job, including those scheduled for a later hour."""
    is_scheduled = (OutboxJob.attempt_count == 0) & (OutboxJob.run_after > func.now())
    with context.begin_transaction() as session:
        session.execute(update(OutboxJob).where(is_scheduled).values(run_after=func.now()))
    wait_for_empty_outbox(context)
