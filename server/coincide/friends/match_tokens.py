"""A match token proves that its holder found a member by contact, which permits a friend request."""

from datetime import timedelta
from uuid import UUID

from coincide.auth.tokens import decode_token, encode_token
from coincide.config import Settings
from coincide.errors import InvalidInputError

MATCH_AUDIENCE = "contact_match"
MATCH_TOKEN_LIFETIME = timedelta(days=1)


class MatchTokenInvalidError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("match_token_invalid", "matchToken is no longer valid or was issued to another user")


def create_match_token(settings: Settings, *, sender_id: UUID, recipient_id: UUID) -> str:
    claims = {"sub": str(sender_id), "recipient_id": str(recipient_id)}
    return encode_token(
        settings.secret_key, audience=MATCH_AUDIENCE, claims=claims, lifetime=MATCH_TOKEN_LIFETIME
    )


def verify_match_token(settings: Settings, *, sender_id: UUID, token: str) -> UUID:
    """Return the id of the member to whom `sender_id` may send a request."""
    claims = decode_token(settings.secret_key, audience=MATCH_AUDIENCE, token=token)
    if claims is None or claims["sub"] != str(sender_id):
        raise MatchTokenInvalidError
    return UUID(claims["recipient_id"])
