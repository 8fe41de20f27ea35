from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from coincide.context import AppContext
from coincide.notifications.service import notify_matches
from coincide.outbox.models import JobPayload
from coincide.outbox.runner import JobHandler, PeriodicTask
from coincide.outbox.service import enqueue_job
from coincide.overlaps.service import RECOMPUTE_TASK, get_unnotified_recipient_ids, record_new_matches

NOTIFY_TASK = "overlaps.notify"


def recompute_overlaps(_context: AppContext, session: Session, payload: JobPayload) -> None:
    """Enqueue one job per affected recipient.

    That job takes all of the recipient's matches, so queued jobs of two friends cannot split one change
    into two pushes.
    """
    for recipient_id in get_unnotified_recipient_ids(session, user_id=UUID(payload["user_id"])):
        enqueue_job(session, task_name=NOTIFY_TASK, payload={"recipient_id": str(recipient_id)})


def notify_recipient(_context: AppContext, session: Session, payload: JobPayload) -> None:
    recipient_id = UUID(payload["recipient_id"])
    if matches_by_record_id := record_new_matches(session, recipient_id=recipient_id):
        notify_matches(session, recipient_id=recipient_id, matches_by_record_id=matches_by_record_id)


JOB_HANDLERS: dict[str, JobHandler] = {RECOMPUTE_TASK: recompute_overlaps, NOTIFY_TASK: notify_recipient}
PERIODIC_TASKS: dict[PeriodicTask, timedelta] = {}
