from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func
from sqlalchemy.orm import Session

from coincide.outbox.models import JobPayload, OutboxJob


def enqueue_job(session: Session, *, task_name: str, payload: JobPayload) -> None:
    """Run the handler of `task_name` at least once, provided that `session` commits."""
    job = OutboxJob(id=uuid4(), task_name=task_name, payload=payload)
    session.add(job)
    get_enqueued_job_ids(session).append(job.id)


def schedule_job(session: Session, *, task_name: str, payload: JobPayload, delay: timedelta) -> UUID:
    """Insert a job that the periodic outbox poll dispatches after `delay`, and return its id."""
    job = OutboxJob(id=uuid4(), task_name=task_name, payload=payload, run_after=func.now() + delay)
    session.add(job)
    return job.id


def cancel_job(session: Session, *, job_id: UUID) -> bool:
    """Delete a scheduled job. Return False if a worker has already run it, even without success."""
    statement = delete(OutboxJob).filter_by(id=job_id, attempt_count=0).returning(OutboxJob.id)
    return session.scalar(statement) is not None


def get_enqueued_job_ids(session: Session) -> list[UUID]:
    job_ids: list[UUID] = session.info.setdefault("job_ids", [])
    return job_ids
