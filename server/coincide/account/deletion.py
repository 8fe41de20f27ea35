"""Account deletion. Foreign key cascades remove every row that this module does not name."""

from sqlalchemy import Text, cast, delete, or_, select
from sqlalchemy.orm import Session

from coincide.auth.models import SignInCode
from coincide.auth.subjects import compute_hmac
from coincide.circles.service import remove_from_circles
from coincide.config import Settings
from coincide.documents.service import DELETE_USER_FILES_TASK
from coincide.friends.models import FriendRequest
from coincide.friends.service import get_friend_ids
from coincide.invites.waitlist import delete_waitlist_entry
from coincide.outbox.models import OutboxJob
from coincide.outbox.service import enqueue_job
from coincide.realtime.events import emit_change
from coincide.users.models import User


def delete_account(session: Session, *, settings: Settings, user: User) -> None:
    """The caller holds the row lock of `user`.

    Sign-in attempts hold only an HMAC and stay until they expire, so a deletion resets no limit.
    """
    friend_ids = get_friend_ids(session, user_id=user.id)
    request_recipient_ids = session.scalars(
        select(FriendRequest.recipient_id).filter_by(sender_id=user.id, status="pending")
    )
    emit_change(session, resource="session", user_ids=[user.id])
    emit_change(session, resource="friends", user_ids=[*friend_ids, *request_recipient_ids])
    emit_change(session, resource="trips", user_ids=friend_ids)
    remove_from_circles(session, owner_ids=friend_ids, member_id=user.id)

    delete_pending_jobs(session, user=user)
    delete_waitlist_entry(session, email=user.email)
    session.execute(delete(SignInCode).filter_by(email_hmac=compute_hmac(settings, user.email)))
    session.delete(user)
    enqueue_job(session, task_name=DELETE_USER_FILES_TASK, payload={"user_id": str(user.id)})


def delete_pending_jobs(session: Session, *, user: User) -> None:
    """Delete the jobs that have the user's id or address as a payload value. A running job is skipped."""
    payload_text = cast(OutboxJob.payload, Text)
    # The quotes exclude file keys, which start with the id: their deletion jobs must still run.
    conditions = [payload_text.contains(f'"{value}"', autoescape=True) for value in (user.id, user.email)]
    job_ids = select(OutboxJob.id).where(or_(*conditions)).with_for_update(skip_locked=True)
    session.execute(delete(OutboxJob).where(OutboxJob.id.in_(job_ids)))
