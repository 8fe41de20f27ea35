"""Sign-in, sign-up and sign-out, after the credential has been verified."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from coincide.advisory_locks import acquire_advisory_lock
from coincide.auth.google_identity import GoogleIdentity
from coincide.auth.models import AuthSession
from coincide.auth.schemas import SignedIn, Signup, SignupRequired
from coincide.auth.sessions import Principal, create_session_token
from coincide.auth.subjects import compute_hmac
from coincide.auth.tokens import decode_token, encode_token
from coincide.config import Settings
from coincide.errors import ConflictError, InvalidInputError
from coincide.invites.redemption import admit_user, is_invite_used_by
from coincide.realtime.events import emit_change
from coincide.users.models import User
from coincide.users.schemas import Profile

SIGNUP_AUDIENCE = "signup"
SIGNUP_TOKEN_LIFETIME = timedelta(hours=1)


def sign_in_with_email(session: Session, *, settings: Settings, email: str) -> SignedIn | SignupRequired:
    if user := find_and_lock_user(session, User.email == email):
        return sign_in_user(session, settings=settings, user=user)
    return SignupRequired(
        signup_token=create_signup_token(settings, email=email), email=email, display_name=None
    )


def sign_in_with_google(
    session: Session, *, settings: Settings, identity: GoogleIdentity
) -> SignedIn | SignupRequired:
    if user := find_and_lock_user(session, User.google_subject == identity.subject):
        return sign_in_user(session, settings=settings, user=user)
    if not identity.is_email_verified:
        raise InvalidInputError("google_email_unverified", "Google is not authoritative for the address")

    email = identity.email
    user = find_and_lock_user(session, User.email == email)
    if user is None:
        signup_token = create_signup_token(settings, email=email, google_subject=identity.subject)
        return SignupRequired(signup_token=signup_token, email=email, display_name=identity.display_name)
    if user.google_subject not in (None, identity.subject):
        raise InvalidInputError("google_email_unverified", "The address is linked to another Google account")
    user.google_subject = identity.subject
    return sign_in_user(session, settings=settings, user=user)


def sign_up(session: Session, *, settings: Settings, fields: Signup) -> SignedIn:
    claims = decode_token(settings.secret_key, audience=SIGNUP_AUDIENCE, token=fields.signup_token)
    if claims is None:
        raise InvalidInputError("signup_token_invalid", "signupToken is malformed or expired")
    email, google_subject = claims["email"], claims.get("google_subject")
    acquire_advisory_lock(session, compute_hmac(settings, email))
    user = find_and_lock_user(session, User.email == email)
    if user is None and google_subject is not None:
        user = find_and_lock_user(session, User.google_subject == google_subject)

    if user is None:
        user = User(
            email=email,
            google_subject=google_subject,
            display_name=fields.display_name,
            home_city_id=fields.home_city_id,
            is_discoverable=fields.is_discoverable,
        )
        admit_user(session, user=user, code=fields.invite_code)
    elif not is_invite_used_by(session, code=fields.invite_code, user_id=user.id):
        # Only a retry of the request that created the account may sign in with a signup token.
        raise ConflictError("account_exists", "The identity in signupToken already has an account")
    return sign_in_user(session, settings=settings, user=user)


def sign_out(session: Session, *, principal: Principal) -> None:
    session.execute(delete(AuthSession).filter_by(id=principal.auth_session_id))
    emit_change(session, resource="session", user_ids=[principal.user_id])


def sign_in_user(session: Session, *, settings: Settings, user: User) -> SignedIn:
    token = create_session_token(session, settings=settings, user_id=user.id)
    return SignedIn(token=token, user=Profile.model_validate(user))


def create_signup_token(settings: Settings, **claims: str) -> str:
    return encode_token(
        settings.secret_key, audience=SIGNUP_AUDIENCE, claims=claims, lifetime=SIGNUP_TOKEN_LIFETIME
    )


def find_and_lock_user(session: Session, condition: ColumnElement[bool]) -> User | None:
    return session.scalar(select(User).where(condition).with_for_update(key_share=True))
