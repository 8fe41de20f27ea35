"""Contact matching. The uploaded hashes are only query parameters: never store or log them."""

from uuid import UUID

from sqlalchemy import ARRAY, Label, Text, any_, case, exists, literal, or_, select
from sqlalchemy.orm import Session

from coincide.config import Settings
from coincide.contacts.schemas import ContactMatch, ContactMatchRequest
from coincide.friends.match_tokens import create_match_token
from coincide.friends.models import FriendRequest, Friendship
from coincide.friends.queries import select_mutual_friend_count
from coincide.users.models import User


def match_contacts(
    session: Session, *, settings: Settings, user_id: UUID, contacts: ContactMatchRequest
) -> list[ContactMatch]:
    statement = (
        select(
            User.id,
            User.display_name,
            User.email_hash,
            User.phone_hash,
            select_mutual_friend_count(user_id),
            select_match_status(user_id),
        )
        .where(
            User.is_discoverable,
            User.id != user_id,
            or_(
                User.email_hash == any_(literal(contacts.email_hashes, ARRAY(Text))),
                User.phone_hash == any_(literal(contacts.phone_hashes, ARRAY(Text))),
            ),
        )
        .order_by(User.display_name, User.id)
    )
    email_hashes, phone_hashes = set(contacts.email_hashes), set(contacts.phone_hashes)
    return [
        ContactMatch(
            user_id=row.id,
            display_name=row.display_name,
            matched_hashes=[*(email_hashes & {row.email_hash}), *(phone_hashes & {row.phone_hash})],
            matched_by="email" if row.email_hash in email_hashes else "phone",
            mutual_friend_count=row.mutual_friend_count,
            status=row.status,
            match_token=create_match_token(settings, sender_id=user_id, recipient_id=row.id),
        )
        for row in session.execute(statement)
    ]


def select_match_status(user_id: UUID) -> Label[str]:
    """Select the relation of `user_id` to each `User` row. A declined request still reads "requested"."""
    is_friend = exists().where(
        Friendship.user_id == user_id, Friendship.friend_id == User.id, Friendship.status == "active"
    )
    is_requested = exists().where(FriendRequest.sender_id == user_id, FriendRequest.recipient_id == User.id)
    return case((is_friend, "friend"), (is_requested, "requested"), else_="none").label("status")
