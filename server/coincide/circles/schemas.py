from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from coincide.schemas import NOT_BLANK, SINGLE_LINE, RequestSchema, Schema

MAX_MEMBERS_PER_CIRCLE = 50

CircleName = Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE, NOT_BLANK]
MemberIds = Annotated[list[UUID], Field(max_length=MAX_MEMBERS_PER_CIRCLE)]


class Circle(Schema):
    id: UUID
    name: str
    member_ids: list[UUID]


class CircleCreate(RequestSchema):
    name: CircleName
    member_ids: MemberIds


class CircleUpdate(RequestSchema):
    """An absent field keeps its stored value. `memberIds` replaces the member list."""

    name: CircleName | MISSING = MISSING
    member_ids: MemberIds | MISSING = MISSING
