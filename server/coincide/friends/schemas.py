from datetime import datetime
from uuid import UUID

from pydantic import Field

from coincide.cities.schemas import City
from coincide.schemas import RequestSchema, Schema


class Friend(Schema):
    id: UUID
    display_name: str
    home_city: City | None
    are_my_trips_hidden: bool
    created_at: datetime


class FriendUpdate(RequestSchema):
    are_my_trips_hidden: bool


class FriendRequest(Schema):
    """An incoming request. `userId` is the sender."""

    user_id: UUID
    display_name: str
    mutual_friend_count: int
    created_at: datetime


class FriendRequestCreate(RequestSchema):
    match_token: str = Field(max_length=1000)
