"""Signed tokens. The audience claim keeps a token of one purpose from being used for another."""

from datetime import UTC, datetime, timedelta

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(
    secret_key: SecretStr, *, audience: str, claims: dict[str, str], lifetime: timedelta | None
) -> str:
    expiry = {"exp": datetime.now(UTC) + lifetime} if lifetime else {}
    return jwt.encode({**claims, **expiry, "aud": audience}, load_signing_key(secret_key), ALGORITHM)


def decode_token(secret_key: SecretStr, *, audience: str, token: str) -> dict[str, str] | None:
    """Return the claims, or None if `token` is malformed, forged, expired or for another audience."""
    try:
        return jwt.decode(token, load_signing_key(secret_key), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None
