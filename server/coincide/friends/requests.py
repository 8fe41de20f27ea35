"""Friend request writes. The caller holds the row locks of both users."""

from uuid import UUID

from sqlalchemy.orm import Session

from coincide.errors import NotFoundError
from coincide.friends.models import FriendRequest
from coincide.friends.service import create_friendship, find_friendship
from coincide.outbox.service import enqueue_job
from coincide.realtime.events import emit_change


def send_friend_request(session: Session, *, sender_id: UUID, recipient_id: UUID) -> None:
    """Store a request, or create the friendship if the recipient has also sent one.

    A repeated request does nothing, so the sender cannot tell a declined request from a pending one.
    """
    friendship = find_friendship(session, user_id=sender_id, friend_id=recipient_id)
    if friendship and friendship.status == "active":
        return
    if session.get(FriendRequest, (sender_id, recipient_id)):
        return
    if session.get(FriendRequest, (recipient_id, sender_id)):
        create_friendship(session, user_id=sender_id, friend_id=recipient_id)
        return
    session.add(FriendRequest(sender_id=sender_id, recipient_id=recipient_id))
    emit_change(session, resource="friends", user_ids=[recipient_id])
    payload = {"recipient_id": str(recipient_id), "actor_id": str(sender_id)}
    enqueue_job(session, task_name="notifications.friend_request", payload=payload)


def accept_friend_request(session: Session, *, sender_id: UUID, recipient_id: UUID) -> None:
    get_pending_request(session, sender_id=sender_id, recipient_id=recipient_id)
    create_friendship(session, user_id=recipient_id, friend_id=sender_id)


def decline_friend_request(session: Session, *, sender_id: UUID, recipient_id: UUID) -> None:
    get_pending_request(session, sender_id=sender_id, recipient_id=recipient_id).status = "declined"
    emit_change(session, resource="friends", user_ids=[recipient_id])


def get_pending_request(session: Session, *, sender_id: UUID, recipient_id: UUID) -> FriendRequest:
    request = session.get(FriendRequest, (sender_id, recipient_id))
    if request is None or request.status != "pending":
        raise NotFoundError("friend_request_not_found", f"user_id={sender_id} has no pending request")
    return request
