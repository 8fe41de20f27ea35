from fastapi import APIRouter

from coincide.auth.dependencies import Caller
from coincide.context import Context
from coincide.errors import UnauthorizedError
from coincide.friends.service import get_friend_ids
from coincide.realtime.events import emit_change
from coincide.users import service
from coincide.users.locks import lock_user
from coincide.users.models import User
from coincide.users.schemas import Profile, ProfileUpdate

FIELDS_VISIBLE_TO_FRIENDS = {"display_name", "home_city_id"}

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(context: Context, caller: Caller) -> Profile:
    with context.open_read_session() as session:
        user = session.get(User, caller.user_id)
        if user is None:
            raise UnauthorizedError("The account was deleted during the request")
        return Profile.model_validate(user)


@router.patch("/me")
def update_profile(context: Context, caller: Caller, body: ProfileUpdate) -> Profile:
    """Change the given fields. Errors: `city_unknown`, `phone_number_invalid`."""
    with context.begin_transaction() as session:
        user = lock_user(session, caller.user_id)
        changed_fields = service.update_profile(session, user=user, changes=body)
        if changed_fields & FIELDS_VISIBLE_TO_FRIENDS:
            friend_ids = get_friend_ids(session, user_id=user.id)
            emit_change(session, resource="friends", user_ids=friend_ids)
            emit_change(session, resource="trips", user_ids=[user.id, *friend_ids])
        return Profile.model_validate(user)
