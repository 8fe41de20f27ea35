import re
import secrets

from fastapi import APIRouter, Response
from sqlalchemy import select

from coincide.auth.dependencies import Caller
from coincide.calendar_feed.schemas import CalendarFeed
from coincide.calendar_feed.serializer import serialize_calendar
from coincide.config import Settings
from coincide.context import Context
from coincide.errors import NotFoundError
from coincide.realtime.events import emit_change
from coincide.trips.queries import list_own_trips
from coincide.users.locks import lock_user
from coincide.users.models import User

TOKEN_BYTE_COUNT = 24
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")

router = APIRouter(tags=["calendar_feed"])


class CalendarFeedNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("calendar_feed_not_found", "The calendar feed token is unknown or was revoked")


@router.get("/me/calendar-feed")
def get_calendar_feed(context: Context, caller: Caller) -> CalendarFeed:
    with context.open_read_session() as session:
        token = session.scalar(select(User.calendar_feed_token).filter_by(id=caller.user_id))
    return build_calendar_feed(context.settings, token)


@router.post("/me/calendar-feed", status_code=201)
def create_calendar_feed(context: Context, caller: Caller) -> CalendarFeed:
    """Turn the subscription on. An existing URL is kept, so a repeated call breaks no subscriber."""
    with context.begin_transaction() as session:
        user = lock_user(session, caller.user_id)
        if user.calendar_feed_token is None:
            user.calendar_feed_token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
            emit_change(session, resource="profile", user_ids=[user.id])
        return build_calendar_feed(context.settings, user.calendar_feed_token)


@router.delete("/me/calendar-feed", status_code=204)
def revoke_calendar_feed(context: Context, caller: Caller) -> None:
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id).calendar_feed_token = None
        emit_change(session, resource="profile", user_ids=[caller.user_id])


@router.get(
    "/calendar/{token}.ics",
    response_class=Response,
    responses={200: {"content": {"text/calendar": {"schema": {"type": "string"}}}}},
)
def download_calendar(context: Context, token: str) -> Response:
    """Return the own trips of the user who holds `token`, as all-day events. Needs no sign-in."""
    # PostgreSQL rejects a text parameter that contains NUL.
    if not TOKEN_PATTERN.fullmatch(token):
        raise CalendarFeedNotFoundError
    with context.open_read_session() as session:
        owner_id = session.scalar(select(User.id).filter_by(calendar_feed_token=token))
        if owner_id is None:
            raise CalendarFeedNotFoundError
        trips = list_own_trips(session, owner_id=owner_id)
    headers = {"X-Robots-Tag": "noindex"}
    return Response(serialize_calendar(trips), media_type="text/calendar", headers=headers)


def build_calendar_feed(settings: Settings, token: str | None) -> CalendarFeed:
    return CalendarFeed(url=f"{settings.public_url}/calendar/{token}.ics" if token else None)
