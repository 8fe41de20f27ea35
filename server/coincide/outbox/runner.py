"""Execution of outbox jobs, with exponential backoff after a failure."""

import logging
from collections.abc import Callable, Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from coincide.context import AppContext
from coincide.outbox.models import JobPayload, OutboxJob

JobHandler = Callable[[AppContext, Session, JobPayload], None]
PeriodicTask = Callable[[AppContext], None]

MAX_RETRY_DELAY_SECONDS = 600
MAX_JOBS_PER_POLL = 1000

logger = logging.getLogger(__name__)


def list_due_job_ids(context: AppContext) -> list[UUID]:
    statement = select(OutboxJob.id).where(OutboxJob.run_after <= func.now()).order_by(OutboxJob.run_after)
    with context.begin_transaction() as session:
        return list(session.scalars(statement.limit(MAX_JOBS_PER_POLL)))


def run_job(context: AppContext, *, job_id: UUID, handlers: Mapping[str, JobHandler]) -> None:
    """Run the handler and delete the job in one transaction, so a killed worker leaves the job due."""
    with context.begin_transaction() as session:
        job = session.scalar(
            select(OutboxJob)
            .where(OutboxJob.id == job_id, OutboxJob.run_after <= func.now())
            .with_for_update(skip_locked=True)
        )
        if job is None:
            return
        log_fields = {"task_name": job.task_name, "job_id": str(job_id)}
        try:
            with session.begin_nested():
                handlers[job.task_name](context, session, job.payload)
        except Exception:
            logger.exception("Outbox job failed", extra=log_fields)
            # session.info holds the events and job ids of the writes that were rolled back.
            session.info.clear()
            schedule_retry(session, job)
        else:
            session.delete(job)
            logger.info("Outbox job finished", extra=log_fields)


def schedule_retry(session: Session, job: OutboxJob) -> None:
    delay = timedelta(seconds=min(2**job.attempt_count, MAX_RETRY_DELAY_SECONDS))
    session.execute(
        update(OutboxJob)
        .where(OutboxJob.id == job.id)
        .values(attempt_count=job.attempt_count + 1, run_after=func.clock_timestamp() + delay)
    )
