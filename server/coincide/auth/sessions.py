"""Revocable auth sessions. A session token names a row, and the row decides whether it is valid."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import Connection, bindparam, func, select, update
from sqlalchemy.orm import Session

from coincide.auth.models import AuthSession
from coincide.auth.tokens import decode_token, encode_token
from coincide.config import Settings
from coincide.errors import UnauthorizedError

SESSION_AUDIENCE = "session"
IDLE_TIMEOUT = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(hours=1)

AUTH_SESSION_STATEMENT = select(AuthSession.user_id, AuthSession.last_used_at).where(
    AuthSession.id == bindparam("auth_session_id")
)


@dataclass(frozen=True, kw_only=True)
class Principal:
    user_id: UUID
    auth_session_id: UUID


def create_session_token(session: Session, *, settings: Settings, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id)
    session.add(auth_session)
    session.flush()
    claims = {"sid": str(auth_session.id)}
    return encode_token(settings.secret_key, audience=SESSION_AUDIENCE, claims=claims, lifetime=None)


@lru_cache(maxsize=4096)
def decode_auth_session_id(secret_key: SecretStr, token: str) -> UUID:
    """A session token has no expiry claim, so its signature stays valid. An exception is never cached."""
    claims = decode_token(secret_key, audience=SESSION_AUDIENCE, token=token)
    if claims is None:
        raise UnauthorizedError("The bearer token is not a valid session token")
    return UUID(claims["sid"])


def authenticate_token(connection: Connection, *, settings: Settings, token: str) -> Principal:
    """Return the principal of `token` and renew its auth session, or raise UnauthorizedError."""
    auth_session_id = decode_auth_session_id(settings.secret_key, token)
    row = connection.execute(AUTH_SESSION_STATEMENT, {"auth_session_id": auth_session_id}).first()
    if row is None:
        raise UnauthorizedError("The auth session was revoked")
    idle_time = datetime.now(UTC) - row.last_used_at
    if idle_time > IDLE_TIMEOUT:
        raise UnauthorizedError(f"The auth session expired after {IDLE_TIMEOUT.days} idle days")
    if idle_time > RENEWAL_INTERVAL:
        connection.execute(update(AuthSession).filter_by(id=auth_session_id).values(last_used_at=func.now()))
    return Principal(user_id=row.user_id, auth_session_id=auth_session_id)
