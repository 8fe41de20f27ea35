import logging
from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.orm import Session

from coincide.context import AppContext
from coincide.emails.rendering import render_email
from coincide.invites.codes import build_invite_url
from coincide.invites.models import Invite, WaitlistEntry
from coincide.invites.service import find_invite_preview
from coincide.invites.waitlist import SEND_INVITE_TASK
from coincide.outbox.models import JobPayload
from coincide.outbox.runner import JobHandler, PeriodicTask

logger = logging.getLogger(__name__)


def send_waitlist_invite(context: AppContext, session: Session, payload: JobPayload) -> None:
    """E-mail the invite, unless its recipient has signed up since. The outbox retries until it expires."""
    entry = session.get(WaitlistEntry, payload["email"])
    if entry is None:
        return
    invite = find_invite_preview(session, code=payload["code"])
    if invite is None:
        logger.warning("A waitlist invite expired undelivered; its entry returns to status='waiting'")
        entry.status = "waiting"
        return
    email = render_email(
        "waitlist_invite",
        recipient=entry.email,
        subject="Your Coincide invite is here",
        code=invite.code,
        url=build_invite_url(context.settings, invite.code),
        expires_at=invite.expires_at,
    )
    context.adapters.email_sender.send_email(email)


def delete_expired_invites(context: AppContext) -> None:
    with context.begin_transaction() as session:
        session.execute(delete(Invite).where(Invite.used_at.is_(None), Invite.expires_at < func.now()))


JOB_HANDLERS: dict[str, JobHandler] = {SEND_INVITE_TASK: send_waitlist_invite}
PERIODIC_TASKS: dict[PeriodicTask, timedelta] = {delete_expired_invites: timedelta(hours=1)}
