from fastapi import APIRouter
from limits import RateLimitItemPerDay

from coincide.auth.dependencies import Caller
from coincide.contacts import service
from coincide.contacts.schemas import ContactMatch, ContactMatchRequest
from coincide.context import Context
from coincide.rate_limits import enforce_rate_limit

CONTACT_HASH_LIMIT = RateLimitItemPerDay(20_000)

router = APIRouter(tags=["contacts"])


@router.post("/contacts/match")
def match_contacts(context: Context, caller: Caller, body: ContactMatchRequest) -> list[ContactMatch]:
    """Find discoverable members by contact hash: at most 5,000 hashes per request and 20,000 per day."""
    # This limit is all that prevents the enumeration of phone numbers, so it never fails open.
    enforce_rate_limit(
        context,
        name="contact_hashes",
        limit=CONTACT_HASH_LIMIT,
        subject=str(caller.user_id),
        cost=max(1, body.hash_count),
        fail_open=False,
    )
    with context.open_read_session() as session:
        return service.match_contacts(
            session, settings=context.settings, user_id=caller.user_id, contacts=body
        )
