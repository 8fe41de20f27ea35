"""Use of an invite by a new user or an existing member."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from coincide.friends.models import FriendRequest
from coincide.friends.requests import send_friend_request
from coincide.friends.service import create_friendship, find_friendship
from coincide.invites.models import Invite
from coincide.invites.schemas import InviteRedemption, RedemptionOutcome
from coincide.invites.service import IS_OPEN, InviteInvalidError
from coincide.invites.waitlist import delete_waitlist_entry
from coincide.realtime.events import emit_change
from coincide.users.locks import lock_users
from coincide.users.models import User


def admit_user(session: Session, *, user: User, code: str) -> None:
    """Insert the new `user` and consume the invite for them."""
    session.add(user)
    session.flush()
    invite = lock_open_invite(session, code=code, user_id=user.id)
    user.invited_by = invite.inviter_id
    consume_invite(session, invite=invite, user_id=user.id)
    delete_waitlist_entry(session, email=user.email)


def redeem_invite(session: Session, *, code: str, user_id: UUID) -> InviteRedemption:
    invite = lock_open_invite(session, code=code, user_id=user_id)
    if invite.inviter_id is None:
        return InviteRedemption(outcome="already_member", inviter_name=None)
    inviter = session.get_one(User, invite.inviter_id)
    outcome = determine_outcome(session, inviter_id=inviter.id, user_id=user_id)
    if outcome == "befriended":
        consume_invite(session, invite=invite, user_id=user_id)
    elif outcome == "requested":
        send_friend_request(session, sender_id=user_id, recipient_id=inviter.id)
    return InviteRedemption(outcome=outcome, inviter_name=inviter.display_name)


def determine_outcome(session: Session, *, inviter_id: UUID, user_id: UUID) -> RedemptionOutcome:
    if inviter_id == user_id:
        return "own_invite"
    friendship = find_friendship(session, user_id=inviter_id, friend_id=user_id)
    if friendship is None:
        return "befriended"
    if friendship.status == "active":
        return "already_friends"
    has_inviter_sent_request = session.get(FriendRequest, (inviter_id, user_id)) is not None
    return "requested" if friendship.is_removed_by_user and not has_inviter_sent_request else "befriended"


def lock_open_invite(session: Session, *, code: str, user_id: UUID) -> Invite:
    """Lock the user and the inviter, then the invite. Account deletion locks in the same order."""
    statement = select(Invite).where(Invite.code == code, IS_OPEN)
    if inviter_id := session.scalar(statement.with_only_columns(Invite.inviter_id)):
        lock_users(session, user_id, inviter_id)
    invite = session.scalar(statement.with_for_update())
    if invite is None:
        raise InviteInvalidError
    return invite


def consume_invite(session: Session, *, invite: Invite, user_id: UUID) -> None:
    invite.used_at = datetime.now(UTC)
    invite.used_by = user_id
    if invite.inviter_id is not None:
        create_friendship(session, user_id=user_id, friend_id=invite.inviter_id)
        emit_change(session, resource="invites", user_ids=[invite.inviter_id])


def is_invite_used_by(session: Session, *, code: str, user_id: UUID) -> bool:
    return session.scalar(select(Invite.used_by).filter_by(code=code)) == user_id
