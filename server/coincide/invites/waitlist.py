from sqlalchemy import delete, exists, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from coincide.invites.models import WaitlistEntry
from coincide.invites.service import insert_invite
from coincide.outbox.service import enqueue_job
from coincide.users.models import User

SEND_INVITE_TASK = "invites.send_waitlist_invite"


def add_waitlist_entry(session: Session, *, email: str) -> None:
    """Add `email` unless it is a member's. A waiting entry keeps its position; an invited one goes last."""
    non_member_email = select(literal(email)).where(~exists().where(User.email == email))
    statement = insert(WaitlistEntry).from_select([WaitlistEntry.email], non_member_email)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[WaitlistEntry.email],
            set_=dict(statement.excluded),
            where=WaitlistEntry.status == "invited",
        )
    )


def delete_waitlist_entry(session: Session, *, email: str) -> None:
    session.execute(delete(WaitlistEntry).filter_by(email=email))


def admit_waitlist_entries(session: Session, *, max_count: int) -> int:
    """Enqueue an invite e-mail for the `max_count` oldest waiting entries, and return the entry count."""
    entries = session.scalars(
        select(WaitlistEntry)
        .filter_by(status="waiting")
        .order_by(WaitlistEntry.created_at)
        .limit(max_count)
        .with_for_update()
    ).all()
    for entry in entries:
        entry.status = "invited"
        invite = insert_invite(session, inviter_id=None)
        enqueue_job(session, task_name=SEND_INVITE_TASK, payload={"email": entry.email, "code": invite.code})
    return len(entries)
