from fastapi import APIRouter, Depends

from coincide.auth import service, sign_in_codes
from coincide.auth.client_ip import ClientIp
from coincide.auth.dependencies import Caller
from coincide.auth.schemas import (
    CodeRequest,
    CodeVerification,
    GoogleSignIn,
    SignedIn,
    Signup,
    SignupRequired,
)
from coincide.context import Context
from coincide.errors import ServiceUnavailableError
from coincide.invites.rate_limits import limit_invite_lookups
from coincide.users.locks import lock_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
def send_code(context: Context, client_ip: ClientIp, body: CodeRequest) -> None:
    """E-mail a sign-in code, whether or not the address has an account.

    Errors: `too_many_codes` (429), `email_unavailable` (503).
    """
    sign_in_codes.send_code(context, email=body.email, client_ip=client_ip)


@router.post("/verify")
def verify_code(context: Context, client_ip: ClientIp, body: CodeVerification) -> SignedIn | SignupRequired:
    """Errors: `code_invalid`, `code_expired`, `code_attempts_exceeded`, `too_many_attempts` (429)."""
    sign_in_codes.verify_code(context, email=body.email, code=body.code, client_ip=client_ip)
    with context.begin_transaction() as session:
        return service.sign_in_with_email(session, settings=context.settings, email=body.email)


@router.post("/google")
def sign_in_with_google(context: Context, body: GoogleSignIn) -> SignedIn | SignupRequired:
    """Errors: `google_token_invalid`, `google_email_unverified`, `google_unavailable` (503)."""
    verifier = context.adapters.google_token_verifier
    if verifier is None:
        raise ServiceUnavailableError("google_unavailable", "GOOGLE_CLIENT_IDS is not configured")
    identity = verifier.verify_token(body.id_token)
    with context.begin_transaction() as session:
        return service.sign_in_with_google(session, settings=context.settings, identity=identity)


@router.post("/signup", dependencies=[Depends(limit_invite_lookups)])
def sign_up(context: Context, body: Signup) -> SignedIn:
    """Create the account, befriend the inviter and consume the invite. A retry only signs in.

    Errors: `signup_token_invalid`, `invite_invalid` (404), `city_unknown`, `account_exists` (409).
    """
    with context.begin_transaction() as session:
        return service.sign_up(session, settings=context.settings, fields=body)


@router.delete("/session", status_code=204)
def sign_out(context: Context, caller: Caller) -> None:
    """Revoke the caller's token, with its WebSockets and push devices."""
    with context.begin_transaction() as session:
        lock_user(session, caller.user_id)
        service.sign_out(session, principal=caller)
