from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session

from coincide.auth.dependencies import Caller
from coincide.circles.service import remove_from_circles
from coincide.context import Context
from coincide.friends import queries, requests, service
from coincide.friends.match_tokens import MatchTokenInvalidError, verify_match_token
from coincide.friends.schemas import Friend, FriendRequest, FriendRequestCreate, FriendUpdate
from coincide.trips.models import Trip
from coincide.trips.visibility import select_visible_trips
from coincide.users.locks import lock_caller_and_user, lock_users

router = APIRouter(tags=["friends"])


@router.get("/friends")
def list_friends(context: Context, caller: Caller) -> list[Friend]:
    with context.open_read_session() as session:
        return queries.list_friends(session, user_id=caller.user_id)


@router.patch("/friends/{user_id}")
def update_friend(context: Context, caller: Caller, user_id: UUID, body: FriendUpdate) -> Friend:
    """Hide or show the caller's trips. The friend gets an event only if their visible trips change."""
    with context.begin_transaction() as session:
        lock_caller_and_user(session, caller_id=caller.user_id, user_id=user_id)
        had_visible_trip = has_visible_trip(session, owner_id=caller.user_id, viewer_id=user_id)
        service.set_trips_hidden(
            session, owner_id=caller.user_id, friend_id=user_id, is_hidden=body.are_my_trips_hidden
        )
        if has_visible_trip(session, owner_id=caller.user_id, viewer_id=user_id) != had_visible_trip:
            service.emit_visibility_change(session, owner_id=caller.user_id, viewer_ids=[user_id])
        return queries.list_friends(session, user_id=caller.user_id, friend_id=user_id)[0]


@router.delete("/friends/{user_id}", status_code=204)
def remove_friend(context: Context, caller: Caller, user_id: UUID) -> None:
    """End the friendship in both directions and remove each user from the other's circles."""
    with context.begin_transaction() as session:
        lock_caller_and_user(session, caller_id=caller.user_id, user_id=user_id)
        service.remove_friend(session, user_id=caller.user_id, friend_id=user_id)
        remove_from_circles(session, owner_ids=[caller.user_id], member_id=user_id)
        remove_from_circles(session, owner_ids=[user_id], member_id=caller.user_id)


@router.get("/friend-requests")
def list_friend_requests(context: Context, caller: Caller) -> list[FriendRequest]:
    """List the incoming pending requests, newest first."""
    with context.open_read_session() as session:
        return queries.list_friend_requests(session, recipient_id=caller.user_id)


@router.post("/friend-requests", status_code=204)
def send_friend_request(context: Context, caller: Caller, body: FriendRequestCreate) -> None:
    """Send a request to a contact match. The response is the same after a decline."""
    recipient_id = verify_match_token(context.settings, sender_id=caller.user_id, token=body.match_token)
    with context.begin_transaction() as session:
        _sender, recipient = lock_users(session, caller.user_id, recipient_id)
        if not recipient.is_discoverable:
            raise MatchTokenInvalidError
        requests.send_friend_request(session, sender_id=caller.user_id, recipient_id=recipient_id)


@router.post("/friend-requests/{user_id}/accept", status_code=204)
def accept_friend_request(context: Context, caller: Caller, user_id: UUID) -> None:
    with context.begin_transaction() as session:
        lock_caller_and_user(session, caller_id=caller.user_id, user_id=user_id)
        requests.accept_friend_request(session, sender_id=user_id, recipient_id=caller.user_id)


@router.delete("/friend-requests/{user_id}", status_code=204)
def decline_friend_request(context: Context, caller: Caller, user_id: UUID) -> None:
    """Decline without telling the sender, and ignore their later requests."""
    with context.begin_transaction() as session:
        lock_caller_and_user(session, caller_id=caller.user_id, user_id=user_id)
        requests.decline_friend_request(session, sender_id=user_id, recipient_id=caller.user_id)


def has_visible_trip(session: Session, *, owner_id: UUID, viewer_id: UUID) -> bool:
    visible_trips = select_visible_trips(viewer_id).where(Trip.owner_id == owner_id)
    return session.execute(select(visible_trips.exists())).scalar_one()
