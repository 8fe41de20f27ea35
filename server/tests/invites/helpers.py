from datetime import UTC, datetime, timedelta

from coincide.invites.codes import generate_invite_code
from coincide.invites.models import Invite

PAST_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def create_invite(factory, *, inviter=None, **overrides):
    defaults = {
        "code": generate_invite_code(),
        "inviter_id": inviter.id if inviter else None,
        "expires_at": datetime.now(UTC) + timedelta(days=7),
    }
    invite = Invite(**defaults | overrides)
    factory.insert_rows(invite)
    return invite
