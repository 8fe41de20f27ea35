from fastapi import APIRouter, Depends

from coincide.auth.dependencies import Caller
from coincide.config import Settings
from coincide.context import Context
from coincide.invites import landing_page, redemption, service, waitlist
from coincide.invites.codes import InviteCode, build_invite_url
from coincide.invites.models import Invite
from coincide.invites.rate_limits import limit_invite_lookups, limit_waitlist_requests
from coincide.invites.schemas import InvitePreview, InviteRedemption, OwnInvite, WaitlistRequest
from coincide.users.locks import lock_user

router = APIRouter(tags=["invites"])
router.include_router(landing_page.router)


@router.post("/invites", status_code=201)
def create_invite(context: Context, caller: Caller) -> OwnInvite:
    """Errors: `invite_limit_reached` (409)."""
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        invite = service.create_member_invite(session, inviter_id=caller.user_id)
        return serialize_invite(context.settings, invite)


@router.get("/invites")
def list_open_invites(context: Context, caller: Caller) -> list[OwnInvite]:
    """List the caller's unused, unexpired invites, newest first."""
    with context.open_read_session() as session:
        invites = service.list_open_invites(session, inviter_id=caller.user_id)
        return [serialize_invite(context.settings, invite) for invite in invites]


@router.get("/invites/{code:path}", dependencies=[Depends(limit_invite_lookups)])
def get_invite(context: Context, code: InviteCode) -> InvitePreview:
    """Look up an invite without consuming it. `code` may be in any case, spaced, or the whole link."""
    with context.open_read_session() as session:
        preview = service.find_invite_preview(session, code=code)
    if preview is None:
        raise service.InviteInvalidError
    return preview


@router.delete("/invites/{code}", status_code=204)
def revoke_invite(context: Context, caller: Caller, code: InviteCode) -> None:
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        service.revoke_invite(session, inviter_id=caller.user_id, code=code)


@router.post("/invites/{code}/redeem", dependencies=[Depends(limit_invite_lookups)])
def redeem_invite(context: Context, caller: Caller, code: InviteCode) -> InviteRedemption:
    """Errors: `invite_invalid` (404), `friend_limit_reached` (409)."""
    with context.begin_transaction() as session:
        return redemption.redeem_invite(session, code=code, user_id=caller.user_id)


@router.post("/waitlist", status_code=204, dependencies=[Depends(limit_waitlist_requests)])
def join_waitlist(context: Context, body: WaitlistRequest) -> None:
    """The response is the same for a new address, a listed address and a member's address."""
    with context.begin_transaction() as session:
        waitlist.add_waitlist_entry(session, email=body.email)


def serialize_invite(settings: Settings, invite: Invite) -> OwnInvite:
    return OwnInvite(
        code=invite.code, url=build_invite_url(settings, invite.code), expires_at=invite.expires_at
    )
