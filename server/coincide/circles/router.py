from uuid import UUID

from fastapi import APIRouter

from coincide.auth.dependencies import Caller
from coincide.circles import queries, service
from coincide.circles.schemas import Circle, CircleCreate, CircleUpdate
from coincide.circles.shared_trips import get_trip_viewer_ids, make_trips_private
from coincide.context import Context
from coincide.friends.service import emit_visibility_change
from coincide.users.locks import lock_user

router = APIRouter(tags=["circles"])


@router.get("/circles")
def list_circles(context: Context, caller: Caller) -> list[Circle]:
    with context.open_read_session() as session:
        return queries.list_circles(session, owner_id=caller.user_id)


@router.post("/circles", status_code=201)
def create_circle(context: Context, caller: Caller, body: CircleCreate) -> Circle:
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        circle = service.create_circle(session, owner_id=caller.user_id, fields=body)
        return queries.list_circles(session, owner_id=caller.user_id, circle_id=circle.id)[0]


@router.patch("/circles/{circle_id}")
def update_circle(context: Context, caller: Caller, circle_id: UUID, body: CircleUpdate) -> Circle:
    """Change the given fields. A member gets an event only if their visible trips change."""
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        circle = queries.get_own_circle(session, owner_id=caller.user_id, circle_id=circle_id)
        previous_viewer_ids = get_trip_viewer_ids(session, circle_id=circle_id)
        service.update_circle(session, circle=circle, changes=body)
        if affected_ids := previous_viewer_ids ^ get_trip_viewer_ids(session, circle_id=circle_id):
            emit_visibility_change(session, owner_id=caller.user_id, viewer_ids=affected_ids)
        return queries.list_circles(session, owner_id=caller.user_id, circle_id=circle_id)[0]


@router.delete("/circles/{circle_id}", status_code=204)
def delete_circle(context: Context, caller: Caller, circle_id: UUID) -> None:
    """Delete the circle and make its trips private."""
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        circle = queries.get_own_circle(session, owner_id=caller.user_id, circle_id=circle_id)
        if viewer_ids := get_trip_viewer_ids(session, circle_id=circle_id):
            make_trips_private(session, circle_id=circle_id)
            emit_visibility_change(session, owner_id=caller.user_id, viewer_ids=viewer_ids)
        service.delete_circle(session, circle=circle)
