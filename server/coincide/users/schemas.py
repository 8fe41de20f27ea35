from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from coincide.cities.schemas import City, CityId
from coincide.schemas import NOT_BLANK, SINGLE_LINE, RequestSchema, Schema
from coincide.users.models import Units

DisplayName = Annotated[str, Field(min_length=1, max_length=50), SINGLE_LINE, NOT_BLANK]
PhoneNumber = Annotated[str, Field(max_length=40)]


class Profile(Schema):
    id: UUID
    email: str
    display_name: str
    home_city_id: str | None
    home_city: City | None
    phone_number: str | None
    units: Units
    is_discoverable: bool
    notify_overlaps: bool
    notify_visits: bool
    notify_friendships: bool
    created_at: datetime


class ProfileUpdate(RequestSchema):
    """An absent field keeps its stored value. `phoneNumber` must include its country code."""

    display_name: DisplayName | MISSING = MISSING
    home_city_id: CityId | MISSING | None = MISSING
    phone_number: PhoneNumber | MISSING | None = MISSING
    units: Units | MISSING = MISSING
    is_discoverable: bool | MISSING = MISSING
    notify_overlaps: bool | MISSING = MISSING
    notify_visits: bool | MISSING = MISSING
    notify_friendships: bool | MISSING = MISSING
