from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from coincide.context import AppContext
from coincide.notifications.service import notify_matches
from coincide.outbox.models import JobPayload
from coincide.outbox.runner import JobHandler, PeriodicTask
from coincide.overlaps.service import RECOMPUTE_TASK, record_new_matches


def recompute_overlaps(_context: AppContext, session: Session, payload: JobPayload) -> None:
    notify_matches(session, record_new_matches(session, user_id=UUID(payload["user_id"])))


JOB_HANDLERS: dict[str, JobHandler] = {RECOMPUTE_TASK: recompute_overlaps}
PERIODIC_TASKS: dict[PeriodicTask, timedelta] = {}
