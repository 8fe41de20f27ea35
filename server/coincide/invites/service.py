"""Creation, look-up and revocation of invites."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from coincide.errors import ConflictError, NotFoundError
from coincide.invites.codes import generate_invite_code
from coincide.invites.models import Invite
from coincide.invites.schemas import InvitePreview
from coincide.realtime.events import emit_change
from coincide.users.models import User

INVITE_LIFETIME = timedelta(days=7)
MAX_OPEN_INVITES_PER_USER = 100

IS_OPEN = Invite.used_at.is_(None) & (Invite.expires_at > func.now())


class InviteInvalidError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("invite_invalid", "The invite is unknown, used, revoked or expired")


def create_member_invite(session: Session, *, inviter_id: UUID) -> Invite:
    """The caller holds the inviter's row lock."""
    open_count = session.execute(
        select(func.count()).where(Invite.inviter_id == inviter_id, IS_OPEN)
    ).scalar_one()
    if open_count >= MAX_OPEN_INVITES_PER_USER:
        raise ConflictError(
            "invite_limit_reached", f"A user may have at most {MAX_OPEN_INVITES_PER_USER} open invites"
        )
    emit_change(session, resource="invites", user_ids=[inviter_id])
    return insert_invite(session, inviter_id=inviter_id)


def insert_invite(session: Session, *, inviter_id: UUID | None) -> Invite:
    expires_at = datetime.now(UTC) + INVITE_LIFETIME
    invite = Invite(code=generate_invite_code(), inviter_id=inviter_id, expires_at=expires_at)
    session.add(invite)
    return invite


def list_open_invites(session: Session, *, inviter_id: UUID) -> list[Invite]:
    statement = select(Invite).where(Invite.inviter_id == inviter_id, IS_OPEN)
    return list(session.scalars(statement.order_by(Invite.created_at.desc())))


def find_invite_preview(session: Session, *, code: str) -> InvitePreview | None:
    """Return None unless the invite is open."""
    row = session.execute(
        select(Invite.code, Invite.expires_at, User.display_name.label("inviter_name"))
        .outerjoin(User, User.id == Invite.inviter_id)
        .where(Invite.code == code, IS_OPEN)
    ).first()
    return InvitePreview.model_validate(row) if row else None


def revoke_invite(session: Session, *, inviter_id: UUID, code: str) -> None:
    statement = delete(Invite).where(Invite.code == code, Invite.inviter_id == inviter_id, IS_OPEN)
    if session.scalar(statement.returning(Invite.code)) is None:
        raise InviteInvalidError
    emit_change(session, resource="invites", user_ids=[inviter_id])
