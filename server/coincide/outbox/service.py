from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from coincide.outbox.models import JobPayload, OutboxJob


def enqueue_job(session: Session, *, task_name: str, payload: JobPayload) -> None:
    """Run the handler of `task_name` at least once, provided that `session` commits."""
    job = OutboxJob(id=uuid4(), task_name=task_name, payload=payload)
    session.add(job)
    get_enqueued_job_ids(session).append(job.id)


def get_enqueued_job_ids(session: Session) -> list[UUID]:
    job_ids: list[UUID] = session.info.setdefault("job_ids", [])
    return job_ids
