from datetime import datetime
from typing import Literal

from coincide.emails.address import EmailAddress
from coincide.schemas import RequestSchema, Schema

RedemptionOutcome = Literal["befriended", "requested", "already_friends", "own_invite", "already_member"]


class OwnInvite(Schema):
    code: str
    url: str
    expires_at: datetime


class InvitePreview(Schema):
    """All that the holder of a code may learn. `inviterName` is null for an operator's invite."""

    code: str
    inviter_name: str | None
    expires_at: datetime


class InviteRedemption(Schema):
    """Only the outcome `befriended` consumes the invite."""

    outcome: RedemptionOutcome
    inviter_name: str | None


class WaitlistRequest(RequestSchema):
    email: EmailAddress
