from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from coincide.context import AppContext
from coincide.errors import NotFoundError
from coincide.notifications.models import NotificationKind
from coincide.notifications.pushes import push_batch
from coincide.notifications.service import PUSH_TASK, notify_friendship
from coincide.outbox.models import JobPayload
from coincide.outbox.runner import JobHandler, PeriodicTask
from coincide.users.locks import lock_users


def create_friendship_notification(
    _context: AppContext, session: Session, payload: JobPayload, *, kind: NotificationKind
) -> None:
    recipient_id, actor_id = UUID(payload["recipient_id"]), UUID(payload["actor_id"])
    try:
        lock_users(session, recipient_id, actor_id)
    except NotFoundError:
        # One of the accounts was deleted after the job was enqueued.
        return
    notify_friendship(session, kind=kind, recipient_id=recipient_id, actor_id=actor_id)


def send_push(context: AppContext, session: Session, payload: JobPayload) -> None:
    if push_sender := context.adapters.push_sender:
        recipient_id, batch_id = UUID(payload["recipient_id"]), UUID(payload["batch_id"])
        push_batch(session, push_sender=push_sender, recipient_id=recipient_id, batch_id=batch_id)


JOB_HANDLERS: dict[str, JobHandler] = {
    "notifications.friend_request": partial(create_friendship_notification, kind="friend_request"),
    "notifications.friend_added": partial(create_friendship_notification, kind="friend_added"),
    PUSH_TASK: send_push,
}
PERIODIC_TASKS: dict[PeriodicTask, timedelta] = {}
