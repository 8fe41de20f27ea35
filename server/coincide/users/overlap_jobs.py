from uuid import UUID

from sqlalchemy.orm import Session

from coincide.outbox.service import enqueue_job


def enqueue_overlap_recomputation(session: Session, *, user_id: UUID) -> None:
    """The task name is a literal, because the overlaps package depends on the packages that call this."""
    enqueue_job(session, task_name="overlaps.recompute", payload={"user_id": str(user_id)})
